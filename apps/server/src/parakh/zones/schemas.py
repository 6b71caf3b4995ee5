from collections.abc import Mapping

from parakh.core.schemas import Schema
from parakh.zones.models import Zone
from parakh.zones.risk import RiskLevel, get_risk_level


class StateResponse(Schema):
    name: str
    zone: Zone


class StateListResponse(Schema):
    items: list[StateResponse]


class ZoneRiskResponse(Schema):
    zone: Zone
    report_count: int
    risk_level: RiskLevel


def describe_zone_risks(report_counts: Mapping[Zone | None, int]) -> list[ZoneRiskResponse]:
    """Describe all six zones. `report_counts` must have a count for each."""
    return [
        ZoneRiskResponse(
            zone=zone,
            report_count=report_counts[zone],
            risk_level=get_risk_level(report_counts[zone]),
        )
        for zone in Zone
    ]
