import csv
from codecs import BOM_UTF8
from decimal import Decimal
from io import BytesIO, StringIO

import pytest

from parakh.core.csv_export import write_csv


def write_cell(value):
    stream = BytesIO()
    write_csv(stream, header=["Value", "End"], rows=[[value, "."]])
    return stream.getvalue()


def read_cell(content):
    [row] = csv.DictReader(StringIO(content.decode("utf-8-sig"), newline=""))
    return row["Value"]


def test_file_starts_with_a_byte_order_mark():
    assert write_cell("₹").startswith(BOM_UTF8 + b"Value,End\r\n")


@pytest.mark.parametrize("text", ["=SUM(A1)", "+919876543210", "-1+1", "@A1", "\tx", "\rx", " =1"])
def test_text_that_would_be_evaluated_is_prefixed(text):
    assert read_cell(write_cell(text)) == f"'{text}"


@pytest.mark.parametrize("code", ["000448", "2001234500027"])
def test_code_that_would_lose_digits_is_prefixed(code):
    assert read_cell(write_cell(code)) == f"'{code}"


@pytest.mark.parametrize("value", ['Oil, "pure"\nnew', "साबुन", "448", -12.5, Decimal("0.50")])
def test_other_values_are_unchanged(value):
    assert read_cell(write_cell(value)) == str(value)
