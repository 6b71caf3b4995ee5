"""Trims a worksheet's markup to the rows that hold values, before openpyxl parses it.

openpyxl spends 10 seconds and 550 MiB on a million rows that hold only formatting, and rejects a
sheet for a fault in its validations or page set-up. No cell value is interpreted here.
"""

import re
from collections.abc import Iterator
from typing import IO

from openpyxl.utils import column_index_from_string, get_column_letter

from parakh.files.importer.errors import OversizedWorkbookError
from parakh.files.importer.sheets import UNSAVED_FORMULA, MergedRange

_LAST_ROW_NUMBER = 1_048_576
# openpyxl builds the tree of a whole row before it reads the first cell.
_MAX_ROW_BYTES = 4 * 1024 * 1024

_COLUMN_REFERENCES = [get_column_letter(number).encode() for number in range(1, 257)]

_ROOT_TAG = re.compile(rb"<(\w+:|)worksheet\b[^>]*>")
_ROW_NUMBER = re.compile(rb"""\sr\s*=\s*["'](\d+)""")
_FORMULA_CELL = re.compile(
    rb"<(?P<prefix>\w+:|)c\b(?P<attributes>[^<>]*)>\s*"
    rb"<(?P=prefix)f\b[^<>]*(?:/>|>[^<]*</(?P=prefix)f>)\s*"
    rb"(?:<(?P=prefix)v\b[^<>]*(?:/>|>(?P<value>[^<]*)</(?P=prefix)v>)\s*)?"
    rb"</(?P=prefix)c>"
)
_CELL_WITH_REFERENCE = re.compile(rb'<c r="[A-Z]+\d+"')
_MERGED_RANGE = re.compile(rb"""mergeCell\s+ref=["']([A-Z]{1,3})(\d{1,7}):[A-Z]{1,3}(\d{1,7})""")
_TYPE_ATTRIBUTE = re.compile(rb"""\st=["']\w+["']""")


def write_reduced_worksheet(markup: bytes, output: IO[bytes], *, is_uncalculated: bool) -> None:
    """Write the reduced `markup` to `output`.

    `is_uncalculated` says that the program that wrote the workbook left its formulas for Excel to
    calculate. Such programs save 0 in place of a result.
    """
    root = _ROOT_TAG.search(markup)
    if root is None:
        raise ValueError("markup has no worksheet element")
    prefix = root[1]
    row_template = b'<%srow r="%%d">%%s</%srow>' % (prefix, prefix)
    # Without a dimension openpyxl parses the whole sheet twice, the first time to look for one.
    output.write(markup[: root.end()] + b'<%sdimension ref="A1"/><%ssheetData>' % (prefix, prefix))
    formula_tag, value_tag, text_tag = (b"<" + prefix + name for name in (b"f", b"v", b"is"))
    for row_number, cells in _split_rows(markup, prefix):
        if formula_tag in cells:
            marked_cells = _FORMULA_CELL.sub(
                lambda cell: _mark_unsaved_formula(cell, is_uncalculated), cells
            )
            output.write(row_template % (row_number, marked_cells))
        elif value_tag in cells or text_tag in cells:
            output.write(row_template % (row_number, _drop_implied_references(cells)))
    output.write(b"</%ssheetData></%sworksheet>" % (prefix, prefix))


def find_merged_ranges(markup: bytes) -> Iterator[MergedRange]:
    """openpyxl skips merged cells in read-only mode."""
    for match in _MERGED_RANGE.finditer(markup, markup.rfind(b"sheetData")):
        if match[2] != match[3]:
            column_index = column_index_from_string(match[1].decode()) - 1
            yield MergedRange(int(match[2]), int(match[3]), column_index)


def _split_rows(markup: bytes, prefix: bytes) -> Iterator[tuple[int, bytes]]:
    """Yield the number and the cell markup of each row that has cells."""
    if not re.search(rb"</%ssheetData\s*>|<%ssheetData\s*/>" % (prefix, prefix), markup):
        raise ValueError("worksheet ends before its sheetData element does")
    start_tag_pattern = re.compile(rb"<%srow\b([^<>]*)>" % prefix)
    end_tag = b"</%srow" % prefix
    row_number = offset = 0
    while start_tag := start_tag_pattern.search(markup, offset):
        declared_number = _ROW_NUMBER.search(start_tag[1])
        next_number = int(declared_number[1]) if declared_number else row_number + 1
        # openpyxl would silently drop a row that is out of order.
        if not row_number < next_number <= _LAST_ROW_NUMBER:
            raise ValueError(f"row {next_number} cannot follow row {row_number}")
        row_number, offset = next_number, start_tag.end()
        if not start_tag[1].endswith(b"/"):
            offset = markup.index(end_tag, offset)
            if offset - start_tag.end() > _MAX_ROW_BYTES:
                raise OversizedWorkbookError("4 MB in one row")
            yield row_number, markup[start_tag.end() : offset]


def _drop_implied_references(cells: bytes) -> bytes:
    """Drop the optional references of a row with no gaps; openpyxl is slow to parse them."""
    trimmed_cells, cell_count = _CELL_WITH_REFERENCE.subn(b"<c", cells)
    if not 0 < cell_count == cells.count(b"<c") <= len(_COLUMN_REFERENCES):
        return cells
    last_reference = cells[cells.rfind(b"<c") :].split(b'"', 2)[1]
    has_no_gap = last_reference.rstrip(b"0123456789") == _COLUMN_REFERENCES[cell_count - 1]
    return trimmed_cells if has_no_gap else cells


def _mark_unsaved_formula(cell: re.Match[bytes], is_uncalculated: bool) -> bytes:
    """Make a formula with no result an error cell; openpyxl would read it as blank or as 0."""
    prefix, attributes, value = cell["prefix"], cell["attributes"], cell["value"]
    is_placeholder = is_uncalculated and value == b"0"
    if b't="str"' in attributes or (value and not is_placeholder):
        return cell[0]
    start_tag = b'<%sc%s t="e">' % (prefix, _TYPE_ATTRIBUTE.sub(b"", attributes))
    return start_tag + b"<%sv>%s</%sv></%sc>" % (prefix, UNSAVED_FORMULA.encode(), prefix, prefix)
