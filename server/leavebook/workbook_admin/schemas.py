from datetime import date
from typing import Annotated, Literal

from pydantic import Field

from leavebook.domain.entities import MAX_ALLOWANCE_DAYS
from leavebook.spreadsheet.cells import MAX_YEAR, MIN_YEAR
from leavebook.web.schemas import Schema

DayCount = Annotated[float, Field(ge=0, le=MAX_ALLOWANCE_DAYS)]
SheetDate = Annotated[date, Field(ge=date(MIN_YEAR, 1, 1), le=date(MAX_YEAR, 12, 31))]
RowProblemCode = Literal[
    "ambiguous_manager",
    "duplicate_email",
    "inactive",
    "invalid_allowance",
    "invalid_carry_over",
    "invalid_email",
    "invalid_work_week",
    "missing_email",
    "too_many_cells",
    "unknown_manager",
]


class ImportedEmployee(Schema):
    employee_id: str
    full_name: str
    email: str
    changed_columns: list[str]


class RowProblem(Schema):
    row_number: int
    code: RowProblemCode
    value: str


class StaffImportResponse(Schema):
    added_employees: list[ImportedEmployee]
    updated_employees: list[ImportedEmployee]
    skipped_rows: list[RowProblem]
    unresolved_managers: list[RowProblem] = Field(description="Rows imported without an approver")


class Region(Schema):
    code: str
    name: str


class Country(Region):
    regions: list[Region]


class NewHoliday(Schema):
    date: SheetDate
    name: str = Field(max_length=300)


class PublicHoliday(NewHoliday):
    is_in_sheet: bool


class HolidaysBody(Schema):
    holidays: list[NewHoliday] = Field(max_length=200)


class HolidaysResponse(Schema):
    added_holidays: list[NewHoliday]


class InvitationProgress(Schema):
    is_running: bool
    total_count: int
    shared_count: int
    failed_emails: list[str]


class InvitationPreview(Schema):
    can_share: bool = Field(description="False when the owner has to share in the spreadsheet")
    uninvited_emails: list[str]
    invited_count: int
    join_url: str


class ClosingBalance(Schema):
    employee_id: str
    full_name: str
    closing_days: float
    carry_over: float


class UndecidedRequest(Schema):
    full_name: str
    start_date: date
    end_date: date
    status_cell_url: str


class NewYearPreview(Schema):
    is_due: bool
    year_start: date
    balances: list[ClosingBalance]
    undecided_requests: list[UndecidedRequest]


class NewYearOptions(Schema):
    carry_over_cap: DayCount | None = None
    keep_carry_over: bool = Field(default=False, description="Write only `yearStart`")
