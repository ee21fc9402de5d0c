from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from counterdesk.core.dependencies import DatabaseSession
from counterdesk.core.schemas import ResponseSchema

router = APIRouter(prefix="/health", tags=["health"])


class HealthResponse(ResponseSchema):
    status: Literal["ok"] = "ok"


@router.get("/live")
async def get_liveness() -> HealthResponse:
    return HealthResponse()


@router.get("/ready")
async def get_readiness(session: DatabaseSession) -> HealthResponse:
    """Ready when PostgreSQL answers. The API keeps serving without Redis."""
    await session.execute(select(1))
    return HealthResponse()
