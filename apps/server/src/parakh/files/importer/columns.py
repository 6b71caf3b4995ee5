"""The columns of a sales sheet, and the names that exports give them."""

import re
import unicodedata
from collections.abc import Iterable
from enum import StrEnum
from functools import lru_cache
from typing import NamedTuple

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
    Column.SKU: (
        *("Item Code", "Product Code", "SKU Code", "SKU ID", "Seller SKU", "Material Code"),
        *("Material Number", "उत्पाद कोड", "आइटम कोड"),
    ),
    Column.NAME: (
        *("Product Name", "Item Name", "SKU Name", "Name of Item", "Product Title"),
        *("Material Description", "नाम", "उत्पाद का नाम"),
    ),
    Column.CATEGORY: (
        *("Product Category", "Item Category", "Item Group", "Product Group", "Stock Group"),
        *("Material Group", "श्रेणी"),
    ),
    Column.PRICE: (
        *("Unit Price", "Price per Unit", "Rate", "Rate per Unit", "Selling Price", "Sale Price"),
        *("Sales Price", "Sale Rate", "Sales Rate", "मूल्य", "कीमत", "दर"),
    ),
    Column.UNITS_SOLD: (
        *("Qty", "Quantity", "Qty Sold", "Quantity Sold", "Sold Qty", "Sale Qty", "Sales Qty"),
        *("Billed Qty", "Billed Quantity", "मात्रा"),
    ),
    Column.SALE_DATE: (
        *("Invoice Date", "Bill Date", "Billing Date", "Voucher Date", "Sales Date"),
        *("Date of Sale", "दिनांक", "तारीख", "बिक्री दिनांक", "बिक्री की तारीख"),
    ),
    Column.BATCH: ("Batch No", "Batch Number", "Batch Code", "Lot No", "Lot Number", "बैच"),
    Column.STATE: ("State Name", "State/UT", "राज्य"),
}

GENERIC_ALIASES: NameTable = {
    Column.NAME: ("Product", "Item", "Stock Item"),
    Column.UNITS_SOLD: ("Units",),
    Column.SALE_DATE: ("Date",),
    Column.STATE: ("Ship To State", "Shipping State", "Delivery State"),
}
"""Names that often mean something else, and count only when no better name is in the row."""

FALLBACK_ALIASES: NameTable = {
    Column.SKU: ("Material",),
    Column.NAME: ("Item Description",),
    Column.SALE_DATE: ("Order Date",),
    Column.STATE: ("Place of Supply",),
}
"""Names that count only when the row has no generic alias either."""

STATUS_NAMES = (
    *("Status", "Order Status", "Item Status", "Invoice Status", "Transaction Type"),
    *("Event Type", "Voucher Type", "Vch Type", "Document Type", "Billing Type"),
)
"""Columns that can mark a row as a return or a cancellation. A sheet can have several."""

# A unit or a hint after the name, as in "Price (INR)" and "Sale Date [dd/mm/yyyy]".
_UNIT_SUFFIX = re.compile(r"(?:in)?(?:inr|rs|rupees|रु|रुपये|nos|pcs|नग|ddmmyyyy|ddmmyy|yyyymmdd)$")


class NameMatch(NamedTuple):
    column: Column
    rank: int
    """Lower is better: the index of the name's table in `_NAME_TABLES`."""


def _normalize_name(name: str) -> str:
    """Drop case, spaces and punctuation, but not the signs of "Rate %" and "Price ($)"."""
    return "".join(
        letter
        for letter in unicodedata.normalize("NFKC", format_value(name)).casefold()
        if unicodedata.category(letter)[0] in "LMN" or letter in "%$€£"
    )


_NAME_TABLES = (EXACT_NAMES, ALIASES, GENERIC_ALIASES, FALLBACK_ALIASES)
_STATUS_KEYS = {_normalize_name(name) for name in STATUS_NAMES}
_MATCHES_BY_NAME = {
    _normalize_name(name): NameMatch(column, rank)
    for rank, names_by_column in enumerate(_NAME_TABLES)
    for column, names in names_by_column.items()
    for name in names
}


@lru_cache(maxsize=PARSER_CACHE_SIZE)
def match_name(text: str) -> NameMatch | None:
    name = _normalize_name(text)
    return _MATCHES_BY_NAME.get(name) or _MATCHES_BY_NAME.get(_UNIT_SUFFIX.sub("", name))


def find_column_candidates(row: Row) -> dict[Column, list[int]]:
    """Map each column that `row` names to the indexes of the cells that name it best."""
    indexes_by_match: dict[NameMatch, list[int]] = {}
    for index, value in enumerate(row):
        if isinstance(value, str) and (match := match_name(value)):
            indexes_by_match.setdefault(match, []).append(index)
    worst_first = sorted(indexes_by_match, key=lambda match: match.rank, reverse=True)
    return {match.column: indexes_by_match[match] for match in worst_first}


def list_missing_columns(columns: Iterable[Column]) -> list[Column]:
    return [column for column in REQUIRED_COLUMNS if column not in columns]


def find_status_indexes(row: Row) -> list[int]:
    return [
        index
        for index, value in enumerate(row)
        if isinstance(value, str) and _normalize_name(value) in _STATUS_KEYS
    ]
