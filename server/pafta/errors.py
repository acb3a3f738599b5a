"""One JSON shape for every error response."""

import logging
from enum import StrEnum

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import Field
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from pafta.schemas import ApiModel

logger = logging.getLogger(__name__)

TOKEN_PATH = "/auth/verify"
DATABASE_OUTAGE_ERRORS = (exc.OperationalError, exc.TimeoutError)


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalid_request"
    INVALID_CODE = "invalid_code"
    CODE_EXPIRED = "code_expired"
    TOO_MANY_ATTEMPTS = "too_many_attempts"
    EMAIL_REJECTED = "email_rejected"
    UNAUTHORIZED = "unauthorized"
    ACCOUNT_DELETED = "account_deleted"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    LIMIT_REACHED = "limit_reached"
    BODY_TOO_LARGE = "body_too_large"
    RATE_LIMITED = "rate_limited"
    INTERNAL_ERROR = "internal_error"
    DATABASE_UNAVAILABLE = "database_unavailable"
    MAIL_UNAVAILABLE = "mail_unavailable"


STATUS_BY_CODE = {
    ErrorCode.INVALID_CODE: 400,
    ErrorCode.CODE_EXPIRED: 400,
    ErrorCode.TOO_MANY_ATTEMPTS: 400,
    ErrorCode.UNAUTHORIZED: 401,
    ErrorCode.ACCOUNT_DELETED: 401,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.LIMIT_REACHED: 409,
    ErrorCode.BODY_TOO_LARGE: 413,
    ErrorCode.EMAIL_REJECTED: 422,
    ErrorCode.INVALID_REQUEST: 422,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.DATABASE_UNAVAILABLE: 503,
    ErrorCode.MAIL_UNAVAILABLE: 503,
}


class FieldError(ApiModel):
    field: str
    """Dotted path of the field, such as `budgetMaxTry` or `entries.0.charge.at`."""
    message: str


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str
    """Technical English for developers. Clients choose their own text by `code`."""
    fields: list[FieldError] = Field(default_factory=list)
    retry_after_seconds: int | None = None


class ApiError(Exception):
    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        fields: list[FieldError] | None = None,
        retry_after_seconds: int | None = None,
    ) -> None:
        super().__init__(message)
        self.status_code = STATUS_BY_CODE[code]
        self.body = ErrorResponse(
            code=code, message=message, fields=fields or [], retry_after_seconds=retry_after_seconds
        )


def get_oauth_error(status_code: int) -> str:
    if status_code == 400:
        return "invalid_grant"
    return "invalid_request" if status_code in (413, 422) else "temporarily_unavailable"


def convert_exception(exception: Exception) -> ApiError:
    if isinstance(exception, ApiError):
        return exception
    if isinstance(exception, RequestValidationError):
        # The rejected values are left out, because they may be a code or a phone number.
        fields = [
            FieldError(field=".".join(map(str, error["loc"][1:])), message=error["msg"])
            for error in exception.errors()
        ]
        return ApiError(ErrorCode.INVALID_REQUEST, "The request is not valid", fields=fields)
    if isinstance(exception, HTTPException):
        code = {
            404: ErrorCode.NOT_FOUND,
            405: ErrorCode.METHOD_NOT_ALLOWED,
            413: ErrorCode.BODY_TOO_LARGE,
        }.get(exception.status_code, ErrorCode.INVALID_REQUEST)
        return ApiError(code, exception.detail)
    if isinstance(exception, DATABASE_OUTAGE_ERRORS):
        logger.error("The database is unavailable: %s", exception)
        return ApiError(ErrorCode.DATABASE_UNAVAILABLE, "The database is unavailable")
    return ApiError(ErrorCode.INTERNAL_ERROR, "The server failed to handle the request")


async def handle_exception(request: Request, exception: Exception) -> JSONResponse:
    error = convert_exception(exception)
    content = error.body.model_dump(mode="json")
    if request.url.path == TOKEN_PATH:
        # OAuth clients detect a failure by this member and may ignore the status code.
        content["error"] = get_oauth_error(error.status_code)
    headers = {}
    if error.status_code == 401:
        headers["WWW-Authenticate"] = "Bearer"
    if error.body.retry_after_seconds is not None:
        headers["Retry-After"] = str(error.body.retry_after_seconds)
    return JSONResponse(content, error.status_code, headers)


def add_exception_handlers(app: FastAPI) -> None:
    handled_types = (ApiError, RequestValidationError, HTTPException, *DATABASE_OUTAGE_ERRORS)
    for exception_type in (*handled_types, Exception):
        app.add_exception_handler(exception_type, handle_exception)
