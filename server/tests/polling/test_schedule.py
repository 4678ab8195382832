import math
from datetime import timedelta

import pytest

from leavebook.polling.presence import mark_socket_open
from leavebook.polling.schedule import PollRates, calculate_poll_rates, claim_due_workbooks


@pytest.mark.parametrize(
    ("open_count", "expected_rates"),
    [
        (0, PollRates(10, 0.8)),
        (20, PollRates(10, 4)),
        (25, PollRates(10, math.inf)),
        (100, PollRates(40, math.inf)),
    ],
)
def test_polling_stays_within_half_of_the_quota(resources, open_count, expected_rates):
    assert calculate_poll_rates(resources.settings, open_count) == expected_rates


def test_open_workbook_is_due_once_per_interval(company, resources):
    mark_socket_open(resources.redis, company.id, "socket")

    assert [claim_due_workbooks(resources) for _ in range(2)] == [[company.id], []]


@pytest.mark.parametrize(
    ("elapsed_time", "expected_count"),
    [(timedelta(minutes=14), 0), (timedelta(minutes=16), 1), (timedelta(days=31), 0)],
)
def test_idle_workbook_is_due_after_15_minutes_for_30_days(
    company, resources, clock, elapsed_time, expected_count
):
    clock.shift(elapsed_time)

    assert len(claim_due_workbooks(resources)) == expected_count


def test_poll_costs_one_read(company):
    company.spreadsheet.read_count = 0

    company.run_polls()

    assert company.spreadsheet.read_count == 1


def test_members_without_access_do_not_stop_polling(company, google):
    company.maya.refresh_snapshot()
    company.ben.refresh_snapshot()
    google.revoked_emails.add("olivia@acme.example")
    company.remove_access("ben")
    company.add_request()

    company.run_polls(2)

    assert len(google.mails) == 1
