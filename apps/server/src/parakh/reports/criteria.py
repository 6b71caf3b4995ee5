"""What a report covers. The chart, the records and the exports all take the same criteria."""

from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from parakh.alerts.filters import AlertFilter
from parakh.core.date_range import DateRange


class ReportType(StrEnum):
    SALES = "sales"
    COUNTERFEIT = "counterfeit"


@dataclass(frozen=True)
class ReportCriteria:
    brand_id: UUID
    type: ReportType
    date_range: DateRange
    hide_dismissed: bool = False

    @property
    def alert_filter(self) -> AlertFilter:
        return AlertFilter(
            brand_id=self.brand_id, date_range=self.date_range, hide_dismissed=self.hide_dismissed
        )
