import asyncio
import ssl

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from dev.processes import LOOPBACK_HOST, find_free_port
from journal_api.auth.code_mail import compose_code_mail
from journal_api.mail import MailDeliveryError, SmtpMailer
from journal_api.settings import SmtpSettings
from tests.support import Inbox


def check_credentials(server, session, envelope, mechanism, credentials):
    return AuthResult(success=tuple(credentials) == (b"journal", b"correct"), handled=False)


@pytest.fixture(scope="module")
def certificate_authority():
    return trustme.CA()


@pytest.fixture
def trusted_certificate(certificate_authority, monkeypatch):
    with certificate_authority.cert_pem.tempfile() as path:
        monkeypatch.setenv("SSL_CERT_FILE", path)
        yield


@pytest.fixture
def tls_server(certificate_authority):
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate_authority.issue_cert(LOOPBACK_HOST).configure_cert(tls_context)
    controller = Controller(
        Inbox(),
        LOOPBACK_HOST,
        find_free_port(),
        ready_timeout=30,
        tls_context=tls_context,
        require_starttls=True,
        authenticator=check_credentials,
        auth_required=True,
    )
    controller.start()
    yield controller
    controller.stop()


def send_mail(server, password):
    settings = SmtpSettings(
        smtp_host=LOOPBACK_HOST,
        smtp_port=server.port,
        smtp_username="journal",
        smtp_password=password,
        mail_from="journal@example.com",
    )
    message = compose_code_mail("reader@example.com", "123456", "en")
    asyncio.run(SmtpMailer(settings).send_message(message))


def test_delivers_with_starttls_and_credentials(tls_server, trusted_certificate):
    send_mail(tls_server, "correct")
    assert tls_server.handler.get_last_code() == "123456"


def test_reports_refused_credentials(tls_server, trusted_certificate):
    with pytest.raises(MailDeliveryError):
        send_mail(tls_server, "wrong")


def test_refuses_an_untrusted_certificate(tls_server):
    with pytest.raises(MailDeliveryError):
        send_mail(tls_server, "correct")
