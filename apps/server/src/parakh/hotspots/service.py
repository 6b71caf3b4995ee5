from heapq import nsmallest
from uuid import UUID

from sqlalchemy.orm import Session

from parakh.alerts.service import update_alerts
from parakh.core.date_range import DateRange
from parakh.core.errors import ConflictError
from parakh.files import catalog
from parakh.hotspots.detection import Hotspot
from parakh.hotspots.geometry import get_centre, get_distances, to_points
from parakh.hotspots.lookup import list_report_ids
from parakh.hotspots.period import PeriodHotspots
from parakh.hotspots.rising import measure_activity
from parakh.hotspots.schemas import HotspotPage, HotspotResponse, HotspotStatusInput
from parakh.hotspots.value_counts import count_top_values
from parakh.members.models import Member

CURSOR_PATTERN = r"^[0-9]{1,9}_[0-9]{1,9}_[0-9a-f-]{36}$"

RankKey = tuple[int, int, str]


def list_hotspots(
    session: Session, *, brand_id: UUID, period: DateRange, cursor: str | None, limit: int
) -> HotspotPage:
    """Rank by people before reports, so that one persistent reporter cannot lift a hotspot."""
    period_hotspots = PeriodHotspots(session, brand_id=brand_id, period=period)
    hotspots = {
        (-hotspot.reporter_count, -len(hotspot.indexes), period_hotspots.get_id(hotspot)): hotspot
        for hotspot in period_hotspots.detection.hotspots
    }
    position = _decode_cursor(cursor) if cursor else None
    keys = nsmallest(limit + 1, (key for key in hotspots if not position or key > position))
    return HotspotPage(
        items=describe_hotspots(session, period_hotspots, [hotspots[key] for key in keys[:limit]]),
        next_cursor=_encode_cursor(keys[limit - 1]) if len(keys) > limit else None,
        total_count=len(hotspots),
    )


def describe_hotspots(
    session: Session, period_hotspots: PeriodHotspots, hotspots: list[Hotspot]
) -> list[HotspotResponse]:
    items = [_describe_hotspot(period_hotspots, hotspot) for hotspot in hotspots]
    skus = [item.top_product for item in items if item.top_product]
    names = catalog.find_product_names(session, brand_id=period_hotspots.brand_id, skus=skus)
    for item in items:
        item.top_product = item.top_product and names.get(item.top_product, item.top_product)
    return items


def set_status(
    session: Session,
    *,
    author: Member,
    hotspot_id: UUID,
    period: DateRange,
    change: HotspotStatusInput,
) -> int:
    """Apply `change` to every report of the hotspot, and return their number."""
    report_ids = list_report_ids(
        session, brand_id=author.brand_id, hotspot_id=hotspot_id, period=period
    )
    if change.expected_report_count not in (None, len(report_ids)):
        message = (
            f"The hotspot has {len(report_ids)} reports, "
            f"not expectedReportCount={change.expected_report_count}."
        )
        raise ConflictError("hotspot_changed", message)
    update_alerts(
        session, author=author, alert_ids=report_ids, status=change.status, note=change.note
    )
    return len(report_ids)


def _describe_hotspot(period_hotspots: PeriodHotspots, hotspot: Hotspot) -> HotspotResponse:
    points = period_hotspots.points[hotspot.indexes]
    lat, lng = get_centre(points)
    city, state, zone = period_hotspots.get_location(hotspot)
    top_skus = count_top_values(period_hotspots.reports.skus[hotspot.indexes], limit=1)
    return HotspotResponse(
        id=UUID(period_hotspots.get_id(hotspot)),
        city=city,
        state=state,
        zone=zone,
        lat=round(lat, 6),
        lng=round(lng, 6),
        radius_km=round(get_distances(points, to_points(lat, lng)).max(), 2),
        report_count=len(points),
        reporter_count=hotspot.reporter_count,
        is_increasing=measure_activity(period_hotspots.get_ages(hotspot)).is_increasing,
        top_product=top_skus[0].value if top_skus else None,
    )


def _encode_cursor(key: RankKey) -> str:
    return f"{-key[0]}_{-key[1]}_{key[2]}"


def _decode_cursor(cursor: str) -> RankKey:
    reporter_count, report_count, hotspot_id = cursor.split("_")
    return -int(reporter_count), -int(report_count), hotspot_id
