from datetime import datetime
from uuid import UUID

from pydantic import Field

from parakh.core.schemas import RequestSchema, Schema


class ApiKeyInput(RequestSchema):
    name: str = Field(min_length=1, max_length=60)


class ApiKeyResponse(Schema):
    id: UUID
    name: str
    key_suffix: str = Field(description="The last four characters of the key.")
    created_at: datetime
    last_used_at: datetime | None = Field(description="Accurate to one minute.")


class CreatedApiKey(Schema):
    id: UUID
    key: str = Field(description="Returned only here. The server stores its hash.")
