from contextlib import suppress

from hypothesis import given, settings
from hypothesis import strategies as st

from counterdesk.attachments.incoming_files import build_attachment
from counterdesk.core.errors import DomainError
from counterdesk.intake.mail.parser import parse_mail
from counterdesk.intake.mail.quote_folding import remove_quoted_history
from counterdesk.intake.mail.rules import build_message_content, get_ticket_subject
from tests.support.intake import PHOTO, build_raw_bounce, build_raw_mail

repeatable = settings(derandomize=True, database=None, deadline=None, max_examples=200)

VALID_MAILS = [
    build_raw_mail("Tëxt", files=[("ä.png", PHOTO, "image/png")], in_reply_to="<1@example.com>"),
    build_raw_mail(None, html='<ol><li><a href="https://example.com">a</a><blockquote>b'),
    build_raw_bounce("<1@example.com>"),
]
HISTORY_LINES = [
    "",
    "> quoted",
    "On 3 May 2026 at 10:15, Support <support@example.com> wrote:",
    "-----Original Message-----",
    "From: Support",
    "Sent: 3 May 2026",
    "--",
]
HTML_FRAGMENTS = [
    *(f"<{tag}>" for tag in ["a", "blockquote", "li", "ol", "pre", "table", "td", "tr", "svg"]),
    *(f"</{tag}>" for tag in ["a", "blockquote", "html", "ol", "table", "td"]),
    *["<!--", "<?xml ", "&#0;", "&#xD800;", '<p style="white-space:pre">', "<p hidden>"],
]

words = st.text(st.characters(categories=["L", "N"]), min_size=1, max_size=12)
sentences = st.lists(words, min_size=1, max_size=8).map(" ".join)
history_lines = st.lists(st.sampled_from(HISTORY_LINES) | sentences, max_size=15)


@st.composite
def corrupt_mails(draw):
    raw_mail = bytearray(draw(st.sampled_from(VALID_MAILS)))
    for _ in range(draw(st.integers(1, 6))):
        start = draw(st.integers(0, len(raw_mail)))
        raw_mail[start : start + draw(st.integers(0, 20))] = draw(st.binary(max_size=20))
    return bytes(raw_mail)


def assert_storable(mail):
    content = build_message_content(mail, opens_ticket=True)
    attachments = [build_attachment(file, position=0, uploader_id=None) for file in mail.files]
    report = mail.delivery_report
    texts = [
        *(content.body, content.full_text, get_ticket_subject(mail)),
        *(mail.sender_name, mail.sender_address, report and report.diagnostic),
        *mail.recipient_addresses,
        *(attachment.file_name for attachment in attachments),
    ]
    assert b"\x00" not in "".join(filter(None, texts)).encode()
    assert 1 <= len(content.body) <= 10_000
    assert 1 <= len(get_ticket_subject(mail)) <= 200


@repeatable
@given(st.binary(max_size=300) | corrupt_mails())
def test_any_bytes_are_storable_or_refused_with_a_reason(raw_mail):
    with suppress(DomainError):
        assert_storable(parse_mail(raw_mail))


@repeatable
@given(st.lists(st.sampled_from(HTML_FRAGMENTS) | st.text(max_size=8), max_size=20))
def test_any_html_is_storable(fragments):
    raw_mail = b"Content-Type: text/html; charset=utf-8\n\n" + "".join(fragments).encode()

    assert_storable(parse_mail(raw_mail))


@repeatable
@given(subject=sentences, text=sentences, content=st.binary(max_size=200))
def test_well_formed_mail_round_trips(subject, text, content):
    mail = parse_mail(build_raw_mail(text, subject=subject, files=[("a", content, "image/png")]))

    assert (mail.subject, mail.full_text, mail.files[0].content.read()) == (subject, text, content)


@repeatable
@given(answer=sentences, history=history_lines)
def test_folding_never_hides_the_opening_paragraph(answer, history):
    text = "\n".join([answer, "", *history])

    assert remove_quoted_history(text, subject="Re: A", has_references=True).startswith(answer)


@repeatable
@given(st.lists(st.tuples(sentences, sentences), min_size=1, max_size=5))
def test_folding_never_hides_an_inline_answer(exchanges):
    lines = [HISTORY_LINES[2], *(f"> {question}\n{answer}" for question, answer in exchanges)]

    visible_text = remove_quoted_history("\n".join(lines), subject="Re: A", has_references=True)

    assert all(answer in visible_text.split("\n") for _, answer in exchanges)
