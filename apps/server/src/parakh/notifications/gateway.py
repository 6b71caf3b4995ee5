"""The client of the operator's push gateway, which speaks Gorush's request format."""

import logging
import re
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from enum import Enum, auto

import httpx2
from pydantic import BaseModel, ValidationError

from parakh.auth.models import PushPlatform

logger = logging.getLogger(__name__)

MAX_BATCH_SIZE = 100
REQUEST_TIMEOUT_SECONDS = 5
# Both match apps/mobile/app.config.ts.
IOS_BUNDLE_ID = "com.parakh.app"
ANDROID_CHANNEL_ID = "alerts"

_PLATFORM_FIELDS: dict[PushPlatform, dict[str, object]] = {
    PushPlatform.IOS: {
        "platform": 1,
        "topic": IOS_BUNDLE_ID,
        "production": True,
        "sound": "default",
    },
    # No `topic` here: on Android it would broadcast to that topic's subscribers.
    PushPlatform.ANDROID: {
        "platform": 2,
        "android": {"priority": "high", "notification": {"channel_id": ANDROID_CHANNEL_ID}},
    },
}

# How APNs and FCM describe a token whose app has been uninstalled.
_UNREGISTERED_ERROR = re.compile(
    r"unregistered|not-?registered|requested entity was not found", re.IGNORECASE
)


@dataclass(frozen=True)
class PushMessage:
    token: str
    title: str
    body: str
    data: Mapping[str, str]


class PushResult(Enum):
    ACCEPTED = auto()
    FAILED = auto()
    UNREGISTERED = auto()


class _LogEntry(BaseModel):
    type: str
    notif_id: str = ""
    error: str = ""


class _GatewayResponse(BaseModel):
    counts: int
    logs: list[_LogEntry] | None = None


def send_push_messages(
    gateway_url: str, *, platform: PushPlatform, messages: Sequence[PushMessage]
) -> list[PushResult]:
    """Return one result for each message, in order.

    A request holds one platform, because the gateway reports a disabled one only by a lower count.
    """
    return [
        result
        for start in range(0, len(messages), MAX_BATCH_SIZE)
        for result in _send_batch(gateway_url, platform, messages[start : start + MAX_BATCH_SIZE])
    ]


def _send_batch(
    gateway_url: str, platform: PushPlatform, messages: Sequence[PushMessage]
) -> list[PushResult]:
    notifications = [
        {
            # The gateway masks tokens in its answer, so a failure is matched by this id.
            "notif_id": str(index),
            "tokens": [message.token],
            "title": message.title,
            "message": message.body,
            "priority": "high",
            # expo-notifications hands the app only what is under `body`.
            "data": {"body": message.data},
            **_PLATFORM_FIELDS[platform],
        }
        for index, message in enumerate(messages)
    ]
    try:
        response = httpx2.post(
            gateway_url, json={"notifications": notifications}, timeout=REQUEST_TIMEOUT_SECONDS
        )
        outcome = _GatewayResponse.model_validate_json(response.raise_for_status().content)
    except (httpx2.HTTPError, ValidationError) as error:
        # The exception's text can hold the URL's credentials.
        logger.warning("The push gateway request failed with %s", type(error).__name__)
        return [PushResult.FAILED] * len(messages)

    if outcome.counts < len(messages):
        logger.warning("The push gateway does not have the %s platform enabled", platform)
        return [PushResult.FAILED] * len(messages)
    failures = {
        entry.notif_id: _classify_error(entry.error)
        for entry in outcome.logs or []
        if entry.type == "failed-push"
    }
    return [failures.get(str(index), PushResult.ACCEPTED) for index in range(len(messages))]


def _classify_error(error: str) -> PushResult:
    if _UNREGISTERED_ERROR.search(error):
        return PushResult.UNREGISTERED
    logger.warning("The push gateway could not deliver a message: %s", error)
    return PushResult.FAILED
