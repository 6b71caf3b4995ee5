from concurrent.futures import ThreadPoolExecutor
from urllib.parse import quote

import pytest

from tests.consumers.pages import list_all_consumers, list_names
from tests.factories.alerts import build_report_body
from tests.factories.consumers import create_consumer

PATH = "/consumer-api/consumers"


@pytest.fixture
def sync_consumer(consumer_client, admin_client):
    """Return a function that sends a PUT and returns the record as a member sees it."""

    def put_consumer(external_id="app-1", **fields):
        path = f"{PATH}/{quote(external_id, safe='')}"
        response = consumer_client.put(path, json=fields).raise_for_status()
        return admin_client.get(f"/consumers/{response.json()['id']}").json()

    return put_consumer


def post_report(client, external_id="report-1", consumer_external_id="app-1"):
    body = build_report_body(externalId=external_id, consumerExternalId=consumer_external_id)
    return client.post("/consumer-api/reports", json=body).raise_for_status().json()["id"]


def get_reporter_id(client, report_id):
    return client.get(f"/alerts/{report_id}").json()["consumerId"]


def test_first_put_creates_consumer(sync_consumer):
    body = sync_consumer(name="Asha", phone="098765 43210", state="TN", consent=True)

    assert (body["phone"], body["zone"]) == ("+919876543210", "South")
    assert (body["source"], body["consentSource"]) == ("consumerApp", "consumerApp")


def test_creation_requires_name(consumer_client):
    response = consumer_client.put(f"{PATH}/app-1", json={"consent": True})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, ["name"])


def test_omitted_fields_keep_their_values(sync_consumer):
    created = sync_consumer(name="Asha", email="asha@example.com", state="Goa", consent=True)

    assert sync_consumer(city="Panaji") == created | {"city": "Panaji"}


def test_null_clears_field(sync_consumer):
    sync_consumer(name="Asha", email="asha@example.com")

    assert sync_consumer(email=None)["email"] is None


def test_external_id_may_contain_reserved_characters(sync_consumer):
    assert sync_consumer("auth0|a/b+c=", name="Asha")["externalId"] == "auth0|a/b+c="


@pytest.mark.parametrize("external_id", ["", "%20", "a" * 201, "a%00b"])
def test_invalid_external_id_is_refused(consumer_client, external_id):
    assert consumer_client.put(f"{PATH}/{external_id}", json={"name": "Asha"}).status_code == 422


@pytest.mark.parametrize("contact", [{"email": "ROHIT@example.com"}, {"phone": "98765 43210"}])
def test_matching_contact_adopts_record_without_external_id(session, brand, sync_consumer, contact):
    existing = create_consumer(session, brand, email="rohit@example.com", phone="+919876543210")

    body = sync_consumer(name="Rohit S", **contact)

    assert (body["id"], body["externalId"]) == (str(existing.id), "app-1")


def test_email_match_is_preferred_to_phone_match(session, brand, sync_consumer):
    create_consumer(session, brand, phone="+919876543210")
    expected = create_consumer(session, brand, email="rohit@example.com")

    body = sync_consumer(name="Rohit", email="rohit@example.com", phone="9876543210")

    assert body["id"] == str(expected.id)


def test_family_members_who_share_phone_stay_separate(sync_consumer, admin_client):
    sync_consumer("app-1", name="Rohit", phone="9876543210")
    sync_consumer("app-2", name="Neha", phone="9876543210")

    assert list_names(admin_client) == ["Neha", "Rohit"]


def test_record_of_another_brand_is_untouched(
    session, other_brand, other_admin_client, sync_consumer, consumer_client
):
    create_consumer(session, other_brand, name="Claimed", external_id="app-1")
    create_consumer(session, other_brand, name="Unclaimed", email="asha@example.com")

    sync_consumer(name="Asha", email="asha@example.com")
    consumer_client.delete(f"{PATH}/app-1")

    assert list_names(other_admin_client) == ["Claimed", "Unclaimed"]


def test_concurrent_puts_create_one_record(sync_consumer, admin_client):
    with ThreadPoolExecutor(8) as executor:
        ids = set(executor.map(lambda _: sync_consumer(name="Asha")["id"], range(8)))

    assert [item["id"] for item in list_all_consumers(admin_client)] == list(ids)


@pytest.mark.parametrize("values", [[True], [False, True]])
def test_sync_never_reverses_withdrawal_by_admin(sync_consumer, admin_client, values):
    consumer = sync_consumer(name="Asha", consent=True)
    admin_client.patch(f"/consumers/{consumer['id']}", json={"consent": False})

    results = [sync_consumer(consent=value) for value in values]

    assert (results[-1]["consent"], results[-1]["consentSource"]) == (False, "manual")


def test_sync_restores_consent_that_consumer_withdrew(sync_consumer):
    sync_consumer(name="Asha", consent=True)
    sync_consumer(consent=False)

    assert sync_consumer(consent=True)["consent"] is True


def test_sync_grants_consent_that_admin_never_recorded(sync_consumer, admin_client):
    admin_client.post("/consumers", json={"name": "Asha", "phone": "9876543210", "consent": False})

    assert sync_consumer(phone="9876543210", consent=True)["consent"] is True


def test_sync_withdraws_consent_that_admin_recorded(sync_consumer, admin_client):
    admin_client.post("/consumers", json={"name": "Asha", "phone": "9876543210", "consent": True})

    assert sync_consumer(phone="9876543210", consent=False)["consent"] is False


def test_delete_erases_record_and_is_idempotent(sync_consumer, consumer_client, admin_client):
    sync_consumer(name="Asha")

    status_codes = [consumer_client.delete(f"{PATH}/app-1").status_code for _ in range(2)]

    assert status_codes == [204, 204]
    assert list_names(admin_client) == []


def test_earlier_report_is_linked_when_consumer_arrives(
    sync_consumer, consumer_client, admin_client
):
    report_id = post_report(consumer_client)

    consumer = sync_consumer(name="Asha")

    assert get_reporter_id(admin_client, report_id) == consumer["id"]


def test_report_and_consumer_that_arrive_together_are_linked(
    sync_consumer, consumer_client, admin_client
):
    with ThreadPoolExecutor(2) as executor:
        for external_id in map(str, range(20)):
            report = executor.submit(post_report, consumer_client, external_id, external_id)
            consumer = executor.submit(sync_consumer, external_id, name="Asha")
            consumer_id = consumer.result()["id"]

            assert get_reporter_id(admin_client, report.result()) == consumer_id


def test_deletion_by_admin_unlinks_reports_permanently(
    sync_consumer, consumer_client, admin_client
):
    consumer = sync_consumer(name="Asha")
    report_id = post_report(consumer_client)

    admin_client.delete(f"/consumers/{consumer['id']}")
    sync_consumer(name="Asha")

    assert get_reporter_id(admin_client, report_id) is None


def test_deletion_of_unsynced_id_makes_reports_anonymous(
    sync_consumer, consumer_client, admin_client
):
    report_id = post_report(consumer_client)

    consumer_client.delete(f"{PATH}/app-1")
    sync_consumer(name="Asha")

    assert get_reporter_id(admin_client, report_id) is None
