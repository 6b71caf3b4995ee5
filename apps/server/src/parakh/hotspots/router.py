from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import select

from parakh.alerts.filters import match_alert_ids
from parakh.alerts.models import CounterfeitReport
from parakh.alerts.schemas import AlertResponse
from parakh.alerts.service import fetch_alert_page
from parakh.core.database import DatabaseSession, get_brand_record
from parakh.core.date_range import DateRangeQuery
from parakh.core.pagination import MAX_PAGE_SIZE, Page, PageQuery
from parakh.hotspots import checks, detail, lookup, service
from parakh.hotspots.schemas import (
    AlertChecksResponse,
    HotspotDetailResponse,
    HotspotPage,
    HotspotStatusInput,
    HotspotStatusResponse,
)
from parakh.members.dependencies import CurrentAdmin, CurrentMember

router = APIRouter(tags=["hotspots"])


@router.get("/hotspots")
def list_hotspots(
    member: CurrentMember,
    period: DateRangeQuery,
    session: DatabaseSession,
    cursor: Annotated[str | None, Query(pattern=service.CURSOR_PATTERN)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = MAX_PAGE_SIZE,
) -> HotspotPage:
    """List the period's hotspots, by descending reporter count and then report count."""
    return service.list_hotspots(
        session, brand_id=member.brand_id, period=period, cursor=cursor, limit=limit
    )


@router.get("/hotspots/{hotspot_id}")
def get_hotspot(
    hotspot_id: UUID, member: CurrentMember, period: DateRangeQuery, session: DatabaseSession
) -> HotspotDetailResponse:
    """The id of any report in the hotspot, or within 5 km of it, also addresses it."""
    return detail.get_hotspot_detail(
        session, brand_id=member.brand_id, hotspot_id=hotspot_id, period=period
    )


@router.get("/hotspots/{hotspot_id}/alerts", tags=["alerts"])
def list_hotspot_alerts(
    hotspot_id: UUID,
    member: CurrentMember,
    period: DateRangeQuery,
    page: PageQuery,
    session: DatabaseSession,
) -> Page[AlertResponse]:
    report_ids = lookup.list_report_ids(
        session, brand_id=member.brand_id, hotspot_id=hotspot_id, period=period
    )
    statement = select(CounterfeitReport).where(match_alert_ids(report_ids))
    return fetch_alert_page(session, statement, member=member, page=page)


@router.post("/hotspots/{hotspot_id}/status")
def set_hotspot_status(
    hotspot_id: UUID,
    body: HotspotStatusInput,
    admin: CurrentAdmin,
    period: DateRangeQuery,
    session: DatabaseSession,
) -> HotspotStatusResponse:
    """Set the status of all the hotspot's reports, and add the note to each one's history."""
    report_count = service.set_status(
        session, author=admin, hotspot_id=hotspot_id, period=period, change=body
    )
    return HotspotStatusResponse(report_count=report_count)


@router.get("/alerts/{alert_id}/checks")
def list_alert_checks(
    alert_id: UUID, member: CurrentMember, session: DatabaseSession
) -> AlertChecksResponse:
    report = get_brand_record(
        session, CounterfeitReport, brand_id=member.brand_id, record_id=alert_id
    )
    return AlertChecksResponse(items=checks.run_checks(session, report=report))
