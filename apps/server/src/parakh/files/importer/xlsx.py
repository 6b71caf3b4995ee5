"""Reads Office Open XML workbooks with openpyxl."""

import tempfile
from collections.abc import Iterator, Sequence
from contextlib import closing, contextmanager

from openpyxl import load_workbook

from parakh.files.importer.errors import UnreadableWorkbookError, WorkbookError
from parakh.files.importer.sheets import Cell, Sheet
from parakh.files.importer.xlsx_package import write_reduced_package


def read_xlsx_sheets(content: bytes) -> Iterator[Sheet]:
    with tempfile.TemporaryFile() as package, _translate_errors():
        write_reduced_package(content, package)
        with closing(
            load_workbook(package, read_only=True, data_only=True, keep_links=False)
        ) as workbook:
            for worksheet in workbook.worksheets:
                worksheet.reset_dimensions()
                yield Sheet(worksheet.title, workbook.epoch, _guard_rows(worksheet.iter_rows()))


def _guard_rows(rows: Iterator[Sequence[Cell]]) -> Iterator[Sequence[Cell]]:
    with _translate_errors():
        yield from rows


@contextmanager
def _translate_errors() -> Iterator[None]:
    """openpyxl reports a damaged file with whichever exception its parser happens to meet."""
    try:
        yield
    except WorkbookError:
        raise
    except Exception as error:
        raise UnreadableWorkbookError from error
