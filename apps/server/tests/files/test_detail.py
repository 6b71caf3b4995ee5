import io
from datetime import date

import pytest
from openpyxl import load_workbook

from parakh.brands.service import delete_brand
from tests.factories.files import build_sale, create_product_file
from tests.factories.workbooks import HEADER, build_row, build_rows, build_xlsx, save_workbook
from tests.files.uploading import (
    count_imported_rows,
    import_file,
    list_file_ids,
    list_items,
    list_stored_files,
)

PARTLY_INVALID_WORKBOOK = build_xlsx([build_row(), build_row(sku="FW-100", price=None)])


def download_workbook(client, path):
    return load_workbook(io.BytesIO(client.get(path).content))


def test_files_are_listed_newest_first(session, brand, analyst_client):
    older, newer = create_product_file(session, brand), create_product_file(session, brand)

    assert list_file_ids(analyst_client) == [str(newer.id), str(older.id)]


def test_products_are_paged_in_sheet_order(admin_client):
    # A text date is settled last, so the first row is also the last one written.
    rows = [build_row(sku="SKU-0", sale_date="05/04/2026"), *build_rows([1, 2])]
    path = f"/files/{import_file(admin_client, build_xlsx(rows))['id']}/products"

    first_page = admin_client.get(path, params={"limit": 2}).json()
    products = first_page["items"] + list_items(admin_client, path, cursor=first_page["nextCursor"])

    assert [product["sku"] for product in products] == ["SKU-0", "SKU-1", "SKU-2"]


@pytest.mark.parametrize("search", ["fw-1", "FACE neem", "nf-09", "skin", "%"])
def test_search_matches_sku_name_batch_and_category(session, brand, analyst_client, search):
    face_wash = build_sale(
        sku="FW-100", name="Neem Face Wash 2%", batch="NF-0917", category="Skin care"
    )
    file = create_product_file(session, brand, [build_sale(), face_wash])

    products = list_items(analyst_client, f"/files/{file.id}/products", search=search)

    assert [product["sku"] for product in products] == ["FW-100"]


def test_original_is_returned_byte_for_byte_under_its_name(admin_client, analyst_client):
    file = import_file(admin_client, PARTLY_INVALID_WORKBOOK, "May sales.xlsx")

    response = analyst_client.get(f"/files/{file['id']}/original")

    assert response.content == PARTLY_INVALID_WORKBOOK
    assert "May%20sales.xlsx" in response.headers["content-disposition"]


def test_filled_template_imports(admin_client):
    workbook = download_workbook(admin_client, "/files/template")
    workbook.active.append(build_row())

    file = import_file(admin_client, save_workbook(workbook))

    assert (file["rowCount"], file["errorCount"]) == (1, 0)


def test_corrected_error_workbook_adds_only_the_missing_rows(admin_client):
    file = import_file(admin_client, PARTLY_INVALID_WORKBOOK)
    workbook = download_workbook(admin_client, f"/files/{file['id']}/errors/workbook")
    workbook.active["D2"] = 50

    corrections = import_file(admin_client, save_workbook(workbook))

    assert (corrections["salesTotal"], corrections["isIncludedInReports"]) == ("100.0000", True)


def test_cancelled_row_stays_an_error_when_the_error_workbook_is_uploaded(admin_client):
    content = build_xlsx([[*build_row(), "Cancelled"]], [*HEADER, "Order Status"])
    file = import_file(admin_client, content)
    workbook = download_workbook(admin_client, f"/files/{file['id']}/errors/workbook")

    corrections = import_file(admin_client, save_workbook(workbook))

    [error] = list_items(admin_client, f"/files/{corrections['id']}/errors")
    assert error["message"] == "This row is marked “Cancelled”, so it is not a sale."


def test_error_workbook_keeps_valid_cells_and_says_what_is_wrong(admin_client):
    row = build_row(sku="000448", price="TBD", sale_date="04/30/2026")
    file = import_file(admin_client, build_xlsx([row]))

    sheet = download_workbook(admin_client, f"/files/{file['id']}/errors/workbook").active

    cells = dict(zip(*sheet.values, strict=True))
    assert (cells["SKU"], cells["Price"], cells["Units Sold"]) == ("000448", "TBD", 2)
    assert cells["Sale Date"].date() == date(2026, 4, 30)
    assert cells["Problem"].startswith("Price “TBD”")
    assert cells["Found in"] == "Sales, row 2"


def test_error_workbook_keeps_a_formula_like_name_as_text(admin_client):
    file = import_file(admin_client, build_xlsx([build_row(name=" =SUM(A1)", price=None)]))

    sheet = download_workbook(admin_client, f"/files/{file['id']}/errors/workbook").active

    cell = sheet.cell(2, HEADER.index("Name") + 1)
    assert (cell.value, cell.data_type) == ("=SUM(A1)", "s")


def test_deleting_a_file_removes_its_rows_and_bytes(admin_client, session, stack):
    file = import_file(admin_client, PARTLY_INVALID_WORKBOOK)

    admin_client.delete(f"/files/{file['id']}")

    assert list_file_ids(admin_client) == []
    assert (count_imported_rows(session), list_stored_files(stack)) == (0, [])


def test_deleting_a_brand_removes_its_files_rows(admin_client, session, brand):
    import_file(admin_client, PARTLY_INVALID_WORKBOOK)

    delete_brand(session, brand_id=brand.id)
    session.commit()

    assert count_imported_rows(session) == 0


def test_file_outlives_the_member_who_uploaded_it(session, brand, analyst, admin_client):
    file = create_product_file(session, brand, uploaded_by=analyst.id)

    admin_client.delete(f"/members/{analyst.id}")

    assert admin_client.get(f"/files/{file.id}").json()["uploaderEmail"] is None
