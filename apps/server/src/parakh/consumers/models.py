from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, SmallInteger, Text, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from parakh.core.models import BrandRecord, CreationTime, Record
from parakh.zones.models import Zone


class ConsumerSource(StrEnum):
    CONSUMER_APP = "consumerApp"
    MANUAL = "manual"


def _compute_month_day(column_name: str) -> Computed:
    expression = f"extract(month FROM {column_name}) * 100 + extract(day FROM {column_name})"
    return Computed(expression, persisted=True)


class Consumer(BrandRecord):
    __tablename__ = "consumers"
    __table_args__ = (
        UniqueConstraint("brand_id", "external_id"),
        # Not unique: the consumer service may send a family that shares a phone or an address.
        Index(None, "brand_id", "email"),
        Index(None, "brand_id", "phone"),
        Index(None, "brand_id", "name_key", "id"),
        Index(None, "brand_id", "birthday_key", "name_key", "id"),
        Index(None, "brand_id", "anniversary_key", "name_key", "id"),
        Index(
            "ix_consumers_search_ngrams",
            text("get_search_ngrams(brand_id, search_text)"),
            postgresql_using="gin",
            # Every search would have to read the whole list of pending entries.
            postgresql_with={"fastupdate": "off"},
        ),
    )

    external_id: Mapped[str | None]
    name: Mapped[str]
    email: Mapped[str | None]
    phone: Mapped[str | None]
    city: Mapped[str | None]
    state: Mapped[str | None]
    zone: Mapped[Zone | None]
    birthday: Mapped[date | None]
    anniversary: Mapped[date | None]
    consent: Mapped[bool] = mapped_column(default=False)
    # Copied from the latest `ConsentChange`, so that a list needs no join.
    consent_changed_at: Mapped[datetime | None]
    consent_source: Mapped[ConsumerSource | None]
    source: Mapped[ConsumerSource]
    created_at: Mapped[CreationTime]

    # Under the C collation, one index serves both the sort order and a prefix match.
    name_key: Mapped[str] = mapped_column(
        Text(collation="C"), Computed("lower(name)", persisted=True)
    )
    search_text: Mapped[str] = mapped_column(
        Computed(
            "lower(name || chr(10) || coalesce(email, '') || chr(10)"
            " || coalesce(phone, '') || chr(10) || coalesce(city, ''))",
            persisted=True,
        )
    )
    # The month and the day as one number: 229 is 29 February.
    birthday_key: Mapped[int | None] = mapped_column(SmallInteger, _compute_month_day("birthday"))
    anniversary_key: Mapped[int | None] = mapped_column(
        SmallInteger, _compute_month_day("anniversary")
    )


class ConsentChange(Record):
    __tablename__ = "consent_changes"

    consumer_id: Mapped[UUID] = mapped_column(
        ForeignKey("consumers.id", ondelete="CASCADE"), index=True
    )
    consent: Mapped[bool]
    source: Mapped[ConsumerSource]
    changed_at: Mapped[datetime]
