from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

from leavebook.domain.entities import ACTIVE_STATUSES, LeaveRequest, LeaveType, RequestStatus
from leavebook.domain.leave_year import ONE_DAY, LeaveYear
from leavebook.domain.work_calendar import WorkCalendar

# Removes binary floating-point error from sums of fractional days.
DECIMAL_PLACES = 6


@dataclass(frozen=True)
class LeaveAccount:
    """Everything that one employee's balances depend on."""

    allowance: float
    carry_over: float
    year_start: date
    calendar: WorkCalendar
    requests: Sequence[LeaveRequest]


@dataclass(frozen=True)
class LeavePeriod:
    start_date: date
    end_date: date
    days: float


@dataclass(frozen=True)
class Balance:
    allowance: float
    carry_over: float
    taken: float
    scheduled: float
    pending: float
    remaining: float


def calculate_balance(account: LeaveAccount, leave_year: LeaveYear, today: date) -> Balance:
    taken = scheduled = pending = 0.0
    for request in account.requests:
        if request.type is not LeaveType.ANNUAL or request.status not in ACTIVE_STATUSES:
            continue
        charged_days = count_charged_days(request, leave_year, account.calendar)
        if request.status is RequestStatus.PENDING:
            pending += charged_days
        elif request.end_date < today:
            taken += charged_days
        else:
            scheduled += charged_days

    carry_over = account.carry_over if leave_year.start_date == account.year_start else 0
    return Balance(
        allowance=account.allowance,
        carry_over=carry_over,
        taken=round(taken, DECIMAL_PLACES),
        scheduled=round(scheduled, DECIMAL_PLACES),
        pending=round(pending, DECIMAL_PLACES),
        remaining=round(account.allowance + carry_over - taken - scheduled, DECIMAL_PLACES),
    )


def count_charged_days(
    period: LeavePeriod | LeaveRequest, leave_year: LeaveYear, calendar: WorkCalendar
) -> float:
    """Return the part of `period.days` charged to `leave_year`. Earlier years are charged first."""

    def count_days_until(last_date: date) -> float:
        if period.end_date <= last_date:
            return period.days
        return min(period.days, calendar.count_working_days(period.start_date, last_date))

    return count_days_until(leave_year.end_date) - count_days_until(leave_year.start_date - ONE_DAY)
