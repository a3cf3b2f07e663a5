from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from tallyjar.auth.tokens import decode_access_token
from tallyjar.context import Context


async def get_current_user_id(
    context: Context, credentials: Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())]
) -> UUID:
    """Checks only the token. Each service's own query detects a deleted user."""
    return decode_access_token(context.settings, credentials.credentials).user_id


CurrentUserId = Annotated[UUID, Depends(get_current_user_id)]
