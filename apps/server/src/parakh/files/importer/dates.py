"""Parses sale dates from date cells, serial numbers and text."""

import re
import unicodedata
from datetime import date, datetime, timedelta
from enum import Enum, auto
from functools import lru_cache

from parakh.core.clock import to_india_date
from parakh.files.importer.errors import CellError
from parakh.files.importer.numbers import convert_digits
from parakh.files.importer.text import PARSER_CACHE_SIZE, format_value, read_text

FIRST_YEAR = 1990
LAST_YEAR = 2099

_MONTH_NAMES = (
    "january jan जनवरी",
    "february feb फरवरी फ़रवरी",
    "march mar मार्च",
    "april apr अप्रैल",
    "may मई",
    "june jun जून",
    "july jul जुलाई",
    "august aug अगस्त",
    "september sep sept सितंबर सितम्बर",
    "october oct अक्टूबर अक्तूबर",
    "november nov नवंबर नवम्बर",
    "december dec दिसंबर दिसम्बर",
)
_MONTH_NUMBERS = {
    unicodedata.normalize("NFKC", name): month
    for month, names in enumerate(_MONTH_NAMES, start=1)
    for name in names.split()
}

_WEEKDAY = r"(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*[., ]+)?"
_CLOCK_TIME = r"\d{1,2}[:.]\d{2}(?:[:.]\d{2}(?:\.\d+)?)?(?: ?[ap]\.?m\.?| ?hrs)?"
_TIME = rf"(?:(?:,? |t| at ){_CLOCK_TIME}(?: ist)?)?"
_DAY = r"(?P<day>\d{1,2})(?:st|nd|rd|th)?"
_MONTH_NAME = r"(?P<month>[^\d ,./'-]+)"
_YEAR = r"'?(?P<year>\d{4}|\d{2})"
_SEPARATOR = r"[ ,./\\-]"


def _compile_date(pattern: str) -> re.Pattern[str]:
    return re.compile(f"{_WEEKDAY}{pattern}{_TIME}")


_NUMERIC_DATE = _compile_date(
    rf"(?P<day>\d{{1,2}}){_SEPARATOR}+(?P<month>\d{{1,2}}){_SEPARATOR}+{_YEAR}"
)
_UNAMBIGUOUS_DATES = (
    _compile_date(rf"(?P<year>\d{{4}}){_SEPARATOR}(?P<month>\d{{1,2}}){_SEPARATOR}{_DAY}"),
    _compile_date(rf"(?P<year>\d{{4}}){_SEPARATOR}{_MONTH_NAME}{_SEPARATOR}{_DAY}"),
    _compile_date(r"(?P<year>(?:19|20)\d{2})(?P<month>[01]\d)(?P<day>\d{2})"),
    _compile_date(rf"{_DAY}(?: of)?{_SEPARATOR}*{_MONTH_NAME}{_SEPARATOR}*{_YEAR}"),
    _compile_date(rf"{_MONTH_NAME}{_SEPARATOR}*{_DAY}{_SEPARATOR}+{_YEAR}"),
)
_SERIAL_NUMBER = re.compile(r"\d{5}(?:\.\d+)?")
_INSTANT = re.compile(r"\d{4}-\d{2}-\d{2}[t ][\d:.]+ ?(?:z|[+-]\d{2}:?\d{2})")


class DateOrder(Enum):
    """What a text date such as 05/04/2026 says about the order of its day and month."""

    DAY_FIRST = auto()
    MONTH_FIRST = auto()
    EITHER = auto()


@lru_cache(maxsize=PARSER_CACHE_SIZE, typed=True)
def detect_date_order(value: object) -> DateOrder | None:
    """Return the orders that `value` allows, or None when the order plays no part in it."""
    match = _NUMERIC_DATE.fullmatch(_normalize_text(format_value(value)))
    if match is None:
        return None
    year, first, second = _expand_year(match["year"]), int(match["day"]), int(match["month"])
    can_be_day_first = _build_date(year, second, first) is not None
    can_be_month_first = _build_date(year, first, second) is not None
    if can_be_day_first:
        return DateOrder.EITHER if can_be_month_first else DateOrder.DAY_FIRST
    return DateOrder.MONTH_FIRST if can_be_month_first else None


@lru_cache(maxsize=PARSER_CACHE_SIZE, typed=True)
def parse_date(value: object, epoch: datetime, is_month_first: bool = False) -> date:
    """Parse `value`; `epoch` is the origin of the workbook's serial numbers."""
    sale_date = _parse_text_date(_normalize_text(read_text(value)), epoch, is_month_first)
    if sale_date is None:
        order = "month/day/year" if is_month_first else "day/month/year"
        raise CellError(f"is not a real date (write it as {order})")
    if not FIRST_YEAR <= sale_date.year <= LAST_YEAR:
        raise CellError(f"is not between {FIRST_YEAR} and {LAST_YEAR}")
    return sale_date


def _normalize_text(text: str) -> str:
    return convert_digits(unicodedata.normalize("NFKC", text).casefold()).removeprefix("'")


def _parse_text_date(text: str, epoch: datetime, is_month_first: bool) -> date | None:
    if _SERIAL_NUMBER.fullmatch(text):
        return (epoch + timedelta(days=float(text))).date()
    if _INSTANT.fullmatch(text):
        return _parse_instant(text)
    if match := _NUMERIC_DATE.fullmatch(text):
        first, second = int(match["day"]), int(match["month"])
        month, day = (first, second) if is_month_first else (second, first)
        return _build_date(_expand_year(match["year"]), month, day)
    for pattern in _UNAMBIGUOUS_DATES:
        if match := pattern.fullmatch(text):
            name = match["month"]
            month = int(name) if name.isdecimal() else _MONTH_NUMBERS.get(name, 0)
            return _build_date(_expand_year(match["year"]), month, int(match["day"]))
    return None


def _parse_instant(text: str) -> date | None:
    try:
        return to_india_date(datetime.fromisoformat(text.upper()))
    except (ValueError, OverflowError):
        return None


def _expand_year(digits: str) -> int:
    year = int(digits)
    if len(digits) == 4:
        return year
    return 1900 + year if 1900 + year >= FIRST_YEAR else 2000 + year


def _build_date(year: int, month: int, day: int) -> date | None:
    try:
        return date(year, month, day)
    except ValueError:
        return None
