"""Two API processes and two workers, on a PostgreSQL, a Redis and an SMTP server of their own."""

from contextlib import ExitStack

import httpx2
import pytest

from harness.postgres import run_scratch_postgres
from harness.stack import create_stack, get_base_url
from parakh.core.database import begin_session
from parakh.members.models import Role
from tests.factories.accounts import create_api_key, create_brand, create_member, create_token


@pytest.fixture(scope="session")
def postgres():
    with run_scratch_postgres() as postgres:
        yield postgres


@pytest.fixture(scope="session")
def stack(postgres):
    with create_stack(postgres_url=postgres.url) as stack:
        yield stack


@pytest.fixture(scope="session")
def apis(stack):
    with ExitStack() as resources:
        yield [resources.enter_context(stack.run_api()) for _ in range(2)]


@pytest.fixture(scope="session")
def workers(stack):
    with stack.run_worker(has_beat=False) as first, stack.run_worker(has_beat=True) as second:
        yield [first, second]


@pytest.fixture(scope="module")
def headers(stack):
    """The credentials of a new brand's admin and of its consumer service."""
    with begin_session() as session:
        brand = create_brand(session)
        admin = create_member(session, brand, Role.ADMIN)
        return {
            "Authorization": f"Bearer {create_token(session, admin.user)}",
            "X-API-Key": create_api_key(session, brand).key,
        }


@pytest.fixture(scope="module")
def client(apis, workers, headers):
    with httpx2.Client(base_url=get_base_url(apis[0]), headers=headers, timeout=15) as client:
        yield client
