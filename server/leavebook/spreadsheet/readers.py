"""A reader turns one cell into a value, and into a diagnostic code if the cell needs fixing."""

from collections.abc import Callable
from datetime import date
from typing import TypeVar

from leavebook.domain.entities import MAX_ALLOWANCE_DAYS, LeaveType, RequestStatus
from leavebook.domain.work_week import WorkWeek, parse_work_week
from leavebook.spreadsheet import cells
from leavebook.spreadsheet.cells import CellValue, normalize_key
from leavebook.spreadsheet.diagnostics import DiagnosticCode

Value = TypeVar("Value")
Reading = tuple[Value, DiagnosticCode | None]
Reader = Callable[[CellValue], Reading[Value]]

ACTIVE_VALUES = frozenset({"", "true", "yes", "y", "1", "active"})
INACTIVE_VALUES = frozenset({"false", "no", "n", "0", "inactive"})
TYPES_BY_KEY = {leave_type.lower(): leave_type for leave_type in LeaveType}
STATUSES_BY_KEY = {
    "": RequestStatus.PENDING,
    "pending": RequestStatus.PENDING,
    "approved": RequestStatus.APPROVED,
    "rejected": RequestStatus.REJECTED,
    "cancelled": RequestStatus.CANCELLED,
    "canceled": RequestStatus.CANCELLED,
}


def read_text(value: CellValue) -> Reading[str]:
    return ("", "error_cell") if cells.is_error(value) else (cells.parse_text(value), None)


def read_employee_id(value: CellValue) -> Reading[str | None]:
    employee_id, _ = read_text(value)
    return (employee_id, None) if employee_id else (None, "missing_employee_id")


def read_email(value: CellValue) -> Reading[str]:
    email = cells.parse_text(value).lower()
    return (email, None) if not email or cells.is_email(email) else ("", "invalid_email")


def read_date(value: CellValue) -> Reading[date | None]:
    readings = cells.list_date_readings(value)
    if len(readings) > 1:
        return None, "ambiguous_date"
    if not readings:
        return None, "missing_date" if cells.is_blank(value) else "invalid_date"
    is_free_text = isinstance(value, str) and not cells.is_iso_date(value)
    return readings[0], "date_as_text" if is_free_text else None


def read_number(value: CellValue) -> Reading[float]:
    if cells.is_blank(value):
        return 0, None
    number = cells.parse_number(value)
    if number is None:
        return 0, "invalid_number"
    return number, "number_as_text" if isinstance(value, str) else None


def read_allowance(value: CellValue) -> Reading[float]:
    allowance, code = read_number(value)
    return allowance, code if 0 <= allowance <= MAX_ALLOWANCE_DAYS else "allowance_out_of_range"


def read_days(value: CellValue) -> Reading[float | None]:
    """None means that the working days of the range count."""
    if cells.is_blank(value):
        return None, None
    days, code = read_number(value)
    return (None, "invalid_days") if code == "invalid_number" or days < 0 else (days, code)


def read_active(value: CellValue) -> Reading[bool]:
    key = normalize_key(value)
    if key in INACTIVE_VALUES:
        return False, None
    return True, None if key in ACTIVE_VALUES else "invalid_active"


def read_work_week(value: CellValue) -> Reading[WorkWeek | None]:
    work_week = parse_work_week(cells.parse_text(value))
    return work_week, None if work_week or cells.is_blank(value) else "invalid_work_week"


def read_type(value: CellValue) -> Reading[LeaveType | None]:
    key = normalize_key(value)
    if key in TYPES_BY_KEY:
        return TYPES_BY_KEY[key], None
    return None, "unknown_type" if key else "missing_type"


def read_status(value: CellValue) -> Reading[RequestStatus]:
    status = STATUSES_BY_KEY.get(normalize_key(value))
    return (status, None) if status else (RequestStatus.UNRECOGNIZED, "unknown_status")
