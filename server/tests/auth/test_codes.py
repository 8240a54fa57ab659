from concurrent.futures import ThreadPoolExecutor

import pytest

from journal_api.auth.codes import generate_code
from journal_api.clock import MINUTE_MS
from tests.support import (
    dump_database,
    get_error,
    request_code,
    sign_in_device,
    submit_code,
)

INVALID_CODE = (400, "invalid_code")


@pytest.fixture
def code(client, inbox, email):
    request_code(client, email).raise_for_status()
    return inbox.get_last_code()


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def submit_concurrently(client, email, codes):
    with ThreadPoolExecutor(len(codes)) as executor:
        return list(executor.map(lambda code: submit_code(client, email, code), codes))


def test_keeps_leading_zeros_in_a_code(monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda limit: 42)
    assert generate_code() == "000042"


def test_refuses_a_wrong_code(client, email, code):
    assert get_error(submit_code(client, email, get_wrong_code(code))) == INVALID_CODE


def test_refuses_a_code_for_another_address(client, code):
    assert get_error(submit_code(client, "other@example.com", code)) == INVALID_CODE


def test_refuses_a_used_code(client, email, code):
    submit_code(client, email, code).raise_for_status()
    assert get_error(submit_code(client, email, code)) == INVALID_CODE


@pytest.mark.parametrize(
    ("age", "expected_status"), [(10 * MINUTE_MS - 1, 200), (10 * MINUTE_MS, 400)]
)
def test_expires_a_code_after_ten_minutes(client, clock, email, code, age, expected_status):
    clock.advance(age)
    assert submit_code(client, email, code).status_code == expected_status


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 400)])
def test_allows_five_attempts(client, email, code, wrong_count, expected_status):
    for _ in range(wrong_count):
        submit_code(client, email, get_wrong_code(code))
    assert submit_code(client, email, code).status_code == expected_status


def test_counts_each_concurrent_attempt(client, email, code):
    submit_concurrently(client, email, [get_wrong_code(code)] * 5)
    assert get_error(submit_code(client, email, code)) == INVALID_CODE


def test_accepts_one_of_several_concurrent_correct_attempts(client, email, code):
    responses = submit_concurrently(client, email, [code] * 12)
    assert sorted(response.status_code for response in responses) == [200] + [400] * 11


def test_replaces_the_previous_code(client, email, code, monkeypatch):
    monkeypatch.setattr("journal_api.auth.service.generate_code", lambda: get_wrong_code(code))
    request_code(client, email)
    assert get_error(submit_code(client, email, code)) == INVALID_CODE


def test_stores_neither_the_code_nor_the_address(database, email, code):
    [row] = dump_database(database)["sign_in_code"]
    assert {code, email}.isdisjoint(row)


def test_answers_alike_for_known_and_unknown_addresses(client, phone, email):
    known, unknown = request_code(client, email), request_code(client, "unknown@example.com")
    assert (known.status_code, known.headers, known.content) == (
        unknown.status_code,
        unknown.headers,
        unknown.content,
    )


@pytest.mark.parametrize(
    ("first", "second", "is_same_account"),
    [
        ("reader@example.com", " Reader@EXAMPLE.com ", True),
        ("reader@bücher.example.com", "reader@xn--bcher-kva.example.com", True),
        ("josé@example.com", "jose\u0301@example.com", True),
        ("jose@example.com", "josé@example.com", False),
    ],
)
def test_identifies_an_account_by_its_normalized_address(
    client, inbox, first, second, is_same_account
):
    user_ids = {sign_in_device(client, inbox, email).user_id for email in (first, second)}
    assert (len(user_ids) == 1) == is_same_account
