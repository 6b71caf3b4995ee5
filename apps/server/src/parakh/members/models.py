from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from parakh.auth.models import User
from parakh.brands.models import Brand
from parakh.core.models import BrandRecord, CreationTime


class Role(StrEnum):
    ADMIN = "admin"
    ANALYST = "analyst"


class Member(BrandRecord):
    __tablename__ = "members"
    __table_args__ = (Index(None, "brand_id"),)

    auth_user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), unique=True
    )
    role: Mapped[Role]
    notifications_enabled: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[CreationTime]

    user: Mapped[User] = relationship()
    brand: Mapped[Brand] = relationship()

    @property
    def email(self) -> str:
        return self.user.email


class Invitation(BrandRecord):
    __tablename__ = "invitations"
    __table_args__ = (UniqueConstraint("brand_id", "email"),)

    email: Mapped[str] = mapped_column(index=True)
    role: Mapped[Role]
    inviter_email: Mapped[str]
    is_email_pending: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime]

    brand: Mapped[Brand] = relationship()

    @property
    def brand_name(self) -> str:
        return self.brand.name
