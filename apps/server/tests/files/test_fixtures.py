"""Each workbook in fixtures/ shows one way in which real files differ from clean ones."""

import json
from collections import Counter
from decimal import Decimal
from pathlib import Path

import pytest

from tests.files.uploading import import_file, list_items

FIXTURE_DIRECTORY = Path(__file__).parent / "fixtures"
EXPECTED_RESULTS = json.loads((FIXTURE_DIRECTORY / "expected.json").read_text(encoding="utf-8"))


def sum_sales_by_month(products):
    totals = Counter()
    for product in products:
        totals[product["saleDate"][:7]] += Decimal(product["price"]) * product["unitsSold"]
    return {month: f"{total:.2f}" for month, total in totals.items()}


@pytest.mark.parametrize("name", EXPECTED_RESULTS)
def test_workbook_gives_its_expected_result(admin_client, name):
    expected = EXPECTED_RESULTS[name]

    file = import_file(admin_client, (FIXTURE_DIRECTORY / name).read_bytes(), name)

    products = list_items(admin_client, f"/files/{file['id']}/products")
    errors = list_items(admin_client, f"/files/{file['id']}/errors")
    actual = {
        "status": file["status"],
        "rowCount": file["rowCount"],
        "errorCount": file["errorCount"],
        "errorRows": [error["rowNumber"] for error in errors],
        "salesTotal": f"{Decimal(file['salesTotal']):.2f}",
        "salesByMonth": sum_sales_by_month(products),
        "skus": [product["sku"] for product in products[:3]],
    }
    assert actual == {key: expected[key] for key in actual}
    assert (expected["messageMustName"] or "").lower() in (file["failureReason"] or "").lower()
