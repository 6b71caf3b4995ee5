from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from parakh.core.schemas import EmailAddress, RequestSchema, Schema

Password = Annotated[str, StringConstraints(strip_whitespace=False, max_length=128)]


class LoginInput(RequestSchema):
    email: EmailAddress
    password: Password


class SignInLinkInput(RequestSchema):
    email: EmailAddress


class RedeemLinkInput(RequestSchema):
    token: str = Field(max_length=200)


class PasswordInput(RequestSchema):
    new_password: Password = Field(min_length=8)
    current_password: Password | None = None


class DeleteAccountInput(RequestSchema):
    brand_name: str | None = Field(
        None, max_length=200, description="Required of a sole member, whose brand is deleted too."
    )


class TokenResponse(Schema):
    token: str


class UserResponse(Schema):
    id: UUID
    email: str
    has_password: bool
