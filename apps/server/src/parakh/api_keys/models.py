from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from parakh.core.models import BrandRecord, CreationTime


class ApiKey(BrandRecord):
    """The credential of a brand's consumer service."""

    __tablename__ = "api_keys"
    __table_args__ = (Index(None, "brand_id"),)

    name: Mapped[str]
    key_hash: Mapped[str] = mapped_column(unique=True)
    key_suffix: Mapped[str]
    created_at: Mapped[CreationTime]
    last_used_at: Mapped[datetime | None]
