"""Small text helpers."""

import hashlib
import re

from email_validator import EmailNotValidError, validate_email


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def truncate_text(text: str, max_length: int) -> str:
    """Return at most max_length characters, ellipsis included."""
    if len(text) <= max_length:
        return text
    return text[: max_length - 1].rstrip() + "…"


def get_natural_sort_key(text: str) -> str:
    """Return a key that ignores case and puts "Store 2" before "Store 10"."""
    return re.sub(r"\d+", lambda digits: digits[0].zfill(10), text.casefold())


def is_mail_address(text: str) -> bool:
    try:
        validate_email(text, check_deliverability=False, test_environment=True)
    except EmailNotValidError:
        return False
    return True


def hash_token(token: str) -> str:
    """Hash a random, high-entropy token for storage. Not for passwords."""
    return hashlib.sha256(token.encode()).hexdigest()
