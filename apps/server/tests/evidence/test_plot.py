from types import SimpleNamespace

import pytest

from parakh.evidence.plot import build_plot
from tests.factories.hotspots import build_report_values


def plot_reports(*north_offsets_km):
    reports = [
        SimpleNamespace(**build_report_values(north_km=km, lng=77)) for km in north_offsets_km
    ]
    return build_plot(
        [SimpleNamespace(number=number, report=report) for number, report in enumerate(reports, 1)]
    )


def test_north_is_up_and_the_scale_bar_matches_the_markers():
    plot = plot_reports(0, 4)

    south, north = plot.markers

    assert (south.y - north.y) / plot.scale_length * plot.scale_km == pytest.approx(4)


def test_reports_that_would_overlap_share_a_marker():
    assert [marker.numbers for marker in plot_reports(0, 4, 0.1).markers] == [[1, 3], [2]]
