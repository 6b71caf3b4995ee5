"""An offer's lifecycle, from draft to withdrawal."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from parakh.core.clock import get_current_time
from parakh.core.database import get_brand_record
from parakh.core.errors import ConflictError, InvalidInputError
from parakh.core.events import EventType, publish_event
from parakh.offers.images import lock_image
from parakh.offers.models import Offer, OfferStatus
from parakh.offers.schemas import NewOfferInput, OfferInput


def create_offer(session: Session, *, brand_id: UUID, content: NewOfferInput) -> Offer:
    """Create a draft, or update the offer that has `content.client_id`."""
    _lock_content_image(session, brand_id, content)
    statement = insert(Offer).values(brand_id=brand_id, **content.model_dump())
    if offer_id := session.scalar(statement.on_conflict_do_nothing().returning(Offer.id)):
        return _save_offer(session, session.get_one(Offer, offer_id))
    existing_id = session.scalars(
        select(Offer.id).filter_by(brand_id=brand_id, client_id=content.client_id)
    ).one()
    return update_offer(session, brand_id=brand_id, offer_id=existing_id, content=content)


def update_offer(session: Session, *, brand_id: UUID, offer_id: UUID, content: OfferInput) -> Offer:
    """Edit a draft or a scheduled offer. Unchanged `content` is accepted in any status."""
    offer = _lock_offer(session, brand_id, offer_id)
    changes = {name: value for name, value in content if value != getattr(offer, name)}
    if not changes:
        return offer
    _require_status(offer, "offer_not_editable", OfferStatus.DRAFT, OfferStatus.SCHEDULED)
    if offer.status == OfferStatus.SCHEDULED:
        _require_future_end(content.ends_at)
    _lock_content_image(session, brand_id, content)
    for name, value in changes.items():
        setattr(offer, name, value)
    return _save_offer(session, offer)


def publish_offer(session: Session, *, brand_id: UUID, offer_id: UUID) -> Offer:
    """Make a draft scheduled or live. Repeating the call changes nothing."""
    offer = _lock_offer(session, brand_id, offer_id)
    if offer.status in (OfferStatus.SCHEDULED, OfferStatus.LIVE):
        return offer
    _require_status(offer, "offer_not_publishable", OfferStatus.DRAFT)
    _require_future_end(offer.ends_at)
    offer.published_at = get_current_time()
    return _save_offer(session, offer)


def withdraw_offer(session: Session, *, brand_id: UUID, offer_id: UUID) -> Offer:
    """End a scheduled or live offer for good. Repeating the call changes nothing."""
    offer = _lock_offer(session, brand_id, offer_id)
    if offer.status == OfferStatus.WITHDRAWN:
        return offer
    _require_status(offer, "offer_not_withdrawable", OfferStatus.SCHEDULED, OfferStatus.LIVE)
    offer.withdrawn_at = get_current_time()
    return _save_offer(session, offer)


def delete_offer(session: Session, *, brand_id: UUID, offer_id: UUID) -> None:
    offer = _lock_offer(session, brand_id, offer_id)
    _require_status(offer, "offer_not_deletable", OfferStatus.DRAFT)
    session.delete(offer)
    publish_event(session, EventType.OFFER_UPDATED, brand_id=brand_id, record_id=offer_id)


def _lock_offer(session: Session, brand_id: UUID, offer_id: UUID) -> Offer:
    return get_brand_record(session, Offer, brand_id=brand_id, record_id=offer_id, for_update=True)


def _lock_content_image(session: Session, brand_id: UUID, content: OfferInput) -> None:
    if content.image_id:
        lock_image(session, brand_id=brand_id, image_id=content.image_id)


def _save_offer(session: Session, offer: Offer) -> Offer:
    # Flushing expires `status`, so the next read derives it from the new timestamps.
    session.flush()
    publish_event(session, EventType.OFFER_UPDATED, brand_id=offer.brand_id, record_id=offer.id)
    return offer


def _require_status(offer: Offer, code: str, *allowed_statuses: OfferStatus) -> None:
    if offer.status not in allowed_statuses:
        expected = " or ".join(allowed_statuses)
        raise ConflictError(code, f"The offer's status is {offer.status}; expected {expected}.")


def _require_future_end(ends_at: datetime) -> None:
    if ends_at <= get_current_time():
        message = f"endsAt {ends_at.isoformat()} has passed; a published offer must end later."
        raise InvalidInputError("offer_ended", message, field="endsAt")
