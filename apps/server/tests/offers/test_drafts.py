import pytest

from parakh.offers.models import OfferStatus
from tests.factories.offers import create_offer
from tests.offers.requests import build_offer_body, format_instant


def test_new_offer_is_draft_for_all_zones(admin_client):
    response = admin_client.post("/offers", json=build_offer_body())

    assert response.status_code == 201
    offer = response.json()
    assert (offer["status"], offer["zones"], offer["imageUrl"]) == ("draft", [], None)


def test_text_at_each_limit_is_stored(admin_client):
    text = {"title": "🎉" * 60, "description": "क" * 500, "discountText": "<b>" * 10}

    offer_id = admin_client.post("/offers", json=build_offer_body(**text)).json()["id"]

    assert admin_client.get(f"/offers/{offer_id}").json().items() >= text.items()


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("title", "x" * 61),
        ("title", "   "),
        ("title", "a\x00b"),
        ("description", "x" * 501),
        ("discountText", "x" * 31),
        ("startsAt", "2027-01-01T10:00:00"),
        ("endsAt", "9999-12-31T23:59:59-12:00"),
    ],
)
def test_invalid_field_is_named(admin_client, field, value):
    response = admin_client.post("/offers", json=build_offer_body(**{field: value}))

    assert response.status_code == 422
    assert list(response.json()["fieldErrors"]) == [field]


@pytest.mark.parametrize("ends_at", ["2030-01-01T04:30:00Z", "2030-01-01T04:29:00Z"])
def test_end_must_be_later_than_start(admin_client, ends_at):
    body = build_offer_body(startsAt="2030-01-01T10:00:00+05:30", endsAt=ends_at)

    response = admin_client.post("/offers", json=body)

    assert response.json()["fieldErrors"] == {"endsAt": "endsAt must be later than startsAt"}


def test_zones_are_stored_once_in_fixed_order(admin_client):
    body = build_offer_body(zones=["NorthEast", "North", "NorthEast"])

    assert admin_client.post("/offers", json=body).json()["zones"] == ["North", "NorthEast"]


def test_unknown_zone_is_refused(admin_client):
    assert admin_client.post("/offers", json=build_offer_body(zones=["Mars"])).status_code == 422


@pytest.mark.parametrize("status", [OfferStatus.DRAFT, OfferStatus.SCHEDULED])
def test_offer_can_be_edited_before_it_starts(admin_client, session, brand, status):
    offer = create_offer(session, brand, status=status)
    body = build_offer_body(title="Edited", startsAt=format_instant(days=2))

    edited = admin_client.put(f"/offers/{offer.id}", json=body).json()

    assert (edited["title"], edited["status"]) == ("Edited", status)


@pytest.mark.parametrize("status", [OfferStatus.LIVE, OfferStatus.EXPIRED, OfferStatus.WITHDRAWN])
def test_other_offers_cannot_be_edited(admin_client, session, brand, status):
    offer = create_offer(session, brand, status=status)

    response = admin_client.put(f"/offers/{offer.id}", json=build_offer_body())

    assert (response.status_code, response.json()["code"]) == (409, "offer_not_editable")


def test_moving_scheduled_start_into_past_makes_offer_live(admin_client, session, brand):
    offer = create_offer(session, brand, status=OfferStatus.SCHEDULED)

    response = admin_client.put(f"/offers/{offer.id}", json=build_offer_body())

    assert response.json()["status"] == "live"


def test_scheduled_offer_cannot_be_moved_wholly_into_past(admin_client, session, brand):
    offer = create_offer(session, brand, status=OfferStatus.SCHEDULED)
    body = build_offer_body(endsAt=format_instant(hours=-1))

    response = admin_client.put(f"/offers/{offer.id}", json=body)

    assert (response.status_code, response.json()["code"]) == (422, "offer_ended")


def test_draft_can_be_deleted(admin_client, session, brand):
    offer = create_offer(session, brand)

    assert admin_client.delete(f"/offers/{offer.id}").status_code == 204
    assert admin_client.get(f"/offers/{offer.id}").status_code == 404


@pytest.mark.parametrize("status", [status for status in OfferStatus if status != "draft"])
def test_published_offer_cannot_be_deleted(admin_client, session, brand, status):
    offer = create_offer(session, brand, status=status)

    response = admin_client.delete(f"/offers/{offer.id}")

    assert (response.status_code, response.json()["code"]) == (409, "offer_not_deletable")
