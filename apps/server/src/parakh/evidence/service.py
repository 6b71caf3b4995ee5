"""Requests for evidence packs, and how long a pack is kept."""

from uuid import UUID

from sqlalchemy import ColumnElement, any_, delete, func, or_, select
from sqlalchemy.orm import Session

from parakh.alerts.filters import AlertFilter, build_alert_condition, match_alert_ids
from parakh.alerts.models import CounterfeitReport
from parakh.consumers.models import Consumer
from parakh.core.clock import get_current_time
from parakh.core.errors import ConflictError, ForbiddenError, NotFoundError
from parakh.core.exports import ExportStatus
from parakh.core.storage import delete_objects_after_commit
from parakh.evidence.models import MAX_REPORT_COUNT, RETENTION_INTERVAL, EvidenceExport
from parakh.evidence.schemas import EvidenceSelectionResponse
from parakh.members.models import Member, Role


def select_reports(
    session: Session, *, report_ids: list[UUID], alert_filter: AlertFilter
) -> EvidenceSelectionResponse:
    alert_ids = _filter_report_ids(session, report_ids, alert_filter)
    return EvidenceSelectionResponse(
        report_count=len(alert_ids),
        max_report_count=MAX_REPORT_COUNT,
        alert_ids=alert_ids if len(alert_ids) <= MAX_REPORT_COUNT else [],
    )


def create_export(
    session: Session, *, requester: Member, alert_ids: list[UUID], include_reporter_details: bool
) -> EvidenceExport:
    found_ids = _filter_report_ids(session, alert_ids, AlertFilter(brand_id=requester.brand_id))
    if missing_ids := set(alert_ids).difference(found_ids):
        raise NotFoundError(CounterfeitReport.__name__, min(missing_ids))
    export = EvidenceExport(
        brand_id=requester.brand_id,
        alert_ids=found_ids,
        include_reporter_details=include_reporter_details,
        requester_email=requester.email,
    )
    session.add(export)
    session.flush()
    return export


def get_export(session: Session, *, brand_id: UUID, export_id: UUID) -> EvidenceExport:
    """An obsolete export is gone at once, without waiting for `delete_obsolete_exports`."""
    export = session.scalar(
        select(EvidenceExport).where(
            EvidenceExport.id == export_id,
            EvidenceExport.brand_id == brand_id,
            ~_build_obsolete_condition(),
        )
    )
    if export is None:
        raise NotFoundError(EvidenceExport.__name__, export_id)
    return export


def get_downloadable_export(session: Session, *, member: Member, export_id: UUID) -> EvidenceExport:
    export = get_export(session, brand_id=member.brand_id, export_id=export_id)
    if export.include_reporter_details and member.role != Role.ADMIN:
        message = "Only an admin can download a pack that has includeReporterDetails."
        raise ForbiddenError("admin_required", message)
    if export.status != ExportStatus.READY:
        message = f"EvidenceExport {export.id} has status {export.status}."
        raise ConflictError("evidence_not_ready", message)
    return export


def delete_obsolete_exports(session: Session) -> None:
    statement = delete(EvidenceExport).where(_build_obsolete_condition())
    for export in session.scalars(statement.returning(EvidenceExport)):
        delete_objects_after_commit(session, export.storage_path)


def _build_obsolete_condition() -> ColumnElement[bool]:
    """Match an export that has expired, or that holds the details of a deleted consumer."""
    remaining_consumer_count = (
        select(func.count(Consumer.id))
        .where(Consumer.id == any_(EvidenceExport.consumer_ids))
        .scalar_subquery()
    )
    return or_(
        EvidenceExport.created_at <= get_current_time() - RETENTION_INTERVAL,
        remaining_consumer_count < func.cardinality(EvidenceExport.consumer_ids),
    )


def _filter_report_ids(
    session: Session, report_ids: list[UUID], alert_filter: AlertFilter
) -> list[UUID]:
    conditions = (match_alert_ids(report_ids), build_alert_condition(alert_filter))
    return list(session.scalars(select(CounterfeitReport.id).where(*conditions)))
