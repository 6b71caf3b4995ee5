"""Rate limits, counted in Redis, or in this process while Redis is down."""

import math
import time
from collections.abc import Callable
from dataclasses import dataclass
from functools import cache
from typing import TypeVar

from limits import RateLimitItem
from limits.errors import StorageError
from limits.storage import MemoryStorage, RedisStorage
from limits.strategies import FixedWindowRateLimiter, RateLimiter

from parakh.core.config import get_settings
from parakh.core.errors import RateLimitedError
from parakh.core.redis import REDIS_TIMEOUT_SECONDS

ResultT = TypeVar("ResultT")


@dataclass(frozen=True)
class RateLimit:
    """A `rate` for each key. `code` names the counter and the 429 error."""

    code: str
    rate: RateLimitItem

    def record_request(self, key: object) -> None:
        """Count one request for `key`, and raise `RateLimitedError` if it is over the rate."""
        if not _call_limiter(lambda limiter: limiter.hit(self.rate, self.code, str(key))):
            raise self._create_error(key)

    def check_capacity(self, key: object) -> None:
        """Raise `RateLimitedError` if `key` has used up the rate, without counting a request."""
        if not _call_limiter(lambda limiter: limiter.test(self.rate, self.code, str(key))):
            raise self._create_error(key)

    def clear_count(self, key: object) -> None:
        _call_limiter(lambda limiter: limiter.clear(self.rate, self.code, str(key)))

    def _create_error(self, key: object) -> RateLimitedError:
        window = _call_limiter(
            lambda limiter: limiter.get_window_stats(self.rate, self.code, str(key))
        )
        return RateLimitedError(
            self.code,
            f"The limit of {self.rate} is reached.",
            retry_after_seconds=max(1, math.ceil(window.reset_time - time.time())),
        )


def _call_limiter(operation: Callable[[RateLimiter], ResultT]) -> ResultT:
    try:
        return operation(_get_redis_limiter())
    except StorageError:
        return operation(_get_memory_limiter())


@cache
def _get_redis_limiter() -> RateLimiter:
    storage = RedisStorage(
        str(get_settings().redis_url),
        wrap_exceptions=True,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
    )
    return FixedWindowRateLimiter(storage)


@cache
def _get_memory_limiter() -> RateLimiter:
    return FixedWindowRateLimiter(MemoryStorage())
