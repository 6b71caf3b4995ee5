"""Finds the consumers with an upcoming occasion through the month-and-day indexes.

An occasion's rank is its month-and-day key, plus an offset if it falls in the next year. A
consumer is listed once, at the rank of their sooner occasion.
"""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, Integer, Select, case, func, or_, select, tuple_, union_all
from sqlalchemy.orm import InstrumentedAttribute, Session

from parakh.consumers.models import Consumer
from parakh.consumers.occasions import UPCOMING_PERIOD, get_celebration_date
from parakh.consumers.positions import Position

_NEXT_YEAR_OFFSET = 10_000
_LEAP_DAY = date(2000, 2, 29)

KeyColumn = InstrumentedAttribute[int | None]


def _get_month_day_key(day: date) -> int:
    return day.month * 100 + day.day


@dataclass(frozen=True)
class UpcomingOccasions:
    brand_id: UUID
    today: date
    condition: ColumnElement[bool]

    @property
    def first_rank(self) -> int:
        return _get_month_day_key(self.today)

    @property
    def last_rank(self) -> int:
        last_day = self.today + UPCOMING_PERIOD
        offset = _NEXT_YEAR_OFFSET if last_day.year > self.today.year else 0
        is_leap_day_celebrated = last_day == get_celebration_date(_LEAP_DAY, year=last_day.year)
        return offset + _get_month_day_key(_LEAP_DAY if is_leap_day_celebrated else last_day)

    def build_rank(self) -> ColumnElement[int]:
        ranks = map(self._build_column_rank, (Consumer.birthday_key, Consumer.anniversary_key))
        return func.least(*ranks, type_=Integer)

    def find_ids(self, session: Session, *, after: Position, count: int) -> list[UUID]:
        """Return ids that include those of the first `count` consumers that follow `after`."""
        ranges = [
            self._select_range(column, other_column, offset, after).limit(count)
            for offset in (0, _NEXT_YEAR_OFFSET)
            if offset <= self.last_rank
            for column, other_column in (
                (Consumer.birthday_key, Consumer.anniversary_key),
                (Consumer.anniversary_key, Consumer.birthday_key),
            )
        ]
        return list(session.scalars(union_all(*ranges)))

    def _select_range(
        self, column: KeyColumn, other_column: KeyColumn, offset: int, after: Position
    ) -> Select[UUID]:
        start = max(after, Position(self.first_rank))
        sort_keys = (column, Consumer.name_key, Consumer.id)
        is_sooner_occasion = or_(
            other_column.is_(None), self._build_column_rank(other_column) >= column + offset
        )
        return (
            select(Consumer.id)
            .where(Consumer.brand_id == self.brand_id, is_sooner_occasion, self.condition)
            .where(tuple_(*sort_keys) > (start.rank - offset, start.name_key, start.id))
            .where(column <= self.last_rank - offset)
            .order_by(*sort_keys)
        )

    def _build_column_rank(self, column: KeyColumn) -> ColumnElement[int]:
        return case((column < self.first_rank, column + _NEXT_YEAR_OFFSET), else_=column)
