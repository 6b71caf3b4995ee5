"""Bounds the text that an import can hold in memory, in its error rows and its parsers' caches."""

from collections.abc import Iterator
from dataclasses import replace
from operator import length_hint

from parakh.files.importer.errors import OversizedWorkbookError
from parakh.files.importer.sheets import Row, Sheet

MAX_CHARACTER_COUNT = 50_000_000


def limit_text(sheets: Iterator[Sheet]) -> Iterator[Sheet]:
    """Count text cell by cell, because a small file can repeat one shared string in every cell."""
    character_count = 0

    def count_characters(rows: Iterator[Row]) -> Iterator[Row]:
        nonlocal character_count
        for row in rows:
            # length_hint is 0 for a value that is not text.
            character_count += sum(map(length_hint, row))
            if character_count > MAX_CHARACTER_COUNT:
                raise OversizedWorkbookError("5 crore characters of text")
            yield row

    for sheet in sheets:
        yield replace(sheet, rows=count_characters(sheet.rows))
