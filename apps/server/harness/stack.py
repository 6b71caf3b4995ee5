"""A complete scratch installation: database, Redis, SMTP and storage, with API and workers."""

import os
import sys
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory
from unittest.mock import patch
from uuid import uuid4

from alembic import command

from harness.databases import ALEMBIC_CONFIG, create_scratch_database
from harness.inbox import Inbox
from harness.processes import LOOPBACK, ChildProcess, find_free_port, wait_until
from parakh.core.credentials import generate_secret
from parakh.core.database import get_engine


@dataclass(frozen=True)
class Stack:
    directory: Path
    redis: ChildProcess
    inbox: Inbox

    @property
    def storage_directory(self) -> Path:
        return self.directory / "storage"

    @contextmanager
    def run_api(self, port: int | None = None) -> Iterator[ChildProcess]:
        port = port or find_free_port()
        arguments = ["uvicorn", "parakh.main:app", "--host", LOOPBACK, "--port", str(port)]
        with self._create_process(arguments, port) as process:
            yield process

    @contextmanager
    def run_worker(self, *, has_beat: bool = True, concurrency: int = 2) -> Iterator[ChildProcess]:
        arguments = ["celery", "-A", "parakh.worker", "worker", f"--concurrency={concurrency}"]
        arguments += ["--loglevel=INFO", "--without-mingle", f"--hostname={uuid4().hex[:8]}"]
        with self._create_process([*arguments, "--beat"] if has_beat else arguments) as process:
            wait_until(lambda: " ready." in process.log_path.read_text())
            yield process

    def _create_process(self, arguments: list[str], port: int | None = None) -> ChildProcess:
        log_path = self.directory / f"{arguments[0]}-{uuid4().hex[:8]}.log"
        return ChildProcess([sys.executable, "-m", *arguments], log_path, port)


def get_base_url(api: ChildProcess) -> str:
    return f"http://{LOOPBACK}:{api.port}"


@contextmanager
def create_stack(*, postgres_url: str | None = None, **variables: str) -> Iterator[Stack]:
    """Start the services and point this process's settings at them. Use it once in a process.

    `variables` override environment variables, such as PUSH_GATEWAY_URL.
    """
    with ExitStack() as resources:
        directory = Path(resources.enter_context(TemporaryDirectory(prefix="parakh-")))
        redis_port = find_free_port()
        redis_command = ["redis-server", "--bind", LOOPBACK, "--port", str(redis_port)]
        redis = ChildProcess([*redis_command, "--save", ""], directory / "redis.log", redis_port)
        stack = Stack(directory, resources.enter_context(redis), resources.enter_context(Inbox()))
        environment = {
            "DATABASE_URL": resources.enter_context(create_scratch_database(postgres_url)),
            "REDIS_URL": f"redis://{LOOPBACK}:{redis_port}/0",
            "SMTP_URL": f"smtp://{LOOPBACK}:{stack.inbox.port}",
            "MAIL_FROM": "Parakh <parakh@example.com>",
            "STORAGE_URL": stack.storage_directory.as_uri(),
            "JWT_SECRET": generate_secret(),
            "PUBLIC_URL": "https://parakh.example.com",
            "PUSH_GATEWAY_URL": "",
        }
        resources.enter_context(patch.dict(os.environ, environment | variables))
        resources.callback(get_engine().dispose)
        command.upgrade(ALEMBIC_CONFIG, "head")
        yield stack
