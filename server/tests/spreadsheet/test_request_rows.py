import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.support.api_user import get_error
from tests.support.rows import COLUMNS, convert_date

JUNE_7 = convert_date("2027-06-07")

cell_values = st.one_of(
    st.text(),
    st.booleans(),
    st.integers(-(10**15), 10**15),
    st.floats(allow_nan=False, allow_infinity=False),
    st.dates().map(str),
    st.sampled_from(["#N/A", "maya", "Approved", "31/02/2027", "row-2", JUNE_7]),
)


@pytest.mark.parametrize(
    ("values", "expected_fields"),
    [
        ({}, {"requestId": "row-2", "source": "sheet", "days": 5}),
        ({"status": " approved "}, {"status": "Approved"}),
        ({"status": "APPROVED"}, {"status": "Approved"}),
        ({"status": "canceled"}, {"status": "Cancelled"}),
        ({"status": ""}, {"status": "Pending"}),
        ({"type": "annual"}, {"type": "Annual"}),
        ({"employeeId": " MAYA "}, {"employeeId": "maya"}),
        ({"startDate": JUNE_7 + 0.99}, {"startDate": "2027-06-07"}),
        ({"startDate": " 2027-06-07 "}, {"startDate": "2027-06-07"}),
        ({"startDate": "2027-06-07T23:30:00"}, {"startDate": "2027-06-07"}),
        ({"days": 0.5}, {"days": 0.5}),
        ({"requestId": 7.0}, {"requestId": "7"}),
        ({"requestId": "a", "source": " App "}, {"source": "app"}),
        ({"createdAt": JUNE_7 + 0.5}, {"createdAt": "2027-06-07T12:00:00Z"}),
        ({"decidedAt": JUNE_7}, {"decidedAt": "2027-06-07"}),
    ],
)
def test_row_is_read_without_a_diagnostic(company, values, expected_fields):
    company.add_request(**values)

    snapshot = company.maya.get_snapshot()

    assert snapshot["requests"][0].items() >= expected_fields.items()
    assert snapshot["diagnostics"] == []


@pytest.mark.parametrize(
    ("values", "expected_fields", "expected_code"),
    [
        ({"status": "Aproved"}, {"status": "Unrecognized"}, "unknown_status"),
        ({"type": ""}, {"type": "Other"}, "missing_type"),
        ({"type": "Vacation"}, {"type": "Other"}, "unknown_type"),
        ({"startDate": "14.03.2027"}, {"startDate": "2027-03-14"}, "date_as_text"),
        ({"startDate": "14 Mar 2027"}, {"startDate": "2027-03-14"}, "date_as_text"),
        ({"startDate": "Sunday, March 14th 2027"}, {"startDate": "2027-03-14"}, "date_as_text"),
        ({"startDate": "03/03/2027"}, {"startDate": "2027-03-03"}, "date_as_text"),
        ({"days": "2,5"}, {"days": 2.5}, "number_as_text"),
        ({"days": -1}, {"days": 5}, "invalid_days"),
        ({"days": "five"}, {"days": 5}, "invalid_days"),
        ({"days": 7}, {"days": 7}, "days_exceed_range"),
    ],
)
def test_row_is_read_with_a_diagnostic(company, values, expected_fields, expected_code):
    company.add_request(**values)

    snapshot = company.maya.get_snapshot()

    assert snapshot["requests"][0].items() >= expected_fields.items()
    assert [diagnostic["code"] for diagnostic in snapshot["diagnostics"]] == [expected_code]


@pytest.mark.parametrize(
    ("values", "expected_diagnostic"),
    [
        ({"startDate": "03/04/2027"}, ("ambiguous_date", "Requests!C2")),
        ({"endDate": ""}, ("missing_date", "Requests!D2")),
        ({"endDate": "9999-12-31"}, ("invalid_date", "Requests!D2")),
        ({"startDate": "1999-12-31"}, ("invalid_date", "Requests!C2")),
        ({"endDate": "2027-06-01"}, ("end_before_start", "Requests!D2")),
        ({"startDate": "#REF! (Reference does not exist.)"}, ("error_cell", "Requests!C2")),
        ({"employeeId": "mya"}, ("unknown_employee", "Requests!B2")),
        ({"employeeId": ""}, ("missing_employee_id", "Requests!B2")),
    ],
)
def test_uncountable_row_becomes_a_diagnostic(company, values, expected_diagnostic):
    company.add_request(**values)

    assert company.maya.list_requests() == []
    assert company.owner.list_diagnostics() == [expected_diagnostic]


def test_typed_row_blocks_an_overlap(company):
    company.add_request(status="")

    assert get_error(company.maya.submit_request()) == (409, "request_overlap")


def test_decided_copy_of_a_request_wins(company):
    company.add_request(requestId="a")
    company.add_request(requestId="a", status="Approved")

    assert [request["status"] for request in company.maya.list_requests()] == ["Approved"]
    assert company.maya.list_diagnostics() == [("duplicate_request", "Requests!A3")]


def test_copied_row_with_other_dates_has_no_id(company):
    company.add_request(requestId="a")
    company.add_request(requestId="a", startDate="2027-07-05", endDate="2027-07-06")

    assert [request["requestId"] for request in company.maya.list_requests()] == ["a", "row-3"]


def test_overlapping_rows_are_reported(company):
    company.add_request()
    company.add_request(startDate="2027-06-11", endDate="2027-06-14", status="Approved")

    assert company.maya.list_diagnostics() == [("overlapping_requests", "Requests!C3")]


def test_two_half_days_on_one_date_are_no_overlap(company):
    company.add_request(endDate="2027-06-07", days=0.5)
    company.add_request(endDate="2027-06-07", days=0.5, type="Sick")

    assert company.maya.list_diagnostics() == []


def test_diagnostics_are_capped(company):
    for _ in range(250):
        company.add_request(endDate="")

    snapshot = company.owner.get_snapshot()

    assert (len(snapshot["diagnostics"]), snapshot["diagnosticCount"]) == (200, 250)


@settings(max_examples=150)
@given(values=st.dictionaries(st.sampled_from(COLUMNS["Requests"]), cell_values, max_size=4))
def test_filled_request_row_is_listed_or_diagnosed(company, values):
    del company.get_rows("Requests")[1:]
    company.add_request(employeeId="olivia")
    company.edit_row("Requests", 2, **values)

    snapshot = company.owner.get_snapshot()

    assert snapshot["requests"] or snapshot["diagnostics"]


@given(values=st.dictionaries(st.sampled_from(COLUMNS["Staff"]), cell_values, max_size=3))
def test_filled_staff_row_is_listed_inactive_or_diagnosed(company, values):
    del company.get_rows("Staff")[2:]
    company.add_staff("maya")
    company.edit_row("Staff", 3, **values)

    snapshot = company.owner.get_snapshot()

    assert len(snapshot["staff"]) == 2 or snapshot["diagnostics"] or "active" in values


@given(value=cell_values)
def test_filled_holiday_row_is_listed_or_diagnosed(company, value):
    company.edit_row("Holidays", 2, date=value, name="Founders' Day")

    snapshot = company.owner.get_snapshot()

    assert snapshot["holidays"] or snapshot["diagnostics"]
