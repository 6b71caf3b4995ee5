from datetime import date

import pytest

from parakh.alerts.models import AlertStatus
from parakh.zones.models import Zone
from tests.factories.files import build_sale, create_product_file
from tests.reports.helpers import COUNTERFEIT_Q1, SALES_Q1, build_category_sales, create_q1_alerts


def fetch_records(client, parameters):
    return client.get("/reports/records", params=parameters).raise_for_status().json()


def test_slice_lists_every_spelling_within_the_period(session, brand, analyst_client):
    sales = [
        build_sale(sku="older", category="Hair care", sale_date=date(2026, 4, 1)),
        build_sale(sku="newer", category="HAIRCARE", sale_date=date(2026, 6, 30)),
        build_sale(category="Hair care", sale_date=date(2026, 7, 1)),
        build_sale(category="Skin care"),
    ]
    create_product_file(session, brand, sales)

    page = fetch_records(analyst_client, SALES_Q1 | {"sliceLabel": "Hair care"})

    assert [item["sku"] for item in page["items"]] == ["newer", "older"]


def test_pages_hold_each_sale_of_one_day_once(session, brand, admin_client):
    for _ in range(2):
        create_product_file(session, brand, [build_sale()] * 2)
    parameters = SALES_Q1 | {"sliceLabel": "Hair care", "limit": 3}

    first = fetch_records(admin_client, parameters)
    second = fetch_records(admin_client, parameters | {"cursor": first["nextCursor"]})

    assert len({item["id"] for item in first["items"] + second["items"]}) == 4
    assert (len(second["items"]), second["nextCursor"]) == (1, None)


def test_other_slice_lists_the_grouped_categories(session, brand, admin_client):
    create_product_file(session, brand, build_category_sales(7))

    page = fetch_records(admin_client, SALES_Q1 | {"isGrouped": True})

    assert {item["category"] for item in page["items"]} == {"Category 6", "Category 7"}


@pytest.mark.parametrize("limit", [1, 2, 3])
def test_pages_of_the_other_slice_hold_each_sale_once(session, brand, admin_client, limit):
    ungrouped = [build_sale(category=category, price=1000) for category in "BDFHJ"]
    grouped = [build_sale(category=category, price=1) for category in "AACEEEEGIKLM"]
    create_product_file(session, brand, ungrouped + grouped)
    parameters = SALES_Q1 | {"isGrouped": True, "limit": limit}

    pages = [fetch_records(admin_client, parameters)]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(fetch_records(admin_client, parameters | {"cursor": cursor}))

    items = [item for page in pages for item in page["items"]]
    assert "".join(item["category"] for item in items) == "MLKIGEEEECAA"
    assert len({item["id"] for item in items}) == len(grouped)


def test_other_slice_is_empty_when_no_category_is_grouped(session, brand, admin_client):
    create_product_file(session, brand, build_category_sales(6))

    assert fetch_records(admin_client, SALES_Q1 | {"isGrouped": True})["items"] == []


def test_category_named_other_is_an_ordinary_slice(session, brand, admin_client):
    create_product_file(session, brand, [*build_category_sales(7), build_sale(category="Other")])

    page = fetch_records(admin_client, SALES_Q1 | {"sliceLabel": "Other"})

    assert [item["category"] for item in page["items"]] == ["Other"]


def test_left_out_and_foreign_files_have_no_records(session, brand, other_brand, admin_client):
    create_product_file(session, brand, [build_sale()], is_included_in_reports=False)
    create_product_file(session, other_brand, [build_sale()])

    assert fetch_records(admin_client, SALES_Q1)["items"] == []


def test_zone_slice_lists_its_reports_under_the_same_filter(session, brand, admin_client):
    [expected] = create_q1_alerts(session, brand, zone=Zone.WEST)
    create_q1_alerts(session, brand, zone=Zone.WEST, status=AlertStatus.DISMISSED)
    create_q1_alerts(session, brand, zone=Zone.EAST)

    page = fetch_records(
        admin_client, COUNTERFEIT_Q1 | {"sliceLabel": "West", "hideDismissed": True}
    )

    assert [item["id"] for item in page["items"]] == [str(expected.id)]


def test_unknown_zone_label_is_refused(admin_client):
    response = admin_client.get("/reports/records", params=COUNTERFEIT_Q1 | {"sliceLabel": "Up"})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, ["sliceLabel"])
