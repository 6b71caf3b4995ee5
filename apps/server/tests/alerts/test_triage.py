import pytest

from parakh.alerts.models import AlertStatus
from parakh.alerts.service import update_alerts
from tests.factories.alerts import create_alert


@pytest.fixture
def alert_path(session, brand):
    return f"/alerts/{create_alert(session, brand).id}"


def summarize_history(alert):
    return [(entry["status"], entry["note"]) for entry in alert["history"]]


def test_status_change_is_recorded_with_note_author_and_time(admin_client, alert_path):
    alert = admin_client.patch(alert_path, json={"status": "confirmed", "note": "Lab test"}).json()

    assert (alert["status"], alert["note"]) == ("confirmed", "Lab test")
    [entry] = alert["history"]
    assert (entry["status"], entry["note"]) == ("confirmed", "Lab test")
    assert entry["authorEmail"] == "admin@example.com"
    assert entry["createdAt"] > alert["reportedAt"]


def test_history_keeps_every_change_in_order(admin_client, analyst_client, alert_path):
    for body in ({"status": "investigating"}, {"note": "Visited"}, {"status": "dismissed"}):
        admin_client.patch(alert_path, json=body)

    alert = analyst_client.get(alert_path).json()

    expected = [("investigating", None), (None, "Visited"), ("dismissed", None)]
    assert summarize_history(alert) == expected


def test_status_change_without_note_keeps_latest_note(admin_client, alert_path):
    admin_client.patch(alert_path, json={"note": "Visited"})

    alert = admin_client.patch(alert_path, json={"status": "confirmed", "note": " "}).json()

    assert alert["note"] == "Visited"


def test_repeating_current_status_adds_no_history(admin_client, alert_path):
    assert admin_client.patch(alert_path, json={"status": "new"}).json()["history"] == []


def test_status_change_publishes_event(admin_client, alert_path, read_events):
    alert = admin_client.patch(alert_path, json={"status": "confirmed"}).json()

    assert read_events() == [{"type": "alert.updated", "id": alert["id"]}]


def test_reading_publishes_no_event(admin_client, alert_path, read_events):
    admin_client.patch(alert_path, json={"read": True})

    assert read_events() == []


@pytest.mark.parametrize("change", [{"status": "dismissed"}, {"note": "Genuine"}])
def test_analyst_change_is_refused_entirely(analyst_client, alert_path, change):
    response = analyst_client.patch(alert_path, json={"read": True, **change})

    alert = analyst_client.get(alert_path).json()
    assert response.status_code == 403
    assert (alert["status"], alert["note"], alert["read"]) == ("new", None, False)


def test_note_over_1000_characters_is_refused(admin_client, alert_path):
    response = admin_client.patch(alert_path, json={"note": "x" * 1001})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, ["note"])


def test_history_outlives_its_authors_account(
    session, admin, admin_client, analyst_client, alert_path
):
    admin_client.patch(alert_path, json={"note": "Visited"})
    session.delete(admin.user)
    session.commit()

    [entry] = analyst_client.get(alert_path).json()["history"]

    assert (entry["note"], entry["authorEmail"]) == ("Visited", None)


def test_batch_update_counts_only_changed_alerts(session, brand, admin):
    alerts = [create_alert(session, brand, status=status) for status in AlertStatus]

    changed_count = update_alerts(
        session, author=admin, alert_ids=[alert.id for alert in alerts], status=AlertStatus.NEW
    )

    assert changed_count == 3
    assert [len(alert.history) for alert in alerts] == [0, 1, 1, 1]


def test_batch_update_ignores_other_brands_alerts(session, brand, other_brand, admin):
    alerts = [create_alert(session, brand), create_alert(session, other_brand)]

    update_alerts(session, author=admin, alert_ids=[alert.id for alert in alerts], note="Raid")

    session.expire_all()
    assert [alert.note for alert in alerts] == ["Raid", None]
