from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from parakh.core.models import CreationTime, Record


class PushPlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class User(Record):
    __tablename__ = "users"

    email: Mapped[str] = mapped_column(unique=True, doc="Lower case.")
    password_hash: Mapped[str | None]
    created_at: Mapped[CreationTime]

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None


class UserSession(Record):
    """One signed-in phone."""

    __tablename__ = "user_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    is_opened_by_link: Mapped[bool]
    push_token: Mapped[str | None] = mapped_column(unique=True)
    push_platform: Mapped[PushPlatform | None]
    created_at: Mapped[CreationTime]
    last_used_at: Mapped[CreationTime]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class SignInLink(Record):
    __tablename__ = "sign_in_links"

    email: Mapped[str]
    token_hash: Mapped[str | None] = mapped_column(unique=True, doc="Null until the link is sent.")
    expires_at: Mapped[datetime]
