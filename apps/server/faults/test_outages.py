"""Runs one load through every outage in turn, then checks what is left."""

import json
import time
from collections import Counter

import pytest
from sqlalchemy import select
from websockets.sync.client import connect

from faults.load import ROWS_PER_FILE, MixedLoad
from harness.processes import wait_until
from harness.stack import get_base_url
from parakh.alerts.models import CounterfeitReport
from parakh.core.database import begin_session
from parakh.files.models import Product
from tests.factories.alerts import build_report_body

OUTAGE_SECONDS = 4
RECOVERY_TIMEOUT_SECONDS = 120


@pytest.fixture(scope="module")
def socket(apis, headers):
    """A socket that is open throughout, on the API process that is not killed."""
    url = get_base_url(apis[1]).replace("http", "ws") + "/events"
    with connect(url, max_queue=None) as socket:
        socket.send(json.dumps({"token": headers["Authorization"].split()[1]}))
        yield socket


@pytest.fixture(scope="module")
def load(stack, postgres, apis, workers, headers, socket):
    outages = [
        (workers[0].kill, workers[0].start),
        (apis[0].kill, apis[0].start),
        (stack.redis.kill, stack.redis.start),
        (postgres.crash, postgres.start),
        (stack.inbox.stop, stack.inbox.start),
    ]
    with MixedLoad([get_base_url(api) for api in apis], headers) as load:
        for stop_service, start_service in outages:
            load.wait_for_uploads(3)
            stop_service()
            time.sleep(OUTAGE_SECONDS)
            start_service()
        load.wait_for_uploads(3)
    return load


def list_file_statuses(client):
    items = client.get("/files", params={"limit": 200}).json()["items"]
    return {item["id"]: item["status"] for item in items}


def test_every_acknowledged_upload_is_imported_exactly_once(load, client):
    wait_until(
        lambda: set(list_file_statuses(client).values()) <= {"ready", "failed"},
        timeout=RECOVERY_TIMEOUT_SECONDS,
        interval=1,
    )

    with begin_session() as session:
        row_counts = Counter(map(str, session.scalars(select(Product.file_id))))
    assert list_file_statuses(client) == dict.fromkeys(load.file_ids, "ready")
    assert row_counts == dict.fromkeys(load.file_ids, ROWS_PER_FILE)


def test_every_acknowledged_report_is_stored_exactly_once(load, client):
    brand_id = client.get("/auth/session").json()["brand"]["id"]

    with begin_session() as session:
        statement = select(CounterfeitReport.id).where(CounterfeitReport.brand_id == brand_id)
        stored_ids = [str(report_id) for report_id in session.scalars(statement)]

    assert sorted(stored_ids) == sorted(load.report_ids)


def test_every_acknowledged_report_has_its_photo(load, client):
    responses = (client.get(f"/alerts/{report_id}/photo") for report_id in load.report_ids)

    assert {response.status_code for response in responses} == {200}


def test_outages_are_answered_as_unavailable_and_never_as_a_crash(load):
    assert load.failure_statuses <= {503}


def test_open_socket_receives_events_from_the_other_process_afterwards(load, client, socket):
    report_id = client.post("/consumer-api/reports", json=build_report_body()).json()["id"]

    events = iter(lambda: json.loads(socket.recv(timeout=30)), None)

    assert {"type": "alert.created", "id": report_id} in events
