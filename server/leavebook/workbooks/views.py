"""One viewer's snapshot: the public views, plus their own and their direct reports' data."""

from leavebook.domain.entities import Role
from leavebook.domain.work_week import format_work_week
from leavebook.resources import Resources
from leavebook.spreadsheet.diagnostics import Diagnostic
from leavebook.spreadsheet.links import format_cell_reference
from leavebook.spreadsheet.workbook import Workbook
from leavebook.workbooks.access import Viewer
from leavebook.workbooks.public_views import build_employee_view, get_public_views
from leavebook.workbooks.request_views import build_request_views
from leavebook.workbooks.schemas import DiagnosticView, Snapshot, WorkbookView

MAX_DIAGNOSTIC_COUNT = 200


def build_snapshot(resources: Resources, viewer: Viewer) -> Snapshot:
    workbook = viewer.workbook
    organization = workbook.organization
    visible_staff = [viewer.employee, *organization.get_direct_reports(viewer.employee)]
    visible_ids = {employee.employee_id for employee in visible_staff}
    public_views = get_public_views(workbook)
    staff_views = public_views.staff_by_id | {
        employee.employee_id: build_employee_view(employee, has_allowance=True)
        for employee in visible_staff
    }
    diagnostics = [
        diagnostic
        for diagnostic in workbook.diagnostics
        if viewer.is_owner or diagnostic.employee_id in visible_ids
    ]
    return {
        "workbook": build_workbook_view(viewer),
        "settings": {
            "workWeek": format_work_week(organization.settings.work_week),
            "yearStart": organization.settings.year_start,
            "timeZone": str(workbook.time_zone),
        },
        "staff": list(staff_views.values()),
        "requests": build_request_views(resources, workbook, visible_staff),
        "absences": public_views.absences,
        "holidays": [
            {"date": holiday.date, "name": holiday.name} for holiday in organization.holidays
        ],
        "diagnostics": [
            _build_diagnostic_view(workbook, diagnostic)
            for diagnostic in diagnostics[:MAX_DIAGNOSTIC_COUNT]
        ],
        "diagnosticCount": len(diagnostics),
    }


def build_workbook_view(viewer: Viewer) -> WorkbookView:
    metadata, organization = viewer.workbook.metadata, viewer.workbook.organization
    recipient = organization.find_notice_recipient(viewer.employee, viewer.creator_email)
    return {
        "id": metadata.id,
        "title": metadata.title,
        "role": _get_role(viewer),
        "myEmployeeId": viewer.employee.employee_id,
        "templateVersion": organization.settings.template_version,
        "url": metadata.url,
        "noticeRecipientId": recipient.employee_id if recipient else None,
    }


def _get_role(viewer: Viewer) -> Role:
    if viewer.is_owner:
        return Role.OWNER
    has_reports = viewer.workbook.organization.get_direct_reports(viewer.employee)
    return Role.APPROVER if has_reports else Role.EMPLOYEE


def _build_diagnostic_view(workbook: Workbook, diagnostic: Diagnostic) -> DiagnosticView:
    position = (diagnostic.row_number, diagnostic.column_index)
    return {
        "code": diagnostic.code,
        "tab": diagnostic.tab,
        "cell": format_cell_reference(*position),
        "cellUrl": workbook.get_cell_url(diagnostic.tab, *position),
        "value": diagnostic.value,
        "employeeId": diagnostic.employee_id,
    }
