"""Finds one hotspot, usually without clustering the whole country."""

from uuid import UUID

import numpy as np
from sqlalchemy.orm import Session

from parakh.alerts.models import CounterfeitReport
from parakh.core.database import get_brand_record
from parakh.core.date_range import DateRange
from parakh.core.errors import NotFoundError
from parakh.hotspots.clustering import LINK_DISTANCE_KM
from parakh.hotspots.detection import Hotspot
from parakh.hotspots.geometry import LatitudeBand, Points, find_nearest, to_points
from parakh.hotspots.period import PeriodHotspots

BAND_MARGIN_KM = 150
"""Covers a metropolitan region, so that most hotspots take one load."""

# A hotspot competes for an earlier report with every hotspot that is one link from that report.
_INFLUENCE_DISTANCE_KM = 2 * LINK_DISTANCE_KM


def find_hotspot(
    session: Session, *, brand_id: UUID, hotspot_id: UUID, period: DateRange
) -> tuple[PeriodHotspots, Hotspot]:
    """Return the hotspot at the location of the report `hotspot_id`.

    A hotspot's id changes when its earliest report is dismissed or leaves the period. Going by
    the location keeps an open screen and a sent notification valid.
    """
    report = get_brand_record(session, CounterfeitReport, brand_id=brand_id, record_id=hotspot_id)
    point = to_points(report.lat, report.lng)
    band = LatitudeBand(report.lat, BAND_MARGIN_KM)
    period_hotspots = PeriodHotspots(session, brand_id=brand_id, period=period, band=band)
    hotspot = period_hotspots.detection.find_hotspot(point)
    points = np.vstack([point, period_hotspots.points[hotspot.indexes]]) if hotspot else point
    if _is_near_truncated_component(points, period_hotspots, band):
        # A band wide enough for a chain of towns would hold much of the country anyway.
        period_hotspots = PeriodHotspots(session, brand_id=brand_id, period=period)
        hotspot = period_hotspots.detection.find_hotspot(point)

    if hotspot is None:
        raise NotFoundError("Hotspot", hotspot_id)
    return period_hotspots, hotspot


def list_report_ids(
    session: Session, *, brand_id: UUID, hotspot_id: UUID, period: DateRange
) -> list[UUID]:
    period_hotspots, hotspot = find_hotspot(
        session, brand_id=brand_id, hotspot_id=hotspot_id, period=period
    )
    return period_hotspots.get_report_ids(hotspot)


def _is_near_truncated_component(
    points: Points, period_hotspots: PeriodHotspots, band: LatitudeBand
) -> bool:
    """Tell whether reports outside `band` could change the result at `points`."""
    is_at_edge = (
        band.get_edge_distances(period_hotspots.reports.latitudes) <= _INFLUENCE_DISTANCE_KM
    )
    truncated = period_hotspots.detection.expand_to_components(np.flatnonzero(is_at_edge))
    nearest = find_nearest(points, targets=truncated, max_distance_km=_INFLUENCE_DISTANCE_KM)
    return bool((nearest >= 0).any())
