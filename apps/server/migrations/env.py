from alembic import context

import parakh.api
import parakh.worker  # noqa: F401 (these two imports load every model)
from parakh.core.database import get_engine
from parakh.core.models import Base

with get_engine().connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
