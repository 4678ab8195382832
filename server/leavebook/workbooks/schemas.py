"""A snapshot holds thousands of views, which are built several times faster as plain dicts."""

import datetime
from typing import Annotated

from pydantic import Field, StringConstraints
from typing_extensions import TypedDict

from leavebook.domain.entities import LeaveType, RequestSource, RequestStatus, Role
from leavebook.spreadsheet.diagnostics import DiagnosticCode
from leavebook.web.schemas import Schema

PrivateDayCount = Annotated[
    float | None, Field(description="Only for the viewer and direct reports")
]


class WorkbookCreateBody(Schema):
    title: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=100)]
    time_zone: str = Field(default="UTC", max_length=64)
    locale: str = Field(default="en_US", max_length=64)


class WorkbookConnectBody(Schema):
    url_or_id: str = Field(max_length=2000)


class WorkbookView(TypedDict):
    id: str
    title: str
    role: Role
    myEmployeeId: str
    templateVersion: int
    url: str
    noticeRecipientId: Annotated[
        str | None, Field(description="Who is told of the viewer's requests")
    ]


class SettingsView(TypedDict):
    workWeek: str
    yearStart: datetime.date
    timeZone: str


class EmployeeView(TypedDict):
    employeeId: str
    fullName: str
    email: str
    mobile: str
    position: str
    department: str
    approverId: str | None
    annualAllowance: PrivateDayCount
    carryOver: PrivateDayCount
    active: bool
    workWeek: str | None


class RequestView(TypedDict):
    requestId: str
    employeeId: str
    startDate: datetime.date
    endDate: datetime.date
    days: float
    type: LeaveType
    note: str
    status: RequestStatus
    createdAt: datetime.datetime | None
    decidedAt: datetime.date | None
    approverNote: str
    source: RequestSource
    rowNumber: int
    statusCellUrl: str
    approverNotifiedAt: datetime.datetime | None
    hasNoticeFailed: bool


class AbsenceView(TypedDict):
    employeeId: str
    startDate: datetime.date
    endDate: datetime.date


class HolidayView(TypedDict):
    date: datetime.date
    name: str


class DiagnosticView(TypedDict):
    code: DiagnosticCode
    tab: str
    cell: str
    cellUrl: str
    value: str
    employeeId: str | None


class Snapshot(TypedDict):
    workbook: WorkbookView
    settings: SettingsView
    staff: list[EmployeeView]
    requests: list[RequestView]
    absences: Annotated[list[AbsenceView], Field(description="Sorted by start date")]
    holidays: list[HolidayView]
    diagnostics: list[DiagnosticView]
    diagnosticCount: Annotated[int, Field(description="The number of diagnostics before the cap")]
