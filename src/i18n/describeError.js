import { formatColumnHeader } from "../domain/text";

/** Puts an error's `code` and `details` into the user's words, as `{ title, body }`. */
const describeError = ({ code, details = {} }, { t, formatRange }) => {
  const options = {
    ...details,
    context: details.pendingDays > 0 ? "pending" : (details.reason ?? details.status),
    range: details.startDate && formatRange(details, { hasYear: true }),
    column: details.column && formatColumnHeader(details.column),
    requestedDays: details.requestedDays && t("common.days", { count: details.requestedDays }),
  };
  return {
    title: t([`errors.${code}.title`, "errors.unknown.title"], options),
    body: t([`errors.${code}.body`, "errors.unknown.body"], options),
  };
};

export default describeError;
