import deflate
from fastapi import APIRouter, Depends, Request, Response

from leavebook.auth.dependencies import (
    BearerToken,
    CurrentAccount,
    get_current_account,
    limit_write_rate,
)
from leavebook.spreadsheet.links import extract_spreadsheet_id
from leavebook.web.dependencies import AppResources
from leavebook.workbooks import creation, snapshots
from leavebook.workbooks.access import WorkbookAccess
from leavebook.workbooks.dependencies import WorkbookId
from leavebook.workbooks.schemas import (
    Snapshot,
    WorkbookConnectBody,
    WorkbookCreateBody,
    WorkbookView,
)
from leavebook.workbooks.views import build_workbook_view

router = APIRouter(prefix="/workbooks", tags=["workbooks"])


@router.post("", status_code=201, dependencies=[Depends(limit_write_rate)])
def create_workbook(
    resources: AppResources, account: CurrentAccount, body: WorkbookCreateBody
) -> WorkbookView:
    access = WorkbookAccess(resources, account, creation.create_workbook(resources, account, body))
    return build_workbook_view(access.open_verified(bypass_cache=True))


@router.post("/connect", dependencies=[Depends(limit_write_rate)])
def connect_workbook(
    resources: AppResources, account: CurrentAccount, body: WorkbookConnectBody
) -> WorkbookView:
    access = WorkbookAccess(resources, account, extract_spreadsheet_id(body.url_or_id))
    return build_workbook_view(access.open_verified(bypass_cache=True))


@router.get(
    "/{workbook_id}/snapshot",
    response_model=Snapshot,
    responses={304: {"description": "The snapshot with the given ETag is still current"}},
)
def get_snapshot(
    request: Request, resources: AppResources, access_token: BearerToken, workbook_id: WorkbookId
) -> Response:
    """Honours `If-None-Match`. Without `Cache-Control: no-cache`, values can be 30 seconds old."""
    # On the busiest route, authenticating here saves the thread switch that a dependency costs.
    account = get_current_account(resources, access_token)
    reply = snapshots.get_snapshot(
        WorkbookAccess(resources, account, workbook_id),
        # A proxy that compresses a response marks its ETag as weak.
        known_etag=request.headers.get("If-None-Match", "").removeprefix("W/"),
        bypass_cache="no-cache" in request.headers.get("Cache-Control", "").lower(),
    )
    # The app keeps its own copy. One in the phone's HTTP cache would outlive sign-out.
    headers = {"ETag": reply.etag, "Cache-Control": "no-store"}
    body = reply.body
    if body is None:
        return Response(status_code=304, headers=headers)
    if "gzip" in request.headers.get("Accept-Encoding", ""):
        # libdeflate takes half the time of the middleware's zlib, for a smaller result.
        body = bytes(deflate.gzip_compress(body))
        headers["Content-Encoding"] = "gzip"
    return Response(body, media_type="application/json", headers=headers)
