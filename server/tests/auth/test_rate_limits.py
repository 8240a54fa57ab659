from concurrent.futures import ThreadPoolExecutor

import pytest

from journal_api.auth.rate_limits import get_client_network
from journal_api.clock import HOUR_MS, MINUTE_MS
from tests.support import create_email, get_error, request_code, submit_code

RATE_LIMITED = (429, "rate_limited")


def test_limits_concurrent_codes_for_one_address_across_workers(start_worker, email):
    workers = [start_worker("192.0.2.1"), start_worker("192.0.2.2")] * 6
    with ThreadPoolExecutor(len(workers)) as executor:
        statuses = executor.map(lambda worker: request_code(worker, email).status_code, workers)
    assert sorted(statuses) == [204] * 5 + [429] * 7


def test_limits_codes_for_one_client(start_worker):
    client = start_worker(codes_per_client_per_hour=1)
    request_code(client, create_email())
    assert get_error(request_code(client, create_email())) == RATE_LIMITED


def test_counts_each_client_separately(start_worker):
    request_code(start_worker("192.0.2.1", codes_per_client_per_hour=1), create_email())
    other_client = start_worker("192.0.2.2", codes_per_client_per_hour=1)
    assert request_code(other_client, create_email()).status_code == 204


def test_limits_sign_in_attempts_for_one_client(start_worker):
    client = start_worker(sign_in_attempts_per_client_per_hour=1)
    submit_code(client, create_email(), "123456")
    assert get_error(submit_code(client, create_email(), "123456")) == RATE_LIMITED


def test_reports_the_rest_of_the_window_in_retry_after(start_worker, clock, email):
    client = start_worker(codes_per_address_per_hour=1)
    request_code(client, email)
    clock.advance(45 * MINUTE_MS)
    assert request_code(client, email).headers["Retry-After"] == "900"


def test_allows_requests_again_after_the_window(start_worker, clock, email):
    client = start_worker(codes_per_address_per_hour=1)
    request_code(client, email)
    clock.advance(HOUR_MS)
    assert request_code(client, email).status_code == 204


def test_does_not_count_a_failed_delivery_against_the_address(start_worker, inbox, email):
    client = start_worker(codes_per_address_per_hour=1)
    inbox.is_refusing = True
    request_code(client, email)
    inbox.is_refusing = False
    assert request_code(client, email).status_code == 204


@pytest.mark.parametrize(
    ("host", "expected"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:0:1:aaaa::1", "2001:db8:0:1::/64"),
        ("unknown", "unknown"),
    ],
)
def test_groups_clients_by_network(host, expected):
    assert get_client_network(host) == expected
