"""The geometry and colours of the PDF's chart, in a viewBox centred on the origin."""

import math
from collections.abc import Sequence
from dataclasses import dataclass

from parakh.zones.models import Zone

SERIES_COLORS = ("#14C4A6", "#4FA4FF", "#F0A04B", "#F58BA8", "#B5D96B", "#7FDBF0")
ZONE_COLORS = dict(zip(Zone, SERIES_COLORS, strict=True))
OTHER_COLOR = "#939CA6"

_OUTER_RADIUS = 50
_INNER_RADIUS = 31


@dataclass(frozen=True)
class Sector:
    color: str
    path: str


def build_sectors(shares: Sequence[tuple[str, float]]) -> list[Sector]:
    """Lay out (colour, share) pairs clockwise from the top."""
    sectors = []
    start = 0.0
    for color, share in shares:
        if share > 0:
            sectors.append(Sector(color, _build_path(start, start + share)))
        start += share
    return sectors


def _build_path(start: float, end: float) -> str:
    # Each edge is two arcs, because one SVG arc cannot draw a full circle.
    middle = (start + end) / 2
    outer, inner = _OUTER_RADIUS, _INNER_RADIUS
    return " ".join(
        [
            f"M{_format_point(outer, start)}",
            *(f"A{outer} {outer} 0 0 1 {_format_point(outer, turn)}" for turn in (middle, end)),
            f"L{_format_point(inner, end)}",
            *(f"A{inner} {inner} 0 0 0 {_format_point(inner, turn)}" for turn in (middle, start)),
            "Z",
        ]
    )


def _format_point(radius: int, turn: float) -> str:
    angle = turn * math.tau
    return f"{radius * math.sin(angle):.3f} {-radius * math.cos(angle):.3f}"
