from sqlalchemy import select

from parakh.consumers.models import ConsentChange


def sync_consent(consumer_client, consent):
    """Return the members' path of the synced consumer."""
    body = {"name": "Asha", "consent": consent}
    return f"/consumers/{consumer_client.put('/consumer-api/consumers/1', json=body).json()['id']}"


def list_changes(client, consumer_path):
    items = client.get(f"{consumer_path}/consent-changes").json()["items"]
    return [(item["consent"], item["source"]) for item in items]


def test_each_change_is_kept_newest_first(consumer_client, admin_client, analyst_client):
    path = sync_consent(consumer_client, True)
    sync_consent(consumer_client, False)
    admin_client.patch(path, json={"consent": True})

    assert list_changes(analyst_client, path) == [
        (True, "manual"),
        (False, "consumerApp"),
        (True, "consumerApp"),
    ]


def test_repeated_or_ignored_value_is_not_recorded(consumer_client, admin_client):
    path = sync_consent(consumer_client, True)
    sync_consent(consumer_client, True)
    admin_client.patch(path, json={"consent": False})
    sync_consent(consumer_client, True)

    assert list_changes(admin_client, path) == [(False, "manual"), (True, "consumerApp")]


def test_history_is_erased_with_consumer(session, consumer_client, admin_client):
    admin_client.delete(sync_consent(consumer_client, True))

    assert session.scalars(select(ConsentChange)).all() == []
