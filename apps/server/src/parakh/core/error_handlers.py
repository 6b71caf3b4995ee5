"""Turns every exception into an `ErrorResponse`."""

import logging
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.requests import HTTPConnection
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from parakh.core.errors import ApiError, ErrorResponse, InvalidInputError

logger = logging.getLogger(__name__)

_CODES_BY_STATUS = {404: "not_found", 405: "method_not_allowed", 413: "body_too_large"}


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(_handle_api_error)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    app.exception_handler(HTTPException)(_handle_http_error)
    app.exception_handler(OperationalError)(_handle_database_error)
    app.exception_handler(Exception)(_handle_unexpected_error)


async def reject_nul_in_url(connection: HTTPConnection) -> None:
    """Dependency that keeps NUL, which PostgreSQL cannot compare, out of every parameter."""
    for name, value in [*connection.path_params.items(), *connection.query_params.multi_items()]:
        if "\x00" in str(value):
            message = f"{name} must not contain the NUL character."
            raise InvalidInputError("validation_failed", message, field=name)


async def _handle_api_error(_: Request, error: ApiError) -> JSONResponse:
    return _create_response(error.status_code, error.body, error.headers)


async def _handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
    field_errors = {
        _get_field_name(item["loc"], item["type"]): item["msg"].removeprefix("Value error, ")
        for item in error.errors()
    }
    message = "; ".join(f"{field}: {reason}" for field, reason in field_errors.items())
    body = ErrorResponse(code="validation_failed", message=message, field_errors=field_errors)
    return _create_response(HTTPStatus.UNPROCESSABLE_ENTITY, body)


async def _handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
    code = _CODES_BY_STATUS.get(error.status_code, "bad_request")
    body = ErrorResponse(code=code, message=error.detail)
    return _create_response(error.status_code, body, error.headers)


async def _handle_database_error(_: Request, error: OperationalError) -> JSONResponse:
    logger.error("Database operation failed: %s", error.orig)
    body = ErrorResponse(code="database_unavailable", message="The database is unavailable.")
    return _create_response(HTTPStatus.SERVICE_UNAVAILABLE, body)


async def _handle_unexpected_error(_: Request, __: Exception) -> JSONResponse:
    body = ErrorResponse(code="internal_error", message="The request failed unexpectedly.")
    return _create_response(HTTPStatus.INTERNAL_SERVER_ERROR, body)


def _get_field_name(location: tuple[str | int, ...], error_type: str) -> str:
    source, *path = location
    # For malformed JSON the path is a character offset, not a field.
    return ".".join(map(str, path)) if path and error_type != "json_invalid" else str(source)


def _create_response(
    status_code: int, body: ErrorResponse, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    content = body.model_dump(mode="json", by_alias=True, exclude_none=True)
    return JSONResponse(content, status_code, headers)
