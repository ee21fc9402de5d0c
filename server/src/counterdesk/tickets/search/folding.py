"""The form in which text and queries are compared, whatever the database's locale."""

import re
import unicodedata

# Accents, and the optional vowel marks of Hebrew and Arabic. The combining marks of Japanese,
# Thai and Indic scripts distinguish words, so they stay.
ACCENT_PATTERN = re.compile("[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u065f]")
# Letters whose accent does not decompose, and the punctuation that phone keyboards substitute.
REPLACEMENTS = str.maketrans("øłđı‘’“”‐–—", "oldi''\"\"---")


def fold_text(text: str) -> str:
    if text.isascii():
        return text.lower()
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    return unicodedata.normalize("NFC", ACCENT_PATTERN.sub("", decomposed).translate(REPLACEMENTS))
