"""The app with fakes, a readable mailbox, CORS and rate limits that tests do not reach."""

import logging

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import DirectoryPath, SecretStr

from dev.fakes import FakeMailer, FakePurchaseVerifier
from tallyjar.app import create_app
from tallyjar.auth.schemas import Email
from tallyjar.errors import ApiError, ErrorCode
from tallyjar.logs import configure_logging
from tallyjar.settings import EnvironmentSettings, ServerSettings

# The browser preview, on this computer or opened by IP address from another.
PREVIEW_ORIGIN_PATTERN = r"http://(localhost|\[::1\]|\d+\.\d+\.\d+\.\d+)(:\d+)?"


class DevSettings(ServerSettings):
    # Constant, so that a restart does not sign the developer out.
    secret_key: SecretStr = SecretStr("tallyjar-local-development-signing-key")
    codes_per_address_per_hour: int = 100_000
    codes_per_client_per_hour: int = 100_000
    code_attempts_per_address_per_day: int = 100_000
    purchase_proofs_per_user_per_hour: int = 100_000


class MailboxSettings(EnvironmentSettings):
    mailbox_directory: DirectoryPath


def create_dev_app() -> FastAPI:
    configure_logging(logging.WARNING)
    mailer = FakeMailer(MailboxSettings().mailbox_directory)
    app = create_app(DevSettings(), mailer, FakePurchaseVerifier())
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )

    @app.get("/dev/mailbox")
    async def get_last_code(email: Email) -> dict[str, str]:
        code = mailer.get_last_code(email)
        if code is None:
            raise ApiError(ErrorCode.NOT_FOUND, f"No code was sent to {email}")
        return {"code": code}

    return app
