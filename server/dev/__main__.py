"""Development server: prints sign-in mail and allows the browser preview's origin."""

import argparse
import signal
import sys
from contextlib import suppress

import uvicorn
from sqlalchemy import make_url
from sqlalchemy.exc import OperationalError

from dev.application import create_dev_app, create_dev_settings, create_test_settings
from dev.databases import DevDatabaseSettings, create_temporary_database, prepare_database
from journal_api.settings import Settings


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument(
        "--temporary-database",
        action="store_true",
        help="use a new database on the TEST_DATABASE_URL server, drop it at exit, "
        "and raise the rate limits",
    )
    return parser.parse_args()


def serve_api(settings: Settings, host: str, port: int) -> None:
    app = create_dev_app(settings)
    uvicorn.run(app, host=host, port=port, access_log=False, timeout_graceful_shutdown=2)


def serve_with_dev_database(host: str, port: int) -> None:
    database_url = DevDatabaseSettings().database_url
    try:
        prepare_database(database_url)
    except OperationalError as error:
        print(
            f"MySQL is unavailable: {error.orig}\n"
            "Editions are served, and account routes answer 503. To sign in and sync, start "
            "MySQL or set DATABASE_URL=mysql://user:password@host:3306/database, then restart.",
            flush=True,
        )
    serve_api(create_dev_settings(database_url), host, port)


def serve_with_temporary_database(host: str, port: int) -> None:
    try:
        with create_temporary_database() as database_url:
            print(f"Using temporary database {make_url(database_url).database}", flush=True)
            serve_api(create_test_settings(database_url), host, port)
    except OperationalError as error:
        sys.exit(
            f"MySQL is unavailable: {error.orig}\n"
            "Start MySQL or set TEST_DATABASE_URL=mysql://user:password@host:3306."
        )


def main() -> None:
    arguments = parse_arguments()
    # Uvicorn raises the signal again after its shutdown. SIGTERM's default action would then end
    # the process before the temporary database is dropped.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with suppress(KeyboardInterrupt):
        if arguments.temporary_database:
            serve_with_temporary_database(arguments.host, arguments.port)
        else:
            serve_with_dev_database(arguments.host, arguments.port)


if __name__ == "__main__":
    main()
