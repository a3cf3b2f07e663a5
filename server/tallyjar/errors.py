"""The one error format of the API."""

from collections.abc import Mapping
from enum import StrEnum
from typing import Any

from pydantic import Field

from tallyjar.schemas import ResponseModel


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalidRequest"
    INCORRECT_CODE = "incorrectCode"
    CODE_EXPIRED = "codeExpired"
    INVALID_PURCHASE = "invalidPurchase"
    UNSUPPORTED_RECORD_FORMAT = "unsupportedRecordFormat"
    UNAUTHORIZED = "unauthorized"
    PREMIUM_REQUIRED = "premiumRequired"
    NOT_FOUND = "notFound"
    METHOD_NOT_ALLOWED = "methodNotAllowed"
    PURCHASE_OWNED_BY_ANOTHER_USER = "purchaseOwnedByAnotherUser"
    PAYLOAD_TOO_LARGE = "payloadTooLarge"
    APP_UPDATE_REQUIRED = "appUpdateRequired"
    RATE_LIMITED = "rateLimited"
    INTERNAL_ERROR = "internalError"
    DATABASE_UNAVAILABLE = "databaseUnavailable"
    MAIL_UNAVAILABLE = "mailUnavailable"
    STORE_UNAVAILABLE = "storeUnavailable"


STATUS_BY_ERROR_CODE = {
    ErrorCode.INVALID_REQUEST: 400,
    ErrorCode.INCORRECT_CODE: 400,
    ErrorCode.CODE_EXPIRED: 400,
    ErrorCode.INVALID_PURCHASE: 400,
    ErrorCode.UNSUPPORTED_RECORD_FORMAT: 400,
    ErrorCode.UNAUTHORIZED: 401,
    ErrorCode.PREMIUM_REQUIRED: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.PURCHASE_OWNED_BY_ANOTHER_USER: 409,
    ErrorCode.PAYLOAD_TOO_LARGE: 413,
    ErrorCode.APP_UPDATE_REQUIRED: 426,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.DATABASE_UNAVAILABLE: 503,
    ErrorCode.MAIL_UNAVAILABLE: 503,
    ErrorCode.STORE_UNAVAILABLE: 503,
}


class ErrorResponse(ResponseModel):
    code: ErrorCode
    message: str = Field(description="Technical English for developers, not for display.")


class ApiError(Exception):
    """Ends the request with an `ErrorResponse` and the status that belongs to `code`."""

    def __init__(
        self, code: ErrorCode, message: str, headers: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.headers = headers


def describe_errors(*route_codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Builds a route's OpenAPI `responses` from its codes and those that any route can return."""
    codes = [
        ErrorCode.INVALID_REQUEST,
        ErrorCode.PAYLOAD_TOO_LARGE,
        ErrorCode.DATABASE_UNAVAILABLE,
        *route_codes,
    ]
    responses: dict[int | str, dict[str, Any]] = {
        status: {
            "model": ErrorResponse,
            "description": ", ".join(c for c in codes if STATUS_BY_ERROR_CODE[c] == status),
        }
        for status in sorted({STATUS_BY_ERROR_CODE[code] for code in codes})
    }
    if 429 in responses:
        responses[429]["headers"] = {
            "Retry-After": {"description": "Seconds to wait.", "schema": {"type": "integer"}}
        }
    # A default response also stops FastAPI from documenting its own 422 format.
    return responses | {"default": {"model": ErrorResponse, "description": "Any other error."}}
