import json

import pytest

from parakh.auth.sessions import IDLE_TIMEOUT
from parakh.notifications.backlog import MAX_LISTED_COUNT
from parakh.notifications.models import NotificationKind
from tests.notifications.sweep import run_sweep


def list_tokens(gateway):
    return sorted(token for item in gateway.notifications for token in item["tokens"])


def read_push_token(client):
    return client.get("/auth/session").json()["member"]["pushToken"]


def test_android_payload_names_the_channel_and_no_topic(
    gateway, admin, register_phone, send_notifications
):
    register_phone(admin, "android-token", "android")

    send_notifications(target_id="report-1", title="Title", body="Body")

    assert gateway.notifications == [
        {
            "notif_id": "0",
            "tokens": ["android-token"],
            "platform": 2,
            "title": "Title",
            "message": "Body",
            "priority": "high",
            "data": {"body": {"reportId": "report-1"}},
            "android": {"priority": "high", "notification": {"channel_id": "alerts"}},
        }
    ]


def test_ios_payload_names_the_bundle_and_production(
    gateway, admin, register_phone, send_notifications
):
    register_phone(admin, platform="ios")

    send_notifications()

    [item] = gateway.notifications
    assert (item["platform"], item["topic"], item["production"]) == (1, "com.parakh.app", True)


def test_hotspot_payload_points_to_the_hotspot(gateway, admin, register_phone, send_notifications):
    register_phone(admin)

    send_notifications(kind=NotificationKind.HOTSPOT, target_id="hotspot-1")

    assert gateway.notifications[0]["data"] == {"body": {"hotspotId": "hotspot-1"}}


def test_long_text_fits_the_payload_limit(gateway, admin, register_phone, send_notifications):
    register_phone(admin)

    send_notifications(title="நகரம் " * 500, body="சோப்பு " * 500)

    assert len(json.dumps(gateway.notifications[0], ensure_ascii=False).encode()) < 4096


def test_every_phone_of_every_member_is_pushed(
    gateway, admin, analyst, register_phone, send_notifications
):
    register_phone(admin, "a", "ios")
    register_phone(admin, "b", "android")
    register_phone(analyst, "c", "android")

    send_notifications()

    assert list_tokens(gateway) == ["a", "b", "c"]


def test_pushed_member_is_not_emailed(gateway, inbox, admin, register_phone, send_notifications):
    register_phone(admin)

    send_notifications()
    run_sweep(hours=1)

    assert (len(gateway.notifications), inbox.messages) == (1, [])


def test_another_brand_is_not_notified(
    gateway, inbox, admin, other_brand, register_phone, send_notifications
):
    register_phone(admin)

    send_notifications(brand_id=other_brand.id)

    assert (gateway.notifications, inbox.messages) == ([], [])


def test_signed_out_phone_is_not_pushed(gateway, admin, register_phone, send_notifications):
    register_phone(admin).post("/auth/logout")

    send_notifications()

    assert gateway.notifications == []


def test_expired_session_is_not_pushed(gateway, inbox, admin, register_phone, send_notifications):
    inbox.stop()
    gateway.status_code = 503
    register_phone(admin)
    send_notifications()
    gateway.status_code = 200

    run_sweep(days=IDLE_TIMEOUT.days + 1)

    assert gateway.notifications == []


def test_toggle_stops_push_and_email(gateway, inbox, admin, register_phone, send_notifications):
    register_phone(admin).patch("/members/me", json={"notificationsEnabled": False})

    send_notifications()

    assert (gateway.notifications, inbox.messages) == ([], [])


@pytest.mark.parametrize("error", ["Unregistered", "Requested entity was not found."])
def test_unregistered_token_is_dropped(gateway, admin, register_phone, send_notifications, error):
    unregistered_phone = register_phone(admin, "dead")
    live_phone = register_phone(admin, "live")
    gateway.errors_by_token["dead"] = error

    send_notifications()

    assert (read_push_token(unregistered_phone), read_push_token(live_phone)) == (None, "live")


def test_token_survives_a_temporary_failure(gateway, admin, register_phone, send_notifications):
    phone = register_phone(admin, "token")
    gateway.errors_by_token["token"] = "TooManyRequests"

    send_notifications()

    assert read_push_token(phone) == "token"


def test_one_working_phone_is_enough(gateway, inbox, admin, register_phone, send_notifications):
    register_phone(admin, "dead", "ios")
    register_phone(admin, "live", "android")
    gateway.errors_by_token["dead"] = "Unregistered"

    send_notifications()

    assert inbox.messages == []


def test_member_is_emailed_when_the_push_fails(
    gateway, inbox, admin, register_phone, send_notifications
):
    register_phone(admin, "dead")
    gateway.errors_by_token["dead"] = "Unregistered"

    send_notifications()

    assert len(inbox.find_messages(admin.email)) == 1


def test_member_is_emailed_when_the_platform_is_disabled(
    gateway, inbox, admin, register_phone, send_notifications
):
    register_phone(admin, platform="ios")
    gateway.disabled_platforms.add(1)

    send_notifications()

    assert len(inbox.find_messages(admin.email)) == 1


def test_member_is_emailed_when_the_gateway_fails(
    gateway, inbox, admin, register_phone, send_notifications
):
    register_phone(admin)
    gateway.status_code = 500

    send_notifications()

    assert len(inbox.find_messages(admin.email)) == 1


def test_long_backlog_becomes_one_summary(gateway, admin, register_phone, send_notifications):
    register_phone(admin)

    send_notifications(MAX_LISTED_COUNT + 1)
    run_sweep()

    assert [item["title"] for item in gateway.notifications] == ["21 new counterfeit reports"]


def test_request_holds_at_most_100_notifications(
    gateway, admin, register_phone, send_notifications
):
    for index in range(6):
        register_phone(admin, f"token-{index}")

    send_notifications(20)

    assert [len(batch) for batch in gateway.batches] == [100, 20]
