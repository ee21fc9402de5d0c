"""Finds the numbers, links and error codes that a draft has and its sources lack."""

import re
import unicodedata
from collections.abc import Iterable

LIST_MARKER_PATTERN = re.compile(r"^[ \t]*\d{1,2}[.)][ \t]", re.MULTILINE)
# Letters are ASCII, so that a code stands apart inside text written without spaces.
TOKEN_PATTERN = re.compile(r"[A-Za-z\d](?:[A-Za-z\d._:/@?=&%#+~-]|(?<=\d),(?=\d))*")
# A digit, a URL, a mail address, a host name, or a code such as ERR_CONNECTION_RESET.
CHECKABLE_PATTERN = re.compile(r"\d|://|@|[a-z]{2}\.[a-z]{2}|[A-Z]_[A-Z]")
NUMBER_PATTERN = re.compile(r"\d+(?:[.,:]\d+)*")
IGNORED_IN_COMPARISON_PATTERN = re.compile(r"^(?:https?://)?(?:www\.)?|-|/$")


def find_unverified_terms(draft: str, source_texts: Iterable[str]) -> list[str]:
    source_terms = [term for text in source_texts for term in find_terms(text)]
    known_terms = {normalize_term(term) for term in source_terms}
    # "10am" in a source supports "10 am" in the draft.
    known_terms.update(number for term in source_terms for number in NUMBER_PATTERN.findall(term))

    draft_terms = dict.fromkeys(find_terms(LIST_MARKER_PATTERN.sub("", draft)))
    return [term for term in draft_terms if normalize_term(term) not in known_terms]


def find_terms(text: str) -> list[str]:
    tokens = TOKEN_PATTERN.findall(unicodedata.normalize("NFKC", text))
    return [token.rstrip(".:?-") for token in tokens if CHECKABLE_PATTERN.search(token)]


def normalize_term(term: str) -> str:
    return IGNORED_IN_COMPARISON_PATTERN.sub("", term.casefold())
