from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import StreamingResponse

from parakh.alerts.filters import AlertFilter
from parakh.alerts.models import AlertStatus
from parakh.core.database import DatabaseSession
from parakh.core.date_range import DateRange, DateRangeQuery
from parakh.core.downloads import create_file_response, describe_file_response
from parakh.core.jobs import enqueue_job
from parakh.core.schemas import CalendarDate
from parakh.core.storage import open_object
from parakh.evidence import service
from parakh.evidence.schemas import (
    EvidenceExportInput,
    EvidenceExportResponse,
    EvidenceSelectionResponse,
)
from parakh.evidence.tasks import build_evidence_export
from parakh.hotspots.lookup import list_report_ids
from parakh.members.dependencies import CurrentAdmin, CurrentMember

ZIP_MEDIA_TYPE = "application/zip"

router = APIRouter(tags=["evidence"])


@router.post("/evidence-exports", status_code=201)
def create_evidence_export(
    body: EvidenceExportInput, admin: CurrentAdmin, session: DatabaseSession
) -> EvidenceExportResponse:
    export = service.create_export(
        session,
        requester=admin,
        alert_ids=body.alert_ids,
        include_reporter_details=body.include_reporter_details,
    )
    enqueue_job(session, build_evidence_export, export.id)
    return EvidenceExportResponse.model_validate(export)


@router.get("/evidence-exports/{evidence_export_id}")
def get_evidence_export(
    evidence_export_id: UUID, member: CurrentMember, session: DatabaseSession
) -> EvidenceExportResponse:
    export = service.get_export(session, brand_id=member.brand_id, export_id=evidence_export_id)
    return EvidenceExportResponse.model_validate(export)


@router.get("/evidence-exports/{evidence_export_id}/file", **describe_file_response(ZIP_MEDIA_TYPE))
def download_evidence_export(
    evidence_export_id: UUID, member: CurrentMember, session: DatabaseSession
) -> StreamingResponse:
    """A pack with reporter details is for admins only."""
    export = service.get_downloadable_export(session, member=member, export_id=evidence_export_id)
    return create_file_response(
        open_object(export.storage_path), media_type=ZIP_MEDIA_TYPE, file_name=export.file_name
    )


@router.get("/hotspots/{hotspot_id}/evidence-selection", tags=["hotspots"])
def select_hotspot_evidence(
    hotspot_id: UUID,
    member: CurrentMember,
    period: DateRangeQuery,
    session: DatabaseSession,
    first_day: Annotated[CalendarDate | None, Query(alias="reportedFrom")] = None,
    last_day: Annotated[CalendarDate | None, Query(alias="reportedTo")] = None,
    status: AlertStatus | None = None,
) -> EvidenceSelectionResponse:
    """Narrow a hotspot's reports for a pack. Only `from` and `to` define the hotspot itself."""
    report_ids = list_report_ids(
        session, brand_id=member.brand_id, hotspot_id=hotspot_id, period=period
    )
    alert_filter = AlertFilter(
        brand_id=member.brand_id,
        date_range=DateRange(first_day or period.first_day, last_day or period.last_day),
        statuses=[status] if status else [],
    )
    return service.select_reports(session, report_ids=report_ids, alert_filter=alert_filter)
