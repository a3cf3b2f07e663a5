"""The release artifact, unpacked and run outside the checkout with production settings."""

import os
import subprocess
import sys
import sysconfig
from contextlib import chdir
from zipfile import ZipFile

import pytest
from poetry.core.masonry.api import build_wheel

from dev.databases import create_temporary_database
from dev.processes import SERVER_DIRECTORY, start_server_process
from tests.support.api import Api, create_http_client, get_error
from tests.support.factories import create_email
from tests.support.smtp import start_smtp_server

# -S skips the .pth file that puts the checkout on the path.
COMMAND = ["-S", "-m", "tallyjar"]


class InboxReader:
    def __init__(self, inbox):
        self.inbox = inbox

    def get_last_code(self, _email):
        return self.inbox.messages[-1]["Subject"][:6]


@pytest.fixture(scope="module")
def installation(tmp_path_factory):
    directory = tmp_path_factory.mktemp("wheel")
    with chdir(SERVER_DIRECTORY), ZipFile(directory / build_wheel(str(directory))) as wheel:
        wheel.extractall(directory / "installation")
    return directory / "installation"


@pytest.fixture(scope="module")
def production_api(installation):
    with (
        create_temporary_database() as database_url,
        start_smtp_server(installation.parent) as (inbox, smtp_settings),
    ):
        environment = {name.upper(): value for name, value in smtp_settings.items()} | {
            "DATABASE_URL": database_url,
            "SECRET_KEY": "0123456789abcdef" * 4,
            "PYTHONPATH": sysconfig.get_path("purelib"),
        }
        migrate = [sys.executable, *COMMAND, "migrate"]
        subprocess.run(migrate, cwd=installation, env=os.environ | environment, check=True)
        with (
            start_server_process([*COMMAND, "serve"], environment, installation) as process,
            create_http_client(process.url) as http,
        ):
            yield Api(process.url, http, InboxReader(inbox))


def test_wheel_holds_only_the_package(installation):
    assert [path.name for path in installation.iterdir() if path.suffix != ".dist-info"] == [
        "tallyjar"
    ]


def test_signs_in_with_a_mailed_code(production_api):
    email = create_email()
    device = production_api.sign_in(email)
    assert device.request("GET", "/users/me").json()["user"]["email"] == email


def test_has_no_mailbox_route(production_api):
    assert production_api.http.get("/dev/mailbox").status_code == 404


def test_does_not_accept_a_fake_proof(production_api):
    assert get_error(production_api.sign_in().buy_lifetime()) == (503, "storeUnavailable")
