from datetime import datetime, timedelta

import pytest

from parakh.alerts.filters import AlertFilter, count_alerts_by_zone
from parakh.alerts.models import AlertStatus
from parakh.core.clock import get_current_time
from parakh.zones.models import Zone
from tests.factories.alerts import create_alert
from tests.factories.consumers import create_consumer
from tests.factories.files import build_sale, create_product_file


@pytest.fixture
def add_alert(session, brand):
    return lambda **overrides: str(create_alert(session, brand, **overrides).id)


@pytest.fixture
def list_ids(analyst_client):
    def fetch(**params):
        response = analyst_client.get("/alerts", params=params)
        return [alert["id"] for alert in response.json()["items"]]

    return fetch


def test_feed_is_ordered_by_report_time_not_arrival(add_alert, list_ids):
    newer = add_alert()
    older = add_alert(reported_at=get_current_time() - timedelta(days=1))

    assert list_ids() == [newer, older]


def test_feed_excludes_other_brands(session, other_brand, list_ids):
    create_alert(session, other_brand)

    assert list_ids() == []


def test_pages_return_each_alert_with_equal_time_once(add_alert, analyst_client):
    reported_at = get_current_time()
    alert_ids = [add_alert(reported_at=reported_at) for _ in range(3)]

    first = analyst_client.get("/alerts", params={"limit": 2}).json()
    second = analyst_client.get("/alerts", params={"cursor": first["nextCursor"]}).json()

    assert sorted(alert["id"] for alert in first["items"] + second["items"]) == sorted(alert_ids)
    assert second["nextCursor"] is None


def test_status_filter_accepts_several_values(add_alert, list_ids):
    ids = {status: add_alert(status=status) for status in AlertStatus}

    assert set(list_ids(status=["new", "confirmed"])) == {ids["new"], ids["confirmed"]}


def test_hide_dismissed_omits_only_dismissed(add_alert, list_ids):
    add_alert(status=AlertStatus.DISMISSED)
    confirmed = add_alert(status=AlertStatus.CONFIRMED)

    assert list_ids(hideDismissed=True) == [confirmed]


def test_zone_filter_selects_zone(add_alert, list_ids):
    add_alert(zone=Zone.NORTH)
    add_alert(zone=None)
    west = add_alert(zone=Zone.WEST)

    assert list_ids(zone="West") == [west]


def test_outside_india_filter_adds_to_zones(add_alert, list_ids):
    add_alert(zone=Zone.NORTH)
    expected = {add_alert(zone=None), add_alert(zone=Zone.WEST)}

    assert set(list_ids(zone="West", outsideIndia=True)) == expected


def test_date_range_includes_both_india_days(add_alert, list_ids):
    times = ["03-31T23:59:59", "04-01T00:00:00", "04-02T23:59:59", "04-03T00:00:00"]
    ids = [add_alert(reported_at=datetime.fromisoformat(f"2026-{time}+05:30")) for time in times]

    assert list_ids(**{"from": "2026-04-01", "to": "2026-04-02"}) == [ids[2], ids[1]]


def test_date_range_can_be_open_ended(add_alert, list_ids):
    add_alert(reported_at=datetime.fromisoformat("2020-01-01T12:00:00+05:30"))
    recent = add_alert()

    assert list_ids(**{"from": "2021-01-01"}) == [recent]


def test_bounding_box_includes_its_edges(add_alert, list_ids):
    add_alert(lat=12.51, lng=77.5)
    on_edge = add_alert(lat=12.5, lng=77.5)

    assert list_ids(south=12.5, north=12.5, west=77.5, east=77.5) == [on_edge]


def test_consumer_filter_selects_their_reports(session, brand, add_alert, list_ids):
    consumer = create_consumer(session, brand)
    add_alert()
    linked = add_alert(consumer_id=consumer.id)

    assert list_ids(consumerId=str(consumer.id)) == [linked]


@pytest.mark.parametrize(
    ("params", "expected_code"),
    [
        ({"from": "2026-04-02", "to": "2026-04-01"}, "date_range_reversed"),
        ({"south": 12}, "bounding_box_incomplete"),
        ({"status": "closed"}, "validation_failed"),
        ({"search": "a\x00"}, "validation_failed"),
    ],
)
def test_invalid_filter_is_refused(analyst_client, params, expected_code):
    response = analyst_client.get("/alerts", params=params)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


@pytest.mark.parametrize(
    "column", ["product_sku", "batch", "city", "state", "shop_name", "description"]
)
def test_search_matches_part_of_field_in_any_case(add_alert, list_ids, column):
    add_alert()
    matching = add_alert(**{column: "The Zebra-9 value"})

    assert list_ids(search="zEBRA") == [matching]


def test_search_matches_product_name_from_files(session, brand, add_alert, list_ids):
    create_product_file(session, brand, [build_sale(sku="FW-100", name="Neem Face Wash")])
    add_alert(product_sku="HO-200")
    matching = add_alert(product_sku="fw-100")

    assert list_ids(search="neem face") == [matching]


def test_search_requires_every_word_in_any_field(session, brand, add_alert, list_ids):
    create_product_file(session, brand, [build_sale(sku="FW-100", name="Neem Face Wash")])
    add_alert(product_sku="FW-100", city="Pune")
    add_alert(product_sku="HO-200", city="Delhi")
    matching = add_alert(product_sku="FW-100", city="Delhi")

    assert list_ids(search="delhi  neem") == [matching]


@pytest.mark.parametrize("search", ["सील", "சோப்பு", "g"])
def test_search_matches_indic_and_short_words(add_alert, list_ids, search):
    add_alert(zone=Zone.NORTH)
    matching = add_alert(zone=Zone.NORTH, description="सील टूटी है, சோப்பு 75 g")

    assert list_ids(search=search) == [matching]


def test_search_treats_wildcards_as_text(add_alert, list_ids):
    add_alert(description="Sold at 50 rupees")
    matching = add_alert(description="Sold at 50% off")

    assert list_ids(search="50%") == [matching]


def test_product_name_comes_from_file_uploaded_after_report(
    session, brand, add_alert, analyst_client
):
    add_alert(product_sku="fw-100")
    create_product_file(session, brand, [build_sale(sku="FW-100", name="Neem Face Wash")])

    [alert] = analyst_client.get("/alerts").json()["items"]

    assert alert["productName"] == "Neem Face Wash"


def test_product_name_ignores_other_brands_files(session, other_brand, add_alert, analyst_client):
    create_product_file(session, other_brand, [build_sale(sku="FW-100")])
    alert_id = add_alert(product_sku="FW-100")

    assert analyst_client.get(f"/alerts/{alert_id}").json()["productName"] is None


def test_zone_counts_include_empty_zones_and_outside_india(session, brand, add_alert):
    for zone in (Zone.WEST, Zone.WEST, None):
        add_alert(zone=zone)

    counts = count_alerts_by_zone(session, AlertFilter(brand_id=brand.id))

    assert counts == dict.fromkeys(Zone, 0) | {Zone.WEST: 2, None: 1}
