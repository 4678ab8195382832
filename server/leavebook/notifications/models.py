from datetime import date, datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import JSON, Enum
from sqlalchemy.orm import Mapped, mapped_column

from leavebook.database import Base, Identifier


class MailKind(StrEnum):
    NOTICE = "notice"
    REMINDER = "reminder"
    DECISION = "decision"


class Mail(Base):
    """One mail about one request. The primary key is what keeps it from being sent twice."""

    __tablename__ = "mails"

    workbook_id: Mapped[Identifier] = mapped_column(primary_key=True)
    request_key: Mapped[Identifier] = mapped_column(primary_key=True)
    kind: Mapped[MailKind] = mapped_column(
        Enum(MailKind, native_enum=False, length=16), primary_key=True
    )
    employee_key: Mapped[Identifier] = mapped_column(index=True)
    # None when there is no recipient, and once sent: MySQL keeps no leave data longer than needed.
    content: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True))
    failure_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime | None] = mapped_column(index=True)
    locked_until: Mapped[datetime | None]
    sent_at: Mapped[datetime | None]


class TrackedRequest(Base):
    """What polling remembers of a request that it has seen Pending."""

    __tablename__ = "tracked_requests"

    workbook_id: Mapped[Identifier] = mapped_column(primary_key=True)
    request_key: Mapped[Identifier] = mapped_column(primary_key=True)
    employee_key: Mapped[Identifier] = mapped_column(index=True)
    fingerprint: Mapped[Identifier]
    first_seen_on: Mapped[date]
    needs_notice: Mapped[bool]
    needs_reminder: Mapped[bool]
    decided_on: Mapped[date | None]
