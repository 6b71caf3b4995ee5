"""Alerts as a member sees and changes them."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import Select, insert, select, update
from sqlalchemy.orm import Session, joinedload

from parakh.alerts.filters import match_alert_ids
from parakh.alerts.models import AlertHistoryEntry, AlertStatus, CounterfeitReport
from parakh.alerts.read_state import build_read_expression
from parakh.alerts.schemas import (
    AlertDetailResponse,
    AlertHistoryEntryResponse,
    AlertResponse,
    StoredAlertFields,
)
from parakh.core.errors import NotFoundError
from parakh.core.events import EventType, publish_event
from parakh.core.pagination import Page, PageRequest, fetch_page
from parakh.files import catalog
from parakh.members.models import Member


def fetch_alert_page(
    session: Session, statement: Select[CounterfeitReport], *, member: Member, page: PageRequest
) -> Page[AlertResponse]:
    """Return one page of `statement`, newest first."""
    reports = fetch_page(
        session,
        statement,
        page=page,
        order_by=[CounterfeitReport.reported_at, CounterfeitReport.id],
        descending=True,
        create_item=lambda report: report,
    )
    items = describe_alerts(session, reports.items, member=member)
    return Page(items=items, next_cursor=reports.next_cursor)


def describe_alerts(
    session: Session, reports: Sequence[CounterfeitReport], *, member: Member
) -> list[AlertResponse]:
    # Names are looked up on each read, so they follow uploads and deletions of files.
    skus = {report.product_sku for report in reports if report.product_sku}
    product_names = catalog.find_product_names(session, brand_id=member.brand_id, skus=skus)
    read_ids = set(
        session.scalars(
            select(CounterfeitReport.id)
            .where(match_alert_ids(report.id for report in reports))
            .where(build_read_expression(member))
        )
    )
    return [
        AlertResponse(
            **dict(StoredAlertFields.model_validate(report)),
            product_name=product_names.get(report.product_sku or ""),
            photo_url=report.photo_sha256 and f"/alerts/{report.id}/photo",
            thumbnail_url=report.photo_sha256 and f"/alerts/{report.id}/thumbnail",
            read=report.id in read_ids,
        )
        for report in reports
    ]


def get_alert_detail(session: Session, *, member: Member, alert_id: UUID) -> AlertDetailResponse:
    report = session.scalar(
        select(CounterfeitReport)
        .where(CounterfeitReport.id == alert_id, CounterfeitReport.brand_id == member.brand_id)
        .options(joinedload(CounterfeitReport.consumer))
        .execution_options(populate_existing=True)
    )
    if report is None:
        raise NotFoundError(CounterfeitReport.__name__, alert_id)
    [alert] = describe_alerts(session, [report], member=member)
    return AlertDetailResponse(
        **dict(alert),
        consumer_name=report.consumer.name if report.consumer else None,
        history=[AlertHistoryEntryResponse.model_validate(entry) for entry in report.history],
    )


def update_alerts(
    session: Session,
    *,
    author: Member,
    alert_ids: Collection[UUID],
    status: AlertStatus | None = None,
    note: str | None = None,
) -> int:
    """Set `status` and add `note` on the author's brand's alerts. Return the number changed.

    An alert that already has `status` gets a history entry only if there is a `note`.
    """
    is_selected = match_alert_ids(alert_ids)
    rows = session.execute(
        select(CounterfeitReport.id, CounterfeitReport.status)
        .where(CounterfeitReport.brand_id == author.brand_id, is_selected)
        .order_by(CounterfeitReport.id)
        .with_for_update(key_share=True)
    )
    new_statuses = {
        alert_id: None if status == current_status else status for alert_id, current_status in rows
    }
    entries = [
        {"report_id": alert_id, "author_id": author.auth_user_id, "status": change, "note": note}
        for alert_id, change in new_statuses.items()
        if change or note
    ]
    if not entries:
        return 0

    session.execute(insert(AlertHistoryEntry), entries)
    session.execute(
        update(CounterfeitReport)
        .where(CounterfeitReport.brand_id == author.brand_id, is_selected)
        .values(status=status or CounterfeitReport.status, note=note or CounterfeitReport.note)
    )
    # An event makes the app refetch all of its alerts, so one is enough for the whole batch.
    publish_event(
        session, EventType.ALERT_UPDATED, brand_id=author.brand_id, record_id=min(new_statuses)
    )
    return len(entries)
