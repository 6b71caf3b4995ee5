"""A report's photo: the original as evidence, and the re-encoded copies that members see."""

import hashlib
from base64 import b64decode
from dataclasses import dataclass
from enum import StrEnum
from io import BytesIO

from PIL import Image
from sqlalchemy.orm import Session

from parakh.alerts.models import CounterfeitReport
from parakh.core.images import (
    THUMBNAIL_SIZE,
    ImageErrorCode,
    InvalidImageError,
    decode_image,
    encode_jpeg,
)
from parakh.core.storage import build_storage_path, write_object


class PhotoVariant(StrEnum):
    ORIGINAL = "original"
    DISPLAY = "display"
    THUMBNAIL = "thumbnail"


@dataclass(frozen=True)
class Photo:
    sha256: str
    extension: str
    contents: dict[PhotoVariant, bytes]


def decode_photo(photo_base64: str) -> Photo:
    """Raise `InvalidImageError` if the photo is unreadable or over a limit."""
    try:
        original = b64decode(photo_base64)
    except ValueError as error:
        raise InvalidImageError(ImageErrorCode.UNREADABLE, "photoBase64 is not base64.") from error
    image = decode_image(original)
    return Photo(
        sha256=hashlib.sha256(original).hexdigest(),
        extension=_get_extension(original),
        contents={
            PhotoVariant.ORIGINAL: original,
            PhotoVariant.DISPLAY: encode_jpeg(image),
            PhotoVariant.THUMBNAIL: encode_jpeg(image, max_size=THUMBNAIL_SIZE),
        },
    )


def store_photo(session: Session, *, report: CounterfeitReport, photo: Photo) -> None:
    report.photo_sha256 = photo.sha256
    report.photo_extension = photo.extension
    for variant, content in photo.contents.items():
        write_object(session, build_photo_path(report, variant), content)


def build_photo_path(report: CounterfeitReport, variant: PhotoVariant) -> str:
    return build_storage_path(report.brand_id, "alerts", report.id, variant)


def _get_extension(content: bytes) -> str:
    with Image.open(BytesIO(content)) as image:
        # Pillow names a phone's multi-picture JPEG "MPO".
        return {"PNG": "png", "WEBP": "webp"}.get(str(image.format), "jpg")
