"""Numbers and dates as Indian readers write them."""

import re
from datetime import date, datetime
from decimal import ROUND_HALF_UP, Decimal

from parakh.core.clock import INDIA_TIME_ZONE

_PAISA = Decimal("0.01")
_GROUP_BOUNDARY = re.compile(r"(?<=\d)(?=(?:\d{2})*\d{3}$)")


def round_to_paisa(amount: Decimal) -> Decimal:
    return amount.quantize(_PAISA, ROUND_HALF_UP)


def format_count(count: int) -> str:
    """18640250 becomes 1,86,40,250."""
    return _GROUP_BOUNDARY.sub(",", str(count))


def format_rupees(amount: Decimal) -> str:
    """123456.5 becomes ₹1,23,456.50."""
    rupees, paise = f"{round_to_paisa(amount):f}".split(".")
    return f"₹{_GROUP_BOUNDARY.sub(',', rupees)}.{paise}"


def format_date(day: date) -> str:
    """2027-01-08 becomes 8 Jan 2027."""
    return f"{day.day} {day:%b %Y}"


def format_date_time(instant: datetime) -> str:
    """Return `instant` in India time, as in 8 Jan 2027, 4:05 pm."""
    local = instant.astimezone(INDIA_TIME_ZONE)
    return (
        f"{format_date(local)}, {local.hour % 12 or 12}:{local:%M} {local.strftime('%p').lower()}"
    )
