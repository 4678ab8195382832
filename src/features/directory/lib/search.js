import { foldText, sortByText } from "../../../domain/text";

/** Sorts and folds once, so that a keystroke only compares substrings. */
export const buildSearchIndex = (staff, language) =>
  sortByText(staff, ({ fullName }) => fullName, language).map((employee) => ({
    employee,
    text: foldText(
      `${employee.fullName} ${employee.position} ${employee.department} ${employee.email}`,
    ),
  }));

/** Returns the employees who match every word of `query`, in any order. */
export const searchStaff = (searchIndex, query) => {
  let matches = searchIndex;
  for (const word of foldText(query).split(/[\s,]+/)) {
    matches = matches.filter(({ text }) => text.includes(word));
  }
  return matches.map(({ employee }) => employee);
};
