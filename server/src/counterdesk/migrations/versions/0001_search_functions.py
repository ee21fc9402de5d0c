"""Install what the search indexes are built on."""

from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute(
        """
        CREATE FUNCTION get_bigrams(content text) RETURNS text[]
        LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE COST 1000
        RETURN ARRAY(
            -- The two lists advance together: each character, and the one after it.
            SELECT unnest(string_to_array(left(content, -1), NULL))
                || unnest(string_to_array(substr(content, 2), NULL))
        )
        """
    )
