from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, Index, Uuid
from sqlalchemy.orm import Mapped, mapped_column, relationship

from parakh.brands.models import Brand
from parakh.core.clock import to_india_date
from parakh.core.exports import ExportRecord
from parakh.core.models import CreationTime
from parakh.core.storage import build_storage_path

MAX_REPORT_COUNT = 200
RETENTION_INTERVAL = timedelta(hours=24)


class EvidenceExport(ExportRecord):
    """A request for an evidence pack and, once the worker has built it, the stored ZIP."""

    __tablename__ = "evidence_exports"
    __table_args__ = (Index(None, "brand_id"),)

    alert_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    include_reporter_details: Mapped[bool]
    requester_email: Mapped[str]
    created_at: Mapped[CreationTime]

    size_bytes: Mapped[int | None] = mapped_column(BigInteger)
    consumer_ids: Mapped[list[UUID]] = mapped_column(
        ARRAY(Uuid), default=list, doc="The consumers whose details the ZIP holds."
    )

    brand: Mapped[Brand] = relationship()

    @property
    def report_count(self) -> int:
        return len(self.alert_ids)

    @property
    def expires_at(self) -> datetime:
        return self.created_at + RETENTION_INTERVAL

    @property
    def file_name(self) -> str:
        return f"parakh-evidence-{to_india_date(self.created_at)}-{self.id.hex[:8]}.zip"

    @property
    def storage_path(self) -> str:
        return build_storage_path(self.brand_id, "evidence", self.id)
