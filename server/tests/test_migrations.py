import sys

from alembic import command
from sqlalchemy import NullPool, create_engine, inspect

from dev.databases import create_alembic_config, create_temporary_database


def test_migrations_match_the_models(database_url, capsys):
    config = create_alembic_config(database_url)
    config.stdout = sys.stdout
    command.check(config)
    assert "No new upgrade operations detected" in capsys.readouterr().out


def test_downgrade_removes_every_table():
    with create_temporary_database() as database_url:
        command.downgrade(create_alembic_config(database_url), "base")
        engine = create_engine(database_url, poolclass=NullPool)
        assert inspect(engine).get_table_names() == ["alembic_version"]
