"""Requests and mails as a store sends them."""

import json
import uuid
from email.message import EmailMessage
from email.policy import SMTP

PHOTO = b"\x89PNG\r\n\x1a\n photo bytes"


def get_intake_headers(store):
    return {"Authorization": f"Bearer {store.intake_key}"}


def build_request(**fields):
    return {
        "requester": {"name": "Test Owner", "contact": "owner@example.com", "kind": "owner"},
        "subject": "Printer offline",
        "body": "The receipt printer shows a red light.",
        **fields,
    }


async def post_request(client, store, **fields):
    return await client.post(
        "/intake", json=build_request(**fields), headers=get_intake_headers(store)
    )


async def post_request_with_files(client, store, files, **fields):
    return await client.post(
        "/intake",
        data={"payload": json.dumps(build_request(**fields))},
        files=[("files", file) for file in files],
        headers=get_intake_headers(store),
    )


def build_raw_mail(text="The printer shows a red light.", *, html=None, files=(), **headers):
    """Header names are in snake case, `sender` stands for From, and None omits a header."""
    mail = EmailMessage()
    defaults = {
        "from": headers.pop("sender", "Test Owner <owner@example.com>"),
        "to": "support@example.com",
        "subject": "Printer offline",
        "message_id": f"<{uuid.uuid4().hex}@example.com>",
    }
    for name, value in (defaults | headers).items():
        if value is not None:
            mail[name.replace("_", "-").title()] = value
    if text is not None:
        mail.set_content(text)
    if html is not None:
        mail.add_alternative(html, subtype="html")
    for file_name, content, content_type in files:
        main_type, subtype = content_type.split("/")
        mail.add_attachment(content, maintype=main_type, subtype=subtype, filename=file_name)
    return mail.as_bytes(policy=SMTP.clone(max_line_length=998))


def build_raw_bounce(message_id, *, action="failed", status="5.1.1", references=""):
    return f"""\
From: Mail Delivery System <MAILER-DAEMON@mx.example.com>
To: support@example.com
Subject: Undelivered Mail Returned to Sender
Message-ID: <{uuid.uuid4().hex}@mx.example.com>
Content-Type: multipart/report; report-type=delivery-status; boundary=part

--part
Content-Type: text/plain

Your message could not be delivered.
--part
Content-Type: message/delivery-status

Reporting-MTA: dns; mx.example.com

Final-Recipient: rfc822; owner@example.com
Action: {action}
Status: {status}
Diagnostic-Code: smtp; 550 {status} User
 unknown
--part
Content-Type: text/rfc822-headers

References: {references}
Message-ID: {message_id}
--part--
""".encode()


def get_reply_message_id(reply):
    return f"<reply.{uuid.UUID(reply['id']).hex}@example.com>"


async def post_mail(client, store, raw_mail):
    headers = get_intake_headers(store) | {"Content-Type": "message/rfc822"}
    return await client.post("/intake/email", content=raw_mail, headers=headers)


async def upload_file(client, file_name="photo.png", content=PHOTO, content_type="image/png"):
    return await client.post("/attachments", files={"file": (file_name, content, content_type)})


async def get_newest_message(staff_client, intake_response):
    ticket_id = intake_response.raise_for_status().json()["ticketId"]
    response = await staff_client.get(f"/tickets/{ticket_id}/messages")
    return response.raise_for_status().json()["items"][0]


def list_stored_files(settings):
    return [path for path in settings.attachment_directory.rglob("*") if path.is_file()]
