from bisect import bisect_left, bisect_right
from collections.abc import Iterable
from datetime import date, timedelta
from itertools import accumulate

from leavebook.domain.work_week import WorkWeek


class WorkCalendar:
    """Counts working days in a time that does not depend on the length of the range."""

    def __init__(self, work_week: WorkWeek, holiday_dates: Iterable[date]) -> None:
        self._days_per_week = len(work_week)
        self._holiday_dates = sorted({day for day in holiday_dates if day.weekday() in work_week})
        # Element i is the number of work-week days among the first i days from a Monday.
        self._cumulative_days = list(
            accumulate((int(offset % 7 in work_week) for offset in range(14)), initial=0)
        )

    def count_working_days(self, start_date: date, end_date: date) -> int:
        """Count the working days from `start_date` to `end_date`, both included."""
        if end_date < start_date:
            return 0
        week_count, extra_day_count = divmod((end_date - start_date).days + 1, 7)
        weekday = start_date.weekday()
        extra_working_day_count = (
            self._cumulative_days[weekday + extra_day_count] - self._cumulative_days[weekday]
        )
        first_holiday_index = bisect_left(self._holiday_dates, start_date)
        holiday_count = bisect_right(self._holiday_dates, end_date) - first_holiday_index
        return week_count * self._days_per_week + extra_working_day_count - holiday_count

    def count_working_days_after(self, start_date: date, end_date: date) -> int:
        """Count the working days after `start_date`, up to and including `end_date`."""
        return self.count_working_days(start_date + timedelta(days=1), end_date)
