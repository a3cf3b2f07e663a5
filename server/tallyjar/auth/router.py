from fastapi import APIRouter, Request

from tallyjar.auth import codes, service
from tallyjar.auth.dependencies import CurrentUserId
from tallyjar.auth.schemas import (
    CurrentUser,
    RefreshTokenRequest,
    SignInCodeRequest,
    SignInResponse,
    Tokens,
    VerifyCodeRequest,
)
from tallyjar.context import Context
from tallyjar.errors import ErrorCode, describe_errors

router = APIRouter(tags=["auth"])


@router.post(
    "/auth/code",
    status_code=204,
    responses=describe_errors(ErrorCode.RATE_LIMITED, ErrorCode.MAIL_UNAVAILABLE),
)
async def request_sign_in_code(body: SignInCodeRequest, request: Request, context: Context) -> None:
    """Mails a 6-digit code, which replaces any earlier code of the address."""
    client_host = request.client.host if request.client else ""
    await codes.send_code(context, body.email, body.language, client_host)


@router.post(
    "/auth/verify",
    responses=describe_errors(
        ErrorCode.INCORRECT_CODE, ErrorCode.CODE_EXPIRED, ErrorCode.RATE_LIMITED
    ),
)
async def verify_sign_in_code(body: VerifyCodeRequest, context: Context) -> SignInResponse:
    """Starts a session, and creates the user on the first sign-in."""
    return await service.sign_in(context, body.email, body.code)


@router.post("/auth/refresh", responses=describe_errors(ErrorCode.UNAUTHORIZED))
async def refresh_tokens(body: RefreshTokenRequest, context: Context) -> Tokens:
    """Returns new tokens. The sent refresh token works until the returned one is used."""
    return await service.rotate_tokens(context, body.refresh_token)


@router.post("/auth/sign-out", status_code=204, responses=describe_errors())
async def sign_out(body: RefreshTokenRequest, context: Context) -> None:
    """Revokes the session's refresh tokens. Succeeds if they are already invalid."""
    await service.revoke_session(context, body.refresh_token)


@router.get("/users/me", responses=describe_errors(ErrorCode.UNAUTHORIZED))
async def get_current_user(user_id: CurrentUserId, context: Context) -> CurrentUser:
    return await service.get_user(context, user_id)


@router.delete("/users/me", status_code=204, responses=describe_errors(ErrorCode.UNAUTHORIZED))
async def delete_current_user(user_id: CurrentUserId, context: Context) -> None:
    """Erases the user with all records, sessions and linked purchases."""
    await service.delete_user(context, user_id)
