"""Limits on a raw mail. The parser has none on headers or parts, so they are checked before it."""

import re

from counterdesk.attachments.rules import MEGABYTE
from counterdesk.core.errors import BodyTooLargeError

MAX_MAIL_BYTES = 40 * MEGABYTE
MAX_MAIL_ATTACHMENT_COUNT = 200
# The parser's memory grows with the number of lines and parts. Its time to decode a header grows
# with the header's length times its number of encoded words. Real mail is far below all four.
MAX_LINE_COUNT = 2_000_000
MAX_BOUNDARY_COUNT = 20_000
MAX_HEADER_BYTES = 500_000
MAX_ENCODED_WORD_COUNT = 4_000

HEADER_SECTION_END_PATTERN = re.compile(rb"\n\r?\n")
PART_HEADER_PATTERN = re.compile(
    rb"\ncontent-(?:type|disposition|id|transfer-encoding).*+(?:\n[ \t].*+)*+", re.IGNORECASE
)


def check_count(count: int, max_count: int, item_name: str) -> None:
    if count > max_count:
        raise BodyTooLargeError(f"A mail can have at most {max_count:,} {item_name}.")


def check_mail_structure(raw_mail: bytes) -> None:
    check_count(raw_mail.count(b"\n"), MAX_LINE_COUNT, "lines")
    check_count(raw_mail.count(b"\n--"), MAX_BOUNDARY_COUNT, 'lines that start with "--"')

    header_section = HEADER_SECTION_END_PATTERN.split(raw_mail[: MAX_HEADER_BYTES + 1])[0]
    headers = bytearray(header_section)
    for part_header in PART_HEADER_PATTERN.finditer(raw_mail, len(header_section)):
        headers += part_header[0]
        if len(headers) > MAX_HEADER_BYTES:
            break
    check_count(len(headers), MAX_HEADER_BYTES, "bytes of headers")
    check_count(headers.count(b"=?"), MAX_ENCODED_WORD_COUNT, "encoded words in its headers")
