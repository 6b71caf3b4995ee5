from datetime import date

import pytest

from parakh.core.date_range import DateRange
from parakh.reports.periods import format_period, get_comparison_range, get_previous_period


def parse_range(text):
    return DateRange(*map(date.fromisoformat, text.split()))


@pytest.mark.parametrize(
    ("period", "expected"),
    [
        ("2027-01-01 2027-01-31", "January 2027"),
        ("2026-04-01 2026-06-30", "Q1 · FY 2026–27"),
        ("2027-01-01 2027-03-31", "Q4 · FY 2026–27"),
        ("2026-04-01 2026-09-30", "H1 · FY 2026–27"),
        ("2026-10-01 2027-03-31", "H2 · FY 2026–27"),
        ("2026-01-01 2026-06-30", "1 Jan – 30 Jun 2026"),
        ("2026-12-20 2027-01-05", "20 Dec 2026 – 5 Jan 2027"),
        ("2026-05-02 2026-05-02", "2 May 2026"),
    ],
)
def test_period_is_named_by_the_financial_year(period, expected):
    assert format_period(parse_range(period)) == expected


@pytest.mark.parametrize(
    ("period", "expected"),
    [
        ("2024-03-01 2024-03-31", "2024-02-01 2024-02-29"),
        ("2026-04-01 2026-06-30", "2026-01-01 2026-03-31"),
        ("2026-04-01 2026-09-30", "2025-10-01 2026-03-31"),
    ],
)
def test_previous_calendar_period_has_its_own_length(period, expected):
    assert get_previous_period(parse_range(period)) == parse_range(expected)


def test_previous_custom_range_has_the_same_length():
    previous = get_previous_period(parse_range("2026-05-11 2026-05-20"))

    assert previous == parse_range("2026-05-01 2026-05-10")


def test_unfinished_period_is_compared_with_as_many_days():
    result = get_comparison_range(parse_range("2027-01-01 2027-03-31"), today=date(2027, 1, 10))

    assert result == parse_range("2026-10-01 2026-10-10")


def test_comparison_ends_with_a_shorter_previous_month():
    result = get_comparison_range(parse_range("2027-03-01 2027-03-31"), today=date(2027, 3, 30))

    assert result == parse_range("2027-02-01 2027-02-28")


def test_future_period_has_no_comparison():
    period = parse_range("2027-03-01 2027-03-31")

    assert get_comparison_range(period, today=date(2027, 2, 28)) is None
