"""Lays out the exhibits' coordinates for the PDF's location plot."""

from dataclasses import dataclass
from math import cos, dist, floor, log10, radians

from parakh.evidence.exhibits import Exhibit
from parakh.zones.geodata import KILOMETRES_PER_DEGREE

WIDTH = 640
HEIGHT = 280

_MARGIN = 32
_MARKER_SPACING = 24
_MIN_SPAN_KM = 1
_MAX_SCALE_BAR_LENGTH = 140


@dataclass(frozen=True)
class Marker:
    x: float
    y: float
    numbers: list[int]
    """The exhibits that it stands for."""


@dataclass(frozen=True)
class Plot:
    markers: list[Marker]
    scale_km: float
    scale_length: float
    width: int = WIDTH
    height: int = HEIGHT


def build_plot(exhibits: list[Exhibit]) -> Plot:
    """Project equirectangularly, north up. Exhibits that would overlap share a marker."""
    east_factor = cos(radians(exhibits[0].report.lat)) * KILOMETRES_PER_DEGREE
    eastings = _centre_values([exhibit.report.lng * east_factor for exhibit in exhibits])
    northings = _centre_values([exhibit.report.lat * KILOMETRES_PER_DEGREE for exhibit in exhibits])
    units_per_km = min(
        (WIDTH / 2 - _MARGIN) / max(*eastings, _MIN_SPAN_KM / 2),
        (HEIGHT / 2 - _MARGIN) / max(*northings, _MIN_SPAN_KM / 2),
    )

    markers: list[Marker] = []
    for exhibit, easting, northing in zip(exhibits, eastings, northings, strict=True):
        x, y = WIDTH / 2 + easting * units_per_km, HEIGHT / 2 - northing * units_per_km
        overlapping = (
            other for other in markers if dist((x, y), (other.x, other.y)) < _MARKER_SPACING
        )
        if marker := next(overlapping, None):
            marker.numbers.append(exhibit.number)
        else:
            markers.append(Marker(x, y, [exhibit.number]))

    scale_km = _round_down(_MAX_SCALE_BAR_LENGTH / units_per_km)
    return Plot(markers, scale_km, scale_km * units_per_km)


def _centre_values(values: list[float]) -> list[float]:
    middle = (min(values) + max(values)) / 2
    return [value - middle for value in values]


def _round_down(value: float) -> float:
    """Return the largest 1, 2 or 5 times a power of ten that does not exceed `value`."""
    magnitude = 10.0 ** floor(log10(value))
    return next((step for step in (5, 2) if step * magnitude <= value), 1) * magnitude
