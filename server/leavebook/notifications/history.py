"""What the server knows about requests beyond their cells."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from leavebook.domain.entities import LeaveRequest
from leavebook.notifications.models import Mail, MailKind, TrackedRequest
from leavebook.notifications.request_keys import index_requests


@dataclass
class RequestHistory:
    approver_notified_at: datetime | None = None
    has_notice_failed: bool = False
    decision_seen_on: date | None = None


def load_histories(
    session: Session, workbook_id: str, requests: Iterable[LeaveRequest]
) -> dict[int, RequestHistory]:
    """Return the history of each of `requests`, by row number."""
    requests_by_key = index_requests(requests)
    histories = {key: RequestHistory() for key in requests_by_key}

    notices = session.execute(
        select(Mail.request_key, Mail.sent_at, Mail.failure_count, Mail.next_attempt_at)
        .filter_by(workbook_id=workbook_id, kind=MailKind.NOTICE)
        .where(Mail.request_key.in_(histories))
    )
    for key, sent_at, failure_count, next_attempt_at in notices:
        is_awaiting_first_attempt = failure_count == 0 and next_attempt_at is not None
        histories[key].approver_notified_at = sent_at
        histories[key].has_notice_failed = sent_at is None and not is_awaiting_first_attempt

    decisions = session.execute(
        select(TrackedRequest.request_key, TrackedRequest.decided_on)
        .filter_by(workbook_id=workbook_id)
        .where(TrackedRequest.request_key.in_(histories))
    )
    for key, decided_on in decisions:
        histories[key].decision_seen_on = decided_on

    return {request.row_number: histories[key] for key, request in requests_by_key.items()}
