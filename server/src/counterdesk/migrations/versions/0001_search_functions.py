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
            SELECT DISTINCT first_character || second_character
            FROM unnest(string_to_array(content, NULL), string_to_array(substr(content, 2), NULL))
                AS pair(first_character, second_character)
            WHERE second_character IS NOT NULL
        )
        """
    )
