import re
from datetime import timedelta

# About an hour in all: past that, the agent should know that the requester has no answer.
RETRY_DELAYS_SECONDS = (5, 15, 30, 60, 120, 300, 600, 900, 1800)
MAX_REFERENCE_COUNT = 100
SUBJECT_DECORATION_PATTERN = re.compile(r"^(re: ?)+| ?\[#\d+\]", re.IGNORECASE)


def get_retry_delay(attempt_count: int) -> timedelta | None:
    """Return the delay after the given number of failed attempts, or None to give up."""
    if attempt_count > len(RETRY_DELAYS_SECONDS):
        return None
    return timedelta(seconds=RETRY_DELAYS_SECONDS[attempt_count - 1])


def format_reply_subject(ticket_subject: str, ticket_number: int) -> str:
    return f"Re: {SUBJECT_DECORATION_PATTERN.sub('', ticket_subject).strip()} [#{ticket_number}]"


def limit_references(references: list[str]) -> list[str]:
    """Keep the first and the most recent ids, since mail servers refuse very long headers."""
    return references[:1] + references[1:][-(MAX_REFERENCE_COUNT - 1) :]
