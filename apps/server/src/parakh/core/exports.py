"""Files that the worker writes on request, and their retries.

A job holds its export's row lock while it writes. A crash releases the lock, so a pending export
that nobody has locked needs a job.
"""

from collections.abc import Callable
from enum import StrEnum
from typing import TypeVar
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Mapped, Session, mapped_column

from parakh.core.database import begin_session
from parakh.core.jobs import Job, enqueue_job_for_each
from parakh.core.models import BrandRecord
from parakh.core.storage import delete_objects_after_commit

MAX_ATTEMPT_COUNT = 3


class ExportStatus(StrEnum):
    PENDING = "pending"
    READY = "ready"
    FAILED = "failed"


class ExportRecord(BrandRecord):
    __abstract__ = True

    status: Mapped[ExportStatus] = mapped_column(default=ExportStatus.PENDING)
    attempt_count: Mapped[int] = mapped_column(default=0)

    @property
    def storage_path(self) -> str:
        raise NotImplementedError


ExportT = TypeVar("ExportT", bound=ExportRecord)


def attempt_export(
    model: type[ExportT], export_id: UUID, *, write_export: Callable[[Session, ExportT], None]
) -> None:
    """Call `write_export`, which marks the export ready, or fail it if no attempt is left."""
    statement = _select_idle_exports(model).where(model.id == export_id)
    # The attempt is committed first, so that it counts even if this process is killed.
    with begin_session() as session:
        export = session.scalar(statement)
        if export is None:
            return
        if export.attempt_count >= MAX_ATTEMPT_COUNT:
            export.status = ExportStatus.FAILED
            delete_objects_after_commit(session, export.storage_path)
            return
        export.attempt_count += 1
    with begin_session() as session:
        if export := session.scalar(statement):
            write_export(session, export)


def enqueue_idle_exports(model: type[ExportRecord], job: Job) -> None:
    statement = _select_idle_exports(model)
    enqueue_job_for_each(job, lambda session: [export.id for export in session.scalars(statement)])


def _select_idle_exports(model: type[ExportT]) -> Select[ExportT]:
    """Lock the pending exports, except those that a job is writing."""
    return (
        select(model).where(model.status == ExportStatus.PENDING).with_for_update(skip_locked=True)
    )
