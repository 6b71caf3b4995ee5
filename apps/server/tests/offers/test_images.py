from datetime import timedelta
from io import BytesIO

import pytest
from PIL import ExifTags, Image
from sqlalchemy import delete, select

from parakh.brands.models import Brand
from parakh.core.clock import get_current_time
from parakh.core.images import DISPLAY_SIZE, MAX_IMAGE_BYTES
from parakh.offers.models import OfferImage
from parakh.offers.tasks import delete_unused_offer_images
from tests.factories.alerts import build_photo
from tests.factories.offers import create_offer, create_offer_image
from tests.offers.requests import build_offer_body


def upload_image(client, content):
    return client.post("/offer-images", files={"file": ("banner.jpg", content, "image/jpeg")})


def list_stored_image_ids(stack):
    return {path.stem for path in stack.storage_directory.rglob("*.jpg")}


def test_offer_serves_resized_image_without_exif(admin_client, analyst_client):
    exif = Image.Exif()
    exif[ExifTags.Base.Make] = "Phone maker"
    content = build_photo(size=(3000, 1500), exif=exif)
    image_id = upload_image(admin_client, content).json()["id"]
    offer = admin_client.post("/offers", json=build_offer_body(imageId=image_id)).json()

    image = Image.open(BytesIO(analyst_client.get(offer["imageUrl"]).content))

    assert (image.format, image.width, dict(image.getexif())) == ("JPEG", DISPLAY_SIZE, {})


@pytest.mark.parametrize("content", [b"%PDF-1.7", b"", build_photo(image_format="PNG")[:60]])
def test_file_that_is_no_image_is_refused(admin_client, stack, content):
    response = upload_image(admin_client, content)

    assert (response.status_code, response.json()["code"]) == (422, "image_unreadable")
    assert list_stored_image_ids(stack) == set()


@pytest.mark.parametrize(
    ("size_bytes", "expected_status"), [(MAX_IMAGE_BYTES, 201), (MAX_IMAGE_BYTES + 1, 413)]
)
def test_image_size_limit_is_exact(admin_client, size_bytes, expected_status):
    content = build_photo(image_format="PNG").ljust(size_bytes, b"\0")

    assert upload_image(admin_client, content).status_code == expected_status


@pytest.mark.parametrize(
    ("height", "expected_code"), [(5_000, None), (5_001, "image_too_many_pixels")]
)
def test_image_is_limited_to_fifty_megapixels(admin_client, height, expected_code):
    output = BytesIO()
    Image.new("1", (10_000, height)).save(output, "PNG")

    assert upload_image(admin_client, output.getvalue()).json().get("code") == expected_code


def test_offer_cannot_use_other_brands_image(admin_client, session, other_brand):
    image = create_offer_image(session, other_brand)

    response = admin_client.post("/offers", json=build_offer_body(imageId=str(image.id)))

    assert (response.status_code, response.json()["code"]) == (422, "unknown_image")


def test_editing_without_image_id_removes_image(admin_client, session, brand):
    offer = create_offer(session, brand, image_id=create_offer_image(session, brand).id)

    response = admin_client.put(f"/offers/{offer.id}", json=build_offer_body())

    assert response.json()["imageUrl"] is None


def test_cleanup_deletes_only_old_unused_images(stack, session, brand):
    two_days_ago = get_current_time() - timedelta(days=2)
    create_offer_image(session, brand, created_at=two_days_ago)
    used_image = create_offer_image(session, brand, created_at=two_days_ago)
    recent_image = create_offer_image(session, brand)
    create_offer(session, brand, image_id=used_image.id)

    delete_unused_offer_images()

    assert set(session.scalars(select(OfferImage.id))) == {used_image.id, recent_image.id}
    assert list_stored_image_ids(stack) == {str(used_image.id), str(recent_image.id)}


def test_deleting_brand_deletes_images_that_offers_use(session, brand):
    create_offer(session, brand, image_id=create_offer_image(session, brand).id)

    session.execute(delete(Brand).where(Brand.id == brand.id))
    session.commit()

    assert session.scalars(select(OfferImage)).all() == []
