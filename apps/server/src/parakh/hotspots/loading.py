"""Loads the reports that can form hotspots, as one array for each column."""

from typing import Any, NamedTuple
from uuid import UUID

import numpy as np
from numpy.typing import NDArray
from sqlalchemy import ColumnElement, Text, cast, func, select
from sqlalchemy.orm import Session

from parakh.alerts.filters import AlertFilter, BoundingBox, build_alert_condition
from parakh.alerts.models import REPORTER_KEY, CounterfeitReport
from parakh.core.date_range import DateRange
from parakh.hotspots.geometry import LatitudeBand

Column = NDArray[Any]


class ReportColumns(NamedTuple):
    """In chronological order."""

    timestamps: Column
    latitudes: Column
    longitudes: Column
    reporter_hashes: Column
    ids: Column
    cities: Column
    states: Column
    zones: Column
    skus: Column


# Numbers travel in PostgreSQL's binary format, which takes no formatting or parsing.
_BINARY_COLUMNS = [
    (func.float8send(func.date_part("epoch", CounterfeitReport.reported_at)), ">f8"),
    (func.float8send(CounterfeitReport.lat), ">f8"),
    (func.float8send(CounterfeitReport.lng), ">f8"),
    (func.int8send(func.hashtextextended(REPORTER_KEY, 0)), ">i8"),
]
_TEXT_COLUMNS = [
    cast(CounterfeitReport.id, Text),
    CounterfeitReport.city,
    CounterfeitReport.state,
    cast(CounterfeitReport.zone, Text),
    CounterfeitReport.product_sku,
]


def load_columns(
    session: Session, *, brand_id: UUID, date_range: DateRange, band: LatitudeBand | None
) -> ReportColumns:
    # One row of arrays spares the driver an object for each report. The aggregates read the same
    # rows, so the arrays share one order.
    statement = select(
        *(func.string_agg(expression, b"") for expression, _ in _BINARY_COLUMNS),
        *(func.json_agg(expression) for expression in _TEXT_COLUMNS),
    ).where(build_candidate_condition(brand_id, date_range, band))
    values = iter(session.execute(statement).one())
    columns = ReportColumns(
        *[np.frombuffer(next(values) or b"", dtype) for _, dtype in _BINARY_COLUMNS],
        *[np.array(texts or [], object) for texts in values],
    )
    order = np.lexsort((columns.ids.astype(bytes), columns.timestamps))
    return ReportColumns(*(column[order] for column in columns))


def build_candidate_condition(
    brand_id: UUID, date_range: DateRange, band: LatitudeBand | None
) -> ColumnElement[bool]:
    """Match the reports that can form hotspots, within `band` if there is one."""
    box = None
    if band:
        south, north = band.lat - band.margin_degrees, band.lat + band.margin_degrees
        box = BoundingBox(south=south, west=-180, north=north, east=180)
    return build_alert_condition(
        AlertFilter(brand_id=brand_id, date_range=date_range, hide_dismissed=True, bounding_box=box)
    )
