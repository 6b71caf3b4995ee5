from datetime import date, timedelta

import pytest

from parakh.alerts.models import AlertStatus
from parakh.core.clock import get_india_today
from parakh.zones.models import Zone
from tests.factories.files import build_sale, create_product_file
from tests.reports.helpers import (
    COUNTERFEIT_Q1,
    build_india_time,
    create_q1_alerts,
    fetch_report,
    get_slice_values,
)


def get_zone_figures(report, zone):
    return next(figures for figures in report["zones"] if figures["zone"] == zone)


def test_reports_are_counted_by_zone_largest_first(session, brand, analyst_client):
    create_q1_alerts(session, brand, 1, zone=Zone.NORTH)
    create_q1_alerts(session, brand, 3, zone=Zone.NORTH_EAST)

    report = fetch_report(analyst_client, COUNTERFEIT_Q1)

    assert report["total"] == 4
    assert report["slices"] == [{"label": "NorthEast", "value": 3}, {"label": "North", "value": 1}]


@pytest.mark.parametrize(
    ("india_time", "expected_total"),
    [
        ((2026, 3, 31, 23, 59), 0),
        ((2026, 4, 1, 0, 10), 1),
        ((2026, 6, 30, 23, 59), 1),
        ((2026, 7, 1, 0, 0), 0),
    ],
)
def test_quarter_follows_india_time(session, brand, admin_client, india_time, expected_total):
    create_q1_alerts(session, brand, reported_at=build_india_time(*india_time))

    assert fetch_report(admin_client, COUNTERFEIT_Q1)["total"] == expected_total


def test_every_zone_has_a_risk_level(session, brand, admin_client):
    create_q1_alerts(session, brand, 5, zone=Zone.WEST)
    create_q1_alerts(session, brand, 4, zone=Zone.EAST)

    zones = fetch_report(admin_client, COUNTERFEIT_Q1)["zones"]

    assert [figures["riskLevel"] for figures in zones] == ["medium", "low", *["none"] * 4]


def test_reports_outside_india_are_counted_apart(session, brand, admin_client):
    create_q1_alerts(session, brand, 1, zone=Zone.SOUTH)
    create_q1_alerts(session, brand, 2, zone=None)

    report = fetch_report(admin_client, COUNTERFEIT_Q1)

    assert (report["total"], report["outsideIndiaCount"]) == (1, 2)
    assert get_slice_values(report) == {"South": 1}


@pytest.mark.parametrize(("parameters", "expected_total"), [({}, 2), ({"hideDismissed": True}, 1)])
def test_dismissed_reports_count_unless_hidden(
    session, brand, admin_client, parameters, expected_total
):
    create_q1_alerts(session, brand)
    create_q1_alerts(session, brand, status=AlertStatus.DISMISSED)

    assert fetch_report(admin_client, COUNTERFEIT_Q1 | parameters)["total"] == expected_total


def test_hide_dismissed_applies_to_the_previous_period(session, brand, admin_client):
    march = build_india_time(2026, 3, 1)
    create_q1_alerts(session, brand, 3)
    create_q1_alerts(session, brand, 2, reported_at=march)
    create_q1_alerts(session, brand, reported_at=march, status=AlertStatus.DISMISSED)

    report = fetch_report(admin_client, COUNTERFEIT_Q1 | {"hideDismissed": True})

    assert report["comparison"]["changePercent"] == 50


def test_empty_period_names_the_india_date_of_the_latest_report(session, brand, admin_client):
    create_q1_alerts(session, brand, reported_at=build_india_time(2025, 10, 1, 0, 10))

    assert fetch_report(admin_client, COUNTERFEIT_Q1)["latestDataDate"] == "2025-10-01"


def test_zone_rate_is_reports_per_lakh_units_sold_there(session, brand, admin_client):
    sales = [build_sale(state="Kerala", units_sold=50_000), build_sale(units_sold=70_000)]
    create_product_file(session, brand, sales)
    create_q1_alerts(session, brand, 3, zone=Zone.SOUTH)

    south = get_zone_figures(fetch_report(admin_client, COUNTERFEIT_Q1), "South")

    assert (south["unitsSold"], south["rate"]) == (50_000, 6)


@pytest.mark.parametrize(("units_sold", "expected_rate"), [(9_999, None), (10_000, 10)])
def test_rate_needs_the_minimum_units(session, brand, admin_client, units_sold, expected_rate):
    create_product_file(session, brand, [build_sale(state="Kerala", units_sold=units_sold)])
    create_q1_alerts(session, brand, zone=Zone.SOUTH, product_sku="HO-200")

    report = fetch_report(admin_client, COUNTERFEIT_Q1)

    assert get_zone_figures(report, "South")["rate"] == expected_rate
    assert report["products"][0]["rate"] == expected_rate


def test_state_coverage_is_the_share_of_rows_with_a_known_state(session, brand, admin_client):
    sales = [build_sale(state=state) for state in ("Kerala", "Goa", "Goa", "Atlantis", None)]
    create_product_file(session, brand, sales)

    assert fetch_report(admin_client, COUNTERFEIT_Q1)["stateCoverage"] == 0.6


def test_state_coverage_is_null_without_sales(admin_client):
    assert fetch_report(admin_client, COUNTERFEIT_Q1)["stateCoverage"] is None


def test_sales_that_cover_part_of_the_period_are_dated(session, brand, admin_client):
    sales = [
        build_sale(sale_date=date(2026, 4, 3), state="Goa"),
        build_sale(sale_date=date(2026, 5, 9)),
        build_sale(sale_date=date(2026, 7, 1)),
    ]
    create_product_file(session, brand, sales)
    left_out_sales = [build_sale(sale_date=date(2026, 6, 1))]
    create_product_file(session, brand, left_out_sales, is_included_in_reports=False)

    report = fetch_report(admin_client, COUNTERFEIT_Q1)

    assert report["partialSalesDates"] == {"from": "2026-04-03", "to": "2026-05-09"}


def test_sales_up_to_today_cover_an_unfinished_period(session, brand, admin_client):
    today = get_india_today()
    create_product_file(session, brand, [build_sale(sale_date=today)])

    report = fetch_report(
        admin_client, COUNTERFEIT_Q1 | {"from": today, "to": today + timedelta(9)}
    )

    assert report["partialSalesDates"] is None


def test_product_rate_matches_skus_in_any_case(session, brand, admin_client):
    create_product_file(session, brand, [build_sale(sku="Ho-200", units_sold=20_000)])
    create_q1_alerts(session, brand, product_sku="HO-200")
    create_q1_alerts(session, brand, product_sku="ho-200")

    assert fetch_report(admin_client, COUNTERFEIT_Q1)["products"] == [
        {"sku": "HO-200", "name": "Amla Hair Oil", "reportCount": 2, "unitsSold": 20000, "rate": 10}
    ]


def test_product_rate_counts_only_the_days_of_a_custom_range(session, brand, admin_client):
    sales = [build_sale(sale_date=date(2026, 5, day), units_sold=25_000) for day in (10, 11)]
    create_product_file(session, brand, sales)
    create_q1_alerts(session, brand, product_sku="HO-200")

    report = fetch_report(admin_client, COUNTERFEIT_Q1 | {"to": "2026-05-10"})

    assert report["products"][0]["rate"] == 4


def test_unknown_sku_is_listed_without_a_name_or_rate(session, brand, admin_client):
    create_q1_alerts(session, brand, product_sku="FAKE-1")

    [product] = fetch_report(admin_client, COUNTERFEIT_Q1)["products"]

    assert (product["sku"], product["name"], product["rate"]) == ("FAKE-1", None, None)
