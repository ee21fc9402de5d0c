import pytest

from counterdesk.ai.unverified_terms import find_unverified_terms


@pytest.mark.parametrize(
    ("draft", "source", "expected_terms"),
    [
        ("Wait 30 seconds.", "It is frozen.", ["30"]),
        ("Use till 5.", "Till 15 is frozen.", ["5"]),
        ("We will refund 5.", "It cost 5.50.", ["5"]),
        ("That is error E-43.", "It shows E-42.", ["E-43"]),
        (
            "See https://example.com/help.",
            "See https://example.com/helpdesk",
            ["https://example.com/help"],
        ),
        ("Open (status.example.com) now.", "It is frozen.", ["status.example.com"]),
        ("Mail billing@example.com.", "Who do I ask?", ["billing@example.com"]),
        ("It means ERR_NO_PAPER.", "It is frozen.", ["ERR_NO_PAPER"]),
        ("请检查错误代码E102并重启", "打印机坏了", ["E102"]),
        ("Dial 100, then 100 again.", "No line.", ["100"]),
    ],
)
def test_term_that_the_source_lacks_is_flagged(draft, source, expected_terms):
    assert find_unverified_terms(draft, [source]) == expected_terms


@pytest.mark.parametrize(
    ("draft", "source"),
    [
        ("That is error E42.", "it shows e-42"),
        ("We open at 10 am.", "We open at 10am"),
        ("Open https://www.example.com/.", "example.com is down"),
        ("The 1,250.00 is missing?", "We are £1,250.00 short."),
        ("Error 42 is a jam.", "エラー４２です"),
        ("1. Turn it off.\n2) Turn it on.", "It is frozen."),
        ("Try another cable, e.g. the spare, and/or the Wi-Fi.", "It is frozen."),
    ],
)
def test_supported_term_or_ordinary_text_is_not_flagged(draft, source):
    assert find_unverified_terms(draft, [source]) == []
