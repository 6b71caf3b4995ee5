from collections import Counter
from datetime import timedelta
from uuid import UUID

from sqlalchemy import DateTime, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from parakh.alerts.filters import AlertFilter, build_alert_condition
from parakh.alerts.models import CounterfeitReport
from parakh.alerts.read_state import count_unread_alerts, find_latest_unread_time
from parakh.core.date_range import DateRange, get_recent_days
from parakh.dashboard.schemas import DashboardResponse, EndingOffers
from parakh.files.models import ProductFile
from parakh.files.schemas import ProductFileResponse
from parakh.members.models import Member
from parakh.offers.queries import get_live_offer_stats
from parakh.zones.models import Zone
from parakh.zones.schemas import describe_zone_risks

RECENT_DAY_COUNT = 30


def get_dashboard(session: Session, *, member: Member) -> DashboardResponse:
    brand_id = member.brand_id
    recent_days = get_recent_days(RECENT_DAY_COUNT)
    shift = timedelta(days=RECENT_DAY_COUNT)
    previous_days = DateRange(recent_days.first_day - shift, recent_days.last_day - shift)
    daily_counts, zone_counts = _count_alerts_by_day_and_zone(session, brand_id, recent_days)
    unread_count = count_unread_alerts(session, member=member)
    offers = get_live_offer_stats(session, brand_id=brand_id)

    return DashboardResponse(
        recent_from=recent_days.first_day,
        recent_to=recent_days.last_day,
        recent_alert_count=sum(daily_counts),
        previous_alert_count=_count_alerts(session, brand_id, previous_days),
        daily_alert_counts=daily_counts,
        zones=describe_zone_risks(zone_counts),
        unread_alert_count=unread_count,
        latest_unread_at=find_latest_unread_time(session, member=member) if unread_count else None,
        active_offer_count=offers.live_count,
        ending_offers=(
            EndingOffers(ends_at=offers.soonest_end, offer_count=offers.ending_count)
            if offers.soonest_end
            else None
        ),
        last_upload=_find_last_upload(session, brand_id),
    )


def _count_alerts(session: Session, brand_id: UUID, date_range: DateRange) -> int:
    condition = build_alert_condition(AlertFilter(brand_id=brand_id, date_range=date_range))
    return session.execute(select(func.count()).where(condition)).scalar_one()


def _count_alerts_by_day_and_zone(
    session: Session, brand_id: UUID, date_range: DateRange
) -> tuple[list[int], Counter[Zone | None]]:
    midnights = [date_range.start_time + timedelta(days=day) for day in range(date_range.day_count)]
    day_number = func.width_bucket(
        CounterfeitReport.reported_at, literal(midnights, ARRAY(DateTime(timezone=True)))
    ).label("day_number")
    rows = session.execute(
        select(day_number, CounterfeitReport.zone, func.count())
        .where(build_alert_condition(AlertFilter(brand_id=brand_id, date_range=date_range)))
        .group_by(day_number, CounterfeitReport.zone)
    )

    daily_counts = [0] * date_range.day_count
    zone_counts: Counter[Zone | None] = Counter()
    for number, zone, count in rows:
        daily_counts[number - 1] += count
        zone_counts[zone] += count
    return daily_counts, zone_counts


def _find_last_upload(session: Session, brand_id: UUID) -> ProductFileResponse | None:
    file = session.scalar(
        select(ProductFile)
        .where(ProductFile.brand_id == brand_id)
        .order_by(ProductFile.uploaded_at.desc(), ProductFile.id.desc())
        .limit(1)
    )
    return ProductFileResponse.model_validate(file) if file else None
