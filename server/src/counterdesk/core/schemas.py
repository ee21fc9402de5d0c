"""Base classes and field types of the API's JSON."""

from datetime import UTC, date, datetime
from functools import cache
from typing import Annotated, Generic, TypeVar
from zoneinfo import available_timezones

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    StringConstraints,
    ValidationInfo,
    model_validator,
)
from pydantic.alias_generators import to_camel

from counterdesk.core.text import collapse_whitespace

ItemT = TypeVar("ItemT")

# Bounds that leave room for time-zone arithmetic on either side.
MIN_DATE = date(1900, 1, 1)
MAX_DATE = date(9000, 1, 1)
MAX_FIELD_COUNT = 100


class RequestSchema(BaseModel):
    # A misspelled field or parameter must fail: ignoring it would, say, widen a filter.
    model_config = ConfigDict(alias_generator=to_camel, extra="forbid")

    @model_validator(mode="before")
    @classmethod
    def limit_field_count(cls, data: object) -> object:
        """An error for each unknown field of a 1 MB body would block the process for seconds."""
        if isinstance(data, dict) and len(data) > MAX_FIELD_COUNT:
            raise ValueError(f"must have at most {MAX_FIELD_COUNT} fields, got {len(data)}")
        return data


class ResponseSchema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class ItemList(ResponseSchema, Generic[ItemT]):
    items: list[ItemT]


class Page(ItemList[ItemT], Generic[ItemT]):
    next_cursor: str | None


def reject_nul(value: str) -> str:
    if "\x00" in value:
        raise ValueError("must not contain the NUL character")
    return value


def check_date_range(value: date) -> date:
    if not MIN_DATE <= value <= MAX_DATE:
        raise ValueError(f"must be between {MIN_DATE} and {MAX_DATE}")
    return value


def check_date_order(start_field: str, end_date: date | None, info: ValidationInfo) -> date | None:
    """Validate the end of a date range, whose start is the earlier field named start_field."""
    start_date = info.data.get(start_field)
    if start_date and end_date and end_date < start_date:
        raise ValueError(f"must not be before {to_camel(start_field)}")
    return end_date


def convert_to_utc(value: datetime) -> datetime:
    check_date_range(value.date())
    return value.astimezone(UTC)


get_time_zone_names = cache(available_timezones)


def check_time_zone(value: str) -> str:
    if value not in get_time_zone_names():
        raise ValueError("must be an IANA time zone, such as Europe/London")
    return value


# Any string constraint makes pydantic refuse lone surrogates, which PostgreSQL cannot store.
Text = Annotated[str, StringConstraints(min_length=0), AfterValidator(reject_nul)]
TrimmedText = Annotated[Text, AfterValidator(str.strip)]
SingleLineText = Annotated[Text, AfterValidator(collapse_whitespace)]

MAX_SUBJECT_LENGTH = 200
MAX_BODY_LENGTH = 10_000
Subject = Annotated[SingleLineText, Field(min_length=1, max_length=MAX_SUBJECT_LENGTH)]
MessageBody = Annotated[TrimmedText, Field(min_length=1, max_length=MAX_BODY_LENGTH)]

CalendarDate = Annotated[date, AfterValidator(check_date_range)]
UtcTime = Annotated[AwareDatetime, AfterValidator(convert_to_utc)]
TimeZoneName = Annotated[str, AfterValidator(check_time_zone)]
