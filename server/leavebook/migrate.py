"""The `leavebook-migrate` command: upgrades the database at DATABASE_URL."""

from alembic import command
from alembic.config import Config

from leavebook.config import DatabaseSettings


def upgrade_database(database_url: str) -> None:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "leavebook:migrations")
    command.upgrade(config, "head")


def main() -> None:
    upgrade_database(DatabaseSettings().database_url)
