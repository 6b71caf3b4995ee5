import pytest
from openpyxl.utils import range_boundaries

from tests.factories.workbooks import (
    HEADER,
    build_row,
    build_workbook,
    build_xls_workbook,
    build_xlsx,
    save_workbook,
)
from tests.files.importer.reading import read_sales, read_workbook

[EXPECTED_SALE] = read_sales(build_xlsx([build_row()]))


def build_merged_xlsx(rows, references):
    workbook = build_workbook({"Sales": [HEADER, *rows]})
    for reference in references:
        workbook["Sales"].merge_cells(reference)
    return save_workbook(workbook)


def build_merged_xls(rows, references):
    workbook = build_xls_workbook({"Sales": [HEADER, *rows]})
    for first_column, first_row, last_column, last_row in map(range_boundaries, references):
        merged_range = (first_row - 1, last_row - 1, first_column - 1, last_column - 1)
        workbook.get_sheet("Sales").merged_ranges.append(merged_range)
    return save_workbook(workbook)


@pytest.mark.parametrize("build_content", [build_merged_xlsx, build_merged_xls])
def test_merged_cell_applies_to_its_rows_and_no_further(build_content):
    line = build_row(category=None, sale_date=None, state=None)

    reader, sales = read_workbook(
        build_content([build_row(), line, line], ["C2:C3", "F2:F3", "H2:H3"])
    )

    assert (sales, [row.row_number for row in reader.invalid_rows]) == ([EXPECTED_SALE] * 2, [4])


def test_merged_units_count_once():
    reader, sales = read_workbook(build_merged_xlsx([build_row()] * 2, ["E2:E3"]))

    assert (len(sales), reader.invalid_rows[0].message) == (1, "Units Sold is missing.")


def test_subtotal_inside_merged_cells_is_not_a_sale():
    rows = [build_row(), build_row(batch="Total")]

    reader, sales = read_workbook(build_merged_xlsx(rows, ["A2:A3", "B2:B3", "C2:C3", "F2:F3"]))

    assert (sales, reader.invalid_rows) == ([EXPECTED_SALE], [])
