"""Merges reports into markers that do not overlap on a Web Mercator map."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple

import numpy as np
from numpy.typing import ArrayLike, NDArray

from parakh.alerts.filters import BoundingBox

WORLD_SIZE_POINTS = 256
MARKER_SPACING_POINTS = 44
MAX_ZOOM = 20

# Both count marker spacings along a viewport's width plus its height. The default suits a phone.
# The maximum allows at most 375 markers, which bounds the response size for any input.
DEFAULT_SPACING_COUNT = 17
MAX_SPACING_COUNT = 34


@dataclass(frozen=True)
class Viewport:
    bounds: BoundingBox
    zoom: float | None


class ReportGroup(NamedTuple):
    """Nearby reports: their mean position and their bounding box."""

    first_sequence_number: int
    report_count: int
    lat: float
    lng: float
    south: float
    west: float
    north: float
    east: float


def _project_latitudes(latitudes: ArrayLike) -> NDArray[np.float64]:
    """Return Web Mercator y values, scaled so that one unit equals one degree of longitude."""
    radians = np.radians(np.asarray(latitudes, dtype=np.float64))
    return np.degrees(np.arcsinh(np.tan(radians)))


def get_marker_spacing(viewport: Viewport) -> float:
    """Return the minimum distance between markers, in degrees of longitude."""
    bounds = viewport.bounds
    bottom, top = _project_latitudes([bounds.south, bounds.north]).tolist()
    half_perimeter: float = bounds.east - bounds.west + top - bottom
    zoom, spacing_count = (
        (MAX_ZOOM, DEFAULT_SPACING_COUNT)
        if viewport.zoom is None
        else (viewport.zoom, MAX_SPACING_COUNT)
    )
    degrees_per_point = 360 / (WORLD_SIZE_POINTS * 2**zoom)
    return max(MARKER_SPACING_POINTS * degrees_per_point, half_perimeter / spacing_count)


def cluster_groups(groups: Sequence[ReportGroup], *, spacing: float) -> list[ReportGroup]:
    """Let each group, largest first, absorb the remaining groups within `spacing` degrees.

    A cluster keeps the position and first report of its largest group. A mean position could
    fall in the sea, or move two clusters within `spacing` of each other.
    """
    ordered = sorted(groups, key=lambda group: (-group.report_count, group.lat, group.lng))
    x = np.array([group.lng for group in ordered])
    y = _project_latitudes([group.lat for group in ordered])
    remaining = np.arange(len(ordered))
    clusters = []
    while remaining.size:
        seed = remaining[0]
        is_near = np.hypot(x[remaining] - x[seed], y[remaining] - y[seed]) <= spacing
        clusters.append(_merge_groups([ordered[index] for index in remaining[is_near]]))
        remaining = remaining[~is_near]
    return clusters


def _merge_groups(groups: list[ReportGroup]) -> ReportGroup:
    return groups[0]._replace(
        report_count=sum(group.report_count for group in groups),
        south=min(group.south for group in groups),
        west=min(group.west for group in groups),
        north=max(group.north for group in groups),
        east=max(group.east for group in groups),
    )
