import pytest

from harness.jobs import run_queued_jobs
from parakh.core.exports import MAX_ATTEMPT_COUNT
from parakh.core.redis import get_redis
from parakh.reports import tasks
from parakh.reports.exports import service
from tests.factories.files import build_sale, create_product_file
from tests.reports.helpers import (
    COUNTERFEIT_Q1,
    RECORDS_CSV,
    SALES_Q1,
    create_export,
    create_q1_alerts,
    download_export,
    parse_csv,
)


@pytest.fixture
def pending_export(session, brand, admin_client, monkeypatch):
    monkeypatch.setitem(service.MAX_INLINE_RECORD_COUNTS, "sales", 2)
    create_product_file(session, brand, [build_sale()] * 3)
    return create_export(admin_client, SALES_Q1 | RECORDS_CSV)


def fetch_status(client, export):
    return client.get(f"/reports/exports/{export['id']}").json()["status"]


def test_export_defaults_to_a_ready_summary_pdf(analyst_client):
    export = create_export(analyst_client, SALES_Q1)

    expected = SALES_Q1 | {"format": "pdf", "exportScope": "summary", "status": "ready"}
    assert expected.items() <= export.items()
    assert export["sentTo"] == []


def test_file_is_an_attachment_named_for_its_period(admin_client):
    response = download_export(admin_client, create_export(admin_client, SALES_Q1))

    assert response.headers["Content-Type"] == "application/pdf"
    assert "sales-report-2026-04-01-to-2026-06-30.pdf" in response.headers["Content-Disposition"]


@pytest.mark.parametrize(
    ("options", "resource"), [({}, "html"), ({"format": "csv"}, "file"), (RECORDS_CSV, "file")]
)
def test_export_is_unchanged_when_its_file_is_deleted(
    session, brand, admin_client, options, resource
):
    file = create_product_file(session, brand, [build_sale(category="Hair care")])
    export = create_export(admin_client, SALES_Q1 | options)

    admin_client.delete(f"/files/{file.id}").raise_for_status()

    assert "Hair care" in download_export(admin_client, export, resource).text


def test_history_lists_the_brands_exports_newest_first(admin_client, other_admin_client):
    older, newer = (create_export(admin_client, SALES_Q1) for _ in range(2))
    create_export(other_admin_client, SALES_Q1)

    items = admin_client.get("/reports/exports").json()["items"]

    assert [item["id"] for item in items] == [newer["id"], older["id"]]


@pytest.mark.parametrize(
    ("overrides", "code"),
    [
        ({"exportScope": "records"}, "records_require_csv"),
        ({"to": "2026-03-31"}, "date_range_reversed"),
        ({"to": "2027-04-02"}, "date_range_too_long"),
    ],
)
def test_invalid_export_is_refused(admin_client, overrides, code):
    response = admin_client.post("/reports/exports", json=SALES_Q1 | overrides)

    assert (response.status_code, response.json()["code"]) == (422, code)


def test_hide_dismissed_is_not_recorded_on_a_sales_export(admin_client):
    assert not create_export(admin_client, SALES_Q1 | {"hideDismissed": True})["hideDismissed"]


def test_csv_export_has_no_html(admin_client):
    export = create_export(admin_client, SALES_Q1 | {"format": "csv"})

    response = admin_client.get(f"/reports/exports/{export['id']}/html")

    assert (response.status_code, response.json()["code"]) == (409, "export_has_no_html")


def test_large_export_has_no_file_while_pending(admin_client, pending_export):
    response = admin_client.get(f"/reports/exports/{pending_export['id']}/file")

    assert pending_export["status"] == "pending"
    assert (response.status_code, response.json()["code"]) == (409, "export_not_ready")


def test_counterfeit_records_have_their_own_inline_limit(session, brand, admin_client, monkeypatch):
    monkeypatch.setitem(service.MAX_INLINE_RECORD_COUNTS, "counterfeit", 1)
    create_q1_alerts(session, brand, 2)

    assert create_export(admin_client, COUNTERFEIT_Q1 | RECORDS_CSV)["status"] == "pending"


def test_worker_writes_a_large_export(admin_client, pending_export):
    run_queued_jobs()

    assert len(parse_csv(download_export(admin_client, pending_export).content)) == 3


def test_repeated_job_keeps_the_first_snapshot(session, brand, admin_client, pending_export):
    run_queued_jobs()
    create_product_file(session, brand, [build_sale()])

    tasks.build_report_export(pending_export["id"])

    assert len(parse_csv(download_export(admin_client, pending_export).content)) == 3


def test_lost_job_is_enqueued_again(admin_client, pending_export):
    get_redis().flushall()

    tasks.enqueue_pending_report_exports()
    run_queued_jobs()

    assert fetch_status(admin_client, pending_export) == "ready"


def test_export_fails_after_the_attempt_limit(admin_client, pending_export, monkeypatch):
    def raise_disk_full(*_):
        raise OSError("No space left on device")

    monkeypatch.setattr(service, "write_records_csv", raise_disk_full)
    for _ in range(MAX_ATTEMPT_COUNT):
        with pytest.raises(OSError, match="No space"):
            tasks.build_report_export(pending_export["id"])

    tasks.build_report_export(pending_export["id"])

    assert fetch_status(admin_client, pending_export) == "failed"
