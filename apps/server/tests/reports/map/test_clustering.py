import math
from itertools import combinations

from hypothesis import given
from hypothesis import strategies as st

from parakh.reports.map.clustering import ReportGroup, cluster_groups


def build_group(lat, lng, report_count=1, first_sequence_number=1):
    return ReportGroup(first_sequence_number, report_count, lat, lng, lat, lng, lat, lng)


def project_group(group):
    return group.lng, math.degrees(math.log(math.tan(math.pi / 4 + math.radians(group.lat) / 2)))


group_lists = st.lists(
    st.builds(build_group, st.floats(6, 38), st.floats(67, 98), st.integers(1, 50)), max_size=60
)


@given(groups=group_lists, spacing=st.floats(0.01, 10))
def test_every_report_is_counted_once(groups, spacing):
    clusters = cluster_groups(groups, spacing=spacing)

    assert sum(cluster.report_count for cluster in clusters) == sum(
        group.report_count for group in groups
    )


@given(groups=group_lists, spacing=st.floats(0.01, 10))
def test_no_two_clusters_overlap(groups, spacing):
    points = [project_group(cluster) for cluster in cluster_groups(groups, spacing=spacing)]

    assert all(math.dist(*pair) > spacing * 0.999 for pair in combinations(points, 2))


def test_cluster_takes_the_position_and_first_report_of_its_largest_group():
    groups = [build_group(18.5, 73.9, 2, 1), build_group(19.1, 72.9, 9, 3)]

    [cluster] = cluster_groups(groups, spacing=3)

    assert (cluster.first_sequence_number, cluster.lat, cluster.lng) == (3, 19.1, 72.9)


def test_cluster_bounds_enclose_all_its_groups():
    [cluster] = cluster_groups([build_group(18.5, 73.9), build_group(19.1, 72.9)], spacing=3)

    assert (cluster.south, cluster.west, cluster.north, cluster.east) == (18.5, 72.9, 19.1, 73.9)
