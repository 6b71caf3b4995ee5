"""Builds under lost jobs, errors and killed workers."""

from unittest.mock import patch

import pytest

from harness.jobs import run_queued_jobs
from harness.processes import wait_until
from parakh.core.exports import MAX_ATTEMPT_COUNT, ExportStatus
from parakh.core.redis import get_redis
from parakh.core.storage import write_object
from parakh.evidence import archive, tasks
from parakh.evidence.models import EvidenceExport
from tests.evidence.packs import list_stored_packs, request_pack
from tests.factories.alerts import create_alert
from tests.factories.evidence import create_evidence_export
from tests.locks import lock_table


@pytest.fixture
def export_id(session, brand, admin_client):
    return request_pack(admin_client, [create_alert(session, brand)]).json()["id"]


def get_status(client, export_id):
    return client.get(f"/evidence-exports/{export_id}").json()["status"]


def pause_builds():
    """Block builds as they read their reports."""
    return lock_table("alert_history_entries", "ACCESS EXCLUSIVE")


def test_pack_is_ready_after_its_worker_is_killed(stack, admin_client, export_id):
    with pause_builds() as list_paused_builds, stack.run_worker(has_beat=False, concurrency=1):
        wait_until(list_paused_builds)

    with stack.run_worker(concurrency=1):
        wait_until(lambda: get_status(admin_client, export_id) == "ready", timeout=120)

    assert len(list_stored_packs(stack)) == 1


def test_running_build_is_not_repeated(stack, session, export_id):
    with pause_builds() as list_paused_builds, stack.run_worker(has_beat=False, concurrency=1):
        wait_until(list_paused_builds)

        tasks.build_evidence_export(export_id)

    assert session.get(EvidenceExport, export_id).attempt_count == 1


def test_repeated_job_leaves_a_ready_pack_unchanged(stack, session, brand):
    export = create_evidence_export(session, brand)

    tasks.build_evidence_export(str(export.id))

    assert list_stored_packs(stack)[0].read_bytes() == b"pack"


def test_lost_job_is_enqueued_again(admin_client, export_id):
    get_redis().flushall()

    tasks.enqueue_pending_evidence_exports()
    run_queued_jobs()

    assert get_status(admin_client, export_id) == "ready"


def test_export_fails_after_the_attempt_limit(stack, admin_client, export_id):
    with patch.object(archive, "render_document", side_effect=MemoryError):
        for _ in range(MAX_ATTEMPT_COUNT):
            with pytest.raises(MemoryError):
                run_queued_jobs()
            tasks.enqueue_pending_evidence_exports()

    run_queued_jobs()

    assert (get_status(admin_client, export_id), list_stored_packs(stack)) == ("failed", [])


def test_failed_export_loses_the_partial_pack_of_a_killed_worker(stack, session, brand):
    export = create_evidence_export(
        session, brand, status=ExportStatus.PENDING, attempt_count=MAX_ATTEMPT_COUNT
    )
    write_object(session, export.storage_path, b"partial")

    tasks.build_evidence_export(str(export.id))

    assert list_stored_packs(stack) == []
