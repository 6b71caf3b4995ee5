"""A valid request for each operation of the OpenAPI file."""

from dataclasses import dataclass
from datetime import timedelta

from parakh.api import create_api
from parakh.core.clock import get_current_time, get_india_today
from tests.factories.accounts import create_api_key, create_invitation, create_member
from tests.factories.alerts import build_photo, create_alert
from tests.factories.consumers import create_consumer
from tests.factories.evidence import create_evidence_export
from tests.factories.files import build_sale, create_product_file
from tests.factories.hotspots import create_hotspot
from tests.factories.offers import create_offer, create_offer_image
from tests.factories.reports import create_report_export

# A route with a new path parameter fails the access tests until its factory is listed here.
RECORD_FACTORIES = {
    "alert_id": lambda session, brand: create_alert(session, brand, photo=build_photo()),
    "api_key_id": create_api_key,
    "consumer_id": create_consumer,
    "evidence_export_id": create_evidence_export,
    "export_id": create_report_export,
    "file_id": lambda session, brand: create_product_file(session, brand, [build_sale()]),
    "hotspot_id": create_hotspot,
    "invitation_id": create_invitation,
    "member_id": create_member,
    "offer_id": create_offer,
    "offer_image_id": create_offer_image,
}

_BODIES = {
    "change_member_role": {"role": "admin"},
    "resolve_file_overlaps": {"decision": "countBoth"},
    "set_hotspot_status": {"status": "confirmed"},
    "update_alert": {"status": "confirmed"},
    "update_offer": {
        "title": "Title",
        "description": "Description",
        "discountText": "10% off",
        "startsAt": get_current_time().isoformat(),
        "endsAt": (get_current_time() + timedelta(days=1)).isoformat(),
    },
}


@dataclass(frozen=True)
class Operation:
    name: str
    method: str
    path: str
    security_schemes: frozenset[str]

    @property
    def record_parameters(self):
        names = [part.strip("{}") for part in self.path.split("/") if part.startswith("{")]
        return [name for name in names if name != "external_id"]

    def send_request(self, client, session, brand):
        """Call the operation on new records of `brand`."""
        record_ids = {
            name: RECORD_FACTORIES[name](session, brand).id for name in self.record_parameters
        }
        today = get_india_today()
        return client.request(
            self.method,
            self.path.format(external_id="app-1", **record_ids),
            params={"type": "sales", "from": today - timedelta(days=30), "to": today},
            json=None if self.method == "GET" else _BODIES.get(self.name, {}),
        )


OPERATIONS = [
    Operation(
        definition["operationId"],
        method.upper(),
        path,
        frozenset(scheme for option in definition.get("security", []) for scheme in option),
    )
    for path, definitions in create_api().openapi()["paths"].items()
    for method, definition in definitions.items()
]
