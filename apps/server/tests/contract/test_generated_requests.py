"""Sends the requests that schemathesis derives from the OpenAPI file to a real API process."""

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from harness.stack import get_base_url
from parakh.api import create_api
from tests.contract.operations import RECORD_FACTORIES
from tests.factories.accounts import create_api_key, create_token

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_dict(create_api().openapi())


@pytest.fixture(scope="module")
def base_url(shared_stack):
    with shared_stack.run_api() as api:
        yield get_base_url(api)


@pytest.fixture
def record_ids(session, brand):
    return {name: str(create(session, brand).id) for name, create in RECORD_FACTORIES.items()}


@pytest.fixture
def headers(session, brand, admin):
    return {
        "Authorization": f"Bearer {create_token(session, admin.user)}",
        "X-API-Key": create_api_key(session, brand).key,
    }


@schema.parametrize()
@settings(max_examples=25, suppress_health_check=list(HealthCheck))
def test_response_is_no_server_error_and_matches_its_schema(case, base_url, headers, record_ids):
    # A generated id names no record, and would leave the handlers untested behind a 404.
    case.path_parameters.update(
        {name: record_ids[name] for name in case.path_parameters if name in record_ids}
    )

    case.call_and_validate(base_url=base_url, headers=headers, checks=CHECKS)
