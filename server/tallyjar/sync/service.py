from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import func, update
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from tallyjar.auth.models import UserRow
from tallyjar.auth.tokens import UserDeletedError
from tallyjar.errors import ApiError, ErrorCode
from tallyjar.sync import statements
from tallyjar.sync.collections import COLLECTIONS
from tallyjar.sync.notifications import publish_records_changed
from tallyjar.sync.records import Record
from tallyjar.sync.schemas import (
    CollectionName,
    PartialRecordSet,
    PullPage,
    PushResponse,
    RecordSet,
    Rejection,
)
from tallyjar.sync.validation import validate_records


class PremiumRequiredError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.PREMIUM_REQUIRED, "Sync requires active premium")


async def push_records(
    engine: AsyncEngine, user_id: UUID, pushed: PartialRecordSet
) -> PushResponse:
    records_by_collection: dict[CollectionName, list[Record]] = {}
    rejections: list[Rejection] = []
    for collection in COLLECTIONS:
        values = getattr(pushed, collection.model.__tablename__)
        records, collection_rejections = validate_records(collection, values)
        records_by_collection[collection.name] = records
        rejections += collection_rejections

    async with engine.begin() as connection:
        user = (await connection.execute(statements.LOCK_USER, {"owner_id": user_id})).first()
        if user is None:
            raise UserDeletedError
        previous_revision, sync_generation, is_premium = user
        if not is_premium:
            raise PremiumRequiredError

        revision = previous_revision
        kept_records = {}
        for name, records in records_by_collection.items():
            kept_records[name] = await _upsert_records(connection, user_id, name, records, revision)
            if len(kept_records[name]) < len(records):
                revision += len(records)

        if revision > previous_revision:
            await connection.execute(
                statements.SET_REVISION, {"owner_id": user_id, "until": revision}
            )
            await publish_records_changed(connection, user_id, revision)

    return PushResponse(
        sync_generation=sync_generation,
        previous_revision=previous_revision,
        revision=revision,
        rejections=rejections,
        kept_records=RecordSet.model_validate(kept_records),
    )


async def _upsert_records(
    connection: AsyncConnection,
    user_id: UUID,
    name: CollectionName,
    records: list[Record],
    revision: int,
) -> list[dict[str, Any]]:
    """Returns the stored version of each record that the pushed version did not replace."""
    if not records:
        return []
    stored_ids = await connection.scalars(
        statements.UPSERT_RECORDS[name],
        {
            "owner_id": user_id,
            "since": revision,
            "records_json": to_json(records, by_alias=False).decode(),
        },
    )
    kept_ids = {record.id for record in records}.difference(stored_ids.all())
    if not kept_ids:
        return []
    result = await connection.execute(
        statements.SELECT_RECORDS_BY_IDS[name], {"owner_id": user_id, "ids": list(kept_ids)}
    )
    kept_records: list[dict[str, Any]] = result.scalar_one()
    return kept_records


async def pull_records(engine: AsyncEngine, user_id: UUID, since: int, limit: int) -> str:
    """Returns a `PullResponse` as JSON text, without creating a Python object per record.

    No two records of a user share a revision, so `limit` revisions hold at most `limit` records.
    """
    until = since + limit
    async with engine.connect() as connection:
        # Saves the round trips of BEGIN and ROLLBACK.
        await connection.execution_options(isolation_level="AUTOCOMMIT")
        result = await connection.execute(
            statements.SELECT_PAGE, {"owner_id": user_id, "since": since, "until": until}
        )
    row = result.first()
    if row is None:
        raise UserDeletedError
    revision, sync_generation, records_json = row
    if records_json is None:
        raise PremiumRequiredError

    cursor = min(until, revision)
    page = PullPage(
        sync_generation=sync_generation,
        cursor=cursor,
        has_more=cursor < revision,
        remaining_count=revision - cursor,
    )
    return f'{page.model_dump_json().removesuffix("}")},"records":{records_json}}}'


async def reset_sync_generations(connection: AsyncConnection) -> int:
    """Makes every phone upload and download all records again. Returns the user count."""
    result = await connection.execute(
        update(UserRow).values(sync_generation=func.gen_random_uuid())
    )
    return result.rowcount
