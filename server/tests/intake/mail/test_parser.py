import pytest

from counterdesk.core.errors import BodyTooLargeError, InvalidFieldError
from counterdesk.intake.mail.parser import parse_mail
from tests.support.intake import PHOTO, build_raw_mail


def parse_parts(headers, body=b"Text"):
    return parse_mail(headers.encode() + b"\n\n" + body)


@pytest.mark.parametrize(
    ("html", "expected_text"),
    [
        ("<style>p{}</style><p>Till&nbsp;2 is <b>do</b>wn</p><script>x</script>", "Till 2 is down"),
        ("<table><tr><td>Till</td><td>2</td></tr><tr><td>Down</td></tr></table>", "Till 2\nDown"),
        ('<a href="https://example.com/log">Log</a>', "Log <https://example.com/log>"),
        ('<a href="https://example.com/">example.com</a>', "https://example.com/"),
        ('<div style="display:none">Preview</div>Text', "Text"),
        ('<p>A</p><p style="margin-top:99999999px;padding-left:99999999px">B</p>', "A\n\nB"),
        ("Yes<blockquote>Is it on?</blockquote>", "Yes\n\n> Is it on?"),
    ],
)
def test_html_becomes_text(html, expected_text):
    mail = parse_mail(build_raw_mail(None, html=html))

    assert mail.full_text.replace("\u00a0", " ") == expected_text


def test_plain_part_is_preferred():
    assert parse_mail(build_raw_mail("It is *red*", html="It is <b>red</b>")).full_text == (
        "It is *red*"
    )


def test_html_is_kept_when_the_plain_part_is_a_stub():
    html = "The card terminal at the second till shows error E42."

    assert html in parse_mail(build_raw_mail("View online", html=html)).full_text


def test_flowed_lines_are_joined():
    mail = parse_parts("Content-Type: text/plain;\n format=flowed", b"It shows \na light.\nHelp")

    assert mail.full_text == "It shows a light.\nHelp"


@pytest.mark.parametrize(
    ("charset", "codec", "text"),
    [
        ("windows-874", "cp874", "เครื่องพิมพ์"),
        ("iso-8859-8-i", "iso-8859-8", "מדפסת"),
        ("ks_c_5601-1987", "cp949", "프린터"),
    ],
)
def test_charset_labels_of_real_clients_are_read(charset, codec, text):
    mail = parse_parts(f"Content-Type: text/plain; charset={charset}", text.encode(codec))

    assert mail.full_text == text


def test_nul_is_removed():
    mail = parse_parts("Subject: =?utf-8?q?a=00b?=", b"c\x00d")

    assert (mail.subject, mail.full_text) == ("ab", "cd")


def test_terminal_colors_are_removed():
    assert parse_parts("Subject: Log", b"\x1b[1;31mE42\x1b[0m").full_text == "E42"


@pytest.mark.parametrize("line_ending", [b"\n", b"\r\n", b"\r"])
def test_any_line_ending_is_read(line_ending):
    mail = parse_mail(line_ending.join([b"From: a@example.com", b"Subject: Till", b"", b"E42"]))

    assert (mail.sender_address, mail.subject, mail.full_text) == ("a@example.com", "Till", "E42")


def test_damaged_text_points_to_the_original():
    mail = parse_parts("From: owner@example.com\nContent-Transfer-Encoding: base64", b"Y!*~")

    assert "Open the original" in mail.full_text


def test_signature_part_is_no_attachment():
    files = [("smime.p7s", b"x", "application/pkcs7-signature"), ("a.png", PHOTO, "image/png")]

    assert [file.file_name for file in parse_mail(build_raw_mail(files=files)).files] == ["a.png"]


def test_nesting_past_the_parsers_depth_is_refused():
    levels = (f"Content-Type: multipart/mixed; boundary=b{n}x\n\n--b{n}x\n" for n in range(300))

    with pytest.raises(InvalidFieldError):
        parse_mail("".join(levels).encode())


@pytest.mark.parametrize(
    ("prefix", "repeated_bytes", "count", "limit_name"),
    [
        (b"Subject: ", b"=?", 4_001, "encoded words"),
        (b"To: ", b"a@example.com,", 40_000, "bytes of headers"),
        (b"A: b\n\n--part\nContent-Type: a/b", b";\n c=d", 100_000, "bytes of headers"),
        (b"A: b\n\n", b"--part\n\n", 20_001, "start with"),
        (b"A: b\n\n", b"\n", 2_000_001, "lines"),
    ],
)
def test_mail_that_would_exhaust_the_parser_is_refused(prefix, repeated_bytes, count, limit_name):
    with pytest.raises(BodyTooLargeError, match=limit_name):
        parse_mail(prefix + repeated_bytes * count)


@pytest.mark.parametrize(
    ("headers", "expected_sender"),
    [
        ("From: owner@example.com", ("owner@example.com", "owner@example.com")),
        ("From: Owner, Test <owner@example.com>", ("Owner, Test", "owner@example.com")),
        ("From: Shop <b&b@example.com>", ("Shop", "b&b@example.com")),
        ("From: Jö <jö@bücher.example>", ("Jö", "jö@bücher.example")),
        ("From: no-reply@example.com\nReply-To: A <a@example.net>", ("A", "a@example.net")),
        ("From: A <a@example.com>\nReply-To: b@example.net", ("A", "a@example.com")),
    ],
)
def test_sender_is_the_person_to_answer(headers, expected_sender):
    mail = parse_parts(headers)

    assert (mail.sender_name, mail.sender_address) == expected_sender


@pytest.mark.parametrize(
    ("header", "is_machine_sent"),
    [
        ("Auto-Submitted: auto-replied (vacation)", True),
        ("X-Autoreply: yes", True),
        ("X-Apple-Action: VACATION", True),
        ("Return-path: <>", True),
        ("Precedence: auto_reply", True),
        ("Auto-Submitted: no", False),
        ("Precedence: list", False),
        ("X-Auto-Response-Suppress: All", False),
        ("Subject: Out of office message does not work", False),
    ],
)
def test_machine_mail_is_recognized(header, is_machine_sent):
    assert parse_parts(header).is_machine_sent is is_machine_sent


def test_free_text_bounce_is_a_delivery_report():
    body = b"Sorry, I give up.\n550 5.2.2 Mailbox full\n\n--- Copy\nMessage-ID: <1@example.com>"

    report = parse_parts("From: MAILER-DAEMON@example.com", body).delivery_report

    assert (report.action, report.status_code, report.reported_message_id) == (
        "failed",
        "5.2.2",
        "1@example.com",
    )


def test_free_text_delay_notice_is_no_failure():
    mail = parse_parts("From: MAILER-DAEMON@example.com", b"It has not yet been delivered.")

    assert mail.delivery_report.action == "delayed"


def test_bounce_that_a_person_forwards_is_a_request():
    headers = "From: owner@example.com\nContent-Type: multipart/mixed; boundary=part"
    body = b"--part\nContent-Type: message/delivery-status\n\nAction: failed\n--part--"

    mail = parse_parts(headers, body)

    assert mail.delivery_report is None
