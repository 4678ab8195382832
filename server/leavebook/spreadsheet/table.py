"""Finds the header of a tab and gives access to its cells by column name."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date

from leavebook.errors import LayoutError, RowLimitExceededError
from leavebook.spreadsheet import cells
from leavebook.spreadsheet.cells import CellValue, Rows
from leavebook.spreadsheet.diagnostics import MAX_VALUE_LENGTH, Diagnostic, DiagnosticCode
from leavebook.spreadsheet.layout import TabLayout, normalize_name

MAX_TITLE_ROW_COUNT = 10


class Table:
    def __init__(self, layout: TabLayout, rows: Rows) -> None:
        self.layout = layout
        self.header_row_number, self.column_indexes = _find_header(layout, rows)
        self.diagnostics: list[Diagnostic] = []
        self._rows = rows
        self._filled_row_numbers = [
            row_number
            for row_number in range(self.header_row_number + 1, len(rows) + 1)
            if self._is_filled(rows[row_number - 1])
        ]
        self.row_count = len(self._filled_row_numbers)
        check_row_limit(layout, self.row_count)

    def __iter__(self) -> Iterator["Row"]:
        return map(self.get_row, self._filled_row_numbers)

    def get_row(self, row_number: int) -> "Row":
        values = self._rows[row_number - 1] if row_number <= len(self._rows) else []
        return Row(self, row_number, map_columns(values, self.column_indexes))

    def get_first_row(self) -> "Row":
        """Return the first filled row, or the blank row below the header."""
        return next(iter(self), self.get_row(self.header_row_number + 1))

    def report(self, code: DiagnosticCode, row_number: int, column: str, employee_id: str) -> None:
        """Add a diagnostic to a row that was read earlier."""
        row = self.get_row(row_number)
        row.employee_id = employee_id
        row.report(code, column)

    def _is_filled(self, values: list[CellValue]) -> bool:
        for index in self.column_indexes.values():
            value = values[index] if index < len(values) else ""
            # An unticked checkbox reads as False, also in a row that nobody has filled in.
            if value is not False and not cells.is_blank(value):
                return True
        return False


@dataclass(slots=True)
class Row:
    """One row of a table. Its `read_*` methods add a diagnostic for a value that needs fixing."""

    table: Table
    number: int
    values: dict[str, CellValue]
    employee_id: str | None = None

    def report(self, code: DiagnosticCode, column: str) -> None:
        value = self.values[column]
        self.table.diagnostics.append(
            Diagnostic(
                code="error_cell" if cells.is_error(value) else code,
                tab=self.table.layout.title,
                row_number=self.number,
                column_index=self.table.column_indexes[column],
                value=cells.parse_text(value)[:MAX_VALUE_LENGTH],
                employee_id=self.employee_id,
            )
        )

    def read_text(self, column: str) -> str:
        value = self.values.get(column, "")
        if cells.is_error(value):
            self.report("error_cell", column)
            return ""
        return cells.parse_text(value)

    def read_date(self, column: str) -> date | None:
        value = self.values[column]
        readings = cells.list_date_readings(value)
        if len(readings) == 1:
            if isinstance(value, str) and not cells.is_iso_date(value):
                self.report("date_as_text", column)
            return readings[0]
        if readings:
            self.report("ambiguous_date", column)
        else:
            self.report("missing_date" if cells.is_blank(value) else "invalid_date", column)
        return None


def map_columns(values: list[CellValue], column_indexes: dict[str, int]) -> dict[str, CellValue]:
    """Key the cells of a row by column name. Google omits a row's trailing empty cells."""
    value_count = len(values)
    return {
        column: values[index] if index < value_count else ""
        for column, index in column_indexes.items()
    }


def check_row_limit(layout: TabLayout, row_count: int) -> None:
    if row_count > layout.max_row_count:
        raise RowLimitExceededError(
            f"{row_count} rows exceed the limit of {layout.max_row_count} for tab {layout.title}",
            tab=layout.title,
            limit=layout.max_row_count,
        )


def _find_header(layout: TabLayout, rows: Rows) -> tuple[int, dict[str, int]]:
    """Return the number of the row that names the most columns, and each column's index."""
    columns_by_name = {normalize_name(column): column for column in layout.columns}
    candidates = [
        [columns_by_name.get(normalize_name(str(value))) for value in row]
        for row in rows[: MAX_TITLE_ROW_COUNT + 1]
    ]
    header = max(candidates, key=lambda columns: len(set(columns) - {None}), default=[])

    for column in layout.columns:
        if header.count(column) > 1:
            raise LayoutError(
                f"Tab {layout.title} has the column {column} twice",
                reason="duplicate_column",
                tab=layout.title,
                column=column,
            )
        if column in layout.required_columns and column not in header:
            raise LayoutError(
                f"Tab {layout.title} has no column {column}",
                reason="missing_column",
                tab=layout.title,
                column=column,
            )
    column_indexes = {column: index for index, column in enumerate(header) if column}
    return candidates.index(header) + 1, column_indexes
