from uuid import uuid4

from counterdesk.related_tickets.rules import Candidate, select_related_ids


def build_candidate(similarity, **term_weights):
    return Candidate(ticket_id=uuid4(), similarity=similarity, term_weights=term_weights)


def test_weak_match_that_resembles_a_strong_match_is_kept():
    strong_match = build_candidate(0.5, declined=0.7, host=0.7)
    weak_match = build_candidate(0.3, host=0.7)

    related_ids = select_related_ids([strong_match, weak_match])

    assert related_ids == [strong_match.ticket_id, weak_match.ticket_id]


def test_weak_match_that_resembles_no_strong_match_is_dropped():
    strong_match = build_candidate(0.5, declined=0.7)
    weak_match = build_candidate(0.3, battery=0.7)

    assert select_related_ids([strong_match, weak_match]) == [strong_match.ticket_id]


def test_weak_matches_do_not_support_each_other():
    weak_matches = [build_candidate(0.3, host=0.7), build_candidate(0.3, host=0.7)]

    assert select_related_ids(weak_matches) == []
