from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, field_validator, model_validator

from parakh.core.exports import ExportStatus
from parakh.core.schemas import CalendarDate, EmailAddress, RequestSchema, Schema
from parakh.reports.criteria import ReportType
from parakh.reports.models import ExportFormat, ExportScope
from parakh.reports.schemas import DatedSchema

MAX_RECIPIENT_COUNT = 10


class ExportInput(RequestSchema):
    type: ReportType
    first_day: CalendarDate = Field(alias="from")
    last_day: CalendarDate = Field(alias="to")
    format: ExportFormat = ExportFormat.PDF
    export_scope: ExportScope = ExportScope.SUMMARY
    hide_dismissed: bool = Field(False, description="Has no effect on a sales report.")

    @model_validator(mode="after")
    def clear_filter_of_sales_report(self) -> Self:
        if self.hide_dismissed and self.type is ReportType.SALES:
            self.hide_dismissed = False
        return self


class ReportEmailInput(ExportInput):
    recipients: list[EmailAddress] = Field(min_length=1, max_length=MAX_RECIPIENT_COUNT)
    export_id: UUID | None = Field(None, description="Sends this stored export, not a new one.")

    @field_validator("recipients")
    @classmethod
    def remove_duplicates(cls, recipients: list[str]) -> list[str]:
        return list(dict.fromkeys(recipients))


class ReportExportResponse(DatedSchema):
    id: UUID
    brand_id: UUID
    type: ReportType
    format: ExportFormat
    export_scope: ExportScope
    hide_dismissed: bool
    status: ExportStatus = Field(description="Only a large records CSV starts as `pending`.")
    file_name: str
    sent_to: list[str] = Field(description="Every address that the SMTP server has accepted.")
    unsent_to: list[str] = Field(description="The addresses that the latest email did not reach.")
    created_at: datetime


class RecentRecipients(Schema):
    items: list[str]
