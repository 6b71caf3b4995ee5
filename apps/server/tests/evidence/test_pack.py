import csv
import subprocess
from hashlib import sha256
from io import BytesIO, StringIO

import pytest
import time_machine
from PIL import ExifTags, Image

from parakh.alerts.photos import PhotoVariant, build_photo_path
from parakh.core.clock import get_india_midnight, get_india_today
from parakh.core.storage import write_object
from parakh.evidence.archive import AlteredPhotoError
from tests.evidence.packs import (
    build_pack,
    download_pack,
    read_csv_text,
    read_pdf_pages,
    read_pdf_text,
)
from tests.factories.alerts import build_photo
from tests.factories.consumers import create_consumer
from tests.factories.files import build_sale, create_product_file
from tests.factories.hotspots import create_report

REPORTER_DETAILS = ["Rohit Sharma", "rohit@example.com", "9876543210"]


@pytest.fixture
def original_photo():
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "Rohit Sharma"
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}
    return build_photo(exif=exif)


@pytest.fixture
def report(session, brand, original_photo):
    consumer = create_consumer(
        session, brand, name="Rohit Sharma", email="rohit@example.com", phone="+919876543210"
    )
    return create_report(
        session,
        brand,
        photo=original_photo,
        consumer_id=consumer.id,
        product_sku="HO-200",
        batch="AH-2291",
        shop_name="Gupta General Store",
    )


def run_sha256sum(directory):
    return subprocess.run(
        ["sha256sum", "--strict", "-c", "SHA256SUMS"], cwd=directory, capture_output=True, text=True
    )


def read_records(pack):
    return list(csv.DictReader(StringIO(read_csv_text(pack))))


@pytest.mark.parametrize("has_details", [False, True])
def test_sha256sum_verifies_every_file(admin_client, report, tmp_path, has_details):
    pack = download_pack(admin_client, [report], includeReporterDetails=has_details)
    pack.extractall(tmp_path)

    result = run_sha256sum(tmp_path)

    assert pack.namelist() == ["evidence.pdf", "reports.csv", "photos/001.jpg", "SHA256SUMS"]
    assert result.stdout == "evidence.pdf: OK\nreports.csv: OK\nphotos/001.jpg: OK\n"


def test_sha256sum_detects_a_replaced_photo(admin_client, report, tmp_path):
    download_pack(admin_client, [report]).extractall(tmp_path)
    (tmp_path / "photos/001.jpg").write_bytes(build_photo("red"))

    assert "photos/001.jpg: FAILED" in run_sha256sum(tmp_path).stdout


def test_files_are_dated_in_india_time(admin_client, report):
    with time_machine.travel(get_india_midnight(get_india_today()), tick=False):
        pack = download_pack(admin_client, [report])
        today = get_india_today()

    expected = (today.year, today.month, today.day, 0, 0, 0)
    assert {entry.date_time for entry in pack.infolist()} == {expected}


def test_pdf_names_a_city_that_is_its_own_state_once(session, brand, admin_client):
    report = create_report(session, brand, city="Delhi", state="Delhi")

    assert "Delhi, Delhi" not in read_pdf_text(download_pack(admin_client, [report]))


def test_pdf_has_summary_locations_timeline_photo_and_history(session, brand, admin_client, report):
    create_product_file(session, brand, [build_sale(sku="HO-200", name="Amla Hair Oil")])
    admin_client.patch(f"/alerts/{report.id}", json={"status": "confirmed", "note": "Lab result"})

    pack = download_pack(admin_client, [report])

    text = read_pdf_text(pack)
    for expected in ["Summary", "Locations", "12.97160, 77.59460", "Timeline", "Amla Hair Oil"]:
        assert expected in text
    assert "Confirmed admin@example.com Lab result" in text
    assert any(page.images for page in read_pdf_pages(pack))


def test_pdf_claims_nothing_about_admissibility(admin_client, report):
    text = read_pdf_text(download_pack(admin_client, [report])).lower()

    assert [word for word in ("admissib", "court", "certif", "legal") if word in text] == []


def test_default_pack_holds_no_reporter_details_even_from_free_text(session, admin_client, report):
    report.description = "I am Rohit Sharma, call 9876543210."
    report.shop_name = "Ask rohit@example.com"
    session.commit()
    admin_client.patch(f"/alerts/{report.id}", json={"note": "Rang Rohit on +91 98765 43210"})

    pack = download_pack(admin_client, [report])

    for text in (read_pdf_text(pack), read_csv_text(pack)):
        assert [part for part in ("rohit", "sharma", "98765") if part in text.lower()] == []
        assert "Rang [removed] on [removed]" in text


def test_default_photo_has_no_exif(admin_client, report):
    content = download_pack(admin_client, [report]).read("photos/001.jpg")

    assert dict(Image.open(BytesIO(content)).getexif()) == {}


def test_arrival_hash_of_the_original_is_listed(admin_client, report, original_photo):
    pack = download_pack(admin_client, [report])

    assert sha256(original_photo).hexdigest() in read_pdf_text(pack)
    assert sha256(original_photo).hexdigest() in read_csv_text(pack)


def test_reporter_details_are_included_on_request(admin_client, report):
    pack = download_pack(admin_client, [report], includeReporterDetails=True)

    for text in (read_pdf_text(pack), read_csv_text(pack)):
        assert [detail for detail in REPORTER_DETAILS if detail in text] == REPORTER_DETAILS


def test_pack_with_reporter_details_holds_the_original_photos(session, brand, admin_client):
    original = build_photo(image_format="PNG")
    report = create_report(session, brand, photo=original)

    pack = download_pack(admin_client, [report], includeReporterDetails=True)

    assert pack.read("photos/001.png") == original


def test_original_that_changed_in_storage_is_not_handed_over(session, admin_client, report):
    write_object(session, build_photo_path(report, PhotoVariant.ORIGINAL), build_photo("red"))

    with pytest.raises(AlteredPhotoError):
        build_pack(admin_client, [report], includeReporterDetails=True)


def test_reports_are_chronological_and_one_person_keeps_one_number(session, brand, admin_client):
    reports = [
        create_report(session, brand, days_ago=age, north_km=age, consumer_external_id=reporter)
        for age, reporter in [(1, "app-1"), (3, "app-1"), (2, None)]
    ]

    records = read_records(download_pack(admin_client, reports))

    assert [(record["Report ID"], record["Reporter"]) for record in records] == [
        (str(reports[1].id), "Reporter 1"),
        (str(reports[2].id), "Reporter 2"),
        (str(reports[0].id), "Reporter 1"),
    ]


def test_consumers_text_stays_text(session, brand, admin_client):
    report = create_report(session, brand, description="=1+1 <b>bold</b>")

    pack = download_pack(admin_client, [report])

    assert read_records(pack)[0]["Description"] == "'=1+1 <b>bold</b>"
    assert "<b>bold</b>" in read_pdf_text(pack)


def test_report_with_no_place_product_or_photo_is_exported(session, brand, admin_client):
    report = create_report(session, brand, zone=None, city=None, state=None, description="")

    assert "Outside India" in read_pdf_text(download_pack(admin_client, [report]))


def test_description_longer_than_a_page_is_printed_in_full(session, brand, admin_client):
    lines = [f"Line {number}." for number in range(150)]
    photo = build_photo(size=(600, 1280))
    report = create_report(session, brand, description="\n".join(lines), photo=photo)

    text = read_pdf_text(download_pack(admin_client, [report]))

    assert [line for line in lines if line not in text] == []
