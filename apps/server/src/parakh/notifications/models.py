"""The outbox. A row exists only until its notification has been delivered."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from parakh.core.models import Base, BrandRecord, CreationTime, Record


class NotificationKind(StrEnum):
    ALERT = "alert"
    HOTSPOT = "hotspot"


class NotificationContent:
    kind: Mapped[NotificationKind]
    target_id: Mapped[str] = mapped_column(doc="The alert or hotspot that a tap opens.")
    title: Mapped[str]
    body: Mapped[str]
    created_at: Mapped[CreationTime]


class Notification(NotificationContent, BrandRecord):
    """A notification for a whole brand, not yet copied to its members."""

    __tablename__ = "notifications"
    __table_args__ = (Index(None, "brand_id"),)


class Delivery(NotificationContent, Record):
    """A notification that has not yet reached one member."""

    __tablename__ = "notification_deliveries"
    __table_args__ = (Index(None, "member_id", "created_at"),)

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))


class EmailThrottle(Base):
    __tablename__ = "notification_email_throttles"

    member_id: Mapped[UUID] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), primary_key=True
    )
    next_email_at: Mapped[datetime]
