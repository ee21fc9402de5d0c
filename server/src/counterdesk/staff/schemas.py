from uuid import UUID

from counterdesk.core.schemas import ResponseSchema
from counterdesk.models.staff import StaffRole


class StaffMember(ResponseSchema):
    id: UUID
    name: str
    role: StaffRole


class StoreSummary(ResponseSchema):
    id: UUID
    name: str
    active: bool


class Features(ResponseSchema):
    """Which optional services the server is configured with."""

    push: bool
    ai: bool


class Me(StaffMember):
    email: str
    stores: list[StoreSummary]
    features: Features
