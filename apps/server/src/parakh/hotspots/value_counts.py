"""Counts the values that consumers typed."""

from collections import Counter
from collections.abc import Iterable

from parakh.hotspots.schemas import ValueCount


def normalize_value(value: str) -> str:
    return "".join(value.casefold().split())


def count_top_values(values: Iterable[str | None], *, limit: int) -> list[ValueCount]:
    """Values that differ only in case or spacing are one, under their most frequent spelling."""
    spellings: dict[str, str] = {}
    counts = Counter[str]()
    for value, count in Counter(filter(None, values)).most_common():
        counts[spellings.setdefault(normalize_value(value), value)] += count
    return [
        ValueCount(value=value, report_count=count) for value, count in counts.most_common(limit)
    ]
