"""The errors that services raise. Each becomes one response of the same shape."""

from typing import ClassVar
from uuid import UUID

from pydantic import ConfigDict, Field

from parakh.core.schemas import Schema


class ErrorResponse(Schema):
    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    code: str = Field(description="Stable identifier of the cause.")
    message: str
    field_errors: dict[str, str] | None = Field(None, description="Message by request field.")
    existing_id: UUID | None = Field(None, description="The record that a 409 conflicts with.")
    export_id: UUID | None = Field(None, description="The export kept after a failed email.")


class ApiError(Exception):
    status_code: ClassVar[int]

    def __init__(
        self,
        code: str,
        message: str,
        *,
        field: str | None = None,
        existing_id: UUID | None = None,
        export_id: UUID | None = None,
    ) -> None:
        """`field` is the camelCase name of the request field that caused the error."""
        super().__init__(message)
        self.headers: dict[str, str] = {}
        self.body = ErrorResponse(
            code=code,
            message=message,
            field_errors={field: message} if field else None,
            existing_id=existing_id,
            export_id=export_id,
        )


class UnauthenticatedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404

    def __init__(self, record_name: str, record_id: UUID | str) -> None:
        super().__init__("not_found", f"{record_name} {record_id} does not exist.")


class ConflictError(ApiError):
    status_code = 409


class TooLargeError(ApiError):
    status_code = 413


class InvalidInputError(ApiError):
    status_code = 422


class RateLimitedError(ApiError):
    status_code = 429

    def __init__(self, code: str, message: str, *, retry_after_seconds: int) -> None:
        super().__init__(code, message)
        self.headers["Retry-After"] = str(retry_after_seconds)


class UpstreamError(ApiError):
    """A service that the request depends on, such as the SMTP server, failed."""

    status_code = 502
