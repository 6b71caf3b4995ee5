from fastapi import APIRouter

from parakh.core.database import DatabaseSession
from parakh.dashboard import service
from parakh.dashboard.schemas import DashboardResponse
from parakh.members.dependencies import CurrentMember

router = APIRouter(tags=["dashboard"])


@router.get("/dashboard")
def get_dashboard(member: CurrentMember, session: DatabaseSession) -> DashboardResponse:
    return service.get_dashboard(session, member=member)
