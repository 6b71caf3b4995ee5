from datetime import date, datetime

from pydantic import Field

from parakh.core.schemas import Schema
from parakh.files.schemas import ProductFileResponse
from parakh.zones.schemas import ZoneRiskResponse


class EndingOffers(Schema):
    """The live offers that end soonest, all on one day in India."""

    ends_at: datetime
    offer_count: int


class DashboardResponse(Schema):
    recent_from: date = Field(description="The first of the 30 days that end today.")
    recent_to: date
    recent_alert_count: int = Field(description="Includes dismissed and outside-India reports.")
    previous_alert_count: int = Field(description="The count for the 30 days before `recentFrom`.")
    daily_alert_counts: list[int] = Field(description="One count a day, oldest first.")
    zones: list[ZoneRiskResponse]
    unread_alert_count: int = Field(description="For the calling member. Stops at 1,000.")
    latest_unread_at: datetime | None
    active_offer_count: int
    ending_offers: EndingOffers | None
    last_upload: ProductFileResponse | None
