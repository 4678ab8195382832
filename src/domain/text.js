// Letters that Unicode does not decompose into a base letter and an accent.
const LETTER_REPLACEMENTS = {
  đ: "d",
  ð: "d",
  ł: "l",
  ø: "o",
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ı: "i",
  "’": "'",
};
const LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join("")}]`, "g");
const ACCENT_PATTERN = /[\u0300-\u036f]/g;

/** Removes case and accents, so that "Đặng" equals "dang". */
export const foldText = (text) =>
  text
    .toLowerCase()
    .normalize("NFD")
    .replace(ACCENT_PATTERN, "")
    .replace(LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter]);

/** Departments that differ only in letter case are the same department. */
export const getDepartmentKey = ({ department }) => department.toLowerCase();

/** Turns "employeeId" into "Employee ID", as the sheet heads that column in every language. */
export const formatColumnHeader = (column) => {
  const words = column.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
  return words[0].toUpperCase() + words.slice(1).replace(/ id$/, " ID");
};

export const getFirstName = (fullName) => fullName.split(" ")[0];

/** Returns a copy of `items` in the alphabetical order of `language`. */
export const sortByText = (items, getText, language) => {
  const { compare } = new Intl.Collator(language);
  return [...items].sort((first, second) => compare(getText(first), getText(second)));
};
