"""The demo brand's consumers. Those from the consumer app have the ids in `EXTERNAL_IDS`."""

from datetime import date, timedelta
from itertools import product
from random import Random

from sqlalchemy import update
from sqlalchemy.orm import Session

from parakh.consumers.models import ConsentChange, Consumer
from parakh.consumers.occasions import get_celebration_date
from parakh.consumers.schemas import ConsumerChanges, ConsumerInput
from parakh.consumers.service import create_consumer, sync_consumer
from parakh.core.clock import get_current_time, get_india_today
from seed.demo import Demo

EXTERNAL_IDS = [f"app-{number:04}" for number in range(1, 121)]

# First names, surnames, and the cities with their states in which such names are common.
_REGIONS = [
    (
        "Rohit Aarav Neha Simran Vikram Pooja Imran",
        "Sharma Gupta Singh Verma Khan",
        {"Delhi": "Delhi", "Kanpur": "Uttar Pradesh", "Ludhiana": "Punjab", "Indore": "MP"},
    ),
    (
        "Lakshmi Arjun Divya Karthik Anitha Suresh",
        "Iyer Reddy Nair Rao Menon",
        {"Bengaluru": "Karnataka", "Chennai": "Tamil Nadu", "Hyderabad": "Telangana"},
    ),
    (
        "Priya Sachin Hetal Omkar Farah Jignesh",
        "Patil Shah Deshmukh Mehta Joshi",
        {"Mumbai": "Maharashtra", "Pune": "Maharashtra", "Surat": "Gujarat"},
    ),
    (
        "Ananya Sourav Mitali Debashish Rituparna",
        "Banerjee Das Bora Ghosh Sen",
        {"Kolkata": "West Bengal", "Guwahati": "Assam", "Bhubaneswar": "Odisha"},
    ),
]


def seed_consumers(session: Session, demo: Demo) -> None:
    people = [
        (f"{first_name} {surname}", demo.random.choice(list(cities.items())))
        for first_names, surnames, cities in _REGIONS
        for first_name, surname in product(first_names.split(), surnames.split())
    ]
    for index, (external_id, (name, location)) in enumerate(zip(EXTERNAL_IDS, people, strict=True)):
        changes = _build_changes(demo.random, index, name, location)
        consumer = sync_consumer(
            session, brand_id=demo.brand.id, external_id=external_id, changes=changes
        )
        _backdate_consumer(session, demo.random, consumer)
    for fields in _list_manual_consumers():
        create_consumer(session, brand_id=demo.brand.id, fields=fields)


def _build_changes(
    random: Random, index: int, name: str, location: tuple[str, str]
) -> ConsumerChanges:
    age = random.randint(19, 62)
    is_married = age > 28 and random.random() < 0.6
    return ConsumerChanges(
        name=name,
        email=f"{name.lower().replace(' ', '.')}@example.com",
        phone=f"{98_765_00000 + index * 137}",
        city=location[0],
        state=location[1],
        birthday=_get_past_date(age, random.randrange(365)),
        anniversary=_get_past_date(age - 26, random.randrange(365)) if is_married else None,
        consent=random.random() < 0.8,
    )


def _list_manual_consumers() -> list[ConsumerInput]:
    return [
        ConsumerInput(
            name="सुनीता देवी",
            phone="9876543210",
            city="Lucknow",
            state="Uttar Pradesh",
            birthday=_get_past_date(47, 0),
            anniversary=_get_past_date(22, 12),
            consent=True,
        ),
        ConsumerInput(
            name="கவிதா சுப்பிரமணியன்",
            email="kavitha@example.com",
            city="Madurai",
            state="Tamil Nadu",
            birthday=_get_past_date(35, 10),
        ),
        ConsumerInput(name="Ishaan Kapoor", birthday=_get_past_date(16, 3), consent=True),
    ]


def _get_past_date(year_count: int, days_from_today: int) -> date:
    """Return the date whose `year_count`-th anniversary is `days_from_today` days ahead."""
    day = get_india_today() + timedelta(days=days_from_today)
    return get_celebration_date(day, year=day.year - year_count)


def _backdate_consumer(session: Session, random: Random, consumer: Consumer) -> None:
    consumer.created_at = get_current_time() - timedelta(days=random.uniform(200, 500))
    if consumer.consent:
        consumer.consent_changed_at = consumer.created_at
        history = update(ConsentChange).filter_by(consumer_id=consumer.id)
        session.execute(history.values(changed_at=consumer.created_at))
