"""Finding the quoted history of a mail. In doubt, text stays visible."""

from counterdesk.intake.mail import quote_patterns as patterns

MAX_ATTRIBUTION_LINE_COUNT = 3
MAX_ATTRIBUTION_LENGTH = 300
HEADER_BLOCK_LINE_COUNT = 8


def remove_quoted_history(text: str, *, subject: str, has_references: bool) -> str:
    """Return what the sender wrote in this mail, or text itself when there is nothing to fold."""
    # What a forward quotes is the request.
    if patterns.FORWARD_SUBJECT_PATTERN.match(subject):
        return text
    is_reply = has_references or bool(patterns.REPLY_SUBJECT_PATTERN.match(subject))

    lines = text.split("\n")
    if (start := find_unmarked_history_start(lines, is_reply=is_reply)) is not None:
        if patterns.INLINE_ANSWER_HINT_PATTERN.search(" ".join(lines[:start])):
            return text
        lines = lines[:start]
    return "\n".join(remove_last_quote(lines, is_reply=is_reply)).strip() or text


def find_unmarked_history_start(lines: list[str], *, is_reply: bool) -> int | None:
    """Find history that has no ">" marks, and so runs to the end of the mail."""
    for index, line in enumerate(lines):
        if patterns.FORWARD_SEPARATOR_PATTERN.match(line):
            return None
        if patterns.ORIGINAL_SEPARATOR_PATTERN.match(line.strip()):
            return index if is_reply and not is_followed_by_quote(lines, index) else None
        if is_header_block_start(lines, index, is_reply=is_reply):
            return include_rule_above(lines, index)
        if is_reply and is_dated_attribution(line) and not is_followed_by_quote(lines, index):
            return index
    return None


def is_header_block_start(lines: list[str], index: int, *, is_reply: bool) -> bool:
    # A contact form's mail also lists "From:" and "Date:", but only Outlook writes "Sent:".
    date_pattern = patterns.DATE_FIELD_PATTERN if is_reply else patterns.SENT_FIELD_PATTERN
    field_patterns = (patterns.FROM_FIELD_PATTERN, date_pattern)
    block = lines[index : index + HEADER_BLOCK_LINE_COUNT]
    return any(pattern.match(block[0]) for pattern in field_patterns) and all(
        any(map(pattern.match, block)) for pattern in field_patterns
    )


def include_rule_above(lines: list[str], index: int) -> int:
    previous_end = skip_blank_lines_above(lines, index)
    has_rule = previous_end > 0 and patterns.HORIZONTAL_RULE_PATTERN.match(lines[previous_end - 1])
    return previous_end - 1 if has_rule else index


def is_followed_by_quote(lines: list[str], index: int) -> bool:
    return any(is_quoted(line) for line in lines[index : index + HEADER_BLOCK_LINE_COUNT])


def remove_last_quote(lines: list[str], *, is_reply: bool) -> list[str]:
    """Remove the last run of ">" lines. Earlier ones are the context of inline answers."""
    end = len(lines)
    while end > 0 and not is_quoted(lines[end - 1]):
        end -= 1
    if end == 0:
        return lines
    start = end
    while start > 0 and (is_quoted(lines[start - 1]) or not lines[start - 1]):
        start -= 1

    before, after = lines[:start], lines[end:]
    if (attribution_start := find_attribution_start(before)) is not None:
        return lines[: skip_blank_lines_above(lines, attribution_start)] + after

    next_line = next((line for line in after if line), None)
    is_answered = next_line is not None and not patterns.SIGNATURE_START_PATTERN.match(next_line)
    is_pasted_by_sender = bool(before) and before[-1].endswith(":")
    return before + after if is_reply and not is_answered and not is_pasted_by_sender else lines


def find_attribution_start(lines: list[str]) -> int | None:
    """Find an attribution that ends lines. Clients wrap it, and its first line has the date."""
    if not lines:
        return None
    last_index = len(lines) - 1
    for index in range(last_index, max(last_index - MAX_ATTRIBUTION_LINE_COUNT, -1), -1):
        if not lines[index] or is_quoted(lines[index]):
            break
        if patterns.ATTRIBUTION_DATE_PATTERN.search(lines[index]) and is_attribution(
            " ".join(lines[index:])
        ):
            return index
    is_separator = patterns.ORIGINAL_SEPARATOR_PATTERN.match(lines[-1])
    return last_index if is_separator or is_attribution(lines[-1]) else None


def is_attribution(text: str) -> bool:
    return (
        len(text) <= MAX_ATTRIBUTION_LENGTH
        and text.rstrip(" -").endswith((":", "：", ">", "wrote"))
        and bool(
            patterns.ATTRIBUTION_VERB_PATTERN.search(text)
            or patterns.ATTRIBUTION_ADDRESS_PATTERN.search(text)
        )
    )


def is_dated_attribution(line: str) -> bool:
    """A stricter test, for a line that no ">" confirms."""
    return (
        is_attribution(line)
        and bool(patterns.ATTRIBUTION_VERB_PATTERN.search(line))
        and bool(patterns.ATTRIBUTION_DATE_PATTERN.search(line))
        and "@" in line
    )


def is_quoted(line: str) -> bool:
    return line.lstrip().startswith(">")


def skip_blank_lines_above(lines: list[str], index: int) -> int:
    while index > 0 and not lines[index - 1]:
        index -= 1
    return index
