"""Password rules and hashing. A hash takes about 0.3 s, so it runs off the event loop."""

import asyncio
import unicodedata

from passlib.context import CryptContext

from counterdesk.core.errors import InvalidFieldError

MIN_PASSWORD_LENGTH = 12
MAX_PASSWORD_LENGTH = 200
MIN_DISTINCT_CHARACTERS = 5

# The plain bcrypt scheme refuses passwords over 72 bytes.
password_context = CryptContext(schemes=["bcrypt_sha256"])


def check_new_password(password: str, *, email: str) -> None:
    if len(password) < MIN_PASSWORD_LENGTH:
        raise InvalidFieldError("password", f"Use at least {MIN_PASSWORD_LENGTH} characters.")
    if len(password) > MAX_PASSWORD_LENGTH:
        raise InvalidFieldError("password", f"Use at most {MAX_PASSWORD_LENGTH} characters.")
    if len(set(password)) < MIN_DISTINCT_CHARACTERS or password.strip().lower() == email:
        raise InvalidFieldError("password", "That's too easy to guess. Try a few unrelated words.")


def normalize_password(password: str) -> str:
    """Keyboards differ in whether they compose an accented letter into one code point."""
    return unicodedata.normalize("NFC", password)


async def hash_password(password: str) -> str:
    return await asyncio.to_thread(password_context.hash, normalize_password(password))


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Verify a password. With no password_hash, passlib takes as long and returns False."""
    password = normalize_password(password)
    if len(password) > MAX_PASSWORD_LENGTH:
        return False
    return await asyncio.to_thread(password_context.verify, password, password_hash)
