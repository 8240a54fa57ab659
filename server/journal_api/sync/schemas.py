from typing import Annotated, Literal

from pydantic import Field, SkipValidation

from journal_api.schemas import RequestModel, ResponseModel
from journal_api.sync.records import DeviceId, PushedRecord, StoredRecord

MAX_PUSH_RECORDS = 500


class PushRequest(RequestModel):
    device_id: DeviceId
    # The push validates each record, so that an invalid one does not fail the request.
    records: list[SkipValidation[PushedRecord]] = Field(max_length=MAX_PUSH_RECORDS)


class AcceptedResult(ResponseModel):
    id: str
    status: Literal["accepted"] = "accepted"
    sequence: int


class StaleResult(ResponseModel):
    id: str
    status: Literal["stale"] = "stale"
    stored_record: StoredRecord


class InvalidResult(ResponseModel):
    id: str = Field(description="Empty when the record's id is not a short printable string.")
    status: Literal["invalid"] = "invalid"
    reason: str = Field(examples=["text: string_too_long"])


PushResult = Annotated[AcceptedResult | StaleResult | InvalidResult, Field(discriminator="status")]


class PushResponse(ResponseModel):
    results: list[PushResult] = Field(description="One result for each record, in request order.")


class PullResponse(ResponseModel):
    records: list[StoredRecord]
    next_cursor: int
    has_more: bool


class LiveRequest(RequestModel):
    token: str = Field(max_length=1024)
