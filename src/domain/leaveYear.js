import { addDays } from "./dates";

const getAnniversary = (yearStart, year) => {
  const [, month, day] = yearStart.split("-");
  // Counting from the first of the month turns 29 February into 1 March in other years.
  return addDays(`${year}-${month}-01`, Number(day) - 1);
};

/** Returns the leave year that contains `date`, or the one `offset` years from it. */
export const getLeaveYear = (yearStart, date, offset = 0) => {
  const calendarYear = Number(date.slice(0, 4));
  const year = date >= getAnniversary(yearStart, calendarYear) ? calendarYear : calendarYear - 1;
  return {
    startDate: getAnniversary(yearStart, year + offset),
    endDate: addDays(getAnniversary(yearStart, year + offset + 1), -1),
  };
};

/** Returns this leave year and the next, in which days can be requested. */
export const listOpenLeaveYears = (yearStart, today) => [
  getLeaveYear(yearStart, today),
  getLeaveYear(yearStart, today, 1),
];

export const getRequestableRange = (yearStart, today) => {
  const [currentYear, nextYear] = listOpenLeaveYears(yearStart, today);
  return { startDate: currentYear.startDate, endDate: nextYear.endDate };
};

/** Whether the year that carry-over belongs to is over, and the owner has yet to start the next. */
export const isNewYearDue = (yearStart, today) =>
  getLeaveYear(yearStart, today).startDate > yearStart;
