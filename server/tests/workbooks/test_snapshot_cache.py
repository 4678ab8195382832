from concurrent.futures import ThreadPoolExecutor

import pytest

from dev.processes import wait_until
from tests.support.api_user import get_error


def test_unchanged_snapshot_costs_no_google_read(company):
    first_response = company.maya.refresh_snapshot()
    company.spreadsheet.read_count = 0

    response = company.maya.revalidate_snapshot(first_response)

    assert (response.status_code, company.spreadsheet.read_count) == (304, 0)


def test_request_of_a_colleague_leaves_the_etag_valid(company):
    first_response = company.maya.refresh_snapshot()

    company.ben.submit_request()

    assert company.maya.revalidate_snapshot(first_response).status_code == 304


def test_request_of_a_report_invalidates_the_etag(company):
    first_response = company.priya.refresh_snapshot()

    company.maya.submit_request()

    assert len(company.priya.revalidate_snapshot(first_response).json()["requests"]) == 1


def test_sent_notice_invalidates_the_etag(company):
    request = company.maya.submit_request().json()
    first_response = company.maya.refresh_snapshot()

    company.maya.notify_approver(request)

    assert company.maya.revalidate_snapshot(first_response).status_code == 200


def test_sheet_edit_shows_once_the_cache_has_expired(company):
    first_response = company.maya.refresh_snapshot()
    company.add_request()

    company.expire_cache()

    assert len(company.maya.revalidate_snapshot(first_response).json()["requests"]) == 1


def test_warm_cache_serves_nobody_whose_access_was_removed(company):
    company.maya.refresh_snapshot()

    company.remove_access("maya")

    assert get_error(company.maya.get("/snapshot")) == (404, "workbook_unavailable")


def test_refused_user_gets_no_304_afterwards(company):
    first_response = company.maya.refresh_snapshot()
    company.remove_access("maya")

    company.maya.refresh_snapshot()

    assert company.maya.revalidate_snapshot(first_response).status_code == 404


def test_refusal_of_one_user_leaves_colleagues_unaffected(company):
    first_response = company.ben.refresh_snapshot()
    company.remove_access("maya")

    company.maya.refresh_snapshot()

    assert company.ben.revalidate_snapshot(first_response).status_code == 304


def test_slow_read_does_not_hide_a_newer_write(company):
    maya, ben = company.maya, company.ben
    fault = company.add_fault("read", "delay_after_commit", delay_seconds=1, skip_count=1)
    with ThreadPoolExecutor() as executor:
        executor.submit(ben.refresh_snapshot)
        wait_until(lambda: fault.call_count == 0)

        maya.submit_request()

    assert len(maya.get("/snapshot").json()["requests"]) == 1


def test_fifty_people_share_one_read_per_cache_lifetime(company):
    names = [f"person{index}" for index in range(50)]
    for name in names:
        company.add_staff(name)
    responses = {user: user.refresh_snapshot() for user in map(company.sign_in, names)}
    company.spreadsheet.read_count = 0

    # A minute holds at most three cache lifetimes.
    for _ in range(3):
        company.expire_cache()
        with ThreadPoolExecutor(50) as executor:
            results = executor.map(
                lambda user: user.revalidate_snapshot(responses[user]), responses
            )
            assert {response.status_code for response in results} == {304}

    assert company.spreadsheet.read_count == 6


@pytest.mark.parametrize(
    ("mode", "expected_error"),
    [
        ("quota", (429, "rate_limited")),
        ("error", (503, "provider_unavailable")),
        ("api_disabled", (503, "provider_unavailable")),
    ],
)
def test_google_failure_is_retryable(company, mode, expected_error):
    company.add_fault("read", mode)

    assert get_error(company.owner.refresh_snapshot()) == expected_error
    assert company.owner.refresh_snapshot().status_code == 200
