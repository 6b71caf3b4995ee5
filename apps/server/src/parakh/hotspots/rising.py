"""The rule that makes a hotspot rising."""

from dataclasses import dataclass

RECENT_DAY_COUNT = 7
BASELINE_WEEK_COUNT = 4
WINDOW_DAY_COUNT = RECENT_DAY_COUNT + 7 * BASELINE_WEEK_COUNT
MIN_RECENT_REPORT_COUNT = 3
MIN_GROWTH_FACTOR = 2


@dataclass(frozen=True, slots=True)
class Activity:
    recent_count: int
    """Reports in the last `RECENT_DAY_COUNT` days."""
    baseline_count: int
    """Reports in the `BASELINE_WEEK_COUNT` weeks before those days."""

    @property
    def weekly_mean(self) -> float:
        return self.baseline_count / BASELINE_WEEK_COUNT

    @property
    def is_increasing(self) -> bool:
        threshold = max(MIN_RECENT_REPORT_COUNT, MIN_GROWTH_FACTOR * self.weekly_mean)
        return self.recent_count >= threshold


def measure_activity(ages: list[int]) -> Activity:
    """`ages` holds each report's age in days, which is 0 on the last day."""
    return Activity(
        recent_count=sum(0 <= age < RECENT_DAY_COUNT for age in ages),
        baseline_count=sum(RECENT_DAY_COUNT <= age < WINDOW_DAY_COUNT for age in ages),
    )
