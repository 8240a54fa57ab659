"""Conversions between wire records and the JSON in sync_record.payload."""

import json

from pydantic import TypeAdapter, ValidationError

from journal_api.sync.fields import PurgedFields
from journal_api.sync.records import PushedRecord
from journal_api.sync.schemas import InvalidResult

MAX_ECHOED_ID_LENGTH = 64

PUSHED_RECORD_ADAPTER: TypeAdapter[PushedRecord] = TypeAdapter(PushedRecord)


def get_printable_id(raw_record: object) -> str:
    record_id = raw_record.get("id") if isinstance(raw_record, dict) else None
    if isinstance(record_id, str) and len(record_id) <= MAX_ECHOED_ID_LENGTH:
        return record_id if record_id.isprintable() else ""
    return ""


def describe_validation_error(error: ValidationError) -> str:
    """Name the first failed field and rule, without any text that the client sent."""
    detail = error.errors(include_url=False, include_context=False, include_input=False)[0]
    # The first location segment is the record type. An unknown field's name is client text.
    has_known_field = len(detail["loc"]) > 1 and detail["type"] != "extra_forbidden"
    return f"{detail['loc'][1] if has_known_field else 'record'}: {detail['type']}"


def validate_record(raw_record: object) -> PushedRecord | InvalidResult:
    try:
        return PUSHED_RECORD_ADAPTER.validate_python(raw_record)
    except ValidationError as error:
        return InvalidResult(
            id=get_printable_id(raw_record), reason=describe_validation_error(error)
        )


def serialize_payload(record: PushedRecord) -> bytes:
    """Serialize record in a fixed field order, so that equal records have equal payloads."""
    return record.model_dump_json(by_alias=True, exclude={"base_sequence"}).encode()


def render_stored_record(payload: bytes, sequence: int, device_id: str) -> bytes:
    """Return the JSON of a StoredRecord without parsing payload, which the push validated.

    The pattern of DeviceId admits no character that needs escaping.
    """
    return b'%b,"sequence":%d,"deviceId":"%b"}' % (payload[:-1], sequence, device_id.encode())


def create_purged_payload(payload: bytes) -> bytes:
    record = json.loads(payload)
    purged = PurgedFields.model_validate(
        {
            "type": "purged",
            "recordType": record["type"],
            "id": record["id"],
            "updatedAt": record["updatedAt"],
            "deletedAt": record["deletedAt"],
        }
    )
    return purged.model_dump_json(by_alias=True).encode()
