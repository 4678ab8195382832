// A date is a "YYYY-MM-DD" string, so dates compare with < and >. Arithmetic is in UTC,
// where neither the phone's time zone nor a clock change can shift a day.
import dayjs from "dayjs";
import utc from "dayjs/plugin/utc";

dayjs.extend(utc);

const DAY_MS = 86_400_000;
const OFFSET_PATTERN = /^GMT([+-])(\d\d):(\d\d)$/;

const formatUtcDate = (utcTime) => utcTime.toISOString().slice(0, 10);

export const addDays = (date, dayCount) =>
  formatUtcDate(new Date(Date.parse(date) + dayCount * DAY_MS));

/** Counts the days from `startDate` to `endDate`, both included. */
export const countDays = (startDate, endDate) =>
  dayjs.utc(endDate).diff(dayjs.utc(startDate), "day") + 1;

/** Returns 0 for Monday up to 6 for Sunday. */
export const getWeekday = (date) => (dayjs.utc(date).day() + 6) % 7;

export const getWeekStart = (date) => addDays(date, -getWeekday(date));

export const listWeekDates = (weekStart) =>
  Array.from({ length: 7 }, (_, offset) => addDays(weekStart, offset));

/** Returns the Monday of each week that `range` touches. */
export const listWeekStarts = ({ startDate, endDate }) => {
  const firstMonday = getWeekStart(startDate);
  const weekCount = Math.ceil(countDays(firstMonday, endDate) / 7);
  return Array.from({ length: weekCount }, (_, index) => addDays(firstMonday, 7 * index));
};

export const isInRange = (date, range) => range.startDate <= date && date <= range.endDate;

export const hasOverlap = (first, second) =>
  first.startDate <= second.endDate && second.startDate <= first.endDate;

export const compareStartDates = (first, second) =>
  Number(first.startDate > second.startDate) - Number(first.startDate < second.startDate);

/** `timeZone` is a zone name or an offset such as "GMT-07:00". An unknown zone means UTC. */
export const getDateInTimeZone = (timestamp, timeZone) => {
  const [, sign, hours, minutes] = OFFSET_PATTERN.exec(timeZone) ?? [];
  if (sign) {
    const offsetMinutes = Number(sign + hours) * 60 + Number(sign + minutes);
    return formatUtcDate(dayjs.utc(timestamp).add(offsetMinutes, "minute"));
  }
  try {
    const options = { timeZone, year: "numeric", month: "2-digit", day: "2-digit" };
    const [month, day, year] = new Intl.DateTimeFormat("en-US", options)
      .format(timestamp)
      .split("/");
    return `${year}-${month}-${day}`;
  } catch {
    return formatUtcDate(dayjs.utc(timestamp));
  }
};

/** Native pickers work in the phone's zone. Noon exists on every date there; midnight may not. */
export const convertToLocalNoon = (date) => dayjs(date).hour(12).toDate();

export const formatLocalDate = (time) => dayjs(time).format("YYYY-MM-DD");
