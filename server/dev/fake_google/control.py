"""Routes through which tests and the seed script act as the people who edit the sheet."""

from typing import Annotated, Any, Literal

from fastapi import APIRouter, Body, Depends

from dev.fake_google.errors import GoogleError
from dev.fake_google.formulas import evaluate_sheet
from dev.fake_google.state import Fault, Login, Sheet, Spreadsheet, State

router = APIRouter(prefix="/dev")


async def get_spreadsheet(state: State, spreadsheet_id: str) -> Spreadsheet:
    if spreadsheet_id not in state.spreadsheets:
        raise GoogleError(404, f"No spreadsheet has the ID {spreadsheet_id}")
    return state.spreadsheets[spreadsheet_id]


PathSpreadsheet = Annotated[Spreadsheet, Depends(get_spreadsheet)]


@router.get("/spreadsheets/{spreadsheet_id}/tabs/{title}")
async def read_tab(spreadsheet: PathSpreadsheet, title: str) -> list[list[Any]]:
    sheet = spreadsheet.find_sheet(title)
    if sheet is None:
        raise GoogleError(404, f"No tab has the title {title}")
    return evaluate_sheet(spreadsheet, sheet)


@router.put("/spreadsheets/{spreadsheet_id}/tabs/{title}")
async def replace_tab(spreadsheet: PathSpreadsheet, title: str, rows: list[list[Any]]) -> None:
    sheet = spreadsheet.find_sheet(title)
    if sheet is None:
        sheet = Sheet(sheet_id=len(spreadsheet.sheets), title=title)
        spreadsheet.sheets.append(sheet)
    sheet.rows = [["" if value is None else value for value in row] for row in rows]


@router.put("/spreadsheets/{spreadsheet_id}/permissions/{email}")
async def set_permission(
    spreadsheet: PathSpreadsheet,
    email: str,
    role: Annotated[Literal["writer", "reader", "none"], Body(embed=True)],
) -> None:
    if role == "none":
        spreadsheet.roles.pop(email.lower(), None)
    else:
        spreadsheet.roles[email.lower()] = role


@router.get("/spreadsheets/{spreadsheet_id}/stats")
async def get_spreadsheet_stats(spreadsheet: PathSpreadsheet) -> dict[str, int]:
    return {"readCount": spreadsheet.read_count, "writeCount": spreadsheet.write_count}


@router.get("/stats")
async def get_total_stats(state: State) -> dict[str, float]:
    read_count = sum(spreadsheet.read_count for spreadsheet in state.spreadsheets.values())
    return {"readCount": read_count, "busySeconds": state.busy_seconds}


@router.post("/faults")
async def add_fault(state: State, fault: Fault) -> None:
    state.faults.append(fault)


@router.put("/logins")
async def add_logins(state: State, logins: list[Login]) -> None:
    state.logins |= {login.email: login for login in logins}


@router.get("/mail")
async def list_mails(state: State) -> list[dict[str, Any]]:
    return state.mails
