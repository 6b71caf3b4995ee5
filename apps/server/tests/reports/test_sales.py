from datetime import date, timedelta

import pytest

from parakh.core.clock import get_india_today
from tests.factories.files import build_sale, create_product_file
from tests.reports.helpers import SALES_Q1, build_category_sales, fetch_report, get_slice_values


def test_slice_is_the_sum_of_price_times_units(session, brand, analyst_client):
    sales = [
        build_sale(category="Hair care", price="185.50", units_sold=2),
        build_sale(category="Hair care", price="99", units_sold=1),
        build_sale(category="Skin care", price="10", units_sold=3),
    ]
    create_product_file(session, brand, sales)

    report = fetch_report(analyst_client, SALES_Q1)

    assert get_slice_values(report) == {"Hair care": "470.00", "Skin care": "30.00"}
    assert report["total"] == "500.00"
    assert [item["share"] for item in report["slices"]] == [0.94, 0.06]


def test_quarter_includes_both_end_dates_and_no_other(session, brand, admin_client):
    days = [date(2026, 3, 31), date(2026, 4, 1), date(2026, 6, 30), date(2026, 7, 1)]
    sales = [build_sale(sale_date=day, price=10**index) for index, day in enumerate(days)]
    create_product_file(session, brand, sales)

    assert fetch_report(admin_client, SALES_Q1)["total"] == "110.00"


def test_custom_range_adds_whole_months_and_the_days_around_them(session, brand, admin_client):
    days = [(4, 19), (4, 20), (5, 15), (6, 10), (6, 11)]
    sales = [
        build_sale(sale_date=date(2026, *day), price=10**index) for index, day in enumerate(days)
    ]
    create_product_file(session, brand, sales)

    report = fetch_report(admin_client, SALES_Q1 | {"from": "2026-04-20", "to": "2026-06-10"})

    assert report["total"] == "1110.00"


def test_total_is_the_sum_of_slices_rounded_half_up(session, brand, admin_client):
    create_product_file(session, brand, [build_sale(category=name, price="0.125") for name in "AB"])

    report = fetch_report(admin_client, SALES_Q1)

    assert get_slice_values(report) == {"A": "0.13", "B": "0.13"}
    assert report["total"] == "0.26"


def test_spellings_share_a_slice_with_the_most_frequent_label(session, brand, admin_client):
    create_product_file(session, brand, [build_sale(category="HAIRCARE")])
    create_product_file(session, brand, [build_sale(category="Hair care")] * 2)

    assert get_slice_values(fetch_report(admin_client, SALES_Q1)) == {"Hair care": "300.00"}


@pytest.mark.parametrize(("category_count", "grouped_count"), [(6, 0), (7, 2), (40, 35)])
def test_smallest_categories_are_grouped_above_six(
    session, brand, admin_client, category_count, grouped_count
):
    create_product_file(session, brand, build_category_sales(category_count))

    slices = fetch_report(admin_client, SALES_Q1)["slices"]

    expected = [False] * (category_count - grouped_count) + [True] * grouped_count
    assert [item["isGrouped"] for item in slices] == expected


def test_left_out_file_is_named_and_not_counted(session, brand, admin_client):
    create_product_file(session, brand, [build_sale()])
    file = create_product_file(
        session, brand, [build_sale()], file_name="Copy.xlsx", is_included_in_reports=False
    )

    report = fetch_report(admin_client, SALES_Q1)

    assert report["total"] == "100.00"
    assert report["leftOutFiles"] == [{"id": str(file.id), "fileName": "Copy.xlsx"}]


def test_other_brands_sales_are_not_counted(session, other_brand, admin_client):
    create_product_file(session, other_brand, [build_sale()])

    report = fetch_report(admin_client, SALES_Q1)

    assert (report["total"], report["slices"], report["latestDataDate"]) == ("0.00", [], None)


def test_finished_quarter_is_compared_with_the_previous_quarter(session, brand, admin_client):
    sales = [build_sale(price=150), build_sale(price=120, sale_date=date(2026, 1, 1))]
    create_product_file(session, brand, sales)

    assert fetch_report(admin_client, SALES_Q1)["comparison"] == {
        "from": "2026-01-01",
        "to": "2026-03-31",
        "total": "120.00",
        "changePercent": 25,
        "isPartial": False,
    }


def test_unfinished_period_is_compared_with_the_same_number_of_days(session, brand, admin_client):
    today = get_india_today()
    sales = [build_sale(sale_date=today - timedelta(days=age)) for age in (0, 9, 10)]
    create_product_file(session, brand, sales)
    ten_days = {"type": "sales", "from": today, "to": today + timedelta(days=9)}

    comparison = fetch_report(admin_client, ten_days)["comparison"]

    assert (comparison["total"], comparison["isPartial"]) == ("100.00", True)


def test_empty_previous_period_gives_no_comparison(session, brand, admin_client):
    create_product_file(session, brand, [build_sale()])

    assert fetch_report(admin_client, SALES_Q1)["comparison"] is None


def test_empty_period_names_the_latest_sale_up_to_today(session, brand, admin_client):
    days = [date(2025, 1, 5), date(2025, 8, 9), get_india_today() + timedelta(days=400)]
    create_product_file(session, brand, [build_sale(sale_date=day) for day in days])

    assert fetch_report(admin_client, SALES_Q1)["latestDataDate"] == "2025-08-09"


def test_free_products_have_zero_share(session, brand, admin_client):
    create_product_file(session, brand, [build_sale(price=0)])

    [category] = fetch_report(admin_client, SALES_Q1)["slices"]

    assert (category["value"], category["share"]) == ("0.00", 0)


def test_range_of_366_days_is_accepted(admin_client):
    assert admin_client.get("/reports", params=SALES_Q1 | {"to": "2027-04-01"}).status_code == 200


@pytest.mark.parametrize(
    ("last_day", "code"),
    [("2027-04-02", "date_range_too_long"), ("2026-03-31", "date_range_reversed")],
)
def test_invalid_range_is_refused(admin_client, last_day, code):
    response = admin_client.get("/reports", params=SALES_Q1 | {"to": last_day})

    assert (response.status_code, response.json()["code"]) == (422, code)
