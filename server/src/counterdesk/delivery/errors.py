from counterdesk.core.text import collapse_whitespace, truncate_text

MAX_REASON_LENGTH = 300


class DeliveryError(Exception):
    """A failed attempt to deliver a reply. Staff read the reason."""

    def __init__(self, reason: str, *, is_final: bool) -> None:
        super().__init__(reason)
        # The reason can quote a remote server, whose bytes may not be storable text.
        printable_reason = "".join(filter(str.isprintable, collapse_whitespace(reason)))
        self.reason = truncate_text(printable_reason, MAX_REASON_LENGTH)
        self.is_final = is_final
