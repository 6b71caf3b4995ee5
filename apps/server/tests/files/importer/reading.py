"""Shortcuts for the importer's tests."""

import pytest

from parakh.files.importer.errors import WorkbookError
from parakh.files.importer.reader import WorkbookReader


def read_workbook(content):
    """Return the reader, once it has finished, and the sales in sheet order."""
    reader = WorkbookReader(content)
    return reader, [sale for _, sale in sorted(reader.read_sales())]


def read_sales(content):
    return read_workbook(content)[1]


def read_invalid_rows(content):
    return read_workbook(content)[0].invalid_rows


def read_failure_reason(content):
    with pytest.raises(WorkbookError) as failure:
        read_workbook(content)
    return str(failure.value)
