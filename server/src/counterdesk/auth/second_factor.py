"""Authenticator (TOTP) secrets and recovery codes."""

import base64
import hashlib
import secrets
import unicodedata

import pyotp
from cryptography.fernet import Fernet
from pyotp.exceptions import OTPVerificationError

from counterdesk.core.errors import InvalidFieldError
from counterdesk.core.settings import Settings
from counterdesk.core.text import hash_token
from counterdesk.models.account import Account

ISSUER_NAME = "Counterdesk"
# Input up to this length is taken for an authenticator code, perhaps mistyped.
MAX_TOTP_INPUT_LENGTH = 8
RECOVERY_CODE_COUNT = 8
# Without 0, 1, i, l and o, which are misread on paper. 16 characters hold 79 bits.
RECOVERY_CODE_ALPHABET = "abcdefghjkmnpqrstuvwxyz23456789"


class InvalidCodeError(InvalidFieldError):
    def __init__(self, detail: str) -> None:
        super().__init__("one_time_code", detail)


def build_cipher(settings: Settings) -> Fernet:
    key = hashlib.sha256(settings.totp_encryption_key.get_secret_value().encode()).digest()
    return Fernet(base64.urlsafe_b64encode(key))


def encrypt_totp_secret(settings: Settings, totp_secret: str) -> str:
    return build_cipher(settings).encrypt(totp_secret.encode()).decode()


def decrypt_totp(settings: Settings, encrypted_totp_secret: str) -> pyotp.TOTP:
    totp_secret = build_cipher(settings).decrypt(encrypted_totp_secret).decode()
    return pyotp.TOTP(totp_secret, issuer=ISSUER_NAME)


def normalize_code(code: str) -> str:
    """Drop spaces and hyphens, lower the case, and convert any script's digits to ASCII."""
    return "".join(
        str(unicodedata.decimal(character, character))
        for character in code.lower()
        if character.isalnum()
    )


def verify_totp(totp: pyotp.TOTP, code: str) -> int:
    """Return the time step of a code, allowing for one step of clock drift."""
    try:
        return totp.verify_and_get_timecode(normalize_code(code), valid_window=1)
    except OTPVerificationError:
        raise InvalidCodeError(
            "That code isn't right. Enter the one that your authenticator app shows now."
        ) from None


def generate_recovery_code() -> str:
    return "-".join(
        "".join(secrets.choice(RECOVERY_CODE_ALPHABET) for _ in range(4)) for _ in range(4)
    )


def replace_recovery_codes(account: Account) -> list[str]:
    codes = [generate_recovery_code() for _ in range(RECOVERY_CODE_COUNT)]
    account.recovery_code_hashes = [hash_token(normalize_code(code)) for code in codes]
    return codes


def consume_code(settings: Settings, account: Account, code: str) -> None:
    """Use up an authenticator or recovery code. The caller holds the account's row lock."""
    code = normalize_code(code)
    if len(code) > MAX_TOTP_INPUT_LENGTH or account.encrypted_totp_secret is None:
        consume_recovery_code(account, code)
        return

    step = verify_totp(decrypt_totp(settings, account.encrypted_totp_secret), code)
    # pyotp accepts a code twice, so last_totp_step must increase.
    if step <= account.last_totp_step:
        raise InvalidCodeError("That code has been used. Wait for your app to show the next one.")
    account.last_totp_step = step


def consume_recovery_code(account: Account, normalized_code: str) -> None:
    used_hash = hash_token(normalized_code)
    if used_hash not in account.recovery_code_hashes:
        raise InvalidCodeError("That recovery code isn't right, or it has been used.")
    account.recovery_code_hashes = [
        code_hash for code_hash in account.recovery_code_hashes if code_hash != used_hash
    ]
