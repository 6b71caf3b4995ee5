from io import BytesIO

import pytest
from pypdf import PdfReader

from harness.inbox import get_text_body
from parakh.core.database import get_engine
from parakh.reports.exports import emailing, service
from tests.factories.files import build_sale, create_product_file
from tests.reports.helpers import RECORDS_CSV, SALES_Q1, create_export, extract_text, parse_csv

BOARD, AUDITOR = "board@example.com", "auditor@example.com"
SUMMARY_CSV = {"format": "csv"}


def post_email(client, recipients=(BOARD,), **overrides):
    return client.post("/reports/email", json=SALES_Q1 | {"recipients": recipients} | overrides)


def list_exports(client):
    return client.get("/reports/exports").json()["items"]


def read_attachment(message):
    [attachment] = message.iter_attachments()
    return attachment.get_payload(decode=True)


def test_recipient_gets_a_pdf_and_the_export_records_it(session, brand, analyst_client, inbox):
    create_product_file(session, brand, [build_sale(price="250")])

    post_email(analyst_client).raise_for_status()

    [message] = inbox.find_messages(BOARD)
    assert "₹250.00" in extract_text(PdfReader(BytesIO(read_attachment(message))))
    assert [export["sentTo"] for export in list_exports(analyst_client)] == [[BOARD]]


def test_message_names_the_brand_period_and_sender(admin_client, inbox):
    post_email(admin_client, **SUMMARY_CSV)

    [message] = inbox.messages
    assert message["Subject"] == "Kesari Herbals: Sales report · Q1 · FY 2026–27"
    assert message["Reply-To"] == "admin@example.com"
    assert "Kesari Herbals" in get_text_body(message, "html")


def test_records_csv_is_attached(session, brand, admin_client, inbox):
    create_product_file(session, brand, [build_sale(name="சோப்பு")])

    post_email(admin_client, **RECORDS_CSV)

    assert [row["Name"] for row in parse_csv(read_attachment(inbox.messages[0]))] == ["சோப்பு"]


def test_repeated_address_is_sent_once(admin_client):
    response = post_email(admin_client, [BOARD, BOARD.upper()], **SUMMARY_CSV)

    assert response.json()["sentTo"] == [BOARD]


def test_ten_recipients_are_accepted(admin_client):
    recipients = [f"member{index}@example.com" for index in range(10)]

    assert post_email(admin_client, recipients, **SUMMARY_CSV).json()["sentTo"] == recipients


@pytest.mark.parametrize(
    "recipients", [[], ["board@"], [f"member{index}@example.com" for index in range(11)]]
)
def test_invalid_recipients_are_refused_and_nothing_is_stored(admin_client, recipients):
    assert post_email(admin_client, recipients).status_code == 422
    assert list_exports(admin_client) == []


def test_smtp_failure_keeps_the_export(admin_client, inbox):
    inbox.stop()

    response = post_email(admin_client, **SUMMARY_CSV)

    [export] = list_exports(admin_client)
    assert (response.status_code, response.json()["code"]) == (502, "email_failed")
    assert response.json()["exportId"] == export["id"]
    assert (export["sentTo"], export["unsentTo"]) == ([], [BOARD])


def test_retry_sends_the_kept_snapshot(session, brand, admin_client, inbox):
    create_product_file(session, brand, [build_sale()])
    inbox.stop()
    export_id = post_email(admin_client, **RECORDS_CSV).json()["exportId"]
    create_product_file(session, brand, [build_sale(sku="later")])
    inbox.start()

    post_email(admin_client, exportId=export_id, **RECORDS_CSV)

    [export] = list_exports(admin_client)
    assert (export["sentTo"], export["unsentTo"]) == ([BOARD], [])
    assert len(parse_csv(read_attachment(inbox.messages[0]))) == 1


def test_partly_refused_list_names_the_refused_address(admin_client, inbox):
    inbox.refused_recipients.add(AUDITOR)

    export = post_email(admin_client, [BOARD, AUDITOR], **SUMMARY_CSV).json()

    assert (export["sentTo"], export["unsentTo"]) == ([BOARD], [AUDITOR])


def test_wholly_refused_list_has_its_own_code(admin_client, inbox):
    inbox.refused_recipients.add(BOARD)

    response = post_email(admin_client, **SUMMARY_CSV)

    assert (response.status_code, response.json()["code"]) == (502, "recipients_refused")


def test_hung_smtp_server_is_abandoned(admin_client, inbox, monkeypatch):
    monkeypatch.setattr(emailing, "REQUEST_TIMEOUT_SECONDS", 0)
    monkeypatch.setattr(emailing, "MIN_SMTP_TIMEOUT_SECONDS", 0.2)
    inbox.delay_seconds = 5

    response = post_email(admin_client, **SUMMARY_CSV)

    assert (response.status_code, response.json()["code"]) == (502, "email_failed")


def test_no_database_connection_is_held_during_smtp(admin_client, monkeypatch):
    connection_counts = []

    def record_connection_count(*, recipients, **_):
        connection_counts.append(get_engine().pool.checkedout())
        return recipients

    monkeypatch.setattr(emailing, "send_email", record_connection_count)

    post_email(admin_client, **SUMMARY_CSV)

    assert connection_counts == [0]


def test_sending_again_adds_to_the_recipients(admin_client):
    export_id = post_email(admin_client, **SUMMARY_CSV).json()["id"]

    response = post_email(admin_client, [AUDITOR, BOARD], exportId=export_id, **SUMMARY_CSV)

    assert response.json()["sentTo"] == [BOARD, AUDITOR]


def test_export_of_another_period_is_refused(admin_client):
    export = create_export(admin_client, SALES_Q1 | {"to": "2026-04-30"})

    response = post_email(admin_client, exportId=export["id"])

    assert (response.status_code, response.json()["code"]) == (422, "export_mismatch")


def test_another_brands_export_is_not_found(admin_client, other_admin_client):
    export = create_export(other_admin_client, SALES_Q1)

    assert post_email(admin_client, exportId=export["id"]).status_code == 404


@pytest.mark.parametrize(
    ("module", "limit_name", "limit"),
    [(service, "MAX_INLINE_RECORD_COUNTS", {"sales": 1}), (emailing, "MAX_ATTACHMENT_BYTES", 1)],
)
def test_oversized_attachment_is_refused_and_nothing_is_stored(
    session, brand, admin_client, stack, monkeypatch, module, limit_name, limit
):
    monkeypatch.setattr(module, limit_name, limit)
    create_product_file(session, brand, [build_sale()] * 2)

    response = post_email(admin_client, **RECORDS_CSV)

    assert (response.status_code, response.json()["code"]) == (422, "attachment_too_large")
    assert list_exports(admin_client) == []
    assert list(stack.storage_directory.glob("**/report-exports/*")) == []


def test_sixty_first_email_of_a_brand_in_an_hour_is_refused(brand, admin_client, analyst_client):
    for _ in range(59):
        emailing.EMAIL_RATE_LIMIT.record_request(brand.id)

    assert post_email(admin_client, **SUMMARY_CSV).status_code == 200
    assert post_email(analyst_client, **SUMMARY_CSV).status_code == 429


def test_recent_recipients_are_the_brands_accepted_addresses_latest_first(
    admin_client, other_admin_client, inbox
):
    inbox.refused_recipients.add("typo@example.com")
    post_email(admin_client, [AUDITOR, BOARD], **SUMMARY_CSV)
    post_email(admin_client, [BOARD, "typo@example.com"], **SUMMARY_CSV)
    post_email(other_admin_client, ["rival@example.com"], **SUMMARY_CSV)

    assert admin_client.get("/reports/recipients").json()["items"] == [BOARD, AUDITOR]
