from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from parakh.consumers import consent, listing, service
from parakh.consumers.schemas import (
    ConsentChangeResponse,
    ConsumerChanges,
    ConsumerInput,
    ConsumerResponse,
    describe_consumer,
)
from parakh.core.clock import get_india_today
from parakh.core.database import DatabaseSession
from parakh.core.pagination import Page, PageQuery
from parakh.core.schemas import SearchText
from parakh.members.dependencies import CurrentAdmin, CurrentMember

router = APIRouter(prefix="/consumers", tags=["consumers"])


@router.get("")
def list_consumers(
    member: CurrentMember,
    page: PageQuery,
    session: DatabaseSession,
    search: Annotated[
        SearchText | None, Query(description="Any part of a name, email, phone or city.")
    ] = None,
    is_upcoming_only: Annotated[
        bool,
        Query(
            alias="upcomingOccasions",
            description="Only birthdays and anniversaries from today to 30 days later.",
        ),
    ] = False,
) -> Page[ConsumerResponse]:
    """List by name. A search puts names that start with it first, and occasions go by date."""
    return listing.list_consumers(
        session,
        brand_id=member.brand_id,
        search_text=search,
        is_upcoming_only=is_upcoming_only,
        page=page,
    )


@router.post("", status_code=201)
def create_consumer(
    body: ConsumerInput, admin: CurrentAdmin, session: DatabaseSession
) -> ConsumerResponse:
    """A duplicate email or phone gets 409, with the record that has it in `existingId`."""
    consumer = service.create_consumer(session, brand_id=admin.brand_id, fields=body)
    return describe_consumer(consumer, today=get_india_today())


@router.get("/{consumer_id}")
def get_consumer(
    consumer_id: UUID, member: CurrentMember, session: DatabaseSession
) -> ConsumerResponse:
    consumer = service.get_consumer(session, brand_id=member.brand_id, consumer_id=consumer_id)
    return describe_consumer(consumer, today=get_india_today())


@router.get("/{consumer_id}/consent-changes")
def list_consent_changes(
    consumer_id: UUID, member: CurrentMember, page: PageQuery, session: DatabaseSession
) -> Page[ConsentChangeResponse]:
    """Every grant and withdrawal of consent, newest first."""
    consumer = service.get_consumer(session, brand_id=member.brand_id, consumer_id=consumer_id)
    return consent.list_consent_changes(session, consumer, page=page)


@router.patch("/{consumer_id}")
def update_consumer(
    consumer_id: UUID, body: ConsumerChanges, admin: CurrentAdmin, session: DatabaseSession
) -> ConsumerResponse:
    consumer = service.update_consumer(
        session, brand_id=admin.brand_id, consumer_id=consumer_id, changes=body
    )
    return describe_consumer(consumer, today=get_india_today())


@router.delete("/{consumer_id}", status_code=204)
def delete_consumer(consumer_id: UUID, admin: CurrentAdmin, session: DatabaseSession) -> None:
    """Erase the record. The consumer's reports stay, without a reporter."""
    service.delete_consumer(session, brand_id=admin.brand_id, consumer_id=consumer_id)
