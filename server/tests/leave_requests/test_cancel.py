import pytest

from tests.support.api_user import get_error


def add_own_request(company, **values):
    company.add_request(**values)
    return company.maya.list_requests()[-1]


def get_statuses(company):
    columns = (company.list_values("Requests", column) for column in ("employeeId", "status"))
    return dict(zip(*columns, strict=True))


@pytest.mark.parametrize(
    "values", [{"requestId": "HR/2027/14"}, {}, {"status": " pending "}, {"status": ""}]
)
def test_cancel_sets_the_status_cell(company, values):
    company.maya.cancel_request(add_own_request(company, **values))

    assert get_statuses(company) == {"maya": "Cancelled"}


def test_repeated_cancel_succeeds(company):
    request = add_own_request(company)
    company.maya.cancel_request(request)

    assert company.maya.cancel_request(request).json()["status"] == "Cancelled"


@pytest.mark.parametrize("status", ["Approved", "Rejected"])
def test_decided_request_cannot_be_cancelled(company, status):
    request = add_own_request(company, status=status)

    assert get_error(company.maya.cancel_request(request)) == (409, "request_not_pending")


def test_deleted_request_is_not_found(company):
    request = add_own_request(company, requestId="a")
    company.get_rows("Requests").pop()

    assert get_error(company.maya.cancel_request(request)) == (409, "request_not_found")


@pytest.mark.parametrize("request_id", ["a", ""])
def test_approver_cannot_cancel_for_a_report(company, request_id):
    response = company.priya.cancel_request(add_own_request(company, requestId=request_id))

    assert response.is_client_error
    assert get_statuses(company) == {"maya": "Pending"}


def test_approval_between_read_and_write_survives(company, google):
    request = add_own_request(company, requestId="a")
    google.before_write_callbacks.append(lambda: company.edit_row("Requests", 2, status="Approved"))

    response = company.maya.cancel_request(request)

    assert get_error(response) == (409, "request_not_pending")
    assert get_statuses(company) == {"maya": "Approved"}


@pytest.mark.parametrize("request_id", ["a", ""])
def test_sort_before_cancel_changes_only_the_intended_row(company, request_id):
    request = add_own_request(company, requestId=request_id)
    company.add_request(startDate="2027-07-05", endDate="2027-07-06")
    company.reverse_requests()

    company.maya.cancel_request(request)

    assert company.list_values("Requests", "status") == ["Pending", "Cancelled"]


@pytest.mark.parametrize(("own_status", "other_status"), [("Pending", "Pending"), ("", "Approved")])
def test_sort_between_read_and_write_is_undone(company, google, own_status, other_status):
    request = add_own_request(company, status=own_status)
    company.add_request(employeeId="ben", status=other_status)
    google.before_write_callbacks.append(company.reverse_requests)

    company.maya.cancel_request(request)

    assert get_statuses(company) == {"ben": other_status, "maya": "Cancelled"}


def test_edited_copy_sorted_first_is_not_cancelled(company):
    request = add_own_request(company, requestId="a")
    company.add_request(requestId="a", startDate="2027-07-05", endDate="2027-07-06")
    company.reverse_requests()

    company.maya.cancel_request(request)

    assert company.list_values("Requests", "status") == ["Pending", "Cancelled"]


def test_pending_row_is_preferred_among_rows_with_the_same_dates(company):
    company.add_request(status="Rejected")

    company.maya.cancel_request(add_own_request(company))

    assert company.list_values("Requests", "status") == ["Rejected", "Cancelled"]
