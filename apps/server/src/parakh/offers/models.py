from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    DateTime,
    ForeignKey,
    Index,
    Text,
    UniqueConstraint,
    bindparam,
    case,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, column_property, mapped_column

from parakh.core.clock import get_current_time
from parakh.core.models import BrandRecord, CreationTime

# Evaluated at each execution, so that a status never waits for a job.
_NOW = bindparam(None, callable_=get_current_time, type_=DateTime(timezone=True))


class OfferStatus(StrEnum):
    DRAFT = "draft"
    SCHEDULED = "scheduled"
    LIVE = "live"
    EXPIRED = "expired"
    WITHDRAWN = "withdrawn"


class OfferImage(BrandRecord):
    """An immutable uploaded image, which any number of the brand's offers may show."""

    __tablename__ = "offer_images"
    __table_args__ = (Index(None, "brand_id"),)

    created_at: Mapped[CreationTime]


class Offer(BrandRecord):
    __tablename__ = "offers"
    __table_args__ = (
        CheckConstraint("ends_at > starts_at", name="ends_after_start"),
        UniqueConstraint("brand_id", "client_id"),
        Index(None, "brand_id", "ends_at"),
    )

    client_id: Mapped[str | None]
    title: Mapped[str]
    description: Mapped[str]
    discount_text: Mapped[str]
    image_id: Mapped[UUID | None] = mapped_column(
        # Deferred, because deleting a brand cascades to images and offers in either order.
        ForeignKey("offer_images.id", deferrable=True, initially="DEFERRED"),
        index=True,
    )
    # Values of `Zone`; empty means all zones.
    zones: Mapped[list[str]] = mapped_column(ARRAY(Text))
    starts_at: Mapped[datetime] = mapped_column()
    ends_at: Mapped[datetime] = mapped_column()
    published_at: Mapped[datetime | None] = mapped_column()
    withdrawn_at: Mapped[datetime | None] = mapped_column()
    created_at: Mapped[CreationTime]

    # A value of `OfferStatus`.
    status: Mapped[str] = column_property(
        case(
            (withdrawn_at.is_not(None), OfferStatus.WITHDRAWN.value),
            (published_at.is_(None), OfferStatus.DRAFT.value),
            (ends_at <= _NOW, OfferStatus.EXPIRED.value),
            (starts_at <= _NOW, OfferStatus.LIVE.value),
            else_=OfferStatus.SCHEDULED.value,
        )
    )
