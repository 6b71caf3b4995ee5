from sqlalchemy.orm import Session

from parakh.reports.counterfeits import summarize_counterfeits
from parakh.reports.criteria import ReportCriteria, ReportType
from parakh.reports.sales import summarize_sales
from parakh.reports.schemas import ReportSummary


def summarize_report(session: Session, criteria: ReportCriteria) -> ReportSummary:
    if criteria.type is ReportType.SALES:
        return summarize_sales(session, criteria)
    return summarize_counterfeits(session, criteria)
