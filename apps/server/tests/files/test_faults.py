"""Imports under crashes and outages. Most of these tests run real worker processes."""

from functools import partial

import pytest
from sqlalchemy import func, select, update

from harness.jobs import run_queued_jobs
from harness.processes import wait_until
from parakh.files import tasks
from parakh.files.imports import MAX_ATTEMPT_COUNT, REQUEUE_DELAY
from parakh.files.models import Product, ProductFile
from tests.factories.workbooks import build_rows, build_xlsx
from tests.files.uploading import (
    count_imported_rows,
    get_reported_total,
    import_file,
    list_items,
    list_stored_files,
    upload_file,
)
from tests.locks import lock_table

ROW_COUNT = 20
WORKBOOK = build_xlsx(build_rows(range(ROW_COUNT), price=1, units_sold=1))


@pytest.fixture
def file_id(admin_client):
    return upload_file(admin_client, WORKBOOK).json()["id"]


def pause_imports():
    """Block imports after their products are written."""
    return lock_table("daily_sales", "SHARE")


def expire_requeue_delay(session):
    session.execute(update(ProductFile).values(queued_at=ProductFile.queued_at - REQUEUE_DELAY))
    session.commit()


def get_status(client, file_id):
    return client.get(f"/files/{file_id}").json()["status"]


def count_products(session):
    return session.scalar(select(func.count()).select_from(Product))


def test_report_sees_no_part_of_a_file_that_is_parsing(stack, admin_client, session, file_id):
    with pause_imports() as list_paused_imports, stack.run_worker(has_beat=False):
        wait_until(list_paused_imports)

        assert (get_status(admin_client, file_id), count_products(session)) == ("parsing", 0)


def test_file_is_ready_once_after_its_worker_is_killed(stack, admin_client, session, file_id):
    with pause_imports() as list_paused_imports, stack.run_worker(has_beat=False):
        wait_until(list_paused_imports)
    expire_requeue_delay(session)

    with stack.run_worker():
        wait_until(lambda: get_status(admin_client, file_id) == "ready", timeout=120)

    assert count_products(session) == ROW_COUNT


def test_file_uploaded_while_redis_is_down_is_ready_once(stack, admin_client, session, request):
    with stack.run_worker():
        stopped_redis = request.getfixturevalue("stopped_redis")
        file_id = upload_file(admin_client, WORKBOOK).json()["id"]
        stopped_redis.start()
        expire_requeue_delay(session)

        wait_until(lambda: get_status(admin_client, file_id) == "ready", timeout=120)

    assert count_products(session) == ROW_COUNT


def test_file_that_keeps_crashing_the_worker_fails(stack, admin_client, session):
    def requeue_and_check(condition):
        expire_requeue_delay(session)
        tasks.enqueue_unfinished_files()
        return condition()

    with stack.run_worker(has_beat=False, concurrency=1) as worker:
        for attempt_index in range(MAX_ATTEMPT_COUNT):
            with pause_imports() as list_paused_imports:
                if attempt_index == 0:
                    file_id = upload_file(admin_client, WORKBOOK).json()["id"]
                wait_until(partial(requeue_and_check, list_paused_imports), interval=0.5)
                for pool_process in worker.list_processes()[1:]:
                    pool_process.kill()

        wait_until(
            partial(requeue_and_check, lambda: get_status(admin_client, file_id) == "failed"),
            interval=0.5,
        )

    assert count_products(session) == 0


def test_job_for_a_file_that_another_worker_holds_uses_no_attempt(stack, session, file_id):
    with pause_imports() as list_paused_imports, stack.run_worker(has_beat=False):
        wait_until(list_paused_imports)

        tasks.import_file(file_id)

    assert session.scalar(select(ProductFile.attempt_count)) == 1


def test_repeated_job_imports_nothing_more(admin_client, session):
    file = import_file(admin_client, WORKBOOK)

    tasks.import_file(file["id"])

    assert count_products(session) == ROW_COUNT


def test_file_deleted_before_its_job_starts_leaves_nothing(stack, admin_client, session, file_id):
    admin_client.delete(f"/files/{file_id}")

    run_queued_jobs()

    assert (count_imported_rows(session), list_stored_files(stack)) == (0, [])


def test_file_deleted_while_parsing_leaves_nothing(
    stack, admin_client, session, file_id, monkeypatch
):
    load_sales = tasks.imports.loading.load_sales

    def load_sales_then_delete_file(*arguments, **options):
        load_sales(*arguments, **options)
        assert admin_client.delete(f"/files/{file_id}").status_code == 204

    monkeypatch.setattr(tasks.imports.loading, "load_sales", load_sales_then_delete_file)

    run_queued_jobs()

    assert (count_imported_rows(session), list_stored_files(stack)) == (0, [])


def test_overlapping_files_imported_at_once_count_once(stack, admin_client, session, brand):
    reordered_rows = build_rows(reversed(range(ROW_COUNT)), price=1, units_sold=1)

    with stack.run_worker(has_beat=False, concurrency=2):
        with pause_imports() as list_paused_imports:
            upload_file(admin_client, WORKBOOK)
            upload_file(admin_client, build_xlsx(reordered_rows))
            wait_until(lambda: len(list_paused_imports()) == 2)
        wait_until(
            lambda: {file["status"] for file in list_items(admin_client, "/files")} == {"ready"}
        )

    assert get_reported_total(session, brand) == ROW_COUNT
