import pytest
from pydantic import ValidationError

from journal_api.settings import DatabaseSettings, Settings, SmtpSettings

SMTP_VALUES = {"smtp_host": "127.0.0.1", "mail_from": "journal@example.com"}


@pytest.mark.parametrize("secret", ["0123456789abcdef", "ab" * 32])
def test_refuses_a_weak_secret_without_printing_it(secret):
    with pytest.raises(ValidationError, match="JWT_SECRET") as error:
        Settings(database_url="mysql://root@127.0.0.1/journal", jwt_secret=secret)
    assert secret not in str(error.value)


@pytest.mark.parametrize("scheme", ["mysql", "mariadb", "mysql+pymysql"])
def test_selects_pymysql_for_any_mysql_url(scheme):
    settings = DatabaseSettings(database_url=f"{scheme}://user:p%40ss@127.0.0.1/journal")
    assert settings.database_url == "mysql+pymysql://user:p%40ss@127.0.0.1/journal"


@pytest.mark.parametrize("database_url", ["sqlite://", "journal", "mysql://host:port/journal"])
def test_refuses_a_url_that_is_not_mysql(database_url):
    with pytest.raises(ValidationError, match="expected a URL"):
        DatabaseSettings(database_url=database_url)


def test_requires_starttls_by_default():
    assert SmtpSettings(**SMTP_VALUES).smtp_starttls is True


def test_refuses_an_smtp_username_without_a_password():
    with pytest.raises(ValidationError, match="SMTP_PASSWORD"):
        SmtpSettings(**SMTP_VALUES, smtp_username="journal")
