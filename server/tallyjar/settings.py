"""Settings, read from environment variables named after the fields."""

import os
from typing import Literal, TypeVar

from pydantic import EmailStr, FilePath, PositiveInt, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10
PLACEHOLDER_WORDS = ("change", "example", "password", "secret")


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: SecretStr

    @field_validator("database_url")
    @classmethod
    def _require_postgresql(cls, url: SecretStr) -> SecretStr:
        if not url.get_secret_value().startswith(("postgresql://", "postgres://")):
            raise ValueError("must start with postgresql://")
        return url


class ServerSettings(DatabaseSettings):
    secret_key: SecretStr
    database_pool_size: PositiveInt = 10
    access_token_lifetime_seconds: PositiveInt = 15 * 60
    heartbeat_interval_seconds: PositiveInt = 25
    codes_per_address_per_hour: PositiveInt = 5
    # Mobile carriers put many phones behind one IP address.
    codes_per_client_per_hour: PositiveInt = 60
    code_attempts_per_address_per_day: PositiveInt = 20
    purchase_proofs_per_user_per_hour: PositiveInt = 60

    @field_validator("secret_key")
    @classmethod
    def _require_strong_secret(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if (
            len(value) < MIN_SECRET_LENGTH
            or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS
            or any(word in value.lower() for word in PLACEHOLDER_WORDS)
        ):
            raise ValueError(
                f"must be at least {MIN_SECRET_LENGTH} random characters, "
                "such as the output of `openssl rand -hex 32`"
            )
        return secret_key


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_sender: EmailStr
    smtp_port: PositiveInt = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_ca_file: FilePath | None = None


class AppStoreSettings(EnvironmentSettings):
    app_store_app_id: PositiveInt
    app_store_issuer_id: str
    app_store_key_id: str
    app_store_private_key_file: FilePath
    app_store_root_certificate_file: FilePath


class PlayStoreSettings(EnvironmentSettings):
    play_store_service_account_file: FilePath


SettingsT = TypeVar("SettingsT", bound=EnvironmentSettings)


class SettingsError(Exception):
    """Names each missing or invalid environment variable, without its value."""


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    try:
        return settings_class()
    except ValidationError as error:
        problems = (f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        raise SettingsError("; ".join(problems)) from None


def load_optional_settings(settings_class: type[SettingsT]) -> SettingsT | None:
    """None if none of the class's variables is set. An incomplete set is an error."""
    is_configured = any(os.environ.get(name.upper()) for name in settings_class.model_fields)
    return load_settings(settings_class) if is_configured else None
