"""Finds the header of a sheet's sales table, which can span two rows."""

from collections import deque
from collections.abc import Iterator
from itertools import zip_longest
from typing import NamedTuple

from openpyxl.utils import get_column_letter

from parakh.files.importer.columns import (
    Column,
    find_column_candidates,
    find_status_indexes,
    list_missing_columns,
    match_name,
)
from parakh.files.importer.errors import WorkbookError
from parakh.files.importer.sheets import Row
from parakh.files.importer.text import format_value

_AMOUNT_COLUMNS = (Column.PRICE, Column.UNITS_SOLD)
_MAX_PRECEDING_ROW_COUNT = 20
_MAX_MISSING_COLUMN_COUNT = 2


class Header(NamedTuple):
    rows: list[Row]
    names: Row
    column_indexes: dict[Column, int]
    status_indexes: list[int]


class HeaderSearch(NamedTuple):
    header: Header | None
    preceding_rows: deque[tuple[int, Row]]
    """The last non-blank rows before the header, with their row numbers."""
    missing_columns: list[Column]
    """What the closest row lacks. It is empty if there is a header or the sheet is blank."""


def find_header(sheet_name: str, numbered_rows: Iterator[tuple[int, Row]]) -> HeaderSearch:
    """Consume `numbered_rows` up to the first row, or pair of rows, with the required columns."""
    preceding_rows: deque[tuple[int, Row]] = deque(maxlen=_MAX_PRECEDING_ROW_COUNT)
    closest_match: list[Column] = []
    for row_number, cells in numbered_rows:
        if not any(format_value(value) for value in cells):
            continue
        candidates = [([cells], cells)]
        if preceding_rows and find_column_candidates(upper_row := preceding_rows[-1][1]):
            candidates.append(([upper_row, cells], _merge_names(upper_row, cells)))
        for rows, names in candidates:
            missing_columns = list_missing_columns(find_column_candidates(names))
            if not missing_columns:
                return HeaderSearch(_build_header(rows, names, sheet_name), preceding_rows, [])
            closest_match = min(closest_match or missing_columns, missing_columns, key=len)
        preceding_rows.append((row_number, cells))
    return HeaderSearch(None, preceding_rows, closest_match)


def match_later_header(row: Row, first_header: Header, sheet_name: str) -> Header | None:
    """Return the header of a further table on the sheet, even if it lacks a few columns.

    A table of returns must not be read with the header of the sales above it.
    """
    if row in first_header.rows:
        return first_header
    if len(list_missing_columns(find_column_candidates(row))) > _MAX_MISSING_COLUMN_COUNT:
        return None
    return _build_header([row], row, sheet_name)


def is_subheader_row(row: Row, header: Header, sheet_name: str) -> bool:
    """Return whether `row`, the first under `header`, only completes its names, as "(Rs.)" does.

    Raises `WorkbookError` if it divides the price or the units, as "Free" and "Billed" do.
    """
    texts = dict(enumerate(map(format_value, row)))
    if any(letter.isdecimal() for text in texts.values() for letter in text):
        return False
    names = dict(enumerate(map(format_value, header.names)))
    full_names = []
    for column in _AMOUNT_COLUMNS:
        index = header.column_indexes[column]
        if texts.get(index):
            if texts.get(index + 1) and not names.get(index + 1):
                raise _create_ambiguity_error(row, [index, index + 1], column, sheet_name)
            full_names.append(f"{names[index]} {texts[index]}")
    return bool(full_names) and all(map(match_name, full_names))


def _merge_names(upper_row: Row, lower_row: Row) -> list[str]:
    """Return one name a column. A name merged across columns is stored in the first of them."""
    names = []
    group = ""
    for upper, lower in zip_longest(map(format_value, upper_row), map(format_value, lower_row)):
        group = (upper or group) if lower else ""
        full_name = f"{group} {lower}".strip() if lower else upper or ""
        # "Rate" under "CGST" is not a price, but "Category" under any group is the category.
        match = match_name(lower) if lower else None
        is_lower_sufficient = match is not None and match.column not in _AMOUNT_COLUMNS
        names.append(lower if is_lower_sufficient and not match_name(full_name) else full_name)
    return names


def _build_header(rows: list[Row], names: Row, sheet_name: str) -> Header:
    candidates = find_column_candidates(names)
    for column, indexes in candidates.items():
        if len(indexes) > 1:
            raise _create_ambiguity_error(names, indexes, column, sheet_name)
    column_indexes = {column: indexes[0] for column, indexes in candidates.items()}
    return Header(rows, names, column_indexes, find_status_indexes(names))


def _create_ambiguity_error(
    names: Row, indexes: list[int], column: Column, sheet_name: str
) -> WorkbookError:
    first, second = (
        f"“{format_value(names[index])}” (column {get_column_letter(index + 1)})"
        for index in indexes[:2]
    )
    return WorkbookError(
        f"On sheet “{sheet_name}”, both {first} and {second} could be the {column} column. "
        f"Name only the right one “{column}”, in one row with the other column names, "
        "then upload the file again."
    )
