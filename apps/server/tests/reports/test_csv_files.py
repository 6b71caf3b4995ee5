from datetime import date

from parakh.alerts.models import AlertStatus
from parakh.zones.models import Zone
from tests.factories.consumers import create_consumer
from tests.factories.files import build_sale, create_product_file
from tests.reports.helpers import (
    COUNTERFEIT_Q1,
    RECORDS_CSV,
    SALES_Q1,
    build_india_time,
    create_q1_alerts,
    export_csv_rows,
)


def test_sales_summary_lists_categories_and_the_total(session, brand, admin_client):
    sales = [build_sale(category="केश तेल", price="75"), build_sale(category="Soap", price="25")]
    create_product_file(session, brand, sales)

    rows = export_csv_rows(admin_client, SALES_Q1 | {"format": "csv"})

    assert [list(row.values()) for row in rows] == [
        ["केश तेल", "75.00", "75.0"],
        ["Soap", "25.00", "25.0"],
        ["Total", "100.00", ""],
    ]


def test_sales_records_hold_the_periods_rows_with_exact_values(session, brand, admin_client):
    sales = [
        build_sale(price="0.1275", units_sold=3, batch="B-1", state="Assam"),
        build_sale(sale_date=date(2026, 7, 1)),
    ]
    create_product_file(session, brand, sales)

    assert export_csv_rows(admin_client, SALES_Q1 | RECORDS_CSV) == [
        {
            "Sale date": "2026-04-15",
            "SKU": "HO-200",
            "Name": "Amla Hair Oil",
            "Category": "Hair care",
            "Batch": "B-1",
            "State": "Assam",
            "Zone": "North-East",
            "Price (INR)": "0.1275",
            "Units sold": "3",
            "Sales (INR)": "0.3825",
        }
    ]


def test_product_named_like_a_formula_stays_text(session, brand, admin_client):
    create_product_file(session, brand, [build_sale(name="=SUM(A1)")])

    [row] = export_csv_rows(admin_client, SALES_Q1 | RECORDS_CSV)

    assert row["Name"] == "'=SUM(A1)"


def test_counterfeit_summary_has_risk_rate_and_the_outside_count(session, brand, admin_client):
    create_product_file(session, brand, [build_sale(state="Assam", units_sold=30_000)])
    create_q1_alerts(session, brand, zone=Zone.NORTH_EAST)
    create_q1_alerts(session, brand, 2, zone=None)

    rows = export_csv_rows(admin_client, COUNTERFEIT_Q1 | {"format": "csv"})

    assert list(rows[0].values()) == ["North-East", "1", "100.0", "Low", "30000", "3.33"]
    assert [(row["Zone"], row["Reports"]) for row in rows[-2:]] == [
        ("Total", "1"),
        ("Outside India (not in total)", "2"),
    ]


def test_counterfeit_record_has_india_time_and_the_product_name(session, brand, admin_client):
    create_product_file(session, brand, [build_sale()])
    reported_at = build_india_time(2026, 4, 1, 0, 10)
    create_q1_alerts(session, brand, product_sku="HO-200", reported_at=reported_at)

    [row] = export_csv_rows(admin_client, COUNTERFEIT_Q1 | RECORDS_CSV)

    assert (row["Reported at (IST)"], row["Product"]) == ("2026-04-01 00:10:00", "Amla Hair Oil")


def test_counterfeit_records_follow_hide_dismissed(session, brand, admin_client):
    create_q1_alerts(session, brand, status=AlertStatus.CONFIRMED)
    create_q1_alerts(session, brand, status=AlertStatus.DISMISSED)

    rows = export_csv_rows(admin_client, COUNTERFEIT_Q1 | RECORDS_CSV | {"hideDismissed": True})

    assert [row["Status"] for row in rows] == ["Confirmed"]


def test_counterfeit_record_does_not_identify_the_reporter(session, brand, admin_client):
    consumer = create_consumer(session, brand, name="Rohit Sharma", email="rohit@example.com")
    create_q1_alerts(session, brand, consumer_id=consumer.id)

    [row] = export_csv_rows(admin_client, COUNTERFEIT_Q1 | RECORDS_CSV)

    assert not {consumer.name, consumer.email, str(consumer.id)} & set(row.values())
