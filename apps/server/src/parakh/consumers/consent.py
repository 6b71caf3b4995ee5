"""Consent to promotions, and the history of its changes."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from parakh.consumers.models import ConsentChange, Consumer, ConsumerSource
from parakh.consumers.schemas import ConsentChangeResponse
from parakh.core.clock import get_current_time
from parakh.core.pagination import Page, PageRequest, fetch_page


def change_consent(
    session: Session, consumer: Consumer, *, consent: bool, source: ConsumerSource
) -> None:
    """Record a change of `consent`. Only an admin can reverse an admin's withdrawal."""
    is_withdrawn_by_admin = (
        not consumer.consent and consumer.consent_source == ConsumerSource.MANUAL
    )
    if consent == consumer.consent or (is_withdrawn_by_admin and source != ConsumerSource.MANUAL):
        return
    now = get_current_time()
    consumer.consent = consent
    consumer.consent_changed_at = now
    consumer.consent_source = source
    session.add(
        ConsentChange(consumer_id=consumer.id, consent=consent, source=source, changed_at=now)
    )


def list_consent_changes(
    session: Session, consumer: Consumer, *, page: PageRequest
) -> Page[ConsentChangeResponse]:
    return fetch_page(
        session,
        select(ConsentChange).where(ConsentChange.consumer_id == consumer.id),
        page=page,
        order_by=[ConsentChange.changed_at, ConsentChange.id],
        descending=True,
        create_item=ConsentChangeResponse.model_validate,
    )
