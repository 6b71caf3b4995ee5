"""The Celery application, and the way that requests hand work to it."""

import logging
from collections.abc import Callable, Iterable
from functools import partial
from typing import Any, Protocol
from uuid import UUID

from celery import Celery
from kombu.exceptions import OperationalError
from sqlalchemy.orm import Session

from parakh.core.config import get_settings
from parakh.core.database import begin_session, run_after_commit
from parakh.core.redis import REDIS_TIMEOUT_SECONDS

logger = logging.getLogger(__name__)


class Job(Protocol):
    """The part of a Celery task that this module uses."""

    name: str

    def apply_async(self, args: tuple[Any, ...]) -> object: ...

    def s(self) -> Any: ...


def _get_configuration() -> dict[str, object]:
    return {
        "broker_url": str(get_settings().redis_url),
        "broker_transport_options": {
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "max_retries": 0,
        },
        "broker_connection_max_retries": None,
        "task_publish_retry": False,
        "task_ignore_result": True,
        "worker_prefetch_multiplier": 1,
    }


celery_app = Celery("parakh")
celery_app.add_defaults(_get_configuration)


def enqueue_job(session: Session, job: Job, *record_ids: UUID) -> None:
    """Enqueue `job`, with `record_ids` as strings, once the transaction has committed.

    The message can be lost or delivered twice. So a job is idempotent, and a periodic task finds
    the rows whose job never ran.
    """
    run_after_commit(session, partial(_send_job, job, tuple(map(str, record_ids))))


def enqueue_job_for_each(job: Job, list_record_ids: Callable[[Session], Iterable[UUID]]) -> None:
    """Enqueue `job` for each id that `list_record_ids` returns, in a transaction of its own."""
    with begin_session() as session:
        for record_id in list_record_ids(session):
            enqueue_job(session, job, record_id)


def schedule_job(job: Job, *, interval_seconds: float) -> None:
    """Run `job` periodically. Runs that pile up while no worker is running are dropped."""

    def add_periodic_task(**_: object) -> None:
        expires = max(interval_seconds, 60)
        celery_app.add_periodic_task(interval_seconds, job.s(), name=job.name, expires=expires)

    # Touching the task earlier would read the settings while modules are still being imported.
    celery_app.on_after_finalize.connect(add_periodic_task, weak=False)


def _send_job(job: Job, arguments: tuple[str, ...]) -> None:
    try:
        job.apply_async(arguments)
    except OperationalError as error:
        logger.warning("Could not enqueue %s: %s", job.name, error)
