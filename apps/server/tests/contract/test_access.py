"""Walks every route, so that a new one cannot forget authentication, roles or the brand."""

import pytest

from tests.contract.operations import OPERATIONS

PUBLIC_NAMES = {
    "get_feed_offer_image",
    "get_health",
    "log_in",
    "redeem_sign_in_link",
    "request_sign_in_link",
}
ANALYST_WRITE_NAMES = {
    "accept_invitation",
    "create_brand",
    "create_report_export",
    "delete_account",
    "email_report",
    "log_out",
    "mark_all_alerts_read",
    "set_password",
    "update_own_member",
}

MEMBER_OPERATIONS = [item for item in OPERATIONS if "SessionToken" in item.security_schemes]


def parametrize_operations(operations):
    return pytest.mark.parametrize("operation", list(operations), ids=lambda item: item.name)


def is_admin_operation(operation):
    return operation.method != "GET" and operation.name not in ANALYST_WRITE_NAMES


@parametrize_operations(item for item in OPERATIONS if item.name not in PUBLIC_NAMES)
def test_request_without_credentials_gets_401(operation, client, session, brand):
    assert operation.send_request(client, session, brand).status_code == 401


@parametrize_operations(item for item in OPERATIONS if "ApiKey" in item.security_schemes)
def test_session_token_is_no_api_key(operation, admin_client, session, brand):
    assert operation.send_request(admin_client, session, brand).status_code == 401


@parametrize_operations(filter(is_admin_operation, MEMBER_OPERATIONS))
def test_analyst_gets_403_from_an_admin_route(operation, analyst_client, session, brand):
    assert operation.send_request(analyst_client, session, brand).status_code == 403


@parametrize_operations(item for item in MEMBER_OPERATIONS if item.method == "GET")
def test_analyst_can_read(operation, analyst_client, session, brand):
    assert operation.send_request(analyst_client, session, brand).status_code not in (403, 404)


@parametrize_operations(item for item in MEMBER_OPERATIONS if item.record_parameters)
def test_record_of_another_brand_gets_404(operation, other_admin_client, session, brand):
    assert operation.send_request(other_admin_client, session, brand).status_code == 404
