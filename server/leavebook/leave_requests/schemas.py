from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from leavebook.domain.entities import LeaveType
from leavebook.web.schemas import Schema

MAX_NOTE_LENGTH = 200


class AppendBody(Schema):
    request_id: UUID
    start_date: date
    end_date: date
    type: LeaveType
    note: str = Field(default="", max_length=MAX_NOTE_LENGTH)


class CancelBody(Schema):
    start_date: date
    end_date: date


class NoticeResponse(Schema):
    approver_notified_at: datetime | None
