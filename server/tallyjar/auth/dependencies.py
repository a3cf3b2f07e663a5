from collections.abc import Callable, Coroutine
from typing import Annotated, Any
from uuid import UUID

from fastapi import Depends, Request, Response
from fastapi.routing import APIRoute
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from tallyjar.auth.tokens import decode_access_token
from tallyjar.context import Context, get_app_context

bearer_scheme = HTTPBearer()


async def get_current_user_id(
    context: Context, credentials: Annotated[HTTPAuthorizationCredentials, Depends(bearer_scheme)]
) -> UUID:
    """Checks only the token. Each service's own query detects a deleted user."""
    return decode_access_token(context.settings, credentials.credentials).user_id


CurrentUserId = Annotated[UUID, Depends(get_current_user_id)]


class EarlyAuthenticationRoute(APIRoute):
    """Checks the token before reading the body, which FastAPI parses ahead of dependencies."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def authenticate_and_handle(request: Request) -> Response:
            if credentials := await bearer_scheme(request):
                await get_current_user_id(await get_app_context(request), credentials)
            return await handle_request(request)

        return authenticate_and_handle
