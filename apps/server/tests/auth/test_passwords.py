from datetime import timedelta

import pytest
import time_machine

from tests.factories.accounts import create_user

PASSWORD = "correct horse"


@pytest.fixture
def user(session):
    return create_user(session, "meera@example.com", PASSWORD)


def log_in(client, password=PASSWORD, email="meera@example.com"):
    return client.post("/auth/login", json={"email": email, "password": password})


def set_password(client, new_password="new password", **fields):
    return client.put("/auth/password", json={"newPassword": new_password, **fields})


def test_login_gives_a_session_of_that_user(client, create_client, user):
    token = log_in(client, email="MEERA@example.com").json()["token"]

    body = create_client({"Authorization": f"Bearer {token}"}).get("/auth/session").json()

    assert body["user"]["id"] == str(user.id)


def test_wrong_password_and_unknown_address_get_the_same_answer(client, user):
    wrong, unknown = log_in(client, "wrong"), log_in(client, email="nobody@example.com")

    assert wrong.status_code == unknown.status_code == 401
    assert wrong.json() == unknown.json()


def test_user_without_a_password_cannot_log_in_with_an_empty_one(client, admin):
    assert log_in(client, "", admin.email).status_code == 401


@pytest.mark.parametrize("password", ["पासवर्ड" * 10, "  padded  "])
def test_password_is_kept_exactly(client, admin, admin_client, password):
    set_password(admin_client, password)

    assert log_in(client, password, admin.email).status_code == 200
    assert log_in(client, password[:-1], admin.email).status_code == 401


def test_short_password_is_refused(admin_client):
    assert "newPassword" in set_password(admin_client, "1234567").json()["fieldErrors"]


def test_changing_a_password_needs_the_current_one(sign_in, user):
    assert set_password(sign_in(user)).json()["code"] == "current_password_required"


def test_wrong_current_password_is_refused(sign_in, user):
    response = set_password(sign_in(user), currentPassword="wrong")

    assert (response.status_code, response.json()["code"]) == (422, "current_password_incorrect")


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 204), (16, 422)])
def test_link_session_may_reset_the_password_for_fifteen_minutes(
    sign_in, user, minutes, expected_status
):
    link_client = sign_in(user, is_opened_by_link=True)

    with time_machine.travel(timedelta(minutes=minutes)):
        assert set_password(link_client).status_code == expected_status


def test_setting_a_password_ends_only_the_other_sessions(sign_in, user):
    this_phone, other_phone = sign_in(user), sign_in(user)

    set_password(this_phone, currentPassword=PASSWORD)

    assert this_phone.get("/auth/session").status_code == 200
    assert other_phone.get("/auth/session").status_code == 401


def test_ten_failures_block_even_the_right_password(client, user):
    statuses = [log_in(client, "wrong").status_code for _ in range(10)]

    assert [*statuses, log_in(client).status_code] == [401] * 10 + [429]


def test_successful_logins_are_not_limited(client, user):
    assert {log_in(client).status_code for _ in range(12)} == {200}


def test_hundred_failures_block_the_client(client, user):
    statuses = {log_in(client, email=f"u{index}@example.com").status_code for index in range(100)}

    response = log_in(client)

    assert statuses == {401}
    assert (response.status_code, response.json()["code"]) == (429, "too_many_client_logins")


def test_logins_stay_limited_while_redis_is_down(client, stopped_redis):
    statuses = [log_in(client, email="outage@example.com").status_code for _ in range(11)]

    assert statuses == [401] * 10 + [429]
