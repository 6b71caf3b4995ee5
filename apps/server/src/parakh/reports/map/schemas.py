from uuid import UUID

from pydantic import Field

from parakh.core.schemas import Schema
from parakh.zones.schemas import ZoneRiskResponse


class MarkerBounds(Schema):
    south: float
    west: float
    north: float
    east: float


class MapMarker(Schema):
    id: UUID = Field(description="The report's id, or that of any one report in a cluster.")
    lat: float
    lng: float
    city: str
    report_count: int
    bounds: MarkerBounds | None = Field(description="Encloses a cluster; null for one report.")


class ZoneMapResponse(Schema):
    zones: list[ZoneRiskResponse] = Field(description="All six zones, whatever the viewport.")
    markers: list[MapMarker]
    outside_india_count: int
