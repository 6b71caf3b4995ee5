import pytest

JSON_HEADERS = {"Content-Type": "application/json"}


def test_health_answers_when_the_database_does(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_unknown_path_has_the_error_shape(client):
    assert client.get("/unknown").json() == {"code": "not_found", "message": "Not Found"}


def test_validation_error_names_each_field(client):
    body = client.post("/auth/login", json={"email": "no-at-sign"}).json()

    assert (body["code"], set(body["fieldErrors"])) == ("validation_failed", {"email", "password"})


def test_validation_error_does_not_repeat_the_password(client):
    response = client.post(
        "/auth/login", json={"email": "a@example.com", "password": "s3cret" * 50}
    )

    assert response.status_code == 422
    assert "s3cret" not in response.text


@pytest.mark.parametrize("body", ["{", r'{"name": "a\u0000"}', r'{"name": "\ud800"}'])
def test_body_that_cannot_be_stored_gets_422(admin_client, body):
    assert admin_client.post("/api-keys", content=body, headers=JSON_HEADERS).status_code == 422


def test_nul_in_a_query_gets_422(admin_client):
    assert admin_client.get("/consumers?search=%00").status_code == 422


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 201), (1, 413)])
def test_body_is_limited_to_one_mebibyte(admin_client, excess_bytes, expected_status):
    body = '{"name": "Consumer app"}'.ljust(1024 * 1024 + excess_bytes)

    response = admin_client.post("/api-keys", content=body, headers=JSON_HEADERS)

    assert response.status_code == expected_status
