"""Turns the rows of an uploaded file into people, and says why a row cannot be one."""

import unicodedata
from dataclasses import dataclass

from leavebook.domain.entities import MAX_ALLOWANCE_DAYS
from leavebook.domain.work_week import format_work_week, parse_work_week
from leavebook.errors import InvalidFileError
from leavebook.spreadsheet import cells
from leavebook.spreadsheet.cells import CellValue, Rows
from leavebook.spreadsheet.diagnostics import MAX_VALUE_LENGTH
from leavebook.spreadsheet.layout import STAFF
from leavebook.spreadsheet.readers import INACTIVE_VALUES
from leavebook.workbook_admin.schemas import RowProblem, RowProblemCode
from leavebook.workbook_admin.staff_import.headers import FIELDS_BY_HEADER, Header, find_header

INACTIVE_STATUSES = INACTIVE_VALUES | {"suspended", "archived", "terminated", "left"}
NAME_PARTS = ("firstName", "middleName", "lastName")


@dataclass(frozen=True)
class ImportedPerson:
    row_number: int
    email: str
    manager: str
    # Only the Staff columns that the row fills in.
    values: dict[str, CellValue]


class InvalidRowError(Exception):
    def __init__(self, code: RowProblemCode, value: CellValue) -> None:
        self.code = code
        self.value = cells.parse_text(value)[:MAX_VALUE_LENGTH]


def parse_people(rows: Rows) -> tuple[list[ImportedPerson], list[RowProblem]]:
    header = find_header(rows)
    _check_header(header)
    filled_rows = {
        row_number: row
        for row_number, row in enumerate(rows, start=1)
        if row_number > header.row_number and not all(map(cells.is_blank, row))
    }
    _check_row_count(len(filled_rows))

    people: dict[str, ImportedPerson] = {}
    skipped_rows = []
    for row_number, row in filled_rows.items():
        try:
            person = _parse_person(header, row_number, row)
            if person.email in people:
                raise InvalidRowError("duplicate_email", person.email)
            people[person.email] = person
        except InvalidRowError as error:
            skipped_rows.append(
                RowProblem(row_number=row_number, code=error.code, value=error.value)
            )
    return list(people.values()), skipped_rows


def _check_header(header: Header) -> None:
    if "email" not in header.names_by_field:
        raise InvalidFileError("No header names an email column", reason="missing_email_column")
    for name in FIELDS_BY_HEADER:
        if header.names.count(name) > 1:
            raise InvalidFileError(
                f"Two columns are named {name}", reason="duplicate_column", header=name
            )


def _check_row_count(row_count: int) -> None:
    if row_count == 0:
        raise InvalidFileError("The file has no rows below its header", reason="empty")
    if row_count > STAFF.max_row_count:
        raise InvalidFileError(
            f"{row_count} people exceed the limit of {STAFF.max_row_count}",
            reason="too_many_people",
            limit=STAFF.max_row_count,
        )


def _parse_person(header: Header, row_number: int, row: list[CellValue]) -> ImportedPerson:
    record = header.read_record(row)
    full_name = _read_text(record, "fullName") or _read_text(record, *NAME_PARTS)
    email = _read_text(record, "email").lower()
    # An unquoted delimiter inside a value shifts the cells after it into the wrong columns.
    if not all(map(cells.is_blank, row[len(header.names) :])):
        raise InvalidRowError("too_many_cells", full_name)
    if not cells.is_email(email):
        raise InvalidRowError("invalid_email" if email else "missing_email", email or full_name)
    if _read_text(record, "status").lower() in INACTIVE_STATUSES:
        raise InvalidRowError("inactive", email)

    values: dict[str, CellValue] = {
        "fullName": full_name,
        # Spreadsheets export a leading apostrophe, which kept "+44" from being read as a formula.
        "mobile": _read_text(record, "mobile").removeprefix("'"),
        "position": _read_text(record, "position"),
        "department": _read_text(record, "department"),
        "annualAllowance": _read_day_count(record.get("annualAllowance"), "invalid_allowance", 0),
        "carryOver": _read_day_count(
            record.get("carryOver"), "invalid_carry_over", -MAX_ALLOWANCE_DAYS
        ),
        "workWeek": _read_work_week(_read_text(record, "workWeek")),
    }
    return ImportedPerson(
        row_number=row_number,
        email=email,
        manager=_read_text(record, "manager"),
        values={column: value for column, value in values.items() if value != ""},
    )


def _read_text(record: dict[str, CellValue], *fields: str) -> str:
    text = " ".join(cells.parse_text(record.get(field, "")) for field in fields)
    # Google Contacts joins several values of one cell with ":::".
    first_value = text.partition(":::")[0].replace("\0", "")
    return " ".join(unicodedata.normalize("NFKC", first_value).split())


def _read_day_count(value: CellValue | None, code: RowProblemCode, minimum: int) -> CellValue:
    if value is None:
        return ""
    day_count = cells.parse_number(value)
    if day_count is None or not minimum <= day_count <= MAX_ALLOWANCE_DAYS:
        raise InvalidRowError(code, value)
    return day_count


def _read_work_week(text: str) -> str:
    if not text:
        return ""
    work_week = parse_work_week(text)
    if work_week is None:
        raise InvalidRowError("invalid_work_week", text)
    return format_work_week(work_week)
