"""Runs a scratch API and worker until standard input closes: `python -m harness.serve`.

Arguments of the form NAME=value set environment variables. The first line of output is JSON with
the API's address, the log directory and the environment that reaches the same installation.
SIGUSR1 kills the API, and SIGUSR2 starts it again.
"""

import json
import os
import signal
import sys

from harness.processes import LOOPBACK, find_free_port
from harness.stack import create_stack


def main() -> None:
    port = find_free_port()
    api_url = f"http://{LOOPBACK}:{port}"
    variables = dict(argument.split("=", 1) for argument in sys.argv[1:])
    with (
        create_stack(postgres_url=None, PUBLIC_URL=api_url, **variables) as stack,
        stack.run_api(port) as api,
        stack.run_worker(),
    ):
        signal.signal(signal.SIGUSR1, lambda *_: api.kill())
        signal.signal(signal.SIGUSR2, lambda *_: api.start())
        details = {
            "apiUrl": api_url,
            "directory": str(stack.directory),
            "env": dict(os.environ),
            "processId": os.getpid(),
        }
        print(json.dumps(details), flush=True)
        sys.stdin.read()


if __name__ == "__main__":
    main()
