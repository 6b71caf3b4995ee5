from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from parakh.alerts.models import AlertStatus, CounterfeitReport
from parakh.core.clock import get_current_time
from parakh.evidence import tasks
from tests.evidence.packs import (
    build_pack,
    download_pack,
    list_stored_packs,
    read_csv_text,
    request_pack,
)
from tests.factories.alerts import create_alert, load_alerts
from tests.factories.consumers import create_consumer
from tests.factories.evidence import create_evidence_export
from tests.factories.hotspots import (
    build_period,
    build_report_values,
    create_report,
    create_reports,
)


@pytest.fixture
def report(session, brand):
    return create_alert(session, brand, consumer_id=create_consumer(session, brand).id)


def advance_time(**interval):
    return time_machine.travel(get_current_time() + timedelta(**interval))


def select_reports(client, report, **params):
    path = f"/hotspots/{report.id}/evidence-selection"
    return client.get(path, params=build_period() | params).json()


def test_pack_cannot_be_downloaded_before_the_worker_builds_it(admin_client, report):
    export = request_pack(admin_client, [report]).json()

    response = admin_client.get(f"/evidence-exports/{export['id']}/file")

    assert export["status"] == "pending"
    assert (response.status_code, response.json()["code"]) == (409, "evidence_not_ready")


def test_ready_export_describes_its_download(admin_client, report):
    path = build_pack(admin_client, [report, report])

    export, download = admin_client.get(path).json(), admin_client.get(f"{path}/file")

    assert (export["status"], export["reportCount"]) == ("ready", 1)
    assert export["sizeBytes"] == len(download.content)
    assert export["fileName"] in download.headers["Content-Disposition"]


def test_pack_holds_200_reports(session, brand, admin_client):
    load_alerts(session, brand, (build_report_values(north_km=n / 20) for n in range(200)))

    pack = download_pack(admin_client, session.scalars(select(CounterfeitReport)))

    assert len(read_csv_text(pack).splitlines()) == 201


@pytest.mark.parametrize("report_count", [0, 201])
def test_empty_or_oversized_pack_is_refused(admin_client, report, report_count):
    assert request_pack(admin_client, [report] * report_count).status_code == 422


def test_another_brands_report_is_refused(session, other_brand, admin_client, report):
    reports = [report, create_alert(session, other_brand)]

    assert request_pack(admin_client, reports).status_code == 404


def test_analyst_cannot_export(analyst_client, report):
    assert request_pack(analyst_client, [report]).status_code == 403


@pytest.mark.parametrize(("has_details", "expected_status"), [(False, 200), (True, 403)])
def test_analyst_downloads_only_packs_without_reporter_details(
    session, brand, analyst_client, has_details, expected_status
):
    export = create_evidence_export(session, brand, include_reporter_details=has_details)

    assert analyst_client.get(f"/evidence-exports/{export.id}/file").status_code == expected_status


@pytest.mark.parametrize(("has_details", "expected_status"), [(False, 200), (True, 404)])
def test_deleting_a_consumer_withdraws_packs_with_their_details(
    admin_client, report, has_details, expected_status
):
    path = build_pack(admin_client, [report], includeReporterDetails=has_details)

    admin_client.delete(f"/consumers/{report.consumer_id}")

    assert admin_client.get(f"{path}/file").status_code == expected_status


def test_withdrawn_pack_is_erased_from_storage(admin_client, report, stack):
    build_pack(admin_client, [report], includeReporterDetails=True)
    admin_client.delete(f"/consumers/{report.consumer_id}")

    tasks.delete_obsolete_evidence_exports()

    assert list_stored_packs(stack) == []


@pytest.mark.parametrize(("elapsed_hours", "expected_count"), [(23, 1), (25, 0)])
def test_pack_is_kept_for_a_day(session, brand, stack, elapsed_hours, expected_count):
    create_evidence_export(session, brand)

    with advance_time(hours=elapsed_hours):
        tasks.delete_obsolete_evidence_exports()

    assert len(list_stored_packs(stack)) == expected_count


def test_selection_over_200_gives_only_its_count(session, brand, admin_client):
    report = create_report(session, brand)
    load_alerts(session, brand, [build_report_values()] * 200)

    expected = {"reportCount": 201, "maxReportCount": 200, "alertIds": []}
    assert select_reports(admin_client, report) == expected


def test_selection_narrows_by_status(session, brand, admin_client):
    create_reports(session, brand)
    confirmed = create_report(session, brand, status=AlertStatus.CONFIRMED)

    selection = select_reports(admin_client, confirmed, status="confirmed")

    assert selection["alertIds"] == [str(confirmed.id)]


def test_selection_narrows_by_date_without_dissolving_the_hotspot(session, brand, admin_client):
    reports = create_reports(session, brand, ages=[2, 1, 0])
    yesterday = build_period(days_ago=1)["to"]

    selection = select_reports(
        admin_client, reports[0], reportedFrom=yesterday, reportedTo=yesterday
    )

    assert selection["alertIds"] == [str(reports[1].id)]
