from datetime import timedelta

from parakh.core.clock import get_current_time
from parakh.offers.images import create_image
from parakh.offers.models import Offer, OfferStatus
from tests.factories.accounts import save_record
from tests.factories.alerts import build_photo

_DAY = timedelta(days=1)


def create_offer(session, brand, *, status=OfferStatus.DRAFT, **overrides):
    """Create an offer whose timestamps give it `status`."""
    now = get_current_time()
    starts_at = now + {OfferStatus.SCHEDULED: 1, OfferStatus.EXPIRED: -10}.get(status, -1) * _DAY
    values = {
        "title": "Monsoon hair care week",
        "description": "Save on every hair oil and shampoo.",
        "discount_text": "20% off",
        "zones": [],
        "starts_at": starts_at,
        "ends_at": starts_at + 7 * _DAY,
        "published_at": None if status == OfferStatus.DRAFT else now - 20 * _DAY,
        "withdrawn_at": now if status == OfferStatus.WITHDRAWN else None,
    }
    return save_record(session, Offer(brand_id=brand.id, **values | overrides))


def create_offer_image(session, brand, **overrides):
    image = create_image(session, brand_id=brand.id, content=build_photo())
    for name, value in overrides.items():
        setattr(image, name, value)
    session.commit()
    return image
