"""Reduces a ticket's text to weighted terms: its topics, symptoms, codes and remaining words."""

import math
import re
from collections.abc import Iterator, Mapping
from dataclasses import dataclass

from counterdesk.tickets.search.folding import fold_text
from counterdesk.tickets.similarity import vocabulary

TOPIC_PREFIX = "topic:"
SYMPTOM_PREFIX = "symptom:"

# Chosen on the tuning sets in benchmarks/related_tickets.
CODE_WEIGHT = 2.5
MAIN_TOPIC_WEIGHT = 1.6
SYMPTOM_WEIGHT = 1.6
WORD_WEIGHT = 1.0
OTHER_TOPIC_WEIGHT = 0.8
SUBJECT_FACTOR = 1.3
# Added to a vector's squared length, so that two tickets that say little never score high.
LENGTH_SMOOTHING = 4.0

# The problem is stated first; quoted mail and disclaimers follow.
MAX_BODY_WORD_COUNT = 80
MIN_WORD_LENGTH = 3
MAX_WORD_LENGTH = 40


def compile_whole_words(pattern: str) -> re.Pattern[str]:
    return re.compile(rf"\b(?:{pattern})s?\b")


def compile_named_patterns(patterns: Mapping[str, str]) -> re.Pattern[str]:
    return compile_whole_words("|".join(f"(?P<{name}>{patterns[name]})" for name in patterns))


TOPIC_PATTERN = compile_named_patterns(vocabulary.TOPIC_PATTERNS)
SYMPTOM_PATTERN = compile_named_patterns(vocabulary.SYMPTOM_PATTERNS)
REQUEST_PATTERN = compile_whole_words(vocabulary.REQUEST_PATTERN)
WEAK_FAULT_PATTERN = compile_whole_words(vocabulary.WEAK_FAULT_PATTERN)
FAULT_PATTERN = compile_whole_words(vocabulary.FAULT_PATTERN)
STOP_WORDS = frozenset(vocabulary.STOP_WORDS.split())

SIGNATURE_PATTERN = re.compile(
    r"\n[ \t]*(?:--|(?:many |kind |best )?(?:thanks|regards|thank you|cheers)[,.!]?"
    r"|sent from my .*)[ \t]*(?:\r?\n|$)"
)
# Apostrophes, the hyphen of "E-22", and clock times.
IGNORED_TEXT_PATTERN = re.compile(r"'|(?<=[a-z])-(?=\d)|\b\d\d?(?:[:.]\d\d)? ?[ap]m\b|\b\d\d?:\d\d")
WORD_PATTERN = re.compile(r"[^\W_]+(?:\.\d+)*")
# "error 91", "e22", "0x80070057" and "8.4.1".
CODE_PATTERN = re.compile(
    r"\b(?:(?<=error )\d+|(?<=code )\d+|[a-z]{1,5}\d{2,10}|0x\w{1,16}|\d{1,5}(?:\.\d{1,5}){2,3})\b"
)


@dataclass(frozen=True, kw_only=True)
class TicketText:
    """Folded words, separated by single spaces."""

    subject: str
    body: str


def normalize_ticket_text(subject: str, body: str) -> TicketText:
    unsigned_body = SIGNATURE_PATTERN.split(fold_text(body), maxsplit=1)[0]
    return TicketText(
        subject=" ".join(split_words(fold_text(subject))),
        body=" ".join(split_words(unsigned_body)[:MAX_BODY_WORD_COUNT]),
    )


def split_words(folded_text: str) -> list[str]:
    return WORD_PATTERN.findall(IGNORED_TEXT_PATTERN.sub("", folded_text))


def is_service_request(text: TicketText) -> bool:
    """Return whether the ticket reports no fault, and so cannot be part of an outage."""
    whole_text = f"{text.subject} {text.body}"
    if FAULT_PATTERN.search(whole_text):
        return False
    if REQUEST_PATTERN.search(whole_text):
        return True
    return not (SYMPTOM_PATTERN.search(whole_text) or WEAK_FAULT_PATTERN.search(whole_text))


def weigh_terms(text: TicketText, stems: Mapping[str, str]) -> dict[str, float]:
    """Return the terms by descending weight. A word that is absent from stems is a stop word."""
    main_topic = find_main_topic(text)
    weights: dict[str, float] = {}
    for part, factor in ((text.subject, SUBJECT_FACTOR), (text.body, 1.0)):
        for term, weight in find_terms(part, main_topic, stems):
            weights[term] = max(weights.get(term, 0), weight * factor)

    length = math.sqrt(LENGTH_SMOOTHING + sum(weight**2 for weight in weights.values()))
    return {term: weights[term] / length for term in sorted(weights, key=lambda t: -weights[t])}


def find_main_topic(text: TicketText) -> str | None:
    matches = TOPIC_PATTERN.finditer(f"{text.subject} {text.body}")
    topics = (match.lastgroup for match in matches if match.lastgroup != vocabulary.GENERIC_TOPIC)
    return next(topics, vocabulary.GENERIC_TOPIC)


def find_terms(
    text: str, main_topic: str | None, stems: Mapping[str, str]
) -> Iterator[tuple[str, float]]:
    for match in TOPIC_PATTERN.finditer(text):
        weight = MAIN_TOPIC_WEIGHT if match.lastgroup == main_topic else OTHER_TOPIC_WEIGHT
        yield f"{TOPIC_PREFIX}{match.lastgroup}", weight
    for match in SYMPTOM_PATTERN.finditer(text):
        yield f"{SYMPTOM_PREFIX}{match.lastgroup}", SYMPTOM_WEIGHT
    for code in CODE_PATTERN.findall(text):
        yield code, CODE_WEIGHT
    for word in SYMPTOM_PATTERN.sub("", TOPIC_PATTERN.sub("", text)).split():
        is_meaningful = MIN_WORD_LENGTH <= len(word) <= MAX_WORD_LENGTH and word not in STOP_WORDS
        if is_meaningful and word in stems:
            yield stems[word], WORD_WEIGHT
