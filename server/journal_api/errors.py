import logging
from collections.abc import Mapping
from http import HTTPStatus
from typing import Any, Literal

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from journal_api.database import OUTAGE_ERRORS, describe_outage
from journal_api.schemas import ResponseModel

logger = logging.getLogger(__name__)

ErrorCode = Literal[
    "invalid_code",
    "unauthorized",
    "not_found",
    "method_not_allowed",
    "account_full",
    "payload_too_large",
    "invalid_request",
    "rate_limited",
    "unavailable",
]

ERRORS: dict[ErrorCode, tuple[int, str]] = {
    "invalid_code": (400, "The sign-in code is wrong, expired, used or out of attempts."),
    "unauthorized": (401, "The token is missing, invalid or revoked."),
    "not_found": (404, "The resource does not exist."),
    "method_not_allowed": (405, "The route does not support the method."),
    "account_full": (409, "The push would exceed the account's record limit. Nothing is stored."),
    "payload_too_large": (413, "The body exceeds 4 MiB. The response may be plain text."),
    "invalid_request": (422, "The request does not match the schema."),
    "rate_limited": (429, "Too many requests. Retry-After holds the delay in seconds."),
    "unavailable": (503, "The database or the SMTP server is unavailable."),
}

FRAMEWORK_ERROR_CODES: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: "not_found",
    HTTPStatus.METHOD_NOT_ALLOWED: "method_not_allowed",
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: "payload_too_large",
}


class ErrorResponse(ResponseModel):
    code: ErrorCode


class ApiError(Exception):
    def __init__(self, code: ErrorCode, headers: Mapping[str, str] | None = None) -> None:
        super().__init__(code)
        self.code = code
        self.headers = headers


def describe_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Return the OpenAPI `responses` of a route that can fail with the given codes."""
    return {
        ERRORS[code][0]: {"model": ErrorResponse, "description": f"`{code}`: {ERRORS[code][1]}"}
        for code in codes
    }


def create_error_response(
    code: ErrorCode, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse({"code": code}, ERRORS[code][0], headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error.code, error.headers)

    @app.exception_handler(HTTPException)
    async def handle_framework_error(request: Request, error: HTTPException) -> JSONResponse:
        code = FRAMEWORK_ERROR_CODES.get(error.status_code, "invalid_request")
        return create_error_response(code, error.headers)

    # The default handler echoes the input, which may be journal text or not encodable as UTF-8.
    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: Exception) -> JSONResponse:
        return create_error_response("invalid_request")

    async def handle_outage(request: Request, error: Exception) -> JSONResponse:
        logger.error("Database request failed: %s", describe_outage(error))
        return create_error_response("unavailable")

    for error_type in OUTAGE_ERRORS:
        app.add_exception_handler(error_type, handle_outage)
