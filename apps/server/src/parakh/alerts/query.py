"""Reads an `AlertFilter` from the query string of GET /alerts."""

from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query

from parakh.alerts.filters import AlertFilter, BoundingBox
from parakh.alerts.models import AlertStatus
from parakh.core.date_range import DateRange, create_ordered_range
from parakh.core.errors import InvalidInputError
from parakh.core.schemas import MAX_YEAR, MIN_YEAR, CalendarDate
from parakh.members.dependencies import CurrentMember
from parakh.zones.models import Zone

Latitude = Annotated[float | None, Query(ge=-90, le=90)]
Longitude = Annotated[float | None, Query(ge=-180, le=180)]


async def _read_date_range(
    first_day: Annotated[CalendarDate | None, Query(alias="from")] = None,
    last_day: Annotated[CalendarDate | None, Query(alias="to")] = None,
) -> DateRange | None:
    if first_day is None and last_day is None:
        return None
    return create_ordered_range(
        first_day or date(MIN_YEAR, 1, 1), last_day or date(MAX_YEAR, 12, 31)
    )


async def _read_bounding_box(
    south: Latitude = None, west: Longitude = None, north: Latitude = None, east: Longitude = None
) -> BoundingBox | None:
    if south is None and west is None and north is None and east is None:
        return None
    if south is None or west is None or north is None or east is None:
        message = "south, west, north and east must be given together."
        raise InvalidInputError("bounding_box_incomplete", message)
    return BoundingBox(south=south, west=west, north=north, east=east)


async def _read_alert_filter(
    member: CurrentMember,
    date_range: Annotated[DateRange | None, Depends(_read_date_range)],
    bounding_box: Annotated[BoundingBox | None, Depends(_read_bounding_box)],
    statuses: Annotated[list[AlertStatus], Query(alias="status", default_factory=list)],
    zones: Annotated[list[Zone], Query(alias="zone", default_factory=list)],
    outside_india: Annotated[
        bool, Query(alias="outsideIndia", description="Acts as one more value of `zone`.")
    ] = False,
    hide_dismissed: Annotated[bool, Query(alias="hideDismissed")] = False,
    consumer_id: Annotated[UUID | None, Query(alias="consumerId")] = None,
) -> AlertFilter:
    return AlertFilter(
        brand_id=member.brand_id,
        date_range=date_range,
        hide_dismissed=hide_dismissed,
        statuses=statuses,
        zones=[*zones, None] if outside_india else zones,
        bounding_box=bounding_box,
        consumer_id=consumer_id,
    )


AlertFilterQuery = Annotated[AlertFilter, Depends(_read_alert_filter)]
