from datetime import date
from decimal import Decimal
from uuid import uuid4

from parakh.core.storage import build_storage_path, write_object
from parakh.files.importer.rows import Sale
from parakh.files.loading import load_sales, update_totals
from parakh.files.models import FileStatus, ProductFile
from parakh.zones.states import find_state


def build_sale(*, price="100", state=None, **overrides):
    known_state = find_state(state)
    values = {
        "sku": "HO-200",
        "name": "Amla Hair Oil",
        "category": "Hair care",
        "price": Decimal(str(price)),
        "units_sold": 1,
        "sale_date": date(2026, 4, 15),
        "batch": None,
        "state": state,
        "zone": known_state.zone if known_state else None,
    }
    return Sale(**values | overrides)


def create_product_file(session, brand, sales=(), **overrides):
    """Create a ready file that holds `sales`, without a workbook or a worker."""
    file_id, content = uuid4(), b"workbook"
    values = {
        "file_name": "Sales.xlsx",
        "size_bytes": len(content),
        "sha256": file_id.hex,
        "storage_path": build_storage_path(brand.id, "files", file_id),
        "status": FileStatus.READY,
        "is_included_in_reports": overrides.get("status", FileStatus.READY) == FileStatus.READY,
    }
    file = ProductFile(id=file_id, brand_id=brand.id, **values | overrides)
    session.add(file)
    write_object(session, file.storage_path, content)
    if sales:
        load_sales(session, file=file, sales=enumerate(sales, start=1))
        update_totals(session, file=file)
    session.commit()
    return file
