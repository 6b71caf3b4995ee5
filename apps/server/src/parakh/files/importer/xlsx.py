"""Reads Office Open XML workbooks with openpyxl."""

import tempfile
from collections.abc import Iterator
from contextlib import closing, contextmanager
from typing import TYPE_CHECKING

from openpyxl import load_workbook

from parakh.files.importer.errors import UnreadableWorkbookError, WorkbookError
from parakh.files.importer.formats import apply_number_format, is_significant_format
from parakh.files.importer.sheets import Row, Sheet
from parakh.files.importer.xlsx_package import write_reduced_package

if TYPE_CHECKING:
    from openpyxl.worksheet._read_only import ReadOnlyWorksheet


def read_xlsx_sheets(content: bytes) -> Iterator[Sheet]:
    with tempfile.TemporaryFile() as package, _translate_errors():
        number_formats, merged_ranges_by_sheet = write_reduced_package(content, package)
        needs_formats = any(map(is_significant_format, number_formats))
        with closing(
            load_workbook(package, read_only=True, data_only=True, keep_links=False)
        ) as workbook:
            for worksheet in workbook.worksheets:
                worksheet.reset_dimensions()
                name, rows = worksheet.title, _read_rows(worksheet, needs_formats)
                yield Sheet(name, workbook.epoch, rows, merged_ranges_by_sheet[name])


def _read_rows(worksheet: "ReadOnlyWorksheet", needs_formats: bool) -> Iterator[Row]:
    with _translate_errors():
        if needs_formats:
            for cells in worksheet.iter_rows():
                yield [apply_number_format(cell.value, cell.number_format) for cell in cells]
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
