from contextlib import contextmanager

import pytest
from sqlalchemy import exc

from journal_api.sync import live
from tests.factories import create_note


@pytest.fixture(autouse=True)
def shorten_intervals(monkeypatch):
    monkeypatch.setattr(live, "POLL_INTERVAL_SECONDS", 0.02)
    monkeypatch.setattr(live, "OUTAGE_RETRY_SECONDS", 0.02)


@contextmanager
def open_socket(client, token):
    with client.websocket_connect("/sync/live") as socket:
        socket.send_json({"token": token})
        yield socket


@pytest.fixture
def tablet_socket(start_worker, tablet):
    """A socket that is past its first message, on a worker that serves no other request."""
    with open_socket(start_worker(), tablet.token) as socket:
        socket.receive_json()
        yield socket


def get_close_code(socket):
    return socket.receive()["code"]


def test_sends_the_current_sequence_at_once(client, phone):
    phone.push(create_note())
    with open_socket(client, phone.token) as socket:
        assert socket.receive_json() == {"sequence": 1}


def test_signals_a_push_to_another_worker(phone, tablet_socket):
    phone.push(create_note())
    assert tablet_socket.receive_json() == {"sequence": 1}


def test_does_not_signal_another_accounts_push(client, phone, tablet_socket, other_account_device):
    with open_socket(client, other_account_device.token) as other_socket:
        other_socket.receive_json()
        other_account_device.push(create_note())
        other_socket.receive_json()
    phone.push(create_note(), create_note())
    assert tablet_socket.receive_json() == {"sequence": 2}


def test_resumes_signals_after_a_database_outage(client, phone):
    watcher = client.app.state.sequence_watcher

    def fail_once(session_ids):
        del watcher._load_sequences
        raise exc.TimeoutError

    watcher._load_sequences = fail_once
    with open_socket(client, phone.token) as socket:
        socket.receive_json()
        phone.push(create_note())
        assert socket.receive_json() == {"sequence": 1}


@pytest.mark.parametrize("path", ["/auth/session", "/account"])
def test_closes_with_4401_when_the_token_is_revoked(tablet, tablet_socket, path):
    tablet.request("DELETE", path)
    assert get_close_code(tablet_socket) == 4401


def test_closes_with_4401_for_a_bad_token(client):
    with open_socket(client, "not-a-token") as socket:
        assert get_close_code(socket) == 4401


@pytest.mark.parametrize(
    "message", [{"text": "{"}, {"text": "[]"}, {"text": '{"token":"\\ud83d"}'}, {"bytes": b"\xff"}]
)
def test_closes_with_4400_for_a_malformed_message(client, message):
    with client.websocket_connect("/sync/live") as socket:
        socket.send({"type": "websocket.receive", **message})
        assert get_close_code(socket) == 4400


def test_closes_with_4408_when_no_token_arrives(client, monkeypatch):
    monkeypatch.setattr(live, "AUTHENTICATION_TIMEOUT_SECONDS", 0.01)
    with client.websocket_connect("/sync/live") as socket:
        assert get_close_code(socket) == 4408


def test_closes_with_1013_when_the_database_is_down(start_worker, unreachable_database_url, phone):
    with open_socket(start_worker(database_url=unreachable_database_url), phone.token) as socket:
        assert get_close_code(socket) == 1013
