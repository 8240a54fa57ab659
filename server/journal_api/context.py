from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from journal_api.clock import Clock
from journal_api.database import Database
from journal_api.mail import Mailer
from journal_api.settings import Settings


@dataclass(frozen=True)
class Context:
    """The configuration and external systems that the services use."""

    settings: Settings
    database: Database
    mailer: Mailer
    clock: Clock

    @property
    def secret(self) -> str:
        return self.settings.jwt_secret.get_secret_value()


# FastAPI runs a synchronous dependency in a thread, which this lookup does not need.
async def get_context(connection: HTTPConnection) -> Context:
    context: Context = connection.app.state.context
    return context


CurrentContext = Annotated[Context, Depends(get_context)]
