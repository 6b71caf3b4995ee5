"""Great-circle distances, as straight lines between points in three dimensions.

Unlike a map projection, this has no distortion and no edge. Over 5 km a chord is shorter than its
arc by 0.1 mm.
"""

from dataclasses import dataclass
from math import degrees

import numpy as np
import scipy  # Its subpackages, about 40 MiB, load on first use.
from numpy.typing import ArrayLike, NDArray

EARTH_RADIUS_KM = 6371.0088

Points = NDArray[np.float64]
"""One row of x, y and z for each point, in kilometres from the centre of the Earth."""
Indexes = NDArray[np.intp]


@dataclass(frozen=True)
class LatitudeBand:
    """Everything within `margin_km` north or south of `lat`, at any longitude."""

    lat: float
    margin_km: float

    @property
    def margin_degrees(self) -> float:
        return degrees(self.margin_km / EARTH_RADIUS_KM)

    def get_edge_distances(self, latitudes: NDArray[np.float64]) -> NDArray[np.float64]:
        offsets: NDArray[np.float64] = np.radians(np.abs(latitudes - self.lat))
        return self.margin_km - EARTH_RADIUS_KM * offsets


def to_points(latitudes: ArrayLike, longitudes: ArrayLike) -> Points:
    lat, lng = np.radians(latitudes), np.radians(longitudes)
    axes = [np.cos(lat) * np.cos(lng), np.cos(lat) * np.sin(lng), np.sin(lat)]
    return np.column_stack([EARTH_RADIUS_KM * axis for axis in axes])


def get_centre(points: Points) -> tuple[float, float]:
    """Return the latitude and longitude of the mean of `points`."""
    x, y, z = points.mean(axis=0)
    return float(np.degrees(np.arctan2(z, np.hypot(x, y)))), float(np.degrees(np.arctan2(y, x)))


def get_distances(first: Points, second: Points) -> NDArray[np.float64]:
    """Return the distance between corresponding rows. One side may be a single point."""
    distances: NDArray[np.float64] = np.linalg.norm(first - second, axis=1)
    return distances


def find_nearest(points: Points, *, targets: Points, max_distance_km: float) -> Indexes:
    """Return the index of each point's nearest target, or -1 if none is within the distance."""
    if not len(points) or not len(targets):
        return np.full(len(points), -1)
    # A k-d tree cannot split identical points, and would scan all of them for each query.
    unique_targets, target_indexes = np.unique(targets, axis=0, return_index=True)
    tree = scipy.spatial.KDTree(unique_targets)
    _, nearest = tree.query(points, distance_upper_bound=max_distance_km)
    return np.append(target_indexes, -1)[nearest]
