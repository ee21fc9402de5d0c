"""Limits on failed sign-ins, keyed so that a stranger cannot lock anyone out."""

from datetime import timedelta
from ipaddress import ip_address, ip_network
from uuid import UUID

from counterdesk.core.rate_limits import RateLimit
from counterdesk.core.text import hash_token

WINDOW = timedelta(minutes=15)

ADDRESS_LIMIT = RateLimit(
    max_attempts=50, window=WINDOW, error_detail="Too many failed sign-ins from this network."
)
PASSWORD_LIMIT = RateLimit(max_attempts=8, window=WINDOW, error_detail="Too many wrong passwords.")
CODE_LIMIT = RateLimit(max_attempts=5, window=WINDOW, error_detail="Too many wrong codes.")


def get_client_network(client_address: str) -> str:
    """Return an IPv4 address, or the /64 of an IPv6 address, all of which one client controls."""
    try:
        address = ip_address(client_address)
    except ValueError:
        return client_address
    if address.version == 4:
        return str(address)
    return str(address.ipv4_mapped or ip_network((address, 64), strict=False))


def build_address_key(client_address: str) -> str:
    return f"login-address:{get_client_network(client_address)}"


def build_password_key(email: str, client_address: str) -> str:
    # Hashed, because people type their password into the email field.
    return f"login-password:{hash_token(email)}:{get_client_network(client_address)}"


def build_code_key(account_id: UUID) -> str:
    return f"login-code:{account_id}"
