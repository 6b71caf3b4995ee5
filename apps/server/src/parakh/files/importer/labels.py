"""The words with which exports mark a row that is not a sale."""

import re
from functools import lru_cache

from parakh.files.importer.text import PARSER_CACHE_SIZE, format_value

_TOTAL_WORD = r"(?:(?:grand|sub|net|page|g\.)[ -]?)?totals?|कुल योग|कुल|योग|மொத்தம்"
_TOTAL_LABEL = re.compile(rf"\W*(?:{_TOTAL_WORD})\W*", re.IGNORECASE)
# SAP labels its subtotals with asterisks.
_PHRASE_WITH_TOTAL = re.compile(rf"(?:^|\W)(?:{_TOTAL_WORD})(?:\W|$)|^\*+$", re.IGNORECASE)
_NON_SALE_STATUS = re.compile(
    r"(?:(?:sales?|order|customer|courier) )?"
    r"(?:cancel(?:l?ed|lation)?|return(?:ed)?|refund(?:ed)?|rto|void(?:ed)?|purchase"
    r"|(?:credit|cr\.?) ?(?:note|memo)|free ?replacement)s?"
    r"(?: (?:by|to) \w+| orders?| register| complete| delivered)?",
    re.IGNORECASE,
)


def is_total_label(value: object) -> bool:
    return _TOTAL_LABEL.fullmatch(format_value(value)) is not None


def has_total_label(value: object) -> bool:
    """Return whether `value` contains a total label, as "Spices Total" does."""
    return _PHRASE_WITH_TOTAL.search(format_value(value)) is not None


@lru_cache(maxsize=PARSER_CACHE_SIZE)
def find_non_sale_status(*statuses: object) -> str | None:
    texts = (format_value(status).replace("_", " ") for status in statuses)
    return next(filter(_NON_SALE_STATUS.fullmatch, texts), None)
