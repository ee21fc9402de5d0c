import pytest

from counterdesk.tickets.search.passages import build_passage


@pytest.mark.parametrize(
    ("text", "query", "expected_match"),
    [
        ("Straße 5, Café Nord", "cafe", "Café"),
        ("Cafe\u0301 Nord", "café", "Cafe\u0301"),
        ("😀😀 till frozen", "TILL", "till"),
        ("Die Straße ist zu", "stras", "Straß"),
        ("Die Straße ist zu", "se ist", "ße ist"),
    ],
)
def test_match_is_cut_from_the_original_text(text, query, expected_match):
    assert build_passage(text, query).match == expected_match


def test_long_lead_in_is_cut_at_a_word():
    passage = build_passage("Ever since the storm on Sunday evening the router blinks", "router")

    assert passage.before == "…Sunday evening the "
