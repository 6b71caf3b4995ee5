"""The columns of a sales sheet, and how a header row is recognised."""

import re
import unicodedata
from collections.abc import Iterable
from enum import StrEnum
from functools import lru_cache
from typing import NamedTuple

from openpyxl.utils import get_column_letter

from parakh.files.importer.errors import WorkbookError
from parakh.files.importer.sheets import Row
from parakh.files.importer.text import PARSER_CACHE_SIZE, format_value


class Column(StrEnum):
    SKU = "SKU"
    NAME = "Name"
    CATEGORY = "Category"
    PRICE = "Price"
    UNITS_SOLD = "Units Sold"
    SALE_DATE = "Sale Date"
    BATCH = "Batch"
    STATE = "State"


NameTable = dict[Column, tuple[str, ...]]

REQUIRED_COLUMNS = tuple(column for column in Column if column not in (Column.BATCH, Column.STATE))

EXACT_NAMES: NameTable = {column: (column.value,) for column in Column}

ALIASES: NameTable = {
    Column.SKU: ("Item Code", "Product Code", "SKU Code", "SKU ID", "Material Code", "उत्पाद कोड"),
    Column.NAME: ("Product Name", "Item Name", "SKU Name", "नाम", "उत्पाद का नाम"),
    Column.CATEGORY: ("Product Category", "Item Category", "Item Group", "Stock Group", "श्रेणी"),
    Column.PRICE: ("Unit Price", "Rate", "Selling Price", "Sale Price", "मूल्य", "कीमत", "दर"),
    Column.UNITS_SOLD: ("Qty", "Quantity", "Qty Sold", "Quantity Sold", "Sold Qty", "मात्रा"),
    Column.SALE_DATE: (
        *("Invoice Date", "Bill Date", "Voucher Date", "Sales Date", "Date of Sale"),
        *("दिनांक", "तारीख"),
    ),
    Column.BATCH: ("Batch No", "Batch Number", "Batch Code", "Lot No", "Lot Number", "बैच"),
    Column.STATE: ("State Name", "State/UT", "राज्य"),
}

GENERIC_ALIASES: NameTable = {
    Column.NAME: ("Product", "Item"),
    Column.UNITS_SOLD: ("Units",),
    Column.SALE_DATE: ("Date",),
}
"""Names that often mean something else, and count only when no better name is in the row."""

# A unit or a hint after the name, as in "Price (INR)" and "Sale Date [dd/mm/yyyy]".
_UNIT_SUFFIX = re.compile(r"(?:in)?(?:inr|rs|rupees|nos|pcs|ddmmyyyy|ddmmyy|yyyymmdd)$")


class _NameMatch(NamedTuple):
    column: Column
    rank: int
    """Lower is better: 0 for the exact name, 1 for an alias, 2 for a generic alias."""


def _normalize_name(name: str) -> str:
    folded_name = unicodedata.normalize("NFKC", name).casefold()
    return "".join(letter for letter in folded_name if unicodedata.category(letter)[0] in "LMN")


_MATCHES_BY_NAME = {
    _normalize_name(name): _NameMatch(column, rank)
    for rank, names_by_column in enumerate((EXACT_NAMES, ALIASES, GENERIC_ALIASES))
    for column, names in names_by_column.items()
    for name in names
}


@lru_cache(maxsize=PARSER_CACHE_SIZE)
def _match_name(text: str) -> _NameMatch | None:
    name = _normalize_name(format_value(text))
    return _MATCHES_BY_NAME.get(name) or _MATCHES_BY_NAME.get(_UNIT_SUFFIX.sub("", name))


def find_column_candidates(row: Row) -> dict[Column, list[int]]:
    """Map each column that `row` names to the indexes of the cells that name it best."""
    indexes_by_match: dict[_NameMatch, list[int]] = {}
    for index, value in enumerate(row):
        if isinstance(value, str) and (match := _match_name(value)):
            indexes_by_match.setdefault(match, []).append(index)
    worst_first = sorted(indexes_by_match, key=lambda match: match.rank, reverse=True)
    return {match.column: indexes_by_match[match] for match in worst_first}


def list_missing_columns(columns: Iterable[Column]) -> list[Column]:
    return [column for column in REQUIRED_COLUMNS if column not in columns]


def match_header(row: Row, sheet_name: str) -> dict[Column, int] | None:
    """Return each column's index if `row` names all the required columns."""
    candidates = find_column_candidates(row)
    if list_missing_columns(candidates):
        return None
    for column, indexes in candidates.items():
        if len(indexes) > 1:
            first, second = (
                f"“{format_value(row[index])}” (column {get_column_letter(index + 1)})"
                for index in indexes[:2]
            )
            raise WorkbookError(
                f"On sheet “{sheet_name}”, both {first} and {second} could be the {column} "
                f"column. Name only the right one “{column}”, then upload the file again."
            )
    return {column: indexes[0] for column, indexes in candidates.items()}
