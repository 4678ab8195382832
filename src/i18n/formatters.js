import dayjs from "dayjs";
import "dayjs/locale/es";
import "dayjs/locale/vi";
import relativeTime from "dayjs/plugin/relativeTime";
import { countDays, formatLocalDate, getWeekday } from "../domain/dates";

dayjs.extend(relativeTime);

/** Returns the date and number formatters for `language`, whose patterns are in its catalogue. */
export const createFormatters = (language, t) => {
  const numberFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 2 });

  /** `style` is a key of the catalogue's `dateFormats`. */
  const formatDate = (date, style = "weekdayDayMonth") =>
    dayjs(date)
      .locale(language)
      .format(t(`dateFormats.${style}`));

  const formatWeekdayInitial = (date) => t("common.weekdayInitials").split(",")[getWeekday(date)];

  /** Leaves out what both ends share: "12 – 16 Apr", "Thu 25 Mar – Fri 2 Apr". */
  const formatRange = ({ startDate, endDate }, { hasWeekdays = false, hasYear = false } = {}) => {
    const dayStyle = hasWeekdays ? "weekdayDay" : "day";
    const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
    const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
    const end = formatDate(endDate, `${dayStyle}Month${hasYear || !isSameYear ? "Year" : ""}`);
    if (startDate === endDate) return end;
    const startStyle = `${dayStyle}${isSameMonth ? "" : "Month"}${isSameYear ? "" : "Year"}`;
    return `${formatDate(startDate, startStyle)} – ${end}`;
  };

  /** Gives "2027", or "2027/28" for a leave year that spans two calendar years. */
  const formatLeaveYear = ({ startDate, endDate }) => {
    const startYear = startDate.slice(0, 4);
    return endDate.startsWith(startYear) ? startYear : `${startYear}/${endDate.slice(2, 4)}`;
  };

  const formatElapsedTime = (timestamp, now) =>
    dayjs(now).diff(timestamp, "minute") < 1
      ? t("common.justNow")
      : dayjs(timestamp).locale(language).from(now);

  /** Gives "today at 08:12", "yesterday at 17:40" or "on 8 Mar at 09:00". */
  const formatPastTime = (timestamp, now) => {
    const elapsedDayCount = countDays(formatLocalDate(timestamp), formatLocalDate(now)) - 1;
    return t("common.pastTime", {
      context: ["today", "yesterday"][elapsedDayCount],
      date: formatDate(timestamp, "dayMonth"),
      time: formatDate(timestamp, "time"),
    });
  };

  const formatList = (items) =>
    items.length < 2
      ? items.join("")
      : t("common.list", { first: items.slice(0, -1).join(", "), last: items.at(-1) });

  // Adding zero turns -0 into 0.
  const formatNumber = (number) => numberFormat.format(number + 0).replace("-", "−");

  return {
    formatDate,
    formatWeekdayInitial,
    formatRange,
    formatLeaveYear,
    formatElapsedTime,
    formatPastTime,
    formatList,
    formatNumber,
  };
};
