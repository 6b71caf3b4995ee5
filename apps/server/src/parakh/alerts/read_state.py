"""Which alerts each member has read.

A watermark plus overrides, so that neither a new report nor "mark all read" writes a row for
each report and member.
"""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, any_, delete, exists, func, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from parakh.alerts.models import CounterfeitReport, ReadOverride, ReadWatermark
from parakh.members.models import Member

# The app shows this count as "999+".
MAX_UNREAD_COUNT = 1000


def build_unread_condition(session: Session, *, member: Member) -> ColumnElement[bool]:
    # A literal watermark lets the planner choose between the feed's and the sequence's index.
    watermark = session.get(ReadWatermark, member.id)
    marked_unread = select(ReadOverride.report_id).where(
        ReadOverride.member_id == member.id, ~ReadOverride.is_read
    )
    return and_(
        or_(
            CounterfeitReport.sequence_number > (watermark.sequence_number if watermark else 0),
            CounterfeitReport.id == any_(func.array(marked_unread.scalar_subquery())),
        ),
        ~exists().where(
            ReadOverride.member_id == member.id,
            ReadOverride.report_id == CounterfeitReport.id,
            ReadOverride.is_read,
        ),
    )


def count_unread_alerts(session: Session, *, member: Member) -> int:
    """Count the member's unread alerts, up to `MAX_UNREAD_COUNT`."""
    unread = (
        select(CounterfeitReport.id)
        .where(CounterfeitReport.brand_id == member.brand_id)
        .where(build_unread_condition(session, member=member))
        .limit(MAX_UNREAD_COUNT)
    )
    return session.execute(select(func.count()).select_from(unread.subquery())).scalar_one()


def find_latest_unread_time(session: Session, *, member: Member) -> datetime | None:
    """Return the greatest `reported_at` among the member's unread alerts."""
    return session.scalar(
        select(CounterfeitReport.reported_at)
        .where(CounterfeitReport.brand_id == member.brand_id)
        .where(build_unread_condition(session, member=member))
        .order_by(CounterfeitReport.reported_at.desc())
        .limit(1)
    )


def set_read_state(session: Session, *, member: Member, alert_id: UUID, is_read: bool) -> None:
    session.execute(
        insert(ReadOverride)
        .values(member_id=member.id, report_id=alert_id, is_read=is_read)
        .on_conflict_do_update(
            index_elements=[ReadOverride.member_id, ReadOverride.report_id],
            set_={ReadOverride.is_read: is_read},
        )
    )


def mark_all_read(session: Session, *, member: Member) -> None:
    latest = (
        select(func.coalesce(func.max(CounterfeitReport.sequence_number), 0))
        .where(CounterfeitReport.brand_id == member.brand_id)
        .scalar_subquery()
    )
    session.execute(
        insert(ReadWatermark)
        .values(member_id=member.id, sequence_number=latest)
        .on_conflict_do_update(
            index_elements=[ReadWatermark.member_id], set_={ReadWatermark.sequence_number: latest}
        )
    )
    session.execute(delete(ReadOverride).where(ReadOverride.member_id == member.id))
