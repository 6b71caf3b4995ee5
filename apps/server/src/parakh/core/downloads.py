"""Responses that carry a file."""

from collections.abc import Iterator
from typing import Any, BinaryIO
from urllib.parse import quote

from fastapi.responses import StreamingResponse

_CHUNK_SIZE = 256 * 1024


def describe_file_response(*media_types: str) -> dict[str, Any]:
    """Return the route arguments that document a binary response in OpenAPI."""
    schema = {"schema": {"type": "string", "format": "binary"}}
    content = dict.fromkeys(media_types, schema)
    return {"response_class": StreamingResponse, "responses": {200: {"content": content}}}


def create_file_response(
    stream: BinaryIO,
    *,
    media_type: str,
    file_name: str | None = None,
    cache_control: str = "no-store",
) -> StreamingResponse:
    """Send and close `stream`. With a `file_name`, the response is an attachment."""
    headers = {"Cache-Control": cache_control, "X-Content-Type-Options": "nosniff"}
    if file_name:
        headers["Content-Disposition"] = f"attachment; filename*=UTF-8''{quote(file_name, safe='')}"
    return StreamingResponse(_read_chunks(stream), media_type=media_type, headers=headers)


def _read_chunks(stream: BinaryIO) -> Iterator[bytes]:
    with stream:
        while chunk := stream.read(_CHUNK_SIZE):
            yield chunk
