"""The Redis client. Its timeouts keep a Redis outage from stalling requests."""

from functools import cache

from redis import Redis

from parakh.core.config import get_settings

REDIS_TIMEOUT_SECONDS = 1


@cache
def get_redis() -> Redis:
    return Redis.from_url(
        str(get_settings().redis_url),
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
    )
