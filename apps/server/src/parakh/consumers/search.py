"""Substring search whose cost depends on the page size rather than on the number of consumers.

Names that start with the term rank first, and are a range of the name index. The other matches
follow in name order: a frequent term fills its page from the next few rows of that index, and an
infrequent one has few rows in the n-gram index. pg_trgm is not used because it reads every row for
a term without three consecutive letters or digits.
"""

from dataclasses import dataclass
from typing import Self
from uuid import UUID

from sqlalchemy import CTE, ColumnElement, FromClause, Select, case, cast, func, or_, select
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlalchemy.orm import Session

from parakh.consumers.models import Consumer
from parakh.consumers.phones import list_phone_fragments
from parakh.consumers.positions import Position, is_after
from parakh.consumers.schemas import normalize_text

SCAN_ROW_COUNT = 2000
MAX_CANDIDATE_COUNT = 200

# These two must agree with the get_search_ngrams function of the database.
_NGRAM_LENGTH = 4
_BRAND_PREFIX_LENGTH = 8

_NAME_PREFIX_RANK = 0
_SUBSTRING_RANK = 1
_MAX_CHARACTER = chr(0x10FFFF)
_COLUMNS = (Consumer.id, Consumer.brand_id, Consumer.name_key, Consumer.search_text)


@dataclass(frozen=True)
class Search:
    brand_id: UUID
    term: str

    @classmethod
    def parse(cls, session: Session, *, brand_id: UUID, text: str) -> Self:
        # The database lowercases the indexed text, and its rules differ from Python's.
        term = session.scalars(select(func.lower(normalize_text(text)))).one()
        return cls(brand_id, term)

    @property
    def substrings(self) -> list[str]:
        return sorted({self.term, *list_phone_fragments(self.term)})

    def build_rank(self) -> ColumnElement[int]:
        is_prefix = func.starts_with(Consumer.name_key, self.term)
        return case((is_prefix, _NAME_PREFIX_RANK), else_=_SUBSTRING_RANK)

    def build_filter(self, session: Session) -> ColumnElement[bool]:
        """Return the condition for a list in another order. A rare term's rows are named by id."""
        candidates = select(self._select_indexed_rows().c.id).limit(MAX_CANDIDATE_COUNT + 1)
        candidate_ids = session.scalars(candidates).all()
        if len(candidate_ids) > MAX_CANDIDATE_COUNT:
            return self._build_condition()
        return Consumer.id.in_(candidate_ids) & self._build_condition()

    def find_ids(self, session: Session, *, after: Position, count: int) -> list[UUID]:
        """Return the ids of the first `count` matches that follow `after`."""
        ids: list[UUID] = []
        if after.rank <= _NAME_PREFIX_RANK:
            ids += session.scalars(self._select_name_prefix_ids(after).limit(count))
        if remaining_count := count - len(ids):
            start = max(after, Position(_SUBSTRING_RANK))
            ids += self._find_substring_ids(session, start, remaining_count)
        return ids

    def _build_condition(self, rows: FromClause = Consumer.__table__) -> ColumnElement[bool]:
        return or_(
            *(rows.c.search_text.contains(text, autoescape=True) for text in self.substrings)
        )

    def _select_name_prefix_ids(self, after: Position) -> Select[UUID]:
        start = max(after, Position(_NAME_PREFIX_RANK, self.term))
        return (
            select(Consumer.id)
            .where(Consumer.brand_id == self.brand_id, is_after(start))
            .where(Consumer.name_key <= self.term + _MAX_CHARACTER)
            .order_by(Consumer.name_key, Consumer.id)
        )

    def _find_substring_ids(self, session: Session, after: Position, count: int) -> list[UUID]:
        next_rows = (
            select(*_COLUMNS)
            .where(Consumer.brand_id == self.brand_id, is_after(after))
            .order_by(Consumer.name_key, Consumer.id)
            .limit(SCAN_ROW_COUNT)
            .subquery()
        )
        ids = list(session.scalars(self._select_substring_ids(next_rows, after).limit(count)))
        if len(ids) == count:
            return ids
        indexed_rows = self._select_indexed_rows()
        return list(session.scalars(self._select_substring_ids(indexed_rows, after).limit(count)))

    def _select_indexed_rows(self) -> CTE:
        # Materialised, so that the planner cannot prefer the name index for its order.
        ngrams = func.get_search_ngrams(Consumer.brand_id, Consumer.search_text)
        return (
            select(*_COLUMNS)
            .where(ngrams.bool_op("@@")(cast(self._format_ngram_query(), TSQUERY)))
            .cte()
            .prefix_with("MATERIALIZED")
        )

    def _select_substring_ids(self, rows: FromClause, after: Position) -> Select[UUID]:
        return (
            select(rows.c.id)
            .where(rows.c.brand_id == self.brand_id, is_after(after, rows.c.name_key, rows.c.id))
            .where(self._build_condition(rows), ~func.starts_with(rows.c.name_key, self.term))
            .order_by(rows.c.name_key, rows.c.id)
        )

    def _format_ngram_query(self) -> str:
        return " | ".join(" & ".join(self._list_lexemes(text)) for text in self.substrings)

    def _list_lexemes(self, text: str) -> list[str]:
        if len(text) < _NGRAM_LENGTH:
            return [f"{self._quote_lexeme(text)}:*"]
        start_indexes = range(len(text) - _NGRAM_LENGTH + 1)
        return [self._quote_lexeme(text[index : index + _NGRAM_LENGTH]) for index in start_indexes]

    def _quote_lexeme(self, ngram: str) -> str:
        escaped = ngram.replace("\\", "\\\\").replace("'", "''")
        return f"'{self.brand_id.hex[:_BRAND_PREFIX_LENGTH]}{escaped}'"
