import { compareStartDates, hasOverlap, isInRange, listWeekDates } from "../../../domain/dates";
import { isInWorkWeek } from "../../../domain/workCalendar";
import { UPCOMING_DAY_COUNT } from "../store/selectors";

const getWeekLabel = (week, today, { t, formatRange }) =>
  isInRange(today, week) ? t("absences.thisWeek") : formatRange(week);

/** A row is an absence with its `employee`, or a `holiday`. Returns no section if there is none. */
export const buildListSections = ({ absences, holidays, weeks, today }, localization) => {
  const { t, formatDate } = localization;
  const holidayRows = holidays.map((holiday) => ({
    holiday,
    startDate: holiday.date,
    endDate: holiday.date,
  }));
  const rows = [...holidayRows, ...absences]
    .filter(({ endDate }) => endDate >= today)
    .sort(compareStartDates);
  if (rows.length === 0) return [];

  // A person with overlapping rows in the sheet is off today only once.
  const todayRows = new Map(
    rows.filter((row) => row.startDate <= today).map((row) => [row.employee, row]),
  );
  const weekSections = weeks
    .map((week) => ({
      label: getWeekLabel(week, today, localization),
      rows: rows.filter(({ startDate }) => startDate > today && isInRange(startDate, week)),
    }))
    .filter((section) => section.rows.length > 0);

  return [
    {
      heading: t("absences.today"),
      detail: formatDate(today),
      rows: [...todayRows.values()],
      emptyText: t("absences.everyoneIn"),
      isToday: true,
    },
    {
      heading: t("absences.upcoming"),
      detail: t("absences.nextDays", { dayCount: UPCOMING_DAY_COUNT }),
      rows: [],
      emptyText: weekSections.length === 0 && t("absences.everyoneIn"),
    },
    ...weekSections,
  ];
};

/** Each week with absences has a row of its `days`, then a row for each person. */
export const buildChartSections = ({ absences, weeks, today }, calendar, localization) =>
  weeks.map((week) => {
    const absencesByEmployee = new Map();
    for (const absence of absences.filter((range) => hasOverlap(range, week))) {
      const earlierAbsences = absencesByEmployee.get(absence.employee) ?? [];
      absencesByEmployee.set(absence.employee, [...earlierAbsences, absence]);
    }
    const personRows = [...absencesByEmployee].map(([employee, ranges]) => ({ employee, ranges }));
    return {
      label: getWeekLabel(week, today, localization),
      rows: personRows.length > 0 ? [{ isHeader: true }, ...personRows] : [],
      emptyText: localization.t("absences.everyoneIn"),
      days: listWeekDates(week.startDate).map((date) => ({
        date,
        isToday: date === today,
        isHoliday: calendar.holidayDates.has(date),
        isWeekend: !isInWorkWeek(calendar, date),
      })),
    };
  });
