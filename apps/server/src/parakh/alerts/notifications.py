"""The notification that a new report sends to the brand's members."""

from sqlalchemy.orm import Session

from parakh.alerts.models import CounterfeitReport
from parakh.files import catalog
from parakh.notifications.models import NotificationKind
from parakh.notifications.service import queue_notification
from parakh.zones.models import format_zone


def queue_report_notification(session: Session, *, report: CounterfeitReport) -> None:
    product_name = report.product_sku and catalog.find_product_name(
        session, brand_id=report.brand_id, sku=report.product_sku
    )
    facts = [product_name or report.product_sku, report.state, format_zone(report.zone)]
    queue_notification(
        session,
        brand_id=report.brand_id,
        kind=NotificationKind.ALERT,
        target_id=report.id,
        title=f"Counterfeit reported in {report.city}" if report.city else "Counterfeit reported",
        body=" · ".join(filter(None, facts)),
    )
