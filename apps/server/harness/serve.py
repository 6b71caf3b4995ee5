"""Runs a scratch API and worker until standard input closes: `python -m harness.serve`.

Arguments of the form NAME=value set environment variables. The first line of output is JSON with
the API's address, the log directory and the environment that reaches the same installation.
"""

import json
import os
import sys

from harness.processes import LOOPBACK, find_free_port
from harness.stack import create_stack


def main() -> None:
    port = find_free_port()
    api_url = f"http://{LOOPBACK}:{port}"
    variables = dict(argument.split("=", 1) for argument in sys.argv[1:])
    with (
        create_stack(postgres_url=None, PUBLIC_URL=api_url, **variables) as stack,
        stack.run_api(port),
        stack.run_worker(),
    ):
        details = {"apiUrl": api_url, "directory": str(stack.directory), "env": dict(os.environ)}
        print(json.dumps(details), flush=True)
        sys.stdin.read()


if __name__ == "__main__":
    main()
