"""Publishes the hints that tell a brand's open apps what to refetch."""

import logging
from enum import StrEnum
from functools import partial
from uuid import UUID

from redis import RedisError
from sqlalchemy.orm import Session

from parakh.core.database import run_after_commit
from parakh.core.redis import get_redis
from parakh.core.schemas import Schema

logger = logging.getLogger(__name__)

CHANNEL_PREFIX = "parakh:events:"


class EventType(StrEnum):
    ALERT_CREATED = "alert.created"
    ALERT_UPDATED = "alert.updated"
    FILE_UPDATED = "file.updated"
    OFFER_UPDATED = "offer.updated"
    MEMBER_UPDATED = "member.updated"


class Event(Schema):
    type: EventType
    id: UUID


def publish_event(
    session: Session, event_type: EventType, *, brand_id: UUID, record_id: UUID
) -> None:
    """Send the event to the brand's sockets once the transaction has committed."""
    run_after_commit(session, partial(_send_event, brand_id, Event(type=event_type, id=record_id)))


def _send_event(brand_id: UUID, event: Event) -> None:
    try:
        get_redis().publish(f"{CHANNEL_PREFIX}{brand_id}", event.model_dump_json())
    except RedisError as error:
        # Sockets get a new `ready` message, and so refetch, when Redis returns.
        logger.warning("Could not publish %s: %s", event.type, error)
