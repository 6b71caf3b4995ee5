import pytest
from sqlalchemy import select

from parakh.api_keys.models import ApiKey
from parakh.api_keys.service import REQUESTS_PER_KEY


@pytest.fixture
def api_key(admin_client):
    return admin_client.post("/api-keys", json={"name": "Consumer app"}).json()


def get_offer_feed(client, api_key):
    return client.get("/consumer-api/offers", headers={"X-API-Key": api_key["key"]})


def test_key_is_shown_only_once(admin_client, api_key):
    assert api_key["key"] not in admin_client.get("/api-keys").text


def test_key_is_not_stored(session, api_key):
    assert api_key["key"] not in session.scalar(select(ApiKey.key_hash))


def test_list_shows_the_last_use(client, admin_client, api_key):
    get_offer_feed(client, api_key)

    [item] = admin_client.get("/api-keys").json()["items"]

    assert item["lastUsedAt"] is not None


def test_revoked_key_is_refused(client, admin_client, api_key):
    admin_client.delete(f"/api-keys/{api_key['id']}")

    response = get_offer_feed(client, api_key)

    assert (response.status_code, response.json()["code"]) == (401, "invalid_api_key")


def test_request_after_six_thousand_in_a_minute_is_told_when_to_retry(client, api_key):
    for _ in range(5999):
        REQUESTS_PER_KEY.record_request(api_key["id"])

    last_allowed, refused = get_offer_feed(client, api_key), get_offer_feed(client, api_key)

    assert (last_allowed.status_code, refused.status_code) == (200, 429)
    assert 1 <= int(refused.headers["Retry-After"]) <= 60
