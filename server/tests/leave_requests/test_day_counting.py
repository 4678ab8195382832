import pytest

from tests.support.rows import convert_date

NEW_YEAR_RANGE = {"startDate": "2027-12-24", "endDate": "2028-01-05"}


@pytest.fixture
def company(company):
    for day in ("2027-07-05", "2027-07-05", "2027-07-10", "2027-12-27", "2027-12-28", "2028-01-03"):
        company.get_rows("Holidays").append([convert_date(day), "Holiday"])
    return company


def get_balance_details(company, year):
    """Read a leave year's balance from the refusal of a request that exceeds it."""
    response = company.maya.submit_request(startDate=f"{year}-08-01", endDate=f"{year}-10-31")
    return response.json()["details"]


@pytest.mark.parametrize(
    ("dates", "expected_days"),
    [
        (NEW_YEAR_RANGE, 6),
        ({"startDate": "2027-07-05", "endDate": "2027-07-11"}, 4),
        ({"startDate": "2027-03-27", "endDate": "2027-03-29"}, 1),
    ],
    ids=["year boundary", "duplicate and weekend holidays", "clock change"],
)
def test_request_gets_its_working_days(company, dates, expected_days):
    company.spreadsheet.properties["timeZone"] = "Europe/Paris"

    assert company.maya.submit_request(**dates).json()["days"] == expected_days


@pytest.mark.parametrize(
    ("year_start", "dates", "expected_days_by_year"),
    [
        ("2027-01-01", NEW_YEAR_RANGE, {2027: 4, 2028: 2}),
        ("2026-04-01", {"startDate": "2027-03-30", "endDate": "2027-04-02"}, {2026: 2, 2027: 2}),
    ],
)
def test_request_is_split_between_leave_years(company, year_start, dates, expected_days_by_year):
    company.edit_row("Settings", 2, yearStart=convert_date(year_start))

    company.maya.submit_request(**dates)

    for year, expected_days in expected_days_by_year.items():
        assert get_balance_details(company, year)["pendingDays"] == expected_days


def test_leave_in_progress_stays_deducted(company, clock):
    company.add_request(endDate="2027-06-18", status="Approved")

    clock.move_to("2027-06-09T10:00:00Z")

    assert get_balance_details(company, 2027)["remainingDays"] == 10
