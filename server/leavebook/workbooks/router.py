from typing import Annotated

from fastapi import APIRouter, Depends, Header, Response

from leavebook.auth.dependencies import CurrentAccount, limit_write_rate
from leavebook.spreadsheet.links import extract_spreadsheet_id
from leavebook.web.dependencies import AppResources
from leavebook.workbooks import creation, snapshots
from leavebook.workbooks.access import WorkbookAccess
from leavebook.workbooks.dependencies import CurrentAccess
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
    access: CurrentAccess,
    if_none_match: Annotated[str, Header()] = "",
    cache_control: Annotated[str, Header()] = "",
) -> Response:
    """`Cache-Control: no-cache` reads the sheet afresh; otherwise values can be 30 seconds old."""
    reply = snapshots.get_snapshot(
        access,
        # A proxy that compresses a response marks its ETag as weak.
        known_etag=if_none_match.removeprefix("W/"),
        bypass_cache="no-cache" in cache_control.lower(),
    )
    return Response(
        reply.body,
        status_code=304 if reply.body is None else 200,
        media_type="application/json",
        # The app keeps its own copy. One in the phone's HTTP cache would outlive sign-out.
        headers={"ETag": reply.etag, "Cache-Control": "no-store"},
    )
