"""Delivery of sign-in codes."""

import asyncio
import ssl
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import aiosmtplib

from tallyjar.auth.schemas import Language
from tallyjar.settings import SmtpSettings

CODE_LIFETIME_MINUTES = 10
# Below the app's request timeout of 15 seconds.
SEND_TIMEOUT_SECONDS = 10

SUBJECT_BY_LANGUAGE: dict[Language, str] = {
    "en": "{code} is your Tallyjar code",
    "zh-Hans": "{code} 是你的 Tallyjar 验证码",
}
BODY_BY_LANGUAGE: dict[Language, str] = {
    "en": (
        "Your Tallyjar sign-in code is {code}.\n\n"
        "Enter it in the app within {minutes} minutes. Don't share it with anyone.\n\n"
        "If you didn't ask for this code, you can ignore this email.\n"
    ),
    "zh-Hans": (
        "你的 Tallyjar 登录验证码是 {code}。\n\n"
        "请在 {minutes} 分钟内在应用中输入，不要告诉任何人。\n\n"
        "如果这不是你本人的操作，请忽略此邮件。\n"
    ),
}


class MailDeliveryError(Exception):
    pass


class Mailer(Protocol):
    async def send_sign_in_code(self, email: str, code: str, language: Language) -> None:
        """Raises `MailDeliveryError` if the mail server does not accept the message."""


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings
        self._tls_context = ssl.create_default_context(cafile=settings.smtp_ca_file)

    async def send_sign_in_code(self, email: str, code: str, language: Language) -> None:
        settings = self._settings
        password = settings.smtp_password
        try:
            async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                await aiosmtplib.send(
                    self._create_message(email, code, language),
                    hostname=settings.smtp_host,
                    port=settings.smtp_port,
                    username=settings.smtp_username,
                    password=password.get_secret_value() if password else None,
                    start_tls=settings.smtp_security == "starttls",
                    use_tls=settings.smtp_security == "tls",
                    tls_context=self._tls_context,
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailDeliveryError(type(error).__name__) from error

    def _create_message(self, email: str, code: str, language: Language) -> EmailMessage:
        sender = Address("Tallyjar", addr_spec=self._settings.smtp_sender)
        message = EmailMessage()
        message["From"] = sender
        message["To"] = email
        message["Subject"] = SUBJECT_BY_LANGUAGE[language].format(code=code)
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=sender.domain)
        message.set_content(
            BODY_BY_LANGUAGE[language].format(code=code, minutes=CODE_LIFETIME_MINUTES),
            cte="quoted-printable",
        )
        return message
