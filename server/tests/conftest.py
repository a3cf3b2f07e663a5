from contextlib import ExitStack, contextmanager

import psycopg
import pytest

from dev.app import DevSettings
from dev.databases import create_temporary_database
from dev.fakes import FakeMailer, FakePurchaseVerifier
from tallyjar.app import create_app
from tallyjar.database import migrate_database
from tests.support.api import Api, create_http_client
from tests.support.servers import StubHttpServer, serve_app


@contextmanager
def run_api(settings, mailer, verifier):
    with (
        serve_app(create_app(settings, mailer, verifier)) as url,
        create_http_client(url) as http,
    ):
        yield Api(url, http, mailer)


@pytest.fixture(scope="session", autouse=True)
def _bypass_proxies():
    with pytest.MonkeyPatch.context() as patch:
        patch.setenv("no_proxy", "127.0.0.1")
        yield


@pytest.fixture(scope="session")
def database_url():
    """One database for all tests, which stay independent by using their own users."""
    with create_temporary_database() as url:
        migrate_database(url)
        yield url


@pytest.fixture(scope="session")
def database(database_url):
    with psycopg.connect(database_url, autocommit=True) as connection:
        yield connection


@pytest.fixture(scope="session")
def fake_mailer(tmp_path_factory):
    return FakeMailer(tmp_path_factory.mktemp("mailbox"))


@pytest.fixture(scope="session")
def api(database_url, fake_mailer):
    settings = DevSettings(database_url=database_url)
    with run_api(settings, fake_mailer, FakePurchaseVerifier()) as running_api:
        yield running_api


@pytest.fixture
def start_api(database_url, fake_mailer):
    """Starts another server on the same database, with other settings or services."""
    with ExitStack() as servers:

        def start_server(mailer=fake_mailer, verifier=None, **overrides):
            settings = DevSettings(**{"database_url": database_url, **overrides})
            return servers.enter_context(
                run_api(settings, mailer, verifier or FakePurchaseVerifier())
            )

        yield start_server


@pytest.fixture
def device(api):
    return api.sign_in_with_premium()


@pytest.fixture
def http_server():
    server = StubHttpServer()
    yield server
    server.stop()
