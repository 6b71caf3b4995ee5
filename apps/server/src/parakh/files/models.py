from datetime import date
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, TypedDict
from uuid import UUID, uuid5

from sqlalchemy import (
    ARRAY,
    BigInteger,
    ForeignKey,
    Identity,
    Index,
    Numeric,
    Text,
    func,
    text,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from parakh.core.models import Base, BrandRecord, CreationTime, Record
from parakh.members.models import Member
from parakh.zones.models import Zone

SalesValue = Annotated[Decimal, mapped_column(Numeric(28, 4))]
UnitCount = Annotated[int, mapped_column(BigInteger)]
# Keys are only compared for equality, and bytewise comparison is the fastest.
Key = Annotated[str, mapped_column(Text(collation="C"))]


class FileStatus(StrEnum):
    UPLOADED = "uploaded"
    PARSING = "parsing"
    READY = "ready"
    FAILED = "failed"


UNFINISHED_STATUSES = (FileStatus.UPLOADED, FileStatus.PARSING)


class SkippedSheetEntry(TypedDict):
    name: str
    missing_columns: list[str]


class ProductFile(BrandRecord):
    __tablename__ = "product_files"
    __table_args__ = (
        Index(None, "brand_id", "uploaded_at", "id"),
        Index(None, "brand_id", "sha256", unique=True, postgresql_where=text("status <> 'failed'")),
        Index(None, "queued_at", postgresql_where=text("status IN ('uploaded', 'parsing')")),
    )

    file_name: Mapped[str]
    size_bytes: Mapped[int]
    sha256: Mapped[str]
    storage_path: Mapped[str]
    uploaded_by: Mapped[UUID | None] = mapped_column(ForeignKey("members.id", ondelete="SET NULL"))
    uploaded_at: Mapped[CreationTime]
    replaces_file_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("product_files.id", ondelete="SET NULL"), index=True
    )

    status: Mapped[FileStatus] = mapped_column(default=FileStatus.UPLOADED)
    queued_at: Mapped[CreationTime]
    attempt_count: Mapped[int] = mapped_column(default=0)
    failure_reason: Mapped[str | None]

    row_count: Mapped[int] = mapped_column(default=0)
    error_count: Mapped[int] = mapped_column(default=0)
    sales_total: Mapped[SalesValue] = mapped_column(default=Decimal(0))
    first_sale_date: Mapped[date | None]
    last_sale_date: Mapped[date | None]
    has_batch_column: Mapped[bool] = mapped_column(default=False)
    has_month_first_dates: Mapped[bool] = mapped_column(default=False)
    skipped_sheets: Mapped[list[SkippedSheetEntry]] = mapped_column(JSONB, default=list)

    fingerprints: Mapped[bytes] = mapped_column(default=b"", deferred=True)
    duplicate_row_count: Mapped[int] = mapped_column(default=0)
    is_included_in_reports: Mapped[bool] = mapped_column(
        default=False, doc="False until the file is ready, and while it has overlaps."
    )

    uploader: Mapped[Member | None] = relationship()
    overlaps: Mapped[list["FileOverlap"]] = relationship(
        foreign_keys="FileOverlap.file_id",
        order_by="FileOverlap.repeated_row_count.desc()",
        cascade="all, delete-orphan",
        passive_deletes=True,
    )

    @property
    def uploader_email(self) -> str | None:
        return self.uploader.email if self.uploader else None


class FileOverlap(Base):
    """An earlier file that a file repeats. It exists until the admin decides between them."""

    __tablename__ = "file_overlaps"

    file_id: Mapped[UUID] = mapped_column(
        ForeignKey("product_files.id", ondelete="CASCADE"), primary_key=True
    )
    earlier_file_id: Mapped[UUID] = mapped_column(
        ForeignKey("product_files.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    repeated_row_count: Mapped[int]

    earlier_file: Mapped[ProductFile] = relationship(foreign_keys=earlier_file_id, lazy="joined")


class RowError(Record):
    __tablename__ = "row_errors"
    __table_args__ = (Index(None, "file_id", "position"),)

    file_id: Mapped[UUID] = mapped_column(ForeignKey("product_files.id", ondelete="CASCADE"))
    position: Mapped[int]
    sheet_name: Mapped[str]
    row_number: Mapped[int]
    message: Mapped[str]
    cell_texts: Mapped[list[str]] = mapped_column(ARRAY(Text), doc="Ordered as `RowValues`.")


class ImportedData(Base):
    """Rows that an import writes in bulk.

    They have no foreign keys. Checking them row by row would follow the COPY instead of
    overlapping it, and would lock the file against deletion. The `delete_imported_data` trigger
    deletes the rows with their file, and so with their brand.
    """

    __abstract__ = True

    brand_id: Mapped[UUID] = mapped_column(sort_order=-1)


class Product(ImportedData):
    """One valid row of a file."""

    __tablename__ = "products"

    file_id: Mapped[UUID] = mapped_column(primary_key=True)
    position: Mapped[int] = mapped_column(primary_key=True, doc="Ascends in sheet order.")
    sku: Mapped[Key]
    name: Mapped[str]
    category: Mapped[str]
    category_key: Mapped[Key]
    batch: Mapped[Key | None]
    price: Mapped[Decimal] = mapped_column(Numeric(14, 4))
    units_sold: Mapped[int]
    sale_date: Mapped[date]
    state: Mapped[str | None]
    zone: Mapped[Zone | None]

    @property
    def id(self) -> UUID:
        return uuid5(self.file_id, str(self.position))


Index(
    "ix_products_category",
    *(Product.brand_id, Product.category_key, Product.sale_date, Product.file_id, Product.position),
)
Index("ix_products_sku", Product.brand_id, func.lower(Product.sku), Product.sale_date)
Index(
    "ix_products_batch",
    Product.brand_id,
    func.lower(Product.batch),
    postgresql_where=Product.batch.is_not(None),
)


class SalesSummary(ImportedData):
    __abstract__ = True

    file_id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-2)
    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True, sort_order=-2)
    sales_value: Mapped[SalesValue]
    units_sold: Mapped[UnitCount]
    row_count: Mapped[int]


class DailySales(SalesSummary):
    """A file's totals for one day and one spelling of a category."""

    __tablename__ = "daily_sales"
    __table_args__ = (Index(None, "brand_id", "sale_date"),)

    sale_date: Mapped[date]
    category_key: Mapped[Key]
    category: Mapped[str]


class DailyZoneSales(SalesSummary):
    """A file's totals for one day and one zone."""

    __tablename__ = "daily_zone_sales"
    __table_args__ = (Index(None, "brand_id", "sale_date"),)

    sale_date: Mapped[date]
    zone: Mapped[Zone | None]


class MonthlySales(SalesSummary):
    """`DailySales`, added up by month."""

    __tablename__ = "monthly_sales"

    month: Mapped[date] = mapped_column(doc="The month's first day.")
    category_key: Mapped[Key]
    category: Mapped[str]


class MonthlyProductSales(SalesSummary):
    """A file's totals for one month, one product and one zone."""

    __tablename__ = "monthly_product_sales"

    month: Mapped[date] = mapped_column(doc="The month's first day.")
    sku: Mapped[Key]
    name: Mapped[str]
    zone: Mapped[Zone | None]
