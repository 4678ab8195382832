import { countDays, getWeekday, isInRange } from "./dates";

const DAY_NAMES = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"];

/** Reads the server's canonical text: one range ("Sun-Thu") or a list ("Mon,Tue,Thu"). */
const parseWorkWeek = (workWeek) => {
  const weekdays = workWeek.split(/[-,]/).map((name) => DAY_NAMES.indexOf(name));
  if (!workWeek.includes("-")) return weekdays;
  const [firstDay, lastDay] = weekdays;
  const dayCount = ((lastDay - firstDay + 7) % 7) + 1;
  return Array.from({ length: dayCount }, (_, offset) => (firstDay + offset) % 7);
};

export const createWorkCalendar = (workWeek, holidayDates) => ({
  weekdays: new Set(parseWorkWeek(workWeek)),
  holidayDates: new Set(holidayDates),
});

/** Without an `employee`, returns the calendar of the whole organization. */
export const getWorkCalendar = ({ settings, holidays }, employee) =>
  createWorkCalendar(
    employee?.workWeek ?? settings.workWeek,
    holidays.map(({ date }) => date),
  );

export const isInWorkWeek = (calendar, date) => calendar.weekdays.has(getWeekday(date));

export const isWorkingDay = (calendar, date) =>
  isInWorkWeek(calendar, date) && !calendar.holidayDates.has(date);

export const countWorkingDays = (calendar, range) => {
  const dayCount = countDays(range.startDate, range.endDate);
  if (dayCount < 1) return 0;

  const firstWeekday = getWeekday(range.startDate);
  const weekdaysInPartialWeek = [...calendar.weekdays].filter(
    (weekday) => (weekday - firstWeekday + 7) % 7 < dayCount % 7,
  );
  const holidays = [...calendar.holidayDates].filter(
    (date) => isInRange(date, range) && isInWorkWeek(calendar, date),
  );
  return (
    Math.floor(dayCount / 7) * calendar.weekdays.size +
    weekdaysInPartialWeek.length -
    holidays.length
  );
};
