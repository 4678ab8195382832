from datetime import timedelta

import pytest
from sqlalchemy import delete

from leavebook.workbooks.models import ConnectedWorkbook, Membership


@pytest.fixture
def notified_company(company, google):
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


def test_decision_is_mailed_once_with_the_approver_in_copy(notified_company, google):
    notified_company.edit_row("Requests", 2, status="Approved")

    notified_company.run_polls(3)

    [headers] = [mail["headers"] for mail in google.mails]
    assert (headers["To"], headers["Cc"]) == (
        "Maya <maya@acme.example>",
        "Priya <priya@acme.example>",
    )


def test_blank_decision_date_is_the_day_that_polling_saw_it(notified_company, clock):
    clock.shift(timedelta(days=1))
    notified_company.edit_row("Requests", 2, status="Rejected")

    notified_company.run_polls()

    assert notified_company.maya.list_requests()[0]["decidedAt"] == "2027-03-10"


def test_dates_rejected_and_retyped_between_polls_send_a_new_notice(notified_company, google):
    notified_company.edit_row("Requests", 2, status="Rejected")
    notified_company.add_request()

    notified_company.run_polls(2)

    assert google.mails[-1]["subject"].startswith("Maya asks for time off")


@pytest.fixture(params=["Rejected", "Cancelled"])
def company_with_repeat(request, notified_company):
    """The first row has ended, and row 3 asks for the same dates again."""
    notified_company.edit_row("Requests", 2, status=request.param)
    notified_company.run_polls()
    notified_company.add_request()
    notified_company.run_polls(2)
    return notified_company


def test_repeated_dates_send_a_new_notice(company_with_repeat, google):
    assert sum("Maya asks for time off" in mail["subject"] for mail in google.mails) == 1


@pytest.mark.parametrize(
    ("status", "expected_subjects"),
    [
        ("Approved", ["Time off approved for Maya: 7 – 11 Jun 2027"]),
        ("Rejected", ["Time off rejected for Maya: 7 – 11 Jun 2027"]),
        ("Cancelled", []),
    ],
)
def test_repeated_dates_get_their_own_decision_mail(
    company_with_repeat, google, status, expected_subjects
):
    google.mails.clear()
    company_with_repeat.edit_row("Requests", 3, status=status)

    company_with_repeat.run_polls(2)

    assert [mail["subject"] for mail in google.mails] == expected_subjects


def test_no_reminder_before_three_working_days(notified_company, google, clock):
    notified_company.edit_row("Holidays", 2, date="2027-03-12")
    clock.shift(timedelta(days=5))

    notified_company.run_polls()

    assert google.mails == []


def test_one_reminder_after_three_working_days(notified_company, google, clock):
    clock.shift(timedelta(days=3))

    notified_company.run_polls(3)

    [mail] = google.mails
    assert mail["subject"].startswith("Reminder: Maya is waiting for your decision")
