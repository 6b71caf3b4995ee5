"""What the .xlsx and .xls readers have in common."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple

UNSAVED_FORMULA = "#UNSAVED!"
"""The value of a formula cell whose result was not saved with the workbook."""

Row = Sequence[object]
"""Cell values: text, numbers, booleans, dates, and None for a blank."""


class MergedRange(NamedTuple):
    """The first column of a merged cell that spans several rows."""

    first_row_number: int
    last_row_number: int
    column_index: int


@dataclass(frozen=True)
class Sheet:
    name: str
    epoch: datetime
    """The origin of date serial numbers: the 1900 or the 1904 date system."""
    rows: Iterator[Row]
    """Every row from row 1 on, blank ones included. Rows differ in length."""
    merged_ranges: Sequence[MergedRange]
