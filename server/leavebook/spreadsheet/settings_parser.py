from leavebook.domain.entities import LeaveSettings
from leavebook.errors import LayoutError
from leavebook.spreadsheet import cells
from leavebook.spreadsheet.layout import TEMPLATE_VERSION
from leavebook.spreadsheet.links import format_cell_reference
from leavebook.spreadsheet.readers import Reader, Reading, Value, read_date, read_work_week
from leavebook.spreadsheet.table import Table


def parse_settings(table: Table) -> LeaveSettings:
    """Read the first filled row. Every balance depends on it, so a bad value raises LayoutError."""
    table.keep_rows([True])
    return LeaveSettings(
        work_week=_read_setting(table, "workWeek", read_work_week),
        year_start=_read_setting(table, "yearStart", read_date),
        template_version=int(_read_setting(table, "templateVersion", _read_template_version)),
    )


def _read_template_version(value: cells.CellValue) -> Reading[float | None]:
    return TEMPLATE_VERSION if cells.is_blank(value) else cells.parse_number(value), None


def _read_setting(table: Table, column: str, reader: Reader[Value | None]) -> Value:
    value = next(iter(table.read_column(column, reader)), None)
    if value is None:
        tab = table.layout.title
        cell = format_cell_reference(table.first_row_number, table.column_indexes[column])
        raise LayoutError(
            f"{tab}!{cell} is not a valid {column}",
            reason="invalid_setting",
            tab=tab,
            column=column,
            cell=cell,
        )
    return value
