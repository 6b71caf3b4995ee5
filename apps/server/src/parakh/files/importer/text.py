"""Reads cells as the text that Excel displays."""

import re
import unicodedata
from datetime import date, datetime
from decimal import Decimal
from functools import lru_cache

from openpyxl.cell.cell import ERROR_CODES
from openpyxl.utils.escape import unescape

from parakh.files.importer.errors import CellError
from parakh.files.importer.sheets import UNSAVED_FORMULA

MAX_CODE_LENGTH = 100
MAX_NAME_LENGTH = 300
PARSER_CACHE_SIZE = 16_384
"""A column repeats few values many times, so each parser remembers its results."""

_ERROR_VALUES = {*ERROR_CODES, "#SPILL!", "#CALC!", "#FIELD!", "#BLOCKED!", "#GETTING_DATA"}
# The zero-width joiner and non-joiner stay, because Indic scripts need them.
_INVISIBLE_CHARACTERS = re.compile(
    r"[\x00-\x08\x0e-\x1b\x7f\xad\u200b\u200e\u200f\u202a-\u202e\u2060\ud800-\udfff\ufeff"
    r"\ufffe\uffff]"
)


def convert_to_decimal(number: float) -> Decimal:
    """Keep Excel's 15 significant digits, so that 74.20999999999999 is 74.21."""
    if isinstance(number, int) or number.is_integer():
        return Decimal(int(number))
    return Decimal(f"{number:.15g}")


def format_value(value: object) -> str:
    """Return `value` as one line of text, which is empty for a blank cell."""
    if isinstance(value, str):
        visible_text = _INVISIBLE_CHARACTERS.sub("", unescape(value))
        return " ".join(unicodedata.normalize("NFC", visible_text).split())
    if value is None:
        return ""
    if isinstance(value, bool):
        return str(value).upper()
    if isinstance(value, int | float):
        return f"{convert_to_decimal(value):f}"
    if isinstance(value, date):
        return (value.date() if isinstance(value, datetime) else value).isoformat()
    return str(value)


def read_text(value: object) -> str:
    """Return the text of a cell that must hold a value."""
    text = format_value(value)
    if not text:
        raise CellError("is missing")
    if text == UNSAVED_FORMULA:
        raise CellError(
            "is a formula with no saved value (open the file in Excel and save it again)"
        )
    if text in _ERROR_VALUES:
        raise CellError("is an Excel error")
    return text


@lru_cache(maxsize=PARSER_CACHE_SIZE, typed=True)
def parse_text(value: object, max_length: int) -> str:
    text = read_text(value)
    if len(text) > max_length:
        raise CellError(f"is longer than {max_length} characters")
    return text
