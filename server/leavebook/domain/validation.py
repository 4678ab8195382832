from datetime import date

from leavebook.domain.balance import (
    LeaveAccount,
    LeavePeriod,
    calculate_balance,
    count_charged_days,
)
from leavebook.domain.entities import ACTIVE_STATUSES, LeaveType
from leavebook.domain.leave_year import LeaveYear, get_leave_year
from leavebook.errors import (
    InsufficientBalanceError,
    InvalidRequestError,
    NoWorkingDaysError,
    OutsideLeaveYearError,
    RequestOverlapError,
)


def validate_request(
    account: LeaveAccount, *, start_date: date, end_date: date, leave_type: LeaveType, today: date
) -> LeavePeriod:
    """Return the period of a new request, or raise the first rule that it breaks."""
    if end_date < start_date:
        raise InvalidRequestError(f"endDate {end_date} is before startDate {start_date}")

    current_year = get_leave_year(account.year_start, today)
    next_year = get_leave_year(account.year_start, today, offset=1)
    if start_date < current_year.start_date or end_date > next_year.end_date:
        raise OutsideLeaveYearError(
            f"The range must lie between {current_year.start_date} and {next_year.end_date}",
            start_date=current_year.start_date,
            end_date=next_year.end_date,
        )

    days = account.calendar.count_working_days(start_date, end_date)
    if days < 1:
        raise NoWorkingDaysError(f"{start_date} to {end_date} contains no working day")

    period = LeavePeriod(start_date, end_date, days)
    _check_overlap(account, period)
    if leave_type is LeaveType.ANNUAL:
        _check_balance(account, period, current_year, today)
        _check_balance(account, period, next_year, today)
    return period


def _check_overlap(account: LeaveAccount, period: LeavePeriod) -> None:
    for request in account.requests:
        if (
            request.status in ACTIVE_STATUSES
            and request.start_date <= period.end_date
            and period.start_date <= request.end_date
        ):
            raise RequestOverlapError(
                f"The range overlaps request {request.request_id}",
                start_date=request.start_date,
                end_date=request.end_date,
            )


def _check_balance(
    account: LeaveAccount, period: LeavePeriod, leave_year: LeaveYear, today: date
) -> None:
    requested_days = count_charged_days(period, leave_year, account.calendar)
    balance = calculate_balance(account, leave_year, today)
    if requested_days > 0 and requested_days + balance.pending > balance.remaining:
        raise InsufficientBalanceError(
            f"Not enough days left: {requested_days:g} requested, {balance.pending:g} pending, "
            f"{balance.remaining:g} remaining",
            requested_days=requested_days,
            pending_days=balance.pending,
            remaining_days=balance.remaining,
        )
