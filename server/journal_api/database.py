import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from contextlib import AbstractContextManager
from typing import TypeVar, TypeVarTuple

from sqlalchemy import Connection, Engine, Table, create_engine, exc
from sqlmodel import SQLModel

# The default charset may be utf8mb3, and the default collation equates "jose" and "josé".
TABLE_OPTIONS = {
    "mysql_engine": "InnoDB",
    "mysql_charset": "utf8mb4",
    "mysql_collate": "utf8mb4_bin",
}
OUTAGE_ERRORS = (exc.OperationalError, exc.InterfaceError, exc.InternalError, exc.TimeoutError)
POOL_SIZE = 8
THREAD_COUNT = 40

Arguments = TypeVarTuple("Arguments")
Result = TypeVar("Result")


def describe_outage(error: Exception) -> str:
    """Describe error for a log without the driver's message, which can quote stored values."""
    if isinstance(error, exc.DBAPIError) and error.orig is not None and error.orig.args:
        return f"{type(error).__name__} {error.orig.args[0]}"
    return type(error).__name__


def get_table(model: type[SQLModel]) -> Table:
    """Return the table of model, for statements that bypass the ORM's per-row work."""
    return SQLModel.metadata.tables[str(model.__tablename__)]


def create_pooled_engine(database_url: str, isolation_level: str) -> Engine:
    return create_engine(
        database_url,
        isolation_level=isolation_level,
        hide_parameters=True,
        skip_autocommit_rollback=True,
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=15,
        pool_recycle=240,
        # Connection.close() already ends any open transaction; a reset adds a round trip.
        pool_reset_on_return=None,
        connect_args={
            "charset": "utf8mb4",
            "connect_timeout": 5,
            "read_timeout": 120,
            "write_timeout": 30,
        },
    )


class Database:
    """Two pools, so that a single statement costs one round trip and never waits for writers."""

    def __init__(self, database_url: str) -> None:
        self._autocommit_engine = create_pooled_engine(database_url, "AUTOCOMMIT")
        # REPEATABLE READ takes gap locks, which deadlock inserts of unrelated accounts.
        self._transaction_engine = create_pooled_engine(database_url, "READ COMMITTED")
        self._executor = ThreadPoolExecutor(THREAD_COUNT, thread_name_prefix="database")

    async def run_in_thread(
        self, function: Callable[[*Arguments], Result], *arguments: *Arguments
    ) -> Result:
        """Call function, which blocks on the database, outside FastAPI's thread pool.

        An unresponsive database would exhaust that pool, which also serves the edition packs.
        """
        loop = asyncio.get_running_loop()
        return await loop.run_in_executor(self._executor, function, *arguments)

    def connect(self) -> Connection:
        """Return a connection on which each statement commits on its own."""
        return self._autocommit_engine.connect()

    def begin(self) -> AbstractContextManager[Connection]:
        """Return a transaction that commits on exit and rolls back on an exception."""
        return self._transaction_engine.begin()

    def close(self) -> None:
        self._executor.shutdown(wait=False, cancel_futures=True)
        self._autocommit_engine.dispose()
        self._transaction_engine.dispose()
