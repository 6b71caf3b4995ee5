from datetime import timedelta
from uuid import uuid4

from parakh.api_keys import service as api_keys
from parakh.auth.models import User
from parakh.auth.passwords import password_context
from parakh.auth.sessions import open_session
from parakh.brands.models import Brand
from parakh.core.clock import get_current_time
from parakh.members.models import Invitation, Member, Role


def save_record(session, record):
    session.add(record)
    session.commit()
    return record


def create_brand(session, name="Kesari Herbals"):
    return save_record(session, Brand(name=name, category="Personal care"))


def create_user(session, email=None, password=None):
    return save_record(
        session,
        User(
            email=email or f"{uuid4().hex[:12]}@example.com",
            password_hash=password and password_context.hash(password),
        ),
    )


def create_member(session, brand, role=Role.ANALYST, email=None, password=None, **overrides):
    user = create_user(session, email, password)
    return save_record(session, Member(brand=brand, user=user, role=role, **overrides))


def create_token(session, user, **options):
    token = open_session(session, user=user, **options)
    session.commit()
    return token


def create_invitation(session, brand, **overrides):
    values = {
        "email": "invitee@example.com",
        "role": Role.ANALYST,
        "inviter_email": "admin@example.com",
        "expires_at": get_current_time() + timedelta(days=7),
    }
    return save_record(session, Invitation(brand=brand, **values | overrides))


def create_api_key(session, brand):
    api_key = api_keys.create_api_key(session, brand_id=brand.id, name="Consumer app")
    session.commit()
    return api_key
