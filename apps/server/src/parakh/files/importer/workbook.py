"""Picks the reader from the file's content, since the extension is often wrong."""

from collections.abc import Iterator

from parakh.files.importer.errors import (
    SAVE_AS_ADVICE,
    EncryptedWorkbookError,
    UnreadableWorkbookError,
    WorkbookError,
)
from parakh.files.importer.sheets import Sheet
from parakh.files.importer.text_limit import limit_text
from parakh.files.importer.xls import read_xls_sheets
from parakh.files.importer.xlsx import read_xlsx_sheets

_ZIP_SIGNATURE = b"PK\x03\x04"
_OLE_SIGNATURE = b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1"
_ENCRYPTED_STREAM_NAME = "EncryptedPackage".encode("utf-16-le")
_SNIFFED_BYTE_COUNT = 4096


def read_visible_sheets(content: bytes) -> Iterator[Sheet]:
    """Return the workbook's visible sheets. Consume each sheet's rows before taking the next."""
    if content.startswith(_ZIP_SIGNATURE):
        return limit_text(read_xlsx_sheets(content))
    if content.startswith(_OLE_SIGNATURE):
        if _ENCRYPTED_STREAM_NAME in content:
            raise EncryptedWorkbookError
        return limit_text(read_xls_sheets(content))
    if not content:
        raise WorkbookError("This file is empty. Save the workbook again and upload it.")
    if format_name := _identify_other_format(content):
        raise WorkbookError(f"This file is {format_name}, not an Excel workbook. {SAVE_AS_ADVICE}")
    if content.startswith(b"%PDF"):
        raise WorkbookError("This file is a PDF. Export your sales as an Excel workbook instead.")
    raise UnreadableWorkbookError


def _identify_other_format(content: bytes) -> str | None:
    """Name the text formats that billing software exports under an .xls name."""
    # Without its NUL bytes, the ASCII in UTF-16 text matches too.
    start = content[:_SNIFFED_BYTE_COUNT].replace(b"\0", b"").lower()
    if start.startswith(b"%pdf") or any(byte < ord("\t") for byte in start[:64]):
        return None
    if b"<workbook" in start:
        return "an XML Spreadsheet 2003 document"
    if b"<html" in start or b"<table" in start:
        return "a web page (HTML)"
    if b"<?xml" in start:
        return "an XML document"
    if b"\t" in start:
        return "tab-separated text"
    if b"," in start or b";" in start:
        return "CSV text"
    return None
