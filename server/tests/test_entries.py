import json
import re

import httpx2
import pytest
from fastapi.testclient import TestClient
from sqlalchemy import inspect
from websockets.sync.client import connect

from dev.application import create_dev_app
from dev.processes import create_production_environment, run_server_process
from journal_api.openapi import OPENAPI_PATH, render_openapi_document
from tests.factories import create_note
from tests.support import get_error, request_code, sign_in_device, submit_code

PRODUCTION_ENTRY = ["uvicorn", "journal_api.main:app"]


@pytest.fixture
def dev_client(settings):
    with TestClient(create_dev_app(settings)) as client:
        yield client


def send_preflight(client, origin):
    headers = {
        "Origin": origin,
        "Access-Control-Request-Method": "GET",
        "Access-Control-Request-Headers": "range, if-range, authorization",
    }
    return client.options("/editions/en-kjv/pack", headers=headers)


def test_openapi_file_is_current():
    assert OPENAPI_PATH.read_text(encoding="utf-8") == render_openapi_document()


def test_production_entry_signs_in_by_smtp_and_signals_a_push(settings, smtp_server, inbox, email):
    environment = create_production_environment(settings, smtp_server.port)
    with (
        run_server_process(PRODUCTION_ENTRY, environment) as base_url,
        httpx2.Client(base_url=base_url, trust_env=False, timeout=30) as client,
        connect(f"{base_url.replace('http', 'ws')}/sync/live", proxy=None) as socket,
    ):
        device = sign_in_device(client, inbox, email)
        socket.send(json.dumps({"token": device.token}))
        socket.recv(timeout=30)
        device.push(create_note())
        assert json.loads(socket.recv(timeout=30)) == {"sequence": 1}


def test_production_entry_with_several_workers_exits_on_a_weak_secret(settings, smtp_server, capfd):
    environment = create_production_environment(settings, smtp_server.port) | {"JWT_SECRET": "weak"}
    with (
        pytest.raises(RuntimeError, match=r"exit code \d"),
        run_server_process([*PRODUCTION_ENTRY, "--workers", "2"], environment),
    ):
        pytest.fail("The server started")
    assert "JWT_SECRET must be" in capfd.readouterr().err


def test_production_app_allows_no_browser_origin(client):
    assert send_preflight(client, "http://localhost:8081").status_code == 405


@pytest.mark.parametrize(
    ("origin", "expected_status"),
    [("http://localhost:8081", 200), ("http://localhost.example.com", 400)],
)
def test_dev_app_allows_only_loopback_origins(dev_client, origin, expected_status):
    assert send_preflight(dev_client, origin).status_code == expected_status


def test_dev_app_prints_a_working_code(dev_client, email, capsys):
    request_code(dev_client, email)
    [code] = re.findall(rf"^Sign-in code for {email}: (\d+)$", capsys.readouterr().out, re.M)
    assert submit_code(dev_client, email, code).status_code == 200


def test_dev_entry_serves_without_mysql(unreachable_database_url, email, capfd):
    with (
        run_server_process(["dev"], {"DATABASE_URL": unreachable_database_url}) as base_url,
        httpx2.Client(base_url=base_url, trust_env=False, timeout=30) as client,
    ):
        assert get_error(request_code(client, email)) == (503, "unavailable")
    assert "DATABASE_URL" in capfd.readouterr().out


def test_dev_entry_drops_its_temporary_database_on_sigterm(database, capfd):
    with run_server_process(["dev", "--temporary-database"], {}):
        [name] = re.findall(r"Using temporary database (\w+)", capfd.readouterr().out)
    with database.connect() as connection:
        assert name not in inspect(connection).get_schema_names()
