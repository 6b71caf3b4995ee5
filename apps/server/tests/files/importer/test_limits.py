import re

from tests.factories.workbooks import (
    FIRST_SHEET_PART,
    build_rows,
    build_xlsx,
    read_parts,
    replace_markup,
    write_parts,
)
from tests.files.importer.reading import read_failure_reason, read_sales


def build_xlsx_of_row_count(row_count):
    """Repeat one row's markup, which is far faster than writing each row with openpyxl."""
    content = build_xlsx(build_rows([1]))
    row = re.search(rb'<row r="2".*</row>', read_parts(content)[FIRST_SHEET_PART])[0]
    return replace_markup(content, row, re.sub(rb' r="\w+"', b"", row) * row_count)


def build_xlsx_of_uncompressed_size(byte_count):
    parts = read_parts(build_xlsx(build_rows([1])))
    padding = bytes(byte_count - sum(map(len, parts.values())))
    return write_parts(parts | {"padding": padding})


def test_fifty_thousand_rows_load():
    assert len(read_sales(build_xlsx_of_row_count(50_000))) == 50_000


def test_one_row_over_fifty_thousand_fails_the_file():
    assert "more than 50,000 rows" in read_failure_reason(build_xlsx_of_row_count(50_001))


def test_workbook_of_200_mib_uncompressed_loads():
    assert len(read_sales(build_xlsx_of_uncompressed_size(200 * 1024 * 1024))) == 1


def test_one_byte_over_200_mib_uncompressed_fails_the_file():
    content = build_xlsx_of_uncompressed_size(200 * 1024 * 1024 + 1)

    assert "200 MB once unpacked" in read_failure_reason(content)
