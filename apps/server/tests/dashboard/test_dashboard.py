from datetime import datetime, timedelta

import pytest
import time_machine

from parakh.alerts.models import AlertStatus
from parakh.offers.models import OfferStatus
from parakh.zones.models import Zone
from tests.factories.alerts import create_alert
from tests.factories.files import create_product_file
from tests.factories.offers import create_offer

# In UTC this is still 9 January.
NOW = datetime.fromisoformat("2027-01-10T01:00+05:30")


@pytest.fixture(autouse=True)
def fixed_time():
    with time_machine.travel(NOW, tick=False):
        yield


@pytest.fixture
def get_dashboard(admin_client):
    return lambda: admin_client.get("/dashboard").json()


def test_new_brand_has_zero_counts_and_no_upload(get_dashboard):
    assert get_dashboard() == {
        "recentFrom": "2026-12-12",
        "recentTo": "2027-01-10",
        "recentAlertCount": 0,
        "previousAlertCount": 0,
        "dailyAlertCounts": [0] * 30,
        "zones": [{"zone": zone, "reportCount": 0, "riskLevel": "none"} for zone in Zone],
        "unreadAlertCount": 0,
        "latestUnreadAt": None,
        "activeOfferCount": 0,
        "endingOffers": None,
        "lastUpload": None,
    }


@pytest.mark.parametrize(
    ("reported_at", "expected_counts"),
    [
        ("2026-12-12T00:00:00+05:30", (1, 0)),
        ("2026-12-11T23:59:59+05:30", (0, 1)),
        ("2026-11-12T00:00:00+05:30", (0, 1)),
        ("2026-11-11T23:59:59+05:30", (0, 0)),
    ],
)
def test_periods_are_30_india_days_each(
    session, brand, get_dashboard, reported_at, expected_counts
):
    create_alert(session, brand, reported_at=datetime.fromisoformat(reported_at))

    dashboard = get_dashboard()

    assert (dashboard["recentAlertCount"], dashboard["previousAlertCount"]) == expected_counts


def test_daily_counts_run_oldest_first_and_split_at_india_midnight(session, brand, get_dashboard):
    for age in (timedelta(0), timedelta(hours=1), timedelta(hours=2), timedelta(days=29)):
        create_alert(session, brand, reported_at=NOW - age)

    assert get_dashboard()["dailyAlertCounts"] == [1, *[0] * 27, 1, 2]


def test_recent_count_includes_dismissed_and_outside_india_reports(session, brand, get_dashboard):
    create_alert(session, brand, status=AlertStatus.DISMISSED)
    create_alert(session, brand, zone=None)

    assert get_dashboard()["recentAlertCount"] == 2


def test_zone_risk_covers_the_recent_days_only(session, brand, get_dashboard):
    for day_count in (0, 1, 2, 3, 4, 30):
        create_alert(session, brand, zone=Zone.WEST, reported_at=NOW - timedelta(days=day_count))

    assert {"zone": "West", "reportCount": 5, "riskLevel": "medium"} in get_dashboard()["zones"]


def test_unread_count_is_per_member(session, brand, admin_client, analyst_client):
    alert = create_alert(session, brand)

    admin_client.patch(f"/alerts/{alert.id}", json={"read": True})

    assert admin_client.get("/dashboard").json()["unreadAlertCount"] == 0
    assert analyst_client.get("/dashboard").json()["unreadAlertCount"] == 1


def test_latest_unread_time_skips_read_alerts(session, brand, admin_client, get_dashboard):
    _, unread, read = (
        create_alert(session, brand, reported_at=NOW - timedelta(minutes=age)) for age in (9, 5, 1)
    )

    admin_client.patch(f"/alerts/{read.id}", json={"read": True})

    assert datetime.fromisoformat(get_dashboard()["latestUnreadAt"]) == unread.reported_at


def test_only_live_offers_are_active(session, brand, get_dashboard):
    for status in OfferStatus:
        create_offer(session, brand, status=status)

    assert get_dashboard()["activeOfferCount"] == 1


def test_ending_offers_are_those_of_the_soonest_day(session, brand, get_dashboard):
    for hour_count in (30, 26, 72):
        ends_at = NOW + timedelta(hours=hour_count)
        create_offer(session, brand, status=OfferStatus.LIVE, ends_at=ends_at)

    ending_offers = get_dashboard()["endingOffers"]

    assert ending_offers["offerCount"] == 2
    assert datetime.fromisoformat(ending_offers["endsAt"]) == NOW + timedelta(hours=26)


def test_last_upload_is_the_newest_file(session, brand, get_dashboard):
    create_product_file(session, brand, file_name="December.xlsx", uploaded_at=NOW)
    create_product_file(session, brand, uploaded_at=NOW - timedelta(days=31))

    assert get_dashboard()["lastUpload"]["fileName"] == "December.xlsx"


def test_other_brands_records_change_nothing(session, other_brand, get_dashboard):
    empty_dashboard = get_dashboard()

    create_alert(session, other_brand)
    create_alert(session, other_brand, reported_at=NOW - timedelta(days=40))
    create_offer(session, other_brand, status=OfferStatus.LIVE)
    create_product_file(session, other_brand)

    assert get_dashboard() == empty_dashboard
