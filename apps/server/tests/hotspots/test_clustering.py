import math

import numpy as np
import pytest
from hypothesis import given
from hypothesis import strategies as st

from parakh.hotspots.clustering import label_components
from parakh.hotspots.geometry import to_points

KM_PER_DEGREE = math.radians(6371.0088)
DELHI = (28.61, 77.21)

origins = st.sampled_from([DELHI, (8.1, 77.5), (34.0, 74.0), (0, 0), (0, 180), (89.7, 0)])
offsets = st.tuples(st.floats(-15, 15), st.floats(-15, 15))


def offset_coordinates(origin, offsets_km):
    north, east = np.reshape(offsets_km, (-1, 2)).T / KM_PER_DEGREE
    longitudes = origin[1] + east / math.cos(math.radians(origin[0]))
    return np.column_stack([origin[0] + north, (longitudes + 180) % 360 - 180])


def get_haversine_distances(coordinate, coordinates):
    (lat, lng), (latitudes, longitudes) = np.radians(coordinate), np.radians(coordinates).T
    haversines = (
        np.sin((latitudes - lat) / 2) ** 2
        + np.cos(lat) * np.cos(latitudes) * np.sin((longitudes - lng) / 2) ** 2
    )
    return np.degrees(2 * np.arcsin(np.sqrt(haversines))) * KM_PER_DEGREE


def find_components_by_brute_force(coordinates, link_distance_km=5):
    unvisited = np.arange(len(coordinates))
    components = set()
    while len(unvisited):
        component, unvisited = [unvisited[0]], unvisited[1:]
        for index in component:
            distances = get_haversine_distances(coordinates[index], coordinates[unvisited])
            component.extend(unvisited[distances <= link_distance_km])
            unvisited = unvisited[distances > link_distance_km]
        components.add(frozenset(component))
    return components


def find_components(coordinates):
    labels = label_components(to_points(*coordinates.T))
    return {frozenset(np.flatnonzero(labels == label)) for label in set(labels)}


def assert_matches_brute_force(coordinates):
    # Rounding decides a distance within a millimetre of the limit.
    strict = find_components_by_brute_force(coordinates, 5 - 1e-6)
    lenient = find_components_by_brute_force(coordinates, 5 + 1e-6)
    components = find_components(coordinates)
    assert all(any(inner <= outer for outer in components) for inner in strict)
    assert all(any(inner <= outer for outer in lenient) for inner in components)


@given(origins, st.lists(offsets, max_size=40))
def test_components_match_brute_force(origin, offsets_km):
    assert_matches_brute_force(offset_coordinates(origin, offsets_km))


@given(origins, st.integers(0, 2**32))
def test_dense_groups_about_5_km_apart_match_brute_force(origin, seed):
    random = np.random.default_rng(seed)
    centres = np.array([(row, column) for row in range(3) for column in range(3)]) * 6
    offsets_km = np.repeat(centres, 12, axis=0) + random.uniform(-0.7, 0.7, (108, 2))

    assert_matches_brute_force(offset_coordinates(origin, offsets_km + random.uniform(0, 5, 2)))


@pytest.mark.parametrize(("distance_km", "expected_count"), [(4.999, 1), (5.001, 2)])
@given(offset=offsets)
def test_link_ends_at_5_km_wherever_the_grid_lines_fall(offset, distance_km, expected_count):
    coordinates = offset_coordinates(DELHI, [offset, (offset[0] + distance_km, offset[1])])

    assert len(find_components(coordinates)) == expected_count


def test_chain_is_one_component_although_its_ends_are_far_apart():
    coordinates = offset_coordinates(DELHI, [(4.9 * step, 0) for step in range(30)])

    assert len(find_components(coordinates)) == 1


def test_20000_reports_in_one_city_match_brute_force():
    offsets_km = np.random.default_rng(1).laplace(0, 5, (20_000, 2))
    coordinates = offset_coordinates(DELHI, offsets_km)

    assert find_components(coordinates) == find_components_by_brute_force(coordinates)


def test_20000_reports_at_one_point_are_one_component():
    assert len(find_components(np.tile(DELHI, (20_000, 1)))) == 1
