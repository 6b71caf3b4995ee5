"""The ASGI application: `uvicorn parakh.main:app`."""

from fastapi.middleware.cors import CORSMiddleware

from parakh.api import create_api
from parakh.core.config import get_settings
from parakh.core.request_logging import RequestLoggingMiddleware, configure_logging

configure_logging()

app = create_api()
app.add_middleware(
    CORSMiddleware,
    allow_origins=get_settings().cors_origins,
    allow_methods=["*"],
    allow_headers=["*"],
)
app.add_middleware(RequestLoggingMiddleware)
