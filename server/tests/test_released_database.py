"""The first release's database, migrated to the current revision."""

import json
import sys
from pathlib import Path

import pytest
from alembic import command
from pydantic import SecretStr
from sqlalchemy import NullPool, create_engine

from dev.databases import (
    create_alembic_config,
    create_temporary_database,
    execute_database_statement,
)
from journal_api.sync.purge import RETENTION_MS, purge_deleted_records
from tests.factories import create_note
from tests.support import Device, sign_in_device

FIXTURE_DIRECTORY = Path(__file__).with_name("fixtures")
DUMP = (FIXTURE_DIRECTORY / "database-0002.sql").read_text(encoding="utf-8")
# What that release returned for the dump's one account.
ACCOUNT = json.loads((FIXTURE_DIRECTORY / "database-0002.json").read_bytes())


@pytest.fixture
def released_database_url():
    with create_temporary_database() as url:
        execute_database_statement(url, "DROP DATABASE")
        execute_database_statement(url, "CREATE DATABASE")
        with create_engine(url, poolclass=NullPool).begin() as connection:
            for statement in DUMP.removesuffix(";\n").split(";\n"):
                connection.exec_driver_sql(statement)
        command.upgrade(create_alembic_config(url), "head")
        yield url


@pytest.fixture
def client(released_database_url, start_worker):
    return start_worker(
        database_url=released_database_url, jwt_secret=SecretStr(ACCOUNT["jwtSecret"])
    )


@pytest.fixture
def phone(client):
    return Device(client, ACCOUNT["token"], ACCOUNT["userId"])


def test_migrates_to_the_current_models(released_database_url, capsys):
    config = create_alembic_config(released_database_url)
    config.stdout = sys.stdout
    command.check(config)
    assert "No new upgrade operations detected" in capsys.readouterr().out


def test_returns_every_record_to_the_old_token(phone):
    assert phone.pull_all() == ACCOUNT["records"]


def test_signs_the_address_in_to_the_same_account(client, inbox):
    assert sign_in_device(client, inbox, ACCOUNT["email"]).user_id == ACCOUNT["userId"]


def test_treats_a_repeated_push_as_no_change(phone):
    metadata = {"sequence", "deviceId"}
    records = [
        {name: value for name, value in record.items() if name not in metadata}
        for record in ACCOUNT["records"]
    ]

    assert phone.push(*records) == [
        {"id": record["id"], "status": "accepted", "sequence": record["sequence"]}
        for record in ACCOUNT["records"]
    ]


def test_continues_the_sequence(phone):
    (result,) = phone.push(create_note())

    assert result["sequence"] == ACCOUNT["records"][-1]["sequence"] + 1


def test_purges_the_deleted_record_on_schedule(phone, context, clock):
    clock.advance(RETENTION_MS)

    purge_deleted_records(context)

    deleted_types = [record["type"] for record in phone.pull_all() if record["deletedAt"]]
    assert deleted_types == ["purged", "purged"]
