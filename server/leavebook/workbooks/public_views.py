"""What every colleague may see: contact details, and the dates of approved absences."""

from dataclasses import dataclass
from datetime import date
from weakref import WeakKeyDictionary

import orjson

from leavebook.domain.entities import Employee, RequestStatus
from leavebook.domain.work_week import format_work_week
from leavebook.spreadsheet.workbook import Workbook
from leavebook.workbooks.schemas import (
    AbsenceView,
    EmployeeView,
)


@dataclass(frozen=True)
class PublicViews:
    """The JSON of the bulk of a snapshot, which is the same for every viewer on one day."""

    today: date
    staff_by_id: dict[str, orjson.Fragment]
    absences: orjson.Fragment


_public_views_by_workbook: WeakKeyDictionary[Workbook, PublicViews] = WeakKeyDictionary()


def get_public_views(workbook: Workbook) -> PublicViews:
    today = workbook.get_today()
    views = _public_views_by_workbook.get(workbook)
    if views is None or views.today != today:
        staff_by_id = {
            employee.employee_id: serialize_employee(employee, has_allowance=False)
            for employee in workbook.organization.active_staff
        }
        views = PublicViews(today, staff_by_id, _serialize_absences(workbook, today))
        _public_views_by_workbook[workbook] = views
    return views


def serialize_employee(employee: Employee, *, has_allowance: bool) -> orjson.Fragment:
    view = EmployeeView(
        employee_id=employee.employee_id,
        full_name=employee.full_name,
        email=employee.email,
        mobile=employee.mobile,
        position=employee.position,
        department=employee.department,
        approver_id=employee.approver_id,
        annual_allowance=employee.annual_allowance if has_allowance else None,
        carry_over=employee.carry_over if has_allowance else None,
        active=employee.active,
        work_week=format_work_week(employee.work_week) if employee.work_week else None,
    )
    return orjson.Fragment(view.model_dump_json())


def _serialize_absences(workbook: Workbook, today: date) -> orjson.Fragment:
    absences = sorted(
        (request.start_date, request.end_date, request.employee_id)
        for request in workbook.organization.list_requests()
        if request.end_date >= today and request.status is RequestStatus.APPROVED
    )
    views = [
        AbsenceView(employeeId=employee_id, startDate=start_date, endDate=end_date)
        for start_date, end_date, employee_id in absences
    ]
    return orjson.Fragment(orjson.dumps(views))
