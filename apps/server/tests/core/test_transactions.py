from contextlib import suppress

from parakh.core.database import begin_session, run_after_commit
from parakh.core.storage import get_file_system, write_object


def test_callback_runs_after_the_outer_commit_and_not_after_a_savepoint(stack):
    calls = []

    with begin_session() as session:
        run_after_commit(session, lambda: calls.append("callback"))
        with session.begin_nested():
            calls.append("savepoint")
        calls.append("end of block")

    assert calls == ["savepoint", "end of block", "callback"]


def test_callback_is_dropped_when_the_transaction_fails(stack):
    calls = []

    with suppress(RuntimeError), begin_session() as session:
        run_after_commit(session, lambda: calls.append("callback"))
        raise RuntimeError

    assert calls == []


def test_stored_object_is_deleted_when_the_transaction_fails(stack):
    with suppress(RuntimeError), begin_session() as session:
        write_object(session, "directory/object", b"content")
        raise RuntimeError

    assert not get_file_system().exists("directory/object")
