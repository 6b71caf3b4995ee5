"""The range of India dates that a report, a map or a list covers."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from typing import Annotated

from fastapi import Depends, Query

from parakh.core.clock import get_india_midnight, get_india_today
from parakh.core.errors import InvalidInputError
from parakh.core.formatting import format_date
from parakh.core.schemas import CalendarDate

MAX_DAY_COUNT = 366


@dataclass(frozen=True)
class DateRange:
    """Includes both `first_day` and `last_day`."""

    first_day: date
    last_day: date

    @property
    def day_count(self) -> int:
        return (self.last_day - self.first_day).days + 1

    @property
    def start_time(self) -> datetime:
        return get_india_midnight(self.first_day)

    @property
    def end_time(self) -> datetime:
        """The first instant after the range."""
        return get_india_midnight(self.last_day + timedelta(days=1))


def get_recent_days(day_count: int) -> DateRange:
    """Return the range of `day_count` days that ends today."""
    today = get_india_today()
    return DateRange(today - timedelta(days=day_count - 1), today)


def format_date_range(date_range: DateRange) -> str:
    """Return "1 Oct – 31 Dec 2026", with both years when they differ."""
    first_day, last_day = date_range.first_day, date_range.last_day
    if first_day == last_day:
        return format_date(first_day)
    start = format_date(first_day).removesuffix(f" {last_day.year}")
    return f"{start} – {format_date(last_day)}"


def create_ordered_range(first_day: date, last_day: date) -> DateRange:
    if first_day > last_day:
        message = f"from={first_day} is later than to={last_day}."
        raise InvalidInputError("date_range_reversed", message, field="to")
    return DateRange(first_day, last_day)


def validate_date_range(
    first_day: Annotated[CalendarDate, Query(alias="from")],
    last_day: Annotated[CalendarDate, Query(alias="to")],
) -> DateRange:
    date_range = create_ordered_range(first_day, last_day)
    if date_range.day_count > MAX_DAY_COUNT:
        message = f"The range spans {date_range.day_count} days; the limit is {MAX_DAY_COUNT}."
        raise InvalidInputError("date_range_too_long", message, field="to")
    return date_range


DateRangeQuery = Annotated[DateRange, Depends(validate_date_range)]
