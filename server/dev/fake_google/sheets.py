import hashlib
import re
from base64 import urlsafe_b64encode
from typing import Annotated, Any

import orjson
from fastapi import APIRouter, Depends, Request, Response

from dev.fake_google.discovery import validate_body
from dev.fake_google.edits import apply_edits, can_edit_range
from dev.fake_google.errors import GoogleError
from dev.fake_google.formulas import evaluate_sheet
from dev.fake_google.state import GoogleState, Sheet, Spreadsheet, State, transpose_rows
from dev.fake_google.tokens import authenticate_caller
from leavebook.integrations.google_oauth import SHEETS_SCOPE

RANGE_PATTERN = re.compile(r"'(?P<title>.+)'(!(?P<row_number>\d+):\d+)?")
VALUE_FIELDS = {str: "stringValue", bool: "boolValue", int: "numberValue", float: "numberValue"}

router = APIRouter(prefix="/v4/spreadsheets")


async def get_caller_email(state: State, request: Request) -> str:
    return authenticate_caller(state, request, SHEETS_SCOPE)


CallerEmail = Annotated[str, Depends(get_caller_email)]


@router.post("")
async def create_spreadsheet(state: State, email: CallerEmail, body: dict[str, Any]) -> Any:
    validate_body("sheets", "Spreadsheet", body)
    # The ID is deterministic, so a phone keeps its demo workbooks when the dev stack restarts.
    seed = f"{email}/{body['properties']['title']}/{len(state.spreadsheets)}"
    spreadsheet_id = "1" + urlsafe_b64encode(hashlib.sha256(seed.encode()).digest()).decode()[:43]
    state.spreadsheets[spreadsheet_id] = Spreadsheet(
        id=spreadsheet_id,
        owner_email=email,
        properties=body["properties"],
        sheets=[
            Sheet(sheet["properties"]["sheetId"], sheet["properties"]["title"])
            for sheet in body["sheets"]
        ],
        roles={email: "owner"},
    )
    return {"spreadsheetId": spreadsheet_id}


@router.get("/{spreadsheet_id}")
async def get_spreadsheet(state: State, email: CallerEmail, spreadsheet_id: str) -> Any:
    spreadsheet = _open_spreadsheet(state, spreadsheet_id, email, ("owner", "writer", "reader"))
    spreadsheet.read_count += 1
    return {
        "properties": spreadsheet.properties,
        "sheets": [_describe_sheet(spreadsheet, sheet, email) for sheet in spreadsheet.sheets],
    }


@router.get("/{spreadsheet_id}/values:batchGet")
async def get_values(
    state: State, email: CallerEmail, spreadsheet_id: str, request: Request
) -> Response:
    spreadsheet = _open_spreadsheet(state, spreadsheet_id, email, ("owner", "writer", "reader"))
    spreadsheet.read_count += 1
    major_dimension = request.query_params.get("majorDimension", "ROWS")
    value_ranges = []
    for range_text in request.query_params.getlist("ranges"):
        rows = _read_range(spreadsheet, range_text)
        values = transpose_rows(rows) if major_dimension == "COLUMNS" else rows
        value_ranges.append(_omit_defaults(majorDimension=major_dimension, values=values))
    return Response(orjson.dumps({"valueRanges": value_ranges}), media_type="application/json")


@router.post("/{spreadsheet_id}:batchUpdate")
async def update_spreadsheet(
    state: State, email: CallerEmail, spreadsheet_id: str, body: dict[str, Any]
) -> Any:
    validate_body("sheets", "BatchUpdateSpreadsheetRequest", body)
    if state.before_write_callbacks:
        state.before_write_callbacks.pop(0)()
    spreadsheet = _open_spreadsheet(state, spreadsheet_id, email, ("owner", "writer"))
    spreadsheet.write_count += 1
    reply: dict[str, Any] = {"replies": apply_edits(spreadsheet, email, body["requests"])}
    if body.get("includeSpreadsheetInResponse"):
        [range_text] = body["responseRanges"]
        row_data = [
            {"values": [_describe_cell(value) for value in row]}
            for row in _read_range(spreadsheet, range_text)
        ]
        reply["updatedSpreadsheet"] = {"sheets": [{"data": [{"rowData": row_data}]}]}
    return reply


def _open_spreadsheet(
    state: GoogleState, spreadsheet_id: str, email: str, roles: tuple[str, ...]
) -> Spreadsheet:
    spreadsheet = state.spreadsheets.get(spreadsheet_id)
    if spreadsheet is None:
        raise GoogleError(404, "Requested entity was not found.")
    if spreadsheet.roles.get(email) not in roles:
        raise GoogleError(403, "The caller does not have permission")
    return spreadsheet


def _read_range(spreadsheet: Spreadsheet, range_text: str) -> list[list[Any]]:
    match = RANGE_PATTERN.fullmatch(range_text)
    sheet = spreadsheet.find_sheet(match["title"].replace("''", "'")) if match else None
    if match is None or sheet is None:
        raise GoogleError(400, f"Unable to parse range: {range_text}")
    rows = evaluate_sheet(spreadsheet, sheet)
    if row_number := int(match["row_number"] or 0):
        return rows[row_number - 1 : row_number]
    return rows


def _describe_sheet(spreadsheet: Spreadsheet, sheet: Sheet, email: str) -> dict[str, Any]:
    protected_ranges = [
        _omit_defaults(requestingUserCanEdit=can_edit_range(spreadsheet, protected_range, email))
        for protected_range in sheet.protected_ranges
    ]
    return _omit_defaults(
        properties=_omit_defaults(sheetId=sheet.sheet_id, title=sheet.title),
        protectedRanges=protected_ranges,
    )


def _describe_cell(value: Any) -> dict[str, Any]:
    return {} if value == "" else {"effectiveValue": {VALUE_FIELDS[type(value)]: value}}


def _omit_defaults(**fields: Any) -> dict[str, Any]:
    """Google leaves out zero, false and empty fields."""
    return {name: value for name, value in fields.items() if value}
