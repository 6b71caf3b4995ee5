from datetime import timedelta

import jwt
import time_machine

from parakh.auth.models import PushPlatform
from parakh.auth.sessions import authenticate_token, set_push_token


def test_sign_out_takes_effect_on_the_next_request(admin_client):
    admin_client.post("/auth/logout")

    assert admin_client.get("/auth/session").status_code == 401


def test_push_registration_racing_a_sign_out_does_not_restore_the_session(session, admin_client):
    user_session = authenticate_token(session, token=admin_client.token)
    admin_client.post("/auth/logout")

    set_push_token(
        session, user_session=user_session, push_token="token-1", push_platform=PushPlatform.IOS
    )
    session.commit()

    assert admin_client.get("/auth/session").status_code == 401


def test_session_expires_after_ninety_idle_days(admin_client):
    with time_machine.travel(timedelta(days=90, minutes=1)):
        assert admin_client.get("/auth/session").status_code == 401


def test_use_keeps_a_session_open(admin_client):
    with time_machine.travel(timedelta(days=80)):
        admin_client.get("/auth/session")

    with time_machine.travel(timedelta(days=160)):
        assert admin_client.get("/auth/session").status_code == 200


def test_token_signed_with_another_key_is_refused(admin_client, create_client):
    claims = jwt.decode(admin_client.token, options={"verify_signature": False})
    token = jwt.encode(claims, jwt.Key.load("x" * 32, "HS256"), "HS256")

    response = create_client({"Authorization": f"Bearer {token}"}).get("/auth/session")

    assert response.status_code == 401
