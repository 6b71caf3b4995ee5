"""The sort position of a consumer in a ranked list."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, tuple_
from sqlalchemy.orm import QueryableAttribute

from parakh.consumers.models import Consumer
from parakh.core.errors import InvalidInputError
from parakh.core.pagination import SortKey, read_cursor

_RANKS = range(2**15)


class Position(NamedTuple):
    """Sorts as the database does, since `name_key` has the C collation."""

    rank: int = 0
    name_key: str = ""
    id: UUID = UUID(int=0)


def read_position(cursor: str | None, order_by: Sequence[SortKey]) -> Position:
    position = Position(*read_cursor(cursor, order_by)) if cursor else Position()
    if position.rank not in _RANKS or "\x00" in position.name_key:
        raise InvalidInputError("invalid_cursor", "cursor is out of range.", field="cursor")
    return position


def is_after(
    position: Position,
    name_key: ColumnElement[str] | QueryableAttribute[str] = Consumer.name_key,
    consumer_id: ColumnElement[UUID] | QueryableAttribute[UUID] = Consumer.id,
) -> ColumnElement[bool]:
    """Compare with `position` within one rank."""
    return tuple_(name_key, consumer_id) > (position.name_key, position.id)
