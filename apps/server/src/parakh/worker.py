"""The Celery application with every task: `celery -A parakh.worker worker --beat`."""

import parakh.auth.tasks
import parakh.evidence.tasks
import parakh.files.tasks
import parakh.hotspots.tasks
import parakh.members.tasks
import parakh.notifications.tasks
import parakh.offers.tasks
import parakh.reports.tasks  # noqa: F401
from parakh.core.jobs import celery_app as app

__all__ = ["app"]
