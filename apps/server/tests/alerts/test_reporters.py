import pytest

from parakh.alerts.models import CounterfeitReport
from tests.factories.alerts import build_report_body
from tests.factories.consumers import create_consumer

CONSUMER_PATH = "/consumer-api/consumers/app-1"
CONSUMER_BODY = {"name": "Rohit Sharma", "consent": False}


@pytest.fixture
def post_report(consumer_client):
    body = build_report_body(consumerExternalId="app-1")
    return lambda: consumer_client.post("/consumer-api/reports", json=body).json()["id"]


def test_report_links_to_known_consumer(consumer_client, admin_client, post_report):
    consumer_id = consumer_client.put(CONSUMER_PATH, json=CONSUMER_BODY).json()["id"]

    alert = admin_client.get(f"/alerts/{post_report()}").json()

    assert (alert["consumerId"], alert["consumerName"]) == (consumer_id, "Rohit Sharma")


def test_report_links_to_consumer_who_arrives_later(consumer_client, admin_client, post_report):
    alert_id = post_report()

    consumer_id = consumer_client.put(CONSUMER_PATH, json=CONSUMER_BODY).json()["id"]

    assert admin_client.get(f"/alerts/{alert_id}").json()["consumerId"] == consumer_id


def test_report_does_not_link_to_other_brands_consumer(
    session, other_brand, admin_client, post_report
):
    create_consumer(session, other_brand, external_id="app-1")

    assert admin_client.get(f"/alerts/{post_report()}").json()["consumerId"] is None


@pytest.mark.parametrize("has_record", [True, False])
def test_deleting_consumer_erases_reporter_identity(
    session, consumer_client, post_report, has_record
):
    alert_id = post_report()
    if has_record:
        consumer_client.put(CONSUMER_PATH, json=CONSUMER_BODY)

    consumer_client.delete(CONSUMER_PATH)

    report = session.get(CounterfeitReport, alert_id)
    assert (report.consumer_id, report.consumer_external_id) == (None, None)
