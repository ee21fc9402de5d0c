"""The shape of the files in data/."""

from datetime import timedelta
from functools import cache
from pathlib import Path
from typing import Annotated

import yaml
from pydantic import BaseModel, BeforeValidator, ConfigDict

from counterdesk.models.saved_reply import SavedReplyScope
from counterdesk.models.staff import StaffRole
from counterdesk.models.store import RequesterKind
from counterdesk.models.ticket import TicketChannel, TicketPriority, TicketStatus

DATA_DIRECTORY = Path(__file__).parent / "data"
DURATION_UNITS = {"m": timedelta(minutes=1), "h": timedelta(hours=1), "d": timedelta(days=1)}


def parse_duration(text: str) -> timedelta:
    """Parse a duration such as 25m, 3h or 2d."""
    return int(text[:-1]) * DURATION_UNITS[text[-1]]


Duration = Annotated[timedelta, BeforeValidator(parse_duration)]


class DemoSchema(BaseModel):
    model_config = ConfigDict(extra="forbid")


class DemoRequester(DemoSchema):
    name: str
    kind: RequesterKind
    contact: str


class DemoStore(DemoSchema):
    name: str
    inbound_address: str
    has_webhook: bool = False
    note: str = ""
    requesters: dict[str, DemoRequester] = {}


class DemoLogin(DemoSchema):
    email: str
    name: str
    description: str
    role: StaffRole | None = None
    stores: list[str] = []


class DemoSavedView(DemoSchema):
    name: str
    owners: list[str]
    stores: list[str] = []
    statuses: list[TicketStatus] = []
    priorities: list[TicketPriority] = []
    assignee: str = "anyone"


class DemoSavedReply(DemoSchema):
    author: str
    scope: SavedReplyScope
    title: str
    body: str


class DemoCompany(DemoSchema):
    stores: dict[str, DemoStore]
    logins: dict[str, DemoLogin]
    saved_views: list[DemoSavedView]
    saved_replies: list[DemoSavedReply]


class RequesterStep(DemoSchema):
    after: Duration
    message: str


class StaffStep(DemoSchema):
    after: Duration
    by: str
    take: bool = False
    assign: str | None = None
    reply: str | None = None
    note: str | None = None
    status: TicketStatus | None = None
    ai_assisted: bool = False
    delivery_error: str | None = None


class DemoTicket(DemoSchema):
    requester: str
    # How long before loading the ticket was opened. Each step's `after` counts from the previous.
    opened: Duration
    subject: str
    body: str
    priority: TicketPriority = TicketPriority.NORMAL
    channel: TicketChannel = TicketChannel.EMAIL
    files: list[str] = []
    # Without it, every colleague has read the whole thread.
    unread: bool = False
    steps: list[RequesterStep | StaffStep] = []


def get_demo_intake_key(store_key: str) -> str:
    return f"demo-{store_key}"


@cache
def read_company() -> DemoCompany:
    return DemoCompany.model_validate(
        yaml.safe_load((DATA_DIRECTORY / "company.yaml").read_bytes())
    )


def read_tickets() -> list[DemoTicket]:
    return [
        DemoTicket.model_validate(ticket)
        for path in sorted(DATA_DIRECTORY.glob("tickets/*.yaml"))
        for ticket in yaml.safe_load(path.read_bytes())
    ]
