"""Identifies requests across reads, however their rows have moved."""

import hashlib
from collections import Counter
from collections.abc import Iterable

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
        dates = f"{request.start_date}/{request.end_date}"
        identity = f"{request.employee_id.lower()}/{request.stored_id or dates}"
        requests_by_key[_hash_text(f"{identity}/{repeat_counts[identity]}")] = request
        repeat_counts[identity] += 1
    return requests_by_key


def get_employee_key(workbook_id: str, employee_id: str) -> str:
    return _hash_text(f"{workbook_id}/{employee_id.lower()}")


def get_fingerprint(request: LeaveRequest) -> str:
    """Hash the cells that must stay unchanged before a typed row counts as complete."""
    leave_type = request.type if request.has_known_type else None
    return _hash_text(f"{request.employee_id}/{request.start_date}/{request.end_date}/{leave_type}")


def _hash_text(text: str) -> str:
    return hashlib.sha256(text.encode()).hexdigest()
