"""Changes to consumers, by an admin or by the consumer service."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from parakh.consumers.consent import change_consent
from parakh.consumers.models import Consumer, ConsumerSource
from parakh.consumers.schemas import ConsumerChanges, ConsumerInput
from parakh.core.database import get_brand_record
from parakh.core.errors import ConflictError, InvalidInputError
from parakh.core.locks import acquire_lock
from parakh.zones.states import find_state

_CONTACT_COLUMNS = {"email": Consumer.email, "phone": Consumer.phone}


def get_consumer(session: Session, *, brand_id: UUID, consumer_id: UUID) -> Consumer:
    return get_brand_record(session, Consumer, brand_id=brand_id, record_id=consumer_id)


def create_consumer(session: Session, *, brand_id: UUID, fields: ConsumerInput) -> Consumer:
    _lock_consumers(session, brand_id)
    consumer = Consumer(brand_id=brand_id, source=ConsumerSource.MANUAL, consent=False)
    _reject_duplicate_contact(session, consumer, fields)
    _save_fields(session, consumer, fields, source=ConsumerSource.MANUAL)
    return consumer


def update_consumer(
    session: Session, *, brand_id: UUID, consumer_id: UUID, changes: ConsumerChanges
) -> Consumer:
    _lock_consumers(session, brand_id)
    consumer = get_consumer(session, brand_id=brand_id, consumer_id=consumer_id)
    _reject_duplicate_contact(session, consumer, changes)
    _save_fields(session, consumer, changes, source=ConsumerSource.MANUAL)
    return consumer


def delete_consumer(session: Session, *, brand_id: UUID, consumer_id: UUID) -> None:
    _lock_consumers(session, brand_id)
    session.delete(get_consumer(session, brand_id=brand_id, consumer_id=consumer_id))


def sync_consumer(
    session: Session, *, brand_id: UUID, external_id: str, changes: ConsumerChanges
) -> Consumer:
    """Update the consumer with `external_id`, else adopt a matching record, else create one."""
    _lock_consumers(session, brand_id)
    consumer = session.scalar(
        select(Consumer).filter_by(brand_id=brand_id, external_id=external_id)
    ) or _find_adoptable_consumer(session, brand_id, changes)
    if consumer is None:
        if changes.name is None:
            message = "name is required to create a consumer."
            raise InvalidInputError("validation_failed", message, field="name")
        consumer = Consumer(brand_id=brand_id, source=ConsumerSource.CONSUMER_APP, consent=False)
    consumer.external_id = external_id
    _save_fields(session, consumer, changes, source=ConsumerSource.CONSUMER_APP)
    return consumer


def delete_synced_consumer(session: Session, *, brand_id: UUID, external_id: str) -> None:
    _lock_consumers(session, brand_id)
    session.execute(delete(Consumer).filter_by(brand_id=brand_id, external_id=external_id))


def _lock_consumers(session: Session, brand_id: UUID) -> None:
    """Serialise the brand's writes, as no constraint can express the duplicate rules."""
    acquire_lock(session, f"consumers:{brand_id}")


def _reject_duplicate_contact(
    session: Session, consumer: Consumer, fields: ConsumerInput | ConsumerChanges
) -> None:
    for field, column in _CONTACT_COLUMNS.items():
        value = getattr(fields, field)
        # An unchanged value may be one that the consumer service sent for a whole family.
        if value is None or value == getattr(consumer, field):
            continue
        existing_id = session.scalar(
            select(Consumer.id).where(Consumer.brand_id == consumer.brand_id, column == value)
        )
        if existing_id:
            message = f"{field} belongs to consumer {existing_id}."
            raise ConflictError(f"duplicate_{field}", message, field=field, existing_id=existing_id)


def _find_adoptable_consumer(
    session: Session, brand_id: UUID, changes: ConsumerChanges
) -> Consumer | None:
    unclaimed = select(Consumer).filter_by(brand_id=brand_id, external_id=None)
    for field, column in _CONTACT_COLUMNS.items():
        value = getattr(changes, field)
        if value and (consumer := session.scalar(unclaimed.where(column == value))):
            return consumer
    return None


def _save_fields(
    session: Session,
    consumer: Consumer,
    fields: ConsumerInput | ConsumerChanges,
    *,
    source: ConsumerSource,
) -> None:
    for field in fields.model_fields_set - {"name", "state", "consent"}:
        setattr(consumer, field, getattr(fields, field))
    if fields.name is not None:
        consumer.name = fields.name
    if "state" in fields.model_fields_set:
        state = find_state(fields.state)
        consumer.state, consumer.zone = (state.name, state.zone) if state else (fields.state, None)
    session.add(consumer)
    session.flush()
    if fields.consent is not None:
        change_consent(session, consumer, consent=fields.consent, source=source)
