import pytest

from counterdesk.intake.mail.quote_folding import remove_quoted_history

ATTRIBUTION = "On Sun, 3 May 2026 at 10:15, Support <support@example.com> wrote:"
OUTLOOK_HEADERS = "From: Support\nSent: 3 May 2026 10:15\nTo: Owner\nSubject: Printer"


def fold_reply(text):
    return remove_quoted_history(text, subject="Printer", has_references=True)


@pytest.mark.parametrize(
    "history",
    [
        f"{ATTRIBUTION}\n\n> Restart it.\n>\n>> It is red.",
        "On Sun, 3 May 2026 at 10:15, Support <\nsupport@example.com> wrote:\n> Restart it.",
        "Am 03.05.2026 um 10:15 schrieb Support:\n> Restart it.",
        "Le 3 mai 2026 à 10:15, Support a écrit :\n> Restart it.",
        "2026年5月3日(日) 10:15 Support <support@example.com>:\n> Restart it.",
        f"{ATTRIBUTION}\nRestart it.",
        "> Restart it.",
        f"-----Original Message-----\n{OUTLOOK_HEADERS}\n\nRestart it.",
        f"________________________________\n{OUTLOOK_HEADERS}\n\nRestart it.",
        "Von: Support\nGesendet: 3. Mai 2026\nAn: Owner\n\nRestart it.",
        "De\u00a0: Support\nEnvoyé\u00a0: 3 mai 2026\n\nRestart it.",
        "Date: 3 May 2026\nSubject: Printer\nFrom: Support\n\nRestart it.",
    ],
)
def test_history_below_the_answer_is_folded(history):
    assert fold_reply(f"Fixed in 2026.\n\n{history}") == "Fixed in 2026."


def test_answer_below_the_quote_stays():
    assert fold_reply(f"{ATTRIBUTION}\n> Restart it.\nDone.") == "Done."


def test_signature_below_the_quote_stays():
    assert fold_reply(f"Done.\n\n{ATTRIBUTION}\n> Restart it.\n\n--\nOwner") == "Done.\n\n--\nOwner"


def test_answer_directly_above_the_attribution_stays():
    assert fold_reply(f"It failed at 09:30\n{ATTRIBUTION}\n> When?") == "It failed at 09:30"


def test_inline_answers_keep_their_questions():
    answers = f"{ATTRIBUTION}\n> Which till?\nSeven\n> Which code?\nE42"

    assert fold_reply(f"{answers}\n\n> Regards\n> Support") == answers


@pytest.mark.parametrize(
    "text",
    [
        "The screen says:\n> E42 paper jam",
        "It prints\n> E42\nand then stops.",
        f"See my answers below.\n\n{OUTLOOK_HEADERS}\n\nWhich till? Seven",
        f"Here it is.\n\n---------- Forwarded message ---------\n{OUTLOOK_HEADERS}\n\nE42",
        f"{ATTRIBUTION}\n> Nothing but a quote",
        "On Monday the vendor wrote:\nReplace the cable.",
    ],
)
def test_text_that_the_sender_means_to_show_is_not_folded(text):
    assert fold_reply(text) == text


@pytest.mark.parametrize(
    ("subject", "text"),
    [
        ("FW: Outage", f"Please check.\n\n{OUTLOOK_HEADERS}\n\nThe line is down."),
        ("Outage", f"Please check.\n\n-----Original Message-----\n{OUTLOOK_HEADERS}\n\nDown."),
        ("Contact form", "New entry\nFrom: Owner\nDate: 3 May 2026\n\nThe line is down."),
        ("Network", "I typed this\n> ping router"),
    ],
)
def test_first_mail_keeps_what_it_quotes(subject, text):
    assert remove_quoted_history(text, subject=subject, has_references=False) == text
