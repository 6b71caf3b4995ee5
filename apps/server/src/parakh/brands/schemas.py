from datetime import datetime
from uuid import UUID

from pydantic import Field

from parakh.core.schemas import RequestSchema, Schema


class BrandInput(RequestSchema):
    name: str = Field(min_length=1, max_length=80)
    category: str = Field(min_length=1, max_length=60)


class BrandResponse(Schema):
    id: UUID
    name: str
    category: str
    created_at: datetime
