from fastapi import APIRouter

from parakh.members.dependencies import CurrentMember
from parakh.zones.schemas import StateListResponse
from parakh.zones.states import STATES

router = APIRouter(tags=["zones"])


@router.get("/zones/states")
def list_states(_: CurrentMember) -> StateListResponse:
    """India's states and union territories in alphabetical order, each with its zone."""
    return StateListResponse.model_validate({"items": STATES})
