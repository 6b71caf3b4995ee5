import re

import pytest
import xlwt

from tests.factories.workbooks import (
    FIRST_SHEET_PART,
    HEADER,
    build_row,
    build_rows,
    build_workbook,
    build_xls_workbook,
    build_xlsx,
    read_parts,
    replace_markup,
    save_workbook,
    write_parts,
)
from tests.files.importer.reading import read_failure_reason, read_invalid_rows, read_sales

VALID_XLSX = build_xlsx(build_rows(range(3)))
VALID_XLS = save_workbook(build_xls_workbook({"Sales": [HEADER, *build_rows(range(3))]}))
EXPECTED_SALES = read_sales(VALID_XLSX)


def test_xls_gives_the_same_sales_as_xlsx():
    assert read_sales(VALID_XLS) == EXPECTED_SALES


def test_hidden_xls_sheet_is_ignored():
    workbook = build_xls_workbook(
        {"Old": [HEADER, build_row()], "Sales": [HEADER, *build_rows(range(3))]}
    )
    workbook.get_sheet("Old").visibility = 1

    assert read_sales(save_workbook(workbook)) == EXPECTED_SALES


def test_xls_sku_keeps_its_zero_padding():
    workbook = build_xls_workbook({"Sales": [HEADER[::-1], build_row()[:0:-1]]})
    workbook.get_sheet("Sales").write(1, 7, 448, xlwt.easyxf(num_format_str="000000"))

    assert read_sales(save_workbook(workbook))[0].sku == "000448"


@pytest.mark.parametrize("rename_part", [str.upper, lambda name: name.replace("/", "\\")])
def test_part_names_match_whatever_their_case_and_slashes(rename_part):
    parts = {rename_part(name): markup for name, markup in read_parts(VALID_XLSX).items()}

    assert read_sales(write_parts(parts)) == EXPECTED_SALES


def test_worksheet_with_a_namespace_prefix_loads():
    parts = read_parts(VALID_XLSX)
    markup = re.sub(rb"<(/?)(\w)", rb"<\1x:\2", parts[FIRST_SHEET_PART])
    parts[FIRST_SHEET_PART] = markup.replace(b"xmlns=", b"xmlns:x=")

    assert read_sales(write_parts(parts)) == EXPECTED_SALES


def test_fault_outside_the_cells_is_ignored():
    content = replace_markup(VALID_XLSX, b"</sheetData>", b'</sheetData><pageSetup scale="wide"/>')

    assert read_sales(content) == EXPECTED_SALES


def test_rows_that_hold_only_formatting_are_ignored():
    empty_rows = b"".join(b'<row r="%d" ht="18"><c s="1"/></row>' % row for row in range(5, 60_000))
    content = replace_markup(VALID_XLSX, b"</sheetData>", empty_rows + b"</sheetData>")

    assert read_sales(content) == EXPECTED_SALES


def test_cell_after_an_omitted_cell_stays_in_its_column():
    [sale] = read_sales(build_xlsx([build_row(batch=None)]))

    assert (sale.batch, sale.state) == (None, "Karnataka")


def test_row_of_formulas_with_no_saved_values_is_an_error_and_not_blank():
    [invalid_row] = read_invalid_rows(build_xlsx([["=Source!A1"] * 6]))

    assert "SKU is a formula with no saved value" in invalid_row.message


def test_zero_that_stands_for_an_uncalculated_formula_is_not_a_price():
    content = build_xlsx([build_row(price="=90*2")])

    [invalid_row] = read_invalid_rows(replace_markup(content, b"<v />", b"<v>0</v>"))

    assert "Price is a formula with no saved value" in invalid_row.message


def test_workbook_with_nothing_visible_says_so():
    assert "no visible sheet" in read_failure_reason(save_workbook(build_workbook({"Sales": []})))


def remove_part(content, name):
    parts = read_parts(content)
    del parts[name]
    return write_parts(parts)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(VALID_XLSX[:-200], id="truncated xlsx"),
        pytest.param(VALID_XLS[:1000], id="truncated xls"),
        pytest.param(bytes(range(256)), id="binary data"),
        pytest.param(write_parts({"notes.txt": b"x"}), id="other archive"),
        pytest.param(remove_part(VALID_XLSX, FIRST_SHEET_PART), id="missing sheet"),
        pytest.param(replace_markup(VALID_XLSX, b"</sheetData>", b""), id="truncated sheet"),
        pytest.param(replace_markup(VALID_XLSX, b'<row r="4"', b'<row r="2"'), id="rows unordered"),
        pytest.param(replace_markup(VALID_XLSX, b"<v>185</v>", b"<v>185</x>"), id="malformed cell"),
        pytest.param(
            replace_markup(VALID_XLSX, b"<worksheet", b'<!DOCTYPE x [<!ENTITY a "b">]><worksheet'),
            id="entity declaration",
        ),
    ],
)
def test_damaged_file_fails_and_loads_no_part_of_itself(content):
    assert "damaged" in read_failure_reason(content)


@pytest.mark.parametrize(
    ("content", "expected_cause"),
    [
        (b"", "empty"),
        (b"%PDF-1.7\n1 0 obj, x", "PDF"),
        ("<table><tr><td>SKU".encode("utf-16"), "HTML"),
        (b"SKU;Name;Price", "CSV"),
        (write_parts({"xl/workbook.bin": b""}), ".xlsb"),
        (write_parts({"META-INF/manifest.xml": b""}), ".ods"),
    ],
)
def test_other_format_is_named(content, expected_cause):
    assert expected_cause in read_failure_reason(content)


def test_row_that_would_exhaust_memory_is_refused():
    content = replace_markup(VALID_XLSX, b'<row r="4">', b'<row r="4">' + b"<c/>" * 2_000_000)

    assert "in one row" in read_failure_reason(content)


def test_stylesheet_that_would_exhaust_memory_is_refused():
    styles = b"<xf/>" * 2_000_000 + b"</cellXfs>"
    content = replace_markup(VALID_XLSX, b"</cellXfs>", styles, part="xl/styles.xml")

    assert "text or styles" in read_failure_reason(content)
