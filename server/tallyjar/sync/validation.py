"""Validates pushed records one by one, so that an invalid record is rejected by itself."""

from collections.abc import Sequence

from pydantic import TypeAdapter, ValidationError

from tallyjar.schemas import describe_validation_error
from tallyjar.sync.collections import Collection
from tallyjar.sync.fields import RecordId
from tallyjar.sync.records import Record
from tallyjar.sync.schemas import Rejection

RECORD_ID_ADAPTER = TypeAdapter[str](RecordId)


def validate_records(
    collection: Collection, values: Sequence[object]
) -> tuple[list[Record], list[Rejection]]:
    """Of records with the same id, returns the one that separate pushes would have left."""
    record_by_id: dict[str, Record] = {}
    rejections = []
    for index, value in enumerate(values):
        try:
            record = collection.schema.model_validate(value)
        except ValidationError as error:
            rejections.append(
                Rejection(
                    collection=collection.name,
                    index=index,
                    id=_get_valid_id(value),
                    reason=describe_validation_error(error.errors()[0]),
                )
            )
            continue
        duplicate = record_by_id.get(record.id)
        if duplicate is None or record.updated_at > duplicate.updated_at:
            record_by_id[record.id] = record
    return list(record_by_id.values()), rejections


def _get_valid_id(value: object) -> str | None:
    try:
        return RECORD_ID_ADAPTER.validate_python(
            value.get("id") if isinstance(value, dict) else None
        )
    except ValidationError:
        return None
