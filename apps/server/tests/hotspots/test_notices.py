from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from harness.jobs import run_queued_jobs
from parakh.alerts.models import AlertStatus
from parakh.core.clock import get_current_time
from parakh.core.database import begin_session
from parakh.hotspots import notices
from parakh.hotspots.tasks import enqueue_hotspot_scans, notify_rising_hotspots
from parakh.notifications.models import Notification
from parakh.zones.models import Zone
from tests.factories.hotspots import create_hotspot, create_reports


@pytest.fixture
def scan_brand(session, brand):
    """Return a function that runs one scan and lists all the notices so far."""

    def run_scan():
        notify_rising_hotspots(str(brand.id))
        return session.scalars(select(Notification).order_by(Notification.created_at)).all()

    return run_scan


def test_periodic_task_reaches_the_members(session, brand, admin, analyst, inbox):
    create_hotspot(session, brand)

    enqueue_hotspot_scans()
    run_queued_jobs()

    assert {message["To"] for message in inbox.messages} == {admin.email, analyst.email}


@pytest.mark.parametrize(("earlier_ages", "baseline"), [([], "none"), ([10, 9], "0.5 a week")])
def test_notice_opens_the_hotspot_and_gives_its_figures(
    session, brand, scan_brand, earlier_ages, baseline
):
    reports = create_reports(session, brand, ages=[*earlier_ages, 2, 1, 0])

    [notice] = scan_brand()

    assert (notice.kind, notice.target_id) == ("hotspot", str(reports[0].id))
    assert notice.title == "Counterfeit reports are rising in Bengaluru"
    assert notice.body == f"3 reports in the last 7 days, against {baseline} in the 4 weeks before."


def test_steady_hotspot_gets_no_notice(session, brand, scan_brand):
    create_reports(session, brand, ages=range(0, 35, 2))

    assert scan_brand() == []


def test_hotspot_with_a_new_id_and_new_reports_is_not_announced_again(session, brand, scan_brand):
    earliest = create_hotspot(session, brand)
    scan_brand()
    earliest.status = AlertStatus.DISMISSED
    create_hotspot(session, brand, north_km=2)

    assert len(scan_brand()) == 1


def test_notice_does_not_suppress_another_hotspot(session, brand, scan_brand):
    create_hotspot(session, brand)
    scan_brand()
    create_hotspot(session, brand, zone=Zone.EAST)

    assert len(scan_brand()) == 2


@pytest.mark.parametrize(("elapsed_hours", "expected_count"), [(167, 1), (169, 2)])
def test_notice_repeats_only_after_seven_days(
    session, brand, scan_brand, elapsed_hours, expected_count
):
    create_hotspot(session, brand)
    scan_brand()

    with time_machine.travel(get_current_time() + timedelta(hours=elapsed_hours)):
        create_hotspot(session, brand)
        assert len(scan_brand()) == expected_count


def test_two_workers_send_one_notice(session, brand, scan_brand):
    create_hotspot(session, brand)

    with begin_session() as first_worker_session:
        notices.notify_rising_hotspots(first_worker_session, brand_id=brand.id)
        scan_brand()

    assert len(scan_brand()) == 1
