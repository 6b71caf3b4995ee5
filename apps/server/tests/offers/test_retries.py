from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.offers.requests import build_offer_body, list_titles


@pytest.fixture
def body():
    return build_offer_body(title="First", zones=["West", "North"], clientId="form-1")


def post_offer(client, body):
    return client.post("/offers", json=body).raise_for_status().json()


def test_repeated_client_id_updates_its_draft(admin_client, body):
    post_offer(admin_client, body)
    post_offer(admin_client, body | {"title": "Corrected"})

    assert list_titles(admin_client.get("/offers")) == ["Corrected"]


def test_concurrent_requests_with_one_client_id_create_one_offer(admin_client, body):
    with ThreadPoolExecutor(8) as executor:
        ids = set(executor.map(lambda _: post_offer(admin_client, body)["id"], range(8)))

    assert len(ids) == 1


def test_offers_without_client_id_stay_separate(admin_client):
    for _ in range(2):
        post_offer(admin_client, build_offer_body(title="Same"))

    assert list_titles(admin_client.get("/offers")) == ["Same", "Same"]


def test_client_id_is_scoped_to_brand(admin_client, other_admin_client, body):
    post_offer(admin_client, body)
    post_offer(other_admin_client, body | {"title": "Other"})

    assert list_titles(admin_client.get("/offers")) == ["First"]


def test_unchanged_save_after_publication_returns_live_offer(admin_client, body):
    path = f"/offers/{post_offer(admin_client, body)['id']}"
    published = admin_client.post(f"{path}/publish").json()

    assert post_offer(admin_client, body) == published
    assert admin_client.put(path, json=body).json() == published


def test_client_id_cannot_change_live_offer(admin_client, body):
    admin_client.post(f"/offers/{post_offer(admin_client, body)['id']}/publish")

    response = admin_client.post("/offers", json=body | {"title": "Changed"})

    assert (response.status_code, response.json()["code"]) == (409, "offer_not_editable")
