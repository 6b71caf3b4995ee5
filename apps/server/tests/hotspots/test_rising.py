import pytest

from parakh.hotspots.rising import Activity, measure_activity


@pytest.mark.parametrize(
    ("recent_count", "baseline_count", "expected"),
    [(2, 0, False), (3, 0, True), (3, 6, True), (3, 7, False), (10, 20, True), (10, 21, False)],
)
def test_rising_needs_three_reports_and_twice_the_weekly_mean(
    recent_count, baseline_count, expected
):
    assert Activity(recent_count, baseline_count).is_increasing is expected


def test_window_is_seven_days_and_the_28_before():
    assert measure_activity([-1, 0, 6, 7, 20, 34, 35]) == Activity(recent_count=2, baseline_count=3)
