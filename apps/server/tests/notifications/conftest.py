import json
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread
from uuid import uuid4

import pytest

from harness.jobs import run_queued_jobs
from harness.processes import LOOPBACK
from parakh.core.config import get_settings
from parakh.notifications.models import NotificationKind
from parakh.notifications.service import queue_notification


class FakeGateway(HTTPServer):
    """Answers as Gorush does with `core.sync` enabled."""

    def __init__(self):
        super().__init__((LOOPBACK, 0), GatewayHandler)
        self.batches = []
        self.errors_by_token = {}
        self.disabled_platforms = set()
        self.status_code = 200

    @property
    def notifications(self):
        return [notification for batch in self.batches for notification in batch]

    def build_answer(self, batch):
        logs = [
            {"type": "failed-push", "notif_id": item["notif_id"], "token": "***", "error": error}
            for item in batch
            if (error := self.errors_by_token.get(item["tokens"][0]))
        ]
        count = sum(item["platform"] not in self.disabled_platforms for item in batch)
        return {"success": "ok", "counts": count, "logs": logs}


class GatewayHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        batch = json.loads(self.rfile.read(int(self.headers["Content-Length"])))["notifications"]
        if self.server.status_code == 200:
            self.server.batches.append(batch)
        self.send_response(self.server.status_code)
        self.end_headers()
        self.wfile.write(json.dumps(self.server.build_answer(batch)).encode())


@pytest.fixture
def gateway(monkeypatch):
    with FakeGateway() as server:
        Thread(target=server.serve_forever, args=[0.01], daemon=True).start()
        url = f"http://{LOOPBACK}:{server.server_port}/api/push"
        monkeypatch.setattr(get_settings(), "push_gateway_url", url)
        yield server
        server.shutdown()


@pytest.fixture
def register_phone(sign_in):
    """Return a function that signs a member in on a new phone, and returns its client."""

    def register_token(member, token="token-1", platform="android"):
        client = sign_in(member.user)
        body = {"pushToken": token, "pushPlatform": platform}
        client.patch("/members/me", json=body).raise_for_status()
        return client

    return register_token


@pytest.fixture
def queue_notifications(session, brand):
    """Return a function that commits `count` notifications without running their jobs."""

    def commit_notifications(count=1, **overrides):
        for _ in range(count):
            values = {
                "brand_id": brand.id,
                "kind": NotificationKind.ALERT,
                "target_id": uuid4(),
                "title": "Counterfeit reported in Pune",
                "body": "Amla Hair Oil · Maharashtra · West",
            }
            queue_notification(session, **values | overrides)
        session.commit()

    return commit_notifications


@pytest.fixture
def send_notifications(queue_notifications):
    """Return a function that commits notifications and runs their jobs."""

    def deliver_notifications(count=1, **overrides):
        queue_notifications(count, **overrides)
        run_queued_jobs()

    return deliver_notifications
