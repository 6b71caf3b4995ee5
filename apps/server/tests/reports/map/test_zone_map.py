from datetime import datetime
from itertools import product

import pytest

from parakh.alerts.models import AlertStatus
from parakh.zones.models import Zone
from tests.factories.alerts import create_alert, load_alerts

PERIOD = {"from": "2026-04-01", "to": "2026-04-30"}
MID_PERIOD = datetime.fromisoformat("2026-04-15T12:00+05:30")
MUMBAI = {"zone": Zone.WEST, "lat": 19.0728, "lng": 72.8826, "city": "Mumbai"}
PUNE = {"zone": Zone.WEST, "lat": 18.5196, "lng": 73.8553, "city": "Pune"}
MAHARASHTRA_VIEWPORT = {"south": 17, "west": 72, "north": 21, "east": 75}


@pytest.fixture
def add_report(session, brand):
    return lambda **overrides: create_alert(
        session, brand, **{"reported_at": MID_PERIOD} | overrides
    )


@pytest.fixture
def get_map(analyst_client):
    return lambda **params: analyst_client.get("/reports/map", params=PERIOD | params).json()


def find_zone(zone_map, zone):
    return next(item for item in zone_map["zones"] if item["zone"] == zone)


def test_empty_period_lists_six_zones_without_risk(get_map):
    assert get_map() == {
        "zones": [{"zone": zone, "reportCount": 0, "riskLevel": "none"} for zone in Zone],
        "markers": [],
        "outsideIndiaCount": 0,
    }


def test_five_reports_make_a_zone_medium_risk(add_report, get_map):
    for _ in range(5):
        add_report(zone=Zone.WEST)

    assert find_zone(get_map(), "West") == {"zone": "West", "reportCount": 5, "riskLevel": "medium"}


def test_single_report_is_a_marker_with_its_id(add_report, get_map):
    report = add_report(**PUNE)

    assert get_map()["markers"] == [
        {
            "id": str(report.id),
            "lat": 18.5196,
            "lng": 73.8553,
            "city": "Pune",
            "reportCount": 1,
            "bounds": None,
        }
    ]


def test_markers_that_would_overlap_merge_into_a_counted_cluster(add_report, get_map):
    for location in (MUMBAI, MUMBAI, PUNE):
        add_report(**location)

    [marker] = get_map()["markers"]

    assert (marker["city"], marker["reportCount"]) == ("Mumbai", 3)


def test_cluster_splits_at_a_higher_zoom(add_report, get_map):
    for location in (MUMBAI, MUMBAI, PUNE):
        add_report(**location)

    markers = get_map(**MAHARASHTRA_VIEWPORT, zoom=7)["markers"]

    assert {marker["city"]: marker["reportCount"] for marker in markers} == {"Mumbai": 2, "Pune": 1}


def test_cluster_bounds_list_exactly_its_reports(add_report, get_map, analyst_client):
    point = MUMBAI | {"lat": 19.072849999, "lng": 72.882651111}
    report_ids = {str(add_report(**point).id) for _ in range(3)}
    add_report(**PUNE)

    cluster, _ = get_map(**MAHARASHTRA_VIEWPORT, zoom=7)["markers"]
    alerts = analyst_client.get("/alerts", params=PERIOD | cluster["bounds"]).json()["items"]

    assert {alert["id"] for alert in alerts} == report_ids


def test_viewport_limits_markers_but_not_zone_counts(add_report, get_map):
    add_report(**MUMBAI)
    add_report(zone=Zone.NORTH)

    zone_map = get_map(**MAHARASHTRA_VIEWPORT)

    assert [marker["city"] for marker in zone_map["markers"]] == ["Mumbai"]
    assert find_zone(zone_map, "North")["reportCount"] == 1


def test_default_viewport_reaches_the_extremes_of_india(add_report, get_map):
    for lat, lng in [(6.75, 93.83), (37.05, 74.7), (23.7, 68.2), (28.2, 97.35)]:
        add_report(lat=lat, lng=lng)

    assert len(get_map()["markers"]) == 4


def test_report_outside_india_is_a_count_and_no_marker(add_report, get_map):
    add_report(zone=None)

    zone_map = get_map()

    assert (zone_map["outsideIndiaCount"], zone_map["markers"]) == (1, [])
    assert sum(zone["reportCount"] for zone in zone_map["zones"]) == 0


@pytest.mark.parametrize(("params", "expected_count"), [({}, 2), ({"hideDismissed": True}, 1)])
def test_dismissed_reports_count_unless_hidden(add_report, get_map, params, expected_count):
    add_report(**MUMBAI)
    add_report(**MUMBAI, status=AlertStatus.DISMISSED)

    zone_map = get_map(**params)

    assert find_zone(zone_map, "West")["reportCount"] == expected_count
    assert zone_map["markers"][0]["reportCount"] == expected_count


@pytest.mark.parametrize(
    ("reported_at", "expected_count"),
    [
        ("2026-03-31T23:59:59+05:30", 0),
        ("2026-04-01T00:00:00+05:30", 1),
        ("2026-04-30T23:59:59+05:30", 1),
        ("2026-05-01T00:00:00+05:30", 0),
    ],
)
def test_period_includes_both_end_dates_in_india(add_report, get_map, reported_at, expected_count):
    add_report(reported_at=datetime.fromisoformat(reported_at))

    assert len(get_map()["markers"]) == expected_count


def test_other_brands_reports_are_absent(session, other_brand, get_map):
    create_alert(session, other_brand, reported_at=MID_PERIOD)

    zone_map = get_map()

    assert (zone_map["markers"], find_zone(zone_map, "South")["reportCount"]) == ([], 0)


@pytest.mark.parametrize("zoom", [4, 5, 20])
def test_response_is_under_100_kb_with_reports_everywhere(session, brand, analyst_client, zoom):
    load_alerts(
        session,
        brand,
        (
            {
                "lat": 6 + row * 0.31234,
                "lng": 67 + column * 0.30123,
                "city": "Sriperumbudur Industrial Area",
                "reported_at": MID_PERIOD,
            }
            for row, column in product(range(100), repeat=2)
        ),
    )

    response = analyst_client.get("/reports/map", params=PERIOD | {"zoom": zoom})

    assert sum(marker["reportCount"] for marker in response.json()["markers"]) == 10_000
    assert len(response.content) < 100_000


@pytest.mark.parametrize(
    "viewport",
    [
        {"south": 19.0728, "north": 19.0728, "west": 72.8826, "east": 72.8826},
        {"south": -90, "north": 90, "west": -180, "east": 180, "zoom": 0},
    ],
)
def test_extreme_viewport_still_finds_its_report(add_report, get_map, viewport):
    add_report(**MUMBAI)

    assert len(get_map(**viewport)["markers"]) == 1


@pytest.mark.parametrize(
    ("params", "expected_field"),
    [
        ({"south": 20, "north": 10}, "north"),
        ({"west": 90, "east": 80}, "east"),
        ({"south": -91}, "south"),
        ({"east": "nan"}, "east"),
        ({"zoom": 21}, "zoom"),
        ({"to": "2027-05-05"}, "to"),
    ],
)
def test_invalid_parameter_is_refused_by_name(analyst_client, params, expected_field):
    response = analyst_client.get("/reports/map", params=PERIOD | params)

    assert response.status_code == 422
    assert list(response.json()["fieldErrors"]) == [expected_field]
