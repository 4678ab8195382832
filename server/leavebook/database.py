from datetime import UTC, datetime
from typing import Annotated, Any, ClassVar

from sqlalchemy import DateTime, Dialect, Engine, MetaData, String, TypeDecorator, create_engine
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import DeclarativeBase, Session, mapped_column

NETWORK_TIMEOUT_SECONDS = 10

# MySQL's default collations ignore case; the IDs of spreadsheets and Google accounts do not.
Identifier = Annotated[str, mapped_column(String(255, collation="utf8mb4_bin"))]


class UtcDateTime(TypeDecorator[datetime]):
    """Stores an aware datetime as UTC, truncated to seconds."""

    impl = DateTime
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value.astimezone(UTC).replace(tzinfo=None, microsecond=0) if value else None

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value.replace(tzinfo=UTC) if value else None


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(column_0_label)s",
            "uq": "uq_%(table_name)s_%(column_0_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {datetime: UtcDateTime}
    __table_args__: Any = {"mysql_charset": "utf8mb4"}  # noqa: RUF012


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        database_url,
        # Unlike REPEATABLE READ, this takes no gap locks, so concurrent upserts do not deadlock.
        isolation_level="READ COMMITTED",
        pool_pre_ping=True,
        # Statement parameters hold tokens and notes, which must stay out of logged exceptions.
        hide_parameters=True,
        connect_args={
            "connect_timeout": NETWORK_TIMEOUT_SECONDS,
            "read_timeout": NETWORK_TIMEOUT_SECONDS,
        },
    )


def insert_if_absent(session: Session, model: type[Base], **values: object) -> bool:
    """Insert a row unless its key exists, atomically. Return whether it was inserted."""
    statement = insert(model).values(values).prefix_with("IGNORE")
    return session.connection().execute(statement).rowcount == 1
