from datetime import date, timedelta

from hypothesis import given
from hypothesis import strategies as st

from leavebook.domain.balance import LeavePeriod, count_charged_days
from leavebook.domain.leave_year import get_leave_year
from leavebook.domain.work_calendar import WorkCalendar
from leavebook.domain.work_week import format_work_week, parse_work_week

dates = st.dates(date(2026, 1, 1), date(2029, 12, 31))
work_weeks = st.frozensets(st.integers(0, 6), min_size=1)


@given(work_weeks, st.lists(dates, max_size=80), dates, st.integers(1, 400))
def test_working_day_count_equals_a_day_by_day_count(work_week, holidays, start_date, length):
    days = [start_date + timedelta(days=offset) for offset in range(length)]

    day_count = WorkCalendar(work_week, holidays).count_working_days(days[0], days[-1])

    assert day_count == sum(day.weekday() in work_week and day not in holidays for day in days)


@given(work_weeks)
def test_work_week_round_trips_through_text(work_week):
    assert parse_work_week(format_work_week(work_week)) == work_week


@given(dates, dates)
def test_leave_year_contains_its_day(year_start, day):
    leave_year = get_leave_year(year_start, day)

    assert leave_year.start_date <= day <= leave_year.end_date


@given(work_weeks, dates, dates, st.integers(0, 360), st.integers(0, 80))
def test_charges_of_two_years_add_up_to_the_days(work_week, year_start, start_date, length, days):
    period = LeavePeriod(start_date, start_date + timedelta(days=length), days)
    years = [get_leave_year(year_start, start_date, offset=offset) for offset in (0, 1)]

    charges = [count_charged_days(period, year, WorkCalendar(work_week, [])) for year in years]

    assert sum(charges) == days
