"""Evaluates a sheet's formulas with IronCalc, a spreadsheet engine."""

import re
from datetime import date, datetime
from typing import Any

import ironcalc

from dev.fake_google.state import Formula, Sheet, Spreadsheet, trim_rows
from leavebook.domain.time_zones import parse_time_zone
from leavebook.spreadsheet.cells import convert_to_serial

OPEN_RANGE_PATTERN = re.compile(r"\b([A-Z])(\d*):([A-Z])\b")
MIN_ROW_COUNT = 20


def evaluate_sheet(
    spreadsheet: Spreadsheet, sheet: Sheet, today: date | None = None
) -> list[list[Any]]:
    """Return the values of `sheet`. Formulas are only expected in its first two rows."""
    if not any(isinstance(value, Formula) for row in sheet.rows[:2] for value in row):
        return trim_rows(sheet.rows)
    today = today or datetime.now(parse_time_zone(spreadsheet.properties["timeZone"])).date()
    row_count = max(MIN_ROW_COUNT, *(len(other.rows) + 1 for other in spreadsheet.sheets))
    model = _build_model(spreadsheet, row_count, today)
    model.evaluate()

    sheet_index = spreadsheet.sheets.index(sheet) + 1
    column_numbers = range(1, max(map(len, sheet.rows)) + 1)
    rows = [
        [model.get_cell_value(sheet_index, row_number, column) for column in column_numbers]
        for row_number in range(1, row_count + 1)
    ]
    return trim_rows([["" if value is None else value for value in row] for row in rows])


def _build_model(spreadsheet: Spreadsheet, row_count: int, today: date) -> ironcalc.Model:
    # A new model has one sheet of its own, at index 0.
    model = ironcalc.create("spreadsheet")
    for sheet in spreadsheet.sheets:
        model.add_sheet(sheet.title)
    for sheet_index, sheet in enumerate(spreadsheet.sheets, start=1):
        for row_number, row in enumerate(sheet.rows, start=1):
            for column_number, value in enumerate(row, start=1):
                position = (sheet_index, row_number, column_number)
                if isinstance(value, Formula):
                    model.set_user_input(*position, _adapt_formula(value, row_count, today))
                elif isinstance(value, bool):
                    model.update_cell_with_bool(*position, value)
                elif not isinstance(value, str):
                    model.update_cell_with_number(*position, value)
                elif value:
                    model.update_cell_with_text(*position, value)
    return model


def _adapt_formula(formula: str, row_count: int, today: date) -> str:
    """Bound `A:A` and `A2:A`, which in Google end with the grid, and fix the date."""
    bounded_formula = OPEN_RANGE_PATTERN.sub(
        lambda match: f"{match[1]}{match[2] or 1}:{match[3]}{row_count}", formula
    )
    return bounded_formula.replace("TODAY()", str(convert_to_serial(today)))
