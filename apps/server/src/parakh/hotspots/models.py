from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from parakh.core.models import Base


class NotifiedReport(Base):
    """A report that was in a hotspot when members were told that the hotspot is rising.

    Hotspots are computed on demand and their ids change, so notices are remembered by report.
    """

    __tablename__ = "hotspot_notified_reports"

    report_id: Mapped[UUID] = mapped_column(
        ForeignKey("counterfeit_reports.id", ondelete="CASCADE"), primary_key=True
    )
    notified_at: Mapped[datetime]
