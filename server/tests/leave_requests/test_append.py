from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from dev.processes import wait_until
from tests.support.api_user import build_body, get_error
from tests.support.rows import convert_date

BODY = build_body()


def test_append_writes_a_pending_row(company):
    response = company.maya.submit_request(**BODY, note="Trip")

    assert response.status_code == 201
    assert company.get_rows("Requests")[1][:8] == [
        BODY["requestId"],
        "maya",
        convert_date("2027-06-07"),
        convert_date("2027-06-11"),
        5,
        "Annual",
        "Trip",
        "Pending",
    ]


def test_server_sets_employee_and_days(company):
    request = company.maya.submit_request(employeeId="ben", days=1, status="Approved").json()

    assert (request["employeeId"], request["days"], request["status"]) == ("maya", 5, "Pending")


def test_note_is_stored_as_text(company):
    company.maya.submit_request(note="=1+1")

    note_cell = company.spreadsheet.applied_edits[-1]["appendCells"]["rows"][0]["values"][6]
    assert note_cell["userEnteredValue"] == {"stringValue": "=1+1"}


def test_note_over_200_characters_is_refused(company):
    assert get_error(company.maya.submit_request(note="x" * 201)) == (422, "invalid_request")


def test_row_starts_in_the_id_column_after_a_stray_cell(company):
    company.edit_row("Requests", 4, note="stray")

    company.maya.submit_request(**BODY)

    assert company.list_values("Requests", "requestId") == ["", "", "", BODY["requestId"]]


def test_insufficient_balance_gives_the_numbers(company):
    company.add_request(startDate="2027-07-05", endDate="2027-07-28")

    details = company.maya.submit_request().json()["details"]

    assert details == {"requestedDays": 5, "pendingDays": 18, "remainingDays": 20}


def test_replay_returns_the_existing_row(company):
    first_response = company.maya.submit_request(**BODY)

    response = company.maya.submit_request(**BODY)

    assert (response.status_code, response.json()) == (200, first_response.json())


def test_replay_does_not_restore_a_deleted_row(company):
    company.maya.submit_request(**BODY)
    company.get_rows("Requests").pop()

    assert get_error(company.maya.submit_request(**BODY)) == (409, "request_not_found")


def test_id_of_a_colleague_reveals_nothing(company):
    company.maya.submit_request(**BODY)

    assert get_error(company.ben.submit_request(**BODY)) == (403, "permission_denied")


def test_viewer_of_the_sheet_cannot_append(company):
    company.spreadsheet.roles["maya@acme.example"] = "reader"

    assert get_error(company.maya.submit_request()) == (403, "workbook_read_only")


@pytest.mark.parametrize(
    ("mode", "expected_statuses"), [("drop_after_commit", [503, 200]), ("quota", [429, 201])]
)
def test_retry_after_failed_write_leaves_one_row(company, mode, expected_statuses):
    company.add_fault("write", mode)

    statuses = [company.maya.submit_request(**BODY).status_code for _ in range(2)]

    assert statuses == expected_statuses
    assert company.list_values("Requests", "requestId") == [BODY["requestId"]]


def test_unconfirmed_write_blocks_other_appends_of_that_employee(company):
    company.add_fault("write", "error")
    company.maya.submit_request()

    assert get_error(company.maya.submit_request()) == (503, "provider_unavailable")


def test_unconfirmed_write_does_not_block_colleagues(company):
    company.add_fault("write", "error")
    company.maya.submit_request()

    assert company.ben.submit_request().status_code == 201


def test_unconfirmed_write_is_retried_after_the_commit_window(company, clock):
    company.add_fault("write", "error")
    company.maya.submit_request(**BODY)

    clock.shift(timedelta(seconds=182))

    assert company.maya.submit_request(**BODY).status_code == 201


def test_lost_lock_duplicates_no_row(company, resources):
    fault = company.add_fault("write", "delay", delay_seconds=1)
    with ThreadPoolExecutor() as executor:
        executor.submit(company.maya.submit_request, **BODY)
        wait_until(lambda: fault.call_count == 0)
        resources.redis.flushdb()

        company.maya.submit_request(**BODY)

    assert company.list_values("Requests", "requestId") == [BODY["requestId"]]


def test_writes_are_rate_limited(company, resources, monkeypatch):
    monkeypatch.setattr(resources.settings, "writes_per_minute", 1)
    company.maya.submit_request()

    assert get_error(company.maya.submit_request()) == (429, "rate_limited")
