from sqlalchemy.orm import Mapped

from parakh.core.models import CreationTime, Record


class Brand(Record):
    __tablename__ = "brands"

    name: Mapped[str]
    category: Mapped[str]
    created_at: Mapped[CreationTime]
