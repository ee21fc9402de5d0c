from alembic import context
from sqlalchemy import Connection, create_engine

from counterdesk.core.database import parse_database_url
from counterdesk.core.settings import DatabaseSettings
from counterdesk.models.base import Base


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    # The `alembic` command, with which developers generate revisions.
    engine = create_engine(parse_database_url(DatabaseSettings().database_url))
    with engine.begin() as command_connection:
        run_migrations(command_connection)
