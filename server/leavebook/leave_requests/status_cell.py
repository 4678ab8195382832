"""Changes one status cell, on a sheet whose rows can move between a read and a write."""

from dataclasses import dataclass
from typing import Any

from leavebook.domain.entities import LeaveRequest
from leavebook.spreadsheet import cells
from leavebook.spreadsheet.cells import CellValue
from leavebook.spreadsheet.edits import build_cell_edit, build_replace_edit
from leavebook.spreadsheet.links import quote_tab_title
from leavebook.spreadsheet.workbook import Tab
from leavebook.workbooks.client import WorkbookClient


@dataclass(frozen=True)
class StatusWrite:
    """Whether the cell changed, and what its row held when Google applied the write."""

    is_applied: bool
    row_values: dict[str, CellValue]

    def is_row_of(self, request: LeaveRequest) -> bool:
        values = self.row_values
        return (
            request.stored_id in (None, cells.parse_text(values["requestId"]))
            and cells.normalize_key(values["employeeId"])
            == cells.normalize_key(request.employee_id)
            and cells.parse_date(values["startDate"]) == request.start_date
            and cells.parse_date(values["endDate"]) == request.end_date
        )


def write_status(
    client: WorkbookClient, tab: Tab, row_number: int, *, expected_text: str, new_text: str
) -> StatusWrite:
    """Replace `expected_text`, so that a decision made since the read survives.

    `findReplace` cannot match an empty cell, so an empty `expected_text` writes unconditionally.
    """
    if expected_text:
        edit = build_replace_edit(
            tab, row_number, "status", expected_text=expected_text, new_text=new_text
        )
    else:
        edit = build_cell_edit(tab, row_number, "status", new_text)
    row_range = f"{quote_tab_title(tab.title)}!{row_number}:{row_number}"
    reply = client.apply_edits([edit], response_range=row_range)
    row = _extract_row(reply)
    return StatusWrite(
        is_applied=not expected_text or _count_replacements(reply) > 0,
        row_values={
            column: cells.get_cell(row, index) for column, index in tab.column_indexes.items()
        },
    )


def _count_replacements(reply: dict[str, Any]) -> int:
    return sum(
        edit_reply.get("findReplace", {}).get("occurrencesChanged", 0)
        for edit_reply in reply.get("replies", [])
    )


def _extract_row(reply: dict[str, Any]) -> list[CellValue]:
    """Return the text and numbers of the one row in `reply`. Google omits every empty field."""
    effective_values = [
        cell.get("effectiveValue", {})
        for sheet in reply["updatedSpreadsheet"]["sheets"]
        for grid in sheet.get("data", [])
        for row in grid.get("rowData", [])
        for cell in row.get("values", [])
    ]
    return [value.get("stringValue", value.get("numberValue", "")) for value in effective_values]
