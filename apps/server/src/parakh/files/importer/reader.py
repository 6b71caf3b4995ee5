"""Reads a whole workbook, and applies the rules that span rows and sheets."""

from collections.abc import Callable, Iterable, Iterator
from dataclasses import dataclass, field
from typing import NamedTuple

from parakh.files.importer import rows
from parakh.files.importer.columns import Column
from parakh.files.importer.dates import DateOrder, detect_date_order
from parakh.files.importer.errors import CellError, WorkbookError
from parakh.files.importer.header import Header, find_header, is_subheader_row, match_later_header
from parakh.files.importer.merges import MergedCells
from parakh.files.importer.numbers import has_decimal_comma
from parakh.files.importer.prefetch import prefetch_items
from parakh.files.importer.repeats import FingerprintSet, compute_fingerprint
from parakh.files.importer.rows import InvalidRow, RowValues, Sale
from parakh.files.importer.sheets import Row, Sheet
from parakh.files.importer.text import format_value
from parakh.files.importer.workbook import read_visible_sheets

MAX_ROW_COUNT = 50_000


class SkippedSheet(NamedTuple):
    name: str
    missing_columns: list[Column]


class _DataRow(NamedTuple):
    position: int
    sheet: Sheet
    row_number: int
    values: RowValues


@dataclass
class WorkbookReader:
    """Streams the sales of one workbook. The other attributes are final once they are read."""

    content: bytes
    invalid_rows: list[InvalidRow] = field(default_factory=list)
    skipped_sheets: list[SkippedSheet] = field(default_factory=list)
    fingerprints_by_sheet: dict[str, bytearray] = field(default_factory=dict)
    has_batch_column: bool = False
    is_month_first: bool = False
    _data_row_count: int = 0
    _date_orders: set[DateOrder] = field(default_factory=set)
    _deferred_rows: list[_DataRow] = field(default_factory=list)
    """Rows that can be settled only once the order of the file's text dates is known."""

    def read_sales(self) -> Iterator[tuple[int, Sale]]:
        """Yield each valid row with its position in sheet order, though not always in that order.

        `WorkbookError` can be raised after sales were yielded, and then none of them may be kept.
        """
        for sheet in read_visible_sheets(self.content):
            yield from self._read_sheet(sheet)
        if not self.fingerprints_by_sheet:
            raise WorkbookError(self._describe_missing_header())

        self._reject_decimal_commas()
        self.is_month_first = self._date_orders - {DateOrder.EITHER} == {DateOrder.MONTH_FIRST}
        for row in self._deferred_rows:
            if sale := self._parse_row(row):
                yield row.position, sale
        self._reject_repeated_sheets()

    def _read_sheet(self, sheet: Sheet) -> Iterator[tuple[int, Sale]]:
        numbered_rows = enumerate(prefetch_items(sheet.rows), start=1)
        header, preceding_rows, missing_columns = find_header(sheet.name, numbered_rows)
        if header is None:
            if missing_columns:
                self.skipped_sheets.append(SkippedSheet(sheet.name, missing_columns))
            return
        _reject_sales_above_header(sheet, header, preceding_rows)
        initial_row_count = self._data_row_count
        self.fingerprints_by_sheet.setdefault(sheet.name, bytearray())
        get_values = self._use_header(header, sheet.name)
        merged_cells = MergedCells(sheet.merged_ranges)
        for row_number, cells in numbered_rows:
            if not cells:
                continue
            values = get_values(cells)
            if sheet.merged_ranges:
                filled_values = get_values(merged_cells.fill_row(row_number, cells))
                values = rows.apply_merged_values(cells, values, filled_values, sheet.epoch)
            try:
                sale = rows.parse_sale(values, sheet.epoch, False)
            except CellError:
                sale = None
                if later_header := match_later_header(cells, header, sheet.name):
                    get_values = self._use_header(later_header, sheet.name)
                    continue
                if rows.is_blank_row(values) or rows.is_total_row(cells, values, sheet.epoch):
                    continue
                is_first_row = self._data_row_count == initial_row_count
                if is_first_row and is_subheader_row(cells, header, sheet.name):
                    continue
            position = self._count_data_row()
            if self._record_date_order(values) or sale is None:
                self._deferred_rows.append(_DataRow(position, sheet, row_number, values))
            else:
                self.fingerprints_by_sheet[sheet.name] += compute_fingerprint(sale)
                yield position, sale

    def _use_header(self, header: Header, sheet_name: str) -> Callable[[Row], RowValues]:
        self.has_batch_column |= Column.BATCH in header.column_indexes
        return rows.create_value_getter(header, sheet_name)

    def _count_data_row(self) -> int:
        self._data_row_count += 1
        if self._data_row_count > MAX_ROW_COUNT:
            raise WorkbookError(
                f"This file has more than {MAX_ROW_COUNT:,} rows, so none were loaded. "
                "Split it into smaller files, such as one a month, and upload each."
            )
        return self._data_row_count

    def _record_date_order(self, values: RowValues) -> bool:
        """Note what the row's date shows, and return whether its meaning is still open."""
        if not isinstance(values.sale_date, str) or DateOrder.DAY_FIRST in self._date_orders:
            return False
        order = detect_date_order(values.sale_date)
        if order is not None:
            self._date_orders.add(order)
        return order is not None

    def _parse_row(self, row: _DataRow) -> Sale | None:
        arguments = (row.values, row.sheet.epoch, self.is_month_first)
        try:
            sale = rows.parse_sale(*arguments)
        except CellError:
            message, values = rows.describe_problems(*arguments), rows.format_values(*arguments)
            self.invalid_rows.append(
                InvalidRow(row.position, row.sheet.name, row.row_number, message, values)
            )
            return None
        self.fingerprints_by_sheet[row.sheet.name] += compute_fingerprint(sale)
        return sale

    def _describe_missing_header(self) -> str:
        if not self.skipped_sheets:
            return "This workbook has no visible sheet with anything on it."
        sheet = min(self.skipped_sheets, key=lambda sheet: len(sheet.missing_columns))
        *others, last = sheet.missing_columns
        names = f"{', '.join(others)} or {last}" if others else last
        return (
            f"Sheet “{sheet.name}” has no {names} column. Put the column names in one row above "
            "your sales, as the template does, then upload the file again."
        )

    def _reject_decimal_commas(self) -> None:
        """A stray "12,50" is a row error. Where it is frequent, "3.185" would be misread too."""
        comma_rows = [row for row in self._deferred_rows if has_decimal_comma(row.values.price)]
        if len(comma_rows) > max(1, self._data_row_count // 10):
            row = comma_rows[0]
            raise WorkbookError(
                f"Prices in this file use a comma for paise, as “{format_value(row.values.price)}” "
                f"does in row {row.row_number} of sheet “{row.sheet.name}”. "
                "Write them with a point, such as 1,249.50, then upload the file again."
            )

    def _reject_repeated_sheets(self) -> None:
        sheets = [(name, bytes(value)) for name, value in self.fingerprints_by_sheet.items()]
        for index, (name, fingerprints) in enumerate(sheets[:-1]):
            sheet_rows = FingerprintSet(fingerprints)
            for other_name, other_fingerprints in sheets[index + 1 :]:
                if sheet_rows.count_overlap(other_fingerprints):
                    raise WorkbookError(
                        f"Sheets “{name}” and “{other_name}” repeat the same sales, which would "
                        "count them twice. Hide or delete one of them, then upload the file again."
                    )


def _reject_sales_above_header(
    sheet: Sheet, header: Header, preceding_rows: Iterable[tuple[int, Row]]
) -> None:
    """Sorting a sheet can move its header below sales, which would pass for a title block."""
    get_values = rows.create_value_getter(header, sheet.name)
    for row_number, cells in preceding_rows:
        if not rows.describe_problems(get_values(cells), sheet.epoch, False):
            raise WorkbookError(
                f"Row {row_number} of sheet “{sheet.name}” is a sale, but it is above the column "
                "names. Move the column names above all your sales, then upload the file again."
            )
