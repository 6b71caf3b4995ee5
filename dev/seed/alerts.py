"""A year of counterfeit reports, spread thinly enough to form no hotspot in any 30 days."""

from base64 import b64encode
from datetime import datetime, timedelta
from itertools import cycle
from random import Random

import time_machine
from sqlalchemy.orm import Session

from parakh.alerts.intake import receive_report
from parakh.alerts.models import AlertStatus, CounterfeitReport
from parakh.alerts.read_state import mark_all_read
from parakh.alerts.schemas import CounterfeitReportInput
from parakh.alerts.service import update_alerts
from parakh.core.clock import get_current_time, get_india_midnight, get_india_today, to_india_date
from seed.catalog import PRODUCTS
from seed.demo import Demo
from seed.photos import draw_product_photo

_OLDER_REPORT_COUNT = 280
_LINKED_CONSUMER_COUNT = 120
_UNREAD_REPORT_AGES = [timedelta(minutes=minutes) for minutes in (1300, 540, 310, 125, 38, 4)]

# fmt: off
_CITIES = [
    ("Jaipur", 26.92, 75.79), ("Ludhiana", 30.91, 75.85), ("Varanasi", 25.32, 83.01),
    ("Agra", 27.18, 78.02), ("Dehradun", 30.32, 78.03), ("Jodhpur", 26.27, 73.01),
    ("Prayagraj", 25.44, 81.84), ("Bareilly", 28.37, 79.43), ("Kota", 25.18, 75.84),
    ("Surat", 21.20, 72.83), ("Ahmedabad", 23.03, 72.59), ("Pune", 18.52, 73.86),
    ("Nagpur", 21.15, 79.08), ("Rajkot", 22.29, 70.79), ("Kolhapur", 16.70, 74.23),
    ("Bengaluru", 12.97, 77.59), ("Hyderabad", 17.38, 78.46), ("Coimbatore", 11.01, 76.97),
    ("Madurai", 9.92, 78.12), ("Vijayawada", 16.51, 80.65), ("Thrissur", 10.52, 76.22),
    ("Kolkata", 22.56, 88.36), ("Patna", 25.59, 85.14), ("Ranchi", 23.34, 85.31),
    ("Cuttack", 20.46, 85.88), ("Indore", 22.72, 75.83), ("Raipur", 21.23, 81.63),
    ("Guwahati", 26.14, 91.75),
]
# fmt: on
_SHOP_NAMES = [
    "Sri Balaji Stores",
    "New Janata Medicals",
    "Agarwal Provision Store",
    "Lakshmi Super Bazaar",
    "Maa Durga Kirana",
    "Station Road Cosmetics",
    "Friends Fancy Store",
    "Weekly market stall",
    None,
    None,
]
DESCRIPTIONS = [
    "The cap has no seal and the label is lighter than on my last one.",
    "The QR code on the pack does not scan.",
    "It smells of chemicals, nothing like the one I always buy.",
    "The back of the pack says Harbals instead of Herbals.",
    "Sold at half the MRP, and the shopkeeper would not give a bill.",
    "The expiry date is on a sticker, pasted over another date.",
    "The print is blurred and the hologram is missing.",
    "It gave me a rash within a day. I have used your brand for years without one.",
    "पैकेट पर छपाई धुंधली है और खुशबू भी अलग है।",
    "The pack was only three-quarters full and had no batch stamp.",
]
_NOTES: dict[AlertStatus, list[str | None]] = {
    AlertStatus.INVESTIGATING: [
        "Asked the area sales manager to make a test purchase.",
        "Called the consumer. They will courier the pack to us.",
        None,
    ],
    AlertStatus.CONFIRMED: [
        "The lab says the sample is not our formulation.",
        "The test purchase has no hologram. Legal notice sent to the shop.",
    ],
    AlertStatus.DISMISSED: [
        "Genuine stock in last year’s packaging.",
        "The pack is ours. It was damaged in transit.",
    ],
}


def seed_alerts(session: Session, demo: Demo) -> None:
    random, now = demo.random, get_current_time()
    # Taking the cities in turn gives none of them the three reporters that a hotspot needs.
    cities = cycle(random.sample(_CITIES, len(_CITIES)))
    for reported_at in sorted(_choose_report_time(random) for _ in range(_OLDER_REPORT_COUNT)):
        report = _receive_report(session, demo, next(cities), reported_at)
        _triage_report(session, demo, report)
    for member in (demo.admin, demo.analyst):
        mark_all_read(session, member=member)
    for age in _UNREAD_REPORT_AGES:
        _receive_report(session, demo, next(cities), now - age)


def _choose_report_time(random: Random) -> datetime:
    """Return a time in shop hours, 1 to 365 days ago. Recent days are likelier."""
    day = get_india_today() - timedelta(days=1 + int(364 * random.random() ** 1.15))
    return get_india_midnight(day) + timedelta(hours=random.uniform(9, 21))


def _receive_report(
    session: Session, demo: Demo, city: tuple[str, float, float], reported_at: datetime
) -> CounterfeitReport:
    random = demo.random
    city_name, lat, lng = city
    [product] = random.choices(PRODUCTS, [product.sales_weight for product in PRODUCTS])
    unsold_batch = product.batches[0][:-2] + "91"
    photo = draw_product_photo(product, random=random) if random.random() < 0.9 else b""
    consumer_number = random.randint(1, _LINKED_CONSUMER_COUNT)
    body = CounterfeitReportInput(
        external_id=f"report-{random.getrandbits(48):012x}",
        lat=round(lat + random.uniform(-0.08, 0.08), 5),
        lng=round(lng + random.uniform(-0.08, 0.08), 5),
        city=city_name,
        description=random.choice(DESCRIPTIONS),
        product_sku=product.sku,
        batch=random.choice([*product.batches, unsold_batch, None]),
        shop_name=random.choice(_SHOP_NAMES),
        consumer_external_id=f"app-{consumer_number:04}" if random.random() < 0.7 else None,
        reported_at=reported_at,
        photo_base64=b64encode(photo).decode(),
    )
    with time_machine.travel(reported_at):
        report, _ = receive_report(session, brand_id=demo.brand.id, body=body)
    return report


def _triage_report(session: Session, demo: Demo, report: CounterfeitReport) -> None:
    """Investigate and then close the report, as far as its age allows."""
    random, now = demo.random, get_current_time()
    [outcome] = random.choices([AlertStatus.CONFIRMED, AlertStatus.DISMISSED], [3, 1])
    day = to_india_date(report.reported_at)
    for status, mean_delay_days in [(AlertStatus.INVESTIGATING, 1.5), (outcome, 5)]:
        delay_days, working_day_share = divmod(random.expovariate(1 / mean_delay_days), 1)
        day += timedelta(days=1 + delay_days)
        changed_at = get_india_midnight(day) + timedelta(hours=10 + 8 * working_day_share)
        if changed_at > now:
            return
        note = random.choice(_NOTES[status])
        with time_machine.travel(changed_at):
            update_alerts(
                session, author=demo.admin, alert_ids=[report.id], status=status, note=note
            )
