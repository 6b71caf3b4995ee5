from datetime import date, timedelta

import pytest
from sqlalchemy import func, select

from parakh.core.date_range import DateRange
from parakh.files import catalog
from parakh.files.categories import get_category_key
from parakh.files.totals import select_category_sales, select_product_sales
from parakh.zones.models import Zone
from tests.factories.files import build_sale, create_product_file


def test_categories_that_differ_in_case_or_spacing_share_a_key():
    assert len({get_category_key(name) for name in ("Hair care", " HAIR  CARE", "Haircare")}) == 1


def test_product_name_is_that_of_the_latest_sale_in_any_letter_case(session, brand):
    sales = [
        build_sale(sku="Éx-1", name="New name", sale_date=date(2026, 5, 1)),
        build_sale(sku="Éx-1", name="Old name", sale_date=date(2026, 4, 1)),
    ]
    create_product_file(session, brand, sales)

    names = catalog.find_product_names(session, brand_id=brand.id, skus=["ÉX-1", "unknown"])

    assert names == {"ÉX-1": "New name"}


def test_skus_are_found_by_part_of_their_name(session, brand):
    sales = [build_sale(sku="A", name="Hair Oil"), build_sale(sku="B", name="Soap")]
    create_product_file(session, brand, [*sales, build_sale(sku="C", name="Baby OIL")])

    assert session.scalars(catalog.select_skus_by_name(brand.id, "oil")).all() == ["a", "c"]


def test_batch_zones_include_rows_without_a_state(session, brand):
    sales = [build_sale(batch="B1", state="Goa"), build_sale(batch="B1")]
    create_product_file(session, brand, [*sales, build_sale(batch="B2", state="Delhi")])

    assert catalog.find_batch_zones(session, brand_id=brand.id, batch="b1") == {Zone.WEST, None}


def test_sku_without_batches_is_told_apart_from_one_with_them(session, brand):
    create_product_file(session, brand, [build_sale(sku="A", batch="B1"), build_sale(sku="B")])

    assert catalog.has_batches(session, brand_id=brand.id, sku="a")
    assert not catalog.has_batches(session, brand_id=brand.id, sku="b")


def test_another_brands_files_are_not_consulted(session, brand, other_brand):
    create_product_file(session, other_brand, [build_sale(sku="A", batch="B1")])

    assert not catalog.has_products(session, brand_id=brand.id)
    assert not catalog.has_sku(session, brand_id=brand.id, sku="A")
    assert not catalog.has_batches(session, brand_id=brand.id)


@pytest.mark.parametrize(
    ("first_day", "last_day"),
    [
        (date(2026, 2, 1), date(2026, 3, 31)),
        (date(2026, 1, 31), date(2026, 4, 1)),
        (date(2026, 2, 1), date(2026, 2, 27)),
        (date(2026, 2, 2), date(2026, 2, 28)),
        (date(2026, 2, 10), date(2026, 2, 10)),
        (date(2026, 2, 20), date(2026, 3, 5)),
    ],
)
@pytest.mark.parametrize("select_sales", [select_product_sales, select_category_sales])
def test_sales_cover_each_day_of_the_range_once(session, brand, select_sales, first_day, last_day):
    sales = [build_sale(sale_date=date(2026, 1, 1) + timedelta(days)) for days in range(120)]
    create_product_file(session, brand, sales)
    create_product_file(session, brand, sales, is_included_in_reports=False)

    totals = select_sales(brand.id, DateRange(first_day, last_day))

    assert session.scalar(select(func.sum(totals.c.units_sold))) == (last_day - first_day).days + 1
