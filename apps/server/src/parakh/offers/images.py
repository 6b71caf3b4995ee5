"""Offer images are uploaded on their own, so that an offer is saved in one request."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from parakh.core.clock import get_current_time
from parakh.core.errors import InvalidInputError, TooLargeError
from parakh.core.images import ImageErrorCode, InvalidImageError, decode_image, encode_jpeg
from parakh.core.storage import (
    build_storage_path,
    delete_objects_after_commit,
    read_object,
    write_object,
)
from parakh.offers.models import Offer, OfferImage

IMAGE_MEDIA_TYPE = "image/jpeg"
UNUSED_IMAGE_LIFETIME = timedelta(days=1)


def create_image(session: Session, *, brand_id: UUID, content: bytes) -> OfferImage:
    """Store a re-encoded copy of `content`, without its metadata."""
    try:
        jpeg = encode_jpeg(decode_image(content))
    except InvalidImageError as error:
        error_type = TooLargeError if error.code is ImageErrorCode.TOO_LARGE else InvalidInputError
        raise error_type(error.code, str(error), field="file") from error

    image = OfferImage(brand_id=brand_id)
    session.add(image)
    session.flush()
    write_object(session, _build_image_path(brand_id, image.id), jpeg)
    return image


def read_image(*, brand_id: UUID, image_id: UUID) -> bytes:
    return read_object(_build_image_path(brand_id, image_id))


def lock_image(session: Session, *, brand_id: UUID, image_id: UUID) -> None:
    """Check that the brand has the image, and keep it from deletion until the commit."""
    statement = select(OfferImage.id).filter_by(id=image_id, brand_id=brand_id)
    if session.scalar(statement.with_for_update(read=True)) is None:
        message = f"imageId {image_id} is not an image of this brand."
        raise InvalidInputError("unknown_image", message, field="imageId")


def delete_unused_images(session: Session) -> None:
    """Delete the images that no offer shows, except those that an open form may still hold."""
    statement = select(OfferImage).where(
        OfferImage.created_at < get_current_time() - UNUSED_IMAGE_LIFETIME,
        ~exists().where(Offer.image_id == OfferImage.id),
    )
    for image in session.scalars(statement.with_for_update(skip_locked=True)):
        session.delete(image)
        delete_objects_after_commit(session, _build_image_path(image.brand_id, image.id))


def _build_image_path(brand_id: UUID, image_id: UUID) -> str:
    return build_storage_path(brand_id, "offer-images", f"{image_id}.jpg")
