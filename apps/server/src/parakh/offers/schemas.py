from datetime import datetime
from uuid import UUID

from pydantic import Field, ValidationInfo, computed_field, field_validator

from parakh.core.schemas import Instant, RequestSchema, Schema
from parakh.offers.models import OfferStatus
from parakh.zones.models import Zone


class OfferInput(RequestSchema):
    title: str = Field(min_length=1, max_length=60)
    description: str = Field(min_length=1, max_length=500)
    discount_text: str = Field(min_length=1, max_length=30)
    starts_at: Instant
    ends_at: Instant
    zones: list[Zone] = Field(default_factory=list, description="Empty means all zones.")
    image_id: UUID | None = Field(None, description="From POST /offer-images.")

    @field_validator("ends_at")
    @classmethod
    def require_end_after_start(cls, ends_at: datetime, info: ValidationInfo) -> datetime:
        if "starts_at" in info.data and ends_at <= info.data["starts_at"]:
            raise ValueError("endsAt must be later than startsAt")
        return ends_at

    @field_validator("zones")
    @classmethod
    def normalize_zones(cls, zones: list[Zone]) -> list[Zone]:
        return [zone for zone in Zone if zone in zones]


class NewOfferInput(OfferInput):
    client_id: str | None = Field(
        None,
        min_length=1,
        max_length=100,
        description="Makes a retry safe: a repeated value updates the offer that it created.",
    )


class OfferContent(Schema):
    """The fields that both members and consumers see."""

    id: UUID
    title: str
    description: str
    discount_text: str
    starts_at: datetime
    ends_at: datetime
    zones: list[Zone]
    status: OfferStatus


class OfferResponse(OfferContent):
    brand_id: UUID
    image_id: UUID | None
    published_at: datetime | None
    withdrawn_at: datetime | None
    created_at: datetime

    @computed_field(description="A path on this API, which needs a member's token.")
    def image_url(self) -> str | None:
        return f"/offer-images/{self.image_id}" if self.image_id else None


class FeedOffer(OfferContent):
    image_url: str | None = Field(None, description="Needs no key while the offer is live.")


class OfferImageResponse(Schema):
    id: UUID


class OfferSummary(Schema):
    live_count: int
    scheduled_count: int
    draft_count: int
    seconds_until_next_change: float | None = Field(
        description="Until an offer starts or ends. A duration, as a phone's clock may be wrong."
    )
