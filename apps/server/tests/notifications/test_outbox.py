from concurrent.futures import ThreadPoolExecutor

import pytest

from parakh.core.database import begin_session
from parakh.notifications.models import NotificationKind
from parakh.notifications.service import queue_notification
from parakh.notifications.tasks import deliver_pending_notifications
from tests.factories.alerts import build_report_body
from tests.notifications.sweep import run_sweep


def test_report_accepted_during_a_total_outage_is_pushed_afterwards(
    gateway, inbox, admin, register_phone, consumer_client, request
):
    register_phone(admin)
    redis = request.getfixturevalue("stopped_redis")
    inbox.stop()
    gateway.status_code = 503
    report = consumer_client.post("/consumer-api/reports", json=build_report_body()).json()
    redis.start()
    run_sweep()

    gateway.status_code = 200
    run_sweep()

    assert [item["data"] for item in gateway.notifications] == [
        {"body": {"reportId": report["id"]}}
    ]


def test_email_goes_out_as_soon_as_smtp_returns(inbox, admin, send_notifications):
    inbox.stop()
    send_notifications()

    inbox.start()
    run_sweep()

    assert len(inbox.find_messages(admin.email)) == 1


def test_rolled_back_transaction_notifies_nobody(inbox, brand, admin):
    def queue_then_fail():
        with begin_session() as session:
            queue_notification(
                session,
                brand_id=brand.id,
                kind=NotificationKind.ALERT,
                target_id="report-1",
                title="Title",
                body="Body",
            )
            session.flush()
            raise RuntimeError

    with pytest.raises(RuntimeError):
        queue_then_fail()
    run_sweep()

    assert inbox.messages == []


def test_concurrent_workers_deliver_each_notification_once(
    gateway, inbox, brand, admin, analyst, register_phone, queue_notifications
):
    register_phone(admin)
    queue_notifications(5)

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(deliver_pending_notifications.run, [str(brand.id)] * 4))

    assert (len(gateway.notifications), len(inbox.messages)) == (5, 1)


def test_removed_member_gets_no_waiting_email(inbox, analyst, admin_client, send_notifications):
    inbox.stop()
    send_notifications()
    admin_client.delete(f"/members/{analyst.id}").raise_for_status()

    inbox.start()
    run_sweep()

    assert inbox.find_messages(analyst.email) == []
