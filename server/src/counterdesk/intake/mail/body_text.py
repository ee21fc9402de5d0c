"""The text of a mail, chosen from its plain and HTML parts."""

import re

from fast_mail_parser import PyLazyMail

from counterdesk.intake.mail.html_text import convert_html_to_text

# Text past this length is readable only in the original mail.
MAX_TEXT_LENGTH = 1_000_000
# A plain part this short may be only a footer or "view this mail in HTML".
MAX_STUB_WORD_COUNT = 30
# Pasted logs carry terminal color sequences.
CONTROL_CHARACTER_PATTERN = re.compile(r"\x1b\[[\d;]{0,20}m|[\x00-\x08\x0e-\x1f\x7f\ufeff\ufffc]")
# The parser does not report a body part's parameters.
PLAIN_CONTENT_TYPE_PATTERN = re.compile(
    rb"^content-type:\s{0,8}text/plain(.{0,200}(?:\n[ \t].{0,200}){0,4})", re.I | re.M
)
SIGNATURE_SEPARATOR = "-- "


def remove_control_characters(text: str) -> str:
    return CONTROL_CHARACTER_PATTERN.sub("", text)


def normalize_text(text: str) -> str:
    lines = [line.rstrip() for line in remove_control_characters(text).splitlines()]
    return re.sub(r"\n{3,}", "\n\n", "\n".join(lines)).strip()


def unwrap_flowed_text(text: str, *, deletes_space: bool) -> str:
    """Join the soft line breaks of format=flowed (RFC 3676). Quoted lines keep theirs."""
    lines = text.splitlines()
    pieces = []
    for line, next_line in zip(lines, [*lines[1:], ""], strict=False):
        is_soft_break = (
            line.endswith(" ")
            and SIGNATURE_SEPARATOR not in (line, next_line)
            and not line.startswith(">")
            and next_line[:1] not in ("", ">")
        )
        content = line.removeprefix(" ")
        if is_soft_break:
            pieces.append(content.removesuffix(" ") if deletes_space else content)
        else:
            pieces.append(content + "\n")
    return "".join(pieces)


def get_plain_text(mail: PyLazyMail, raw_mail: bytes) -> str:
    text = "\n\n".join(mail.text_plain)[:MAX_TEXT_LENGTH]
    content_type = PLAIN_CONTENT_TYPE_PATTERN.search(raw_mail) if text else None
    parameters = content_type[1].lower().replace(b'"', b"") if content_type else b""
    if b"format=flowed" in parameters:
        text = unwrap_flowed_text(text, deletes_space=b"delsp=yes" in parameters)
    return normalize_text(text)


def extract_body_text(mail: PyLazyMail, raw_mail: bytes) -> str:
    plain_text = get_plain_text(mail, raw_mail)
    plain_word_count = len(plain_text.split(maxsplit=MAX_STUB_WORD_COUNT))
    if plain_word_count > MAX_STUB_WORD_COUNT or not mail.text_html:
        return plain_text

    html_text = normalize_text(convert_html_to_text(mail.text_html))
    if not plain_text or len(html_text.split()) <= 2 * plain_word_count:
        return plain_text or html_text
    is_contained = set(plain_text.split()) <= set(html_text.split())
    return html_text if is_contained else f"{plain_text}\n\n{html_text}"
