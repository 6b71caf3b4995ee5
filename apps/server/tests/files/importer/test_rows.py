from datetime import date

import pytest

from parakh.files.importer import reader as reader_module
from parakh.zones.models import Zone
from tests.factories.workbooks import (
    HEADER,
    build_row,
    build_rows,
    build_workbook,
    build_xlsx,
    save_workbook,
)
from tests.files.importer.reading import (
    read_failure_reason,
    read_invalid_rows,
    read_sales,
    read_workbook,
)


def test_invalid_row_carries_its_sheet_and_excel_row_number():
    [invalid_row] = read_invalid_rows(build_xlsx([build_row(), [], build_row(price=None)]))

    assert (invalid_row.sheet_name, invalid_row.row_number) == ("Sales", 4)


def test_invalid_row_names_every_column_and_value_at_fault():
    [invalid_row] = read_invalid_rows(build_xlsx([build_row(price=-5, units_sold=2.5)]))

    assert invalid_row.message == "Price “-5” is negative. Units Sold “2.5” is not a whole number."


def test_text_that_is_too_long_is_an_error_and_is_not_cut():
    [invalid_row] = read_invalid_rows(build_xlsx([build_row(sku="X" * 101)]))

    assert "longer than 100 characters" in invalid_row.message


@pytest.mark.parametrize(
    "row",
    [
        [" ", "\xa0"],
        ["-----"] * 8,
        ["**", None, "Hair care", None, 12],
        HEADER,
        ["Total", None, None, 900, 12],
        [None, "GRAND TOTAL:", None, None, 12],
        [None, None, "Hair care Total", None, 12],
        [None, None, None, None, 12, "Sub-total"],
        [None, None, None, None, 12, None, None, None, "कुल योग"],
    ],
)
def test_blank_header_and_total_rows_are_skipped_without_an_error(row):
    reader, sales = read_workbook(build_xlsx([build_row(), row, build_row()]))

    assert (len(sales), reader.invalid_rows) == (2, [])


def test_product_named_total_care_loads():
    [sale] = read_sales(build_xlsx([build_row(name="Total Care")]))

    assert sale.name == "Total Care"


def test_product_named_total_care_without_a_date_is_an_error():
    [invalid_row] = read_invalid_rows(build_xlsx([build_row(name="Total Care", sale_date=None)]))

    assert invalid_row.message == "Sale Date is missing."


def test_total_label_of_a_neighbouring_table_does_not_hide_an_invalid_sale():
    row = [*build_row(sale_date="31/06/2026"), None, "Grand Total", 370]

    assert len(read_invalid_rows(build_xlsx([row]))) == 1


@pytest.mark.parametrize(
    "status", ["Cancelled", "Refund", "RETURNED", "Sales Return", "Credit Note", "RTO_COMPLETE"]
)
def test_row_marked_as_no_sale_is_an_error_although_its_units_are_positive(status):
    rows = [[*build_row(), "Shipped", "Sales"], [*build_row(), "Shipped", status]]

    reader, sales = read_workbook(build_xlsx(rows, [*HEADER, "Order Status", "Vch Type"]))

    assert (len(sales), [row.row_number for row in reader.invalid_rows]) == (1, [3])


def test_rows_on_a_sheet_of_returns_are_errors():
    workbook = build_workbook(
        {"April": [HEADER, build_row()], "Sales Returns": [HEADER, ["  "], build_row(units_sold=1)]}
    )

    [invalid_row] = read_invalid_rows(save_workbook(workbook))

    assert invalid_row.message == "This row is marked “Sales Returns”, so it is not a sale."


@pytest.mark.parametrize("status", [None, "Delivered", "Return Rejected", "Active"])
def test_row_with_any_other_status_loads(status):
    assert len(read_sales(build_xlsx([[*build_row(), status]], [*HEADER, "Status"]))) == 1


def read_formatted_price(price, number_format):
    workbook = build_workbook({"Sales": [HEADER, build_row(price=price)]})
    workbook["Sales"]["D2"].number_format = number_format
    return read_workbook(save_workbook(workbook))


@pytest.mark.parametrize("number_format", ["0%", "0.00%", "#,##0.0%"])
def test_percentage_is_not_a_price(number_format):
    reader, _ = read_formatted_price(0.18, number_format)

    assert "Price “18%” is not an amount" in reader.invalid_rows[0].message


@pytest.mark.parametrize("number_format", ["0", "[$₹-4009] #,##0.00", '""0.00"/Nos"', '0" Dr"'])
def test_display_format_does_not_change_a_price(number_format):
    _, [sale] = read_formatted_price(1249.5, number_format)

    assert str(sale.price) == "1249.5000"


def test_state_with_its_gst_code_has_a_zone():
    assert read_sales(build_xlsx([build_row(state="27-Maharashtra")]))[0].zone == Zone.WEST


def test_data_below_a_long_gap_loads():
    assert len(read_sales(build_xlsx([build_row(), *[[]] * 5000, build_row()]))) == 2


def test_unknown_state_leaves_the_zone_empty():
    rows = [build_row(state="\uff2frissa"), build_row(state="Dubai"), build_row(state="#N/A")]

    assert [sale.zone for sale in read_sales(build_xlsx(rows))] == [Zone.EAST, None, None]


def test_invisible_characters_are_removed_from_text():
    [sale] = read_sales(build_xlsx([build_row(name="\ufeffAmla_x000D_\nOil_x0000_\u200b ")]))

    assert sale.name == "Amla Oil"


@pytest.mark.parametrize(
    ("value", "number_format", "expected"),
    [
        (448, "000000", "000448"),
        (448.0, "General", "448"),
        (2001234500027, "0.00E+00", "2001234500027"),
        (1234567, "0000", "1234567"),
        (448, '"KH-"00000', "KH-00448"),
        (12345, "000\\-000", "012-345"),
    ],
)
def test_numeric_sku_and_batch_keep_their_digits_and_padding(value, number_format, expected):
    workbook = build_workbook({"Sales": [HEADER, build_row(sku=value, batch=value)]})
    for coordinate in ("A2", "G2"):
        workbook["Sales"][coordinate].number_format = number_format

    [sale] = read_sales(save_workbook(workbook))

    assert (sale.sku, sale.batch) == (expected, expected)


def read_dates(*texts):
    rows = [build_row(sale_date=text) for text in texts]
    return [sale.sale_date for sale in read_sales(build_xlsx(rows))]


def test_ambiguous_text_dates_are_day_first():
    assert read_dates("05/04/2026") == [date(2026, 4, 5)]


def test_file_whose_dates_can_only_be_month_first_is_month_first_throughout():
    assert read_dates("05/04/2026", "05/13/2026") == [date(2026, 5, 4), date(2026, 5, 13)]


def test_month_first_date_among_day_first_dates_does_not_load():
    dates = read_dates("05/04/2026", "05/13/2026", "13/04/2026")

    assert dates == [date(2026, 4, 5), date(2026, 4, 13)]


def test_date_order_is_shared_by_all_sheets():
    workbook = build_workbook(
        {
            "Early": [HEADER, build_row(sale_date="05/04/2026")],
            "Late": [HEADER, build_row(sale_date="05/13/2026")],
        }
    )

    assert read_sales(save_workbook(workbook))[0].sale_date == date(2026, 5, 4)


def test_stray_decimal_comma_is_a_row_error():
    assert len(read_invalid_rows(build_xlsx([build_row(), build_row(price="12,50")]))) == 1


def test_file_written_with_decimal_commas_fails_before_a_thousands_point_is_misread():
    rows = [build_row(price=price) for price in ("19,99", "3.185", "1.249,5")]

    assert "“19,99” does in row 2" in read_failure_reason(build_xlsx(rows))


def test_row_limit_counts_neither_blank_nor_total_rows(monkeypatch):
    monkeypatch.setattr(reader_module, "MAX_ROW_COUNT", 3)

    assert len(read_sales(build_xlsx([*build_rows(range(3)), [" "], ["Total"]]))) == 3


def test_row_limit_counts_invalid_rows_and_all_sheets(monkeypatch):
    monkeypatch.setattr(reader_module, "MAX_ROW_COUNT", 3)
    workbook = build_workbook(
        {"April": [HEADER, *build_rows(range(3))], "May": [HEADER, build_row(price=None)]}
    )

    assert "more than 3 rows" in read_failure_reason(save_workbook(workbook))
