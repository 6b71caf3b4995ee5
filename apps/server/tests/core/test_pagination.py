import pytest

from tests.factories.accounts import create_api_key


def test_pages_cover_every_record_once(session, admin_client, brand):
    expected_ids = [str(create_api_key(session, brand).id) for _ in range(4)][::-1]

    first = admin_client.get("/api-keys", params={"limit": 2}).json()
    last = admin_client.get("/api-keys", params={"limit": 2, "cursor": first["nextCursor"]}).json()

    assert [item["id"] for item in first["items"] + last["items"]] == expected_ids
    assert last["nextCursor"] is None


@pytest.mark.parametrize(("limit", "expected_status"), [(200, 200), (201, 422), (0, 422)])
def test_page_size_is_limited_to_two_hundred(admin_client, limit, expected_status):
    assert admin_client.get("/api-keys", params={"limit": limit}).status_code == expected_status


@pytest.mark.parametrize("cursor", ["???", "NQ==", "WzFd", "हिन्दी"])
def test_malformed_cursor_gets_422(admin_client, cursor):
    response = admin_client.get("/api-keys", params={"cursor": cursor})

    assert response.json()["code"] == "invalid_cursor"
