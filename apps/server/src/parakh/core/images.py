"""Decodes untrusted images and re-encodes them without metadata."""

from enum import StrEnum
from io import BytesIO

from PIL import Image, ImageOps

MAX_IMAGE_BYTES = 8 * 1024 * 1024
MAX_IMAGE_PIXELS = 50_000_000
DISPLAY_SIZE = 1280
THUMBNAIL_SIZE = 240

_FORMATS = ["JPEG", "PNG", "WEBP"]


class ImageErrorCode(StrEnum):
    TOO_LARGE = "image_too_large"
    TOO_MANY_PIXELS = "image_too_many_pixels"
    UNREADABLE = "image_unreadable"


class InvalidImageError(Exception):
    def __init__(self, code: ImageErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code


def decode_image(content: bytes) -> Image.Image:
    """Return the upright RGB image, at most `DISPLAY_SIZE` on a side, without metadata."""
    if len(content) > MAX_IMAGE_BYTES:
        message = f"The image has {len(content)} bytes; the limit is {MAX_IMAGE_BYTES}."
        raise InvalidImageError(ImageErrorCode.TOO_LARGE, message)
    try:
        with Image.open(BytesIO(content), formats=_FORMATS) as source:
            if source.width * source.height > MAX_IMAGE_PIXELS:
                raise Image.DecompressionBombError
            source.thumbnail((DISPLAY_SIZE, DISPLAY_SIZE))
            upright = ImageOps.exif_transpose(source).convert("RGBA")
    except Image.DecompressionBombError as error:
        message = f"The image has more than {MAX_IMAGE_PIXELS} pixels."
        raise InvalidImageError(ImageErrorCode.TOO_MANY_PIXELS, message) from error
    except (OSError, SyntaxError, ValueError) as error:
        message = "The content is not a readable JPEG, PNG or WebP image."
        raise InvalidImageError(ImageErrorCode.UNREADABLE, message) from error

    # A new image inherits neither EXIF nor comments, and puts white behind transparent pixels.
    image = Image.new("RGB", upright.size, "white")
    image.paste(upright, mask=upright)
    return image


def encode_jpeg(image: Image.Image, *, max_size: int = DISPLAY_SIZE) -> bytes:
    resized = image.copy()
    resized.thumbnail((max_size, max_size))
    output = BytesIO()
    resized.save(output, "JPEG", quality=85)
    return output.getvalue()
