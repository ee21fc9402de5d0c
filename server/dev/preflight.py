"""Checks before start-up. Each failure is one line that names the cause and the fix."""

import socket
from urllib.parse import urlsplit

import psycopg
import redis
from psycopg import sql
from sqlalchemy import make_url

from dev.settings import DevSettings

CONNECT_TIMEOUT_SECONDS = 3


class PreflightError(Exception):
    pass


def check_port_available(port: int, *, purpose: str, variable_name: str) -> None:
    try:
        socket.create_server(("", port)).close()
    except OSError:
        raise PreflightError(
            f"Port {port} ({purpose}) is in use. "
            f"Stop the program that listens on it, or set {variable_name}."
        ) from None


def check_ports(dev_settings: DevSettings) -> None:
    variable_name = "E2E_API_PORT" if dev_settings.is_e2e else "EXPO_PUBLIC_DEV_API_PORT"
    check_port_available(dev_settings.api_port, purpose="API", variable_name=variable_name)
    check_port_available(dev_settings.smtp_port, purpose="SMTP sink", variable_name=variable_name)
    if not dev_settings.is_e2e:
        check_port_available(
            dev_settings.rct_metro_port, purpose="Expo", variable_name="RCT_METRO_PORT"
        )


def check_redis(redis_url: str) -> None:
    address = urlsplit(redis_url).netloc.rpartition("@")[2]
    try:
        with redis.Redis.from_url(
            redis_url,
            socket_timeout=CONNECT_TIMEOUT_SECONDS,
            socket_connect_timeout=CONNECT_TIMEOUT_SECONDS,
            retry=None,
        ) as client:
            client.ping()
    except redis.AuthenticationError:
        raise PreflightError(
            f"Redis at {address} refused the login. Put its password in REDIS_URL in .env."
        ) from None
    except redis.RedisError:
        raise PreflightError(
            f"Redis is not reachable at {address}. Start it, or set REDIS_URL in .env."
        ) from None


def connect_to_maintenance_database(database_url: str) -> psycopg.Connection:
    url = make_url(database_url).set(drivername="postgresql", database="postgres")
    try:
        return psycopg.connect(
            url.render_as_string(hide_password=False),
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
        )
    except psycopg.OperationalError as error:
        address = f"{url.host}:{url.port or 5432}" if url.host else "the local socket"
        raise PreflightError(describe_connection_error(str(error), address)) from None


def describe_connection_error(libpq_message: str, address: str) -> str:
    # libpq gives no SQLSTATE for a failed connection, so only its text tells the causes apart.
    first_line = libpq_message.splitlines()[0]
    for marker in ("FATAL:", "fe_sendauth:"):
        if marker in first_line:
            reason = first_line.rpartition(marker)[2].strip()
            return (
                f"PostgreSQL at {address} refused the login ({reason}). "
                "Create the role as the README says, or set DATABASE_URL in .env."
            )
    return f"PostgreSQL is not reachable at {address}. Start it, or set DATABASE_URL in .env."


def create_database(database_url: str, *, replace: bool) -> None:
    """Create the database unless it exists. With replace, drop an existing one first."""
    database_name = str(make_url(database_url).database)
    identifier = sql.Identifier(database_name)
    with connect_to_maintenance_database(database_url) as connection:
        try:
            if replace:
                connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(identifier))
            query = "SELECT 1 FROM pg_database WHERE datname = %s"
            if connection.execute(query, [database_name]).fetchone() is None:
                statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
                connection.execute(statement.format(identifier))
        except psycopg.errors.InsufficientPrivilege:
            role_name = connection.info.user
            raise PreflightError(
                f'The PostgreSQL role "{role_name}" may not create the database {database_name}. '
                f'As a superuser, run: ALTER ROLE "{role_name}" CREATEDB'
            ) from None
