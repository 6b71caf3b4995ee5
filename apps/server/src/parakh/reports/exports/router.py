from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends
from fastapi.responses import StreamingResponse

from parakh.auth.dependencies import BearerToken
from parakh.core.csv_export import CSV_MEDIA_TYPE
from parakh.core.database import DatabaseSession, begin_session, get_brand_record
from parakh.core.downloads import create_file_response, describe_file_response
from parakh.core.exports import ExportStatus
from parakh.core.jobs import enqueue_job
from parakh.core.pagination import Page, PageQuery
from parakh.core.pdf import PDF_MEDIA_TYPE
from parakh.members.dependencies import CurrentMember
from parakh.members.service import authenticate_member
from parakh.reports.exports import emailing, service
from parakh.reports.exports.schemas import (
    ExportInput,
    RecentRecipients,
    ReportEmailInput,
    ReportExportResponse,
)
from parakh.reports.models import ReportExport
from parakh.reports.tasks import build_report_export

router = APIRouter()


def _authenticate_sender(token: BearerToken) -> emailing.Sender:
    # `CurrentMember` would reserve a database connection for as long as the SMTP server takes.
    with begin_session() as session:
        member = authenticate_member(session, token=token)
        return emailing.Sender(member.brand_id, member.brand.name, member.email)


@router.post("/reports/exports", status_code=201)
def create_report_export(
    body: ExportInput, member: CurrentMember, session: DatabaseSession
) -> ReportExportResponse:
    """Store a snapshot. A large records CSV is `pending` until the worker has written it."""
    export = service.create_export(session, brand_id=member.brand_id, request=body)
    if export.status is ExportStatus.PENDING:
        enqueue_job(session, build_report_export, export.id)
    return ReportExportResponse.model_validate(export)


@router.get("/reports/exports")
def list_report_exports(
    member: CurrentMember, page: PageQuery, session: DatabaseSession
) -> Page[ReportExportResponse]:
    return service.list_exports(session, brand_id=member.brand_id, page=page)


@router.get("/reports/exports/{export_id}")
def get_report_export(
    export_id: UUID, member: CurrentMember, session: DatabaseSession
) -> ReportExportResponse:
    export = get_brand_record(session, ReportExport, brand_id=member.brand_id, record_id=export_id)
    return ReportExportResponse.model_validate(export)


@router.get(
    "/reports/exports/{export_id}/file", **describe_file_response(PDF_MEDIA_TYPE, CSV_MEDIA_TYPE)
)
def download_report_export(
    export_id: UUID, member: CurrentMember, session: DatabaseSession
) -> StreamingResponse:
    export = service.get_ready_export(session, brand_id=member.brand_id, export_id=export_id)
    return create_file_response(
        service.open_export_file(export), media_type=export.media_type, file_name=export.file_name
    )


@router.get(
    "/reports/exports/{export_id}/html",
    response_class=StreamingResponse,
    responses={200: {"content": {"text/html": {"schema": {"type": "string"}}}}},
)
def get_report_export_html(
    export_id: UUID, member: CurrentMember, session: DatabaseSession
) -> StreamingResponse:
    """Return the self-contained HTML of a PDF export, for the phone to print."""
    export = service.get_ready_export(session, brand_id=member.brand_id, export_id=export_id)
    return create_file_response(service.open_export_html(export), media_type="text/html")


@router.post("/reports/email")
def email_report(
    body: ReportEmailInput, sender: Annotated[emailing.Sender, Depends(_authenticate_sender)]
) -> ReportExportResponse:
    """Send an export. If no address accepts it, the 502 names the kept export in `exportId`."""
    return ReportExportResponse.model_validate(emailing.email_report(sender=sender, request=body))


@router.get("/reports/recipients")
def list_recent_recipients(member: CurrentMember, session: DatabaseSession) -> RecentRecipients:
    """List the addresses that the brand's reports reached most recently."""
    addresses = emailing.list_recent_recipients(session, brand_id=member.brand_id)
    return RecentRecipients(items=addresses)
