import hashlib
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from parakh.alerts.models import CounterfeitReport
from parakh.alerts.photos import PhotoVariant, build_photo_path
from parakh.core.images import MAX_IMAGE_BYTES
from parakh.core.storage import read_object
from tests.factories.alerts import build_photo, build_report_body, create_alert


@pytest.fixture
def post_report(consumer_client):
    def post(**options):
        response = consumer_client.post("/consumer-api/reports", json=build_report_body(**options))
        assert response.status_code == 201
        return response.json()

    return post


def build_sideways_photo_with_gps():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}
    return build_photo(size=(2000, 1000), exif=exif, comment="owner’s name")


def build_oversized_png():
    output = BytesIO()
    Image.new("1", (7100, 7100)).save(output, "PNG")
    return output.getvalue()


@pytest.mark.parametrize(
    ("image_format", "extension"), [("JPEG", "jpg"), ("PNG", "png"), ("WEBP", "webp")]
)
def test_original_is_kept_with_its_hash(post_report, session, image_format, extension):
    original = build_photo(image_format=image_format)

    report = session.get(CounterfeitReport, post_report(photo=original)["id"])

    assert read_object(build_photo_path(report, PhotoVariant.ORIGINAL)) == original
    assert report.photo_sha256 == hashlib.sha256(original).hexdigest()
    assert report.photo_extension == extension


@pytest.mark.parametrize(
    ("url_field", "expected_size"), [("photoUrl", (640, 1280)), ("thumbnailUrl", (120, 240))]
)
def test_served_copy_is_upright_resized_and_without_metadata(
    post_report, analyst_client, url_field, expected_size
):
    alert_id = post_report(photo=build_sideways_photo_with_gps())["id"]
    url = analyst_client.get(f"/alerts/{alert_id}").json()[url_field]

    image = Image.open(BytesIO(analyst_client.get(url).content))

    assert image.size == expected_size
    assert not image.getexif()
    assert "comment" not in image.info


@pytest.mark.parametrize(
    ("build_options", "expected_error"),
    [
        (lambda: {"photo": b"%PDF-1.7"}, "image_unreadable"),
        (lambda: {"photo": build_photo(size=(800, 600))[:2000]}, "image_unreadable"),
        (lambda: {"photoBase64": "फोटो"}, "image_unreadable"),
        (lambda: {"photoBase64": "https://example.com/photo.jpg"}, "image_unreadable"),
        (lambda: {"photo": build_photo().ljust(MAX_IMAGE_BYTES + 1, b"0")}, "image_too_large"),
        (lambda: {"photo": build_oversized_png()}, "image_too_many_pixels"),
    ],
    ids=["not an image", "truncated", "not base64", "URL", "over 8 MiB", "over 50 megapixels"],
)
def test_invalid_photo_keeps_report_with_photo_error(
    post_report, admin_client, build_options, expected_error
):
    receipt = post_report(**build_options())

    alert = admin_client.get(f"/alerts/{receipt['id']}").json()
    assert receipt["photoError"] == expected_error
    assert (alert["photoError"], alert["photoUrl"]) == (expected_error, None)


def test_photo_of_exactly_8_mib_is_accepted(post_report):
    assert post_report(photo=build_photo().ljust(MAX_IMAGE_BYTES, b"0"))["photoError"] is None


def test_alert_without_photo_has_no_photo_route(admin_client, session, brand):
    alert = create_alert(session, brand)

    assert admin_client.get(f"/alerts/{alert.id}/photo").status_code == 404
