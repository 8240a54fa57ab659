import json
from email import message_from_bytes, policy
from uuid import uuid4

from sqlmodel import SQLModel

from dev.mail import get_sign_in_code

START_TIME = 1_800_000_000_000


class FakeClock:
    def __init__(self):
        self.now = START_TIME

    def __call__(self):
        return self.now

    def advance(self, milliseconds):
        self.now += milliseconds


class Inbox:
    """An aiosmtpd handler that keeps each message."""

    def __init__(self):
        self.reset()

    def reset(self):
        self.messages = []
        self.recipients = []
        self.is_refusing = False

    async def handle_DATA(self, server, session, envelope):
        if self.is_refusing:
            return "451 Try again later"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        self.recipients.extend(envelope.rcpt_tos)
        return "250 OK"

    def get_last_code(self):
        return get_sign_in_code(self.messages[-1])


class Device:
    """A signed-in API client."""

    def __init__(self, client, token, user_id):
        self.client = client
        self.token = token
        self.user_id = user_id
        self.id = str(uuid4())

    def request(self, method, path, **options):
        headers = {"Authorization": f"Bearer {self.token}", "Content-Type": "application/json"}
        return self.client.request(method, path, headers=headers, **options)

    def send_push(self, *records):
        # json.dumps escapes a lone surrogate, as JSON.stringify does; the client's encoder fails.
        body = json.dumps({"deviceId": self.id, "records": records})
        return self.request("POST", "/sync/push", content=body)

    def push(self, *records):
        return self.send_push(*records).raise_for_status().json()["results"]

    def send_pull(self, since=0):
        return self.request("GET", "/sync/pull", params={"since": since})

    def pull(self, since=0):
        return self.send_pull(since).raise_for_status().json()

    def pull_all(self, since=0):
        page = self.pull(since)
        return page["records"] + (self.pull_all(page["nextCursor"]) if page["hasMore"] else [])


def create_email():
    return f"reader-{uuid4().hex}@example.com"


def request_code(client, email, language="en"):
    return client.post("/auth/code", json={"email": email, "language": language})


def submit_code(client, email, code):
    return client.post("/auth/session", json={"email": email, "code": code})


def sign_in_device(client, inbox, email):
    request_code(client, email).raise_for_status()
    session = submit_code(client, email, inbox.get_last_code()).raise_for_status().json()
    return Device(client, session["token"], session["userId"])


def get_error(response):
    return response.status_code, response.json()["code"]


def dump_database(database):
    with database.connect() as connection:
        return {
            name: connection.execute(table.select()).all()
            for name, table in SQLModel.metadata.tables.items()
        }


def get_ids(records):
    return [record["id"] for record in records]
