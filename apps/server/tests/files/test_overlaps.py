from datetime import date
from itertools import permutations

import pytest

from parakh.files import tasks
from tests.factories.files import create_product_file
from tests.factories.workbooks import build_row, build_rows, build_xlsx
from tests.files.uploading import (
    get_reported_total,
    import_file,
    list_file_ids,
    list_stored_files,
    upload_file,
)


def import_rows(client, numbers, **fields):
    """Import one sale of ₹1 for each of `numbers`."""
    return import_file(client, build_xlsx(build_rows(numbers, price=1, units_sold=1)), **fields)


def decide_overlap(client, file, decision):
    return client.post(f"/files/{file['id']}/overlap-decision", json={"decision": decision})


@pytest.fixture
def earlier_file(admin_client):
    return import_rows(admin_client, range(4))


def test_cumulative_export_is_ready_but_left_out(admin_client, earlier_file, session, brand):
    file = import_rows(admin_client, range(10))

    assert (file["status"], file["isIncludedInReports"]) == ("ready", False)
    assert file["duplicateRowCount"] == 4
    assert [overlap["earlierFile"]["id"] for overlap in file["overlaps"]] == [earlier_file["id"]]
    assert get_reported_total(session, brand) == 4


@pytest.mark.usefixtures("earlier_file")
def test_overlap_of_exactly_half_is_separate_sales(admin_client, session, brand):
    import_rows(admin_client, range(2, 6))

    assert get_reported_total(session, brand) == 8


@pytest.mark.parametrize(
    "difference",
    [
        {"sku": "HO-100"},
        {"batch": "AH-1"},
        {"sale_date": date(2026, 4, 16)},
        {"price": 185.01},
        {"units_sold": 3},
        {"state": "Kerala"},
    ],
)
def test_rows_that_differ_in_one_compared_value_do_not_repeat(admin_client, difference):
    import_file(admin_client, build_xlsx([build_row()]))

    assert import_file(admin_client, build_xlsx([build_row(**difference)]))["isIncludedInReports"]


def test_same_sale_repeats_however_it_is_spelled(admin_client):
    import_file(admin_client, build_xlsx([build_row()]))
    row = build_row(sku="ho-200", name="Oil", price="Rs. 185/-", sale_date="15-4-26", state="KA")

    assert not import_file(admin_client, build_xlsx([row]))["isIncludedInReports"]


def test_identical_rows_within_a_sheet_are_separate_sales(admin_client):
    assert import_rows(admin_client, [1, 1, 1])["rowCount"] == 3


@pytest.mark.usefixtures("earlier_file")
def test_row_that_the_earlier_file_holds_once_repeats_once(admin_client):
    assert import_rows(admin_client, [1, 1, 1])["isIncludedInReports"]


@pytest.mark.usefixtures("earlier_file")
def test_count_both_includes_the_file(admin_client, session, brand):
    file = import_rows(admin_client, range(10))

    response = decide_overlap(admin_client, file, "countBoth")

    assert (response.json()["isIncludedInReports"], response.json()["overlaps"]) == (True, [])
    assert get_reported_total(session, brand) == 14


@pytest.mark.usefixtures("earlier_file")
def test_replace_earlier_deletes_every_repeated_file(admin_client, session, brand, stack):
    import_rows(admin_client, range(4, 8))
    file = import_rows(admin_client, range(10))

    decide_overlap(admin_client, file, "replaceEarlier")

    assert list_file_ids(admin_client) == [file["id"]]
    assert (get_reported_total(session, brand), len(list_stored_files(stack))) == (10, 1)


@pytest.mark.usefixtures("earlier_file")
def test_second_decision_is_refused(admin_client):
    file = import_rows(admin_client, range(10))
    decide_overlap(admin_client, file, "countBoth")

    assert decide_overlap(admin_client, file, "replaceEarlier").status_code == 409


def test_deleting_the_earlier_file_includes_the_later(admin_client, earlier_file, session, brand):
    import_rows(admin_client, range(10))

    admin_client.delete(f"/files/{earlier_file['id']}")

    assert get_reported_total(session, brand) == 10


def test_two_left_out_files_never_both_count_unasked(admin_client, earlier_file, session, brand):
    import_rows(admin_client, range(10))
    import_rows(admin_client, range(11))

    admin_client.delete(f"/files/{earlier_file['id']}")

    assert get_reported_total(session, brand) == 10


def test_replacement_takes_the_earlier_files_place(admin_client, earlier_file, session, brand):
    file = import_rows(admin_client, range(5), replacesFileId=earlier_file["id"])

    assert (list_file_ids(admin_client), get_reported_total(session, brand)) == ([file["id"]], 5)


def test_earlier_file_counts_until_its_replacement_is_ready(
    admin_client, earlier_file, session, brand
):
    upload_file(admin_client, build_xlsx([build_row()]), replacesFileId=earlier_file["id"])

    assert get_reported_total(session, brand) == 4


def test_failed_replacement_keeps_the_earlier_file(admin_client, earlier_file, session, brand):
    content = build_xlsx([build_row(price=None)])

    import_file(admin_client, content, replacesFileId=earlier_file["id"])

    assert get_reported_total(session, brand) == 4


def upload_replacement(client, replaced_file, price):
    content = build_xlsx([build_row(price=price, units_sold=1)])
    return upload_file(client, content, replacesFileId=replaced_file["id"]).json()


@pytest.mark.parametrize("import_order", list(permutations(range(3))))
def test_only_the_latest_of_concurrent_replacements_remains(
    admin_client, earlier_file, session, brand, import_order
):
    files = [upload_replacement(admin_client, earlier_file, price) for price in (10, 20, 40)]

    for index in import_order:
        tasks.import_file(files[index]["id"])

    assert list_file_ids(admin_client) == [files[-1]["id"]]
    assert get_reported_total(session, brand) == 40


def test_replacing_a_failed_replacement_replaces_the_earlier_file(admin_client, earlier_file):
    failed_file = import_file(admin_client, b"damaged", replacesFileId=earlier_file["id"])

    file = import_rows(admin_client, [9], replacesFileId=failed_file["id"])

    assert list_file_ids(admin_client) == [file["id"]]


def test_deleting_a_pending_replacement_leaves_the_next_in_effect(admin_client, earlier_file):
    first, second = (upload_replacement(admin_client, earlier_file, price) for price in (10, 20))
    admin_client.delete(f"/files/{first['id']}")

    tasks.import_file(second["id"])

    assert list_file_ids(admin_client) == [second["id"]]


def test_left_out_file_stays_out_when_the_earlier_file_is_replaced(
    admin_client, earlier_file, session, brand
):
    left_out_file = import_rows(admin_client, range(10))

    file = import_rows(admin_client, range(5), replacesFileId=earlier_file["id"])

    [overlap] = admin_client.get(f"/files/{left_out_file['id']}").json()["overlaps"]
    assert (overlap["earlierFile"]["id"], get_reported_total(session, brand)) == (file["id"], 5)


def test_retry_of_a_finished_replacement_names_the_first_copy(admin_client, earlier_file):
    content = build_xlsx([build_row()])
    file = import_file(admin_client, content, replacesFileId=earlier_file["id"])

    response = upload_file(admin_client, content, replacesFileId=earlier_file["id"])

    assert (response.status_code, file["id"] in response.text) == (409, True)


def test_another_brands_file_cannot_be_replaced(admin_client, session, other_brand):
    other_file = create_product_file(session, other_brand)

    response = upload_file(admin_client, b"workbook", replacesFileId=str(other_file.id))

    assert response.status_code == 404
