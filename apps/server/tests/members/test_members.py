from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import select

from parakh.auth.models import UserSession
from parakh.members.models import Member, Role
from tests.factories.accounts import create_member


def change_role(client, member, role):
    return client.patch(f"/members/{member.id}", json={"role": role})


def set_push_token(client, token):
    return client.patch("/members/me", json={"pushToken": token, "pushPlatform": "ios"})


def list_push_tokens(session):
    return session.execute(
        select(UserSession.user_id, UserSession.push_token)
        .where(UserSession.push_token.is_not(None))
        .order_by(UserSession.push_token)
    ).all()


def test_list_holds_only_the_brands_members(admin_client, analyst, other_admin_client):
    items = admin_client.get("/members").json()["items"]

    assert [item["email"] for item in items] == ["admin@example.com", "analyst@example.com"]


def test_role_change_takes_effect_on_the_next_request(admin_client, analyst, analyst_client):
    change_role(admin_client, analyst, "admin")

    assert analyst_client.post("/api-keys", json={"name": "App"}).status_code == 201


def test_removed_member_is_signed_out(admin_client, analyst, analyst_client):
    admin_client.delete(f"/members/{analyst.id}")

    assert analyst_client.get("/members").status_code == 401


def test_last_admin_cannot_be_demoted(admin, admin_client):
    assert change_role(admin_client, admin, "analyst").json()["code"] == "last_admin"


def test_last_admin_cannot_be_removed(admin, admin_client, analyst):
    assert admin_client.delete(f"/members/{admin.id}").json()["code"] == "last_admin"


def test_two_admins_demoting_each_other_leave_one(session, sign_in, brand, admin, admin_client):
    second = create_member(session, brand, Role.ADMIN)

    with ThreadPoolExecutor() as pool:
        clients = [admin_client, sign_in(second.user)]
        list(pool.map(change_role, clients, [second, admin], ["analyst", "analyst"]))

    assert sorted(session.scalars(select(Member.role))) == [Role.ADMIN, Role.ANALYST]


def test_analyst_can_turn_off_their_notifications(analyst_client):
    analyst_client.patch("/members/me", json={"notificationsEnabled": False})

    assert analyst_client.get("/auth/session").json()["member"]["notificationsEnabled"] is False


def test_each_phone_keeps_its_own_push_token(session, sign_in, admin):
    set_push_token(sign_in(admin.user), "first")
    set_push_token(sign_in(admin.user), "second")

    assert list_push_tokens(session) == [(admin.user.id, "first"), (admin.user.id, "second")]


def test_sign_out_removes_the_push_token(session, admin_client):
    set_push_token(admin_client, "phone")

    admin_client.post("/auth/logout")

    assert list_push_tokens(session) == []


def test_push_token_moves_to_the_phones_new_user(session, admin_client, analyst, analyst_client):
    set_push_token(admin_client, "phone")

    set_push_token(analyst_client, "phone")

    assert list_push_tokens(session) == [(analyst.user.id, "phone")]
