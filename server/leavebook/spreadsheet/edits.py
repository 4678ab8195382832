"""Builds the elements of a `spreadsheets.batchUpdate` call.

Values are sent typed, so Google never parses a user's text as a formula, number or date.
"""

from collections.abc import Iterable, Mapping
from datetime import date, datetime
from typing import Any

from leavebook.spreadsheet.cells import CellValue, convert_to_serial
from leavebook.spreadsheet.workbook import Tab

Edit = dict[str, Any]
InputValue = CellValue | date | None

DATE_FORMAT = {"type": "DATE", "pattern": "yyyy-mm-dd"}
DATE_TIME_FORMAT = {"type": "DATE_TIME", "pattern": "yyyy-mm-dd hh:mm"}
TEXT_FORMAT = {"type": "TEXT"}
CELL_FIELDS = "userEnteredValue,userEnteredFormat.numberFormat"


def build_cell(value: InputValue) -> dict[str, Any]:
    """Return the `CellData` that stores `value`."""
    if value is None:
        return {}
    if isinstance(value, bool):
        return {"userEnteredValue": {"boolValue": value}}
    if isinstance(value, str):
        content = {"userEnteredValue": {"stringValue": value}} if value else {}
        return {**content, "userEnteredFormat": {"numberFormat": TEXT_FORMAT}}
    if isinstance(value, date):
        number_format = DATE_TIME_FORMAT if isinstance(value, datetime) else DATE_FORMAT
        return {
            "userEnteredValue": {"numberValue": convert_to_serial(value)},
            "userEnteredFormat": {"numberFormat": number_format},
        }
    return {"userEnteredValue": {"numberValue": value}}


def build_append_edit(tab: Tab, records: Iterable[Mapping[str, InputValue]]) -> Edit:
    """Append one row per record, each value under the column that its key names."""
    rows = []
    for record in records:
        values = {tab.column_indexes[column]: value for column, value in record.items()}
        rows.append({"values": [build_cell(values.get(index)) for index in range(max(values) + 1)]})
    return {"appendCells": {"sheetId": tab.sheet_id, "rows": rows, "fields": CELL_FIELDS}}


def build_cell_edit(tab: Tab, row_number: int, column: str, value: InputValue) -> Edit:
    return {
        "updateCells": {
            "range": _build_cell_range(tab, row_number, column),
            "rows": [{"values": [build_cell(value)]}],
            "fields": CELL_FIELDS,
        }
    }


def build_replace_edit(
    tab: Tab, row_number: int, column: str, *, expected_text: str, new_text: str
) -> Edit:
    """Change one cell only if it still holds `expected_text`."""
    return {
        "findReplace": {
            "range": _build_cell_range(tab, row_number, column),
            "find": expected_text,
            "replacement": new_text,
            "matchEntireCell": True,
        }
    }


def _build_cell_range(tab: Tab, row_number: int, column: str) -> dict[str, int]:
    return {
        "sheetId": tab.sheet_id,
        "startRowIndex": row_number - 1,
        "endRowIndex": row_number,
        "startColumnIndex": tab.column_indexes[column],
        "endColumnIndex": tab.column_indexes[column] + 1,
    }
