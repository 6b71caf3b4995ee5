import re

from harness.inbox import get_text_body
from harness.processes import wait_until

EMAIL = "private.person@example.com"
PHONE = "9812345670"
PASSWORD = "a private password"


def read_logs(stack):
    return "".join(path.read_text() for path in stack.directory.glob("*.log"))


def test_log_line_carries_the_request_id_of_the_response(stack, client):
    request_id = client.get("/health").headers["X-Request-ID"]

    assert wait_until(
        lambda: f"[{request_id}] parakh.requests: GET get_health 200" in read_logs(stack)
    )


def test_logs_hold_no_credential_or_contact_detail(stack, client, headers):
    client.post("/auth/magic", json={"email": EMAIL})
    [message] = wait_until(lambda: stack.inbox.find_messages(EMAIL))
    link_token = re.search(r"#token=(\S+)", get_text_body(message))[1]
    client.post("/auth/magic/redeem", json={"token": link_token})
    client.post("/auth/login", json={"email": EMAIL, "password": PASSWORD})
    consumer = {"name": "Private Person", "email": EMAIL, "phone": PHONE, "consent": True}
    client.put(f"/consumer-api/consumers/{PHONE}", json=consumer)
    client.post("/consumers", json=consumer)
    client.get("/consumers", params={"search": PHONE})
    request_id = client.get("/health").headers["X-Request-ID"]
    wait_until(lambda: request_id in read_logs(stack))

    secrets = [EMAIL, PHONE, PASSWORD, link_token, *(value[-30:] for value in headers.values())]
    assert [secret for secret in secrets if secret in read_logs(stack)] == []
