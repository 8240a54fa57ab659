"""Runs the server in a child process on loopback, for the tests and the benchmark."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Iterator, Mapping
from contextlib import contextmanager, suppress

import httpx2

from journal_api.settings import SERVER_DIRECTORY, Settings

LOOPBACK_HOST = "127.0.0.1"
STARTUP_TIMEOUT_SECONDS = 60


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return int(listener.getsockname()[1])


def create_production_environment(settings: Settings, smtp_port: int) -> dict[str, str]:
    """Return the variables that point the production entry at a loopback SMTP server."""
    return {
        "DATABASE_URL": settings.database_url,
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "SMTP_HOST": LOOPBACK_HOST,
        "SMTP_PORT": str(smtp_port),
        "SMTP_STARTTLS": "false",
        "MAIL_FROM": "journal@example.com",
    }


def wait_until_healthy(process: subprocess.Popen[bytes], base_url: str) -> None:
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    with httpx2.Client(trust_env=False) as client:
        while process.poll() is None and time.monotonic() < deadline:
            with suppress(httpx2.TransportError):
                client.get(f"{base_url}/health").raise_for_status()
                return
            time.sleep(0.1)
    raise RuntimeError(f"The server at {base_url} did not start; exit code {process.returncode}")


@contextmanager
def run_server_process(
    module_arguments: list[str], environment: Mapping[str, str]
) -> Iterator[str]:
    """Run `python -m <module_arguments> --port <free port>` and yield its base URL."""
    port = find_free_port()
    command = [sys.executable, "-m", *module_arguments, "--port", str(port)]
    with subprocess.Popen(
        command, cwd=SERVER_DIRECTORY, env={**os.environ, **environment}
    ) as process:
        try:
            base_url = f"http://{LOOPBACK_HOST}:{port}"
            wait_until_healthy(process, base_url)
            yield base_url
        finally:
            process.terminate()
