from calendar import isleap
from datetime import UTC, date, datetime, time, timedelta

import pytest
import time_machine
from hypothesis import HealthCheck, example, given, settings
from hypothesis import strategies as st
from sqlalchemy import delete

from parakh.consumers import search
from parakh.consumers.models import Consumer
from parakh.consumers.occasions import get_next_celebration_date, list_upcoming_occasions
from tests.consumers.pages import list_all_consumers, list_names
from tests.factories.consumers import create_consumer

LEAP_DAY = date(1996, 2, 29)
# Both ranges span New Year and the end of February, and half of the years are leap years.
WINTER_DAYS = st.builds(
    lambda year, offset: date(year, 1, 1) + timedelta(days=offset),
    st.sampled_from([2027, 2028, 2032, 2100]),
    st.integers(-35, 65),
)
ORIGINAL_DATES = st.just(LEAP_DAY) | st.dates(date(1995, 11, 25), date(1996, 4, 5))


def is_celebrated_on(original_date, day):
    if original_date == LEAP_DAY and not isleap(day.year):
        return (day.month, day.day) == (2, 28)
    return (day.month, day.day) == (original_date.month, original_date.day)


def list_expected_days(original_dates, today):
    """The reference implementation: tries each of the 31 days."""
    days = (today + timedelta(days=offset) for offset in range(31))
    return [
        day
        for day in days
        for original_date in original_dates
        if original_date and is_celebrated_on(original_date, day)
    ]


@pytest.fixture
def list_consumers_on(sign_in, analyst):
    def list_consumers(today, **params):
        # 00:30 in India, when the date in UTC is still the day before.
        with time_machine.travel(datetime.combine(today - timedelta(days=1), time(19), UTC)):
            return list_all_consumers(sign_in(analyst.user), **params)

    return list_consumers


@given(today=WINTER_DAYS | st.dates(date(2020, 1, 1), date(2120, 1, 1)), birthday=ORIGINAL_DATES)
def test_next_celebration_is_the_first_matching_day(today, birthday):
    days = (today + timedelta(days=offset) for offset in range(367))
    expected = next(day for day in days if is_celebrated_on(birthday, day))

    assert get_next_celebration_date(birthday, today=today) == expected


@given(today=WINTER_DAYS, birthday=ORIGINAL_DATES, anniversary=st.none() | ORIGINAL_DATES)
def test_upcoming_occasions_cover_today_and_30_days(today, birthday, anniversary):
    consumer = Consumer(birthday=birthday, anniversary=anniversary)

    days = [occasion.date for occasion in list_upcoming_occasions(consumer, today=today)]

    assert days == list_expected_days([birthday, anniversary], today)


@settings(max_examples=60, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(
    today=WINTER_DAYS,
    dates=st.lists(st.tuples(*[st.none() | ORIGINAL_DATES] * 2), min_size=5, max_size=15),
)
@example(today=date(2027, 1, 29), dates=[(LEAP_DAY, None)])
@example(today=date(2028, 1, 29), dates=[(LEAP_DAY, None)])
@example(today=date(2027, 2, 28), dates=[(None, LEAP_DAY)])
@example(today=date(2027, 3, 1), dates=[(LEAP_DAY, None)])
@example(today=date(2028, 2, 29), dates=[(LEAP_DAY, LEAP_DAY)])
@example(today=date(2026, 12, 31), dates=[(date(1996, 1, day), None) for day in (30, 31, 1)])
def test_filter_lists_each_consumer_once_soonest_first(
    session, brand, list_consumers_on, today, dates
):
    session.execute(delete(Consumer))
    expected = []
    for birthday, anniversary in dates:
        consumer = create_consumer(session, brand, birthday=birthday, anniversary=anniversary)
        if days := list_expected_days([birthday, anniversary], today):
            expected.append((days[0].isoformat(), str(consumer.id)))

    items = list_consumers_on(today, upcomingOccasions=True, limit=2)

    found = [(item["upcomingOccasions"][0]["date"], item["id"]) for item in items]
    assert sorted(found) == sorted(expected)
    assert found == sorted(found, key=lambda entry: entry[0])


def test_filter_lists_consumer_without_consent_as_not_greetable(session, brand, list_consumers_on):
    create_consumer(session, brand, birthday=date(1990, 7, 11), consent=False)

    [item] = list_consumers_on(date(2026, 7, 1), upcomingOccasions=True)

    assert item["upcomingOccasions"] == [{"kind": "birthday", "date": "2026-07-11"}]
    assert item["canGreet"] is False


@pytest.mark.parametrize("max_candidate_count", [search.MAX_CANDIDATE_COUNT, 1])
def test_filter_combines_with_search(
    session, brand, list_consumers_on, monkeypatch, max_candidate_count
):
    monkeypatch.setattr(search, "MAX_CANDIDATE_COUNT", max_candidate_count)
    create_consumer(session, brand, name="Asha", city="Pune", birthday=date(1990, 7, 2))
    create_consumer(session, brand, name="Bala", city="Agra", birthday=date(1990, 7, 2))
    create_consumer(session, brand, name="Dev", city="Pune", birthday=date(1990, 9, 2))

    items = list_consumers_on(date(2026, 7, 1), upcomingOccasions=True, search="pune")

    assert [item["name"] for item in items] == ["Asha"]


def test_filter_excludes_other_brands(session, other_brand, admin_client):
    for month in range(1, 13):
        create_consumer(session, other_brand, birthday=date(1990, month, 15))

    assert list_names(admin_client, upcomingOccasions=True) == []


@pytest.mark.parametrize(
    ("birthday", "expected"), [(date(2008, 7, 1), True), (date(2008, 7, 2), False), (None, True)]
)
def test_greeting_is_allowed_from_18th_birthday(
    session, brand, list_consumers_on, birthday, expected
):
    create_consumer(session, brand, birthday=birthday, consent=True)

    [item] = list_consumers_on(date(2026, 7, 1))

    assert item["canGreet"] is expected
