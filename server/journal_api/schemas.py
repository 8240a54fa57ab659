from typing import Literal

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

Language = Literal["en", "hr", "ar", "pt", "fr", "de", "es"]


class RequestModel(BaseModel):
    """Parses camelCase JSON without coercing any value."""

    model_config = ConfigDict(alias_generator=to_camel, strict=True, hide_input_in_errors=True)


class ResponseModel(BaseModel):
    """Is constructed with field names and serialized as camelCase JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        json_schema_serialization_defaults_required=True,
    )
