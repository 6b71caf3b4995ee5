from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    ForeignKey,
    Identity,
    Index,
    Text,
    UniqueConstraint,
    cast,
    func,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column, relationship

from parakh.auth.models import User
from parakh.consumers.models import Consumer
from parakh.core.images import ImageErrorCode
from parakh.core.models import Base, BrandRecord, CreationTime, Record
from parakh.zones.models import Zone


class AlertStatus(StrEnum):
    NEW = "new"
    INVESTIGATING = "investigating"
    CONFIRMED = "confirmed"
    DISMISSED = "dismissed"


class CounterfeitReport(BrandRecord):
    """A consumer's report. Members see it as an alert."""

    __tablename__ = "counterfeit_reports"
    __table_args__ = (
        UniqueConstraint("brand_id", "external_id"),
        Index(None, "brand_id", "reported_at", "id", postgresql_include=["zone", "status"]),
        Index(None, "brand_id", "status", "reported_at"),
        Index(None, "brand_id", "zone", "reported_at"),
        Index(None, "brand_id", "sequence_number"),
        Index(None, "consumer_id", postgresql_where=text("consumer_id IS NOT NULL")),
        Index(None, "photo_sha256", postgresql_where=text("photo_sha256 IS NOT NULL")),
        Index(
            None, "consumer_external_id", postgresql_where=text("consumer_external_id IS NOT NULL")
        ),
    )

    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity(), doc="Order of arrival.")
    external_id: Mapped[str]
    product_sku: Mapped[str | None]
    batch: Mapped[str | None]
    shop_name: Mapped[str | None]
    description: Mapped[str]
    consumer_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("consumers.id", ondelete="SET NULL")
    )
    consumer_external_id: Mapped[str | None] = mapped_column(
        doc="Cleared once `consumer_id` is set, so deleting the consumer leaves no identifier."
    )
    lat: Mapped[float]
    lng: Mapped[float]
    city: Mapped[str | None]
    state: Mapped[str | None]
    zone: Mapped[Zone | None] = mapped_column(doc="Null outside India.")
    photo_sha256: Mapped[str | None] = mapped_column(doc="Of the original. Null without a photo.")
    photo_extension: Mapped[str | None] = mapped_column(doc="Of the original: jpg, png or webp.")
    photo_error: Mapped[ImageErrorCode | None]
    status: Mapped[AlertStatus] = mapped_column(default=AlertStatus.NEW)
    note: Mapped[str | None] = mapped_column(doc="The latest note in the history.")
    reported_at: Mapped[datetime]
    created_at: Mapped[CreationTime]

    consumer: Mapped[Consumer | None] = relationship()
    history: Mapped[list["AlertHistoryEntry"]] = relationship(
        order_by="AlertHistoryEntry.sequence_number", viewonly=True
    )


# The collation is that of `Product.sku`, so that both convert to lower case alike.
SKU_KEY = func.lower(CounterfeitReport.product_sku.collate("C"))
SEARCHED_COLUMNS = (
    CounterfeitReport.product_sku,
    CounterfeitReport.batch,
    CounterfeitReport.city,
    CounterfeitReport.state,
    CounterfeitReport.shop_name,
    CounterfeitReport.description,
)

Index("ix_counterfeit_reports_sku", CounterfeitReport.brand_id, SKU_KEY)
Index(
    "ix_counterfeit_reports_search",
    *SEARCHED_COLUMNS,
    postgresql_using="gin",
    postgresql_ops={column.key: "gin_trgm_ops" for column in SEARCHED_COLUMNS},
)

# Equal for reports by the same person. An anonymous report counts as its own reporter.
REPORTER_KEY = func.coalesce(
    cast(CounterfeitReport.consumer_id, Text),
    CounterfeitReport.consumer_external_id,
    cast(CounterfeitReport.id, Text),
)


class AlertHistoryEntry(Record):
    """A status change, a note, or both."""

    __tablename__ = "alert_history_entries"

    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    report_id: Mapped[UUID] = mapped_column(
        ForeignKey("counterfeit_reports.id", ondelete="CASCADE"), index=True
    )
    author_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    status: Mapped[AlertStatus | None] = mapped_column(doc="Null if the status did not change.")
    note: Mapped[str | None]
    created_at: Mapped[CreationTime]

    author: Mapped[User | None] = relationship(lazy="joined")

    @property
    def author_email(self) -> str | None:
        """None once the author has deleted their account."""
        return self.author.email if self.author else None


class ReadWatermark(Base):
    """A member's last "mark all read": reports up to `sequence_number` default to read."""

    __tablename__ = "alert_read_watermarks"

    member_id: Mapped[UUID] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), primary_key=True
    )
    sequence_number: Mapped[int] = mapped_column(BigInteger)


class ReadOverride(Base):
    """A member's read state for one report, which takes precedence over their watermark."""

    __tablename__ = "alert_read_overrides"

    member_id: Mapped[UUID] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), primary_key=True
    )
    report_id: Mapped[UUID] = mapped_column(
        ForeignKey("counterfeit_reports.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    is_read: Mapped[bool]
