"""Read-only queries over offers, for members, the dashboard and the consumer feed."""

from collections.abc import Callable
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import case, func, select
from sqlalchemy.orm import Session

from parakh.core.clock import get_current_time, to_india_date
from parakh.core.errors import NotFoundError
from parakh.core.pagination import ItemT, Page, PageRequest, fetch_page
from parakh.offers.models import Offer, OfferStatus
from parakh.offers.schemas import OfferResponse, OfferSummary
from parakh.zones.models import Zone

_IS_LIVE = Offer.status == OfferStatus.LIVE
_IS_SCHEDULED = Offer.status == OfferStatus.SCHEDULED
_IS_DRAFT = Offer.status == OfferStatus.DRAFT
_LIST_PRIORITY = case((_IS_LIVE, 3), (_IS_SCHEDULED, 2), (_IS_DRAFT, 1), else_=0)


class LiveOfferStats(NamedTuple):
    live_count: int
    soonest_end: datetime | None
    # How many live offers end on the India date of `soonest_end`.
    ending_count: int


def list_offers(
    session: Session, *, brand_id: UUID, status: OfferStatus | None, page: PageRequest
) -> Page[OfferResponse]:
    """Return live, then scheduled, draft and finished offers, each group newest first."""
    statement = select(Offer).where(Offer.brand_id == brand_id)
    if status:
        statement = statement.where(Offer.status == status)
    return fetch_page(
        session,
        statement,
        page=page,
        order_by=[_LIST_PRIORITY, Offer.created_at, Offer.id],
        descending=True,
        create_item=OfferResponse.model_validate,
    )


def list_live_offers(
    session: Session,
    *,
    brand_id: UUID,
    zone: Zone | None,
    page: PageRequest,
    create_item: Callable[[Offer], ItemT],
) -> Page[ItemT]:
    """Return the offers that a consumer in `zone` sees, soonest end first."""
    is_targeted = func.cardinality(Offer.zones) == 0
    if zone:
        is_targeted |= Offer.zones.contains([zone])
    return fetch_page(
        session,
        select(Offer).where(Offer.brand_id == brand_id, _IS_LIVE, is_targeted),
        page=page,
        order_by=[Offer.ends_at, Offer.id],
        create_item=create_item,
    )


def get_live_offer(session: Session, *, offer_id: UUID) -> Offer:
    """Return a live offer of any brand; an offer in another status does not exist publicly."""
    offer = session.scalar(select(Offer).where(Offer.id == offer_id, _IS_LIVE))
    if offer is None:
        raise NotFoundError("Offer", offer_id)
    return offer


def get_live_offer_stats(session: Session, *, brand_id: UUID) -> LiveOfferStats:
    ends = session.scalars(
        select(Offer.ends_at).where(Offer.brand_id == brand_id, _IS_LIVE).order_by(Offer.ends_at)
    ).all()
    if not ends:
        return LiveOfferStats(live_count=0, soonest_end=None, ending_count=0)
    ending_count = sum(to_india_date(end) == to_india_date(ends[0]) for end in ends)
    return LiveOfferStats(len(ends), ends[0], ending_count)


def get_offer_summary(session: Session, *, brand_id: UUID) -> OfferSummary:
    now = get_current_time()
    live_count, scheduled_count, draft_count, next_change_at = session.execute(
        select(
            func.count().filter(_IS_LIVE),
            func.count().filter(_IS_SCHEDULED),
            func.count().filter(_IS_DRAFT),
            func.min(case((_IS_LIVE, Offer.ends_at), (_IS_SCHEDULED, Offer.starts_at))),
        ).where(Offer.brand_id == brand_id)
    ).one()
    return OfferSummary(
        live_count=live_count,
        scheduled_count=scheduled_count,
        draft_count=draft_count,
        seconds_until_next_change=next_change_at and (next_change_at - now).total_seconds(),
    )
