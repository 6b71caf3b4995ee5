from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime

import pytest
import time_machine

from tests.factories.consumers import create_consumer


def post_consumer(client, **fields):
    return client.post("/consumers", json={"name": "Asha Verma"} | fields)


def patch_consumer(client, consumer, **changes):
    return client.patch(f"/consumers/{consumer.id}", json=changes)


def test_created_consumer_is_read_back_with_every_field(admin_client, analyst_client):
    fields = {
        "name": "सुनीता देवी",
        "email": "sunita@example.com",
        "phone": "+919876543210",
        "city": "Lucknow",
        "state": "Uttar Pradesh",
        "birthday": "1980-03-14",
        "anniversary": "2004-11-27",
        "consent": True,
    }

    consumer_id = post_consumer(admin_client, **fields).json()["id"]

    body = analyst_client.get(f"/consumers/{consumer_id}").json()
    assert body.items() >= (fields | {"zone": "North", "source": "manual"}).items()


@pytest.mark.parametrize(
    "phone",
    ["9876543210", "98765 43210", "98765-43210", "+919876543210", "+91 98765 43210", "09876543210"],
)
def test_phone_is_stored_with_country_code(admin_client, phone):
    assert post_consumer(admin_client, phone=phone).json()["phone"] == "+919876543210"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("phone", "987654321"),
        ("phone", "98765432101"),
        ("phone", "0987654321"),
        ("phone", "+449876543210"),
        ("phone", "९८७६५४३२१०"),
        ("email", "asha@"),
        ("name", " "),
        ("name", "a" * 101),
        ("name", "a\x00b"),
        ("city", "a" * 101),
        ("birthday", "2100-01-01"),
        ("birthday", "1899-12-31"),
        ("birthday", "1990-02-30"),
        ("anniversary", "2100-01-01"),
    ],
)
def test_invalid_value_is_refused_by_field(admin_client, field, value):
    response = post_consumer(admin_client, **{field: value})

    assert response.status_code == 422
    assert list(response.json()["fieldErrors"]) == [field]


@time_machine.travel(datetime(2026, 6, 30, 19, 0, tzinfo=UTC))
def test_birthday_may_be_today_in_india_but_not_tomorrow(sign_in, admin):
    client = sign_in(admin.user)

    assert post_consumer(client, birthday="2026-07-01").status_code == 201
    assert post_consumer(client, birthday="2026-07-02").status_code == 422


def test_blank_optional_fields_are_null(admin_client):
    body = post_consumer(admin_client, email="", phone=" ", city="", birthday="").json()

    assert [body[field] for field in ("email", "phone", "city", "birthday")] == [None] * 4


@pytest.mark.parametrize(
    ("state", "expected"),
    [("orissa", ("Odisha", "East")), ("KA", ("Karnataka", "South")), ("Dubai", ("Dubai", None))],
)
def test_zone_derives_from_state(admin_client, state, expected):
    body = post_consumer(admin_client, state=state).json()

    assert (body["state"], body["zone"]) == expected


def test_clearing_state_clears_zone(session, brand, admin_client):
    consumer = create_consumer(session, brand, state="Goa", zone="West")

    assert patch_consumer(admin_client, consumer, state=None).json()["zone"] is None


def test_update_keeps_omitted_fields(session, brand, admin_client):
    consumer = create_consumer(session, brand, email="rohit@example.com", consent=True)

    body = patch_consumer(admin_client, consumer, city="Pune").json()

    assert (body["city"], body["email"], body["consent"]) == ("Pune", "rohit@example.com", True)


@pytest.mark.parametrize(
    ("field", "value"), [("email", "Rohit@Example.com"), ("phone", "098765 43210")]
)
def test_duplicate_contact_points_to_existing_record(session, brand, admin_client, field, value):
    existing = create_consumer(session, brand, email="rohit@example.com", phone="+919876543210")

    response = post_consumer(admin_client, **{field: value})

    assert response.status_code == 409
    assert response.json()["code"] == f"duplicate_{field}"
    assert response.json()["existingId"] == str(existing.id)


def test_update_to_duplicate_contact_is_refused(session, brand, admin_client):
    create_consumer(session, brand, phone="+919876543210")
    consumer = create_consumer(session, brand)

    assert patch_consumer(admin_client, consumer, phone="9876543210").status_code == 409


def test_consumer_with_shared_phone_can_be_edited(session, brand, admin_client):
    create_consumer(session, brand, phone="+919876543210", external_id="father")
    consumer = create_consumer(session, brand, phone="+919876543210", external_id="son")

    response = patch_consumer(admin_client, consumer, name="Aarav", phone="9876543210")

    assert response.status_code == 200


def test_contact_of_another_brand_is_no_duplicate(session, other_brand, admin_client):
    create_consumer(session, other_brand, email="asha@example.com")

    assert post_consumer(admin_client, email="asha@example.com").status_code == 201


def test_concurrent_duplicates_create_one_record(admin_client):
    with ThreadPoolExecutor(8) as executor:
        responses = executor.map(
            lambda _: post_consumer(admin_client, phone="9876543210"), range(8)
        )

    assert sorted(response.status_code for response in responses) == [201] + [409] * 7


def test_consent_defaults_to_false(admin_client):
    body = post_consumer(admin_client).json()

    assert (body["consent"], body["consentChangedAt"], body["consentSource"]) == (False, None, None)


@time_machine.travel(datetime(2026, 7, 1, tzinfo=UTC), tick=False)
def test_consent_change_records_time_and_source(session, brand, sign_in, admin):
    consumer = create_consumer(session, brand, consent=True, consent_source="consumerApp")

    body = patch_consumer(sign_in(admin.user), consumer, consent=False).json()

    assert (body["consentChangedAt"], body["consentSource"]) == ("2026-07-01T00:00:00Z", "manual")


def test_unchanged_consent_keeps_its_source(session, brand, admin_client):
    consumer = create_consumer(session, brand, consent=True, consent_source="consumerApp")

    body = patch_consumer(admin_client, consumer, consent=True).json()

    assert body["consentSource"] == "consumerApp"


def test_deleted_consumer_is_gone(session, brand, admin_client):
    path = f"/consumers/{create_consumer(session, brand).id}"

    assert admin_client.delete(path).status_code == 204
    assert admin_client.get(path).status_code == 404
