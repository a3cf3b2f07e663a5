"""Base class and field types shared by all API schemas."""

from collections.abc import Mapping
from typing import Annotated, Any

from pydantic import BaseModel, ConfigDict, Field, model_validator
from pydantic.alias_generators import to_camel
from typing_extensions import TypeAliasType

# JavaScript's Number.MAX_SAFE_INTEGER.
MAX_SAFE_INTEGER = 2**53 - 1
MAX_FIELD_COUNT = 64
MAX_ERROR_LENGTH = 300

Timestamp = TypeAliasType(
    "Timestamp",
    Annotated[
        int, Field(ge=0, le=MAX_SAFE_INTEGER, description="Milliseconds since the Unix epoch.")
    ],
)


class RequestModel(BaseModel):
    """Parsed from camelCase JSON, with no type coercion and no unknown fields."""

    model_config = ConfigDict(alias_generator=to_camel, extra="forbid", strict=True)

    @model_validator(mode="before")
    @classmethod
    def _limit_field_count(cls, value: object) -> object:
        # Pydantic builds one error per unknown field, which is slow for a body full of them.
        if isinstance(value, dict) and len(value) > MAX_FIELD_COUNT:
            raise ValueError(f"object has {len(value)} fields; the limit is {MAX_FIELD_COUNT}")
        return value


class ResponseModel(BaseModel):
    """Constructed with snake_case names and serialised as camelCase JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True
    )


def describe_validation_error(error: Mapping[str, Any]) -> str:
    """Formats one item of Pydantic's `errors()` as `path: problem`, without the input value."""
    path = ".".join(str(part) for part in error["loc"])
    description = f"{path}: {error['msg']}" if path else error["msg"]
    # The client chooses the name of an unknown field, so it can have any length.
    return str(description)[:MAX_ERROR_LENGTH]
