"""Links reports to the consumers who filed them, whichever arrives first."""

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from parakh.alerts.models import CounterfeitReport
from parakh.consumers.models import Consumer
from parakh.core.locks import acquire_lock


def find_reporter_id(session: Session, *, brand_id: UUID, consumer_external_id: str) -> UUID | None:
    """Return the consumer's id, and keep that consumer from being deleted until the commit."""
    statement = (
        select(Consumer.id)
        .where(Consumer.brand_id == brand_id, Consumer.external_id == consumer_external_id)
        .with_for_update(read=True, key_share=True)
    )
    if consumer_id := session.scalar(statement):
        return consumer_id
    _lock_reporter(session, brand_id, consumer_external_id)
    return session.scalar(statement)


def link_reports(session: Session, *, consumer: Consumer) -> None:
    """Link the reports that named `consumer.external_id` before the consumer existed."""
    if consumer.external_id is not None:
        _replace_external_id(session, consumer.brand_id, consumer.external_id, consumer.id)


def erase_reporter(session: Session, *, brand_id: UUID, consumer_external_id: str) -> None:
    """Make anonymous the reports that name a consumer who has no record."""
    _replace_external_id(session, brand_id, consumer_external_id, None)


def _replace_external_id(
    session: Session, brand_id: UUID, consumer_external_id: str, consumer_id: UUID | None
) -> None:
    _lock_reporter(session, brand_id, consumer_external_id)
    session.execute(
        update(CounterfeitReport)
        .where(
            CounterfeitReport.brand_id == brand_id,
            CounterfeitReport.consumer_external_id == consumer_external_id,
        )
        .values(consumer_id=consumer_id, consumer_external_id=None)
    )


def _lock_reporter(session: Session, brand_id: UUID, consumer_external_id: str) -> None:
    # Otherwise a report and its consumer that arrive together each miss the other's new row.
    acquire_lock(session, f"reporter:{brand_id}:{consumer_external_id}")
