"""A cell merged down several rows displays in all of them, but is stored only in the first."""

from collections import defaultdict
from collections.abc import Iterable

from parakh.files.importer.sheets import MergedRange, Row


class MergedCells:
    def __init__(self, ranges: Iterable[MergedRange]) -> None:
        self._ranges_by_first_row: dict[int, list[MergedRange]] = defaultdict(list)
        for merged_range in ranges:
            self._ranges_by_first_row[merged_range.first_row_number].append(merged_range)
        self._last_rows_and_values: dict[int, tuple[int, object]] = {}

    def fill_row(self, row_number: int, row: Row) -> Row:
        """Return `row` with the values merged into it, or `row` itself. Pass the rows in order."""
        for _, last_row_number, index in self._ranges_by_first_row.get(row_number, ()):
            if index < len(row):
                self._last_rows_and_values[index] = (last_row_number, row[index])
        merged_values = {
            index: value
            for index, (last_row_number, value) in self._last_rows_and_values.items()
            if row_number <= last_row_number and (index >= len(row) or row[index] is None)
        }
        if not merged_values:
            return row
        cells = [*row, *[None] * (max(merged_values) + 1 - len(row))]
        return [merged_values.get(index, value) for index, value in enumerate(cells)]
