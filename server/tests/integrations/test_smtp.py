import ssl
from email.message import EmailMessage

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Sink
from aiosmtpd.smtp import AuthResult
from aiosmtplib import SMTPException

from dev.processes import find_free_port
from leavebook.integrations.smtp import send_message
from tests.support.settings import build_settings


def build_message():
    message = EmailMessage()
    message["From"] = "leavebook@acme.example"
    message["To"] = "priya@acme.example"
    return message


@pytest.fixture
def server_tls_context(monkeypatch):
    authority = trustme.CA()
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    with authority.cert_pem.tempfile() as certificate_path:
        monkeypatch.setenv("SSL_CERT_FILE", certificate_path)
        yield context


@pytest.mark.asyncio
@pytest.mark.parametrize(
    ("security", "context_option"), [("starttls", "tls_context"), ("tls", "ssl_context")]
)
async def test_client_logs_in_over_tls(environment, server_tls_context, security, context_option):
    logins = []

    def record_login(server, session, envelope, mechanism, credentials):
        logins.append(tuple(credentials))
        return AuthResult(success=True)

    options = {context_option: server_tls_context, "auth_require_tls": security == "starttls"}
    server = Controller(
        Sink(), "127.0.0.1", find_free_port(), authenticator=record_login, **options
    )
    settings = build_settings(
        environment,
        smtp_port=server.port,
        smtp_security=security,
        smtp_username="hr",
        smtp_password="pw",
    )
    server.start()
    try:
        await send_message(settings, build_message())
    finally:
        server.stop()

    assert logins == [(b"hr", b"pw")]


@pytest.mark.asyncio
async def test_starttls_never_falls_back_to_plain_text(environment):
    with pytest.raises(SMTPException, match="STARTTLS"):
        await send_message(build_settings(environment, smtp_security="starttls"), build_message())
