from datetime import timedelta

import pytest

from leavebook.polling.presence import mark_socket_open
from leavebook.polling.schedule import calculate_poll_rates, claim_due_workbooks


@pytest.mark.parametrize("open_count", [0, 20, 25, 100])
def test_polling_takes_half_of_the_quota(resources, open_count):
    rates = calculate_poll_rates(resources.settings, open_count)

    reads_per_second = open_count / rates.open_interval_seconds + 2 / rates.idle_spacing_seconds
    assert reads_per_second * 60 == pytest.approx(150)


@pytest.mark.parametrize(("open_count", "expected_seconds"), [(22, 10), (25, 11), (90, 40)])
def test_open_interval_grows_with_open_workbooks(resources, open_count, expected_seconds):
    rates = calculate_poll_rates(resources.settings, open_count)

    assert round(rates.open_interval_seconds) == expected_seconds


def test_idle_workbook_is_polled_beside_many_open_ones(company, resources, clock):
    clock.shift(timedelta(minutes=16))
    for index in range(100):
        mark_socket_open(resources.redis, f"workbook{index}", "socket")

    assert company.id in claim_due_workbooks(resources)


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
