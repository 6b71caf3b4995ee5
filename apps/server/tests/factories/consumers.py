from parakh.consumers.models import Consumer, ConsumerSource
from tests.factories.accounts import save_record


def create_consumer(session, brand, **overrides):
    values = {"name": "Rohit Sharma", "source": ConsumerSource.MANUAL}
    return save_record(session, Consumer(brand_id=brand.id, **values | overrides))
