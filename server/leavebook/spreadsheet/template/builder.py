"""The two request bodies that make a new workbook: empty tabs, then their content."""

from collections.abc import Iterator
from datetime import date
from typing import Any

from leavebook.domain.employee_ids import generate_employee_id
from leavebook.domain.entities import DEFAULT_ALLOWANCE_DAYS
from leavebook.spreadsheet.edits import Edit, InputValue, build_cell
from leavebook.spreadsheet.layout import REQUESTS, SETTINGS, STAFF, TEMPLATE_VERSION, TabLayout
from leavebook.spreadsheet.template import formatting
from leavebook.spreadsheet.template.columns import COLUMNS_BY_TAB, SUMMARY_TITLE
from leavebook.spreadsheet.template.summary_formulas import HELPER_FORMULAS, VISIBLE_FORMULAS

SHEET_IDS = {title: index for index, title in enumerate(COLUMNS_BY_TAB)}
DATA_ROW_COUNT = 1_000
# Summary needs a row for each request, and employees cannot resize the protected tab.
SUMMARY_ROW_COUNT = 20_000
HELPER_COLUMN_INDEXES = range(len(VISIBLE_FORMULAS), len(VISIBLE_FORMULAS) + len(HELPER_FORMULAS))
# Google parses formulas in the spreadsheet's locale, so the owner's locale is set afterwards.
FORMULA_LOCALE = "en_US"


def build_spreadsheet(*, title: str, time_zone: str) -> dict[str, Any]:
    """Return the body of `spreadsheets.create`."""
    return {
        "properties": {"title": title, "timeZone": time_zone, "locale": FORMULA_LOCALE},
        "sheets": [{"properties": _build_sheet_properties(tab)} for tab in COLUMNS_BY_TAB],
    }


def build_template_edits(*, owner_name: str, owner_email: str, today: date) -> Iterator[Edit]:
    for title, columns in COLUMNS_BY_TAB.items():
        yield from formatting.build_header_edits(SHEET_IDS[title], columns)
        yield from formatting.build_column_edits(SHEET_IDS[title], columns)
        # Any protected column in Requests would stop employees from adding rows.
        yield formatting.build_protection_edit(
            SHEET_IDS[title], owner_email, is_header_only=title == REQUESTS.title
        )
    yield from formatting.build_status_color_edits(
        SHEET_IDS[REQUESTS.title], REQUESTS.columns.index("status")
    )
    yield _build_first_row_edit(
        STAFF,
        employeeId=generate_employee_id(owner_email, existing_ids=()),
        fullName=owner_name,
        email=owner_email,
        annualAllowance=DEFAULT_ALLOWANCE_DAYS,
        carryOver=0,
        active=True,
    )
    yield _build_first_row_edit(
        SETTINGS,
        workWeek="Mon-Fri",
        yearStart=date(today.year, 1, 1),
        templateVersion=TEMPLATE_VERSION,
    )
    yield from _build_summary_edits()


def build_locale_edit(locale: str) -> Edit:
    return {"updateSpreadsheetProperties": {"properties": {"locale": locale}, "fields": "locale"}}


def _build_sheet_properties(title: str) -> dict[str, Any]:
    if title == SUMMARY_TITLE:
        size = {"rowCount": SUMMARY_ROW_COUNT, "columnCount": HELPER_COLUMN_INDEXES.stop}
    else:
        size = {"rowCount": DATA_ROW_COUNT, "columnCount": len(COLUMNS_BY_TAB[title])}
    return {
        "sheetId": SHEET_IDS[title],
        "title": title,
        "gridProperties": {**size, "frozenRowCount": 1},
    }


def _build_first_row_edit(layout: TabLayout, **values: InputValue) -> Edit:
    cells = [build_cell(values.get(column)) for column in layout.columns]
    return _build_row_edit(layout.title, cells, row_index=1)


def _build_summary_edits() -> Iterator[Edit]:
    labels = [build_cell(label) for label, _ in HELPER_FORMULAS.values()]
    yield _build_row_edit(
        SUMMARY_TITLE, labels, row_index=0, column_index=HELPER_COLUMN_INDEXES.start
    )
    formulas = [*VISIBLE_FORMULAS.values(), *(formula for _, formula in HELPER_FORMULAS.values())]
    cells = [{"userEnteredValue": {"formulaValue": f"={formula}"}} for formula in formulas]
    yield _build_row_edit(SUMMARY_TITLE, cells, row_index=1)
    yield formatting.build_hide_columns_edit(SHEET_IDS[SUMMARY_TITLE], HELPER_COLUMN_INDEXES)


def _build_row_edit(
    title: str, cells: list[dict[str, Any]], *, row_index: int, column_index: int = 0
) -> Edit:
    start = {"sheetId": SHEET_IDS[title], "rowIndex": row_index, "columnIndex": column_index}
    return {
        "updateCells": {"start": start, "rows": [{"values": cells}], "fields": "userEnteredValue"}
    }
