import re
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from harness.inbox import get_text_body
from harness.jobs import run_queued_jobs
from parakh.auth.models import SignInLink, User
from parakh.auth.tasks import enqueue_unsent_sign_in_links


def request_link(client, email="new@example.com"):
    return client.post("/auth/magic", json={"email": email})


def redeem_link(client, token):
    return client.post("/auth/magic/redeem", json={"token": token})


def read_link_token(inbox):
    run_queued_jobs()
    pattern = r"https://parakh\.example\.com/auth/magic/open#token=(\S+)"
    return re.search(pattern, get_text_body(inbox.messages[-1]))[1]


@pytest.fixture
def link_token(client, inbox):
    request_link(client)
    return read_link_token(inbox)


def test_redeeming_a_link_to_an_unknown_address_signs_up(client, create_client, link_token):
    token = redeem_link(client, link_token).json()["token"]

    body = create_client({"Authorization": f"Bearer {token}"}).get("/auth/session").json()

    assert (body["user"]["email"], body["brand"]) == ("new@example.com", None)


def test_link_reaches_the_existing_account_in_any_letter_case(client, inbox, session, admin):
    request_link(client, "Admin@EXAMPLE.com")

    redeem_link(client, read_link_token(inbox)).raise_for_status()

    assert session.scalars(select(User.id)).all() == [admin.auth_user_id]


def test_unredeemed_link_creates_no_account(session, link_token):
    assert session.scalar(select(User)) is None


def test_answer_does_not_reveal_whether_the_address_exists(client, admin):
    known, unknown = request_link(client, admin.email), request_link(client)

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


def test_link_works_only_once(client, link_token):
    redeem_link(client, link_token)

    assert redeem_link(client, link_token).json()["code"] == "invalid_link"


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 200), (15, 401)])
def test_link_is_valid_for_fifteen_minutes(client, link_token, minutes, expected_status):
    with time_machine.travel(timedelta(minutes=minutes)):
        assert redeem_link(client, link_token).status_code == expected_status


def test_landing_page_offers_to_open_the_app(client):
    assert ">Open Parakh</a>" in client.get("/auth/magic/open").text


def test_loading_the_landing_page_does_not_spend_the_token(client, link_token):
    client.get(f"/auth/magic/open#token={link_token}")

    assert redeem_link(client, link_token).status_code == 200


def test_token_is_not_stored(session, link_token):
    assert link_token not in session.scalar(select(SignInLink.token_hash))


def test_link_requested_while_redis_is_down_is_sent_when_it_returns(client, inbox, stopped_redis):
    request_link(client)

    stopped_redis.start()
    enqueue_unsent_sign_in_links()

    assert redeem_link(client, read_link_token(inbox)).status_code == 200


def test_link_requested_while_smtp_is_down_is_sent_when_it_returns(client, inbox):
    inbox.stop()
    request_link(client)
    run_queued_jobs()

    inbox.start()
    enqueue_unsent_sign_in_links()

    assert redeem_link(client, read_link_token(inbox)).status_code == 200


def test_sixth_link_for_an_address_is_refused(client):
    statuses = [request_link(client).status_code for _ in range(6)]

    assert statuses == [202] * 5 + [429]


def test_hundred_and_first_link_for_a_client_is_refused(client):
    responses = [request_link(client, f"u{index}@example.com") for index in range(101)]

    assert [response.status_code for response in responses] == [202] * 100 + [429]
    assert responses[-1].json()["code"] == "too_many_client_links"
