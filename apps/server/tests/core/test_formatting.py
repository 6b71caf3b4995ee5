from datetime import UTC, datetime
from decimal import Decimal

import pytest

from parakh.core.formatting import format_count, format_date_time, format_rupees


@pytest.mark.parametrize(
    ("count", "expected"), [(999, "999"), (1000, "1,000"), (18640250, "1,86,40,250")]
)
def test_count_has_indian_grouping(count, expected):
    assert format_count(count) == expected


def test_rupees_round_half_up():
    assert format_rupees(Decimal("123456.125")) == "₹1,23,456.13"


def test_time_is_india_time():
    assert format_date_time(datetime(2027, 3, 31, 18, 40, tzinfo=UTC)) == "1 Apr 2027, 12:10 am"
