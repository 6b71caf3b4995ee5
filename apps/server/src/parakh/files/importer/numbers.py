"""Parses prices and units, from numbers or from text as people and billing software write it."""

import re
import unicodedata
from decimal import ROUND_HALF_UP, Decimal
from functools import lru_cache

from parakh.files.importer.errors import CellError
from parakh.files.importer.text import PARSER_CACHE_SIZE, read_text

MAX_PRICE = Decimal(1_000_000_000)
MAX_UNITS = 1_000_000_000

_PRICE_PRECISION = Decimal("0.0001")
_UNIT_NAME = r"(?:nos?|pcs?|pieces?|units?|ea|each|btls?|bottles?|pkts?|packets?|नग)\.?"
_UNIT_SUFFIX = re.compile(f"{_UNIT_NAME}$")
# The point in "₹.500" abbreviates, as in "Rs.500". The 0 after "रु" is a converted U+0966.
_PRICE_MARKS = re.compile(
    rf"(?:₹|inr|rupees?|rs|रुपये|ரூ)\.?|re\.|(?:रु|रू)(?:[.\u0970]|0(?= ))?|/[-=]$|/ ?{_UNIT_NAME}$"
)
# Only Indian and Western grouping are accepted: "12,50" may be a decimal comma, and is refused.
_NUMBER = re.compile(
    r"(?:\d+|[1-9]\d{0,2}(?:[, ]\d{3})+|[1-9]\d?(?:[, ]\d{2})+[, ]\d{3})(?:\.\d*)?|\.\d+"
)
_DECIMAL_COMMA_NUMBER = re.compile(r"\D*\d[\d. ]*,\d{1,2}\D*")
_SCIENTIFIC_NUMBER = re.compile(r"\d(?:\.\d+)?e[+-]\d{1,2}")
_NEGATIVE_NUMBER = re.compile(r"(?:[-\u2212\u2013]|\(-\))(.+)|(.+)-|\((.+)\)")


@lru_cache(maxsize=PARSER_CACHE_SIZE, typed=True)
def parse_price(value: object) -> Decimal:
    price = _parse_amount(value, _PRICE_MARKS, "is not an amount in rupees, such as 1,249.50")
    if price > MAX_PRICE:
        raise CellError("is more than ₹100 crore")
    return price.quantize(_PRICE_PRECISION, ROUND_HALF_UP)


@lru_cache(maxsize=PARSER_CACHE_SIZE, typed=True)
def parse_units(value: object) -> int:
    units = _parse_amount(value, _UNIT_SUFFIX, "is not a number")
    if units > MAX_UNITS:
        raise CellError("is more than 100 crore")
    if units != int(units):
        raise CellError("is not a whole number")
    return int(units)


def has_decimal_comma(value: object) -> bool:
    return isinstance(value, str) and _DECIMAL_COMMA_NUMBER.fullmatch(value[:100]) is not None


def convert_digits(text: str) -> str:
    """Replace the digits of other scripts, such as Devanagari, with 0 to 9."""
    return re.sub(r"[^\D0-9]", lambda digit: str(unicodedata.digit(digit[0])), text)


def _parse_amount(value: object, unit_pattern: re.Pattern[str], invalid_message: str) -> Decimal:
    text = convert_digits(unicodedata.normalize("NFKC", read_text(value)).casefold())
    # Two spaces are no digit separator, so "12 Rs 50" cannot become one number.
    text = unit_pattern.sub("  ", text.removeprefix("'")).strip()
    negative = _NEGATIVE_NUMBER.fullmatch(text)
    magnitude = "".join(negative.groups("")) if negative else text.removeprefix("+")
    magnitude = magnitude.strip()
    if not (_NUMBER.fullmatch(magnitude) or _SCIENTIFIC_NUMBER.fullmatch(magnitude)):
        raise CellError(invalid_message)
    amount = Decimal(re.sub("[, ]", "", magnitude))
    if negative and amount:
        raise CellError("is negative")
    return amount
