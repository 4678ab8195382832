"""Sends queued mails. `locked_until` keeps two processes from sending the same one."""

import asyncio
import logging
from datetime import UTC, datetime, timedelta

from aiosmtplib import SMTPException
from sqlalchemy import func, select, update

from leavebook.integrations.smtp import send_message
from leavebook.notifications.content import MailContent
from leavebook.notifications.events import publish_change
from leavebook.notifications.models import Mail, MailKind
from leavebook.notifications.rendering import render_mail
from leavebook.resources import Resources

FIRST_RETRY_DELAY = timedelta(seconds=15)
MAX_RETRY_DELAY = timedelta(minutes=30)
# About four days of retries.
MAX_FAILURE_COUNT = 200
SEND_LOCK_DURATION = timedelta(minutes=2)
# The next run continues after this, so SMTP timeouts cannot occupy every worker thread.
MAX_RUN_DURATION = timedelta(seconds=5)

MailId = tuple[str, str, MailKind]

logger = logging.getLogger(__name__)


def send_due_mails(resources: Resources) -> None:
    """Send the mails whose `next_attempt_at` has come, oldest first."""
    deadline = datetime.now(UTC) + MAX_RUN_DURATION
    while (now := datetime.now(UTC)) < deadline:
        with resources.database() as session:
            mail = session.scalar(
                select(Mail)
                .where(Mail.next_attempt_at <= now)
                .where(Mail.locked_until.is_(None) | (Mail.locked_until <= now))
                .order_by(Mail.next_attempt_at)
                .limit(1)
            )
        if mail is None:
            return
        send_mail(resources, (mail.workbook_id, mail.request_key, mail.kind))


def send_mail(resources: Resources, mail_id: MailId) -> datetime | None:
    """Try to send one mail now. Return when it was sent, by this call or an earlier one."""
    now = datetime.now(UTC)
    with resources.database.begin() as session:
        mail = session.get(Mail, mail_id, with_for_update=True)
        if mail is None:
            return None
        if mail.content is None or (mail.locked_until and mail.locked_until > now):
            return mail.sent_at
        mail.locked_until = mail.next_attempt_at = now + SEND_LOCK_DURATION

    content = MailContent.model_validate(mail.content)
    is_sent = _is_below_daily_cap(resources, mail) and _transmit_mail(resources, mail, content)
    sent_at = datetime.now(UTC).replace(microsecond=0) if is_sent else None
    _record_attempt(resources, mail, sent_at)
    publish_change(resources.redis, mail.workbook_id, [content.employee_id])
    return sent_at


def _is_below_daily_cap(resources: Resources, mail: Mail) -> bool:
    with resources.database() as session:
        sent_count = session.scalars(
            select(func.count())
            .where(Mail.workbook_id == mail.workbook_id)
            .where(Mail.sent_at > datetime.now(UTC) - timedelta(days=1))
        ).one()
    return sent_count < resources.settings.mails_per_workbook_per_day


def _transmit_mail(resources: Resources, mail: Mail, content: MailContent) -> bool:
    message = render_mail(mail.kind, content, sender=resources.settings.mail_from)
    try:
        asyncio.run(send_message(resources.settings, message))
    except (SMTPException, OSError) as error:
        logger.warning(
            "SMTP failed for a %s of workbook %s: %r", mail.kind, mail.workbook_id, error
        )
        return False
    return True


def _record_attempt(resources: Resources, mail: Mail, sent_at: datetime | None) -> None:
    values: dict[str, object]
    if sent_at or mail.failure_count >= MAX_FAILURE_COUNT:
        values = {"sent_at": sent_at, "content": None, "next_attempt_at": None}
    else:
        backoff_factor = min(2**mail.failure_count, MAX_RETRY_DELAY / FIRST_RETRY_DELAY)
        values = {
            "failure_count": mail.failure_count + 1,
            "next_attempt_at": datetime.now(UTC) + FIRST_RETRY_DELAY * backoff_factor,
        }
    with resources.database.begin() as session:
        session.execute(
            update(Mail)
            .filter_by(workbook_id=mail.workbook_id, request_key=mail.request_key, kind=mail.kind)
            .values(locked_until=None, **values)
        )
