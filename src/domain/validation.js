import { calculateBalance, countChargedDays } from "./balance";
import { hasOverlap, isInRange } from "./dates";
import { getRequestableRange, listOpenLeaveYears } from "./leaveYear";
import { findOverlap } from "./requests";
import { countWorkingDays } from "./workCalendar";

export const findOverlapError = (requests, range) => {
  const overlap = findOverlap(requests, range);
  if (!overlap) return null;
  return {
    code: "request_overlap",
    details: { startDate: overlap.startDate, endDate: overlap.endDate },
  };
};

const findRangeError = (period, requestableRange) => {
  if (period.endDate < period.startDate) {
    return { code: "invalid_request", details: { reason: "end_before_start" } };
  }
  if (
    !isInRange(period.startDate, requestableRange) ||
    !isInRange(period.endDate, requestableRange)
  ) {
    return { code: "outside_leave_year", details: requestableRange };
  }
  return period.days < 1 ? { code: "no_working_days", details: {} } : null;
};

const findBalanceError = (charges) => {
  const overdraft = charges.find(
    ({ days, balance }) => days > 0 && days + balance.pending > balance.remaining,
  );
  if (!overdraft) return null;
  const { days, balance } = overdraft;
  return {
    code: "insufficient_balance",
    details: {
      requestedDays: days,
      pendingDays: balance.pending,
      remainingDays: balance.remaining,
    },
  };
};

/**
 * Counts the working days of `draft`, works out what each leave year is charged, and finds the
 * first rule that it breaks. An error has the `code` and `details` that the server would send.
 */
export const assessDraft = (account, draft, today) => {
  const period = { ...draft, days: countWorkingDays(account.calendar, draft) };
  const charges = listOpenLeaveYears(account.yearStart, today)
    .filter((leaveYear) => hasOverlap(period, leaveYear))
    .map((leaveYear) => ({
      leaveYear,
      days: draft.type === "Annual" ? countChargedDays(period, leaveYear, account.calendar) : 0,
      balance: calculateBalance(account, leaveYear, today),
    }));
  const error =
    findRangeError(period, getRequestableRange(account.yearStart, today)) ??
    findOverlapError(account.requests, period) ??
    findBalanceError(charges);
  return { days: period.days, charges, error };
};
