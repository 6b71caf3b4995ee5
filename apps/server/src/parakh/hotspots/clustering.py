"""Connected components of points that are linked when at most `LINK_DISTANCE_KM` apart.

Listing the links of 20,000 points in one city would take tens of millions of pairs. So points are
binned into small cells, and each cell is linked through its first point, the anchor. The result
is still exact: where two anchors leave a link in doubt, the cells' other points decide it.
"""

import numpy as np
import scipy

from parakh.hotspots.geometry import EARTH_RADIUS_KM, Indexes, Points, find_nearest, get_distances

LINK_DISTANCE_KM = 5.0

# A cell's diagonal is below LINK_DISTANCE_KM, so all the points of a cell are linked.
_CELL_SIZE_KM = 1.0
_CELLS_PER_AXIS = int(2 * EARTH_RADIUS_KM / _CELL_SIZE_KM) + 1


class Groups:
    """The indexes of an array of labels from 0 to n, grouped by label in ascending order."""

    def __init__(self, labels: Indexes) -> None:
        self._sizes = np.bincount(labels)
        self._order: Indexes = np.argsort(labels, kind="stable")
        self._starts: Indexes = np.cumsum(self._sizes) - self._sizes

    def get_indexes(self, label: int) -> Indexes:
        start = self._starts[label]
        return self._order[start : start + self._sizes[label]]

    def get_first_indexes(self) -> Indexes:
        return self._order[self._starts]


def label_components(points: Points) -> Indexes:
    """Return a label from 0 to n for each point. Points of one component share their label."""
    if not len(points):
        return np.empty(0, np.intp)

    cell_labels = _label_cells(points)
    cells = Groups(cell_labels)
    anchors = points[cells.get_first_indexes()]
    radii = np.zeros(len(anchors))
    np.maximum.at(radii, cell_labels, get_distances(points, anchors[cell_labels]))

    tree = scipy.spatial.KDTree(anchors)
    labels = _label_nodes(len(anchors), tree.query_pairs(LINK_DISTANCE_KM, output_type="ndarray"))

    # Cells whose anchors are not connected can still be linked by their other points.
    pairs = tree.query_pairs(LINK_DISTANCE_KM + 2 * radii.max(), output_type="ndarray")
    pairs = pairs[labels[pairs[:, 0]] != labels[pairs[:, 1]]]
    gaps = get_distances(anchors[pairs[:, 0]], anchors[pairs[:, 1]]) - radii[pairs].sum(axis=1)
    pairs = pairs[gaps <= LINK_DISTANCE_KM]
    is_linked = [
        _has_link(points[cells.get_indexes(first)], points[cells.get_indexes(second)])
        for first, second in pairs
    ]
    return _label_nodes(len(anchors), labels[pairs[is_linked]])[labels[cell_labels]]


def _label_cells(points: Points) -> Indexes:
    coordinates = ((points + EARTH_RADIUS_KM) // _CELL_SIZE_KM).astype(np.intp)
    keys = np.ravel_multi_index(tuple(coordinates.T), (_CELLS_PER_AXIS,) * 3)
    return np.unique_inverse(keys).inverse_indices


def _label_nodes(node_count: int, edges: Indexes) -> Indexes:
    shape = (node_count, node_count)
    graph = scipy.sparse.coo_array((np.ones(len(edges)), (edges[:, 0], edges[:, 1])), shape)
    _, labels = scipy.sparse.csgraph.connected_components(graph, directed=False)
    return labels.astype(np.intp)


def _has_link(first: Points, second: Points) -> bool:
    return bool((find_nearest(first, targets=second, max_distance_km=LINK_DISTANCE_KM) >= 0).any())
