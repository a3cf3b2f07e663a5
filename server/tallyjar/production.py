"""Assembles the app from the environment, with the real mail server and stores."""

from fastapi import FastAPI

from tallyjar.app import create_app
from tallyjar.auth.mailer import SmtpMailer
from tallyjar.billing.app_store import AppStoreClient
from tallyjar.billing.play_store import PlayStoreClient
from tallyjar.billing.schemas import Store
from tallyjar.billing.verifier import StoreClient, StorePurchaseVerifier
from tallyjar.logs import configure_logging
from tallyjar.settings import (
    AppStoreSettings,
    PlayStoreSettings,
    ServerSettings,
    SmtpSettings,
    load_optional_settings,
    load_settings,
)


def create_purchase_verifier() -> StorePurchaseVerifier:
    client_by_store: dict[Store, StoreClient] = {}
    if app_store_settings := load_optional_settings(AppStoreSettings):
        client_by_store["appStore"] = AppStoreClient(app_store_settings)
    if play_store_settings := load_optional_settings(PlayStoreSettings):
        client_by_store["playStore"] = PlayStoreClient(play_store_settings)
    return StorePurchaseVerifier(client_by_store)


def create_production_app() -> FastAPI:
    app = create_app(
        load_settings(ServerSettings),
        SmtpMailer(load_settings(SmtpSettings)),
        create_purchase_verifier(),
    )
    configure_logging()
    return app
