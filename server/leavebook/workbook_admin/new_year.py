"""Starts a leave year: last year's closing balances become this year's carry-over."""

from leavebook.domain.balance import calculate_balance
from leavebook.domain.entities import Employee, RequestStatus
from leavebook.domain.leave_year import LeaveYear, get_leave_year
from leavebook.spreadsheet.edits import Edit, build_cell_edit
from leavebook.spreadsheet.layout import SETTINGS, STAFF
from leavebook.spreadsheet.workbook import Workbook
from leavebook.workbook_admin.ownership import edit_as_owner
from leavebook.workbook_admin.schemas import (
    ClosingBalance,
    NewYearOptions,
    NewYearPreview,
    UndecidedRequest,
)
from leavebook.workbooks.access import WorkbookAccess


def preview_new_year(workbook: Workbook, options: NewYearOptions) -> NewYearPreview:
    year_start, today = workbook.organization.settings.year_start, workbook.get_today()
    current_year = get_leave_year(year_start, today)
    last_year = get_leave_year(year_start, today, offset=-1)
    if current_year.start_date <= year_start:
        return NewYearPreview(
            is_due=False, year_start=year_start, balances=[], undecided_requests=[]
        )
    return NewYearPreview(
        is_due=True,
        year_start=current_year.start_date,
        balances=[
            _calculate_closing_balance(workbook, employee, last_year, options)
            for employee in workbook.organization.active_staff
        ],
        undecided_requests=_list_undecided_requests(workbook, last_year),
    )


def start_new_year(access: WorkbookAccess, options: NewYearOptions) -> None:
    """Once `yearStart` has moved the year is no longer due, so a repeat changes nothing."""
    with edit_as_owner(access) as (workbook, edits):
        preview = preview_new_year(workbook, options)
        if preview.is_due:
            tab = workbook.tabs[SETTINGS.title]
            edits.append(
                build_cell_edit(tab, tab.first_row_number, "yearStart", preview.year_start)
            )
        if not options.keep_carry_over:
            edits.extend(_build_carry_over_edit(workbook, balance) for balance in preview.balances)


def _calculate_closing_balance(
    workbook: Workbook, employee: Employee, leave_year: LeaveYear, options: NewYearOptions
) -> ClosingBalance:
    account = workbook.organization.get_account(employee)
    closing_days = calculate_balance(account, leave_year, workbook.get_today()).remaining
    if options.keep_carry_over:
        carry_over = employee.carry_over
    elif options.carry_over_cap is None:
        carry_over = closing_days
    else:
        carry_over = min(closing_days, options.carry_over_cap)
    return ClosingBalance(
        employee_id=employee.employee_id,
        full_name=employee.full_name,
        closing_days=closing_days,
        carry_over=carry_over,
    )


def _list_undecided_requests(workbook: Workbook, leave_year: LeaveYear) -> list[UndecidedRequest]:
    return [
        UndecidedRequest(
            full_name=workbook.organization.get_employee(request.employee_id).full_name,
            start_date=request.start_date,
            end_date=request.end_date,
            status_cell_url=workbook.get_status_cell_url(request),
        )
        for request in workbook.organization.list_requests()
        if request.status is RequestStatus.PENDING
        and request.start_date <= leave_year.end_date
        and request.end_date >= leave_year.start_date
    ]


def _build_carry_over_edit(workbook: Workbook, balance: ClosingBalance) -> Edit:
    row_number = workbook.organization.get_employee(balance.employee_id).row_number
    return build_cell_edit(workbook.tabs[STAFF.title], row_number, "carryOver", balance.carry_over)
