import re

# Nine digits always fit the integer column.
TICKET_NUMBER_PATTERN = re.compile(r"(?:# ?)?(\d{1,9})")


def parse_ticket_number(query: str) -> int | None:
    match = TICKET_NUMBER_PATTERN.fullmatch(query)
    return int(match[1]) if match else None
