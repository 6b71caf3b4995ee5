from random import Random

import pytest
from sqlalchemy import func, select

from parakh.alerts.models import AlertStatus, CounterfeitReport
from parakh.hotspots.lookup import BAND_MARGIN_KM
from tests.factories.alerts import load_alerts
from tests.factories.files import build_sale, create_product_file
from tests.factories.hotspots import (
    build_period,
    build_report_values,
    create_hotspot,
    create_report,
    create_reports,
)


def get_hotspot(client, report, suffix="", **params):
    return client.get(f"/hotspots/{report.id}{suffix}", params=build_period() | params)


def set_status(client, report, **body):
    return client.post(f"/hotspots/{report.id}/status", params=build_period(), json=body)


def test_trend_counts_each_day_and_gives_the_rising_figures(session, brand, analyst_client):
    reports = create_reports(session, brand, ages=[34, 10, 7, 6, 0, 0])

    trend = get_hotspot(analyst_client, reports[1]).json()["trend"]

    expected_counts = {0: 1, 24: 1, 27: 1, 28: 1, 34: 2}
    assert trend == {
        "firstDay": build_period(35)["from"],
        "lastDay": build_period()["to"],
        "dailyCounts": [expected_counts.get(day, 0) for day in range(35)],
        "recentCount": 3,
        "weeklyMean": 0.75,
    }


def test_top_values_merge_spellings_and_skip_blanks(session, brand, admin_client):
    create_product_file(session, brand, [build_sale(sku="HO-200", name="Amla Hair Oil")])
    report = create_report(session, brand, days_ago=9, shop_name="Janata", product_sku="X")
    create_report(session, brand, shop_name="gupta  store", batch="b1", product_sku="ho-200")
    create_reports(session, brand, shop_name="Gupta Store", batch="B1", product_sku="HO-200")

    hotspot = get_hotspot(admin_client, report).json()

    assert hotspot["topShops"] == [
        {"value": "Gupta Store", "reportCount": 4},
        {"value": "Janata", "reportCount": 1},
    ]
    assert hotspot["topBatches"] == [{"value": "B1", "reportCount": 4}]
    assert hotspot["topProducts"] == [
        {"value": "HO-200", "name": "Amla Hair Oil", "reportCount": 4},
        {"value": "X", "name": None, "reportCount": 1},
    ]


def test_statuses_are_counted(session, brand, admin_client):
    report = create_hotspot(session, brand)
    create_report(session, brand, status=AlertStatus.CONFIRMED)

    assert get_hotspot(admin_client, report).json()["statusCounts"] == [
        {"status": "new", "reportCount": 3},
        {"status": "confirmed", "reportCount": 1},
    ]


def test_points_of_a_large_hotspot_are_sampled(session, brand, admin_client):
    report = create_report(session, brand)
    load_alerts(session, brand, (build_report_values(north_km=n / 100) for n in range(1000)))

    assert len(get_hotspot(admin_client, report).json()["points"]) == 200


def test_old_id_still_opens_a_hotspot_whose_earliest_report_was_dismissed(
    session, brand, admin_client
):
    dismissed = create_report(session, brand, days_ago=9, status=AlertStatus.DISMISSED)
    earliest = create_hotspot(session, brand, north_km=1)

    assert get_hotspot(admin_client, dismissed).json()["id"] == str(earliest.id)


def test_report_away_from_every_hotspot_opens_none(session, brand, admin_client):
    create_hotspot(session, brand)

    assert get_hotspot(admin_client, create_report(session, brand, north_km=6)).status_code == 404


@pytest.mark.parametrize("direction", [1, -1])
def test_hotspot_extends_beyond_the_band_that_is_loaded_first(
    session, brand, admin_client, direction
):
    # Within the first two bands, all the reports are from one person.
    offsets_km = range(0, 5 * BAND_MARGIN_KM * direction, 4 * direction)
    chain = [build_report_values(north_km=km, consumer_external_id="app-1") for km in offsets_km]
    load_alerts(session, brand, chain)
    report = create_report(session, brand, consumer_external_id="app-1")
    create_reports(session, brand, north_km=offsets_km[-1])

    assert get_hotspot(admin_client, report).json()["reportCount"] == len(chain) + 4


def test_detail_agrees_with_the_list_among_scattered_reports(session, brand, admin_client):
    random = Random(0)
    values = (
        build_report_values(north_km=random.uniform(-400, 400), days_ago=random.randrange(35))
        for _ in range(2500)
    )
    load_alerts(session, brand, values)
    period = build_period(7)

    items = admin_client.get("/hotspots", params=period).json()["items"]

    details = [admin_client.get(f"/hotspots/{item['id']}", params=period).json() for item in items]
    assert len(items) > 10
    assert [{key: detail[key] for key in items[0]} for detail in details] == items


def test_reports_are_paged_newest_first(session, brand, analyst_client):
    reports = create_reports(session, brand)
    create_report(session, brand, north_km=6)

    first = get_hotspot(analyst_client, reports[0], "/alerts", limit=2).json()
    second = get_hotspot(analyst_client, reports[0], "/alerts", cursor=first["nextCursor"]).json()

    alert_ids = [alert["id"] for alert in first["items"] + second["items"]]
    assert alert_ids == [str(report.id) for report in reversed(reports)]


def test_status_and_note_reach_the_history_of_every_report(session, brand, admin_client):
    reports = create_reports(session, brand)

    response = set_status(admin_client, reports[0], status="confirmed", note="Raid on Monday")

    assert response.json() == {"reportCount": 3}
    for report in reports:
        alert = admin_client.get(f"/alerts/{report.id}").json()
        [entry] = alert["history"]
        assert alert["status"] == entry["status"] == "confirmed"
        assert (entry["note"], entry["authorEmail"]) == ("Raid on Monday", "admin@example.com")


@pytest.mark.parametrize(
    "options", [{"north_km": 6}, {"days_ago": 30}, {"status": AlertStatus.DISMISSED}]
)
def test_status_leaves_reports_outside_the_hotspot(session, brand, admin_client, options):
    outsider = create_report(session, brand, **options)

    set_status(admin_client, create_hotspot(session, brand), status="confirmed")

    assert admin_client.get(f"/alerts/{outsider.id}").json()["status"] == outsider.status


def test_status_is_refused_when_a_report_arrived_unseen(session, brand, admin_client):
    reports = create_reports(session, brand, ages=[3, 2, 1, 0])

    response = set_status(admin_client, reports[0], status="dismissed", expectedReportCount=3)

    assert (response.status_code, response.json()["code"]) == (409, "hotspot_changed")
    assert get_hotspot(admin_client, reports[0]).json()["reportCount"] == 4


def test_status_is_set_on_20000_reports(session, brand, admin_client):
    report = create_report(session, brand)
    load_alerts(session, brand, [build_report_values()] * 19_999)

    set_status(admin_client, report, status="confirmed")

    is_confirmed = CounterfeitReport.status == AlertStatus.CONFIRMED
    assert session.scalar(select(func.count()).where(is_confirmed)) == 20_000


def test_analyst_cannot_set_the_status(session, brand, analyst_client):
    response = set_status(analyst_client, create_hotspot(session, brand), status="confirmed")

    assert response.status_code == 403
