import pytest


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
    headers = {"Content-Type": "application/json"}

    assert admin_client.post("/api-keys", content=body, headers=headers).status_code == 422


def test_nul_in_a_query_gets_422(admin_client):
    assert admin_client.get("/consumers?search=%00").status_code == 422


def test_body_over_one_mebibyte_gets_413(admin_client):
    assert admin_client.post("/api-keys", json={"name": "x" * 1024 * 1024}).status_code == 413
