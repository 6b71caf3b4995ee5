"""Text search over a brand's reports."""

from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Text, and_, any_, literal, or_, true
from sqlalchemy.orm import Session

from parakh.alerts.models import SEARCHED_COLUMNS, SKU_KEY
from parakh.files import catalog


def build_search_condition(session: Session, *, brand_id: UUID, text: str) -> ColumnElement[bool]:
    """Match the reports that contain every word of `text`, each in any field."""
    return and_(true(), *(_match_word(session, brand_id, word) for word in set(text.split())))


def _match_word(session: Session, brand_id: UUID, word: str) -> ColumnElement[bool]:
    # With a subquery in place of this list, the planner could use no index for the OR.
    skus = session.scalars(catalog.select_skus_by_name(brand_id, word)).all()
    return or_(
        any_(literal(skus, ARRAY(Text))) == SKU_KEY,
        *(column.icontains(word, autoescape=True) for column in SEARCHED_COLUMNS),
    )
