"""The demo brand, its test logins and its API key."""

import json
from pathlib import Path
from random import Random

from sqlalchemy import select
from sqlalchemy.orm import Session

from parakh.api_keys.service import create_api_key
from parakh.auth.models import User
from parakh.auth.passwords import password_context
from parakh.brands.models import Brand
from parakh.brands.service import create_brand
from parakh.members.models import Member, Role
from parakh.members.service import add_member
from seed.demo import Demo

_LOGINS = json.loads((Path(__file__).parents[1] / "logins.json").read_text())


def is_seeded(session: Session) -> bool:
    emails = [login["email"] for login in _LOGINS.values()]
    return session.scalar(select(User.id).where(User.email.in_(emails))) is not None


def seed_accounts(session: Session) -> Demo:
    brand = create_brand(session, name="Kesari Herbals", category="Personal care")
    return Demo(
        brand=brand,
        admin=_create_member(session, brand, Role.ADMIN),
        analyst=_create_member(session, brand, Role.ANALYST),
        api_key=create_api_key(session, brand_id=brand.id, name="Consumer app").key,
        random=Random(1),
    )


def _create_member(session: Session, brand: Brand, role: Role) -> Member:
    login = _LOGINS[role]
    user = User(email=login["email"], password_hash=password_context.hash(login["password"]))
    session.add(user)
    session.flush()
    return add_member(session, brand_id=brand.id, user=user, role=role)
