"""The HTML of a report's PDF. The app prints it, and the server renders it with WeasyPrint."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from sqlalchemy.orm import Session

from parakh.brands.models import Brand
from parakh.core.date_range import DateRange, format_date_range
from parakh.core.rendering import render_template
from parakh.reports import sales
from parakh.reports.exports.donut import OTHER_COLOR, SERIES_COLORS, ZONE_COLORS, build_sectors
from parakh.reports.models import ReportExport
from parakh.reports.periods import format_period
from parakh.reports.schemas import CounterfeitSummary, SalesSlice, SalesSummary
from parakh.reports.service import summarize_report

# Keeps the layout within a request's time when a file has a category for each product.
MAX_LISTED_CATEGORY_COUNT = 200


@dataclass(frozen=True)
class LegendRow:
    label: str
    color: str
    value: Decimal
    share: float


def render_report_html(session: Session, export: ReportExport) -> str:
    criteria = export.criteria
    summary = summarize_report(session, criteria)
    if isinstance(summary, SalesSummary):
        context = _describe_sales(summary)
        context["top_products"] = sales.list_top_products(session, criteria)
    else:
        context = _describe_counterfeits(summary)
    comparison = summary.comparison
    return render_template(
        "reports/templates/report.html",
        brand_name=session.get_one(Brand, export.brand_id).name,
        created_at=export.created_at,
        hide_dismissed=export.hide_dismissed,
        summary=summary,
        period=format_period(criteria.date_range),
        dates=format_date_range(criteria.date_range),
        previous_period=comparison
        and format_period(DateRange(comparison.first_day, comparison.last_day)),
        **context,
    )


def _describe_sales(summary: SalesSummary) -> dict[str, object]:
    ungrouped = [category for category in summary.slices if not category.is_grouped]
    grouped = summary.slices[len(ungrouped) :]
    legend = [
        _create_legend_row(category.label, color, [category])
        for category, color in zip(ungrouped, SERIES_COLORS, strict=False)
    ]
    if grouped:
        legend.append(
            _create_legend_row(f"Other ({len(grouped)} categories)", OTHER_COLOR, grouped)
        )

    grouped_rows = [
        _create_legend_row(category.label, OTHER_COLOR, [category])
        for category in grouped[:MAX_LISTED_CATEGORY_COUNT]
    ]
    if unlisted := grouped[MAX_LISTED_CATEGORY_COUNT:]:
        label = f"{len(unlisted)} more, listed in the summary CSV"
        grouped_rows.append(_create_legend_row(label, OTHER_COLOR, unlisted))
    return {
        "sectors": build_sectors([(row.color, row.share) for row in legend]),
        "legend": legend,
        "grouped_rows": grouped_rows,
    }


def _describe_counterfeits(summary: CounterfeitSummary) -> dict[str, object]:
    shares = [(ZONE_COLORS[figures.zone], figures.share) for figures in summary.zones]
    return {"sectors": build_sectors(shares), "zone_colors": ZONE_COLORS}


def _create_legend_row(label: str, color: str, categories: Sequence[SalesSlice]) -> LegendRow:
    value = sum((category.value for category in categories), Decimal(0))
    return LegendRow(label, color, value, sum(category.share for category in categories))
