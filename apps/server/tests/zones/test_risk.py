import pytest

from parakh.zones.risk import get_risk_level


@pytest.mark.parametrize(
    ("report_count", "expected_level"),
    [(0, "none"), (1, "low"), (4, "low"), (5, "medium"), (19, "medium"), (20, "high")],
)
def test_risk_level_changes_at_its_thresholds(report_count, expected_level):
    assert get_risk_level(report_count) == expected_level
