"""The routes by which the consumer service keeps consumer records up to date."""

from typing import Annotated

from fastapi import APIRouter, Path
from pydantic import StringConstraints

from parakh.alerts import reporters
from parakh.api_keys.dependencies import CurrentApiKey
from parakh.consumers import service
from parakh.consumers.schemas import ConsumerChanges, SyncedConsumer
from parakh.core.database import DatabaseSession

ExternalId = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=200),
    Path(description="The consumer service's id for the consumer."),
]

router = APIRouter(prefix="/consumer-api/consumers", tags=["consumer-api"])


# The path convertor admits ids that contain a slash, as base64 ones do.
@router.put("/{external_id:path}")
def sync_consumer(
    external_id: ExternalId, body: ConsumerChanges, api_key: CurrentApiKey, session: DatabaseSession
) -> SyncedConsumer:
    """Create or update the consumer. `name` is required only to create one."""
    consumer = service.sync_consumer(
        session, brand_id=api_key.brand_id, external_id=external_id, changes=body
    )
    reporters.link_reports(session, consumer=consumer)
    return SyncedConsumer(id=consumer.id)


@router.delete("/{external_id:path}", status_code=204)
def delete_synced_consumer(
    external_id: ExternalId, api_key: CurrentApiKey, session: DatabaseSession
) -> None:
    """Erase the consumer and make their reports anonymous. An unknown id is not an error."""
    service.delete_synced_consumer(session, brand_id=api_key.brand_id, external_id=external_id)
    reporters.erase_reporter(session, brand_id=api_key.brand_id, consumer_external_id=external_id)
