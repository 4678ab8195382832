"""The pages that stand in for Google's own: a home page, an editable grid and the inbox."""

from datetime import datetime
from pathlib import Path
from typing import Annotated, Any

from fastapi import APIRouter, Body, Request
from fastapi.responses import HTMLResponse
from jinja2 import Environment, FileSystemLoader

from dev.fake_google.control import PathSpreadsheet
from dev.fake_google.formulas import evaluate_sheet
from dev.fake_google.state import State
from leavebook.spreadsheet import cells
from leavebook.spreadsheet.links import format_cell_reference
from leavebook.spreadsheet.template.columns import SUMMARY_COLUMNS, SUMMARY_TITLE

SPARE_ROW_COUNT = 5

templates = Environment(
    loader=FileSystemLoader(Path(__file__).parent / "templates"), autoescape=True
)

router = APIRouter()


def render_page(template_name: str, **context: Any) -> HTMLResponse:
    return HTMLResponse(templates.get_template(template_name).render(context))


@router.get("/")
async def show_home_page(state: State, request: Request) -> HTMLResponse:
    return render_page("home.html", state=state, base_url=request.base_url)


@router.get("/mail/{index}")
async def show_mail(state: State, index: int) -> HTMLResponse:
    return HTMLResponse(state.mails[index]["html"])


@router.get("/spreadsheets/d/{spreadsheet_id}/edit")
async def show_grid(spreadsheet: PathSpreadsheet, gid: int = 1) -> HTMLResponse:
    sheet = spreadsheet.get_sheet(gid)
    rows = [[_format_value(value) for value in row] for row in evaluate_sheet(spreadsheet, sheet)]
    is_summary = sheet.title == SUMMARY_TITLE
    return render_page(
        "grid.html",
        spreadsheet=spreadsheet,
        sheet=sheet,
        rows=rows + [[]] * SPARE_ROW_COUNT,
        column_count=len(SUMMARY_COLUMNS) if is_summary else max(map(len, rows), default=1),
        is_read_only=is_summary,
        format_cell_reference=format_cell_reference,
    )


@router.post("/spreadsheets/d/{spreadsheet_id}/cells/{sheet_id}/{row_index}/{column_index}")
async def edit_cell(
    spreadsheet: PathSpreadsheet,
    sheet_id: int,
    row_index: int,
    column_index: int,
    text: Annotated[str, Body(embed=True)],
) -> None:
    spreadsheet.get_sheet(sheet_id).set_value(row_index, column_index, _parse_typed_text(text))


def _format_value(value: cells.CellValue) -> str:
    """The grid stores no number formats, so it shows any number in the range of dates as one."""
    if not isinstance(value, str) and (moment := cells.parse_datetime(value)):
        return f"{moment:%Y-%m-%d %H:%M}".removesuffix(" 00:00")
    return cells.parse_text(value)


def _parse_typed_text(text: str) -> cells.CellValue:
    if cells.is_iso_date(text) and cells.parse_date(text):
        return cells.convert_to_serial(datetime.fromisoformat(text.strip()))
    if text.upper() in ("TRUE", "FALSE"):
        return text.upper() == "TRUE"
    number = cells.parse_number(text)
    return text if number is None else number
