"""Applies the requests of `spreadsheets.batchUpdate`: all of them, or none."""

from typing import Any

from dev.fake_google.errors import GoogleError
from dev.fake_google.state import Formula, Sheet, Spreadsheet, trim_rows

SUPPORTED_LOCALES = frozenset({"en", "en_US", "en_GB", "de", "de_DE", "es", "es_ES", "vi", "vi_VN"})
CELL_EDITS = frozenset({"appendCells", "updateCells", "findReplace"})
# These only change the appearance, so they are recorded and have no other effect.
FORMATTING_EDITS = frozenset(
    {"addConditionalFormatRule", "repeatCell", "setDataValidation", "updateDimensionProperties"}
)
PROTECTION_MESSAGE = (
    "You are trying to edit a protected cell or object. "
    "Please contact the spreadsheet owner to remove protection if you need to edit."
)


def apply_edits(spreadsheet: Spreadsheet, email: str, edits: list[dict[str, Any]]) -> list[Any]:
    if not edits:
        raise GoogleError(400, "Must specify at least one request.")
    named_edits = [(name, parameters) for edit in edits for name, parameters in edit.items()]
    for name, parameters in named_edits:
        _check_edit(spreadsheet, email, name, parameters)
    spreadsheet.applied_edits += edits
    return [_apply_edit(spreadsheet, name, parameters) for name, parameters in named_edits]


def can_edit_range(spreadsheet: Spreadsheet, protected_range: dict[str, Any], email: str) -> bool:
    return email == spreadsheet.owner_email or email in protected_range["editors"]["users"]


def _check_edit(
    spreadsheet: Spreadsheet, email: str, name: str, parameters: dict[str, Any]
) -> None:
    if name in CELL_EDITS:
        sheet, row_index, _ = _locate_edit(spreadsheet, parameters)
        for protected_range in sheet.protected_ranges:
            is_inside = row_index < protected_range["range"].get("endRowIndex", row_index + 1)
            if is_inside and not can_edit_range(spreadsheet, protected_range, email):
                raise GoogleError(400, PROTECTION_MESSAGE)
    elif name == "updateSpreadsheetProperties":
        if (locale := parameters["properties"]["locale"]) not in SUPPORTED_LOCALES:
            raise GoogleError(400, f"Invalid properties: Unsupported locale: {locale}")
    elif name != "addProtectedRange" and name not in FORMATTING_EDITS:
        raise GoogleError(400, f"Fake Google does not implement {name}")


def _apply_edit(spreadsheet: Spreadsheet, name: str, parameters: dict[str, Any]) -> Any:
    if name == "findReplace":
        return {name: _replace_cell(spreadsheet, parameters)}
    if name in CELL_EDITS:
        sheet, first_row_index, first_column_index = _locate_edit(spreadsheet, parameters)
        for row_index, row in enumerate(parameters["rows"], first_row_index):
            for column_index, cell in enumerate(row["values"], first_column_index):
                sheet.set_value(row_index, column_index, _read_cell(cell))
    elif name == "addProtectedRange":
        protected_range = parameters["protectedRange"]
        spreadsheet.get_sheet(protected_range["range"]["sheetId"]).protected_ranges.append(
            protected_range
        )
    elif name == "updateSpreadsheetProperties":
        spreadsheet.properties |= parameters["properties"]
    return {}


def _replace_cell(spreadsheet: Spreadsheet, parameters: dict[str, Any]) -> dict[str, int]:
    sheet, row_index, column_index = _locate_edit(spreadsheet, parameters)
    if str(sheet.get_value(row_index, column_index)).lower() != parameters["find"].lower():
        return {}
    sheet.set_value(row_index, column_index, parameters["replacement"])
    return {"occurrencesChanged": 1}


def _locate_edit(spreadsheet: Spreadsheet, parameters: dict[str, Any]) -> tuple[Sheet, int, int]:
    """Return the sheet, row index and column index of the first cell that an edit writes."""
    if start := parameters.get("start"):
        return spreadsheet.get_sheet(start["sheetId"]), start["rowIndex"], start["columnIndex"]
    if bounds := parameters.get("range"):
        sheet = spreadsheet.get_sheet(bounds["sheetId"])
        return sheet, bounds["startRowIndex"], bounds["startColumnIndex"]
    sheet = spreadsheet.get_sheet(parameters["sheetId"])
    return sheet, len(trim_rows(sheet.rows)), 0


def _read_cell(cell: dict[str, Any]) -> Any:
    [(kind, value)] = cell.get("userEnteredValue", {"stringValue": ""}).items()
    return Formula(value) if kind == "formulaValue" else value
