import time

import pytest
from click.testing import CliRunner

from dev.__main__ import serve_dev_app
from dev.processes import find_free_port
from tallyjar.cli import cli
from tests.support.factories import create_email

VALID_ENVIRONMENT = {
    "SECRET_KEY": "0123456789abcdef" * 4,
    "SMTP_HOST": "127.0.0.1",
    "SMTP_SENDER": "hello@example.com",
}


@pytest.fixture
def run_command(database_url):
    def invoke_cli(*arguments, **environment):
        return CliRunner().invoke(cli, arguments, env={"DATABASE_URL": database_url} | environment)

    return invoke_cli


@pytest.fixture
def unreachable_database_url():
    return f"postgresql://127.0.0.1:{find_free_port()}/tallyjar"


def test_grants_lifetime_premium(api, run_command):
    device = api.sign_in()
    run_command("grant-premium", device.email.upper())
    assert device.get_entitlement() == {"premiumUntil": None, "lifetime": True}


def test_grants_premium_for_a_number_of_days(api, run_command):
    device = api.sign_in()
    run_command("grant-premium", device.email, "--days", "30")
    remaining_seconds = device.get_entitlement()["premiumUntil"] / 1000 - time.time()
    assert round(remaining_seconds / 86_400) == 30


def test_revokes_a_grant(api, run_command):
    device = api.sign_in()
    run_command("grant-premium", device.email)
    run_command("revoke-premium", device.email)
    assert device.send_pull().status_code == 403


def test_grant_names_an_address_without_an_account(run_command):
    email = create_email()
    result = run_command("grant-premium", email)
    assert result.exit_code == 1
    assert f"{email} has no account" in result.output


def test_resets_every_sync_generation(api, run_command):
    devices = [api.sign_in_with_premium() for _ in range(2)]
    generations = {device.pull()["syncGeneration"] for device in devices}
    run_command("reset-sync-generations")
    generations |= {device.pull()["syncGeneration"] for device in devices}
    assert len(generations) == 4


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", None),
        ("DATABASE_URL", "mysql://user:hunter2@127.0.0.1/tallyjar"),
        ("SECRET_KEY", None),
        ("SECRET_KEY", "hunter2"),
        ("SECRET_KEY", "hunter2" * 8),
        ("SECRET_KEY", "please-change-this-before-you-deploy-it"),
        ("SMTP_HOST", None),
        ("SMTP_SENDER", None),
    ],
)
def test_serve_names_an_invalid_setting_without_its_value(run_command, name, value):
    result = run_command("serve", **VALID_ENVIRONMENT | {name: value})
    assert result.exit_code == 1
    assert result.output.startswith(f"Error: {name}: ")
    assert "hunter2" not in result.output


def test_serve_refuses_incomplete_store_settings(run_command):
    result = run_command("serve", **VALID_ENVIRONMENT, APP_STORE_KEY_ID="key")
    assert result.output.startswith("Error: APP_STORE_APP_ID: Field required")


def test_migrate_reports_an_unreachable_database(run_command, unreachable_database_url):
    result = run_command("migrate", DATABASE_URL=unreachable_database_url)
    assert result.output.startswith("Error: DATABASE_URL: connection failed")


def test_dev_server_reports_an_unreachable_database_in_one_line(unreachable_database_url):
    result = CliRunner().invoke(serve_dev_app, env={"DATABASE_URL": unreachable_database_url})
    [line] = result.output.splitlines()
    assert result.exit_code == 1
    assert line.startswith("Start PostgreSQL, or set DATABASE_URL")
