"""What the server knows about requests beyond their cells."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, datetime

from sqlalchemy import Connection, bindparam, select

from leavebook.domain.entities import LeaveRequest
from leavebook.notifications.models import Mail, MailKind, TrackedRequest
from leavebook.notifications.request_keys import get_employee_key, index_requests

# Every snapshot runs these statements, so they are built once.
SELECT_NOTICES = select(
    Mail.request_key, Mail.sent_at, Mail.failure_count, Mail.next_attempt_at
).where(Mail.employee_key.in_(bindparam("employee_keys")), Mail.kind == MailKind.NOTICE)
SELECT_DECISIONS = select(TrackedRequest.request_key, TrackedRequest.decided_on).where(
    TrackedRequest.employee_key.in_(bindparam("employee_keys"))
)


@dataclass
class RequestHistory:
    approver_notified_at: datetime | None = None
    has_notice_failed: bool = False
    decision_seen_on: date | None = None


def load_histories(
    connection: Connection, workbook_id: str, requests: Iterable[LeaveRequest]
) -> dict[int, RequestHistory]:
    """Return the history of each of `requests`, by row number."""
    requests_by_key = index_requests(requests)
    employee_ids = {request.employee_id for request in requests_by_key.values()}
    employee_keys = [get_employee_key(workbook_id, employee_id) for employee_id in employee_ids]
    histories: dict[str, RequestHistory] = defaultdict(RequestHistory)

    parameters = {"employee_keys": employee_keys}
    for key, sent_at, failure_count, next_attempt_at in connection.execute(
        SELECT_NOTICES, parameters
    ):
        is_awaiting_first_attempt = failure_count == 0 and next_attempt_at is not None
        histories[key].approver_notified_at = sent_at
        histories[key].has_notice_failed = sent_at is None and not is_awaiting_first_attempt

    for key, decided_on in connection.execute(SELECT_DECISIONS, parameters):
        histories[key].decision_seen_on = decided_on

    return {request.row_number: histories[key] for key, request in requests_by_key.items()}
