"""Validation of what operators type. Each function returns the value in its stored form."""

import unicodedata

from pydantic import AnyHttpUrl, ValidationError

from counterdesk.core.errors import InvalidFieldError
from counterdesk.core.settings import is_loopback_host
from counterdesk.core.text import collapse_whitespace, is_mail_address

MAX_NAME_LENGTH = 100


def validate_name(name: str) -> str:
    name = collapse_whitespace(name)
    if not 1 <= len(name) <= MAX_NAME_LENGTH:
        raise InvalidFieldError(
            "name", f"name must be 1..{MAX_NAME_LENGTH} characters, got {len(name)}"
        )
    if any(unicodedata.category(character) == "Cc" for character in name):
        raise InvalidFieldError("name", f"name must not contain control characters, got {name!r}")
    return name


def validate_inbound_address(address: str) -> str:
    address = address.strip().lower()
    if not is_mail_address(address):
        raise InvalidFieldError(
            "inbound_address", f"inbound address must be a mail address, got {address!r}"
        )
    return address


def validate_webhook_url(url: str) -> str:
    error = InvalidFieldError(
        "webhook_url", f"webhook URL must be https://, or http:// on loopback, got {url!r}"
    )
    try:
        parsed_url = AnyHttpUrl(url)
    except ValidationError:
        raise error from None
    if parsed_url.scheme != "https" and not is_loopback_host(parsed_url.host):
        raise error
    return str(parsed_url)
