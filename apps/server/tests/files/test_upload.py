from datetime import date

import pytest

from harness.jobs import run_queued_jobs
from parakh.files.importer import reader
from parakh.files.service import MAX_FILE_BYTES
from tests.factories.workbooks import (
    HEADER,
    build_row,
    build_rows,
    build_workbook,
    build_xlsx,
    save_workbook,
)
from tests.files.uploading import (
    count_imported_rows,
    import_file,
    list_file_ids,
    list_stored_files,
    upload_file,
)

WORKBOOK = build_xlsx(build_rows(range(3)))


def test_upload_answers_before_the_file_is_parsed(admin_client, admin):
    response = upload_file(admin_client, WORKBOOK)

    assert response.status_code == 201
    assert (response.json()["status"], response.json()["uploadedBy"]) == ("uploaded", str(admin.id))


def test_each_status_change_is_announced(admin_client, read_events):
    file = import_file(admin_client, WORKBOOK)

    assert read_events() == [{"type": "file.updated", "id": file["id"]}] * 3


def test_ready_file_states_its_total_and_date_span(admin_client):
    rows = [
        build_row(price=0.1, units_sold=3, sale_date=date(2026, 5, 2)),
        build_row(price="₹10.0001", units_sold=1, sale_date=date(2026, 4, 1)),
    ]

    file = import_file(admin_client, build_xlsx(rows))

    assert file["salesTotal"] == "10.3001"
    assert (file["firstSaleDate"], file["lastSaleDate"]) == ("2026-04-01", "2026-05-02")


def test_skipped_sheet_is_named_with_the_columns_that_it_lacks(admin_client):
    workbook = build_workbook({"Sales": [HEADER, build_row()], "Stock": [HEADER[:5]]})

    file = import_file(admin_client, save_workbook(workbook))

    assert file["skippedSheets"] == [{"name": "Stock", "missingColumns": ["Sale Date"]}]


def test_file_says_when_its_dates_were_read_month_first(admin_client):
    file = import_file(admin_client, build_xlsx([build_row(sale_date="04/30/2026")]))

    assert file["hasMonthFirstDates"]


def test_file_with_only_a_header_fails(admin_client):
    file = import_file(admin_client, build_xlsx([]))

    assert "nothing under the column names" in file["failureReason"]


def test_file_over_the_row_limit_keeps_none_of_its_rows(admin_client, session, monkeypatch):
    monkeypatch.setattr(reader, "MAX_ROW_COUNT", 2)

    file = import_file(admin_client, WORKBOOK)

    assert (file["status"], count_imported_rows(session)) == ("failed", 0)


def test_file_name_field_overrides_the_encoded_part_name(admin_client):
    response = upload_file(admin_client, WORKBOOK, "%E0%A4.xlsx", fileName="../बिक्री\x00 मई.XLSX")

    assert response.json()["fileName"] == "बिक्री मई.XLSX"


@pytest.mark.parametrize(
    ("name", "code"),
    [("Sales.pdf", "unsupported_file_type"), ("s" * 251 + ".xlsx", "file_name_too_long")],
)
def test_unusable_file_name_is_refused_and_nothing_is_stored(admin_client, stack, name, code):
    response = upload_file(admin_client, WORKBOOK, name)

    assert (response.status_code, response.json()["code"]) == (422, code)
    assert list_stored_files(stack) == []


@pytest.mark.parametrize(
    ("size", "status_code"),
    [(MAX_FILE_BYTES, 201), (MAX_FILE_BYTES + 1, 413), (MAX_FILE_BYTES + 1024 * 1024, 413)],
)
def test_size_limit_is_ten_mebibytes(admin_client, size, status_code):
    assert upload_file(admin_client, bytes(size)).status_code == status_code


def test_same_bytes_are_refused_naming_the_first_copy(admin_client):
    first_id = upload_file(admin_client, WORKBOOK).json()["id"]

    response = upload_file(admin_client, WORKBOOK, "Renamed.xlsx")

    assert (response.status_code, response.json()["existingId"]) == (409, first_id)
    assert list_file_ids(admin_client) == [first_id]


def test_same_bytes_are_accepted_after_the_first_copy_failed(admin_client):
    upload_file(admin_client, b"not a workbook")
    run_queued_jobs()

    assert upload_file(admin_client, b"not a workbook").status_code == 201


def test_another_brands_identical_file_is_no_duplicate(admin_client, other_admin_client):
    import_file(other_admin_client, WORKBOOK)

    assert import_file(admin_client, WORKBOOK)["isIncludedInReports"]
