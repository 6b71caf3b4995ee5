from typing import Annotated

from fastapi import APIRouter, Depends, Query

from parakh.alerts.schemas import AlertResponse
from parakh.core.database import DatabaseSession
from parakh.core.date_range import DateRangeQuery
from parakh.core.pagination import Page, PageQuery
from parakh.files.schemas import ProductResponse
from parakh.members.dependencies import CurrentMember
from parakh.reports import records, service
from parakh.reports.criteria import ReportCriteria, ReportType
from parakh.reports.exports.router import router as exports_router
from parakh.reports.schemas import ReportSummary

router = APIRouter(tags=["reports"])
router.include_router(exports_router)


async def _read_criteria(
    member: CurrentMember,
    report_type: Annotated[ReportType, Query(alias="type")],
    date_range: DateRangeQuery,
    hide_dismissed: Annotated[bool, Query(alias="hideDismissed")] = False,
) -> ReportCriteria:
    return ReportCriteria(member.brand_id, report_type, date_range, hide_dismissed)


CriteriaQuery = Annotated[ReportCriteria, Depends(_read_criteria)]


@router.get("/reports")
def get_report(criteria: CriteriaQuery, session: DatabaseSession) -> ReportSummary:
    return service.summarize_report(session, criteria)


@router.get("/reports/records", tags=["alerts"])
def list_report_records(
    criteria: CriteriaQuery,
    member: CurrentMember,
    page: PageQuery,
    session: DatabaseSession,
    slice_label: Annotated[str | None, Query(alias="sliceLabel", max_length=1000)] = None,
    is_grouped: Annotated[
        bool, Query(alias="isGrouped", description='Only the sales in the "Other" slice.')
    ] = False,
) -> Page[ProductResponse] | Page[AlertResponse]:
    """List a slice's sales or counterfeit reports; without a slice, those of the whole period."""
    if criteria.type is ReportType.SALES:
        return records.list_sale_records(
            session, criteria, category=slice_label, is_grouped=is_grouped, page=page
        )
    return records.list_counterfeit_records(
        session, criteria, member=member, zone_label=slice_label, page=page
    )
