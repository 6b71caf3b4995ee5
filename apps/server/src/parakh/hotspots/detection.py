"""Finds the hotspots among a period's reports."""

from dataclasses import dataclass
from functools import cached_property

import numpy as np

from parakh.hotspots.clustering import LINK_DISTANCE_KM, Groups, label_components
from parakh.hotspots.geometry import Indexes, Points, find_nearest, get_distances

MIN_REPORTER_COUNT = 3


@dataclass(frozen=True, slots=True, eq=False)
class Hotspot:
    label: int
    indexes: Indexes
    """The indexes of its reports in the detection's input, ascending."""
    reporter_count: int


class Detection:
    """The hotspots of a period, from its reports in chronological order.

    `reporters` holds a non-negative number for each report, equal for reports of one person.
    `earlier_points` are reports from before the period. They form and join no hotspot, but
    without them every hotspot of a short period would look new, and so rising.
    """

    def __init__(self, points: Points, *, reporters: Indexes, earlier_points: Points) -> None:
        self._points = points
        self._earlier_points = earlier_points
        self._labels = label_components(points)

        stride = reporters.max(initial=0) + 1
        reporter_counts = np.bincount(np.unique(self._labels * stride + reporters) // stride)
        is_hotspot = reporter_counts >= MIN_REPORTER_COUNT
        self._member_indexes = np.flatnonzero(is_hotspot[self._labels])

        components = Groups(self._labels)
        self.hotspots = [
            Hotspot(label, components.get_indexes(label), int(reporter_counts[label]))
            for label in np.flatnonzero(is_hotspot).tolist()
        ]

    def find_hotspot(self, point: Points) -> Hotspot | None:
        """Return the hotspot of the nearest report that is within the link distance of `point`."""
        distances = get_distances(self._points[self._member_indexes], point)
        if not (distances <= LINK_DISTANCE_KM).any():
            return None
        label = self._labels[self._member_indexes[distances.argmin()]]
        return next(hotspot for hotspot in self.hotspots if hotspot.label == label)

    def get_earlier_indexes(self, hotspot: Hotspot) -> Indexes:
        """Return the indexes in `earlier_points` for which `find_hotspot` gives `hotspot`."""
        return np.flatnonzero(self._earlier_labels == hotspot.label)

    def expand_to_components(self, indexes: Indexes) -> Points:
        """Return the points at `indexes`, and all the points that are connected to them."""
        return self._points[np.isin(self._labels, self._labels[indexes])]

    @cached_property
    def _earlier_labels(self) -> Indexes:
        targets = self._points[self._member_indexes]
        nearest = find_nearest(
            self._earlier_points, targets=targets, max_distance_km=LINK_DISTANCE_KM
        )
        return np.append(self._labels[self._member_indexes], -1)[nearest]
