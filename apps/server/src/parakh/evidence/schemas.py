from datetime import datetime
from uuid import UUID

from pydantic import Field

from parakh.core.exports import ExportStatus
from parakh.core.schemas import RequestSchema, Schema
from parakh.evidence.models import MAX_REPORT_COUNT


class EvidenceExportInput(RequestSchema):
    alert_ids: list[UUID] = Field(min_length=1, max_length=MAX_REPORT_COUNT)
    include_reporter_details: bool = Field(
        False, strict=True, description="Adds names, contact details and the original photos."
    )


class EvidenceExportResponse(Schema):
    id: UUID
    status: ExportStatus
    report_count: int
    include_reporter_details: bool
    file_name: str
    size_bytes: int | None = Field(description="Null until the pack is ready.")
    created_at: datetime
    expires_at: datetime


class EvidenceSelectionResponse(Schema):
    report_count: int
    max_report_count: int = Field(description="The most reports that a pack holds.")
    alert_ids: list[UUID] = Field(description="Empty when reportCount exceeds maxReportCount.")
