from collections.abc import Iterable, Iterator
from itertools import islice
from typing import TypeVar

ItemT = TypeVar("ItemT")

_BATCH_SIZE = 200


def prefetch_items(items: Iterable[ItemT]) -> Iterator[ItemT]:
    """Yield `items`, producing them a batch at a time.

    A stage of the import that runs for many rows in turn stays in the processor's caches.
    """
    iterator = iter(items)
    while batch := list(islice(iterator, _BATCH_SIZE)):
        yield from batch
