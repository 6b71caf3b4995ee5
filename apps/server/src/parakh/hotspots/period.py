"""The hotspots among a brand's reports of one period."""

from collections import Counter
from datetime import timedelta
from uuid import UUID

import numpy as np
from sqlalchemy.orm import Session

from parakh.core.clock import get_india_midnight, get_india_today
from parakh.core.date_range import DateRange
from parakh.hotspots.detection import Detection, Hotspot
from parakh.hotspots.geometry import LatitudeBand, to_points
from parakh.hotspots.loading import ReportColumns, load_columns
from parakh.hotspots.rising import WINDOW_DAY_COUNT
from parakh.zones.models import Zone

RECENT_PERIOD_DAY_COUNT = 30
"""The period of the Dashboard's hotspots, which notices and checks use too."""

_SECONDS_PER_DAY = 24 * 60 * 60


class PeriodHotspots:
    def __init__(
        self,
        session: Session,
        *,
        brand_id: UUID,
        period: DateRange,
        band: LatitudeBand | None = None,
    ) -> None:
        self.brand_id = brand_id
        last_day = min(period.last_day, get_india_today())
        window_start = last_day - timedelta(days=WINDOW_DAY_COUNT - 1)
        self.trend_range = DateRange(min(period.first_day, window_start), last_day)

        loaded_range = DateRange(self.trend_range.first_day, period.last_day)
        loaded = load_columns(session, brand_id=brand_id, date_range=loaded_range, band=band)
        points = to_points(loaded.latitudes, loaded.longitudes)
        last_midnight = get_india_midnight(last_day).timestamp()
        ages = -((loaded.timestamps - last_midnight) // _SECONDS_PER_DAY).astype(np.intp)
        start = np.searchsorted(loaded.timestamps, period.start_time.timestamp())

        self.reports = ReportColumns(*(column[start:] for column in loaded))
        self.points = points[start:]
        self._earlier_ages, self._ages = ages[:start], ages[start:]
        self.detection = Detection(
            self.points,
            reporters=np.unique_inverse(self.reports.reporter_hashes).inverse_indices,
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
