"""Sockets connect to a separate API process, while writes and polls happen in this one."""

import json
from contextlib import ExitStack
from datetime import UTC, datetime

import pytest
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from dev.processes import find_free_port, run_api, wait_until
from leavebook.polling.poll import poll_workbook
from leavebook.polling.presence import SOCKETS_KEY
from leavebook.polling.schedule import claim_due_workbooks

NEXT_YEAR = datetime.now(UTC).year + 1
DATES = {"startDate": f"{NEXT_YEAR}-06-01", "endDate": f"{NEXT_YEAR}-06-07"}
CHANGED_EVENT = {"type": "workbook_changed"}


@pytest.fixture(scope="module")
def socket_port(environment):
    port = find_free_port()
    with run_api(environment, port=port):
        yield port


@pytest.fixture
def company(real_time_company):
    real_time_company.owner.refresh_snapshot()
    return real_time_company


@pytest.fixture
def open_socket(company, socket_port):
    with ExitStack() as stack:

        def open_socket(access_token):
            url = f"ws://127.0.0.1:{socket_port}/workbooks/{company.id}/events"
            socket = stack.enter_context(connect(url, proxy=None))
            socket.send(access_token)
            return socket

        yield open_socket


@pytest.fixture
def subscribe_user(open_socket, resources):
    def subscribe_user(user):
        socket_count = resources.redis.zcard(SOCKETS_KEY)
        socket = open_socket(user.session["accessToken"])
        wait_until(lambda: resources.redis.zcard(SOCKETS_KEY) > socket_count)
        return socket

    return subscribe_user


def receive_close_code(socket):
    with pytest.raises(ConnectionClosed) as closed:
        socket.recv(timeout=10)
    return closed.value.rcvd.code


def test_approver_is_told_of_a_new_request(company, subscribe_user):
    socket = subscribe_user(company.priya)

    company.maya.submit_request(**DATES)

    assert json.loads(socket.recv(timeout=10)) == CHANGED_EVENT


def test_requester_is_told_of_a_polled_decision(company, subscribe_user):
    company.maya.submit_request(**DATES)
    socket = subscribe_user(company.maya)
    company.edit_row("Requests", 2, status="Approved")

    company.run_polls()

    assert json.loads(socket.recv(timeout=10)) == CHANGED_EVENT


def test_colleague_is_not_told(company, subscribe_user):
    socket = subscribe_user(company.ben)

    company.maya.submit_request(**DATES)

    with pytest.raises(TimeoutError):
        socket.recv(timeout=0.5)


def test_invalid_token_is_refused(open_socket):
    assert receive_close_code(open_socket("invalid")) == 4401


def test_unlisted_user_is_refused(company, open_socket):
    company.spreadsheet.roles["guest@acme.example"] = "writer"

    socket = open_socket(company.sign_in("guest").session["accessToken"])

    assert receive_close_code(socket) == 4403


def test_sign_out_closes_the_socket(company, subscribe_user):
    socket = subscribe_user(company.maya)

    company.maya.sign_out()

    assert receive_close_code(socket) == 4401


def test_closing_the_last_socket_ends_fast_polling(company, subscribe_user, resources):
    subscribe_user(company.maya).close()

    wait_until(lambda: resources.redis.zcard(SOCKETS_KEY) == 0)

    assert claim_due_workbooks(resources) == []


def test_fifty_sockets_cost_one_read_per_poll(company, subscribe_user, resources):
    company.spreadsheet.read_count = 0
    for _ in range(50):
        subscribe_user(company.owner)

    for workbook_id in claim_due_workbooks(resources):
        poll_workbook(resources, workbook_id)

    assert company.spreadsheet.read_count == 1
