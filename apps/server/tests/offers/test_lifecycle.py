from datetime import timedelta

import pytest
import time_machine

from parakh.core.clock import get_current_time
from parakh.offers.models import OfferStatus
from tests.factories.offers import create_offer
from tests.offers.requests import build_offer_body, format_instant

MICROSECOND = timedelta(microseconds=1)


@pytest.mark.parametrize(("start_days", "expected_status"), [(-1, "live"), (1, "scheduled")])
def test_published_status_follows_start(admin_client, start_days, expected_status):
    body = build_offer_body(startsAt=format_instant(days=start_days))
    offer_id = admin_client.post("/offers", json=body).json()["id"]

    assert admin_client.post(f"/offers/{offer_id}/publish").json()["status"] == expected_status


def test_ended_draft_cannot_be_published(admin_client, session, brand):
    offer = create_offer(session, brand, ends_at=get_current_time() - timedelta(hours=1))

    response = admin_client.post(f"/offers/{offer.id}/publish")

    assert (response.status_code, response.json()["code"]) == (422, "offer_ended")
    assert admin_client.get(f"/offers/{offer.id}").json()["status"] == "draft"


@pytest.mark.parametrize(
    ("boundary", "offset", "expected_status"),
    [
        ("starts_at", -MICROSECOND, "scheduled"),
        ("starts_at", timedelta(), "live"),
        ("ends_at", -MICROSECOND, "live"),
        ("ends_at", timedelta(), "expired"),
    ],
)
def test_status_derives_from_read_time(
    admin_client, session, brand, boundary, offset, expected_status
):
    offer = create_offer(session, brand, status=OfferStatus.SCHEDULED)

    with time_machine.travel(getattr(offer, boundary) + offset, tick=False):
        response = admin_client.get(f"/offers/{offer.id}")

    assert response.json()["status"] == expected_status


@pytest.mark.parametrize("status", [OfferStatus.SCHEDULED, OfferStatus.LIVE])
def test_running_offer_can_be_withdrawn(admin_client, session, brand, status):
    offer = create_offer(session, brand, status=status)

    assert admin_client.post(f"/offers/{offer.id}/withdraw").json()["status"] == "withdrawn"


def test_withdrawn_offer_stays_withdrawn_after_its_end(admin_client, session, brand):
    offer = create_offer(session, brand, status=OfferStatus.WITHDRAWN)

    with time_machine.travel(offer.ends_at + timedelta(days=1)):
        assert admin_client.get(f"/offers/{offer.id}").json()["status"] == "withdrawn"


@pytest.mark.parametrize(
    ("action", "status"),
    [
        ("publish", OfferStatus.EXPIRED),
        ("publish", OfferStatus.WITHDRAWN),
        ("withdraw", OfferStatus.DRAFT),
        ("withdraw", OfferStatus.EXPIRED),
    ],
)
def test_action_in_wrong_status_conflicts(admin_client, session, brand, action, status):
    offer = create_offer(session, brand, status=status)

    assert admin_client.post(f"/offers/{offer.id}/{action}").status_code == 409


@pytest.mark.parametrize(
    ("action", "status"), [("publish", OfferStatus.DRAFT), ("withdraw", OfferStatus.LIVE)]
)
def test_repeated_action_changes_nothing(admin_client, session, brand, action, status):
    path = f"/offers/{create_offer(session, brand, status=status).id}/{action}"
    first_response = admin_client.post(path)

    assert admin_client.post(path).json() == first_response.json()


@pytest.mark.parametrize(
    ("method", "suffix", "status"),
    [
        ("POST", "/publish", OfferStatus.DRAFT),
        ("POST", "/withdraw", OfferStatus.LIVE),
        ("DELETE", "", OfferStatus.DRAFT),
    ],
)
def test_change_publishes_event(admin_client, session, brand, read_events, method, suffix, status):
    offer = create_offer(session, brand, status=status)

    admin_client.request(method, f"/offers/{offer.id}{suffix}")

    assert read_events() == [{"type": "offer.updated", "id": str(offer.id)}]
