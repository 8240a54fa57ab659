"""Creates and migrates databases for the dev server, the tests and the benchmark."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager

from alembic import command
from alembic.config import Config
from sqlalchemy import URL, NullPool, create_engine, make_url

from journal_api.settings import SERVER_DIRECTORY, DatabaseUrl, EnvironmentSettings

LOCAL_SERVER_URL = "mysql://root@127.0.0.1:3306"


class DevDatabaseSettings(EnvironmentSettings):
    database_url: DatabaseUrl = f"{LOCAL_SERVER_URL}/daily_bible_journal"
    test_database_url: DatabaseUrl = LOCAL_SERVER_URL


def create_alembic_config(database_url: str) -> Config:
    return Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )


def execute_database_statement(database_url: str, statement: str) -> None:
    """Run statement, followed by the name of database_url's database, on its server."""
    url = make_url(database_url)
    if not url.database:
        raise ValueError("DATABASE_URL must end with a database name")
    server_url = URL.create(
        url.drivername, url.username, url.password, url.host, url.port, query=url.query
    )
    engine = create_engine(server_url, poolclass=NullPool, connect_args={"connect_timeout": 5})
    with engine.begin() as connection:
        name = engine.dialect.identifier_preparer.quote_identifier(url.database)
        connection.exec_driver_sql(f"{statement} {name}")


def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and apply all migrations."""
    execute_database_statement(database_url, "CREATE DATABASE IF NOT EXISTS")
    command.upgrade(create_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new migrated database on the TEST_DATABASE_URL server, then drop it."""
    server_url = make_url(DevDatabaseSettings().test_database_url)
    url = server_url.set(database=f"journal_test_{secrets.token_hex(6)}")
    database_url = url.render_as_string(hide_password=False)
    execute_database_statement(database_url, "CREATE DATABASE")
    try:
        command.upgrade(create_alembic_config(database_url), "head")
        yield database_url
    finally:
        execute_database_statement(database_url, "DROP DATABASE")
