"""Keyset pagination."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Annotated, Any, Generic, TypeVar

from fastapi import Depends, Query
from pydantic import TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import ColumnElement, Select, literal, tuple_
from sqlalchemy.exc import DataError
from sqlalchemy.orm import QueryableAttribute, Session

from parakh.core.errors import InvalidInputError
from parakh.core.schemas import Schema

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200

ItemT = TypeVar("ItemT")
SortKey = ColumnElement[Any] | QueryableAttribute[Any]


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE


async def _read_page_request(
    cursor: Annotated[str | None, Query(max_length=2000)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor, limit)


PageQuery = Annotated[PageRequest, Depends(_read_page_request)]


def fetch_page(
    session: Session,
    statement: Select[*tuple[Any, ...]],
    *,
    page: PageRequest,
    order_by: Sequence[SortKey],
    descending: bool = False,
    create_item: Callable[..., ItemT],
) -> Page[ItemT]:
    """Return one page of `statement`, calling `create_item` with the columns of each row.

    The `order_by` keys must be typed, never NULL, and together unique.
    """
    if page.cursor:
        keys, position = tuple_(*order_by), _decode_cursor(page.cursor, order_by)
        statement = statement.where(keys < position if descending else keys > position)
    statement = (
        statement.add_columns(*(key.label(None) for key in order_by))
        .order_by(*(key.desc() if descending else key for key in order_by))
        .limit(page.limit + 1)
    )
    try:
        rows = session.execute(statement).all()
    except DataError as error:
        if not page.cursor:
            raise
        raise _create_cursor_error() from error

    key_count = len(order_by)
    has_next_page = len(rows) > page.limit
    return Page(
        items=[create_item(*row[:-key_count]) for row in rows[: page.limit]],
        next_cursor=_encode_cursor(rows[page.limit - 1][-key_count:]) if has_next_page else None,
    )


def _encode_cursor(values: Sequence[object]) -> str:
    return urlsafe_b64encode(to_json(list(values))).decode()


def read_cursor(cursor: str, order_by: Sequence[SortKey]) -> list[Any]:
    """Return the `order_by` values of the last row of the previous page."""
    try:
        return [
            TypeAdapter(key.type.python_type).validate_python(value)
            for key, value in zip(order_by, from_json(urlsafe_b64decode(cursor)), strict=True)
        ]
    except (ValueError, TypeError) as error:
        raise _create_cursor_error() from error


def _decode_cursor(cursor: str, order_by: Sequence[SortKey]) -> ColumnElement[Any]:
    values = zip(read_cursor(cursor, order_by), order_by, strict=True)
    return tuple_(*(literal(value, key.type) for value, key in values))


def _create_cursor_error() -> InvalidInputError:
    message = "cursor is not a nextCursor value of this list."
    return InvalidInputError("invalid_cursor", message, field="cursor")
