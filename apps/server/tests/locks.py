"""Pauses a worker at a known statement."""

from contextlib import contextmanager

from sqlalchemy import text

from parakh.core.database import get_engine

_BLOCKED_PROCESS_IDS = text(
    "SELECT pid FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


@contextmanager
def lock_table(table_name, mode):
    """Yield a function that lists the process ids of the connections that wait for the lock."""
    with get_engine().begin() as connection:
        connection.execute(text(f"LOCK TABLE {table_name} IN {mode} MODE"))
        yield lambda: connection.scalars(_BLOCKED_PROCESS_IDS).all()
