from dataclasses import dataclass
from datetime import date, timedelta

ONE_DAY = timedelta(days=1)


@dataclass(frozen=True, slots=True)
class LeaveYear:
    start_date: date
    end_date: date


def get_leave_year(year_start: date, day: date, *, offset: int = 0) -> LeaveYear:
    """Return the leave year that contains `day`, or the one `offset` years from it."""
    year = day.year if day >= _get_anniversary(year_start, day.year) else day.year - 1
    return LeaveYear(
        start_date=_get_anniversary(year_start, year + offset),
        end_date=_get_anniversary(year_start, year + offset + 1) - ONE_DAY,
    )


def _get_anniversary(year_start: date, year: int) -> date:
    # Counting from the first of the month turns 29 February into 1 March in other years.
    return date(year, year_start.month, 1) + timedelta(days=year_start.day - 1)
