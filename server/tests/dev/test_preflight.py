import socket

import pytest

from dev.preflight import (
    PreflightError,
    check_ports,
    check_redis,
    create_database,
    describe_connection_error,
)
from dev.settings import DevSettings
from tests.support.receivers import find_free_port


@pytest.fixture
def closed_port():
    """A port that this test holds and does not listen on."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket.getsockname()[1]


def test_port_in_use_names_the_port_and_its_setting():
    port = find_free_port()

    with socket.create_server(("127.0.0.1", port)), pytest.raises(PreflightError) as error:
        check_ports(DevSettings(expo_public_dev_api_port=port))

    assert str(error.value) == (
        f"Port {port} (API) is in use. "
        "Stop the program that listens on it, or set EXPO_PUBLIC_DEV_API_PORT."
    )


def test_unreachable_redis_is_named_without_its_password(closed_port):
    with pytest.raises(PreflightError) as error:
        check_redis(f"redis://:secret@127.0.0.1:{closed_port}/0")

    assert str(error.value) == (
        f"Redis is not reachable at 127.0.0.1:{closed_port}. Start it, or set REDIS_URL in .env."
    )


def test_unreachable_postgres_is_named_without_its_password(closed_port):
    with pytest.raises(PreflightError) as error:
        create_database(f"postgresql://test:secret@127.0.0.1:{closed_port}/test", replace=False)

    assert str(error.value) == (
        f"PostgreSQL is not reachable at 127.0.0.1:{closed_port}. "
        "Start it, or set DATABASE_URL in .env."
    )


def test_refused_postgres_login_gives_the_reason():
    libpq_message = 'connection failed: port 5432 failed: FATAL:  role "test" does not exist\n'

    assert describe_connection_error(libpq_message, "localhost:5432") == (
        'PostgreSQL at localhost:5432 refused the login (role "test" does not exist). '
        "Create the role as the README says, or set DATABASE_URL in .env."
    )
