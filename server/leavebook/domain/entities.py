from dataclasses import dataclass
from datetime import date
from enum import StrEnum

from leavebook.domain.work_week import WorkWeek


class LeaveType(StrEnum):
    ANNUAL = "Annual"
    UNPAID = "Unpaid"
    SICK = "Sick"
    OTHER = "Other"


class RequestStatus(StrEnum):
    PENDING = "Pending"
    APPROVED = "Approved"
    REJECTED = "Rejected"
    CANCELLED = "Cancelled"
    UNRECOGNIZED = "Unrecognized"


class RequestSource(StrEnum):
    APP = "app"
    SHEET = "sheet"


class Role(StrEnum):
    EMPLOYEE = "employee"
    APPROVER = "approver"
    OWNER = "owner"


ACTIVE_STATUSES = frozenset({RequestStatus.PENDING, RequestStatus.APPROVED})
DECIDED_STATUSES = frozenset({RequestStatus.APPROVED, RequestStatus.REJECTED})
DEFAULT_ALLOWANCE_DAYS = 20
MAX_ALLOWANCE_DAYS = 365


@dataclass(slots=True)
class Employee:
    employee_id: str
    full_name: str
    email: str
    mobile: str
    position: str
    department: str
    approver_id: str | None
    annual_allowance: float
    carry_over: float
    active: bool
    work_week: WorkWeek | None
    row_number: int


@dataclass(slots=True)
class LeaveRequest:
    stored_id: str | None
    employee_id: str
    start_date: date
    end_date: date
    days: float
    type: LeaveType
    has_known_type: bool
    note: str
    status: RequestStatus
    # The status cell exactly as it was typed.
    status_text: str
    approver_note: str
    # A snapshot shows few rows in full, so these cells are parsed on use.
    created_at_cell: str | float
    decided_at_cell: str | float
    source_cell: str | float
    row_number: int

    @property
    def source(self) -> RequestSource:
        is_from_app = self.stored_id and str(self.source_cell).strip().lower() == RequestSource.APP
        return RequestSource.APP if is_from_app else RequestSource.SHEET

    @property
    def request_id(self) -> str:
        """The `requestId` cell, or an ID derived from the row number for a row without one."""
        return self.stored_id or f"row-{self.row_number}"


@dataclass(frozen=True, slots=True)
class Holiday:
    date: date
    name: str


@dataclass(frozen=True, slots=True)
class LeaveSettings:
    work_week: WorkWeek
    year_start: date
    template_version: int
