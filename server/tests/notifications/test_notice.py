from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import select

from leavebook.notifications.models import Mail
from tests.support.api_user import get_error


def submit_and_notify(user, **values):
    request = user.submit_request(**values).json()
    return request | user.notify_approver(request).json()


def test_notice_goes_to_the_approver(company, google):
    submit_and_notify(company.maya)

    [mail] = google.mails
    assert (mail["to"], mail["subject"]) == (
        ["priya@acme.example"],
        "Maya asks for time off: 7 – 11 Jun 2027",
    )


def test_notice_states_the_request(company, google):
    request = submit_and_notify(company.maya, note="Wedding")

    assert google.mails[0]["text"].splitlines()[2:10] == [
        "Dates: Mon 7 Jun – Fri 11 Jun 2027",
        "Working days: 5",
        "Type: Annual",
        "Note: Wedding",
        "Days left: 20 now, 15 after approval",
        "",
        "To decide, set the status of row 2 in the Requests tab to Approved or Rejected:",
        request["statusCellUrl"],
    ]


def test_reply_goes_to_the_employee(company, google):
    submit_and_notify(company.maya)

    assert google.mails[0]["headers"]["Reply-To"] == "Maya <maya@acme.example>"


def test_note_is_escaped_in_html(company, google):
    submit_and_notify(company.maya, note="<b>Trip</b>")

    assert "&lt;b&gt;Trip&lt;/b&gt;" in google.mails[0]["html"]


@pytest.mark.parametrize(
    "name", ["Maya\r\nX-Added: 1", "=?utf-8?q?=0D=0AX-Added:_1?=", 'M" <a@b.example>,\0']
)
def test_name_cannot_add_a_header(company, google, name):
    company.edit_row("Staff", 4, fullName=name)

    submit_and_notify(company.maya)

    assert "X-Added" not in google.mails[0]["headers"]


def test_concurrent_notify_calls_send_one_mail(company, google):
    request = company.maya.submit_request().json()

    with ThreadPoolExecutor(10) as executor:
        responses = list(executor.map(company.maya.notify_approver, [request] * 10))

    assert {response.status_code for response in responses} == {200}
    assert len(google.mails) == 1


def test_notify_on_the_request_of_a_colleague_is_refused(company):
    request = company.maya.submit_request().json()

    assert get_error(company.ben.notify_approver(request)) == (403, "permission_denied")


@pytest.mark.parametrize("approver_id", ["", "nobody", "maya"])
def test_notice_goes_to_the_creator_without_a_usable_approver(company, google, approver_id):
    company.edit_row("Staff", 4, approverId=approver_id)

    submit_and_notify(company.maya)

    assert google.mails[0]["to"] == ["olivia@acme.example"]


def test_request_of_the_creator_stands_without_a_notice(company):
    submit_and_notify(company.owner)

    assert company.owner.list_requests()[0]["hasNoticeFailed"] is True


def test_request_stands_when_smtp_is_down(company):
    company.add_fault("mail", "error")

    assert submit_and_notify(company.maya)["approverNotifiedAt"] is None
    assert company.maya.list_requests()[0]["hasNoticeFailed"] is True


def test_worker_retries_a_failed_notice_after_twenty_seconds(company, google, clock):
    company.add_fault("mail", "error")
    submit_and_notify(company.maya)

    clock.shift(timedelta(seconds=20))
    company.run_polls()

    assert len(google.mails) == 1
    assert company.maya.list_requests()[0]["hasNoticeFailed"] is False


def test_worker_sends_the_notice_that_the_app_never_asked_for(company, google, clock):
    company.maya.submit_request()

    clock.shift(timedelta(seconds=20))
    company.run_polls(3)

    assert len(google.mails) == 1


def test_cancelling_discards_the_unsent_notice(company, resources):
    company.maya.cancel_request(company.maya.submit_request().json())

    with resources.database() as session:
        assert session.scalars(select(Mail)).all() == []


def test_sent_mail_keeps_no_leave_data(company, resources):
    submit_and_notify(company.maya)

    with resources.database() as session:
        assert session.scalars(select(Mail.content)).all() == [None]


def test_mail_stops_at_the_daily_cap(company, google, resources, monkeypatch):
    monkeypatch.setattr(resources.settings, "mails_per_workbook_per_day", 1)

    submit_and_notify(company.maya)
    submit_and_notify(company.ben)

    assert len(google.mails) == 1
