from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from counterdesk.models.base import Base


def get_schema_differences(connection):
    return compare_metadata(MigrationContext.configure(connection), Base.metadata)


async def test_migrations_produce_the_schema_of_the_models(context):
    async with context.engine.connect() as connection:
        assert await connection.run_sync(get_schema_differences) == []
