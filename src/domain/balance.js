import { addDays, hasOverlap } from "./dates";
import { isActiveRequest } from "./requests";
import { countWorkingDays, getWorkCalendar } from "./workCalendar";

// Removes binary floating-point error from sums of fractional days.
const roundDays = (days) => Math.round(days * 1e6) / 1e6;

/** Collects everything that the balances of `employee` depend on. */
export const createLeaveAccount = (snapshot, employee, requests) => ({
  allowance: employee.annualAllowance,
  carryOver: employee.carryOver,
  yearStart: snapshot.settings.yearStart,
  calendar: getWorkCalendar(snapshot, employee),
  requests,
});

/** Returns the part of `period.days` charged to `leaveYear`. Earlier years are charged first. */
export const countChargedDays = (period, leaveYear, calendar) => {
  if (!hasOverlap(period, leaveYear)) return 0;
  const countDaysUntil = (endDate) =>
    Math.min(period.days, countWorkingDays(calendar, { startDate: period.startDate, endDate }));

  const daysUntilYearEnd =
    period.endDate > leaveYear.endDate ? countDaysUntil(leaveYear.endDate) : period.days;
  const daysBeforeYear =
    period.startDate < leaveYear.startDate ? countDaysUntil(addDays(leaveYear.startDate, -1)) : 0;
  return daysUntilYearEnd - daysBeforeYear;
};

const getTotalName = (request, today) => {
  if (request.status === "Pending") return "pending";
  return request.endDate < today ? "taken" : "scheduled";
};

export const calculateBalance = (account, leaveYear, today) => {
  const totals = { taken: 0, scheduled: 0, pending: 0 };
  for (const request of account.requests) {
    if (request.type === "Annual" && isActiveRequest(request)) {
      totals[getTotalName(request, today)] += countChargedDays(
        request,
        leaveYear,
        account.calendar,
      );
    }
  }
  const carryOver = leaveYear.startDate === account.yearStart ? account.carryOver : 0;
  return {
    allowance: account.allowance,
    carryOver,
    taken: roundDays(totals.taken),
    scheduled: roundDays(totals.scheduled),
    pending: roundDays(totals.pending),
    remaining: roundDays(account.allowance + carryOver - totals.taken - totals.scheduled),
  };
};
