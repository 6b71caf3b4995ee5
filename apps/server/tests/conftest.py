"""Fixtures on real PostgreSQL, Redis and SMTP. Each test starts with all three empty."""

import json
import shutil
from contextlib import ExitStack
from copy import copy

import pytest
from fastapi.testclient import TestClient
from hypothesis import settings
from sqlalchemy import delete
from sqlalchemy.orm import Session

from harness.stack import create_stack
from parakh.api import create_api
from parakh.auth.models import SignInLink, User
from parakh.auth.passwords import password_context
from parakh.brands.models import Brand
from parakh.core.database import get_engine
from parakh.core.events import CHANNEL_PREFIX
from parakh.core.redis import get_redis
from parakh.members.models import Role
from tests.factories.accounts import create_api_key, create_brand, create_member, create_token

password_context.update(bcrypt_sha256__rounds=4)
settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
settings.load_profile("seeded")


STACK_KEY = pytest.StashKey()


def pytest_sessionstart(session):
    # Before collection, which evaluates imported Celery tasks and so reads the settings.
    resources = ExitStack()
    session.config.add_cleanup(resources.close)
    session.config.stash[STACK_KEY] = resources.enter_context(create_stack())


@pytest.fixture(scope="session")
def shared_stack(pytestconfig):
    return pytestconfig.stash[STACK_KEY]


@pytest.fixture(scope="session")
def shared_client(shared_stack):
    with TestClient(create_api()) as client:
        yield client


@pytest.fixture
def stack(shared_stack):
    with get_engine().begin() as connection:
        # Every other table cascades from these.
        for model in (Brand, User, SignInLink):
            connection.execute(delete(model))
    get_redis().flushall()
    shared_stack.inbox.reset()
    shutil.rmtree(shared_stack.storage_directory, ignore_errors=True)
    return shared_stack


@pytest.fixture
def inbox(stack):
    return stack.inbox


@pytest.fixture
def stopped_redis(stack):
    stack.redis.kill()
    yield stack.redis
    if not stack.redis.list_processes():
        stack.redis.start()


@pytest.fixture
def session(stack):
    with Session(get_engine(), expire_on_commit=False) as session:
        yield session


@pytest.fixture
def client(stack, shared_client):
    """A client without credentials."""
    return shared_client


@pytest.fixture
def create_client(client):
    """Return a function that makes a client with the given headers, on the running app."""

    def create(headers):
        client_with_headers = copy(client)
        client_with_headers.headers = headers
        return client_with_headers

    return create


@pytest.fixture
def sign_in(session, create_client):
    """Return a function that opens a session for a user. Its client has a `token` attribute."""

    def create(user, **options):
        token = create_token(session, user, **options)
        user_client = create_client({"Authorization": f"Bearer {token}"})
        user_client.token = token
        return user_client

    return create


@pytest.fixture
def brand(session):
    return create_brand(session)


@pytest.fixture
def other_brand(session):
    return create_brand(session, "Other Brand")


@pytest.fixture
def admin(session, brand):
    return create_member(session, brand, Role.ADMIN, "admin@example.com")


@pytest.fixture
def analyst(session, brand):
    return create_member(session, brand, Role.ANALYST, "analyst@example.com")


@pytest.fixture
def admin_client(sign_in, admin):
    return sign_in(admin.user)


@pytest.fixture
def analyst_client(sign_in, analyst):
    return sign_in(analyst.user)


@pytest.fixture
def other_admin_client(session, sign_in, other_brand):
    return sign_in(create_member(session, other_brand, Role.ADMIN).user)


@pytest.fixture
def consumer_client(session, create_client, brand):
    """The consumer service of `brand`."""
    return create_client({"X-API-Key": create_api_key(session, brand).key})


@pytest.fixture
def read_events(brand):
    """Return a function that lists the events published for `brand` since its last call."""
    with get_redis().pubsub() as subscription:
        subscription.subscribe(f"{CHANNEL_PREFIX}{brand.id}")
        subscription.get_message(timeout=5)

        def read():
            # Redis answers in order, so the pong follows every event published so far.
            subscription.ping()
            events = []
            while (message := subscription.get_message(timeout=5))["type"] != "pong":
                events.append(json.loads(message["data"]))
            return events

        yield read
