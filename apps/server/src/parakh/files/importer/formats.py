"""Number formats that change a cell's meaning: percentages, and the zero padding of codes."""

import re
from functools import lru_cache

from parakh.files.importer.text import format_value

_DIGIT_MASK = re.compile(r'(?:[0\- ]|"[^"]*"|\\.)+')
_PERCENTAGE_FORMAT = re.compile(r"[#0,.]+ ?%")
_MASK_TOKEN = re.compile(r'(0)|"([^"]*)"|\\?(.)')


class MaskedNumber(int):
    """A whole number that Excel displays through a format such as 000000 or "KH-"000."""

    displayed_text: str


@lru_cache(maxsize=256)
def _parse_digit_mask(number_format: str | None) -> tuple[str | None, ...] | None:
    """Split a format that pads or labels digits into its literals, with None for each digit."""
    mask = (number_format or "").partition(";")[0]
    if not _DIGIT_MASK.fullmatch(mask):
        return None
    tokens = tuple(
        None if digit else quoted + literal for digit, quoted, literal in _MASK_TOKEN.findall(mask)
    )
    return tokens if None in tokens and len(tokens) > 1 else None


def is_significant_format(number_format: str | None) -> bool:
    return bool(_PERCENTAGE_FORMAT.match(number_format or "") or _parse_digit_mask(number_format))


def apply_number_format(value: object, number_format: str | None) -> object:
    """Return a percentage as text, a padded code as a `MaskedNumber`, and any other value as is."""
    if isinstance(value, bool) or not isinstance(value, int | float):
        return value
    if _PERCENTAGE_FORMAT.match(number_format or ""):
        return f"{format_value(value * 100)}%"
    tokens = _parse_digit_mask(number_format)
    if tokens is None or value < 0 or value % 1:
        return value
    digit_count = tokens.count(None)
    digits = str(int(value)).zfill(digit_count)
    # The first digit of the mask takes all those that the mask has no room for.
    first_length = len(digits) - digit_count + 1
    groups = iter([digits[:first_length], *digits[first_length:]])
    number = MaskedNumber(value)
    number.displayed_text = "".join(next(groups) if token is None else token for token in tokens)
    return number


def get_displayed_code(value: object) -> object:
    return value.displayed_text if isinstance(value, MaskedNumber) else value
