from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from parakh.core.database import DatabaseSession
from parakh.core.schemas import Schema

router = APIRouter(tags=["health"])


class HealthResponse(Schema):
    status: Literal["ok"] = "ok"


@router.get("/health")
def get_health(session: DatabaseSession) -> HealthResponse:
    """Answer 200 when the database does, and 503 otherwise."""
    session.execute(select(1))
    return HealthResponse()
