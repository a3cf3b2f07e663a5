"""One-time sign-in codes. Nothing here reads `users`, so no response reveals an account."""

import hmac
import secrets
from datetime import timedelta

import structlog
from sqlalchemy import delete, func, update
from sqlalchemy.dialects.postgresql import insert

from tallyjar.auth.hashing import compute_keyed_hash
from tallyjar.auth.mailer import CODE_LIFETIME_MINUTES, MailDeliveryError
from tallyjar.auth.models import SignInCodeRow
from tallyjar.auth.rate_limits import RateLimit, get_client_network
from tallyjar.auth.schemas import Language
from tallyjar.context import AppContext
from tallyjar.errors import ApiError, ErrorCode

logger = structlog.stdlib.get_logger(__name__)

MAX_ATTEMPTS_PER_CODE = 5


async def send_code(context: AppContext, email: str, language: Language, client_host: str) -> None:
    settings = context.settings
    client_limit = RateLimit(
        compute_keyed_hash(settings, "codes_per_client", get_client_network(client_host)),
        settings.codes_per_client_per_hour,
        timedelta(hours=1),
    )
    address_limit = RateLimit(
        compute_keyed_hash(settings, "codes_per_address", email),
        settings.codes_per_address_per_hour,
        timedelta(hours=1),
    )
    async with context.engine.begin() as connection:
        await client_limit.consume(connection)
        await address_limit.consume(connection)

    code = f"{secrets.randbelow(1_000_000):06d}"
    try:
        await context.mailer.send_sign_in_code(email, code, language)
    except MailDeliveryError as error:
        logger.warning("mail_unavailable", reason=str(error))
        # Retries during an outage must not lock the address out once it is over.
        async with context.engine.begin() as connection:
            await address_limit.refund(connection)
        raise ApiError(ErrorCode.MAIL_UNAVAILABLE, "The code could not be sent") from error

    # Stored after sending, so that a failed resend leaves the previous code valid.
    values = {
        "code_hash": compute_keyed_hash(settings, "code", email, code),
        "attempt_count": 0,
        "expires_at": func.now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    async with context.engine.begin() as connection:
        await connection.execute(
            insert(SignInCodeRow)
            .values(email=email, **values)
            .on_conflict_do_update(index_elements=[SignInCodeRow.email], set_=values)
        )


async def consume_code(context: AppContext, email: str, code: str) -> None:
    """Deletes the address's code if `code` matches it, and otherwise raises `ApiError`."""
    settings = context.settings
    # Spans all codes of the address, so that resending does not grant unlimited attempts.
    attempt_limit = RateLimit(
        compute_keyed_hash(settings, "code_attempts", email),
        settings.code_attempts_per_address_per_day,
        timedelta(days=1),
    )
    async with context.engine.begin() as connection:
        stored_hash = await connection.scalar(
            update(SignInCodeRow)
            .where(
                SignInCodeRow.email == email,
                SignInCodeRow.expires_at > func.now(),
                SignInCodeRow.attempt_count < MAX_ATTEMPTS_PER_CODE,
            )
            .values(attempt_count=SignInCodeRow.attempt_count + 1)
            .returning(SignInCodeRow.code_hash)
        )
        if stored_hash is None:
            raise ApiError(ErrorCode.CODE_EXPIRED, "The address has no valid code; request one")
        await attempt_limit.consume(connection)
        if hmac.compare_digest(stored_hash, compute_keyed_hash(settings, "code", email, code)):
            await connection.execute(delete(SignInCodeRow).where(SignInCodeRow.email == email))
            await attempt_limit.reset(connection)
            return
    # Raised after the commit, which keeps the failed attempt counted.
    raise ApiError(ErrorCode.INCORRECT_CODE, "The code is incorrect")
