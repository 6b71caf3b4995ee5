"""The records behind a report, or behind one of its slices."""

from dataclasses import replace

from sqlalchemy import ARRAY, ColumnElement, Select, Text, and_, func, literal, select, true, tuple_
from sqlalchemy.orm import Session, aliased

from parakh.alerts.filters import count_alerts_by_zone, select_alerts
from parakh.alerts.schemas import AlertResponse
from parakh.alerts.service import fetch_alert_page
from parakh.core.errors import InvalidInputError
from parakh.core.pagination import Page, PageRequest, SortKey, fetch_page, read_cursor
from parakh.files import catalog
from parakh.files.categories import get_category_key
from parakh.files.models import Product
from parakh.files.schemas import ProductResponse
from parakh.files.totals import select_category_sales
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
    source = Product
    if is_grouped:
        keys = sales.list_grouped_category_keys(session, criteria)
        statement, source = _select_page_candidates(statement, category_keys=keys, page=page)
    return fetch_page(
        session,
        statement,
        page=page,
        order_by=_get_sort_keys(source),
        descending=True,
        create_item=ProductResponse.model_validate,
    )


def _get_sort_keys(source: type[Product]) -> list[SortKey]:
    return [source.category_key, source.sale_date, source.file_id, source.position]


def _select_page_candidates(
    statement: Select[Product], *, category_keys: list[str], page: PageRequest
) -> tuple[Select[Product], type[Product]]:
    """Seek one page in each category. A plain filter would scan the large categories between."""
    order_by = _get_sort_keys(Product)
    if page.cursor:
        position = read_cursor(page.cursor, order_by)
        category_keys = [key for key in category_keys if key <= position[0]]
        statement = statement.where(tuple_(*order_by) < tuple(position))
    # Every category but the cursor's gives at least one row.
    next_keys = sorted(category_keys, reverse=True)[: page.limit + 2]
    keys = func.unnest(literal(next_keys, ARRAY(Text))).table_valued("key").render_derived()
    candidates = (
        statement.where(Product.category_key == keys.c.key)
        .order_by(*(key.desc() for key in order_by))
        .limit(page.limit + 1)
        .lateral()
    )
    source = aliased(Product, candidates)
    return select(source).select_from(keys).join(source, true()), source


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
    totals = select_category_sales(criteria.brand_id, criteria.date_range).columns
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
