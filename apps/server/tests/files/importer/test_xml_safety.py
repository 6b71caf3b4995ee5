import io
from pathlib import Path

import pytest
from defusedxml import DTDForbidden
from openpyxl.xml.constants import ARC_SHARED_STRINGS

from parakh.files.importer.text_limit import MAX_CHARACTER_COUNT
from parakh.files.importer.xlsx_package import write_reduced_package
from tests.factories.workbooks import FIRST_SHEET_PART, read_parts, replace_markup, write_parts
from tests.files.importer.reading import read_failure_reason, read_sales

VALID_XLSX = (Path(__file__).parents[1] / "fixtures/valid-100-rows.xlsx").read_bytes()
DTD = '<!DOCTYPE root [<!ENTITY name "value">]>'


def add_prolog(part, prolog, encoding="utf-8"):
    parts = read_parts(VALID_XLSX)
    root_element = parts[part].decode().split("?>", 1)[-1]
    return write_parts(parts | {part: (prolog + root_element).encode(encoding)})


@pytest.mark.parametrize(
    ("part", "encoding"),
    [
        (FIRST_SHEET_PART, "utf-8"),
        (ARC_SHARED_STRINGS, "utf-8"),
        (ARC_SHARED_STRINGS, "utf-16"),
        (ARC_SHARED_STRINGS, "utf-16-be"),
    ],
)
def test_dtd_is_refused_before_openpyxl_reads_the_part(part, encoding):
    with pytest.raises(DTDForbidden):
        write_reduced_package(add_prolog(part, DTD, encoding), io.BytesIO())


@pytest.mark.parametrize("encoding", ["utf-8", "utf-16"])
@pytest.mark.parametrize(
    "part", [FIRST_SHEET_PART, "xl/workbook.xml", "xl/styles.xml", "xl/_rels/workbook.xml.rels"]
)
def test_entity_declaration_fails_the_file(part, encoding):
    assert "damaged" in read_failure_reason(add_prolog(part, DTD, encoding))


def test_dtd_after_a_long_comment_fails_the_file():
    content = add_prolog(ARC_SHARED_STRINGS, f"<!--{' ' * 100_000}-->{DTD}")

    assert "damaged" in read_failure_reason(content)


def test_utf16_shared_strings_load():
    assert read_sales(add_prolog(ARC_SHARED_STRINGS, "", "utf-16")) == read_sales(VALID_XLSX)


def test_shared_string_that_repeats_past_the_text_limit_fails_the_file():
    category = read_sales(VALID_XLSX)[0].category.encode()
    long_text = b"x" * (MAX_CHARACTER_COUNT // 5)

    content = replace_markup(
        VALID_XLSX, b">%s<" % category, b">%s<" % long_text, ARC_SHARED_STRINGS
    )

    assert "5 crore characters" in read_failure_reason(content)
