"""Base classes and field types for request and response bodies."""

from datetime import UTC, date, datetime
from decimal import Decimal
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    EmailStr,
    PlainSerializer,
    StringConstraints,
    field_validator,
)
from pydantic.alias_generators import to_camel

MIN_YEAR = 1900
MAX_YEAR = 2199


class Schema(BaseModel):
    """A response body: camelCase on the wire, readable from a model's attributes."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class RequestSchema(BaseModel):
    """A request body: text is trimmed, and NUL, which PostgreSQL cannot store, is refused."""

    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, str_strip_whitespace=True
    )

    @field_validator("*")
    @classmethod
    def reject_nul_character(cls, value: object) -> object:
        if isinstance(value, str) and "\x00" in value:
            raise ValueError("must not contain the NUL character")
        return value


def _validate_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year must be between {MIN_YEAR} and {MAX_YEAR}")
    return value


def _convert_to_utc(instant: datetime) -> datetime:
    return instant.astimezone(UTC)


CalendarDate = Annotated[date, AfterValidator(_validate_year)]
Instant = Annotated[AwareDatetime, AfterValidator(_validate_year), AfterValidator(_convert_to_utc)]
EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
Money = Annotated[Decimal, PlainSerializer(lambda amount: f"{amount:f}", return_type=str)]
SearchText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=100)]
