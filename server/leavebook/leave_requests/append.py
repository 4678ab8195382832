from datetime import datetime

from leavebook.domain.entities import LeaveRequest, RequestSource, RequestStatus
from leavebook.domain.validation import validate_request
from leavebook.errors import UnconfirmedCallError
from leavebook.leave_requests.attempts import AppendAttempts
from leavebook.leave_requests.lookup import build_own_request_view, find_own_request
from leavebook.leave_requests.notify import queue_notice
from leavebook.leave_requests.schemas import AppendBody
from leavebook.spreadsheet.edits import Edit, InputValue, build_append_edit
from leavebook.spreadsheet.layout import REQUESTS
from leavebook.spreadsheet.table import check_row_limit
from leavebook.workbooks.access import Viewer, WorkbookAccess
from leavebook.workbooks.schemas import RequestView


def append_request(access: WorkbookAccess, body: AppendBody) -> tuple[RequestView, bool]:
    """Store the request once. Return it, and whether this call added its row."""
    request_id = str(body.request_id)
    with access.lock_for_writing():
        attempts = AppendAttempts(access)
        viewer = access.open_verified(bypass_cache=True)
        request = find_own_request(viewer, request_id)
        is_created = request is None
        if request is None:
            viewer, request = _append_row(access, viewer, attempts, body)
        attempts.mark_done(request_id)
    queue_notice(access.resources, viewer, request)
    return build_own_request_view(access.resources, viewer, request), is_created


def _append_row(
    access: WorkbookAccess, viewer: Viewer, attempts: AppendAttempts, body: AppendBody
) -> tuple[Viewer, LeaveRequest]:
    request_id = str(body.request_id)
    edit = _build_validated_edit(viewer, body)
    own_requests = viewer.workbook.organization.get_requests(viewer.employee)
    attempts.claim_request(
        request_id, ids_in_sheet={request.request_id for request in own_requests}
    )
    try:
        access.client.apply_edits([edit])
    except UnconfirmedCallError:
        # The row may still appear, so the claim stays until it does or its window ends.
        raise
    except Exception:
        attempts.release_claim(request_id)
        raise

    viewer = access.open_verified(bypass_cache=True)
    request = find_own_request(viewer, request_id)
    if request is None:
        raise UnconfirmedCallError(f"Request {request_id} is missing after a successful append")
    return viewer, request


def _build_validated_edit(viewer: Viewer, body: AppendBody) -> Edit:
    workbook = viewer.workbook
    check_row_limit(REQUESTS, workbook.requests_tab.row_count + 1)
    period = validate_request(
        workbook.organization.get_account(viewer.employee),
        start_date=body.start_date,
        end_date=body.end_date,
        leave_type=body.type,
        today=workbook.get_today(),
    )
    record: dict[str, InputValue] = {
        "requestId": str(body.request_id),
        "employeeId": viewer.employee.employee_id,
        "startDate": period.start_date,
        "endDate": period.end_date,
        "days": period.days,
        "type": body.type,
        "note": body.note,
        "status": RequestStatus.PENDING,
        "createdAt": datetime.now(workbook.time_zone),
        "approverNote": "",
        "source": RequestSource.APP,
    }
    return build_append_edit(workbook.requests_tab, [record])
