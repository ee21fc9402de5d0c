"""Comparing the database's schema with this release's migrations."""

from alembic.script import ScriptDirectory
from sqlalchemy import text

from counterdesk.cli.errors import SCHEMA_OUTDATED_MESSAGE
from counterdesk.cli.runtime import begin_transaction
from counterdesk.core.database import build_alembic_config
from counterdesk.core.errors import UnavailableError


def load_migrations() -> ScriptDirectory:
    return ScriptDirectory.from_config(build_alembic_config())


def get_head_revision() -> str | None:
    return load_migrations().get_current_head()


async def require_current_schema() -> None:
    """Refuse an older schema. A newer one is accepted, as it occurs during a rolling upgrade."""
    async with begin_transaction() as session:
        revision = await session.scalar(text("SELECT version_num FROM alembic_version"))
    older_revisions = [
        script.revision for script in load_migrations().walk_revisions() if not script.is_head
    ]
    if revision is None or revision in older_revisions:
        raise UnavailableError(SCHEMA_OUTDATED_MESSAGE)
