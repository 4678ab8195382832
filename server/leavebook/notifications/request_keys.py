"""Identifies requests across reads, however their rows have moved."""

import hashlib
from collections import Counter
from collections.abc import Iterable, Mapping

from leavebook.domain.entities import LeaveRequest, RequestStatus

# Rows without an ID that share an employee and dates are numbered in the order in which they
# usually come about, so asking again after a rejection makes a new key and changes no old one.
REPEAT_ORDER = (
    RequestStatus.REJECTED,
    RequestStatus.CANCELLED,
    RequestStatus.APPROVED,
    RequestStatus.UNRECOGNIZED,
    RequestStatus.PENDING,
)


def index_requests(requests: Iterable[LeaveRequest]) -> dict[str, LeaveRequest]:
    """Key `requests`, which must hold every request of each employee in it."""
    requests_by_key = {}
    repeat_counts: Counter[str] = Counter()
    for request in sorted(requests, key=lambda request: REPEAT_ORDER.index(request.status)):
        identity = _get_identity(request)
        requests_by_key[_hash_text(f"{identity}/{repeat_counts[identity]}")] = request
        repeat_counts[identity] += 1
    return requests_by_key


def find_undecided_keys(requests_by_key: Mapping[str, LeaveRequest]) -> set[str]:
    """Return the keys under which a decision can appear.

    A Pending row that repeats a Cancelled one takes over that row's key if it is rejected.
    """
    pending_identities = {
        _get_identity(request)
        for request in requests_by_key.values()
        if request.status is RequestStatus.PENDING
    }
    return {
        key
        for key, request in requests_by_key.items()
        if request.status in (RequestStatus.PENDING, RequestStatus.CANCELLED)
        and _get_identity(request) in pending_identities
    }


def get_employee_key(workbook_id: str, employee_id: str) -> str:
    return _hash_text(f"{workbook_id}/{employee_id.lower()}")


def get_fingerprint(request: LeaveRequest) -> str:
    """Hash the cells that must stay unchanged before a typed row counts as complete."""
    leave_type = request.type if request.has_known_type else None
    return _hash_text(f"{request.employee_id}/{request.start_date}/{request.end_date}/{leave_type}")


def _get_identity(request: LeaveRequest) -> str:
    reference = request.stored_id or f"{request.start_date}/{request.end_date}"
    return f"{request.employee_id.lower()}/{reference}"


def _hash_text(text: str) -> str:
    return hashlib.sha256(text.encode()).hexdigest()
