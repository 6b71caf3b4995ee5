"""Runs queued jobs in the calling process, so that a test decides when they happen."""

from kombu.simple import SimpleQueue

from parakh.core.redis import get_redis
from parakh.worker import app


def run_queued_jobs() -> None:
    """Run every job in the Redis queue, and those that they enqueue. Exceptions propagate."""
    queue_name = app.conf.task_default_queue
    with app.connection_for_read() as connection:
        queue = SimpleQueue(connection.default_channel, queue_name)
        while get_redis().llen(queue_name):
            message = queue.get_nowait()
            message.ack()
            arguments, keyword_arguments, _ = message.payload
            app.tasks[message.headers["task"]](*arguments, **keyword_arguments)
