from typing import Annotated

from fastapi import APIRouter, Depends, Header, Query, Response

from tallyjar.auth.dependencies import CurrentUserId, EarlyAuthenticationRoute
from tallyjar.context import Context
from tallyjar.errors import ApiError, ErrorCode, describe_errors
from tallyjar.schemas import MAX_SAFE_INTEGER
from tallyjar.sync import service
from tallyjar.sync.records import RECORD_FORMAT_VERSION
from tallyjar.sync.schemas import MAX_PULL_RECORD_COUNT, PullResponse, PushRequest, PushResponse

# Holds a full batch of the largest records, even with every character of their text escaped.
MAX_PUSH_BODY_BYTES = 4 * 1024 * 1024


async def check_record_format(
    version: Annotated[int, Header(alias="X-Record-Format-Version")],
) -> None:
    if version == RECORD_FORMAT_VERSION:
        return
    is_app_older = version < RECORD_FORMAT_VERSION
    raise ApiError(
        ErrorCode.APP_UPDATE_REQUIRED if is_app_older else ErrorCode.UNSUPPORTED_RECORD_FORMAT,
        f"X-Record-Format-Version must be {RECORD_FORMAT_VERSION}",
    )


router = APIRouter(
    tags=["sync"],
    route_class=EarlyAuthenticationRoute,
    dependencies=[Depends(check_record_format)],
    responses=describe_errors(
        ErrorCode.UNSUPPORTED_RECORD_FORMAT,
        ErrorCode.UNAUTHORIZED,
        ErrorCode.PREMIUM_REQUIRED,
        ErrorCode.APP_UPDATE_REQUIRED,
    ),
)


@router.post("/sync/push", max_body_size=MAX_PUSH_BODY_BYTES)
async def push_records(body: PushRequest, user_id: CurrentUserId, context: Context) -> PushResponse:
    """Stores each valid record whose `updatedAt` is later than the stored one. Idempotent."""
    return await service.push_records(context.engine, user_id, body.records)


@router.get("/sync/pull", response_model=PullResponse)
async def pull_records(
    user_id: CurrentUserId,
    context: Context,
    since: Annotated[int, Query(ge=0, le=MAX_SAFE_INTEGER)],
    limit: Annotated[int, Query(ge=1, le=MAX_PULL_RECORD_COUNT)] = MAX_PULL_RECORD_COUNT,
) -> Response:
    """Returns the records whose revision is above `since` and at most `since + limit`."""
    body = await service.pull_records(context.engine, user_id, since, limit)
    return Response(body, media_type="application/json")
