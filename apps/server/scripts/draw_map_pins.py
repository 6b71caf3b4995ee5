"""Draw the app's Google map pin images from its bundled fonts.

Run `poetry -P apps/server run python apps/server/scripts/draw_map_pins.py` after `npm ci`.
"""

import json
from pathlib import Path

from PIL import Image, ImageDraw, ImageFont

REPOSITORY_DIRECTORY = Path(__file__).resolve().parents[3]
OUTPUT_DIRECTORY = REPOSITORY_DIRECTORY / "apps/mobile/src/features/map/street/icons"
TEXT_FONT_PATH = (
    REPOSITORY_DIRECTORY
    / "node_modules/@expo-google-fonts/ibm-plex-sans/600SemiBold/IBMPlexSans_600SemiBold.ttf"
)
ICON_DIRECTORY = (
    REPOSITORY_DIRECTORY / "node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons"
)

PAGE_COLOR, TEXT_COLOR, WARNING_COLOR, DANGER_COLOR = "#0C0E10", "#F2F4F5", "#F0A04B", "#FF7070"
CLUSTER_LABELS = {
    **{count: str(count) for count in range(2, 10)},
    **{count: f"{count}+" for count in (10, 20, 50, 100, 500)},
    1000: "1k+",
}
PIN_SIZE_POINTS = 44
PIXELS_PER_POINT = 12
SUFFIXES_BY_SCALE = {1: "", 3: "@3x"}


def draw_pin(
    name: str,
    text: str,
    font: ImageFont.FreeTypeFont,
    *,
    diameter: int,
    background: str,
    foreground: str,
) -> None:
    image = Image.new("RGBA", (PIN_SIZE_POINTS * PIXELS_PER_POINT,) * 2)
    centre = (image.width / 2, image.height / 2)
    draw = ImageDraw.Draw(image)
    radius = diameter * PIXELS_PER_POINT / 2
    draw.circle(centre, radius, background, foreground, width=round(1.5 * PIXELS_PER_POINT))
    draw.text(centre, text, foreground, font, anchor="mm")
    for scale, suffix in SUFFIXES_BY_SCALE.items():
        resized = image.resize((PIN_SIZE_POINTS * scale,) * 2, Image.Resampling.LANCZOS)
        resized.save(OUTPUT_DIRECTORY / f"{name}{suffix}.png", optimize=True)


def main() -> None:
    text_font = ImageFont.truetype(TEXT_FONT_PATH, 11 * PIXELS_PER_POINT)
    for count, label in CLUSTER_LABELS.items():
        draw_pin(
            f"cluster-{count}",
            label,
            text_font,
            diameter=20 + 4 * len(label),
            background=PAGE_COLOR,
            foreground=TEXT_COLOR,
        )

    icon_font = ImageFont.truetype(ICON_DIRECTORY / "Fonts/Ionicons.ttf", 14 * PIXELS_PER_POINT)
    flame = chr(json.loads((ICON_DIRECTORY / "glyphmaps/Ionicons.json").read_bytes())["flame"])
    for name, color in (("hotspot", WARNING_COLOR), ("hotspot-rising", DANGER_COLOR)):
        draw_pin(name, flame, icon_font, diameter=24, background=color, foreground=PAGE_COLOR)


if __name__ == "__main__":
    main()
