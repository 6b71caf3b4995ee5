from datetime import timedelta

import pytest

from parakh.alerts.models import AlertStatus
from parakh.zones.models import Zone
from tests.factories.alerts import LOCATIONS, create_alert
from tests.factories.consumers import create_consumer
from tests.factories.files import build_sale, create_product_file
from tests.factories.hotspots import (
    build_period,
    build_report_values,
    create_hotspot,
    create_report,
    create_reports,
)


def list_hotspots(client, period=None):
    response = client.get("/hotspots", params=period or build_period())
    assert response.status_code == 200
    return response.json()["items"]


def test_brand_without_reports_has_no_hotspots(admin_client):
    assert list_hotspots(admin_client) == []


def test_three_anonymous_reports_form_a_hotspot(session, brand, analyst_client):
    earliest = create_report(session, brand, days_ago=20, north_km=-2)
    create_report(session, brand, days_ago=1, north_km=2)
    create_report(session, brand, days_ago=5)

    assert list_hotspots(analyst_client) == [
        {
            "id": str(earliest.id),
            "city": "Bengaluru",
            "state": "Karnataka",
            "zone": "South",
            "lat": LOCATIONS[Zone.SOUTH]["lat"],
            "lng": LOCATIONS[Zone.SOUTH]["lng"],
            "radiusKm": 2,
            "reportCount": 3,
            "reporterCount": 3,
            "isIncreasing": False,
            "topProduct": None,
        }
    ]


def test_id_is_the_earliest_reported_not_the_first_received(session, brand, admin_client):
    reports = create_reports(session, brand, ages=[1, 9, 4])

    assert list_hotspots(admin_client)[0]["id"] == str(reports[1].id)


def test_twenty_reports_from_one_consumer_are_no_hotspot(session, brand, admin_client):
    create_reports(session, brand, ages=[1] * 20, consumer_id=create_consumer(session, brand).id)

    assert list_hotspots(admin_client) == []


def test_consumer_with_no_record_yet_is_one_reporter(session, brand, admin_client):
    create_reports(session, brand, consumer_external_id="app-1")
    create_reports(session, brand, ages=[1, 2])

    [hotspot] = list_hotspots(admin_client)

    assert (hotspot["reportCount"], hotspot["reporterCount"]) == (5, 3)


def test_group_across_a_state_border_is_one_hotspot(session, brand, admin_client):
    delhi = {"zone": Zone.NORTH, "lat": 28.505, "lng": 77.09}
    create_alert(session, brand, **delhi)
    create_alert(session, brand, **delhi)
    create_alert(session, brand, **delhi | {"lat": 28.48, "city": "Gurugram", "state": "Haryana"})

    [hotspot] = list_hotspots(admin_client)

    assert (hotspot["city"], hotspot["reportCount"]) == ("Delhi", 3)


def test_dismissed_report_links_nothing(session, brand, admin_client):
    create_hotspot(session, brand)
    create_report(session, brand, north_km=4, status=AlertStatus.DISMISSED)
    create_hotspot(session, brand, north_km=8)

    assert [hotspot["reportCount"] for hotspot in list_hotspots(admin_client)] == [3, 3]


def test_report_before_the_period_links_nothing(session, brand, admin_client):
    create_hotspot(session, brand)
    create_report(session, brand, north_km=4, days_ago=30)
    create_hotspot(session, brand, north_km=8)

    assert [hotspot["reportCount"] for hotspot in list_hotspots(admin_client)] == [3, 3]


def test_period_ends_at_india_midnights(session, brand, admin_client):
    create_reports(session, brand, ages=[5, 4, 3, 2])
    for age in (5, 2):
        midnight = build_report_values(days_ago=age)["reported_at"]
        create_alert(session, brand, reported_at=midnight - timedelta(microseconds=1))

    [hotspot] = list_hotspots(admin_client, build_period(3, days_ago=3))

    assert hotspot["reportCount"] == 4


def test_future_period_has_no_hotspots(session, brand, admin_client):
    create_hotspot(session, brand)

    assert list_hotspots(admin_client, build_period(days_ago=-60)) == []


def test_other_brands_reports_do_not_count(session, brand, other_brand, admin_client):
    create_reports(session, brand, ages=[1, 2])
    create_hotspot(session, other_brand)

    assert list_hotspots(admin_client) == []


def test_hotspot_outside_india_has_no_zone(session, brand, admin_client):
    create_hotspot(session, brand, zone=None)

    assert list_hotspots(admin_client)[0]["zone"] is None


def test_ranking_is_by_people_and_then_reports(session, brand, admin_client):
    for zone, ages in [(Zone.EAST, [1]), (Zone.WEST, [1] * 9)]:
        create_reports(session, brand, ages=[1, 2], zone=zone)
        create_reports(session, brand, ages=ages, zone=zone, consumer_external_id=zone.value)
    create_reports(session, brand, ages=[1, 2, 3, 4], zone=Zone.NORTH)

    zones = [hotspot["zone"] for hotspot in list_hotspots(admin_client)]

    assert zones == ["North", "West", "East"]


def test_pages_cover_equally_ranked_hotspots_once(session, brand, admin_client):
    for zone in (Zone.NORTH, Zone.EAST, Zone.WEST):
        create_hotspot(session, brand, zone=zone)
    params = build_period() | {"limit": 2}

    first = admin_client.get("/hotspots", params=params).json()
    second = admin_client.get("/hotspots", params=params | {"cursor": first["nextCursor"]}).json()

    assert first["items"] + second["items"] == list_hotspots(admin_client)
    assert (first["totalCount"], second["nextCursor"]) == (3, None)


def test_malformed_cursor_is_refused(admin_client):
    response = admin_client.get("/hotspots", params=build_period() | {"cursor": "1_2"})

    assert response.status_code == 422


@pytest.mark.parametrize(("sku", "expected"), [("ho-200", "Amla Hair Oil"), ("XX-1", "XX-1")])
def test_top_product_is_named_from_the_files(session, brand, admin_client, sku, expected):
    create_product_file(session, brand, [build_sale(sku="HO-200", name="Amla Hair Oil")])
    create_reports(session, brand, ages=[3], product_sku="OTHER")
    create_reports(session, brand, ages=[1, 2], product_sku=sku)

    assert list_hotspots(admin_client)[0]["topProduct"] == expected


@pytest.mark.parametrize(
    ("ages", "expected"),
    [
        ([6, 3, 0], True),
        ([7, 3, 0], False),
        ([6, 3, 0] + [20] * 6, True),
        ([6, 3, 0] + [20] * 7, False),
        ([6, 3, 0] + [34] * 7, False),
        ([6, 3, 0] + [35] * 7, True),
    ],
)
def test_rising_compares_seven_days_with_the_four_weeks_before(
    session, brand, admin_client, ages, expected
):
    create_reports(session, brand, ages=ages)

    assert list_hotspots(admin_client)[0]["isIncreasing"] is expected


def test_short_period_does_not_make_a_steady_hotspot_rising(session, brand, admin_client):
    create_hotspot(session, brand)
    create_reports(session, brand, ages=range(7, 35, 2), north_km=3)

    assert list_hotspots(admin_client, build_period(7))[0]["isIncreasing"] is False


def test_earlier_reports_elsewhere_are_not_the_baseline(session, brand, admin_client):
    create_hotspot(session, brand)
    create_reports(session, brand, ages=range(7, 35, 2), north_km=6)

    assert list_hotspots(admin_client, build_period(7))[0]["isIncreasing"] is True


def test_past_period_is_judged_at_its_end(session, brand, admin_client):
    create_reports(session, brand, ages=[62, 61, 60])

    assert list_hotspots(admin_client, build_period(days_ago=60))[0]["isIncreasing"] is True


def test_unfinished_period_is_judged_today(session, brand, admin_client):
    create_hotspot(session, brand)

    assert list_hotspots(admin_client, build_period(days_ago=-20))[0]["isIncreasing"] is True
