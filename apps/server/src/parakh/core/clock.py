"""The current time, and the India calendar in which every date is computed."""

from datetime import UTC, date, datetime, time, timedelta, timezone

INDIA_TIME_ZONE = timezone(timedelta(hours=5, minutes=30), "IST")


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_india_today() -> date:
    return to_india_date(get_current_time())


def to_india_date(instant: datetime) -> date:
    return instant.astimezone(INDIA_TIME_ZONE).date()


def get_india_midnight(day: date) -> datetime:
    """Return the instant at which `day` starts in India."""
    return datetime.combine(day, time.min, INDIA_TIME_ZONE)
