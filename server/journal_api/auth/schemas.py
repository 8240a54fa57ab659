from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator, Field

from journal_api.schemas import Language, RequestModel, ResponseModel


def normalize_email(address: str) -> str:
    """Return the one spelling of address that identifies an account."""
    validated = validate_email(address.strip().lower(), check_deliverability=False)
    email = f"{validated.local_part}@{validated.ascii_domain}"
    # A mail header parser decodes an RFC 2047 encoded word, which would change the recipient.
    if "=?" in email:
        raise ValueError("email must not contain an encoded word")
    return email


Email = Annotated[
    str,
    Field(max_length=254, json_schema_extra={"format": "email"}),
    AfterValidator(normalize_email),
]


class CodeRequest(RequestModel):
    email: Email
    language: Language


class SessionRequest(RequestModel):
    email: Email
    code: str = Field(pattern=r"^[0-9]{6}$")


class SessionResponse(ResponseModel):
    token: str
    user_id: str
