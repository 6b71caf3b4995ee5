"""Scratch databases, with the schema that the migrations build."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic.config import Config
from psycopg.sql import SQL, Identifier
from sqlalchemy import make_url

ALEMBIC_CONFIG = Config(Path(__file__).parents[1] / "alembic.ini")

_DEFAULT_SERVER_URL = "postgresql://postgres@127.0.0.1:5432"


@contextmanager
def create_scratch_database(
    server_url: str | None = None, *, template_name: str = "template1"
) -> Iterator[str]:
    """Yield the URL of a copy of `template_name`, on `server_url` or the server of DATABASE_URL."""
    server_url = server_url or os.environ.get("DATABASE_URL", _DEFAULT_SERVER_URL)
    name = f"parakh_test_{uuid4().hex[:12]}"
    _execute_statement(server_url, SQL("CREATE DATABASE {} TEMPLATE {}"), name, template_name)
    try:
        yield _replace_database(server_url, name)
    finally:
        _execute_statement(server_url, SQL("DROP DATABASE {} WITH (FORCE)"), name)


def _execute_statement(server_url: str, statement: SQL, *database_names: str) -> None:
    with psycopg.connect(_replace_database(server_url, "postgres"), autocommit=True) as connection:
        connection.execute(statement.format(*map(Identifier, database_names)))


def _replace_database(url: str, name: str) -> str:
    replaced = make_url(url).set(drivername="postgresql", database=name)
    return replaced.render_as_string(hide_password=False)
