from datetime import timedelta

from parakh.alerts.read_state import find_latest_unread_time
from parakh.core.clock import get_current_time
from tests.factories.alerts import create_alert, generate_alerts, load_alerts


def set_read(client, alert, is_read):
    return client.patch(f"/alerts/{alert.id}", json={"read": is_read})


def get_unread_count(client):
    return client.get("/alerts/unread-count").json()["unreadAlertCount"]


def list_ids(client, *, unread):
    items = client.get("/alerts", params={"unread": unread}).json()["items"]
    return [alert["id"] for alert in items]


def test_reading_marks_alert_for_that_member_alone(session, brand, admin_client, analyst_client):
    alert = create_alert(session, brand)

    response = set_read(analyst_client, alert, True)

    assert response.json()["read"] is True
    assert admin_client.get(f"/alerts/{alert.id}").json()["read"] is False


def test_unread_filter_splits_read_from_unread(session, brand, analyst_client):
    read_alert, unread_alert = create_alert(session, brand), create_alert(session, brand)

    set_read(analyst_client, read_alert, True)

    assert list_ids(analyst_client, unread=True) == [str(unread_alert.id)]
    assert list_ids(analyst_client, unread=False) == [str(read_alert.id)]


def test_unread_count_excludes_read_and_other_brands(session, brand, other_brand, analyst_client):
    create_alert(session, other_brand)
    create_alert(session, brand)

    set_read(analyst_client, create_alert(session, brand), True)

    assert get_unread_count(analyst_client) == 1


def test_unread_count_stops_at_1000(session, brand, analyst_client):
    load_alerts(session, brand, generate_alerts(1001))

    assert get_unread_count(analyst_client) == 1000


def test_unread_filter_skips_read_alert_among_over_1000_unread(session, brand, analyst_client):
    load_alerts(session, brand, generate_alerts(1001))
    unread_alert, read_alert = create_alert(session, brand), create_alert(session, brand)

    set_read(analyst_client, read_alert, True)

    assert list_ids(analyst_client, unread=True)[0] == str(unread_alert.id)


def test_mark_all_read_affects_that_member_alone(session, brand, admin_client, analyst_client):
    create_alert(session, brand)

    analyst_client.post("/alerts/mark-all-read")

    assert (get_unread_count(analyst_client), get_unread_count(admin_client)) == (0, 1)


def test_backdated_report_arriving_after_mark_all_read_is_unread(session, brand, analyst_client):
    create_alert(session, brand)
    analyst_client.post("/alerts/mark-all-read")

    late_alert = create_alert(session, brand, reported_at=get_current_time() - timedelta(days=9))

    assert list_ids(analyst_client, unread=True) == [str(late_alert.id)]


def test_alert_can_be_marked_unread_after_mark_all_read(session, brand, analyst_client):
    alert = create_alert(session, brand)
    analyst_client.post("/alerts/mark-all-read")

    set_read(analyst_client, alert, False)

    assert get_unread_count(analyst_client) == 1


def test_mark_all_read_includes_alerts_marked_unread(session, brand, analyst_client):
    analyst_client.post("/alerts/mark-all-read")
    set_read(analyst_client, create_alert(session, brand), False)

    analyst_client.post("/alerts/mark-all-read")

    assert get_unread_count(analyst_client) == 0


def test_latest_unread_time_skips_read_alerts(session, brand, analyst, analyst_client):
    unread_alert = create_alert(session, brand)

    set_read(analyst_client, create_alert(session, brand), True)

    assert find_latest_unread_time(session, member=analyst) == unread_alert.reported_at
