"""Fans the events of one Redis subscription out to the sockets of this process."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from redis import RedisError
from redis.asyncio import Redis

from parakh.core.config import get_settings
from parakh.core.events import CHANNEL_PREFIX
from parakh.core.redis import REDIS_TIMEOUT_SECONDS

logger = logging.getLogger(__name__)

# Tells the app that it may have missed events, so that it refetches.
READY_MESSAGE = '{"type":"ready"}'

_MAX_QUEUE_SIZE = 256
_RECONNECT_DELAY_SECONDS = 1
_HEALTH_CHECK_SECONDS = 15


class EventHub:
    def __init__(self) -> None:
        self._queues: defaultdict[UUID, set[asyncio.Queue[str]]] = defaultdict(set)

    @contextmanager
    def subscribe(self, brand_id: UUID) -> Iterator[asyncio.Queue[str]]:
        """Yield a queue that receives the brand's events as JSON."""
        queue: asyncio.Queue[str] = asyncio.Queue(_MAX_QUEUE_SIZE)
        self._queues[brand_id].add(queue)
        try:
            yield queue
        finally:
            self._queues[brand_id].remove(queue)
            if not self._queues[brand_id]:
                del self._queues[brand_id]

    async def relay_events(self) -> None:
        """Run until cancelled, reconnecting whenever Redis goes away."""
        while True:
            try:
                await self._read_subscription()
            except RedisError as error:
                logger.warning("The event subscription failed: %s", error)
                await asyncio.sleep(_RECONNECT_DELAY_SECONDS)

    async def _read_subscription(self) -> None:
        client = Redis.from_url(
            str(get_settings().redis_url),
            decode_responses=True,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            socket_keepalive=True,
            health_check_interval=_HEALTH_CHECK_SECONDS,
        )
        async with client, client.pubsub() as subscription:
            await subscription.psubscribe(f"{CHANNEL_PREFIX}*")
            while True:
                message = await subscription.get_message(timeout=_HEALTH_CHECK_SECONDS)
                if message and message["type"] == "pmessage":
                    brand_id = UUID(message["channel"].removeprefix(CHANNEL_PREFIX))
                    self._broadcast_message(brand_id, message["data"])
                elif message and message["type"] == "psubscribe":
                    for brand_id in self._queues:
                        self._broadcast_message(brand_id, READY_MESSAGE)

    def _broadcast_message(self, brand_id: UUID, message: str) -> None:
        for queue in self._queues.get(brand_id, ()):
            if queue.full():
                # A socket this far behind refetches everything instead of replaying the backlog.
                while not queue.empty():
                    queue.get_nowait()
                queue.put_nowait(READY_MESSAGE)
            queue.put_nowait(message)
