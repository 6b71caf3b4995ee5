"""A member's undelivered notifications."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from parakh.core.formatting import format_count
from parakh.notifications.models import Delivery, NotificationKind

MAX_LISTED_COUNT = 20

_NOUNS = {
    NotificationKind.ALERT: "new counterfeit report",
    NotificationKind.HOTSPOT: "rising hotspot",
}


@dataclass(frozen=True)
class Backlog:
    counts: dict[NotificationKind, int]
    newest: Sequence[Delivery]

    @property
    def unlisted_count(self) -> int:
        return sum(self.counts.values()) - len(self.newest)

    @property
    def summary(self) -> str:
        """For example, "12 new counterfeit reports and 1 rising hotspot"."""
        return " and ".join(
            f"{format_count(count)} {noun}{'' if count == 1 else 's'}"
            for kind, noun in _NOUNS.items()
            if (count := self.counts.get(kind))
        )


def find_backlog(session: Session, *, member_id: UUID) -> Backlog | None:
    is_for_member = Delivery.member_id == member_id
    newest = session.scalars(
        select(Delivery)
        .where(is_for_member)
        .order_by(Delivery.created_at.desc())
        .limit(MAX_LISTED_COUNT)
    ).all()
    if not newest:
        return None
    counts = session.execute(
        select(Delivery.kind, func.count()).where(is_for_member).group_by(Delivery.kind)
    )
    return Backlog(counts=dict(counts.all()), newest=newest)


def clear_backlog(session: Session, *, member_id: UUID) -> None:
    session.execute(delete(Delivery).where(Delivery.member_id == member_id))
