import pytest
import time_machine

from parakh.offers.models import OfferStatus
from tests.factories.offers import create_offer, create_offer_image
from tests.offers.requests import list_titles

FEED_PATH = "/consumer-api/offers"


def create_live_offer(session, brand, **overrides):
    return create_offer(session, brand, status=OfferStatus.LIVE, **overrides)


def test_feed_holds_only_live_offers(consumer_client, session, brand):
    for status in OfferStatus:
        create_offer(session, brand, status=status, title=status)

    assert list_titles(consumer_client.get(FEED_PATH)) == ["live"]


def test_feed_omits_other_brands_offers(consumer_client, session, other_brand):
    create_live_offer(session, other_brand)

    assert list_titles(consumer_client.get(FEED_PATH)) == []


def test_published_offer_appears_on_next_request(consumer_client, admin_client, session, brand):
    offer = create_offer(session, brand)
    etag = consumer_client.get(FEED_PATH).headers["ETag"]

    admin_client.post(f"/offers/{offer.id}/publish")

    response = consumer_client.get(FEED_PATH, headers={"If-None-Match": etag})
    assert list_titles(response) == [offer.title]


def test_withdrawn_offer_disappears_on_next_request(consumer_client, admin_client, session, brand):
    offer = create_live_offer(session, brand)
    etag = consumer_client.get(FEED_PATH).headers["ETag"]

    admin_client.post(f"/offers/{offer.id}/withdraw")

    assert list_titles(consumer_client.get(FEED_PATH, headers={"If-None-Match": etag})) == []


def test_etag_changes_when_offer_ends(consumer_client, session, brand):
    offer = create_live_offer(session, brand)
    etag = consumer_client.get(FEED_PATH).headers["ETag"]

    with time_machine.travel(offer.ends_at):
        response = consumer_client.get(FEED_PATH, headers={"If-None-Match": etag})

    assert list_titles(response) == []


@pytest.mark.parametrize("template", ["{}", "W/{}", '"other", {}'])
def test_unchanged_feed_is_not_sent_again(consumer_client, session, brand, template):
    create_live_offer(session, brand)
    etag = consumer_client.get(FEED_PATH).headers["ETag"]

    response = consumer_client.get(FEED_PATH, headers={"If-None-Match": template.format(etag)})

    assert (response.status_code, response.content, response.headers["ETag"]) == (304, b"", etag)


@pytest.mark.parametrize(
    ("query", "expected_titles"),
    [
        ({}, {"All"}),
        ({"zone": "North"}, {"All"}),
        ({"zone": "NorthEast"}, {"All", "South and North-East"}),
        ({"state": "karnataka"}, {"All", "South and North-East"}),
        ({"state": "MH", "zone": "West"}, {"All", "West"}),
    ],
)
def test_feed_is_filtered_by_zone_or_state(consumer_client, session, brand, query, expected_titles):
    create_live_offer(session, brand, title="All")
    create_live_offer(session, brand, title="West", zones=["West"])
    create_live_offer(session, brand, title="South and North-East", zones=["South", "NorthEast"])

    assert set(list_titles(consumer_client.get(FEED_PATH, params=query))) == expected_titles


@pytest.mark.parametrize(
    ("query", "expected_code"),
    [
        ({"zone": "Mars"}, "validation_failed"),
        ({"state": "Atlantis"}, "unknown_state"),
        ({"state": "Kerala", "zone": "North"}, "zone_mismatch"),
    ],
)
def test_invalid_location_is_refused(consumer_client, query, expected_code):
    response = consumer_client.get(FEED_PATH, params=query)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


def test_live_offers_image_needs_no_key(consumer_client, client, session, brand):
    create_live_offer(session, brand, image_id=create_offer_image(session, brand).id)
    [offer] = consumer_client.get(FEED_PATH).json()["items"]

    response = client.get(offer["imageUrl"])

    assert (response.status_code, response.headers["Content-Type"]) == (200, "image/jpeg")


@pytest.mark.parametrize("status", [status for status in OfferStatus if status != "live"])
def test_image_is_hidden_unless_offer_is_live(client, session, brand, status):
    image = create_offer_image(session, brand)
    offer = create_offer(session, brand, status=status, image_id=image.id)

    assert client.get(f"{FEED_PATH}/{offer.id}/image").status_code == 404


def test_offer_without_image_has_no_image_route(client, session, brand):
    offer = create_live_offer(session, brand)

    assert client.get(f"{FEED_PATH}/{offer.id}/image").status_code == 404
