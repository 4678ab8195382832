import { addDays, hasOverlap, isInRange } from "./dates";
import { isWorkingDay } from "./workCalendar";

/** Returns the first working day after `today` that none of one person's `absences` covers. */
export const findReturnDate = (calendar, absences, today) => {
  let date = addDays(today, 1);
  for (;;) {
    const absence = absences.find((range) => isInRange(date, range));
    if (!absence && isWorkingDay(calendar, date)) return date;
    date = addDays(absence?.endDate ?? date, 1);
  }
};

/** Returns the `absences` of `employees` that overlap `range`, each with its `employee`. */
export const findOverlappingAbsences = (absences, employees, range) => {
  const employeesById = new Map(employees.map((employee) => [employee.employeeId, employee]));
  return absences
    .filter((absence) => hasOverlap(absence, range) && employeesById.has(absence.employeeId))
    .map(({ employeeId, startDate, endDate }) => ({
      employee: employeesById.get(employeeId),
      startDate,
      endDate,
    }));
};
