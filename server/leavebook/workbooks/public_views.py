"""What every colleague may see: contact details, and the dates of approved absences."""

from dataclasses import dataclass
from datetime import date
from weakref import WeakKeyDictionary

from leavebook.domain.entities import Employee, RequestStatus
from leavebook.domain.work_week import format_work_week
from leavebook.spreadsheet.workbook import Workbook
from leavebook.workbooks.schemas import AbsenceView, EmployeeView


@dataclass(frozen=True)
class PublicViews:
    """The bulk of a snapshot. Every viewer shares it for one day, so it must not be modified."""

    today: date
    staff_by_id: dict[str, EmployeeView]
    absences: list[AbsenceView]


_public_views_by_workbook: WeakKeyDictionary[Workbook, PublicViews] = WeakKeyDictionary()


def get_public_views(workbook: Workbook) -> PublicViews:
    today = workbook.get_today()
    views = _public_views_by_workbook.get(workbook)
    if views is None or views.today != today:
        staff_by_id = {
            employee.employee_id: build_employee_view(employee, has_allowance=False)
            for employee in workbook.organization.active_staff
        }
        views = PublicViews(today, staff_by_id, _build_absence_views(workbook, today))
        _public_views_by_workbook[workbook] = views
    return views


def build_employee_view(employee: Employee, *, has_allowance: bool) -> EmployeeView:
    return {
        "employeeId": employee.employee_id,
        "fullName": employee.full_name,
        "email": employee.email,
        "mobile": employee.mobile,
        "position": employee.position,
        "department": employee.department,
        "approverId": employee.approver_id,
        "annualAllowance": employee.annual_allowance if has_allowance else None,
        "carryOver": employee.carry_over if has_allowance else None,
        "active": employee.active,
        "workWeek": format_work_week(employee.work_week) if employee.work_week else None,
    }


def _build_absence_views(workbook: Workbook, today: date) -> list[AbsenceView]:
    absences = sorted(
        (request.start_date, request.end_date, request.employee_id)
        for request in workbook.organization.list_requests()
        if request.end_date >= today and request.status is RequestStatus.APPROVED
    )
    return [
        {"employeeId": employee_id, "startDate": start_date, "endDate": end_date}
        for start_date, end_date, employee_id in absences
    ]
