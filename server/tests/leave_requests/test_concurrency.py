"""Races and crashes, on real API processes. These use the real clock, so dates are next year's."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from datetime import UTC, datetime
from itertools import cycle

import httpx2
import pytest

from dev.processes import find_free_port, run_api, wait_until
from tests.support.api_user import ApiUser, build_body
from tests.support.company import Company

GOOGLE_TIMEOUT_SECONDS = 2


@contextmanager
def start_api(environment):
    port = find_free_port()
    overrides = {"GOOGLE_TIMEOUT_SECONDS": str(GOOGLE_TIMEOUT_SECONDS), "WRITES_PER_MINUTE": "1000"}
    with (
        run_api(environment | overrides, port=port) as process,
        httpx2.Client(base_url=f"http://127.0.0.1:{port}", timeout=30) as client,
    ):
        yield client, process


@pytest.fixture(scope="module")
def apis(environment):
    with start_api(environment) as (first_api, _), start_api(environment) as (second_api, _):
        yield [first_api, second_api]


@pytest.fixture
def company(apis, google, resources):
    return Company(apis[0], google, resources)


def build_three_week_body(month):
    year = datetime.now(UTC).year + 1
    return build_body(startDate=f"{year}-{month}-01", endDate=f"{year}-{month}-21")


def submit_until_settled(user, body):
    """Retry a 503, as the app's outbox does, and return the final status."""

    def submit_request():
        status_code = user.submit_request(**body).status_code
        return None if status_code == 503 else status_code

    return wait_until(submit_request)


def submit_concurrently(company, apis, names, bodies):
    users = [ApiUser(api, name, company.id) for api, name in zip(cycle(apis), names)]
    with ThreadPoolExecutor(len(users)) as executor:
        return sorted(executor.map(submit_until_settled, users, bodies))


def test_one_request_sent_twenty_times_makes_one_row(company, apis):
    bodies = [build_three_week_body("06")] * 20

    statuses = submit_concurrently(company, apis, ["maya"] * 20, bodies)

    assert statuses == [200] * 19 + [201]
    assert company.list_values("Requests", "employeeId") == ["maya"]


@pytest.mark.parametrize("months", [("06", "06"), ("06", "08")], ids=["overlap", "overdraft"])
def test_one_of_two_conflicting_requests_is_accepted(company, apis, months):
    bodies = map(build_three_week_body, months)

    assert submit_concurrently(company, apis, ["maya", "maya"], bodies) == [201, 409]


def test_twenty_people_make_twenty_rows(company, apis):
    names = [f"person{index:02}" for index in range(20)]
    for name in names:
        company.add_staff(name)

    submit_concurrently(company, apis, names, [build_three_week_body("06") for _ in names])

    assert sorted(company.list_values("Requests", "employeeId")) == names


def test_commit_after_our_timeout_makes_one_row(company):
    company.add_fault("write", "delay", delay_seconds=GOOGLE_TIMEOUT_SECONDS + 1)

    status_code = submit_until_settled(company.maya, build_three_week_body("06"))

    assert (status_code, company.list_values("Requests", "employeeId")) == (200, ["maya"])


def test_server_killed_during_append_makes_one_row(company, environment):
    body = build_three_week_body("06")
    fault = company.add_fault("write", "delay", delay_seconds=1)
    with start_api(environment) as (api, process), ThreadPoolExecutor() as executor:
        executor.submit(ApiUser(api, "maya", company.id).submit_request, **body)
        wait_until(lambda: fault.call_count == 0)
        process.kill()

    status_code = submit_until_settled(company.maya, body)

    assert (status_code, company.list_values("Requests", "employeeId")) == (200, ["maya"])
