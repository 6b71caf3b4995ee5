"""The consumer list: by name, by search rank, or by upcoming occasion."""

from functools import partial
from uuid import UUID

from sqlalchemy import select, true
from sqlalchemy.orm import Session

from parakh.consumers.models import Consumer
from parakh.consumers.positions import read_position
from parakh.consumers.schemas import ConsumerResponse, describe_consumer
from parakh.consumers.search import Search
from parakh.consumers.upcoming import UpcomingOccasions
from parakh.core.clock import get_india_today
from parakh.core.pagination import Page, PageRequest, SortKey, fetch_page


def list_consumers(
    session: Session,
    *,
    brand_id: UUID,
    search_text: str | None,
    is_upcoming_only: bool,
    page: PageRequest,
) -> Page[ConsumerResponse]:
    today = get_india_today()
    search = Search.parse(session, brand_id=brand_id, text=search_text) if search_text else None
    ranking: Search | UpcomingOccasions | None = search
    if is_upcoming_only:
        condition = search.build_filter(session) if search else true()
        ranking = UpcomingOccasions(brand_id, today, condition)

    statement = select(Consumer).where(Consumer.brand_id == brand_id)
    order_by: list[SortKey] = [Consumer.name_key, Consumer.id]
    if ranking:
        order_by.insert(0, ranking.build_rank())
        after = read_position(page.cursor, order_by)
        ids = ranking.find_ids(session, after=after, count=page.limit + 1)
        statement = select(Consumer).where(Consumer.id.in_(ids))
    return fetch_page(
        session,
        statement,
        page=page,
        order_by=order_by,
        create_item=partial(describe_consumer, today=today),
    )
