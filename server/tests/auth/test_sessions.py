import jwt
import pytest

from journal_api.clock import DAY_MS
from journal_api.maintenance import run_maintenance
from tests.factories import create_note
from tests.support import Device, dump_database, get_error, sign_in_device

UNAUTHORIZED = (401, "unauthorized")


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/sync/pull"),
        ("POST", "/sync/push"),
        ("DELETE", "/auth/session"),
        ("DELETE", "/account"),
    ],
)
def test_requires_a_token(client, method, path):
    assert get_error(client.request(method, path)) == UNAUTHORIZED


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.from_secret("k" * 32, "HS256"), "HS256"), (None, "none")]
)
def test_refuses_a_token_without_the_servers_signature(client, phone, key, algorithm):
    claims = jwt.decode(phone.token, options={"verify_signature": False})
    device = Device(client, jwt.encode(claims, key, algorithm), phone.user_id)
    assert get_error(device.send_pull()) == UNAUTHORIZED


def test_refuses_a_token_that_is_not_ascii(client):
    response = client.get("/sync/pull", headers={"Authorization": b"Bearer \xff.\xff.\xff"})
    assert get_error(response) == UNAUTHORIZED


def test_sign_out_revokes_only_its_own_token(phone, tablet):
    assert phone.request("DELETE", "/auth/session").status_code == 204
    assert get_error(phone.send_pull()) == UNAUTHORIZED
    assert tablet.send_pull().status_code == 200


def test_refuses_a_push_after_sign_out(phone):
    phone.request("DELETE", "/auth/session")
    assert get_error(phone.send_push(create_note())) == UNAUTHORIZED


def test_keeps_an_active_session_for_years(context, clock, phone):
    for _ in range(3):
        clock.advance(364 * DAY_MS)
        run_maintenance(context)
        assert phone.send_pull().status_code == 200


def test_revokes_a_session_after_an_idle_year(context, clock, phone):
    clock.advance(366 * DAY_MS)
    run_maintenance(context)
    assert get_error(phone.send_pull()) == UNAUTHORIZED


def test_account_deletion_revokes_every_token(phone, tablet):
    assert phone.request("DELETE", "/account").status_code == 204
    assert get_error(tablet.send_push(create_note())) == UNAUTHORIZED


def test_leaves_no_row_a_day_after_account_deletion(context, clock, database, phone):
    phone.push(create_note())
    phone.request("DELETE", "/account")
    clock.advance(DAY_MS)
    run_maintenance(context)
    assert not any(dump_database(database).values())


def test_account_deletion_keeps_other_accounts(phone, other_account_device):
    other_account_device.push(create_note())
    phone.request("DELETE", "/account")
    assert len(other_account_device.pull_all()) == 1


def test_signing_up_again_creates_an_empty_account(client, inbox, email, phone):
    phone.push(create_note())
    phone.request("DELETE", "/account")
    device = sign_in_device(client, inbox, email)
    assert device.user_id != phone.user_id
    assert device.pull_all() == []
