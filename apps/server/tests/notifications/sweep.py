from datetime import timedelta

import time_machine

from harness.jobs import run_queued_jobs
from parakh.core.clock import get_current_time
from parakh.notifications.tasks import enqueue_pending_notifications


def run_sweep(**elapsed):
    """Run the periodic task, with the clock moved on by `timedelta(**elapsed)`."""
    with time_machine.travel(get_current_time() + timedelta(**elapsed)):
        enqueue_pending_notifications()
        run_queued_jobs()
