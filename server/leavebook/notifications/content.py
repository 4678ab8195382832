"""The facts that a mail states, captured when it is queued."""

from datetime import date

from pydantic import BaseModel

from leavebook.domain.balance import calculate_balance, count_charged_days
from leavebook.domain.entities import LeaveRequest, LeaveType, RequestStatus
from leavebook.domain.leave_year import get_leave_year
from leavebook.spreadsheet.workbook import Workbook


class Person(BaseModel):
    name: str
    email: str


class MailContent(BaseModel):
    workbook_title: str
    employee_id: str
    employee: Person
    approver: Person | None
    start_date: date
    end_date: date
    days: float
    type: LeaveType
    note: str
    status: RequestStatus
    approver_note: str
    remaining_days: float
    remaining_days_after_approval: float
    tab_title: str
    row_number: int
    status_cell_url: str


def build_mail_content(
    workbook: Workbook, request: LeaveRequest, creator_email: str | None
) -> MailContent:
    employee = workbook.organization.get_employee(request.employee_id)
    account = workbook.organization.get_account(employee)
    approver = workbook.organization.find_notice_recipient(employee, creator_email)
    leave_year = get_leave_year(account.year_start, request.start_date)
    remaining_days = calculate_balance(account, leave_year, workbook.get_today()).remaining
    is_deductible = request.type is LeaveType.ANNUAL and request.status is RequestStatus.PENDING
    charged_days = count_charged_days(request, leave_year, account.calendar) if is_deductible else 0
    return MailContent(
        workbook_title=workbook.metadata.title,
        employee_id=employee.employee_id,
        employee=Person(name=employee.full_name, email=employee.email),
        approver=Person(name=approver.full_name, email=approver.email) if approver else None,
        start_date=request.start_date,
        end_date=request.end_date,
        days=request.days,
        type=request.type,
        note=request.note,
        status=request.status,
        approver_note=request.approver_note,
        remaining_days=remaining_days,
        remaining_days_after_approval=remaining_days - charged_days,
        tab_title=workbook.requests_tab.title,
        row_number=request.row_number,
        status_cell_url=workbook.get_status_cell_url(request),
    )
