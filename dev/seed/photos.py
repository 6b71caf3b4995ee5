"""Product pictures, drawn in code."""

from functools import cache
from io import BytesIO
from random import Random

from PIL import Image, ImageColor, ImageDraw

_SUPERSAMPLING = 3
_BOTTLE_SIZE = (130, 300)
# The share of the picture's height that the bottle takes.
_BOTTLE_SCALE = 0.68


def draw_product_photo(
    color: str, *, random: Random | None = None, size: tuple[int, int] = (960, 540)
) -> bytes:
    """Return a JPEG of a bottle. With `random` it is tilted and shifted, so each photo differs."""
    width, height = size
    photo = Image.new("RGB", size, _blend_colors(color, "#20252A", 0.8))
    bottle = _draw_bottle(color, round(height * _BOTTLE_SCALE))
    offset = 0
    if random:
        bottle = bottle.rotate(random.uniform(-7, 7), Image.Resampling.BILINEAR, expand=True)
        offset = random.randint(-width // 30, width // 30)
    position = ((width - bottle.width) // 2 + offset, (height - bottle.height) // 2)
    photo.paste(bottle, position, mask=bottle)
    output = BytesIO()
    photo.save(output, "JPEG", quality=90)
    return output.getvalue()


@cache
def _draw_bottle(color: str, height: int) -> Image.Image:
    scale = height * _SUPERSAMPLING / _BOTTLE_SIZE[1]
    bottle = Image.new("RGBA", (round(_BOTTLE_SIZE[0] * scale), height * _SUPERSAMPLING))
    shapes = [
        ((37, 2, 93, 76), 8, _blend_colors(color, "white", 0.65)),
        ((2, 70, 128, 298), 28, ImageColor.getrgb(color)),
        ((2, 138, 128, 232), 0, _blend_colors(color, "white", 0.85)),
        ((22, 164, 108, 176), 3, _blend_colors(color, "black", 0.3)),
        ((22, 192, 78, 201), 3, _blend_colors(color, "white", 0.2)),
    ]
    draw = ImageDraw.Draw(bottle)
    for box, radius, fill in shapes:
        draw.rounded_rectangle([round(edge * scale) for edge in box], radius * scale, fill)
    return bottle.reduce(_SUPERSAMPLING)


def _blend_colors(first: str, second: str, second_weight: float) -> tuple[int, ...]:
    channels = zip(ImageColor.getrgb(first), ImageColor.getrgb(second), strict=True)
    return tuple(round(start + (end - start) * second_weight) for start, end in channels)
