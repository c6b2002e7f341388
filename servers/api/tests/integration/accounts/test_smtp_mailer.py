import asyncio
import socket
import ssl
from email.message import Message
from pathlib import Path

import pytest
import trustme
from aiosmtpd import handlers
from aiosmtpd.smtp import SMTP
from pydantic import SecretStr

from ginnel.accounts.code_message import build_code_message
from ginnel.accounts.mailer import MailDeliveryError, SmtpMailer
from ginnel.accounts.models import CodePurpose
from ginnel.core.settings import Settings
from tests.support.accounts import EMAIL
from tests.support.clock import START_TIME

HOST = "127.0.0.1"


class SmtpServer(handlers.Message):
    """An aiosmtpd server that records what it receives."""

    def __init__(self, security: str, authority: trustme.CA) -> None:
        super().__init__()
        self.messages: list[Message] = []
        self.credentials: list[tuple[bytes, bytes]] = []
        self._security = security
        self._tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        authority.issue_cert(HOST).configure_cert(self._tls_context)

    async def receive_code_message(self, settings: Settings, **smtp_settings: object) -> None:
        server = await asyncio.get_running_loop().create_server(
            self._create_protocol,
            HOST,
            0,
            ssl=self._tls_context if self._security == "tls" else None,
        )
        address = {"smtp_host": HOST, "smtp_port": server.sockets[0].getsockname()[1]}
        message = build_code_message(
            sender=settings.mail_from,
            recipient=EMAIL,
            code="123456",
            purpose=CodePurpose.SIGN_IN,
            now=START_TIME,
        )
        try:
            await SmtpMailer(settings.model_copy(update=address | smtp_settings)).send_message(
                message
            )
        finally:
            server.close()

    def handle_message(self, message: Message) -> None:
        self.messages.append(message)

    def _create_protocol(self) -> SMTP:
        return SMTP(
            self,
            hostname="smtp.test",
            tls_context=self._tls_context if self._security == "starttls" else None,
            auth_require_tls=False,
            auth_callback=self._record_credentials,
        )

    def _record_credentials(self, mechanism: str, username: bytes, password: bytes) -> bool:
        self.credentials.append((username, password))
        return True


@pytest.fixture
def authority(tmp_path: Path, monkeypatch: pytest.MonkeyPatch) -> trustme.CA:
    """A certificate authority that the default TLS context trusts."""
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "ca.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "ca.pem"))
    return authority


@pytest.fixture
def login_settings(settings: Settings) -> Settings:
    return settings.model_copy(
        update={"smtp_username": "ginnel", "smtp_password": SecretStr("password")}
    )


@pytest.mark.parametrize("security", ["none", "starttls", "tls"])
def test_message_is_delivered(settings: Settings, authority: trustme.CA, security: str) -> None:
    server = SmtpServer(security, authority)

    asyncio.run(server.receive_code_message(settings, smtp_security=security))

    [message] = server.messages
    assert message["X-RcptTo"] == EMAIL
    assert "Your code is 123456" in message.as_string()


def test_credentials_are_sent_after_starttls(
    login_settings: Settings, authority: trustme.CA
) -> None:
    server = SmtpServer("starttls", authority)

    asyncio.run(server.receive_code_message(login_settings))

    assert server.credentials == [(b"ginnel", b"password")]


def test_credentials_are_withheld_from_a_server_without_starttls(
    login_settings: Settings, authority: trustme.CA
) -> None:
    server = SmtpServer("none", authority)

    with pytest.raises(MailDeliveryError):
        asyncio.run(server.receive_code_message(login_settings))

    assert server.credentials == []


def test_untrusted_certificate_fails_delivery(settings: Settings) -> None:
    server = SmtpServer("starttls", trustme.CA())

    with pytest.raises(MailDeliveryError):
        asyncio.run(server.receive_code_message(settings))


def test_refused_connection_fails_delivery(
    settings: Settings, authority: trustme.CA, bound_socket: socket.socket
) -> None:
    server = SmtpServer("starttls", authority)

    with pytest.raises(MailDeliveryError):
        asyncio.run(server.receive_code_message(settings, smtp_port=bound_socket.getsockname()[1]))
