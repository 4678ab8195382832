"""Finds the header of a tab, reads its columns by name and collects their diagnostics.

A column has few distinct values, so reading by column is several times faster than by row.
"""

from collections.abc import Collection, Iterable, Sequence
from inspect import signature
from itertools import compress, islice, zip_longest
from typing import TypeVar

from leavebook.errors import LayoutError, RowLimitExceededError
from leavebook.spreadsheet import cells
from leavebook.spreadsheet.cells import CellValue, Rows
from leavebook.spreadsheet.diagnostics import MAX_VALUE_LENGTH, Diagnostic, DiagnosticCode
from leavebook.spreadsheet.layout import TabLayout, normalize_name
from leavebook.spreadsheet.readers import Reader, Value

MAX_TITLE_ROW_COUNT = 10

Entity = TypeVar("Entity")


class Table:
    """The filled rows of a tab. `row_numbers` and every column have one element for each."""

    def __init__(self, layout: TabLayout, rows: Rows) -> None:
        self.layout = layout
        header_row_number, self.column_indexes = _find_header(layout, rows)
        self.row_numbers: Sequence[int] = range(header_row_number + 1, len(rows) + 1)
        self._rows = rows
        self._columns = _transpose_rows(rows[header_row_number - 1 :], self.column_indexes)
        self._codes_by_cell: dict[tuple[int, int], DiagnosticCode] = {}
        self._employee_ids_by_row: dict[int, str | None] = {}
        self._drop_blank_rows()
        self.row_count = len(self.row_numbers)
        self.first_row_number = next(iter(self.row_numbers), header_row_number + 1)
        check_row_limit(layout, self.row_count)

    def get_column(self, column: str) -> Sequence[CellValue]:
        """Return the raw cells. An optional column that the tab lacks is blank."""
        return self._columns.get(column) or [""] * len(self.row_numbers)

    def read_column(self, column: str, reader: Reader[Value]) -> list[Value]:
        """Call `reader` once for each distinct cell, and return the value of every row."""
        raw_cells = self.get_column(column)
        # True equals 1 as a dict key, so booleans are read as their text.
        if bool in set(map(type, raw_cells)):
            raw_cells = [
                str(cell).upper() if isinstance(cell, bool) else cell for cell in raw_cells
            ]
        readings = {cell: reader(cell) for cell in set(raw_cells)}
        if codes := {cell: code for cell, (_, code) in readings.items() if code}:
            for row_number, cell in zip(self.row_numbers, raw_cells, strict=True):
                if cell in codes:
                    self.report_cell(codes[cell], row_number, column)
        values = {cell: value for cell, (value, _) in readings.items()}
        return [values[cell] for cell in raw_cells]

    def keep_rows(self, selectors: Sequence[object]) -> None:
        """Leave each row whose selector is falsy or missing out of later reads."""
        if len(selectors) == len(self.row_numbers) and all(selectors):
            return
        self.row_numbers = list(compress(self.row_numbers, selectors))
        self._columns = {
            column: list(compress(values, selectors)) for column, values in self._columns.items()
        }

    def assign_employees(self, employee_ids: Sequence[str | None]) -> None:
        """Record whose each row is, which decides who sees its diagnostics."""
        self._employee_ids_by_row = dict(zip(self.row_numbers, employee_ids, strict=True))

    def report_cell(self, code: DiagnosticCode, row_number: int, column: str) -> None:
        """Give a cell its diagnostic. A later one replaces an earlier one."""
        self._codes_by_cell[row_number, self.column_indexes[column]] = code

    def list_diagnostics(self) -> list[Diagnostic]:
        return [
            self._build_diagnostic(code, *position)
            for position, code in sorted(self._codes_by_cell.items())
        ]

    def _build_diagnostic(
        self, code: DiagnosticCode, row_number: int, column_index: int
    ) -> Diagnostic:
        value = cells.get_cell(self._rows[row_number - 1], column_index)
        return Diagnostic(
            code="error_cell" if cells.is_error(value) else code,
            tab=self.layout.title,
            row_number=row_number,
            column_index=column_index,
            value=cells.parse_text(value)[:MAX_VALUE_LENGTH],
            employee_id=self._employee_ids_by_row.get(row_number),
        )

    def _drop_blank_rows(self) -> None:
        indexes = range(len(self.row_numbers))
        blank_indexes: Collection[int] = indexes
        for values in self._columns.values():
            # An unticked checkbox reads as False, also in a row that nobody has filled in.
            blank_indexes = {
                index
                for index in blank_indexes
                if values[index] is False or cells.is_blank(values[index])
            }
        if blank_indexes:
            self.keep_rows([index not in blank_indexes for index in indexes])


def build_entities(entity_class: type[Entity], **columns: Iterable[object]) -> list[Entity]:
    """Construct one entity per row, from one column of values per field."""
    return list(map(entity_class, *(columns[name] for name in signature(entity_class).parameters)))


def _transpose_rows(rows: Rows, column_indexes: dict[str, int]) -> dict[str, Sequence[CellValue]]:
    """Return the cells below the header, which is the first of `rows`, by column."""
    columns = list(islice(zip_longest(*rows, fillvalue=""), len(rows[0])))
    return {column: columns[index][1:] for column, index in column_indexes.items()}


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
