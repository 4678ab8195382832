from datetime import timedelta

import pytest
from sqlalchemy import delete

from leavebook.workbooks.models import ConnectedWorkbook, Membership


@pytest.fixture
def announced_company(company, google):
    """A company with one typed Pending row, whose notice has gone out."""
    company.add_request()
    company.run_polls(2)
    google.mails.clear()
    return company


def test_typed_row_sends_nothing_at_its_first_poll(company, google):
    company.add_request()

    company.run_polls()

    assert google.mails == []


def test_typed_row_sends_one_notice(company, google):
    company.add_request(status="")

    company.run_polls(4)

    assert [mail["to"] for mail in google.mails] == [["priya@acme.example"]]


@pytest.mark.parametrize("values", [{"type": ""}, {"endDate": ""}, {"employeeId": "may"}])
def test_half_typed_row_sends_nothing(company, google, values):
    company.add_request(**values)

    company.run_polls(3)

    assert google.mails == []


def test_row_that_changes_between_polls_sends_nothing(company, google):
    company.add_request()
    company.run_polls()

    company.edit_row("Requests", 2, type="Sick")
    company.run_polls()

    assert google.mails == []


@pytest.mark.parametrize("request_id", ["", "copied"])
def test_sorting_sends_nothing_again(company, google, request_id):
    company.add_request(requestId=request_id)
    company.add_request(requestId=request_id, startDate="2027-07-05", endDate="2027-07-06")
    company.run_polls(2)

    company.reverse_requests()
    company.run_polls(3)

    assert len(google.mails) == 2


def test_failed_mail_does_not_hold_up_the_next(company, google):
    company.add_request()
    company.add_request(employeeId="ben")
    company.add_fault("mail", "error")

    company.run_polls(2)

    assert len(google.mails) == 1


def test_first_connection_sends_nothing(company, google, resources, clock):
    with resources.database.begin() as session:
        session.execute(delete(Membership))
        session.execute(delete(ConnectedWorkbook))
    company.add_request()
    company.add_request(employeeId="ben", status="Approved")
    company.maya.connect_workbook(company.id)

    clock.shift(timedelta(days=7))
    company.run_polls(3)

    assert google.mails == []


def test_decision_is_mailed_once_with_the_approver_in_copy(announced_company, google):
    announced_company.edit_row("Requests", 2, status="Approved")

    announced_company.run_polls(3)

    [headers] = [mail["headers"] for mail in google.mails]
    assert (headers["To"], headers["Cc"]) == (
        "Maya <maya@acme.example>",
        "Priya <priya@acme.example>",
    )


def test_blank_decision_date_is_the_day_that_polling_saw_it(announced_company, clock):
    clock.shift(timedelta(days=1))
    announced_company.edit_row("Requests", 2, status="Rejected")

    announced_company.run_polls()

    assert announced_company.maya.list_requests()[0]["decidedAt"] == "2027-03-10"


def test_same_dates_typed_after_a_rejection_send_a_new_notice(announced_company, google):
    announced_company.edit_row("Requests", 2, status="Rejected")
    announced_company.add_request()

    announced_company.run_polls(2)

    assert google.mails[-1]["subject"].startswith("Maya asks for time off")


def test_no_reminder_before_three_working_days(announced_company, google, clock):
    announced_company.edit_row("Holidays", 2, date="2027-03-12")
    clock.shift(timedelta(days=5))

    announced_company.run_polls()

    assert google.mails == []


def test_one_reminder_after_three_working_days(announced_company, google, clock):
    clock.shift(timedelta(days=3))

    announced_company.run_polls(3)

    [mail] = google.mails
    assert mail["subject"].startswith("Reminder: Maya is waiting for your decision")
