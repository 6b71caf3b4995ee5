import pytest

from tests.factories.workbooks import (
    HEADER,
    build_row,
    build_rows,
    build_workbook,
    build_xlsx,
    save_workbook,
)
from tests.files.importer.reading import read_failure_reason, read_sales, read_workbook

EXPECTED_SALES = read_sales(build_xlsx([build_row()]))


@pytest.mark.parametrize(
    "header",
    [
        "sku|NAME|category|price|units_sold|SALE-DATE|batch|state",
        "S.K.U. *|Name:|Category|Price (₹)|Units\nSold|Sale Date (dd/mm/yyyy)|Batch #|State",
        "Item Code|Product Name|Category|Unit Price|Qty|Invoice Date|Batch No.|State Name",
        "SKU|Item|Item Group|Rate in Rs.|Quantity (Nos)|Date|Lot No|State/UT",
        "उत्पाद कोड|नाम|श्रेणी|मूल्य|मात्रा|दिनांक|बैच|राज्य",
        "आइटम कोड|नाम|श्रेणी|दर (रु.)|मात्रा (नग)|बिक्री की तारीख|बैच|राज्य",
        "Material|Material Description|Material Group|Rate|Billed Qty|Billing Date|Batch|State",
        "Seller SKU|Product Title|Category|Selling Price|Quantity|Order Date|Batch|Ship To State",
    ],
)
def test_header_spelling(header):
    assert read_sales(build_xlsx([build_row()], header.split("|"))) == EXPECTED_SALES


def test_header_is_found_far_below_a_title_block_and_in_any_column():
    indent = [None] * 30
    rows = [*[["Sales register"]] * 200, [], indent + HEADER, indent + build_row()]

    assert read_sales(save_workbook(build_workbook({"Sales": rows}))) == EXPECTED_SALES


def test_exact_name_wins_over_an_alias():
    assert read_sales(build_xlsx([[999, *build_row()]], ["Rate", *HEADER])) == EXPECTED_SALES


def test_units_column_is_not_the_quantity_when_qty_is_present():
    header = ["Units", *(name.replace("Units Sold", "Qty") for name in HEADER)]

    assert read_sales(build_xlsx([["Box", *build_row()]], header)) == EXPECTED_SALES


def test_two_candidates_for_one_column_fail_the_file_naming_both():
    header = ["Rate", *(name.replace("Price", "Unit Price") for name in HEADER)]

    reason = read_failure_reason(build_xlsx([[999, *build_row()]], header))

    assert "“Rate” (column A) and “Unit Price” (column E)" in reason


def test_missing_columns_are_named():
    reason = read_failure_reason(build_xlsx([], ["SKU", "Name", "Category", "Sale Date"]))

    assert "no Price or Units Sold column" in reason


def test_second_table_is_read_by_its_own_header():
    rows = [build_row(), [], HEADER[::-1], build_row()[::-1]]

    assert read_sales(build_xlsx(rows)) == EXPECTED_SALES * 2


def test_table_of_returns_is_not_read_with_the_header_of_the_sales():
    returns_header = [name.replace("Units Sold", "Return Qty") for name in HEADER]

    reader, sales = read_workbook(build_xlsx([build_row(), returns_header, build_row()]))

    assert (sales, [row.row_number for row in reader.invalid_rows]) == (EXPECTED_SALES, [4])


@pytest.mark.parametrize("name", ["Rate %", "Rate (%)", "Price ($)"])
def test_percentage_or_foreign_currency_column_is_not_the_price(name):
    header = [column.replace("Price", name) for column in HEADER]

    assert "no Price column" in read_failure_reason(build_xlsx([build_row()], header))


def test_sale_above_the_header_fails_the_file():
    content = build_xlsx([HEADER, build_row()], header=build_row())

    assert "Row 1 of sheet “Sales” is a sale" in read_failure_reason(content)


def split_rows(*texts):
    return [[name or None for name in text.split("|")] for text in texts]


TWO_ROW_HEADER = split_rows(
    "Item||Category|Sale||Date|Batch|State|CGST|", "Code|Name||Rate|Qty||||Rate|Amount"
)


@pytest.mark.parametrize(
    "header_rows",
    [
        TWO_ROW_HEADER,
        split_rows("Item|Item|Item|Unit|Units|Sale|Batch|State", "Code|Name|Group|Price|Sold|Date"),
        split_rows("Product|||Sales", "|".join(HEADER)),
        split_rows("|".join(HEADER), "|||(Rs.)|Nos|dd/mm/yyyy"),
    ],
)
def test_header_can_span_two_rows(header_rows):
    upper_row, lower_row = header_rows

    reader, sales = read_workbook(build_xlsx([lower_row, [*build_row(), 9, 33.3]], upper_row))

    assert (sales, reader.invalid_rows) == (EXPECTED_SALES, [])


def test_two_row_header_can_repeat_on_each_page():
    workbook = build_workbook({"Sales": [*TWO_ROW_HEADER, build_row()] * 2})

    reader, sales = read_workbook(save_workbook(workbook))

    assert (sales, reader.invalid_rows) == (EXPECTED_SALES * 2, [])


def test_quantity_divided_by_a_second_header_row_fails_the_file_naming_both():
    header, subheader = split_rows("SKU|Name|Category|Price|Qty||Date", "||||Free|Billed")
    row = ["HO-200", "Oil", "Hair care", 185, 1, 10, "15/04/2026"]

    reason = read_failure_reason(build_xlsx([subheader, row], header))

    assert "“Free” (column E) and “Billed” (column F)" in reason


def test_batch_and_state_columns_are_optional():
    reader, [sale] = read_workbook(build_xlsx([build_row()], HEADER[:6]))

    assert (sale.batch, sale.state, reader.has_batch_column) == (None, None, False)


def test_every_sheet_with_the_header_is_read_and_others_are_named():
    workbook = build_workbook(
        {
            "April": [HEADER, *build_rows([1])],
            "Notes": [["Prepared by accounts"]],
            "May": [HEADER, *build_rows([2])],
            "Sheet4": [],
        }
    )

    reader, sales = read_workbook(save_workbook(workbook))

    assert [sale.sku for sale in sales] == ["SKU-1", "SKU-2"]
    assert [sheet.name for sheet in reader.skipped_sheets] == ["Notes"]


def test_sheet_that_repeats_another_fails_the_file_naming_both():
    workbook = build_workbook(
        {"All": [HEADER, *build_rows(range(9))], "April": [HEADER, *build_rows(range(3))]}
    )

    assert "“All” and “April”" in read_failure_reason(save_workbook(workbook))


def test_sheets_that_share_exactly_half_their_rows_both_load():
    workbook = build_workbook(
        {"April": [HEADER, *build_rows([1, 2])], "May": [HEADER, *build_rows([2, 3])]}
    )

    assert len(read_sales(save_workbook(workbook))) == 4
