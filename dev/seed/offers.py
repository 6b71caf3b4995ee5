"""Offers in every status, dated relative to today."""

from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy.orm import Session

from parakh.core.clock import get_india_midnight, get_india_today
from parakh.offers import images, service
from parakh.offers.models import OfferStatus
from parakh.offers.schemas import NewOfferInput
from parakh.zones.models import Zone
from seed.catalog import PRODUCTS_BY_SKU
from seed.demo import Demo
from seed.photos import draw_product_photo

_IMAGE_SIZE = (1260, 500)


@dataclass(frozen=True)
class DemoOffer:
    status: OfferStatus
    title: str
    discount_text: str
    description: str
    # The first and last day, counted from today.
    days: tuple[int, int]
    pictured_sku: str | None = None
    zones: tuple[Zone, ...] = ()


_OFFERS = [
    DemoOffer(
        OfferStatus.EXPIRED,
        "Sandal soap family pack",
        "₹30 off",
        "Four bars of Sandal Soap for less, while stocks last.",
        (-45, -30),
        "KH-SS-075",
    ),
    DemoOffer(
        OfferStatus.WITHDRAWN,
        "Tulsi mouthwash trial",
        "Free 50 ml",
        "Get a trial bottle of Tulsi Mouthwash with any toothpaste.",
        (-6, 14),
        "KH-MW-250",
        (Zone.EAST,),
    ),
    DemoOffer(
        OfferStatus.DRAFT,
        "New parents’ starter kit",
        "15% off",
        "Gentle care from the first day. Save on Baby Lotion when you buy two.",
        (20, 40),
    ),
    DemoOffer(
        OfferStatus.SCHEDULED,
        "Family oral care fortnight",
        "Buy 2, get 1",
        "Buy two tubes of Clove Toothpaste 150 g and take a third home free.",
        (14, 27),
        "KH-TP-150",
        (Zone.NORTH, Zone.WEST),
    ),
    DemoOffer(
        OfferStatus.LIVE,
        "Chyawanprash for the season",
        "₹50 off",
        "Scan the code on a 500 g jar to check that it is genuine, and save at the till.",
        (-12, 18),
        "KH-CP-500",
        (Zone.NORTH, Zone.CENTRAL),
    ),
    DemoOffer(
        OfferStatus.LIVE,
        "Neem face wash flash sale",
        "Flat ₹99",
        "Neem Face Wash 100 g at one low price in every partner store.",
        (-2, 1),
        "KH-FW-100",
        (Zone.SOUTH,),
    ),
    DemoOffer(
        OfferStatus.LIVE,
        "Festive hair care week",
        "20% off",
        "Save on Amla Hair Oil and Reetha Shampoo at every partner store. Show this offer to pay.",
        (-3, 4),
        "KH-HO-200",
    ),
]


def seed_offers(session: Session, demo: Demo) -> None:
    brand_id = demo.brand.id
    for demo_offer in _OFFERS:
        content = _create_content(session, demo, demo_offer)
        offer = service.create_offer(session, brand_id=brand_id, content=content)
        if demo_offer.status != OfferStatus.DRAFT:
            # Backdated, since the service refuses to publish an offer that has ended.
            offer.published_at = min(offer.starts_at, offer.created_at)
            session.flush()
        if demo_offer.status == OfferStatus.WITHDRAWN:
            service.withdraw_offer(session, brand_id=brand_id, offer_id=offer.id)


def _create_content(session: Session, demo: Demo, demo_offer: DemoOffer) -> NewOfferInput:
    image_id = None
    if demo_offer.pictured_sku:
        photo = draw_product_photo(PRODUCTS_BY_SKU[demo_offer.pictured_sku], size=_IMAGE_SIZE)
        image_id = images.create_image(session, brand_id=demo.brand.id, content=photo).id
    midnight = get_india_midnight(get_india_today())
    first_day, last_day = demo_offer.days
    return NewOfferInput(
        title=demo_offer.title,
        description=demo_offer.description,
        discount_text=demo_offer.discount_text,
        starts_at=midnight + timedelta(days=first_day, hours=9),
        ends_at=midnight + timedelta(days=last_day, hours=23, minutes=59),
        zones=list(demo_offer.zones),
        image_id=image_id,
    )
