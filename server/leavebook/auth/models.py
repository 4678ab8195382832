from datetime import datetime

from sqlalchemy import ForeignKey, String, Text
from sqlalchemy.orm import Mapped, mapped_column

from leavebook.database import Base, Identifier


class User(Base):
    __tablename__ = "users"

    id: Mapped[int] = mapped_column(primary_key=True)
    google_subject: Mapped[Identifier] = mapped_column(unique=True)
    email: Mapped[str] = mapped_column(String(320))
    name: Mapped[str] = mapped_column(Text)
    encrypted_google_token: Mapped[str | None] = mapped_column(Text)


class UserSession(Base):
    """One sign-in on one phone."""

    __tablename__ = "user_sessions"

    id: Mapped[Identifier] = mapped_column(primary_key=True)
    user_id: Mapped[int] = mapped_column(ForeignKey("users.id"), index=True)
    refresh_token_hash: Mapped[Identifier] = mapped_column(unique=True)
    expires_at: Mapped[datetime]
