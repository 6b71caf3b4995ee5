from parakh.core.exports import ExportStatus
from parakh.core.storage import write_object
from parakh.evidence.models import EvidenceExport
from tests.factories.accounts import save_record
from tests.factories.alerts import create_alert


def create_evidence_export(session, brand, **overrides):
    """Create an export that is ready by default, without building its pack."""
    values = {
        "alert_ids": [create_alert(session, brand).id],
        "include_reporter_details": False,
        "requester_email": "admin@example.com",
        "status": ExportStatus.READY,
    }
    export = save_record(session, EvidenceExport(brand_id=brand.id, **values | overrides))
    if export.status == ExportStatus.READY:
        write_object(session, export.storage_path, b"pack")
        session.commit()
    return export
