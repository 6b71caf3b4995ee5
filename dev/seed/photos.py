"""Product pictures, drawn in code."""

from dataclasses import dataclass
from functools import cache
from io import BytesIO
from itertools import takewhile
from random import Random

from PIL import Image, ImageColor, ImageDraw, ImageFont, ImageOps

from seed.catalog import DemoProduct, Packaging

Box = tuple[int, int, int, int]

_SUPERSAMPLING = 3
# The coordinates below are on a square of this side.
_CANVAS_SIZE = 300
# The share of the picture's height that the square takes.
_CANVAS_SCALE = 0.74


@dataclass(frozen=True)
class PackShape:
    cap: Box
    body: Box
    corner_radius: int
    label_top: int
    taper: int = 0
    """How much narrower each side of the body is at the bottom."""


_SHAPES: dict[Packaging, PackShape] = {
    "bottle": PackShape((124, 0, 176, 64), (86, 56, 214, 298), 34, 128),
    "tube": PackShape((108, 246, 192, 298), (76, 2, 224, 250), 5, 62, taper=30),
    "jar": PackShape((62, 34, 238, 84), (46, 78, 254, 280), 36, 128),
    "carton": PackShape((26, 62, 274, 92), (18, 80, 282, 244), 10, 110),
}


def draw_product_photo(
    product: DemoProduct, *, random: Random | None = None, size: tuple[int, int] = (960, 540)
) -> bytes:
    """Return a JPEG of the pack. With `random` it is tilted and shifted, so each photo differs."""
    width, height = size
    photo = _draw_backdrop(product.color, size).copy()
    pack = _draw_pack(product, round(height * _CANVAS_SCALE))
    offset = 0
    if random:
        pack = pack.rotate(random.uniform(-7, 7), Image.Resampling.BILINEAR, expand=True)
        offset = random.randint(-width // 30, width // 30)
    photo.paste(pack, ((width - pack.width) // 2 + offset, (height - pack.height) // 2), mask=pack)
    output = BytesIO()
    photo.save(output, "JPEG", quality=90)
    return output.getvalue()


@cache
def _draw_backdrop(color: str, size: tuple[int, int]) -> Image.Image:
    centre, edge = (_blend_colors(color, "#161A1F", weight) for weight in (0.62, 0.92))
    return ImageOps.colorize(Image.radial_gradient("L").resize(size), centre, edge)


@cache
def _draw_pack(product: DemoProduct, side_length: int) -> Image.Image:
    shape, color = _SHAPES[product.packaging], product.color
    scale = side_length * _SUPERSAMPLING / _CANVAS_SIZE
    size = (side_length * _SUPERSAMPLING,) * 2

    def scale_points(*values: int) -> list[float]:
        return [value * scale for value in values]

    left, top, right, bottom = shape.body
    outline = Image.new("L", size)
    draw = ImageDraw.Draw(outline)
    draw.rounded_rectangle(scale_points(*shape.body), shape.corner_radius * scale, 255)
    for edge, direction in [(left, 1), (right, -1)]:
        outside, inside = edge - direction, edge + direction * shape.taper
        draw.polygon(scale_points(outside, top, outside, bottom + 1, inside, bottom + 1), 0)

    face = Image.new("RGBA", size, color)
    draw = ImageDraw.Draw(face)
    label = scale_points(left, shape.label_top, right, shape.label_top + 104)
    draw.rectangle(label, _blend_colors(color, "white", 0.88))
    ink = _blend_colors(color, "black", 0.6)
    title, *other_words = takewhile(str.isalpha, product.name.split())
    lines = [("KESARI", 14, 20), (title, 27, 52), (" ".join(other_words), 16, 83)]
    for text, font_size, y_offset in lines:
        x, y = scale_points(_CANVAS_SIZE // 2, shape.label_top + y_offset)
        draw.text((x, y), text, ink, ImageFont.load_default(font_size * scale), anchor="mm")

    pack = Image.new("RGBA", size)
    cap_color = _blend_colors(color, "white", 0.7)
    ImageDraw.Draw(pack).rounded_rectangle(scale_points(*shape.cap), 8 * scale, cap_color)
    pack.paste(face, mask=outline)
    return pack.reduce(_SUPERSAMPLING)


def _blend_colors(first: str, second: str, second_weight: float) -> tuple[int, ...]:
    channels = zip(ImageColor.getrgb(first), ImageColor.getrgb(second), strict=True)
    return tuple(round(start + (end - start) * second_weight) for start, end in channels)
