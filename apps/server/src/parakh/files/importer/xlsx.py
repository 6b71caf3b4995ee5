"""Reads Office Open XML workbooks with openpyxl."""

import tempfile
from collections.abc import Iterator
from contextlib import closing, contextmanager
from typing import TYPE_CHECKING

from openpyxl import load_workbook

from parakh.files.importer.codes import apply_digit_mask, parse_digit_mask
from parakh.files.importer.errors import UnreadableWorkbookError, WorkbookError
from parakh.files.importer.sheets import Row, Sheet
from parakh.files.importer.xlsx_package import write_reduced_package

if TYPE_CHECKING:
    from openpyxl.worksheet._read_only import ReadOnlyWorksheet


def read_xlsx_sheets(content: bytes) -> Iterator[Sheet]:
    with tempfile.TemporaryFile() as package, _translate_errors():
        number_formats = write_reduced_package(content, package)
        has_digit_masks = any(map(parse_digit_mask, number_formats))
        with closing(
            load_workbook(package, read_only=True, data_only=True, keep_links=False)
        ) as workbook:
            for worksheet in workbook.worksheets:
                worksheet.reset_dimensions()
                yield Sheet(worksheet.title, workbook.epoch, _read_rows(worksheet, has_digit_masks))


def _read_rows(worksheet: "ReadOnlyWorksheet", has_digit_masks: bool) -> Iterator[Row]:
    with _translate_errors():
        if has_digit_masks:
            for cells in worksheet.iter_rows():
                yield [apply_digit_mask(cell.value, cell.number_format) for cell in cells]
        else:
            # Creating a cell object for each value takes a sixth of the reading time.
            yield from worksheet.iter_rows(values_only=True)


@contextmanager
def _translate_errors() -> Iterator[None]:
    """openpyxl reports a damaged file with whichever exception its parser happens to meet."""
    try:
        yield
    except WorkbookError:
        raise
    except Exception as error:
        raise UnreadableWorkbookError from error
