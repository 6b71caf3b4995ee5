"""Counterfeit reports, stored directly: no event and no notification."""

import random
from base64 import b64encode
from collections.abc import Iterable, Iterator, Mapping
from contextlib import closing
from datetime import timedelta
from io import BytesIO
from typing import Any, Protocol
from uuid import UUID, uuid4

from PIL import Image
from sqlalchemy import text
from sqlalchemy.orm import Session

from parakh.alerts.models import AlertStatus, CounterfeitReport
from parakh.alerts.photos import decode_photo, store_photo
from parakh.core.clock import get_current_time
from parakh.zones.models import Zone

LOCATIONS: dict[Zone | None, dict[str, Any]] = {
    zone: {"lat": lat, "lng": lng, "city": city, "state": state, "zone": zone}
    for zone, city, state, lat, lng in [
        (Zone.NORTH, "Delhi", "Delhi", 28.6519, 77.2315),
        (Zone.SOUTH, "Bengaluru", "Karnataka", 12.9716, 77.5946),
        (Zone.EAST, "Kolkata", "West Bengal", 22.5626, 88.363),
        (Zone.WEST, "Mumbai", "Maharashtra", 19.0728, 72.8826),
        (Zone.CENTRAL, "Bhopal", "Madhya Pradesh", 23.2547, 77.4029),
        (Zone.NORTH_EAST, "Guwahati", "Assam", 26.1844, 91.7458),
        (None, "Lahore", "Punjab", 31.558, 74.3507),
    ]
}


class BrandReference(Protocol):
    @property
    def id(self) -> UUID: ...


def build_photo(
    color: str = "green",
    size: tuple[int, int] = (64, 48),
    image_format: str = "JPEG",
    **save_options: Any,
) -> bytes:
    output = BytesIO()
    Image.new("RGB", size, color).save(output, image_format, **save_options)
    return output.getvalue()


def build_report_body(photo: bytes | None = None, **overrides: object) -> dict[str, object]:
    """Return a body for POST /consumer-api/reports, located in Bengaluru."""
    body: dict[str, object] = {
        "externalId": str(uuid4()),
        "lat": 12.9716,
        "lng": 77.5946,
        "description": "The cap has no seal.",
    }
    if photo is not None:
        body["photoBase64"] = b64encode(photo).decode()
    return body | overrides


def create_alert(
    session: Session, brand: BrandReference, photo: bytes | None = None, **overrides: object
) -> CounterfeitReport:
    """Store a report. `zone` also sets the default location; `photo` is the original's bytes."""
    report = CounterfeitReport(**_build_columns(brand, overrides))
    session.add(report)
    session.flush()
    if photo is not None:
        store_photo(session, report=report, photo=decode_photo(b64encode(photo).decode()))
    session.commit()
    return report


def generate_alerts(count: int, *, day_count: int = 365, seed: int = 0) -> Iterator[dict[str, Any]]:
    """Yield overrides for `count` reports around six cities, over the last `day_count` days."""
    generator = random.Random(seed)
    now = get_current_time()
    zones, statuses = list(Zone), list(AlertStatus)
    for _ in range(count):
        location = LOCATIONS[generator.choice(zones)]
        yield {
            "zone": location["zone"],
            "lat": generator.gauss(location["lat"], 1),
            "lng": generator.gauss(location["lng"], 1),
            "product_sku": f"SKU-{generator.randrange(20)}",
            "status": generator.choice(statuses),
            "reported_at": now - timedelta(days=generator.uniform(0, day_count)),
        }


def load_alerts(
    session: Session, brand: BrandReference, overrides_by_report: Iterable[Mapping[str, Any]]
) -> None:
    """COPY one report for each dict of overrides, commit, and update the planner's statistics."""
    table = CounterfeitReport.metadata.tables[CounterfeitReport.__tablename__]
    names = [column.name for column in table.columns if column.identity is None]
    with (
        closing(session.connection().connection.cursor()) as cursor,
        cursor.copy(f"COPY {table.name} ({', '.join(names)}) FROM STDIN") as copy,
    ):
        for overrides in overrides_by_report:
            columns = _build_columns(brand, overrides)
            columns |= {"zone": columns["zone"] and str(columns["zone"])}
            columns |= {"status": str(columns["status"])}
            copy.write_row([columns.get(name) for name in names])
    session.execute(text(f"ANALYZE {table.name}"))
    session.commit()


def _build_columns(brand: BrandReference, overrides: Mapping[str, Any]) -> dict[str, Any]:
    report_id, now = uuid4(), get_current_time()
    return {
        "id": report_id,
        "brand_id": brand.id,
        "external_id": report_id.hex,
        "description": "The cap has no seal.",
        "status": AlertStatus.NEW,
        "reported_at": now,
        "created_at": now,
        **LOCATIONS[overrides.get("zone", Zone.SOUTH)],
        **overrides,
    }
