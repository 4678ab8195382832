"""Factories for the records and rows of a sheet."""

from contextlib import suppress
from datetime import date

from dev.fake_google.state import transpose_rows
from leavebook.spreadsheet.cells import convert_to_serial
from leavebook.spreadsheet.layout import DATA_TABS
from leavebook.spreadsheet.metadata import SpreadsheetMetadata, TabProperties
from leavebook.spreadsheet.parser import parse_workbook

COLUMNS = {layout.title: layout.columns for layout in DATA_TABS}


def convert_date(value):
    """Turn an ISO date into the serial that a date cell holds. Other values stay as they are."""
    with suppress(TypeError, ValueError):
        return convert_to_serial(date.fromisoformat(value))
    return value


def build_staff(employee_id, **values):
    return {
        "employeeId": employee_id,
        "fullName": str(employee_id).title(),
        "email": f"{employee_id}@acme.example",
        "annualAllowance": 20,
        **values,
    }


def build_request(**values):
    record = {
        "employeeId": "maya",
        "startDate": "2027-06-07",
        "endDate": "2027-06-11",
        "type": "Annual",
        "status": "Pending",
        **values,
    }
    return {column: convert_date(value) for column, value in record.items()}


def build_row(tab_title, record):
    return [record.get(column, "") for column in COLUMNS[tab_title]]


def build_tabs(staff, requests=(), holidays=(), **settings):
    records_by_tab = {
        "Staff": staff,
        "Requests": requests,
        "Holidays": holidays,
        "Settings": [{"workWeek": "Mon-Fri", "yearStart": convert_date("2027-01-01"), **settings}],
    }
    return {
        title: [list(COLUMNS[title]), *(build_row(title, record) for record in records)]
        for title, records in records_by_tab.items()
    }


def parse_tabs(rows_by_tab):
    tabs = {title: TabProperties(index, title) for index, title in enumerate(rows_by_tab)}
    columns_by_tab = {title: transpose_rows(rows) for title, rows in rows_by_tab.items()}
    return parse_workbook(SpreadsheetMetadata("id", "url", "Acme", "UTC", tabs), columns_by_tab)
