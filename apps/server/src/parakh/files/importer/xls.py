"""Reads Excel 97-2003 workbooks with xlrd."""

import io
from collections.abc import Iterator
from datetime import datetime

import xlrd
from openpyxl.utils.datetime import MAC_EPOCH, WINDOWS_EPOCH

from parakh.files.importer.errors import EncryptedWorkbookError, UnreadableWorkbookError
from parakh.files.importer.formats import apply_number_format
from parakh.files.importer.sheets import MergedRange, Row, Sheet

_VISIBLE = 0


def read_xls_sheets(content: bytes) -> Iterator[Sheet]:
    try:
        with xlrd.open_workbook(
            file_contents=content,
            formatting_info=True,
            on_demand=True,
            ragged_rows=True,
            logfile=io.StringIO(),
        ) as book:
            epoch = MAC_EPOCH if book.datemode else WINDOWS_EPOCH
            for sheet_index in range(book.nsheets):
                sheet = book.sheet_by_index(sheet_index)
                if sheet.visibility == _VISIBLE:
                    yield Sheet(sheet.name, epoch, _read_rows(book, sheet), _list_merges(sheet))
                book.unload_sheet(sheet_index)
    # xlrd reports a damaged file with whichever exception its parser happens to meet.
    except Exception as error:
        if isinstance(error, xlrd.biffh.XLRDError) and "encrypted" in str(error):
            raise EncryptedWorkbookError from error
        raise UnreadableWorkbookError from error


def _list_merges(sheet: xlrd.sheet.Sheet) -> list[MergedRange]:
    return [
        MergedRange(start_row_index + 1, end_row_index, column_index)
        for start_row_index, end_row_index, column_index, _ in sheet.merged_cells
        if end_row_index - start_row_index > 1
    ]


def _read_rows(book: xlrd.Book, sheet: xlrd.sheet.Sheet) -> Iterator[Row]:
    for row_index in range(sheet.nrows):
        values: list[object] = list(sheet.row_values(row_index))
        for column_index, cell_type in enumerate(sheet.row_types(row_index)):
            if cell_type != xlrd.XL_CELL_TEXT:
                values[column_index] = _get_value(sheet.cell(row_index, column_index), book)
        yield values


def _get_value(cell: xlrd.sheet.Cell, book: xlrd.Book) -> object:
    """Return the value of a cell that is not text, as the .xlsx reader would give it."""
    if cell.ctype == xlrd.XL_CELL_NUMBER:
        number_format = book.format_map[book.xf_list[cell.xf_index or 0].format_key].format_str
        return apply_number_format(cell.value, number_format)
    if cell.ctype == xlrd.XL_CELL_DATE:
        return _convert_date(float(cell.value), book)
    if cell.ctype == xlrd.XL_CELL_BOOLEAN:
        return bool(cell.value)
    if cell.ctype == xlrd.XL_CELL_ERROR:
        return xlrd.error_text_from_code.get(int(cell.value), "#VALUE!")
    return None


def _convert_date(serial: float, book: xlrd.Book) -> datetime | str:
    try:
        return xlrd.xldate_as_datetime(serial, book.datemode)
    except (OverflowError, ValueError):
        return "#VALUE!"
