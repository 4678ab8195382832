from dataclasses import dataclass
from typing import Literal

MAX_VALUE_LENGTH = 80

DiagnosticCode = Literal[
    "allowance_out_of_range",
    "ambiguous_date",
    "circular_approver",
    "date_as_text",
    "days_exceed_range",
    "duplicate_email",
    "duplicate_employee_id",
    "duplicate_request",
    "end_before_start",
    "error_cell",
    "inactive_approver",
    "invalid_active",
    "invalid_date",
    "invalid_days",
    "invalid_email",
    "invalid_number",
    "invalid_work_week",
    "missing_date",
    "missing_employee_id",
    "missing_type",
    "number_as_text",
    "overlapping_requests",
    "unknown_approver",
    "unknown_employee",
    "unknown_status",
    "unknown_type",
]


@dataclass(frozen=True, slots=True)
class Diagnostic:
    """A cell that a person should correct. `employee_id` is whose row it is, if that is known."""

    code: DiagnosticCode
    tab: str
    row_number: int
    column_index: int
    value: str
    employee_id: str | None
