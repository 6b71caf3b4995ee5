from fastapi import APIRouter, Response, status

from parakh.alerts.intake import receive_report
from parakh.alerts.notifications import queue_report_notification
from parakh.alerts.schemas import CounterfeitReportInput, CounterfeitReportReceipt
from parakh.api_keys.dependencies import CurrentApiKey
from parakh.core.database import DatabaseSession

MAX_REPORT_BODY_BYTES = 16 * 1024 * 1024

router = APIRouter(tags=["consumer-api"])


@router.post(
    "/consumer-api/reports",
    status_code=201,
    responses={200: {"model": CounterfeitReportReceipt, "description": "A repeated externalId."}},
    max_body_size=MAX_REPORT_BODY_BYTES,
)
def create_counterfeit_report(
    body: CounterfeitReportInput,
    api_key: CurrentApiKey,
    session: DatabaseSession,
    response: Response,
) -> CounterfeitReportReceipt:
    """Store a consumer's report and notify the brand's members. Safe to retry."""
    report, is_created = receive_report(session, brand_id=api_key.brand_id, body=body)
    if is_created:
        queue_report_notification(session, report=report)
    else:
        response.status_code = status.HTTP_200_OK
    return CounterfeitReportReceipt.model_validate(report)
