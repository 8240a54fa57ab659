from contextlib import ExitStack

import pytest
from aiosmtpd.controller import Controller
from fastapi.testclient import TestClient
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from sqlmodel import SQLModel

from dev.application import create_dev_settings
from dev.databases import create_temporary_database
from dev.processes import LOOPBACK_HOST, find_free_port
from journal_api.application import create_app
from journal_api.database import Database
from journal_api.mail import SmtpMailer
from journal_api.settings import SmtpSettings
from tests.support import FakeClock, Inbox, create_email, sign_in_device

hypothesis_settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def shared_database(database_url):
    database = Database(database_url)
    yield database
    database.close()


@pytest.fixture
def database(shared_database):
    with shared_database.begin() as transaction:
        for table in reversed(SQLModel.metadata.sorted_tables):
            transaction.execute(table.delete())
    return shared_database


@pytest.fixture(scope="session")
def smtp_server():
    controller = Controller(Inbox(), LOOPBACK_HOST, find_free_port(), ready_timeout=30)
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture
def inbox(smtp_server):
    smtp_server.handler.reset()
    return smtp_server.handler


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def settings(database_url, database):
    return create_dev_settings(database_url)


@pytest.fixture
def smtp_settings(smtp_server, inbox):
    return SmtpSettings(
        smtp_host=LOOPBACK_HOST,
        smtp_port=smtp_server.port,
        smtp_starttls=False,
        mail_from="Daily Bible Journal <journal@example.com>",
    )


@pytest.fixture
def start_worker(settings, smtp_settings, clock):
    """Start an app with its own pools and jobs. Keyword arguments override its settings."""
    with ExitStack() as stack:

        def start(client_host="192.0.2.1", **overrides):
            mailer = SmtpMailer(smtp_settings.model_copy(update=overrides))
            app = create_app(settings.model_copy(update=overrides), mailer, clock)
            return stack.enter_context(TestClient(app, client=(client_host, 50000)))

        yield start


@pytest.fixture
def client(start_worker):
    return start_worker()


@pytest.fixture
def context(client):
    return client.app.state.context


@pytest.fixture
def email():
    return create_email()


@pytest.fixture
def phone(client, inbox, email):
    return sign_in_device(client, inbox, email)


@pytest.fixture
def tablet(client, inbox, email):
    return sign_in_device(client, inbox, email)


@pytest.fixture
def other_account_device(client, inbox):
    return sign_in_device(client, inbox, create_email())


@pytest.fixture
def unreachable_database_url():
    return f"mysql+pymysql://root@{LOOPBACK_HOST}:{find_free_port()}/journal"
