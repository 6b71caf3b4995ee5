"""The records behind a report, or behind one of its slices."""

from dataclasses import replace

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.orm import Session

from parakh.alerts.filters import count_alerts_by_zone, select_alerts
from parakh.alerts.schemas import AlertResponse
from parakh.alerts.service import fetch_alert_page
from parakh.core.errors import InvalidInputError
from parakh.core.pagination import Page, PageRequest, fetch_page
from parakh.files import catalog
from parakh.files.categories import get_category_key
from parakh.files.models import Product
from parakh.files.schemas import ProductResponse
from parakh.members.models import Member
from parakh.reports import sales
from parakh.reports.criteria import ReportCriteria, ReportType
from parakh.zones.models import Zone


def list_sale_records(
    session: Session,
    criteria: ReportCriteria,
    *,
    category: str | None,
    is_grouped: bool,
    page: PageRequest,
) -> Page[ProductResponse]:
    """List sales by category, and newest first within each."""
    statement = select(Product).where(build_product_condition(criteria))
    if category is not None:
        statement = statement.where(Product.category_key == get_category_key(category))
    if is_grouped:
        categories = sales.list_category_totals(session, criteria)
        ungrouped = categories[: sales.count_ungrouped_slices(len(categories))]
        statement = statement.where(Product.category_key.not_in(item.key for item in ungrouped))
    return fetch_page(
        session,
        statement,
        page=page,
        order_by=[Product.category_key, Product.sale_date, Product.file_id, Product.position],
        descending=True,
        create_item=ProductResponse.model_validate,
    )


def list_counterfeit_records(
    session: Session,
    criteria: ReportCriteria,
    *,
    member: Member,
    zone_label: str | None,
    page: PageRequest,
) -> Page[AlertResponse]:
    zones = [] if zone_label is None else [_parse_zone(zone_label)]
    statement = select_alerts(replace(criteria.alert_filter, zones=zones))
    return fetch_alert_page(session, statement, member=member, page=page)


def count_records(session: Session, criteria: ReportCriteria) -> int:
    if criteria.type is ReportType.COUNTERFEIT:
        return sum(count_alerts_by_zone(session, criteria.alert_filter).values())
    totals = sales.select_category_sales(criteria).columns
    return int(session.scalar(select(func.sum(totals.row_count))) or 0)


def build_product_condition(criteria: ReportCriteria) -> ColumnElement[bool]:
    date_range = criteria.date_range
    return and_(
        Product.brand_id == criteria.brand_id,
        Product.sale_date.between(date_range.first_day, date_range.last_day),
        Product.file_id.in_(catalog.select_included_file_ids(criteria.brand_id)),
    )


def _parse_zone(label: str) -> Zone:
    try:
        return Zone(label)
    except ValueError:
        message = f"sliceLabel must be one of {', '.join(Zone)} when type=counterfeit."
        raise InvalidInputError("validation_failed", message, field="sliceLabel") from None
