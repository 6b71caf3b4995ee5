"""The workbooks that Parakh writes: the template, and a file's error rows."""

import io
from collections.abc import Callable, Iterable, Sequence
from contextlib import suppress
from datetime import date
from decimal import Decimal
from functools import partial
from typing import TYPE_CHECKING, BinaryIO

from openpyxl import Workbook
from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.styles import Font, PatternFill
from openpyxl.utils import get_column_letter
from openpyxl.utils.datetime import WINDOWS_EPOCH
from sqlalchemy import select
from sqlalchemy.orm import Session

from parakh.files.importer.columns import Column
from parakh.files.importer.dates import parse_date
from parakh.files.importer.errors import CellError
from parakh.files.importer.numbers import parse_price, parse_units
from parakh.files.models import ProductFile, RowError

if TYPE_CHECKING:
    from openpyxl.worksheet._write_only import WriteOnlyWorksheet

XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"

_TEXT_FORMAT = "@"
_NUMBER_FORMATS: dict[str, str] = {
    Column.PRICE: "0.00##",
    Column.UNITS_SOLD: "General",
    Column.SALE_DATE: "dd-mmm-yyyy",
}
_PARSERS: dict[str, Callable[[str], Decimal | int | date]] = {
    Column.PRICE: parse_price,
    Column.UNITS_SOLD: parse_units,
    Column.SALE_DATE: partial(parse_date, epoch=WINDOWS_EPOCH),
}
_COLUMN_WIDTHS = {Column.NAME: 36, "Problem": 80}
_DEFAULT_COLUMN_WIDTH = 16


def build_template() -> BinaryIO:
    """Return a workbook with only the header: an example row could be imported as a sale."""
    return _build_workbook(list(Column), [])


def build_error_workbook(session: Session, *, file: ProductFile) -> BinaryIO:
    """Return the file's error rows in a workbook that can be corrected and uploaded as it is."""
    statement = select(RowError).where(RowError.file_id == file.id).order_by(RowError.position)
    rows = (
        [*error.cell_texts, error.message, f"{error.sheet_name}, row {error.row_number}"]
        for error in session.scalars(statement.execution_options(yield_per=1000))
    )
    return _build_workbook([*Column, "Problem", "Found in"], rows)


def _build_workbook(header: Sequence[str], rows: Iterable[Sequence[str]]) -> BinaryIO:
    workbook = Workbook(write_only=True)
    sheet = workbook.create_sheet("Sales")
    sheet.freeze_panes = "A2"
    for column_number, name in enumerate(header, start=1):
        dimension = sheet.column_dimensions[get_column_letter(column_number)]
        dimension.width = _COLUMN_WIDTHS.get(name, _DEFAULT_COLUMN_WIDTH)
        dimension.number_format = _NUMBER_FORMATS.get(name, _TEXT_FORMAT)
    sheet.append([_create_header_cell(sheet, name) for name in header])
    for row in rows:
        sheet.append([_create_cell(sheet, *pair) for pair in zip(header, row, strict=True)])
    output = io.BytesIO()
    workbook.save(output)
    output.seek(0)
    return output


def _create_header_cell(sheet: "WriteOnlyWorksheet", name: str) -> Cell:
    cell = WriteOnlyCell(sheet, str(name))
    cell.font = Font(name="Calibri", size=11, bold=True, color="0A1F14")
    cell.fill = PatternFill("solid", fgColor="14C4A6")
    return cell


def _create_cell(sheet: "WriteOnlyWorksheet", column_name: str, text: str) -> Cell:
    cell = WriteOnlyCell(sheet, text or None)
    cell.number_format = _NUMBER_FORMATS.get(column_name, _TEXT_FORMAT)
    if text:
        # openpyxl would write text that starts with "=" as a formula.
        cell.data_type = "s"
    if column_name in _PARSERS:
        with suppress(CellError):
            cell.value = _PARSERS[column_name](text)
    return cell
