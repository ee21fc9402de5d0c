"""The connection pool and schema migrations."""

from typing import Any
from uuid import UUID

from alembic import command
from alembic.config import Config
from sqlalchemy import (
    ARRAY,
    URL,
    BindParameter,
    ColumnElement,
    SQLColumnExpression,
    Uuid,
    any_,
    create_engine,
    make_url,
    type_coerce,
)
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

POOL_SIZE = 10
CONNECT_TIMEOUT_SECONDS = 5


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str) -> AsyncEngine:
    return create_async_engine(
        parse_database_url(database_url),
        pool_size=POOL_SIZE,
        max_overflow=POOL_SIZE,
        pool_timeout=10,
        hide_parameters=True,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            # Prepared statements get generic plans, which are far slower for search.
            "prepare_threshold": None,
            "options": "-c timezone=UTC -c jit=off",
        },
    )


def match_any_id(
    column: SQLColumnExpression[Any], ids: list[UUID] | BindParameter[Any]
) -> ColumnElement[bool]:
    """Compare with one array parameter. IN would render the statement anew for each list."""
    return column == any_(type_coerce(ids, ARRAY(Uuid)))


def build_alembic_config() -> Config:
    config = Config()
    config.set_main_option("script_location", "counterdesk:migrations")
    return config


def migrate_database(database_url: str) -> None:
    engine = create_engine(
        parse_database_url(database_url), connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS}
    )
    config = build_alembic_config()
    with engine.begin() as connection:
        config.attributes["connection"] = connection
        command.upgrade(config, "head")
    engine.dispose()
