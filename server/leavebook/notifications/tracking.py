"""Decides which mails the requests of a workbook call for, and queues them."""

from datetime import UTC, datetime

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from leavebook.domain.entities import DECIDED_STATUSES, LeaveRequest, RequestStatus
from leavebook.notifications.content import build_mail_content
from leavebook.notifications.delivery import FIRST_RETRY_DELAY, MailId
from leavebook.notifications.models import Mail, MailKind, TrackedRequest
from leavebook.notifications.rendering import has_recipient
from leavebook.notifications.request_keys import (
    find_undecided_keys,
    get_employee_key,
    get_fingerprint,
    index_requests,
)
from leavebook.spreadsheet.cells import parse_datetime
from leavebook.spreadsheet.workbook import Workbook

REMINDER_WORKING_DAYS = 3


class RequestTracker:
    """Compares one read of a workbook with the stored records, within one transaction."""

    def __init__(self, session: Session, workbook: Workbook, creator_email: str | None) -> None:
        self._session = session
        self._workbook = workbook
        self._workbook_id = workbook.metadata.id
        self._organization = workbook.organization
        self._creator_email = creator_email
        self._today = workbook.get_today()

    def record_baseline(self) -> None:
        """Remember what a newly connected workbook holds, so that only later changes are mailed."""
        requests = index_requests(self._organization.list_requests())
        for key in find_undecided_keys(requests):
            self._start_tracking(key, requests[key], needs_notice=False, needs_reminder=False)

    def queue_notice(self, request: LeaveRequest) -> MailId:
        """Queue the notice of a request made in the app. The worker sends it if no caller does."""
        key = self._get_key(request)
        if request.status is RequestStatus.PENDING:
            self._start_tracking(key, request, needs_notice=False, needs_reminder=True)
            self._queue_mail(key, request, MailKind.NOTICE, datetime.now(UTC) + FIRST_RETRY_DELAY)
        return (self._workbook_id, key, MailKind.NOTICE)

    def discard_notice(self, request: LeaveRequest) -> None:
        """Keep the approver from being asked about a request that was cancelled."""
        self._discard_unsent_mails(self._get_key(request))

    def process_poll(self) -> list[LeaveRequest]:
        """Queue the mails that this poll calls for, and return the newly decided requests."""
        requests = index_requests(self._organization.list_requests())
        records = self._load_undecided_records()
        # A row changes its key when its ID is edited, or when a sort puts a copy of it first.
        displaced_records = {
            record.fingerprint: (record.needs_notice, record.needs_reminder)
            for key, record in records.items()
            if key not in requests or get_fingerprint(requests[key]) != record.fingerprint
        }
        undecided_keys = find_undecided_keys(requests)
        for key in undecided_keys - records.keys():
            needs_notice, needs_reminder = displaced_records.get(
                get_fingerprint(requests[key]), (True, True)
            )
            self._start_tracking(key, requests[key], needs_notice, needs_reminder)

        for key, record in records.items():
            self._update_record(record, requests.get(key), is_undecided=key in undecided_keys)
        return [requests[key] for key, record in records.items() if record.decided_on]

    def _get_key(self, request: LeaveRequest) -> str:
        employee = self._organization.get_employee(request.employee_id)
        requests = index_requests(self._organization.get_requests(employee))
        return next(key for key, other in requests.items() if other is request)

    def _load_undecided_records(self) -> dict[str, TrackedRequest]:
        query = select(TrackedRequest).filter_by(workbook_id=self._workbook_id, decided_on=None)
        return {record.request_key: record for record in self._session.scalars(query)}

    def _start_tracking(
        self, key: str, request: LeaveRequest, needs_notice: bool, needs_reminder: bool
    ) -> None:
        statement = insert(TrackedRequest).values(
            workbook_id=self._workbook_id,
            request_key=key,
            employee_key=get_employee_key(self._workbook_id, request.employee_id),
            fingerprint=get_fingerprint(request),
            first_seen_on=self._today,
            needs_notice=needs_notice,
            needs_reminder=needs_reminder,
        )
        # The update covers a decision that was set back to Pending.
        self._session.execute(statement.on_duplicate_key_update(decided_on=None))

    def _update_record(
        self, record: TrackedRequest, request: LeaveRequest | None, *, is_undecided: bool
    ) -> None:
        if request is None or request.status is RequestStatus.CANCELLED:
            self._discard_unsent_mails(record.request_key)
            if not is_undecided:
                self._session.delete(record)
        elif request.status in DECIDED_STATUSES:
            self._discard_unsent_mails(record.request_key)
            self._queue_mail(record.request_key, request, MailKind.DECISION)
            record.decided_on = self._today
        elif request.status is RequestStatus.PENDING:
            self._update_pending_record(record, request)

    def _update_pending_record(self, record: TrackedRequest, request: LeaveRequest) -> None:
        fingerprint = get_fingerprint(request)
        if fingerprint != record.fingerprint or not request.has_known_type:
            # Somebody may still be typing the row.
            record.fingerprint = fingerprint
        elif record.needs_notice:
            self._queue_mail(record.request_key, request, MailKind.NOTICE)
            record.needs_notice = False
        elif record.needs_reminder and self._is_overdue(record, request):
            self._queue_mail(record.request_key, request, MailKind.REMINDER)
            record.needs_reminder = False

    def _is_overdue(self, record: TrackedRequest, request: LeaveRequest) -> bool:
        created_at = parse_datetime(request.created_at_cell)
        requested_on = created_at.date() if created_at else record.first_seen_on
        calendar = self._organization.default_calendar
        return calendar.count_working_days_after(requested_on, self._today) >= REMINDER_WORKING_DAYS

    def _queue_mail(
        self, key: str, request: LeaveRequest, kind: MailKind, due_at: datetime | None = None
    ) -> None:
        """Add the mail, or bring its content up to date while it is unsent."""
        identity = {"workbook_id": self._workbook_id, "request_key": key, "kind": kind}
        employee_key = get_employee_key(self._workbook_id, request.employee_id)
        statement = insert(Mail).values(**identity, employee_key=employee_key)
        # Unlike INSERT IGNORE, this locks an existing row exclusively, which avoids a deadlock.
        self._session.execute(statement.on_duplicate_key_update(kind=kind))
        content = build_mail_content(self._workbook, request, self._creator_email)
        if has_recipient(kind, content):
            self._session.execute(
                update(Mail)
                .filter_by(**identity, sent_at=None)
                .values(
                    content=content.model_dump(mode="json"),
                    next_attempt_at=due_at or datetime.now(UTC),
                )
            )

    def _discard_unsent_mails(self, key: str) -> None:
        self._session.execute(
            delete(Mail).filter_by(workbook_id=self._workbook_id, request_key=key, sent_at=None)
        )
