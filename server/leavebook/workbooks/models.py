from datetime import date, datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from leavebook.database import Base, Identifier


class ConnectedWorkbook(Base):
    """A spreadsheet that at least one user has opened in the app."""

    __tablename__ = "workbooks"

    id: Mapped[Identifier] = mapped_column(primary_key=True)
    creator_id: Mapped[int | None] = mapped_column(ForeignKey("users.id"), index=True)
    polled_at: Mapped[datetime] = mapped_column(index=True)


class Membership(Base):
    """Records that Google let a user read a workbook, and that its Staff tab lists them."""

    __tablename__ = "memberships"

    workbook_id: Mapped[Identifier] = mapped_column(ForeignKey("workbooks.id"), primary_key=True)
    user_id: Mapped[int] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    can_edit_staff: Mapped[bool]
    last_used_on: Mapped[date]
