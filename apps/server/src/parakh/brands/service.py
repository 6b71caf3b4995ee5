from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from parakh.brands.models import Brand
from parakh.core.storage import build_storage_path, delete_objects_after_commit


def create_brand(session: Session, *, name: str, category: str) -> Brand:
    brand = Brand(name=name, category=category)
    session.add(brand)
    session.flush()
    return brand


def lock_brand(session: Session, *, brand_id: UUID) -> None:
    """Serialise this transaction with the brand's other callers. Inserts are not blocked."""
    session.execute(select(Brand.id).where(Brand.id == brand_id).with_for_update(key_share=True))


def delete_brand(session: Session, *, brand_id: UUID) -> None:
    """Delete the brand with all its records and stored files."""
    session.execute(delete(Brand).where(Brand.id == brand_id))
    delete_objects_after_commit(session, build_storage_path(brand_id))
