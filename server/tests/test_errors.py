import logging
import threading
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import exc, text

from journal_api.application import MAX_BODY_BYTES
from journal_api.database import THREAD_COUNT
from tests.factories import create_note
from tests.support import Device, get_error, request_code, submit_code

UNAVAILABLE = (503, "unavailable")


@pytest.fixture
def client_without_database(start_worker, unreachable_database_url):
    return start_worker(database_url=unreachable_database_url)


@pytest.mark.parametrize("path", ["/auth/code", "/auth/session", "/sync/push"])
def test_answers_422_for_any_malformed_body(phone, path):
    bodies = [
        b"",
        b"{",
        b"null",
        b"\xff\xfe\xfd",
        b"[" * 100_000,
        b"9" * 10_000,
        b'{"email":"\\ud83d@example.com","language":"en","code":"123456","deviceId":"\\ud83d"}',
        b'{"deviceId":"a\\"b","records":[]}',
        b'{"deviceId":"a","records":{}}',
    ]
    errors = {get_error(phone.request("POST", path, content=body)) for body in bodies}
    assert errors == {(422, "invalid_request")}


def test_accepts_a_body_of_exactly_4_mib(phone):
    body = b'{"deviceId":"a","records":[]}'.ljust(MAX_BODY_BYTES)
    assert phone.request("POST", "/sync/push", content=body).status_code == 200


def test_refuses_an_oversized_body_by_its_declared_length(client):
    response = client.post("/sync/push", headers={"Content-Length": str(MAX_BODY_BYTES + 1)})
    assert response.status_code == 413


def test_refuses_an_oversized_chunked_body(phone):
    chunks = (b" " * 1024 * 1024 for _ in range(5))
    assert phone.request("POST", "/sync/push", content=chunks).status_code == 413


def test_answers_an_unknown_path_with_an_error_code(client):
    assert get_error(client.get("/missing")) == (404, "not_found")


def test_answers_sign_in_with_503_without_the_database(client_without_database, email):
    assert get_error(request_code(client_without_database, email)) == UNAVAILABLE
    assert get_error(submit_code(client_without_database, email, "123456")) == UNAVAILABLE


def test_answers_a_valid_token_with_503_without_the_database(client_without_database, phone):
    device = Device(client_without_database, phone.token, phone.user_id)
    assert get_error(device.send_push(create_note())) == UNAVAILABLE


@pytest.mark.parametrize("path", ["/health", "/editions"])
def test_serves_public_routes_without_the_database(client_without_database, path):
    assert client_without_database.get(path).status_code == 200


def test_lists_editions_while_every_database_call_hangs(client, context, phone, monkeypatch):
    all_calls_started = threading.Barrier(THREAD_COUNT + 1)
    outage_ended = threading.Event()

    def block_until_outage_ends():
        all_calls_started.wait()
        outage_ended.wait()
        raise exc.TimeoutError

    monkeypatch.setattr(context.database, "connect", block_until_outage_ends)
    with ThreadPoolExecutor(THREAD_COUNT + 1) as executor:
        for _ in range(THREAD_COUNT):
            executor.submit(phone.send_pull)
        try:
            all_calls_started.wait(timeout=30)
            response = executor.submit(client.get, "/editions").result(timeout=30)
        finally:
            outage_ended.set()
    assert response.status_code == 200


def test_recovers_after_the_database_closes_a_connection(context, database, phone):
    with context.database.connect() as connection:
        connection_id = connection.scalar(text("SELECT CONNECTION_ID()"))
    with database.connect() as connection:
        connection.execute(text("KILL :id"), {"id": connection_id})
    assert [phone.send_pull().status_code for _ in range(2)] == [503, 200]


def test_logs_no_code_token_address_or_text(
    caplog, client, client_without_database, inbox, email, phone
):
    caplog.set_level(logging.INFO)
    # The SMTP sink runs in this process and logs the envelopes that it receives.
    caplog.set_level(logging.WARNING, "mail.log")
    caplog.handler.setLevel(logging.INFO)
    code = inbox.get_last_code()
    note = create_note(text="Private text")
    inbox.is_refusing = True

    request_code(client, email)
    submit_code(client_without_database, email, code)
    phone.push(note, note | {"chapter": 0})
    Device(client_without_database, phone.token, phone.user_id).send_push(note)

    log = "\n".join(caplog.messages)
    assert "SMTP delivery failed" in log
    assert [value for value in (code, phone.token, email, note["text"]) if value in log] == []
