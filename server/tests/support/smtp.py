import ssl
from contextlib import contextmanager
from email import message_from_bytes, policy

import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from dev.processes import find_free_port

USERNAME = "tallyjar"
PASSWORD = "smtp-test-password"


class Inbox:
    def __init__(self):
        self.messages = []
        self.recipients = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        self.recipients += envelope.rcpt_tos
        return "250 OK"


def check_login(_server, _session, _envelope, _mechanism, login):
    is_valid = (login.login.decode(), login.password.decode()) == (USERNAME, PASSWORD)
    return AuthResult(success=is_valid, handled=False)


@contextmanager
def start_smtp_server(directory, security="starttls"):
    """Yields the server's inbox and the `SmtpSettings` values that reach it."""
    authority = trustme.CA()
    authority.cert_pem.write_to_path(directory / "smtp_ca.pem")
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(tls_context)
    inbox = Inbox()
    controller = Controller(
        inbox,
        hostname="127.0.0.1",
        port=find_free_port(),
        ready_timeout=30,
        tls_context=tls_context if security == "starttls" else None,
        ssl_context=tls_context if security == "tls" else None,
        authenticator=check_login,
        auth_require_tls=False,
    )
    controller.start()
    try:
        yield (
            inbox,
            {
                "smtp_host": "127.0.0.1",
                "smtp_port": str(controller.port),
                "smtp_sender": "hello@example.com",
                "smtp_username": USERNAME,
                "smtp_password": PASSWORD,
                "smtp_ca_file": str(directory / "smtp_ca.pem"),
            },
        )
    finally:
        controller.stop()
