"""Child processes that a test can stop and start again."""

import socket
import subprocess
import time
from collections.abc import Callable, Sequence
from contextlib import suppress
from dataclasses import dataclass, field
from pathlib import Path
from typing import Self, TypeVar

import psutil

LOOPBACK = "127.0.0.1"

ResultT = TypeVar("ResultT")


def find_free_port() -> int:
    with socket.create_server((LOOPBACK, 0)) as server:
        return int(server.getsockname()[1])


def is_port_open(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex((LOOPBACK, port)) == 0


def wait_until(
    get_result: Callable[[], ResultT | None], *, timeout: float = 60, interval: float = 0.05
) -> ResultT:
    """Return the first truthy result of `get_result`."""
    deadline = time.monotonic() + timeout
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{get_result} returned no truthy value in {timeout} seconds.")
        time.sleep(interval)
    return result


@dataclass
class ChildProcess:
    """Runs `command` in this process's environment, with its output appended to `log_path`."""

    command: Sequence[str]
    log_path: Path
    port: int | None = None
    _process: psutil.Popen = field(init=False)

    def start(self) -> None:
        """Start the process and, if it has a `port`, wait until it listens."""
        with self.log_path.open("ab") as log:
            self._process = psutil.Popen(
                self.command,
                cwd=self.log_path.parent,
                stdin=subprocess.DEVNULL,
                stdout=log,
                stderr=subprocess.STDOUT,
            )
        wait_until(self._is_ready)

    def list_processes(self) -> list[psutil.Process]:
        """Return the process and its descendants."""
        if self._process.poll() is not None:
            return []
        return [self._process, *self._process.children(recursive=True)]

    def kill(self) -> None:
        """End the process and its descendants at once, as a crash would."""
        for process in self.list_processes():
            with suppress(psutil.NoSuchProcess):
                process.kill()
        self._process.wait()

    def _is_ready(self) -> bool:
        if self._process.poll() is not None:
            raise RuntimeError(f"{self.command} exited:\n{self.log_path.read_text()}")
        return self.port is None or is_port_open(self.port)

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *_: object) -> None:
        self.kill()
