from collections.abc import Sequence

from leavebook.domain.entities import Employee, LeaveRequest
from leavebook.notifications.history import RequestHistory, load_histories
from leavebook.resources import Resources
from leavebook.spreadsheet.cells import parse_date, parse_datetime
from leavebook.spreadsheet.workbook import Workbook
from leavebook.workbooks.schemas import RequestView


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


def _build_request_view(
    workbook: Workbook, request: LeaveRequest, history: RequestHistory
) -> RequestView:
    created_at = parse_datetime(request.created_at_cell)
    return {
        "requestId": request.request_id,
        "employeeId": request.employee_id,
        "startDate": request.start_date,
        "endDate": request.end_date,
        "days": request.days,
        "type": request.type,
        "note": request.note,
        "status": request.status,
        "createdAt": created_at and created_at.replace(tzinfo=workbook.time_zone),
        "decidedAt": parse_date(request.decided_at_cell) or history.decision_seen_on,
        "approverNote": request.approver_note,
        "source": request.source,
        "rowNumber": request.row_number,
        "statusCellUrl": workbook.get_status_cell_url(request),
        "approverNotifiedAt": history.approver_notified_at,
        "hasNoticeFailed": history.has_notice_failed,
    }
