"""Log configuration, and a request id on every line and response."""

import logging
import time
from contextvars import ContextVar
from uuid import uuid4

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger("parakh.requests")

_request_id: ContextVar[str] = ContextVar("request_id", default="-")


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.addFilter(_add_request_id)
    logging.basicConfig(
        format="%(asctime)s %(levelname)s [%(request_id)s] %(name)s: %(message)s",
        handlers=[handler],
    )
    logging.getLogger("parakh").setLevel(logging.INFO)
    # uvicorn's access log prints query strings, and a search can be a consumer's phone number.
    logging.getLogger("uvicorn.access").disabled = True
    # Routed through the root handler, a traceback carries the id of its request.
    logging.getLogger("uvicorn").handlers.clear()
    logging.getLogger("uvicorn").propagate = True


def _add_request_id(record: logging.LogRecord) -> bool:
    record.request_id = _request_id.get()
    return True


class RequestLoggingMiddleware:
    """Logs each request by the name of its route, so that no parameter value reaches the log."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = uuid4().hex[:16]
        _request_id.set(request_id)
        start_time = time.perf_counter()
        status_code = 500

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message)["X-Request-ID"] = request_id
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            route_name = getattr(scope.get("route"), "name", "unmatched")
            duration_ms = (time.perf_counter() - start_time) * 1000
            logger.info("%s %s %d %.0f ms", scope["method"], route_name, status_code, duration_ms)
