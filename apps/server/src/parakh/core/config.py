"""Settings, read from the environment."""

from functools import cache
from typing import Annotated

from pydantic import (
    AnyHttpUrl,
    AnyUrl,
    Field,
    PostgresDsn,
    RedisDsn,
    SecretStr,
    UrlConstraints,
    ValidationError,
    field_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

SmtpUrl = Annotated[
    AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps", "smtp+starttls"], host_required=True)
]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: PostgresDsn
    redis_url: RedisDsn
    smtp_url: SmtpUrl
    mail_from: str
    storage_url: str
    jwt_secret: SecretStr = Field(min_length=32)
    public_url: AnyHttpUrl
    push_gateway_url: AnyHttpUrl | None = None
    cors_origins: Annotated[list[str], NoDecode] = []

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_origins(cls, value: str | list[str]) -> list[str]:
        return value.replace(",", " ").split() if isinstance(value, str) else value


class ConfigurationError(Exception):
    """An environment variable is missing or invalid."""


@cache
def get_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        # The ValidationError itself prints the input values, which include secrets.
        problems = (f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        raise ConfigurationError(f"Invalid environment. {'; '.join(problems)}") from None


def build_public_url(path: str) -> str:
    """Return the absolute URL of `path`, which starts with a slash."""
    return str(get_settings().public_url).rstrip("/") + path
