import asyncio
import socket

import pytest

from dev.processes import find_free_port
from tallyjar.auth import mailer
from tallyjar.auth.mailer import MailDeliveryError, SmtpMailer
from tallyjar.settings import SmtpSettings
from tests.support.api import get_error
from tests.support.factories import create_email
from tests.support.smtp import start_smtp_server


def send_code(settings, language="en", **overrides):
    smtp_mailer = SmtpMailer(SmtpSettings(**settings | overrides))
    asyncio.run(smtp_mailer.send_sign_in_code("ana@example.com", "012345", language))


def create_loopback_settings(port):
    return {"smtp_host": "127.0.0.1", "smtp_port": port, "smtp_sender": "hello@example.com"}


@pytest.mark.parametrize("security", ["starttls", "tls", "none"])
def test_delivers_with_each_security_mode(tmp_path, security):
    with start_smtp_server(tmp_path, security) as (inbox, settings):
        send_code(settings, smtp_security=security)
    assert inbox.recipients == ["ana@example.com"]


@pytest.mark.parametrize(
    ("language", "expected_subject", "expected_first_line"),
    [
        ("en", "012345 is your Tallyjar code", "Your Tallyjar sign-in code is 012345."),
        ("zh-Hans", "012345 是你的 Tallyjar 验证码", "你的 Tallyjar 登录验证码是 012345。"),
    ],
)
def test_writes_in_the_requested_language(
    tmp_path, language, expected_subject, expected_first_line
):
    with start_smtp_server(tmp_path) as (inbox, settings):
        send_code(settings, language)
    assert inbox.messages[0]["Subject"] == expected_subject
    assert inbox.messages[0].get_content().splitlines()[0] == expected_first_line


@pytest.mark.parametrize(
    ("security", "overrides"),
    [
        pytest.param("none", {}, id="server without TLS"),
        pytest.param("starttls", {"smtp_ca_file": None}, id="untrusted certificate"),
        pytest.param("starttls", {"smtp_password": "incorrect"}, id="incorrect password"),
    ],
)
def test_sends_nothing_over_an_unverified_connection(tmp_path, security, overrides):
    with start_smtp_server(tmp_path, security) as (inbox, settings):
        with pytest.raises(MailDeliveryError):
            send_code(settings, **overrides)
        assert inbox.messages == []


def test_times_out_when_the_server_never_answers(monkeypatch):
    monkeypatch.setattr(mailer, "SEND_TIMEOUT_SECONDS", 0.05)
    with socket.create_server(("127.0.0.1", 0)) as listener, pytest.raises(MailDeliveryError):
        send_code(create_loopback_settings(listener.getsockname()[1]))


@pytest.fixture
def api_without_mail(start_api):
    settings = SmtpSettings(**create_loopback_settings(find_free_port()))
    return start_api(SmtpMailer(settings), codes_per_address_per_hour=2)


def test_outage_gives_503_without_spending_the_address_limit(api_without_mail):
    email = create_email()
    errors = {get_error(api_without_mail.request_code(email)) for _ in range(3)}
    assert errors == {(503, "mailUnavailable")}


def test_failed_resend_leaves_the_previous_code_valid(api, api_without_mail):
    email = create_email()
    code = api.receive_code(email)
    api_without_mail.request_code(email)
    assert api.verify_code(email, code).status_code == 200
