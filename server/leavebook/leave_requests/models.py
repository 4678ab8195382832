from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from leavebook.database import Base, Identifier


class AppendAttempt(Base):
    """A claim on appending one request. Its primary key holds even if the Redis lock is lost."""

    __tablename__ = "append_attempts"

    workbook_id: Mapped[Identifier] = mapped_column(ForeignKey("workbooks.id"), primary_key=True)
    request_id: Mapped[Identifier] = mapped_column(primary_key=True)
    user_id: Mapped[int] = mapped_column(ForeignKey("users.id"), index=True)
    started_at: Mapped[datetime]
    is_done: Mapped[bool] = mapped_column(default=False)
