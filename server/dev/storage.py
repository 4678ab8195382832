import sys

from redis import Redis, RedisError
from sqlalchemy import NullPool, create_engine, make_url, text
from sqlalchemy.exc import OperationalError

from dev.environment import get_database_url, get_redis_url
from leavebook.migrate import upgrade_database


def prepare_storage(profile: str | None, *, skip_migrations: bool = False) -> None:
    """Create and migrate the database. A profile's own databases are emptied first."""
    database_url = make_url(get_database_url(profile))
    try:
        with create_engine(
            database_url.set(database=""), poolclass=NullPool
        ).connect() as connection:
            if profile:
                connection.execute(text(f"DROP DATABASE IF EXISTS `{database_url.database}`"))
            connection.execute(text(f"CREATE DATABASE IF NOT EXISTS `{database_url.database}`"))
    except OperationalError as error:
        sys.exit(f"Cannot use MySQL at {database_url}; start it or set DATABASE_URL. {error.orig}")
    try:
        with Redis.from_url(get_redis_url(profile)) as redis:
            redis.ping()
            if profile:
                redis.flushdb()
    except RedisError as error:
        sys.exit(f"Cannot use Redis; start it or set REDIS_URL. {error}")
    if not skip_migrations:
        upgrade_database(get_database_url(profile))
