"""Loads a brand's reports for a period, and detects the hotspots among them."""

from collections import Counter
from datetime import timedelta
from typing import Any, NamedTuple
from uuid import UUID

import numpy as np
from numpy.typing import NDArray
from sqlalchemy import Text, cast, func, select
from sqlalchemy.orm import Session

from parakh.alerts.filters import AlertFilter, build_alert_condition
from parakh.alerts.models import REPORTER_KEY, CounterfeitReport
from parakh.core.clock import get_india_midnight, get_india_today
from parakh.core.date_range import DateRange
from parakh.hotspots.detection import Detection, Hotspot
from parakh.hotspots.geometry import Indexes, to_points
from parakh.hotspots.rising import WINDOW_DAY_COUNT
from parakh.zones.models import Zone

RECENT_PERIOD_DAY_COUNT = 30
"""The period of the Dashboard's hotspots, which notices and checks use too."""

_SECONDS_PER_DAY = 24 * 60 * 60

Column = NDArray[Any]


class ReportColumns(NamedTuple):
    """One array for each column, in chronological order."""

    ids: Column
    timestamps: Column
    latitudes: Column
    longitudes: Column
    reporter_keys: Column
    cities: Column
    states: Column
    zones: Column
    skus: Column


class PeriodHotspots:
    def __init__(self, session: Session, *, brand_id: UUID, period: DateRange) -> None:
        self.brand_id = brand_id
        last_day = min(period.last_day, get_india_today())
        window_start = last_day - timedelta(days=WINDOW_DAY_COUNT - 1)
        self.trend_range = DateRange(min(period.first_day, window_start), last_day)

        loaded = _load_columns(
            session, brand_id, DateRange(self.trend_range.first_day, period.last_day)
        )
        points = to_points(loaded.latitudes, loaded.longitudes)
        last_midnight = get_india_midnight(last_day).timestamp()
        ages = -((loaded.timestamps - last_midnight) // _SECONDS_PER_DAY).astype(np.intp)
        start = np.searchsorted(loaded.timestamps, period.start_time.timestamp())

        self.reports = ReportColumns(*(column[start:] for column in loaded))
        self.points = points[start:]
        self._earlier_ages, self._ages = ages[:start], ages[start:]
        self.detection = Detection(
            self.points,
            reporters=_number_keys(self.reports.reporter_keys),
            earlier_points=points[:start],
        )

    def get_id(self, hotspot: Hotspot) -> str:
        return str(self.reports.ids[hotspot.indexes[0]])

    def get_report_ids(self, hotspot: Hotspot) -> list[UUID]:
        return list(map(UUID, self.reports.ids[hotspot.indexes]))

    def get_location(self, hotspot: Hotspot) -> tuple[str | None, str | None, Zone | None]:
        """Return the city, state and zone that most of the hotspot's reports have."""
        columns = (self.reports.cities, self.reports.states, self.reports.zones)
        locations = Counter(zip(*(column[hotspot.indexes] for column in columns), strict=True))
        [((city, state, zone), _)] = locations.most_common(1)
        return city, state, Zone(zone) if zone else None

    def get_ages(self, hotspot: Hotspot) -> list[int]:
        """Return the age in days, at the end of `trend_range`, of each report of its trend."""
        earlier_ages = self._earlier_ages[self.detection.get_earlier_indexes(hotspot)]
        return [*earlier_ages.tolist(), *self._ages[hotspot.indexes].tolist()]


def _load_columns(session: Session, brand_id: UUID, date_range: DateRange) -> ReportColumns:
    alert_filter = AlertFilter(brand_id=brand_id, date_range=date_range, hide_dismissed=True)
    expressions = [
        cast(CounterfeitReport.id, Text),
        func.date_part("epoch", CounterfeitReport.reported_at),
        CounterfeitReport.lat,
        CounterfeitReport.lng,
        REPORTER_KEY,
        CounterfeitReport.city,
        CounterfeitReport.state,
        cast(CounterfeitReport.zone, Text),
        CounterfeitReport.product_sku,
    ]
    # One row of arrays spares the driver an object for each report. The aggregates read the same
    # rows, so the arrays share one order.
    statement = select(*(func.json_agg(expression) for expression in expressions))
    arrays = session.execute(statement.where(build_alert_condition(alert_filter))).one()
    types = [str, float, float, float, object, object, object, object, object]
    columns = ReportColumns(
        *(np.array(values or [], dtype) for values, dtype in zip(arrays, types, strict=True))
    )
    order = np.lexsort((columns.ids, columns.timestamps))
    return ReportColumns(*(column[order] for column in columns))


def _number_keys(keys: Column) -> Indexes:
    numbers = {key: number for number, key in enumerate(keys)}
    return np.array([numbers[key] for key in keys], np.intp)
