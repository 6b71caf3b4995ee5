from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from harness.databases import ALEMBIC_CONFIG
from parakh.core.database import get_engine
from parakh.core.models import Base


def test_migrations_match_the_models(session):
    differences = compare_metadata(MigrationContext.configure(session.connection()), Base.metadata)

    assert differences == []


def test_migrations_run_down_to_an_empty_database_and_up_again(stack):
    table_names = set(inspect(get_engine()).get_table_names())

    command.downgrade(ALEMBIC_CONFIG, "base")
    remaining_names = inspect(get_engine()).get_table_names()
    command.upgrade(ALEMBIC_CONFIG, "head")
    # Pooled connections hold statements that were prepared against the dropped tables.
    get_engine().dispose()

    assert remaining_names == ["alembic_version"]
    assert set(inspect(get_engine()).get_table_names()) == table_names
