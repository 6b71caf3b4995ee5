from typing import Annotated

from fastapi import APIRouter, Depends, Query

from parakh.alerts.filters import AlertFilter, BoundingBox
from parakh.core.database import DatabaseSession
from parakh.core.date_range import DateRangeQuery
from parakh.core.errors import InvalidInputError
from parakh.members.dependencies import CurrentMember
from parakh.reports.map import service
from parakh.reports.map.clustering import MAX_ZOOM, Viewport
from parakh.reports.map.schemas import ZoneMapResponse

router = APIRouter(tags=["reports"])

Latitude = Annotated[float, Query(ge=-90, le=90)]
Longitude = Annotated[float, Query(ge=-180, le=180)]
Zoom = Annotated[
    float | None, Query(ge=0, le=MAX_ZOOM, description="Web Mercator level, for 256-point tiles.")
]


async def _validate_viewport(
    south: Latitude = 6,
    west: Longitude = 67,
    north: Latitude = 38,
    east: Longitude = 98,
    zoom: Zoom = None,
) -> Viewport:
    """The defaults enclose India."""
    if south > north:
        message = f"south={south} is greater than north={north}."
        raise InvalidInputError("viewport_reversed", message, field="north")
    if west > east:
        message = f"west={west} is greater than east={east}."
        raise InvalidInputError("viewport_reversed", message, field="east")
    return Viewport(BoundingBox(south=south, west=west, north=north, east=east), zoom)


@router.get("/reports/map")
def get_zone_map(
    member: CurrentMember,
    date_range: DateRangeQuery,
    viewport: Annotated[Viewport, Depends(_validate_viewport)],
    session: DatabaseSession,
    hide_dismissed: Annotated[bool, Query(alias="hideDismissed")] = False,
) -> ZoneMapResponse:
    """Each zone's risk, and the viewport's reports in India as markers that do not overlap."""
    alert_filter = AlertFilter(
        brand_id=member.brand_id, date_range=date_range, hide_dismissed=hide_dismissed
    )
    return service.get_zone_map(session, alert_filter=alert_filter, viewport=viewport)
