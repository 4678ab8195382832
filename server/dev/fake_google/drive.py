from typing import Annotated, Any

from fastapi import APIRouter, Depends, Query, Request

from dev.fake_google.discovery import validate_body
from dev.fake_google.errors import GoogleError
from dev.fake_google.state import Spreadsheet, State
from dev.fake_google.tokens import authenticate_caller
from leavebook.integrations.google_oauth import DRIVE_FILE_SCOPE

PAGE_SIZE = 50

router = APIRouter(prefix="/drive/v3/files/{file_id}/permissions")


async def get_file(state: State, request: Request, file_id: str) -> Spreadsheet:
    email = authenticate_caller(state, request, DRIVE_FILE_SCOPE)
    spreadsheet = state.spreadsheets.get(file_id)
    # `drive.file` covers only the files that this user created through the app.
    if spreadsheet is None or spreadsheet.owner_email != email:
        raise GoogleError(404, f"File not found: {file_id}.")
    return spreadsheet


File = Annotated[Spreadsheet, Depends(get_file)]


@router.get("")
async def list_permissions(file: File, offset: Annotated[int, Query(alias="pageToken")] = 0) -> Any:
    permissions = [{"emailAddress": email, "role": role} for email, role in file.roles.items()]
    next_offset = offset + PAGE_SIZE
    next_page = {"nextPageToken": str(next_offset)} if next_offset < len(permissions) else {}
    return {"permissions": permissions[offset:next_offset], **next_page}


@router.post("")
async def create_permission(file: File, body: dict[str, Any]) -> Any:
    validate_body("drive", "Permission", body)
    file.roles[body["emailAddress"]] = body["role"]
    return {"kind": "drive#permission", "type": body["type"], "role": body["role"]}
