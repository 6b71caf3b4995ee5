from contextlib import contextmanager
from uuid import uuid4

import pytest
from starlette.websockets import WebSocketDisconnect

from harness.processes import wait_until
from parakh.core.events import EventType, publish_event
from parakh.core.redis import get_redis


@contextmanager
def open_socket(user_client):
    wait_until(get_redis().pubsub_numpat)
    with user_client.websocket_connect("/events") as socket:
        socket.send_json({"token": user_client.token})
        assert socket.receive_json() == {"type": "ready"}
        yield socket


def publish_file_event(session, brand):
    file_id = uuid4()
    publish_event(session, EventType.FILE_UPDATED, brand_id=brand.id, record_id=file_id)
    session.commit()
    return {"type": "file.updated", "id": str(file_id)}


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as raised:
        socket.receive_json()
    return raised.value.code


def test_socket_receives_only_its_brands_events(session, admin_client, brand, other_brand):
    with open_socket(admin_client) as socket:
        publish_file_event(session, other_brand)
        expected = publish_file_event(session, brand)

        assert socket.receive_json() == expected


def test_ping_gets_a_pong(admin_client):
    with open_socket(admin_client) as socket:
        socket.send_json({"type": "ping"})

        assert socket.receive_json() == {"type": "pong"}


@pytest.mark.parametrize("message", ['{"token": "unknown"}', "{}", "not json"])
def test_invalid_first_message_closes_the_socket(client, message):
    with client.websocket_connect("/events") as socket:
        socket.send_text(message)

        assert receive_close_code(socket) == 4401


def test_sign_out_closes_the_socket(admin_client):
    with open_socket(admin_client) as socket:
        admin_client.post("/auth/logout")

        assert receive_close_code(socket) == 4401


def test_removal_closes_the_socket(admin_client, analyst, analyst_client):
    with open_socket(analyst_client) as socket:
        admin_client.delete(f"/members/{analyst.id}")

        assert receive_close_code(socket) == 4401


def test_role_change_is_announced_to_the_member(admin_client, analyst, analyst_client):
    with open_socket(analyst_client) as socket:
        admin_client.patch(f"/members/{analyst.id}", json={"role": "admin"})

        assert socket.receive_json() == {"type": "member.updated", "id": str(analyst.id)}


def test_socket_is_told_to_refetch_after_redis_restarts(stack, admin_client):
    with open_socket(admin_client) as socket:
        stack.redis.kill()
        stack.redis.start()

        assert socket.receive_json() == {"type": "ready"}
