"""Converts every failure to an `ErrorResponse`."""

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from tallyjar.database import DATABASE_UNAVAILABLE_ERRORS
from tallyjar.errors import STATUS_BY_ERROR_CODE, ApiError, ErrorCode, ErrorResponse
from tallyjar.schemas import describe_validation_error

logger = structlog.stdlib.get_logger(__name__)

ERROR_CODE_BY_FRAMEWORK_STATUS = {
    401: ErrorCode.UNAUTHORIZED,
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
}


def create_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=str(error))
    return JSONResponse(body.model_dump(), STATUS_BY_ERROR_CODE[error.code], error.headers)


def convert_exception(exception: Exception) -> ApiError:
    if isinstance(exception, ApiError):
        return exception
    if isinstance(exception, RequestValidationError):
        return ApiError(ErrorCode.INVALID_REQUEST, describe_validation_error(exception.errors()[0]))
    if isinstance(exception, HTTPException):
        code = ERROR_CODE_BY_FRAMEWORK_STATUS.get(exception.status_code, ErrorCode.INVALID_REQUEST)
        return ApiError(code, exception.detail, exception.headers)
    if isinstance(exception, DATABASE_UNAVAILABLE_ERRORS):
        logger.warning("database_unavailable", error_type=type(exception).__name__)
        return ApiError(ErrorCode.DATABASE_UNAVAILABLE, "The database is unavailable")
    return ApiError(ErrorCode.INTERNAL_ERROR, "Internal server error")


async def handle_exception(_request: Request, exception: Exception) -> JSONResponse:
    return create_error_response(convert_exception(exception))


def add_exception_handlers(app: FastAPI) -> None:
    # Starlette re-raises after the handler of `Exception` alone, so that uvicorn logs it.
    for exception_type in (
        ApiError,
        RequestValidationError,
        HTTPException,
        *DATABASE_UNAVAILABLE_ERRORS,
        Exception,
    ):
        app.add_exception_handler(exception_type, handle_exception)


class PayloadTooLargeMiddleware:
    """Replaces the plain-text 413 of Starlette's body limit, which bypasses exception handlers."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_too_large = False

        async def send_unless_too_large(message: Message) -> None:
            nonlocal is_too_large
            if message["type"] == "http.response.start":
                is_too_large = message["status"] == 413
            if not is_too_large:
                await send(message)

        await self.app(scope, receive, send_unless_too_large)
        if is_too_large:
            error = ApiError(ErrorCode.PAYLOAD_TOO_LARGE, "The body exceeds the route's size limit")
            await create_error_response(error)(scope, receive, send)
