from collections.abc import Iterable, Iterator
from functools import cache
from operator import attrgetter

from leavebook.domain.entities import ACTIVE_STATUSES, LeaveRequest, LeaveType, RequestStatus
from leavebook.domain.organization import Organization
from leavebook.domain.work_calendar import WorkCalendar
from leavebook.spreadsheet import cells, readers
from leavebook.spreadsheet.cells import CellValue, normalize_key, parse_text
from leavebook.spreadsheet.table import Table, build_entities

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
    employee_ids = {
        normalize_key(employee.employee_id): employee.employee_id for employee in organization.staff
    }

    def read_requester_id(value: CellValue) -> readers.Reading[str | None]:
        if employee_id := employee_ids.get(normalize_key(value)):
            return employee_id, None
        return None, "missing_employee_id" if cells.is_blank(value) else "unknown_employee"

    requester_ids = table.read_column("employeeId", read_requester_id)
    table.assign_employees(requester_ids)
    table.keep_rows(requester_ids)
    requests = _read_requests(table, filter(None, requester_ids))
    return _resolve_duplicate_ids(table, _complete_periods(table, organization, requests))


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
            table.report_cell("overlapping_requests", request.row_number, "startDate")
        if previous is None or request.end_date > previous.end_date:
            previous = request


def _read_requests(table: Table, requester_ids: Iterable[str]) -> list[LeaveRequest]:
    """Read each cell on its own. The dates and days are None where blank or unreadable."""
    leave_types = table.read_column("type", readers.read_type)
    return build_entities(
        LeaveRequest,
        stored_id=[parse_text(value) or None for value in table.get_column("requestId")],
        employee_id=requester_ids,
        start_date=table.read_column("startDate", readers.read_date),
        end_date=table.read_column("endDate", readers.read_date),
        days=table.read_column("days", readers.read_days),
        type=[leave_type or LeaveType.OTHER for leave_type in leave_types],
        has_known_type=map(bool, leave_types),
        note=map(parse_text, table.get_column("note")),
        status=table.read_column("status", readers.read_status),
        status_text=map(str, table.get_column("status")),
        approver_note=map(parse_text, table.get_column("approverNote")),
        created_at_cell=table.get_column("createdAt"),
        decided_at_cell=table.get_column("decidedAt"),
        source_cell=table.get_column("source"),
        row_number=table.row_numbers,
    )


def _complete_periods(
    table: Table, organization: Organization, requests: list[LeaveRequest]
) -> Iterator[LeaveRequest]:
    """Yield the requests that have a valid range, with the working days where `days` is blank."""
    calendars = {
        employee.employee_id: organization.get_calendar(employee) for employee in organization.staff
    }
    count_working_days = cache(WorkCalendar.count_working_days)
    for request in requests:
        if not request.start_date or not request.end_date:
            continue
        if request.end_date < request.start_date:
            table.report_cell("end_before_start", request.row_number, "endDate")
            continue
        working_day_count = count_working_days(
            calendars[request.employee_id], request.start_date, request.end_date
        )
        if request.days is None:
            request.days = working_day_count
        elif request.days > working_day_count:
            table.report_cell("days_exceed_range", request.row_number, "days")
        yield request


def _resolve_duplicate_ids(table: Table, requests: Iterable[LeaveRequest]) -> list[LeaveRequest]:
    """Merge copies of one request. A row copied and then edited loses the ID that it inherited."""
    # By stored ID, or by row number for a row without one.
    unique_requests: dict[str | int, LeaveRequest] = {}
    for request in requests:
        key = request.stored_id or request.row_number
        original = unique_requests.setdefault(key, request)
        if original is request:
            continue
        if get_employee_and_dates(request) == get_employee_and_dates(original):
            table.report_cell("duplicate_request", request.row_number, "requestId")
            unique_requests[key] = min(
                original, request, key=lambda copy: STATUS_PRECEDENCE.index(copy.status)
            )
        else:
            request.stored_id = None
            unique_requests[request.row_number] = request
    return list(unique_requests.values())
