from sqlalchemy import select

from parakh.auth.models import User
from parakh.brands.models import Brand
from parakh.core.storage import build_storage_path, get_file_system, write_object


def delete_account(client, **body):
    return client.post("/auth/delete-account", json=body)


def test_analyst_can_delete_their_account(session, admin, analyst_client):
    delete_account(analyst_client)

    assert session.scalars(select(User.email)).all() == [admin.email]


def test_last_admin_cannot_leave_other_members_behind(admin_client, analyst):
    assert delete_account(admin_client, brandName="Kesari Herbals").json()["code"] == "last_admin"


def test_sole_member_must_type_the_brand_name(admin_client):
    assert delete_account(admin_client, brandName="Kesari").json()["code"] == "brand_name_mismatch"


def test_sole_member_deletes_only_their_brand(session, admin_client, other_brand):
    delete_account(admin_client, brandName="Kesari Herbals")

    assert session.scalars(select(Brand.id)).all() == [other_brand.id]


def test_deleting_the_brand_deletes_its_stored_files(session, admin_client, brand):
    path = build_storage_path(brand.id, "files", "sales")
    write_object(session, path, b"content")

    delete_account(admin_client, brandName="Kesari Herbals")

    assert not get_file_system().exists(path)
