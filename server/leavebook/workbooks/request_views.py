from collections.abc import Sequence

from leavebook.domain.entities import Employee, LeaveRequest
from leavebook.notifications.history import RequestHistory, load_histories
from leavebook.resources import Resources
from leavebook.spreadsheet.workbook import Workbook
from leavebook.workbooks.schemas import (
    RequestView,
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
