import re

from leavebook.domain.entities import LeaveRequest, RequestStatus
from leavebook.errors import ProviderUnavailableError, RequestNotFoundError, RequestNotPendingError
from leavebook.leave_requests.lookup import build_own_request_view, find_own_request
from leavebook.leave_requests.schemas import CancelBody
from leavebook.leave_requests.status_cell import write_status
from leavebook.notifications.tracking import RequestTracker
from leavebook.spreadsheet.workbook import Workbook
from leavebook.workbooks.access import Viewer, WorkbookAccess
from leavebook.workbooks.client import WorkbookClient
from leavebook.workbooks.schemas import RequestView

MAX_READ_COUNT = 4
DERIVED_ID_PATTERN = re.compile(r"row-\d+")
# Among rows with the same dates, the one that a cancellation refers to.
MATCH_PRECEDENCE = (
    RequestStatus.PENDING,
    RequestStatus.APPROVED,
    RequestStatus.CANCELLED,
    RequestStatus.REJECTED,
    RequestStatus.UNRECOGNIZED,
)


def cancel_request(access: WorkbookAccess, request_id: str, body: CancelBody) -> RequestView:
    """Set a Pending request to Cancelled. Repeating the call succeeds."""
    with access.lock_for_writing():
        for _ in range(MAX_READ_COUNT):
            viewer = access.open_verified(bypass_cache=True)
            request = _find_request(viewer, request_id, body)
            if request is None:
                raise RequestNotFoundError(f"No row matches the request {request_id}")
            if request.status is RequestStatus.CANCELLED:
                _discard_notice(access, viewer, request)
                return build_own_request_view(access.resources, viewer, request)
            if request.status is not RequestStatus.PENDING:
                raise RequestNotPendingError(
                    f"Request {request_id} is {request.status}", status=request.status
                )
            _write_cancellation(access.client, viewer.workbook, request)
    raise ProviderUnavailableError(f"The row of request {request_id} kept moving")


def _find_request(viewer: Viewer, request_id: str, body: CancelBody) -> LeaveRequest | None:
    """Rows move, so one without an ID is identified by its employee and dates."""
    dates = (body.start_date, body.end_date)
    date_match = min(
        (
            request
            for request in viewer.workbook.organization.get_requests(viewer.employee)
            if request.stored_id is None and (request.start_date, request.end_date) == dates
        ),
        key=lambda request: MATCH_PRECEDENCE.index(request.status),
        default=None,
    )
    if DERIVED_ID_PATTERN.fullmatch(request_id):
        return date_match
    id_match = find_own_request(viewer, request_id)
    if id_match and (id_match.start_date, id_match.end_date) == dates:
        return id_match
    # A row loses its ID when the cell is cleared, or when an edited copy of it is sorted first.
    return date_match or id_match


def _write_cancellation(client: WorkbookClient, workbook: Workbook, request: LeaveRequest) -> None:
    """Write Cancelled to the row of `request`, and undo it if another request has moved there."""
    cell = (client, workbook.requests_tab, request.row_number)
    write = write_status(*cell, expected_text=request.status_text, new_text=RequestStatus.CANCELLED)
    if write.is_applied and not write.is_row_of(request):
        other_requests = workbook.organization.list_requests(workbook.organization.staff)
        overwritten_text = request.status_text or next(
            (other.status_text for other in other_requests if write.is_row_of(other)), ""
        )
        write_status(*cell, expected_text=RequestStatus.CANCELLED, new_text=overwritten_text)


def _discard_notice(access: WorkbookAccess, viewer: Viewer, request: LeaveRequest) -> None:
    with access.resources.database.begin() as session:
        RequestTracker(session, viewer.workbook, viewer.creator_email).discard_notice(request)
