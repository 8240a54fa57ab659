import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path
from typing import Literal

from fastapi import APIRouter, FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from journal_api.auth.router import router as auth_router
from journal_api.clock import Clock, get_current_time
from journal_api.context import Context
from journal_api.database import Database
from journal_api.editions.router import create_editions_router
from journal_api.errors import register_error_handlers
from journal_api.mail import Mailer
from journal_api.maintenance import create_scheduler
from journal_api.schemas import ResponseModel
from journal_api.settings import Settings
from journal_api.sync.live import SequenceWatcher
from journal_api.sync.router import router as sync_router

MAX_BODY_BYTES = 4 * 1024 * 1024

health_router = APIRouter(tags=["health"])


class HealthResponse(ResponseModel):
    status: Literal["ok"] = "ok"


@health_router.head("/health", include_in_schema=False)
@health_router.get("/health")
async def get_health() -> HealthResponse:
    """Report that the process serves requests. The database is not checked."""
    return HealthResponse()


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


@asynccontextmanager
async def run_background_jobs(app: FastAPI) -> AsyncIterator[None]:
    context: Context = app.state.context
    app.state.sequence_watcher = SequenceWatcher(context.database)
    watcher_task = asyncio.create_task(app.state.sequence_watcher.run())
    scheduler = create_scheduler(context)
    scheduler.start()
    try:
        yield
    finally:
        watcher_task.cancel()
        scheduler.shutdown()
        context.database.close()


def create_api(pack_directory: Path) -> FastAPI:
    """Create the routes alone, which is enough to describe the API but not to serve it."""
    app = FastAPI(
        title="Daily Bible Journal API",
        version="1.0.0",
        lifespan=run_background_jobs,
        max_body_size=MAX_BODY_BYTES,
        generate_unique_id_function=get_operation_id,
        docs=None,
    )
    register_error_handlers(app)
    app.include_router(sync_router)
    app.include_router(auth_router)
    app.include_router(create_editions_router(pack_directory))
    app.include_router(health_router)
    return app


def create_app(settings: Settings, mailer: Mailer, clock: Clock = get_current_time) -> FastAPI:
    app = create_api(settings.pack_directory)
    app.state.context = Context(settings, Database(settings.database_url), mailer, clock)
    return app
