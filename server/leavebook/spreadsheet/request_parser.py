from collections.abc import Iterable
from operator import attrgetter

from leavebook.domain.entities import (
    ACTIVE_STATUSES,
    Employee,
    LeaveRequest,
    LeaveType,
    RequestSource,
    RequestStatus,
)
from leavebook.domain.organization import Organization
from leavebook.domain.work_calendar import WorkCalendar
from leavebook.spreadsheet import cells
from leavebook.spreadsheet.cells import normalize_key, parse_text
from leavebook.spreadsheet.table import Row, Table

TYPES_BY_KEY = {leave_type.lower(): leave_type for leave_type in LeaveType}
STATUSES_BY_KEY = {
    "": RequestStatus.PENDING,
    "pending": RequestStatus.PENDING,
    "approved": RequestStatus.APPROVED,
    "rejected": RequestStatus.REJECTED,
    "cancelled": RequestStatus.CANCELLED,
    "canceled": RequestStatus.CANCELLED,
}
# Of two copies of one request, the one whose status comes first here counts.
STATUS_PRECEDENCE = (
    RequestStatus.APPROVED,
    RequestStatus.REJECTED,
    RequestStatus.CANCELLED,
    RequestStatus.PENDING,
    RequestStatus.UNRECOGNIZED,
)

get_employee_and_dates = attrgetter("employee_id", "start_date", "end_date")


def parse_requests(table: Table, organization: Organization) -> list[LeaveRequest]:
    """Return the countable rows. Every other filled row gets a diagnostic."""
    employees = {normalize_key(employee.employee_id): employee for employee in organization.staff}
    requests = []
    for row in table:
        employee_key = normalize_key(row.values["employeeId"])
        employee = employees.get(employee_key)
        if employee is None:
            row.report("unknown_employee" if employee_key else "missing_employee_id", "employeeId")
        elif request := _parse_request(row, employee, organization.get_calendar(employee)):
            requests.append(request)
    return _resolve_duplicate_ids(table, requests)


def report_overlaps(table: Table, requests: Iterable[LeaveRequest]) -> None:
    """Report each of one employee's `requests` that starts before an earlier one has ended."""
    active_requests = [request for request in requests if request.status in ACTIVE_STATUSES]
    previous: LeaveRequest | None = None
    for request in sorted(active_requests, key=attrgetter("start_date")):
        # Two half days may share a date.
        if (
            previous
            and request.start_date <= previous.end_date
            and request.days + previous.days > 1
        ):
            table.report(
                "overlapping_requests", request.row_number, "startDate", request.employee_id
            )
        if previous is None or request.end_date > previous.end_date:
            previous = request


def _parse_request(row: Row, employee: Employee, calendar: WorkCalendar) -> LeaveRequest | None:
    row.employee_id = employee.employee_id
    start_date = row.read_date("startDate")
    end_date = row.read_date("endDate")
    if start_date is None or end_date is None:
        return None
    if end_date < start_date:
        row.report("end_before_start", "endDate")
        return None

    values = row.values
    stored_id = parse_text(values["requestId"])
    is_from_app = stored_id and normalize_key(values["source"]) == "app"
    leave_type = _read_type(row)
    return LeaveRequest(
        stored_id=stored_id or None,
        employee_id=employee.employee_id,
        start_date=start_date,
        end_date=end_date,
        days=_read_days(row, calendar.count_working_days(start_date, end_date)),
        type=leave_type or LeaveType.OTHER,
        has_known_type=leave_type is not None,
        note=parse_text(values["note"]),
        status=_read_status(row),
        status_text=str(values["status"]),
        created_at=cells.parse_datetime(values["createdAt"]),
        decided_at=cells.parse_date(values["decidedAt"]),
        approver_note=parse_text(values["approverNote"]),
        source=RequestSource.APP if is_from_app else RequestSource.SHEET,
        row_number=row.number,
    )


def _read_days(row: Row, working_day_count: int) -> float:
    value = row.values["days"]
    if cells.is_blank(value):
        return working_day_count
    days = cells.parse_number(value)
    if days is None or days < 0:
        row.report("invalid_days", "days")
        return working_day_count
    if isinstance(value, str):
        row.report("number_as_text", "days")
    elif days > working_day_count:
        row.report("days_exceed_range", "days")
    return days


def _read_type(row: Row) -> LeaveType | None:
    key = normalize_key(row.values["type"])
    if key not in TYPES_BY_KEY:
        row.report("unknown_type" if key else "missing_type", "type")
    return TYPES_BY_KEY.get(key)


def _read_status(row: Row) -> RequestStatus:
    status = STATUSES_BY_KEY.get(normalize_key(row.values["status"]))
    if status is None:
        row.report("unknown_status", "status")
        return RequestStatus.UNRECOGNIZED
    return status


def _resolve_duplicate_ids(table: Table, requests: list[LeaveRequest]) -> list[LeaveRequest]:
    """Merge copies of one request. A row copied and then edited loses the ID that it inherited."""
    unique_requests: list[LeaveRequest] = []
    indexes_by_id: dict[str | None, int] = {}
    for request in requests:
        index = indexes_by_id.get(request.stored_id)
        if request.stored_id is None or index is None:
            indexes_by_id[request.stored_id] = len(unique_requests)
            unique_requests.append(request)
        elif get_employee_and_dates(request) == get_employee_and_dates(unique_requests[index]):
            table.report("duplicate_request", request.row_number, "requestId", request.employee_id)
            unique_requests[index] = min(
                unique_requests[index],
                request,
                key=lambda copy: STATUS_PRECEDENCE.index(copy.status),
            )
        else:
            request.stored_id = None
            request.source = RequestSource.SHEET
            unique_requests.append(request)
    return unique_requests
