from alembic import context
from sqlalchemy import NullPool, create_engine
from sqlmodel import SQLModel

# Importing the models registers their tables in SQLModel.metadata.
from journal_api.auth import models as auth_models
from journal_api.settings import DatabaseSettings
from journal_api.sync import models as sync_models

__all__ = ["auth_models", "sync_models"]

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()
