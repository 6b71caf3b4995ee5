import json
from concurrent.futures import ThreadPoolExecutor
from datetime import datetime, timedelta

import pytest
from limits import RateLimitItemPerHour
from sqlalchemy import func, select

from parakh.alerts.models import CounterfeitReport
from parakh.core.clock import get_current_time
from parakh.core.rate_limits import RateLimit
from parakh.notifications.models import Notification
from tests.factories.accounts import create_api_key
from tests.factories.alerts import build_photo, build_report_body

PATH = "/consumer-api/reports"


def count_rows(session, model):
    return session.scalar(select(func.count()).select_from(model))


@pytest.fixture
def post_and_read_alert(consumer_client, admin_client):
    def post(**overrides):
        receipt = consumer_client.post(PATH, json=build_report_body(**overrides)).json()
        return admin_client.get(f"/alerts/{receipt['id']}").json()

    return post


def test_report_in_karnataka_is_created_as_south_and_new(consumer_client):
    response = consumer_client.post(PATH, json=build_report_body(state="Karnataka"))

    assert response.status_code == 201
    assert (response.json()["zone"], response.json()["status"]) == ("South", "new")


def test_missing_city_and_state_come_from_coordinates(post_and_read_alert):
    alert = post_and_read_alert(lat=26.9196, lng=75.7878)

    assert (alert["city"], alert["state"], alert["zone"]) == ("Jaipur", "Rajasthan", "North")


def test_report_outside_india_has_no_zone_despite_indian_state_name(post_and_read_alert):
    assert post_and_read_alert(lat=31.558, lng=74.3507, state="Punjab")["zone"] is None


def test_unknown_sku_is_stored_with_batch_and_shop(post_and_read_alert):
    alert = post_and_read_alert(productSku="XX-1", batch="B-7", shopName="गुप्ता स्टोर")

    assert (alert["productSku"], alert["productName"]) == ("XX-1", None)
    assert (alert["batch"], alert["shopName"]) == ("B-7", "गुप्ता स्टोर")


def test_blank_optional_text_is_stored_as_null(post_and_read_alert):
    alert = post_and_read_alert(productSku=" ", shopName="")

    assert (alert["productSku"], alert["shopName"]) == (None, None)


def test_past_reported_at_is_kept(post_and_read_alert):
    alert = post_and_read_alert(reportedAt="2026-03-01T10:00:00+05:30")

    assert datetime.fromisoformat(alert["reportedAt"]).isoformat() == "2026-03-01T04:30:00+00:00"


def test_reported_at_within_24_hours_ahead_becomes_arrival_time(post_and_read_alert):
    start_time = get_current_time()

    alert = post_and_read_alert(reportedAt=(start_time + timedelta(hours=23)).isoformat())

    assert start_time <= datetime.fromisoformat(alert["reportedAt"]) <= get_current_time()


def test_reported_at_over_24_hours_ahead_is_refused(consumer_client):
    reported_at = (get_current_time() + timedelta(hours=25)).isoformat()

    response = consumer_client.post(PATH, json=build_report_body(reportedAt=reported_at))

    assert (response.status_code, response.json()["code"]) == (422, "reported_at_in_future")


def test_repeat_returns_first_report_unchanged(consumer_client):
    body = build_report_body()
    first = consumer_client.post(PATH, json=body)

    repeat = consumer_client.post(PATH, json=body | {"lat": 28.65, "lng": 77.23})

    assert (repeat.status_code, repeat.json()) == (200, first.json())


def test_concurrent_retries_create_one_report_notification_and_event(
    consumer_client, session, read_events
):
    body = build_report_body(photo=build_photo())

    with ThreadPoolExecutor(8) as executor:
        responses = list(executor.map(lambda _: consumer_client.post(PATH, json=body), range(8)))

    assert sorted(response.status_code for response in responses) == [200] * 7 + [201]
    [report_id] = {response.json()["id"] for response in responses}
    assert read_events() == [{"type": "alert.created", "id": report_id}]
    assert count_rows(session, Notification) == 1


def test_external_id_is_scoped_to_brand(consumer_client, create_client, session, other_brand):
    other_client = create_client({"X-API-Key": create_api_key(session, other_brand).key})
    body = build_report_body()
    consumer_client.post(PATH, json=body)

    assert other_client.post(PATH, json=body).status_code == 201


def test_notification_names_city_product_and_zone(consumer_client, session):
    receipt = consumer_client.post(PATH, json=build_report_body(productSku="XX-1")).json()

    notification = session.scalars(select(Notification)).one()
    assert notification.target_id == receipt["id"]
    assert notification.title == "Counterfeit reported in Bengaluru"
    assert notification.body == "XX-1 · Karnataka · South"


def test_report_and_notification_are_stored_while_redis_is_down(
    consumer_client, session, stopped_redis
):
    response = consumer_client.post(PATH, json=build_report_body())

    assert response.status_code == 201
    assert (count_rows(session, CounterfeitReport), count_rows(session, Notification)) == (1, 1)


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("lat", 90.1),
        ("lat", True),
        ("lat", "NaN"),
        ("lng", -180.1),
        ("lng", None),
        ("externalId", " "),
        ("description", "fake\x00oil"),
        ("shopName", "\x00"),
        ("productSku", "x" * 201),
        ("reportedAt", "2026-03-01T10:00:00"),
        ("reportedAt", "0001-01-01T00:00:00+05:30"),
    ],
)
def test_invalid_field_is_refused_by_name(consumer_client, session, field, value):
    response = consumer_client.post(PATH, json=build_report_body(**{field: value}))

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, [field])
    assert count_rows(session, CounterfeitReport) == 0


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 201), (1, 413)])
def test_body_is_limited_to_16_mib(consumer_client, excess_bytes, expected_status):
    body = json.dumps(build_report_body()).ljust(16 * 1024 * 1024 + excess_bytes)

    response = consumer_client.post(
        PATH, content=body, headers={"Content-Type": "application/json"}
    )

    assert response.status_code == expected_status


def test_revoked_key_is_refused(admin_client, create_client):
    api_key = admin_client.post("/api-keys", json={"name": "Consumer app"}).json()
    admin_client.delete(f"/api-keys/{api_key['id']}")

    response = create_client({"X-API-Key": api_key["key"]}).post(PATH, json=build_report_body())

    assert (response.status_code, response.json()["code"]) == (401, "invalid_api_key")


def test_request_over_rate_limit_is_refused_with_retry_time(consumer_client, monkeypatch):
    rate_limit = RateLimit("too_many_requests", RateLimitItemPerHour(1))
    monkeypatch.setattr("parakh.api_keys.service.REQUESTS_PER_KEY", rate_limit)
    consumer_client.post(PATH, json=build_report_body())

    response = consumer_client.post(PATH, json=build_report_body())

    assert response.status_code == 429
    assert int(response.headers["Retry-After"]) > 0
