"""Three hotspots in the last 30 days. Only Delhi's is rising."""

from base64 import b64encode
from dataclasses import dataclass
from datetime import timedelta

import time_machine
from sqlalchemy.orm import Session

from parakh.alerts.intake import receive_report
from parakh.alerts.models import AlertStatus, CounterfeitReport
from parakh.alerts.read_state import set_read_state
from parakh.alerts.schemas import CounterfeitReportInput
from parakh.alerts.service import update_alerts
from parakh.core.clock import get_current_time, get_india_midnight, get_india_today
from parakh.hotspots.models import NotifiedReport
from seed.alerts import DESCRIPTIONS
from seed.catalog import PRODUCTS, PRODUCTS_BY_SKU
from seed.demo import Demo
from seed.photos import draw_product_photo

_TRIAGE_DELAY_DAYS = 3


@dataclass(frozen=True)
class DemoHotspot:
    city: str
    state: str
    shops: list[tuple[str, float, float]]
    sku: str
    batch: str
    ages: list[int]
    """In days, one for each report. Those over 29 are only the baseline of the rising rule."""
    consumer_numbers: range
    status: AlertStatus
    note: str


_HOTSPOTS = [
    DemoHotspot(
        city="Delhi",
        state="Delhi",
        shops=[
            ("Gupta General Store", 28.6580, 77.2130),
            ("Sadar Bazar Cosmetics", 28.6665, 77.1990),
            ("Gupta General Store", 28.6580, 77.2130),
            ("Chandni Chowk Traders", 28.6505, 77.2330),
        ],
        sku="KH-HO-200",
        batch="AH-2291",
        ages=[32, 26, 21, 16, 12, 9, 6, 5, 4, 3, 2, 2, 1, 1, 1],
        consumer_numbers=range(1, 13),
        status=AlertStatus.INVESTIGATING,
        note="Test purchases planned in Sadar Bazar.",
    ),
    DemoHotspot(
        city="Bhiwandi",
        state="Maharashtra",
        shops=[("Kalher Wholesale Mart", 19.2700, 73.0400), ("Noor Medicals", 19.2960, 73.0590)],
        sku="KH-FW-100",
        batch="NF-0917",
        ages=[33, 31, 27, 24, 20, 17, 13, 10, 5, 2],
        consumer_numbers=range(66, 76),
        status=AlertStatus.CONFIRMED,
        note="The tubes copy a genuine batch number. Traced to a godown in Kalher.",
    ),
    DemoHotspot(
        city="Kanpur",
        state="Uttar Pradesh",
        shops=[("Nayaganj Kirana", 26.4630, 80.3540), ("Mishra Provisions", 26.4780, 80.3320)],
        sku="KH-TP-150",
        batch="CT-3390",
        ages=[25, 19, 14, 8, 4],
        consumer_numbers=range(21, 25),
        status=AlertStatus.INVESTIGATING,
        note="The distributor does not supply these shops.",
    ),
]


def seed_hotspots(session: Session, demo: Demo) -> None:
    for hotspot in _HOTSPOTS:
        for index, age in enumerate(hotspot.ages):
            body = _build_body(demo, hotspot, index)
            with time_machine.travel(body.reported_at):
                report, _ = receive_report(session, brand_id=demo.brand.id, body=body)
            # Seeding notifies nobody, so the rising notice counts as already sent.
            session.add(NotifiedReport(report_id=report.id, notified_at=get_current_time()))
            if age > _TRIAGE_DELAY_DAYS:
                _triage_report(session, demo, hotspot, report)


def _build_body(demo: Demo, hotspot: DemoHotspot, index: int) -> CounterfeitReportInput:
    random = demo.random
    is_main_product = index % 5 != 3
    product = PRODUCTS_BY_SKU[hotspot.sku] if is_main_product else random.choice(PRODUCTS)
    shop_name, lat, lng = hotspot.shops[index % len(hotspot.shops)]
    consumer_number = hotspot.consumer_numbers[index % len(hotspot.consumer_numbers)]
    day = get_india_today() - timedelta(days=hotspot.ages[index])
    return CounterfeitReportInput(
        external_id=f"{hotspot.city.lower()}-{index}",
        lat=round(lat + random.uniform(-0.004, 0.004), 5),
        lng=round(lng + random.uniform(-0.004, 0.004), 5),
        city=hotspot.city,
        state=hotspot.state,
        description=random.choice(DESCRIPTIONS),
        product_sku=product.sku,
        batch=hotspot.batch if is_main_product else random.choice(product.batches),
        shop_name=shop_name,
        consumer_external_id=f"app-{consumer_number:04}",
        reported_at=get_india_midnight(day) + timedelta(hours=random.uniform(9, 21)),
        photo_base64=b64encode(draw_product_photo(product, random=random)).decode(),
    )


def _triage_report(
    session: Session, demo: Demo, hotspot: DemoHotspot, report: CounterfeitReport
) -> None:
    with time_machine.travel(report.reported_at + timedelta(days=_TRIAGE_DELAY_DAYS)):
        update_alerts(
            session,
            author=demo.admin,
            alert_ids=[report.id],
            status=hotspot.status,
            note=hotspot.note,
        )
    for member in (demo.admin, demo.analyst):
        set_read_state(session, member=member, alert_id=report.id, is_read=True)
