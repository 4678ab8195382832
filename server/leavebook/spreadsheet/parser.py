from datetime import date
from operator import attrgetter

from leavebook.domain.entities import Holiday
from leavebook.domain.organization import Organization
from leavebook.domain.time_zones import parse_time_zone
from leavebook.errors import LayoutError
from leavebook.spreadsheet.cells import Columns
from leavebook.spreadsheet.layout import DATA_TABS, HOLIDAYS, REQUESTS, SETTINGS, STAFF, TabLayout
from leavebook.spreadsheet.metadata import SpreadsheetMetadata
from leavebook.spreadsheet.readers import read_date, read_text
from leavebook.spreadsheet.request_parser import parse_requests, report_overlaps
from leavebook.spreadsheet.settings_parser import parse_settings
from leavebook.spreadsheet.staff_parser import parse_staff
from leavebook.spreadsheet.table import Table
from leavebook.spreadsheet.workbook import Tab, Workbook


def parse_workbook(metadata: SpreadsheetMetadata, columns_by_tab: dict[str, Columns]) -> Workbook:
    """Turn cell values into entities. Only the layout and the row limits can make it fail."""
    tables = {layout: _build_table(layout, columns_by_tab) for layout in DATA_TABS}

    organization = Organization(
        settings=parse_settings(tables[SETTINGS]),
        staff=parse_staff(tables[STAFF]),
        holidays=_parse_holidays(tables[HOLIDAYS]),
    )
    organization.add_requests(parse_requests(tables[REQUESTS], organization))
    for employee in organization.active_staff:
        report_overlaps(tables[REQUESTS], organization.get_requests(employee))

    return Workbook(
        metadata=metadata,
        time_zone=parse_time_zone(metadata.time_zone),
        tabs={layout.title: _describe_tab(table, metadata) for layout, table in tables.items()},
        organization=organization,
        diagnostics=[
            diagnostic for table in tables.values() for diagnostic in table.list_diagnostics()
        ],
    )


def _build_table(layout: TabLayout, columns_by_tab: dict[str, Columns]) -> Table:
    if layout.title not in columns_by_tab:
        raise LayoutError(f"Tab {layout.title} is missing", reason="missing_tab", tab=layout.title)
    return Table(layout, columns_by_tab[layout.title])


def _describe_tab(table: Table, metadata: SpreadsheetMetadata) -> Tab:
    properties = metadata.tabs[table.layout.title]
    return Tab(
        sheet_id=properties.sheet_id,
        title=properties.title,
        column_indexes=table.column_indexes,
        first_row_number=table.first_row_number,
        row_count=table.row_count,
    )


def _parse_holidays(table: Table) -> list[Holiday]:
    holidays_by_date: dict[date, Holiday] = {}
    dates, names = table.read_column("date", read_date), table.read_column("name", read_text)
    for day, name in zip(dates, names, strict=True):
        if day:
            holidays_by_date.setdefault(day, Holiday(day, name))
    return sorted(holidays_by_date.values(), key=attrgetter("date"))
