from datetime import timedelta

import pytest
import time_machine

from harness.inbox import get_text_body
from harness.jobs import run_queued_jobs
from parakh.members.tasks import enqueue_unsent_invitations
from tests.factories.accounts import create_invitation, create_user


@pytest.fixture
def invitee_client(session, sign_in):
    return sign_in(create_user(session, "invitee@example.com"))


def invite_user(client, email="invitee@example.com", role="analyst"):
    return client.post("/invitations", json={"email": email, "role": role})


def test_invitation_email_names_the_brand(admin_client, inbox):
    invite_user(admin_client)
    run_queued_jobs()

    [message] = inbox.find_messages("invitee@example.com")
    assert "Kesari Herbals" in get_text_body(message)


def test_brand_name_stays_text_in_the_email(admin_client, inbox):
    admin_client.put("/brands/current", json={"name": "<b>A</b>\r\nBcc: b", "category": "Food"})

    invite_user(admin_client)
    run_queued_jobs()

    [message] = inbox.messages
    assert "&lt;b&gt;A&lt;/b&gt;" in get_text_body(message, "html")
    assert message["Bcc"] is None


def test_invitation_email_is_sent_once_smtp_returns(admin_client, inbox):
    inbox.stop()
    invite_user(admin_client)
    run_queued_jobs()

    inbox.start()
    enqueue_unsent_invitations()
    enqueue_unsent_invitations()
    run_queued_jobs()

    assert len(inbox.messages) == 1


def test_invitation_waits_for_the_invitee_to_accept(admin_client, invitee_client):
    invite_user(admin_client, "Invitee@Example.com")

    body = invitee_client.get("/auth/session").json()

    assert body["member"] is None
    assert [item["brandName"] for item in body["invitations"]] == ["Kesari Herbals"]


def test_accepting_gives_the_invited_role(admin_client, invitee_client, brand):
    invitation_id = invite_user(admin_client, role="admin").json()["id"]

    member = invitee_client.post(f"/invitations/{invitation_id}/accept").json()

    assert (member["brandId"], member["role"]) == (str(brand.id), "admin")


def test_only_the_invited_address_can_accept(session, sign_in, brand):
    invitation = create_invitation(session, brand)

    response = sign_in(create_user(session)).post(f"/invitations/{invitation.id}/accept")

    assert response.status_code == 404


def test_invitation_expires_after_seven_days(admin_client, invitee_client):
    invitation_id = invite_user(admin_client).json()["id"]

    with time_machine.travel(timedelta(days=7, seconds=1)):
        response = invitee_client.post(f"/invitations/{invitation_id}/accept")

    assert response.status_code == 404


def test_revoked_invitation_cannot_be_accepted(admin_client, invitee_client):
    invitation_id = invite_user(admin_client).json()["id"]

    admin_client.delete(f"/invitations/{invitation_id}")

    assert invitee_client.post(f"/invitations/{invitation_id}/accept").status_code == 404


def test_member_of_another_brand_cannot_accept(session, other_brand, analyst, analyst_client):
    invitation = create_invitation(session, other_brand, email=analyst.email)

    response = analyst_client.post(f"/invitations/{invitation.id}/accept")

    assert response.json()["code"] == "already_in_brand"


def test_inviting_a_member_is_refused(admin_client, analyst):
    assert invite_user(admin_client, analyst.email).json()["code"] == "already_member"


def test_inviting_again_replaces_the_invitation(admin_client):
    invite_user(admin_client, role="analyst")
    invite_user(admin_client, role="admin")

    items = admin_client.get("/invitations").json()["items"]

    assert [item["role"] for item in items] == ["admin"]


def test_fifty_first_invitation_of_a_day_is_refused(admin_client):
    statuses = [invite_user(admin_client).status_code for _ in range(51)]

    assert statuses == [201] * 50 + [429]
