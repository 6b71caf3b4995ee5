from io import BytesIO
from zipfile import ZipFile

from pypdf import PdfReader

from harness.jobs import run_queued_jobs


def request_pack(client, reports, **body):
    alert_ids = [str(report.id) for report in reports]
    return client.post("/evidence-exports", json={"alertIds": alert_ids, **body})


def build_pack(client, reports, **body):
    """Return the path of the finished export."""
    export_id = request_pack(client, reports, **body).json()["id"]
    run_queued_jobs()
    return f"/evidence-exports/{export_id}"


def download_pack(client, reports, **body):
    response = client.get(f"{build_pack(client, reports, **body)}/file")
    return ZipFile(BytesIO(response.raise_for_status().content))


def list_stored_packs(stack):
    return list(stack.storage_directory.glob("brands/*/evidence/*"))


def read_pdf_pages(pack):
    return PdfReader(BytesIO(pack.read("evidence.pdf"))).pages


def read_pdf_text(pack):
    return " ".join(word for page in read_pdf_pages(pack) for word in page.extract_text().split())


def read_csv_text(pack):
    return pack.read("reports.csv").decode("utf-8-sig")
