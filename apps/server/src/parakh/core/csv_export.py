"""Writes CSV that a spreadsheet opens without evaluating or altering its text."""

import csv
import re
from collections.abc import Iterable, Sequence
from functools import lru_cache
from io import TextIOWrapper
from typing import BinaryIO

CSV_MEDIA_TYPE = "text/csv"

_CONVERTED_TEXT = re.compile(
    r"""
    [\t\r] | \s*[=+\-@]       # evaluated as a formula
    | (0\d+ | \d{12,})$       # read as a number, which loses leading zeros or trailing digits
    """,
    re.VERBOSE,
)


def write_csv(stream: BinaryIO, *, header: Sequence[str], rows: Iterable[Sequence[object]]) -> None:
    """Write `rows` one at a time, and leave `stream` open. A None cell is written empty."""
    # Excel reads UTF-8 only after a byte order mark.
    text_stream = TextIOWrapper(stream, encoding="utf-8-sig", newline="")
    try:
        writer = csv.writer(text_stream)
        writer.writerow(header)
        writer.writerows(map(_escape_cells, rows))
    finally:
        text_stream.detach()


def _escape_cells(row: Sequence[object]) -> list[object]:
    return [_escape_text(cell) if isinstance(cell, str) else cell for cell in row]


# Records repeat their names and codes, and a lookup is cheaper than a match.
@lru_cache(maxsize=4096)
def _escape_text(text: str) -> str:
    return f"'{text}" if _CONVERTED_TEXT.match(text) else text
