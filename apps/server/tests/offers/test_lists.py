from datetime import timedelta

import time_machine

from parakh.core.clock import get_current_time, get_india_midnight, get_india_today
from parakh.offers.models import OfferStatus
from parakh.offers.queries import get_live_offer_stats
from tests.factories.offers import create_offer
from tests.offers.requests import list_titles


def create_offer_in_each_status(session, brand):
    for status in OfferStatus:
        create_offer(session, brand, status=status, title=status)


def test_pages_run_from_live_to_finished_offers(analyst_client, session, brand):
    create_offer_in_each_status(session, brand)

    first_page = analyst_client.get("/offers", params={"limit": 2})
    second_page = analyst_client.get("/offers", params={"cursor": first_page.json()["nextCursor"]})

    assert list_titles(first_page) == ["live", "scheduled"]
    assert list_titles(second_page) == ["draft", "withdrawn", "expired"]


def test_list_filters_by_status(admin_client, session, brand):
    create_offer_in_each_status(session, brand)

    for status in OfferStatus:
        assert list_titles(admin_client.get("/offers", params={"status": status})) == [status]


def test_list_omits_other_brands_offers(admin_client, session, other_brand):
    create_offer(session, other_brand)

    assert list_titles(admin_client.get("/offers")) == []


def test_member_sees_live_offers_of_one_zone(analyst_client, session, brand):
    create_offer(session, brand, status=OfferStatus.LIVE, title="West", zones=["West"])
    create_offer(session, brand, status=OfferStatus.LIVE, title="East", zones=["East"])

    assert list_titles(analyst_client.get("/offers/live", params={"zone": "West"})) == ["West"]


def test_summary_counts_offers_and_times_next_change(admin_client, session, brand):
    with time_machine.travel(get_current_time(), tick=False):
        create_offer_in_each_status(session, brand)
        summary = admin_client.get("/offers/summary").json()

    assert summary == {
        "liveCount": 1,
        "scheduledCount": 1,
        "draftCount": 1,
        "secondsUntilNextChange": timedelta(days=1).total_seconds(),
    }


def test_summary_has_no_next_change_for_drafts(admin_client, session, brand):
    create_offer(session, brand)

    assert admin_client.get("/offers/summary").json()["secondsUntilNextChange"] is None


def test_stats_count_offers_ending_on_soonest_india_date(session, brand):
    midnight = get_india_midnight(get_india_today() + timedelta(days=2))
    ends = [midnight + timedelta(hours=hour_count) for hour_count in (1, 23, 25)]
    for ends_at in ends:
        create_offer(session, brand, status=OfferStatus.LIVE, ends_at=ends_at)

    assert get_live_offer_stats(session, brand_id=brand.id) == (3, ends[0], 2)


def test_stats_ignore_offers_that_are_not_live(session, brand):
    create_offer(session, brand, status=OfferStatus.SCHEDULED)

    assert get_live_offer_stats(session, brand_id=brand.id) == (0, None, 0)
