"""What other features ask of a brand's files. SKUs and batches match in any letter case."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    ScalarSelect,
    Select,
    Text,
    exists,
    func,
    literal,
    select,
)
from sqlalchemy.orm import QueryableAttribute, Session

from parakh.files.models import (
    FileStatus,
    Product,
    ProductFile,
)
from parakh.zones.models import Zone


def select_included_file_ids(brand_id: UUID) -> Select[UUID]:
    """Select the files whose sales count. Every query for a sales figure filters on these."""
    return select(ProductFile.id).where(
        ProductFile.brand_id == brand_id, ProductFile.is_included_in_reports
    )


def list_left_out_files(session: Session, *, brand_id: UUID) -> list[ProductFile]:
    """List the files that repeat an earlier one and await the admin's decision."""
    statement = select(ProductFile).where(
        ProductFile.brand_id == brand_id,
        ProductFile.status == FileStatus.READY,
        ~ProductFile.is_included_in_reports,
    )
    return list(session.scalars(statement.order_by(ProductFile.uploaded_at)))


def find_product_name(session: Session, *, brand_id: UUID, sku: str) -> str | None:
    """Return the name in the SKU's latest sale."""
    return find_product_names(session, brand_id=brand_id, skus=[sku]).get(sku)


def find_product_names(session: Session, *, brand_id: UUID, skus: Iterable[str]) -> dict[str, str]:
    """Map each of `skus` that is in a file, spelled as given, to the name in its latest sale."""
    sku = func.unnest(literal(list(set(skus)), ARRAY(Text)), type_=Text).column_valued("given_sku")
    names = session.execute(select(sku, _select_latest_name(brand_id, sku)))
    return {sku: name for sku, name in names if name}


def select_skus_by_name(brand_id: UUID, text: str) -> Select[str]:
    """Select, in lower case, the SKUs whose name contains `text`."""
    # Stepping from one SKU to the next in the index reads one entry for each, not one a sale.
    lower_sku = func.lower(Product.sku, type_=Text)
    first_sku = select(func.min(lower_sku).label("sku")).where(Product.brand_id == brand_id)
    skus = first_sku.cte(recursive=True)
    next_sku = first_sku.where(lower_sku > skus.c.sku).correlate(skus).scalar_subquery()
    skus = skus.union_all(select(next_sku).where(skus.c.sku.is_not(None)))
    name = _select_latest_name(brand_id, skus.c.sku)
    return select(skus.c.sku).where(name.icontains(text, autoescape=True))


def _select_latest_name(brand_id: UUID, sku: ColumnElement[str]) -> ScalarSelect[str]:
    return (
        select(Product.name)
        .where(Product.brand_id == brand_id, _match_code(Product.sku, sku))
        .order_by(Product.sale_date.desc())
        .limit(1)
        .correlate_except(Product)
        .scalar_subquery()
    )


def has_sku(session: Session, *, brand_id: UUID, sku: str) -> bool:
    return find_product_name(session, brand_id=brand_id, sku=sku) is not None


def has_products(session: Session, *, brand_id: UUID) -> bool:
    is_ready = ProductFile.status == FileStatus.READY
    return bool(session.scalar(select(exists().where(ProductFile.brand_id == brand_id, is_ready))))


def has_batches(session: Session, *, brand_id: UUID, sku: str | None = None) -> bool:
    """Return whether any row of the brand's files, or any row of `sku`, has a batch."""
    rows = exists().where(Product.brand_id == brand_id, Product.batch.is_not(None))
    if sku is not None:
        rows = rows.where(_match_code(Product.sku, literal(sku, Text)))
    return bool(session.scalar(select(rows)))


def find_batch_zones(session: Session, *, brand_id: UUID, batch: str) -> set[Zone | None]:
    """Return the zones in which `batch` was sold. None stands for rows with no known state."""
    statement = select(Product.zone).where(
        Product.brand_id == brand_id,
        Product.batch.is_not(None),
        _match_code(Product.batch, literal(batch, Text)),
    )
    return set(session.scalars(statement.distinct()))


def _match_code(
    column: QueryableAttribute[str | None], code: ColumnElement[str]
) -> ColumnElement[bool]:
    # lower() follows the collation, so both sides need the column's.
    return func.lower(column) == func.lower(func.trim(code).collate("C"))
