from sqlalchemy import select

from parakh.brands.models import Brand
from tests.factories.accounts import create_user

BRAND = {"name": "Nila Foods", "category": "Food"}


def test_creator_becomes_the_admin(session, sign_in):
    user_client = sign_in(create_user(session))

    user_client.post("/brands", json=BRAND)

    body = user_client.get("/auth/session").json()
    assert (body["brand"]["name"], body["member"]["role"]) == ("Nila Foods", "admin")


def test_member_cannot_create_a_second_brand(session, admin_client, brand):
    response = admin_client.post("/brands", json=BRAND)

    assert response.status_code == 409
    assert session.scalars(select(Brand.id)).all() == [brand.id]


def test_blank_name_is_refused(admin_client):
    response = admin_client.put("/brands/current", json=BRAND | {"name": "  "})

    assert list(response.json()["fieldErrors"]) == ["name"]


def test_profile_change_reaches_other_members(admin_client, analyst_client):
    admin_client.put("/brands/current", json=BRAND)

    assert analyst_client.get("/auth/session").json()["brand"]["name"] == "Nila Foods"


def test_user_without_a_brand_is_told_so(session, sign_in):
    assert sign_in(create_user(session)).get("/members").json()["code"] == "brand_required"
