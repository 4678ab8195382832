from alembic import context
from sqlalchemy import NullPool, create_engine

import leavebook.auth.models
import leavebook.leave_requests.models
import leavebook.notifications.models
import leavebook.workbooks.models  # noqa: F401
from leavebook.config import DatabaseSettings
from leavebook.database import Base

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
