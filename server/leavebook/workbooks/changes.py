from collections.abc import Iterable
from dataclasses import replace

from leavebook.domain.entities import LeaveRequest, RequestStatus
from leavebook.domain.organization import Organization


def list_affected_employee_ids(previous: Organization, current: Organization) -> set[str]:
    """Return the requester and the approver of each request that differs between two reads."""
    employee_ids = set()
    for employee in current.active_staff:
        if _have_changed(previous.get_requests(employee), current.get_requests(employee)):
            employee_ids.add(employee.employee_id)
            if employee.approver_id:
                employee_ids.add(employee.approver_id)
    return employee_ids


def _have_changed(previous: Iterable[LeaveRequest], current: Iterable[LeaveRequest]) -> bool:
    return previous != current and _describe_requests(previous) != _describe_requests(current)


def _describe_requests(requests: Iterable[LeaveRequest]) -> list[str]:
    # A move matters only for a Pending row, whose status cell the approver is linked to.
    return sorted(
        repr(request if request.status is RequestStatus.PENDING else replace(request, row_number=0))
        for request in requests
    )
