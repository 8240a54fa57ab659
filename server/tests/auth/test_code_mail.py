from typing import get_args

import pytest

from dev.mail import get_plain_text
from dev.processes import find_free_port
from journal_api.auth.code_mail import MAIL_TEXTS
from journal_api.schemas import Language
from tests.support import get_error, request_code, submit_code

UNAVAILABLE = (503, "unavailable")


@pytest.mark.parametrize("language", get_args(Language))
def test_writes_the_mail_in_the_requested_language(client, inbox, email, language):
    request_code(client, email, language)
    [message] = inbox.messages
    assert message["Subject"] == MAIL_TEXTS[language].subject
    assert MAIL_TEXTS[language].instruction in get_plain_text(message)


def test_lays_out_arabic_mail_right_to_left(client, inbox, email):
    request_code(client, email, "ar")
    assert 'dir="rtl"' in inbox.messages[0].get_body(("html",)).get_content()


@pytest.mark.parametrize("address", ["o'neil+bible@example.com", "josé@example.com"])
def test_delivers_only_to_the_requested_address(client, inbox, address):
    request_code(client, address)
    assert inbox.recipients == [address]


@pytest.mark.parametrize(
    "address",
    [
        "",
        "reader",
        "reader@example.com\r\nBcc: other@example.com",
        "reader@example.com, other@example.com",
        "Reader <reader@example.com>",
        "=?utf-8?q?other?=@example.com",
        "a" * 250 + "@example.com",
    ],
)
def test_refuses_a_malformed_address(client, inbox, address):
    assert get_error(request_code(client, address)) == (422, "invalid_request")
    assert inbox.messages == []


def test_answers_503_when_the_smtp_server_is_unreachable(start_worker, email):
    client = start_worker(smtp_port=find_free_port())
    assert get_error(request_code(client, email)) == UNAVAILABLE


def test_sends_nothing_when_required_starttls_is_not_offered(start_worker, inbox, email):
    assert get_error(request_code(start_worker(smtp_starttls=True), email)) == UNAVAILABLE
    assert inbox.messages == []


def test_keeps_the_previous_code_when_delivery_fails(client, inbox, email):
    request_code(client, email)
    inbox.is_refusing = True
    assert get_error(request_code(client, email)) == UNAVAILABLE
    assert submit_code(client, email, inbox.get_last_code()).status_code == 200
