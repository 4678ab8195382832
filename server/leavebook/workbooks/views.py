"""What each viewer may see of a workbook. All privacy filtering happens here."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from weakref import WeakKeyDictionary

import orjson

from leavebook.domain.entities import Employee, LeaveRequest, RequestStatus, Role
from leavebook.domain.work_week import format_work_week
from leavebook.notifications.history import RequestHistory, load_histories
from leavebook.resources import Resources
from leavebook.spreadsheet.diagnostics import Diagnostic
from leavebook.spreadsheet.links import format_cell_reference
from leavebook.spreadsheet.workbook import Workbook
from leavebook.workbooks.access import Viewer
from leavebook.workbooks.schemas import (
    AbsenceView,
    DiagnosticView,
    EmployeeView,
    HolidayView,
    RequestView,
    SettingsView,
    Snapshot,
    WorkbookView,
)

MAX_DIAGNOSTIC_COUNT = 200


@dataclass(frozen=True)
class PublicViews:
    """The JSON of the bulk of a snapshot, which is the same for every viewer on one day."""

    today: date
    staff_by_id: dict[str, orjson.Fragment]
    absences: orjson.Fragment


_public_views_by_workbook: WeakKeyDictionary[Workbook, PublicViews] = WeakKeyDictionary()


def serialize_snapshot(resources: Resources, viewer: Viewer) -> bytes:
    workbook = viewer.workbook
    organization = workbook.organization
    visible_staff = [viewer.employee, *organization.get_direct_reports(viewer.employee)]
    visible_ids = {employee.employee_id for employee in visible_staff}
    public_views = _get_public_views(workbook)
    staff_views = public_views.staff_by_id | {
        employee.employee_id: _serialize_employee(employee, has_allowance=True)
        for employee in visible_staff
    }
    diagnostics = [
        diagnostic
        for diagnostic in workbook.diagnostics
        if viewer.is_owner or diagnostic.employee_id in visible_ids
    ]
    snapshot = Snapshot(
        workbook=build_workbook_view(viewer),
        settings=SettingsView(
            work_week=format_work_week(organization.settings.work_week),
            year_start=organization.settings.year_start,
            time_zone=str(workbook.time_zone),
        ),
        staff=[],
        requests=build_request_views(resources, workbook, visible_staff),
        absences=[],
        holidays=[
            HolidayView(date=holiday.date, name=holiday.name) for holiday in organization.holidays
        ],
        diagnostics=[
            _build_diagnostic_view(workbook, diagnostic)
            for diagnostic in diagnostics[:MAX_DIAGNOSTIC_COUNT]
        ],
        diagnostic_count=len(diagnostics),
    )
    bulk_fields = {"staff": list(staff_views.values()), "absences": public_views.absences}
    return orjson.dumps(snapshot.model_dump(mode="json") | bulk_fields)


def build_workbook_view(viewer: Viewer) -> WorkbookView:
    metadata, organization = viewer.workbook.metadata, viewer.workbook.organization
    recipient = organization.find_notice_recipient(viewer.employee, viewer.creator_email)
    return WorkbookView(
        id=metadata.id,
        title=metadata.title,
        role=_get_role(viewer),
        my_employee_id=viewer.employee.employee_id,
        template_version=organization.settings.template_version,
        url=metadata.url,
        notice_recipient_id=recipient.employee_id if recipient else None,
    )


def build_request_views(
    resources: Resources, workbook: Workbook, employees: Sequence[Employee]
) -> list[RequestView]:
    """Return every request of `employees` in full."""
    requests = workbook.organization.list_requests(employees)
    with resources.engine.connect() as connection:
        histories = load_histories(connection, workbook.metadata.id, requests)
    return [
        _build_request_view(workbook, request, histories[request.row_number])
        for request in requests
    ]


def _get_role(viewer: Viewer) -> Role:
    if viewer.is_owner:
        return Role.OWNER
    has_reports = viewer.workbook.organization.get_direct_reports(viewer.employee)
    return Role.APPROVER if has_reports else Role.EMPLOYEE


def _get_public_views(workbook: Workbook) -> PublicViews:
    today = workbook.get_today()
    views = _public_views_by_workbook.get(workbook)
    if views is None or views.today != today:
        staff_by_id = {
            employee.employee_id: _serialize_employee(employee, has_allowance=False)
            for employee in workbook.organization.active_staff
        }
        views = PublicViews(today, staff_by_id, _serialize_absences(workbook, today))
        _public_views_by_workbook[workbook] = views
    return views


def _serialize_employee(employee: Employee, *, has_allowance: bool) -> orjson.Fragment:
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


def _build_request_view(
    workbook: Workbook, request: LeaveRequest, history: RequestHistory
) -> RequestView:
    return RequestView(
        request_id=request.request_id,
        employee_id=request.employee_id,
        start_date=request.start_date,
        end_date=request.end_date,
        days=request.days,
        type=request.type,
        note=request.note,
        status=request.status,
        created_at=request.created_at and request.created_at.replace(tzinfo=workbook.time_zone),
        decided_at=request.decided_at or history.decision_seen_on,
        approver_note=request.approver_note,
        source=request.source,
        row_number=request.row_number,
        status_cell_url=workbook.get_status_cell_url(request),
        approver_notified_at=history.approver_notified_at,
        has_notice_failed=history.has_notice_failed,
    )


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


def _build_diagnostic_view(workbook: Workbook, diagnostic: Diagnostic) -> DiagnosticView:
    position = (diagnostic.row_number, diagnostic.column_index)
    return DiagnosticView(
        code=diagnostic.code,
        tab=diagnostic.tab,
        cell=format_cell_reference(*position),
        cell_url=workbook.get_cell_url(diagnostic.tab, *position),
        value=diagnostic.value,
        employee_id=diagnostic.employee_id,
    )
