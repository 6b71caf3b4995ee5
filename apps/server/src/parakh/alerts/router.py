from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import StreamingResponse
from sqlalchemy.orm import Session

from parakh.alerts import read_state, service
from parakh.alerts.filters import select_alerts
from parakh.alerts.models import CounterfeitReport
from parakh.alerts.photos import PhotoVariant, build_photo_path
from parakh.alerts.query import AlertFilterQuery
from parakh.alerts.schemas import (
    AlertDetailResponse,
    AlertResponse,
    AlertUpdateInput,
    UnreadAlertCount,
)
from parakh.alerts.search import build_search_condition
from parakh.core.database import DatabaseSession, get_brand_record
from parakh.core.downloads import create_file_response, describe_file_response
from parakh.core.errors import NotFoundError
from parakh.core.pagination import Page, PageQuery
from parakh.core.schemas import SearchText
from parakh.core.storage import open_object
from parakh.members.dependencies import CurrentMember, require_admin
from parakh.members.models import Member

router = APIRouter(prefix="/alerts", tags=["alerts"])


@router.get("")
def list_alerts(
    member: CurrentMember,
    alert_filter: AlertFilterQuery,
    page: PageQuery,
    session: DatabaseSession,
    unread: bool | None = None,
    search: Annotated[
        SearchText | None,
        Query(description="Words of a product name, SKU, batch, city, state, shop or description."),
    ] = None,
) -> Page[AlertResponse]:
    """List alerts, newest first. `status` and `zone` can be repeated."""
    statement = select_alerts(alert_filter)
    if search:
        is_match = build_search_condition(session, brand_id=member.brand_id, text=search)
        statement = statement.where(is_match)
    if unread is not None:
        is_unread = read_state.build_unread_condition(session, member=member)
        statement = statement.where(is_unread if unread else ~is_unread)
    return service.fetch_alert_page(session, statement, member=member, page=page)


@router.get("/unread-count")
def get_unread_alert_count(member: CurrentMember, session: DatabaseSession) -> UnreadAlertCount:
    count = read_state.count_unread_alerts(session, member=member)
    return UnreadAlertCount(unread_alert_count=count)


@router.post("/mark-all-read", status_code=204)
def mark_all_alerts_read(member: CurrentMember, session: DatabaseSession) -> None:
    read_state.mark_all_read(session, member=member)


@router.get("/{alert_id}")
def get_alert(
    alert_id: UUID, member: CurrentMember, session: DatabaseSession
) -> AlertDetailResponse:
    return service.get_alert_detail(session, member=member, alert_id=alert_id)


@router.patch("/{alert_id}")
def update_alert(
    alert_id: UUID, body: AlertUpdateInput, member: CurrentMember, session: DatabaseSession
) -> AlertDetailResponse:
    """Change an alert. An analyst may set only `read`."""
    get_brand_record(session, CounterfeitReport, brand_id=member.brand_id, record_id=alert_id)
    if body.status or body.note:
        require_admin(member)
        service.update_alerts(
            session, author=member, alert_ids=[alert_id], status=body.status, note=body.note
        )
    if body.read is not None:
        read_state.set_read_state(session, member=member, alert_id=alert_id, is_read=body.read)
    return service.get_alert_detail(session, member=member, alert_id=alert_id)


@router.get("/{alert_id}/photo", **describe_file_response("image/jpeg"))
def get_alert_photo(
    alert_id: UUID, member: CurrentMember, session: DatabaseSession
) -> StreamingResponse:
    """Return the photo, re-encoded without metadata, at most 1280 pixels on a side."""
    return _create_photo_response(session, member, alert_id, PhotoVariant.DISPLAY)


@router.get("/{alert_id}/thumbnail", **describe_file_response("image/jpeg"))
def get_alert_thumbnail(
    alert_id: UUID, member: CurrentMember, session: DatabaseSession
) -> StreamingResponse:
    """Return the photo, re-encoded without metadata, at most 240 pixels on a side."""
    return _create_photo_response(session, member, alert_id, PhotoVariant.THUMBNAIL)


def _create_photo_response(
    session: Session, member: Member, alert_id: UUID, variant: PhotoVariant
) -> StreamingResponse:
    report = get_brand_record(
        session, CounterfeitReport, brand_id=member.brand_id, record_id=alert_id
    )
    if report.photo_sha256 is None:
        raise NotFoundError("The photo of CounterfeitReport", alert_id)
    return create_file_response(
        open_object(build_photo_path(report, variant)),
        media_type="image/jpeg",
        cache_control="private, max-age=86400, immutable",
    )
