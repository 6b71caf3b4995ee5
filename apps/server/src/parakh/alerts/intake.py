"""Stores the reports that the consumer service sends."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from parakh.alerts.models import CounterfeitReport
from parakh.alerts.photos import Photo, decode_photo, store_photo
from parakh.alerts.reporters import find_reporter_id
from parakh.alerts.schemas import CounterfeitReportInput
from parakh.core.clock import get_current_time
from parakh.core.errors import InvalidInputError
from parakh.core.events import EventType, publish_event
from parakh.core.images import ImageErrorCode, InvalidImageError
from parakh.zones.locations import locate_point

# Consumers' phones have wrong clocks and time zones.
MAX_CLOCK_SKEW = timedelta(hours=24)

_INSERT_UNLESS_REPEATED = (
    insert(CounterfeitReport)
    .on_conflict_do_nothing(index_elements=["brand_id", "external_id"])
    .returning(CounterfeitReport)
)


def receive_report(
    session: Session, *, brand_id: UUID, body: CounterfeitReportInput
) -> tuple[CounterfeitReport, bool]:
    """Return the report with `body.external_id`, and whether this call created it."""
    reported_at = _resolve_report_time(body.reported_at)
    location = locate_point(lat=body.lat, lng=body.lng, city=body.city, state=body.state)
    photo, photo_error = _try_decode_photo(body.photo_base64)
    consumer_id = (
        find_reporter_id(session, brand_id=brand_id, consumer_external_id=body.consumer_external_id)
        if body.consumer_external_id
        else None
    )

    # A concurrent retry waits here for the first request's commit, then inserts nothing.
    report = session.scalar(
        _INSERT_UNLESS_REPEATED,
        {
            "brand_id": brand_id,
            "external_id": body.external_id,
            "product_sku": body.product_sku,
            "batch": body.batch,
            "shop_name": body.shop_name,
            "description": body.description,
            "consumer_id": consumer_id,
            "consumer_external_id": None if consumer_id else body.consumer_external_id,
            "lat": body.lat,
            "lng": body.lng,
            "city": location.city,
            "state": location.state,
            "zone": location.zone,
            "photo_error": photo_error,
            "reported_at": reported_at,
        },
    )
    if report is None:
        existing = select(CounterfeitReport).filter_by(
            brand_id=brand_id, external_id=body.external_id
        )
        return session.scalars(existing).one(), False

    if photo:
        store_photo(session, report=report, photo=photo)
    publish_event(session, EventType.ALERT_CREATED, brand_id=brand_id, record_id=report.id)
    return report, True


def _resolve_report_time(reported_at: datetime | None) -> datetime:
    now = get_current_time()
    if reported_at is None:
        return now
    if reported_at > now + MAX_CLOCK_SKEW:
        message = f"reportedAt={reported_at.isoformat()} is more than 24 hours in the future."
        raise InvalidInputError("reported_at_in_future", message, field="reportedAt")
    return min(reported_at, now)


def _try_decode_photo(photo_base64: str | None) -> tuple[Photo | None, ImageErrorCode | None]:
    try:
        return (decode_photo(photo_base64) if photo_base64 else None), None
    except InvalidImageError as error:
        return None, error.code
