"""A report's total, measured against its parts and against the previous period."""

from collections.abc import Callable
from dataclasses import replace
from decimal import Decimal

from parakh.core.clock import get_india_today
from parakh.reports.criteria import ReportCriteria
from parakh.reports.periods import get_comparison_range, get_previous_period
from parakh.reports.schemas import Comparison


def compute_share(part: Decimal | int, total: Decimal | int) -> float:
    return float(part / total) if total else 0


def compare_with_previous_period(
    criteria: ReportCriteria,
    *,
    total: Decimal | int,
    compute_total: Callable[[ReportCriteria], Decimal | int],
) -> Comparison | None:
    """Return None when the previous period has nothing to compare with."""
    date_range = get_comparison_range(criteria.date_range, today=get_india_today())
    if date_range is None:
        return None
    previous_total = compute_total(replace(criteria, date_range=date_range))
    if not previous_total:
        return None
    return Comparison(
        first_day=date_range.first_day,
        last_day=date_range.last_day,
        total=Decimal(previous_total),
        change_percent=float((total - previous_total) * 100 / previous_total),
        is_partial=date_range != get_previous_period(criteria.date_range),
    )
