"""Sends an export as an attachment, and records whom it reached."""

import logging
import time
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from limits import RateLimitItemPerHour
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from parakh.core.clock import get_current_time
from parakh.core.database import begin_session, get_brand_record
from parakh.core.date_range import format_date_range
from parakh.core.errors import InvalidInputError, UpstreamError
from parakh.core.exports import ExportStatus
from parakh.core.mail import Attachment, MailError, RecipientsRefusedError, send_email
from parakh.core.rate_limits import RateLimit
from parakh.reports.exports import service
from parakh.reports.exports.schemas import ExportInput, ReportEmailInput
from parakh.reports.models import ReportExport
from parakh.reports.periods import format_period

logger = logging.getLogger(__name__)

MAX_ATTACHMENT_BYTES = 10 * 1024 * 1024
RECENT_RECIPIENT_COUNT = 8
# Shared by the export and the SMTP call, because the app abandons a request after 15 seconds.
REQUEST_TIMEOUT_SECONDS = 11.0
MIN_SMTP_TIMEOUT_SECONDS = 3.0
EMAIL_RATE_LIMIT = RateLimit("report_email_limit", RateLimitItemPerHour(60))


@dataclass(frozen=True)
class Sender:
    brand_id: UUID
    brand_name: str
    email: str


def email_report(*, sender: Sender, request: ReportEmailInput) -> ReportExport:
    """Commit the export, send it, and commit the outcome. No transaction spans the SMTP call."""
    deadline = time.monotonic() + REQUEST_TIMEOUT_SECONDS
    EMAIL_RATE_LIMIT.check_capacity(sender.brand_id)
    with begin_session() as session:
        export = _prepare_export(session, brand_id=sender.brand_id, request=request)
        EMAIL_RATE_LIMIT.record_request(sender.brand_id)
    try:
        accepted = _send_export(
            export, sender=sender, recipients=request.recipients, deadline=deadline
        )
    except MailError as error:
        logger.warning("Export %s was not sent: %s", export.id, error)
        _record_delivery(export, recipients=request.recipients, accepted=[])
        is_refused = isinstance(error, RecipientsRefusedError)
        code = "recipients_refused" if is_refused else "email_failed"
        raise UpstreamError(code, str(error), export_id=export.id) from error
    return _record_delivery(export, recipients=request.recipients, accepted=accepted)


def list_recent_recipients(session: Session, *, brand_id: UUID) -> list[str]:
    deliveries = (
        select(func.unnest(ReportExport.sent_to).label("address"), ReportExport.last_sent_at)
        .where(ReportExport.brand_id == brand_id)
        .subquery()
        .columns
    )
    statement = (
        select(deliveries.address)
        .group_by(deliveries.address)
        .order_by(func.max(deliveries.last_sent_at).desc(), deliveries.address)
        .limit(RECENT_RECIPIENT_COUNT)
    )
    return list(session.scalars(statement))


def _prepare_export(session: Session, *, brand_id: UUID, request: ReportEmailInput) -> ReportExport:
    if request.export_id:
        export = service.get_ready_export(session, brand_id=brand_id, export_id=request.export_id)
        _require_matching_export(export, request)
    else:
        export = service.create_export(session, brand_id=brand_id, request=request)
    if export.status is ExportStatus.PENDING or export.stored_bytes > MAX_ATTACHMENT_BYTES:
        message = (
            f"An attachment is limited to {service.MAX_INLINE_RECORD_COUNTS[export.type]} records "
            f"and {MAX_ATTACHMENT_BYTES} bytes."
        )
        raise InvalidInputError("attachment_too_large", message, field="exportScope")
    return export


def _require_matching_export(export: ReportExport, request: ReportEmailInput) -> None:
    for name, field in ExportInput.model_fields.items():
        if name in request.model_fields_set and getattr(request, name) != getattr(export, name):
            message = f"Export {export.id} has {field.alias}={getattr(export, name)}."
            raise InvalidInputError("export_mismatch", message, field="exportId")


def _send_export(
    export: ReportExport, *, sender: Sender, recipients: Sequence[str], deadline: float
) -> list[str]:
    with service.open_export_file(export) as stream:
        attachment = Attachment(export.file_name, export.media_type, stream.read())
    date_range = export.criteria.date_range
    title = f"{export.type.capitalize()} report · {format_period(date_range)}"
    return send_email(
        recipients=recipients,
        subject=f"{sender.brand_name}: {title}",
        template_name="reports/templates/email",
        context={
            "title": title,
            "dates": format_date_range(date_range),
            "export": export,
            "sender": sender,
        },
        attachment=attachment,
        reply_to=sender.email,
        timeout_seconds=max(deadline - time.monotonic(), MIN_SMTP_TIMEOUT_SECONDS),
    )


def _record_delivery(
    export: ReportExport, *, recipients: Sequence[str], accepted: Sequence[str]
) -> ReportExport:
    with begin_session() as session:
        export = get_brand_record(
            session, ReportExport, brand_id=export.brand_id, record_id=export.id, for_update=True
        )
        export.sent_to = list(dict.fromkeys([*export.sent_to, *accepted]))
        export.unsent_to = [address for address in recipients if address not in accepted]
        if accepted:
            export.last_sent_at = get_current_time()
    return export
