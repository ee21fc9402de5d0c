"""Limits on attachments, and what is kept of the name and type that a sender declares."""

import mimetypes
import re
import unicodedata
from datetime import timedelta
from pathlib import PurePosixPath

from counterdesk.core.errors import BodyTooLargeError
from counterdesk.core.text import collapse_whitespace, truncate_text

MEGABYTE = 1024 * 1024
MAX_UPLOAD_COUNT = 10
MAX_UPLOAD_BYTES = 25 * MEGABYTE
# Leaves room for the other fields and the boundaries of a multipart body.
MAX_MULTIPART_BODY_BYTES = MAX_UPLOAD_BYTES + MEGABYTE // 2
UPLOAD_LIFETIME = timedelta(hours=24)

MAX_FILE_STEM_LENGTH = 100
MAX_FILE_EXTENSION_LENGTH = 16
BINARY_CONTENT_TYPE = "application/octet-stream"
CONTENT_TYPE_PATTERN = re.compile(r"[a-z0-9.+_-]{1,64}/[a-z0-9.+_-]{1,127}")
# A browser runs no script in these. Anything else, HTML and SVG included, is served as binary.
PASSIVE_CONTENT_TYPE_PATTERN = re.compile(
    r"image/(png|jpeg|gif|webp|heic|heif|avif|bmp|tiff)|(audio|video)/[a-z0-9.-]+"
    r"|application/pdf|text/plain|text/csv"
)
# Control and format characters include the overrides that make "gpj.exe" display as "exe.jpg".
UNSAFE_CHARACTER_CATEGORIES = ("Cc", "Cf", "Cs")


def check_total_upload_size(size_bytes: int) -> None:
    if size_bytes > MAX_UPLOAD_BYTES:
        raise BodyTooLargeError(
            f"Attachments can be at most {MAX_UPLOAD_BYTES // MEGABYTE} MB in total."
        )


def normalize_file_name(file_name: str, content_type: str) -> str:
    """Return a non-empty display name of bounded length, with no directory."""
    printable_name = "".join(
        character
        for character in collapse_whitespace(unicodedata.normalize("NFC", file_name))
        if unicodedata.category(character) not in UNSAFE_CHARACTER_CATEGORIES
    )
    path = PurePosixPath(printable_name.replace("\\", "/").rpartition("/")[2].strip())
    if not path.name.strip("."):
        return "attachment" + (mimetypes.guess_extension(content_type) or "")
    return truncate_text(path.stem, MAX_FILE_STEM_LENGTH) + path.suffix[:MAX_FILE_EXTENSION_LENGTH]


def normalize_content_type(content_type: str, file_name: str) -> str:
    """Return the declared type without parameters, or the extension's type if it says nothing."""
    declared_type = content_type.partition(";")[0].strip().lower()
    if declared_type == "image/jpg":
        return "image/jpeg"
    if declared_type != BINARY_CONTENT_TYPE and CONTENT_TYPE_PATTERN.fullmatch(declared_type):
        return declared_type
    guessed_type, _ = mimetypes.guess_type(f"file{PurePosixPath(file_name).suffix}")
    return guessed_type or BINARY_CONTENT_TYPE


def get_download_content_type(content_type: str) -> str:
    is_passive = PASSIVE_CONTENT_TYPE_PATTERN.fullmatch(content_type)
    return content_type if is_passive else BINARY_CONTENT_TYPE
