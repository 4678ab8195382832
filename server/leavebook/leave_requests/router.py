from typing import Annotated

from fastapi import APIRouter, Depends, Path, Response

from leavebook.auth.dependencies import limit_write_rate
from leavebook.leave_requests import append, cancel, notify
from leavebook.leave_requests.schemas import AppendBody, CancelBody, NoticeResponse
from leavebook.workbooks.dependencies import CurrentAccess
from leavebook.workbooks.schemas import RequestView

# An ID typed in the sheet can be any text, such as HR/2027/14, hence the `:path` converter below.
RequestId = Annotated[str, Path(max_length=1000)]

router = APIRouter(
    prefix="/workbooks/{workbook_id}/requests",
    tags=["requests"],
    dependencies=[Depends(limit_write_rate)],
)


@router.post(
    "",
    status_code=201,
    responses={200: {"model": RequestView, "description": "The requestId was already stored"}},
)
def append_request(access: CurrentAccess, body: AppendBody, response: Response) -> RequestView:
    request, is_created = append.append_request(access, body)
    response.status_code = 201 if is_created else 200
    return request


@router.post("/{request_id:path}/cancel")
def cancel_request(access: CurrentAccess, request_id: RequestId, body: CancelBody) -> RequestView:
    return cancel.cancel_request(access, request_id, body)


@router.post("/{request_id:path}/notify")
def notify_approver(access: CurrentAccess, request_id: RequestId) -> NoticeResponse:
    return NoticeResponse(approver_notified_at=notify.notify_approver(access, request_id))
