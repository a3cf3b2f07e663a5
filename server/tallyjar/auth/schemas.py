from typing import Annotated, Literal
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, Field
from typing_extensions import TypeAliasType

from tallyjar.billing.schemas import Entitlement
from tallyjar.schemas import RequestModel, ResponseModel


def normalize_email(email: str) -> str:
    """Returns the lowercase ASCII form that identifies an account, or raises `ValueError`."""
    address = validate_email(email.strip(), allow_smtputf8=False, check_deliverability=False)
    # Mail software would decode an RFC 2047 encoded word into different recipients or headers.
    if "=?" in address.local_part:
        raise ValueError('The part before the @-sign must not contain "=?"')
    return f"{address.ascii_local_part}@{address.ascii_domain}".lower()


Email = Annotated[
    str,
    Field(max_length=254, json_schema_extra={"format": "email"}),
    AfterValidator(normalize_email),
]
Token = Annotated[str, Field(min_length=1, max_length=2048)]
Language = TypeAliasType("Language", Literal["en", "zh-Hans"])


class SignInCodeRequest(RequestModel):
    email: Email
    language: Language


class VerifyCodeRequest(RequestModel):
    email: Email
    code: Annotated[str, Field(pattern=r"^[0-9]{6}$")]


class RefreshTokenRequest(RequestModel):
    refresh_token: Token


class Tokens(ResponseModel):
    access_token: str
    refresh_token: str


class User(ResponseModel):
    id: UUID
    email: str


class CurrentUser(ResponseModel):
    user: User
    entitlement: Entitlement


class SignInResponse(CurrentUser, Tokens):
    pass
