"""Base class and field types shared by all API schemas."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel
from typing_extensions import TypeAliasType

# JavaScript's Number.MAX_SAFE_INTEGER.
MAX_SAFE_INTEGER = 2**53 - 1

Timestamp = TypeAliasType(
    "Timestamp",
    Annotated[
        int, Field(ge=0, le=MAX_SAFE_INTEGER, description="Milliseconds since the Unix epoch.")
    ],
)


class RequestModel(BaseModel):
    """Parsed from camelCase JSON, with no type coercion and no unknown fields."""

    model_config = ConfigDict(alias_generator=to_camel, extra="forbid", strict=True)


class ResponseModel(BaseModel):
    """Constructed with snake_case names and serialised as camelCase JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True
    )
