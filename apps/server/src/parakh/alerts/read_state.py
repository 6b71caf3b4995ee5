"""Which alerts each member has read.

A watermark plus overrides, so that neither a new report nor "mark all read" writes a row for
each report and member.
"""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Subquery, delete, func, select, union_all
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from parakh.alerts.filters import match_alert_ids
from parakh.alerts.models import CounterfeitReport, ReadOverride, ReadWatermark
from parakh.members.models import Member

# The app shows this count as "999+".
MAX_UNREAD_COUNT = 1000


def build_read_expression(member: Member) -> ColumnElement[bool]:
    """Return whether `member` has read the `CounterfeitReport` of the enclosing statement."""
    return func.coalesce(
        _select_override(member).scalar_subquery(),
        CounterfeitReport.sequence_number <= _select_watermark(member),
    )


def build_unread_condition(session: Session, *, member: Member) -> ColumnElement[bool]:
    # Searching the feed for a few unread alerts would read all of it, so those are named by id.
    unread_ids = session.scalars(select(_select_unread_ids(member))).all()
    if len(unread_ids) < MAX_UNREAD_COUNT:
        return match_alert_ids(unread_ids)
    return ~build_read_expression(member)


def count_unread_alerts(session: Session, *, member: Member) -> int:
    """Count the member's unread alerts, up to `MAX_UNREAD_COUNT`."""
    statement = select(func.count()).select_from(_select_unread_ids(member))
    return session.execute(statement).scalar_one()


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


def _select_watermark(member: Member) -> ColumnElement[int]:
    watermark = select(ReadWatermark.sequence_number).where(ReadWatermark.member_id == member.id)
    return func.coalesce(watermark.scalar_subquery(), 0)


def _select_override(member: Member) -> Select[bool]:
    return select(ReadOverride.is_read).where(
        ReadOverride.member_id == member.id, ReadOverride.report_id == CounterfeitReport.id
    )


def _select_unread_ids(member: Member) -> Subquery:
    """Select up to `MAX_UNREAD_COUNT` ids, reading no report below the watermark."""
    never_opened = (
        select(CounterfeitReport.id)
        .where(
            CounterfeitReport.brand_id == member.brand_id,
            CounterfeitReport.sequence_number > _select_watermark(member),
            ~_select_override(member).exists(),
        )
        .order_by(CounterfeitReport.sequence_number.desc())
        .limit(MAX_UNREAD_COUNT)
    )
    marked_unread = select(ReadOverride.report_id).where(
        ReadOverride.member_id == member.id, ~ReadOverride.is_read
    )
    return union_all(never_opened, marked_unread).limit(MAX_UNREAD_COUNT).subquery()
