import pytest

from tests.support.rows import build_request, build_staff, build_tabs, convert_date


@pytest.fixture
def company(company):
    """Olivia had 20 days and 5 carried over in 2026, used 23, and left one request undecided."""
    requests = [
        build_request(
            employeeId="olivia", startDate="2026-06-01", endDate="2026-07-01", status="Approved"
        ),
        build_request(employeeId="olivia", startDate="2026-12-01", endDate="2026-12-01"),
    ]
    staff = [build_staff("olivia", carryOver=5)]
    company.replace_tabs(build_tabs(staff, requests, yearStart=convert_date("2026-01-01")))
    company.spreadsheet.write_count = 0
    return company


def get_carry_over_and_year_start(company):
    snapshot = company.owner.get_snapshot()
    return snapshot["staff"][0]["carryOver"], snapshot["settings"]["yearStart"]


def test_preview_lists_closing_balances(company):
    [balance] = company.owner.get("/new-year", carryOverCap=1.5).json()["balances"]

    assert (balance["closingDays"], balance["carryOver"]) == (2, 1.5)


def test_preview_lists_undecided_requests(company):
    [request] = company.owner.get("/new-year").json()["undecidedRequests"]

    assert request["startDate"] == "2026-12-01"


@pytest.mark.parametrize(
    ("body", "expected_carry_over"),
    [({}, 2), ({"carryOverCap": 0}, 0), ({"keepCarryOver": True}, 5)],
)
def test_confirming_writes_carry_over_and_year_start(company, body, expected_carry_over):
    company.owner.post("/new-year", json=body)

    assert get_carry_over_and_year_start(company) == (expected_carry_over, "2027-01-01")


def test_confirming_twice_writes_one_batch(company):
    company.owner.post("/new-year", json={})

    company.owner.post("/new-year", json={})

    assert company.spreadsheet.write_count == 1
