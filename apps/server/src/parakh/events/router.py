"""WS /events: the first message authenticates, then the server sends the brand's events."""

import asyncio
from typing import NoReturn

import anyio
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import BaseModel, ValidationError
from sqlalchemy.exc import OperationalError

from parakh.core.database import begin_session
from parakh.core.errors import ApiError
from parakh.core.events import Event, EventType
from parakh.events.hub import READY_MESSAGE, EventHub
from parakh.members.models import Member
from parakh.members.service import authenticate_member

UNAUTHENTICATED_CLOSE_CODE = 4401

_AUTHENTICATION_TIMEOUT_SECONDS = 10
_PONG_MESSAGE = '{"type":"pong"}'

router = APIRouter()


class _AuthenticationMessage(BaseModel):
    token: str


@router.websocket("/events")
async def stream_events(socket: WebSocket) -> None:
    await socket.accept()
    try:
        try:
            await _serve_socket(socket)
        except* (ApiError, ValidationError):
            await socket.close(UNAUTHENTICATED_CLOSE_CODE)
        except* (OperationalError, TimeoutError):
            await socket.close(status.WS_1013_TRY_AGAIN_LATER)
    except* WebSocketDisconnect:
        pass


async def _serve_socket(socket: WebSocket) -> None:
    with anyio.fail_after(_AUTHENTICATION_TIMEOUT_SECONDS):
        token = _AuthenticationMessage.model_validate_json(await _receive_text(socket)).token
    member = await _authenticate_socket(socket, token)

    hub: EventHub = socket.state.event_hub
    with hub.subscribe(member.brand_id) as queue:
        queue.put_nowait(READY_MESSAGE)
        async with anyio.create_task_group() as tasks:
            tasks.start_soon(_forward_events, socket, queue, member, token)
            tasks.start_soon(_answer_pings, socket)


async def _forward_events(
    socket: WebSocket, queue: asyncio.Queue[str], member: Member, token: str
) -> NoReturn:
    own_update = Event(type=EventType.MEMBER_UPDATED, id=member.id).model_dump_json()
    while True:
        message = await queue.get()
        # `ready` follows a gap in the events, in which the member's own update may have been lost.
        if message in (own_update, READY_MESSAGE):
            await _authenticate_socket(socket, token)
        await socket.send_text(message)


async def _answer_pings(socket: WebSocket) -> NoReturn:
    while True:
        await _receive_text(socket)
        await socket.send_text(_PONG_MESSAGE)


async def _receive_text(socket: WebSocket) -> str:
    message = await socket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def _authenticate_socket(socket: WebSocket, token: str) -> Member:
    def load_member() -> Member:
        with begin_session() as session:
            return authenticate_member(session, token=token)

    async with socket.state.connection_semaphore:
        return await run_in_threadpool(load_member)
