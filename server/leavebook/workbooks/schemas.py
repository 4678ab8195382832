import datetime
from typing import Annotated

from pydantic import Field, StringConstraints
from typing_extensions import TypedDict

from leavebook.domain.entities import LeaveType, RequestSource, RequestStatus, Role
from leavebook.spreadsheet.diagnostics import DiagnosticCode
from leavebook.web.schemas import Schema


class WorkbookCreateBody(Schema):
    title: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=100)]
    time_zone: str = Field(default="UTC", max_length=64)
    locale: str = Field(default="en_US", max_length=64)


class WorkbookConnectBody(Schema):
    url_or_id: str = Field(max_length=2000)


class WorkbookView(Schema):
    id: str
    title: str
    role: Role
    my_employee_id: str
    template_version: int
    url: str
    notice_recipient_id: str | None = Field(description="Who is told of the viewer's requests")


class SettingsView(Schema):
    work_week: str
    year_start: datetime.date
    time_zone: str


class EmployeeView(Schema):
    employee_id: str
    full_name: str
    email: str
    mobile: str
    position: str
    department: str
    approver_id: str | None
    annual_allowance: float | None = Field(description="Only for the viewer and direct reports")
    carry_over: float | None = Field(description="Only for the viewer and direct reports")
    active: bool
    work_week: str | None


class RequestView(Schema):
    request_id: str
    employee_id: str
    start_date: datetime.date
    end_date: datetime.date
    days: float
    type: LeaveType
    note: str
    status: RequestStatus
    created_at: datetime.datetime | None
    decided_at: datetime.date | None
    approver_note: str
    source: RequestSource
    row_number: int
    status_cell_url: str
    approver_notified_at: datetime.datetime | None
    has_notice_failed: bool


# A snapshot holds thousands of these, which are built several times faster as plain dicts.
class AbsenceView(TypedDict):
    employeeId: str
    startDate: datetime.date
    endDate: datetime.date


class HolidayView(Schema):
    date: datetime.date
    name: str


class DiagnosticView(Schema):
    code: DiagnosticCode
    tab: str
    cell: str
    cell_url: str
    value: str
    employee_id: str | None


class Snapshot(Schema):
    workbook: WorkbookView
    settings: SettingsView
    staff: list[EmployeeView]
    requests: list[RequestView]
    absences: list[AbsenceView] = Field(description="Sorted by start date")
    holidays: list[HolidayView]
    diagnostics: list[DiagnosticView]
    diagnostic_count: int = Field(description="The number of diagnostics before the cap")
