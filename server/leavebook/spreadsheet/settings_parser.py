from leavebook.domain.entities import LeaveSettings
from leavebook.domain.work_week import parse_work_week
from leavebook.errors import LayoutError
from leavebook.spreadsheet.cells import parse_number, parse_text
from leavebook.spreadsheet.layout import TEMPLATE_VERSION
from leavebook.spreadsheet.links import format_cell_reference
from leavebook.spreadsheet.table import Row, Table


def parse_settings(table: Table) -> LeaveSettings:
    """Read the first filled row. Every balance depends on it, so a bad value raises LayoutError."""
    row = table.get_first_row()

    work_week = parse_work_week(parse_text(row.values["workWeek"]))
    if work_week is None:
        raise _build_setting_error(row, "workWeek")
    year_start = row.read_date("yearStart")
    if year_start is None:
        raise _build_setting_error(row, "yearStart")
    template_version = parse_number(row.read_text("templateVersion") or TEMPLATE_VERSION)
    if template_version is None:
        raise _build_setting_error(row, "templateVersion")

    return LeaveSettings(work_week, year_start, int(template_version))


def _build_setting_error(row: Row, column: str) -> LayoutError:
    tab = row.table.layout.title
    cell = format_cell_reference(row.number, row.table.column_indexes[column])
    return LayoutError(
        f"{tab}!{cell} is not a valid {column}",
        reason="invalid_setting",
        tab=tab,
        column=column,
        cell=cell,
    )
