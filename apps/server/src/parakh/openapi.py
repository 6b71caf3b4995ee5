"""Writes the OpenAPI file: `python -m parakh.openapi OUTPUT_PATH`."""

import json
import sys
from pathlib import Path

from parakh.api import create_api

if __name__ == "__main__":
    document = json.dumps(create_api().openapi(), indent=2)
    Path(sys.argv[1]).write_text(f"{document}\n")
