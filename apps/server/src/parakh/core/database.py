"""The engine, and one transaction for each request or job."""

import asyncio
from collections.abc import AsyncIterator, Callable, Iterator
from contextlib import contextmanager
from functools import cache
from typing import Annotated, TypeVar
from uuid import UUID

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy import Engine, create_engine, event, make_url, select
from sqlalchemy.orm import Session

from parakh.core.config import get_settings
from parakh.core.errors import NotFoundError
from parakh.core.models import BrandRecord

POOL_SIZE = 15

_COMMIT_CALLBACKS = "commit_callbacks"
_FAILURE_CALLBACKS = "failure_callbacks"

BrandRecordT = TypeVar("BrandRecordT", bound=BrandRecord)


@cache
def get_engine() -> Engine:
    url = make_url(str(get_settings().database_url)).set(drivername="postgresql+psycopg")
    return create_engine(
        url,
        pool_size=POOL_SIZE,
        pool_pre_ping=True,
        # Parameters hold consumers' contact details, and exception messages reach the log.
        hide_parameters=True,
        connect_args={"connect_timeout": 5},
    )


@contextmanager
def begin_session() -> Iterator[Session]:
    """Open a session that commits when the block ends, or rolls back when it raises."""
    with Session(get_engine(), expire_on_commit=False) as session:
        try:
            yield session
            session.flush()
        except Exception:
            _run_callbacks(session, _FAILURE_CALLBACKS)
            raise
        # Outside the try block: a COMMIT that raises may still have succeeded on the server.
        session.commit()


def run_after_commit(session: Session, callback: Callable[[], object]) -> None:
    session.info.setdefault(_COMMIT_CALLBACKS, []).append(callback)


def run_after_failure(session: Session, callback: Callable[[], object]) -> None:
    """Run `callback` if the `begin_session` block raises before the next commit."""
    session.info.setdefault(_FAILURE_CALLBACKS, []).append(callback)


@event.listens_for(Session, "after_commit")
def _handle_commit(session: Session) -> None:
    if not session.in_nested_transaction():
        session.info.pop(_FAILURE_CALLBACKS, None)
        _run_callbacks(session, _COMMIT_CALLBACKS)


def _run_callbacks(session: Session, key: str) -> None:
    for callback in session.info.pop(key, []):
        callback()


def get_brand_record(
    session: Session,
    model: type[BrandRecordT],
    *,
    brand_id: UUID,
    record_id: UUID,
    for_update: bool = False,
) -> BrandRecordT:
    """Return the record, or raise `NotFoundError` if it is missing or another brand's."""
    statement = select(model).where(model.id == record_id, model.brand_id == brand_id)
    if for_update:
        statement = statement.with_for_update(of=model).execution_options(populate_existing=True)
    record = session.scalar(statement)
    if record is None:
        raise NotFoundError(model.__name__, record_id)
    return record


async def _reserve_connection(connection: HTTPConnection) -> AsyncIterator[None]:
    # Requests wait here, on the event loop. Waiting inside the pool would occupy the threads
    # that the requests holding a connection need in order to finish.
    semaphore: asyncio.Semaphore = connection.state.connection_semaphore
    async with semaphore:
        yield


def _provide_session(
    _: Annotated[None, Depends(_reserve_connection, scope="function")],
) -> Iterator[Session]:
    with begin_session() as session:
        yield session


# The function scope commits before the response is sent.
DatabaseSession = Annotated[Session, Depends(_provide_session, scope="function")]
