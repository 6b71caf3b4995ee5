"""Months, and the quarters and half-years of the Indian financial year."""

from datetime import date, timedelta

from parakh.core.date_range import DateRange, format_date_range

_APRIL = 4
_MONTH, _QUARTER, _HALF_YEAR = 1, 3, 6
_ONE_DAY = timedelta(days=1)


def get_previous_period(date_range: DateRange) -> DateRange:
    """Return the previous month, quarter or half-year, or the preceding range of equal length."""
    month_count = _find_month_count(date_range)
    if month_count:
        first_day = _add_months(date_range.first_day, -month_count)
    else:
        first_day = date_range.first_day - timedelta(days=date_range.day_count)
    return DateRange(first_day, date_range.first_day - _ONE_DAY)


def get_comparison_range(date_range: DateRange, *, today: date) -> DateRange | None:
    """Return the previous period, cut to as many days as an unfinished `date_range` has had."""
    if today < date_range.first_day:
        return None
    previous = get_previous_period(date_range)
    if today > date_range.last_day:
        return previous
    matching_day = previous.first_day + (today - date_range.first_day)
    return DateRange(previous.first_day, min(matching_day, previous.last_day))


def format_period(date_range: DateRange) -> str:
    """Return "January 2027", "Q3 · FY 2026–27", "H2 · FY 2026–27", or the dates."""
    first_day = date_range.first_day
    month_count = _find_month_count(date_range)
    if month_count is None:
        return format_date_range(date_range)
    if month_count == _MONTH:
        return f"{first_day:%B %Y}"
    prefix = "Q" if month_count == _QUARTER else "H"
    ordinal = _get_financial_month_index(first_day) // month_count + 1
    start_year = first_day.year if first_day.month >= _APRIL else first_day.year - 1
    return f"{prefix}{ordinal} · FY {start_year}–{(start_year + 1) % 100:02}"


def _find_month_count(date_range: DateRange) -> int | None:
    """Return the length in months of a calendar period, or None for a custom range."""
    first_day = date_range.first_day
    for month_count in (_MONTH, _QUARTER, _HALF_YEAR):
        is_aligned = first_day.day == 1 and _get_financial_month_index(first_day) % month_count == 0
        if is_aligned and _add_months(first_day, month_count) == date_range.last_day + _ONE_DAY:
            return month_count
    return None


def _get_financial_month_index(day: date) -> int:
    return (day.month - _APRIL) % 12


def _add_months(month_start: date, month_count: int) -> date:
    year_offset, month_index = divmod(month_start.month - 1 + month_count, 12)
    return date(month_start.year + year_offset, month_index + 1, 1)
