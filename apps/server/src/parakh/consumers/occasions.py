"""When birthdays and anniversaries are celebrated, and who may be greeted."""

from calendar import isleap
from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum

from parakh.consumers.models import Consumer

UPCOMING_PERIOD = timedelta(days=30)
ADULT_AGE = 18


class OccasionKind(StrEnum):
    BIRTHDAY = "birthday"
    ANNIVERSARY = "anniversary"


@dataclass(frozen=True)
class Occasion:
    kind: OccasionKind
    date: date


def get_celebration_date(original_date: date, *, year: int) -> date:
    if (original_date.month, original_date.day) == (2, 29) and not isleap(year):
        return date(year, 2, 28)
    return original_date.replace(year=year)


def get_next_celebration_date(original_date: date, *, today: date) -> date:
    this_year = get_celebration_date(original_date, year=today.year)
    if this_year >= today:
        return this_year
    return get_celebration_date(original_date, year=today.year + 1)


def list_upcoming_occasions(consumer: Consumer, *, today: date) -> list[Occasion]:
    """Return the occasions from `today` to 30 days later, soonest first."""
    original_dates = {
        OccasionKind.BIRTHDAY: consumer.birthday,
        OccasionKind.ANNIVERSARY: consumer.anniversary,
    }
    occasions = [
        Occasion(kind, get_next_celebration_date(original_date, today=today))
        for kind, original_date in original_dates.items()
        if original_date
    ]
    upcoming = [occasion for occasion in occasions if occasion.date <= today + UPCOMING_PERIOD]
    return sorted(upcoming, key=lambda occasion: occasion.date)


def is_minor(consumer: Consumer, *, today: date) -> bool:
    birthday = consumer.birthday
    if birthday is None:
        return False
    return today < get_celebration_date(birthday, year=birthday.year + ADULT_AGE)
