"""Builds workbooks in memory."""

import io
from datetime import date
from zipfile import ZIP_DEFLATED, ZipFile

import xlwt
from openpyxl import Workbook

HEADER = ["SKU", "Name", "Category", "Price", "Units Sold", "Sale Date", "Batch", "State"]
FIRST_SHEET_PART = "xl/worksheets/sheet1.xml"


def build_row(**overrides):
    """Return a valid row, in the order of `HEADER`."""
    defaults = {
        "sku": "HO-200",
        "name": "Amla Hair Oil",
        "category": "Hair care",
        "price": 185,
        "units_sold": 2,
        "sale_date": date(2026, 4, 15),
        "batch": "AH-2204",
        "state": "Karnataka",
    }
    return list((defaults | overrides).values())


def build_rows(numbers, **overrides):
    """Return one distinct valid row for each of `numbers`."""
    return [build_row(sku=f"SKU-{number}", **overrides) for number in numbers]


def build_workbook(rows_by_sheet):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for name, rows in rows_by_sheet.items():
        sheet = workbook.create_sheet(name)
        for row in rows:
            sheet.append(row)
    return workbook


def save_workbook(workbook):
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def build_xlsx(rows, header=HEADER):
    return save_workbook(build_workbook({"Sales": [header, *rows]}))


def build_xls_workbook(rows_by_sheet):
    workbook = xlwt.Workbook()
    date_style = xlwt.easyxf(num_format_str="dd/mm/yyyy")
    for name, rows in rows_by_sheet.items():
        sheet = workbook.add_sheet(name)
        for row_index, row in enumerate(rows):
            for column_index, value in enumerate(row):
                style = date_style if isinstance(value, date) else xlwt.Style.default_style
                sheet.write(row_index, column_index, value, style)
    return workbook


def read_parts(content):
    with ZipFile(io.BytesIO(content)) as archive:
        return {name: archive.read(name) for name in archive.namelist()}


def write_parts(parts):
    output = io.BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        for name, markup in parts.items():
            archive.writestr(name, markup)
    return output.getvalue()


def replace_markup(content, old, new, part=FIRST_SHEET_PART):
    """Return the .xlsx `content` with `old` replaced by `new` in one part."""
    parts = read_parts(content)
    assert old in parts[part]
    return write_parts(parts | {part: parts[part].replace(old, new)})
