"""Finds the header of a tab, reads its columns by name and collects their diagnostics.

Most columns have few distinct values, so reading by column parses each value only once.
"""

from collections.abc import Collection, Iterable, Sequence
from inspect import signature
from itertools import compress, islice, zip_longest
from typing import TypeVar

from leavebook.errors import LayoutError, RowLimitExceededError
from leavebook.spreadsheet import cells
from leavebook.spreadsheet.cells import CellValue, Columns
from leavebook.spreadsheet.diagnostics import MAX_VALUE_LENGTH, Diagnostic, DiagnosticCode
from leavebook.spreadsheet.layout import TabLayout, normalize_name
from leavebook.spreadsheet.readers import Reader, Value

MAX_TITLE_ROW_COUNT = 10

Entity = TypeVar("Entity")


class Table:
    """The filled rows of a tab. `row_numbers` and every column have one element for each."""

    def __init__(self, layout: TabLayout, tab_columns: Columns) -> None:
        self.layout = layout
        header_row_number, self.column_indexes = _find_header(layout, tab_columns)
        last_row_number = max(len(tab_columns[index]) for index in self.column_indexes.values())
        self.row_numbers: Sequence[int] = range(header_row_number + 1, last_row_number + 1)
        self._tab_columns = tab_columns
        self._columns = {
            column: _pad_column(tab_columns[index], last_row_number)[header_row_number:]
            for column, index in self.column_indexes.items()
        }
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
        value = cells.get_cell(self._tab_columns[column_index], row_number - 1)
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


def check_row_limit(layout: TabLayout, row_count: int) -> None:
    if row_count > layout.max_row_count:
        raise RowLimitExceededError(
            f"{row_count} rows exceed the limit of {layout.max_row_count} for tab {layout.title}",
            tab=layout.title,
            limit=layout.max_row_count,
        )


def _pad_column(values: list[CellValue], length: int) -> list[CellValue]:
    return values + [""] * (length - len(values))


def _find_header(layout: TabLayout, tab_columns: Columns) -> tuple[int, dict[str, int]]:
    """Return the number of the row that names the most columns, and each column's index."""
    columns_by_name = {normalize_name(column): column for column in layout.columns}
    first_rows = islice(zip_longest(*tab_columns, fillvalue=""), MAX_TITLE_ROW_COUNT + 1)
    candidates = [
        [columns_by_name.get(normalize_name(str(value))) for value in row] for row in first_rows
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
