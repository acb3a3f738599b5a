"""Injects delay and failure into the stand-in's responses."""

import asyncio

from fastapi import Request, Response
from fastapi.responses import JSONResponse
from pydantic import Field
from starlette.middleware.base import RequestResponseEndpoint

from pafta.errors import ErrorCode, ErrorResponse
from pafta.schemas import ApiModel

DEFAULT_CODE_BY_STATUS = {
    401: ErrorCode.UNAUTHORIZED,
    429: ErrorCode.RATE_LIMITED,
    503: ErrorCode.DATABASE_UNAVAILABLE,
}


class Faults(ApiModel):
    delay_ms: int = Field(default=0, ge=0)
    """Delays the response. The request itself takes effect at once."""
    status: int | None = Field(default=None, ge=400, le=599)
    """Answers with this status instead of handling the request."""
    code: ErrorCode | None = None
    path_prefix: str = "/"


def create_failure(status: int, code: ErrorCode | None) -> Response:
    code = code or DEFAULT_CODE_BY_STATUS.get(status, ErrorCode.INTERNAL_ERROR)
    content = ErrorResponse(code=code, message="Injected failure").model_dump(mode="json")
    return JSONResponse(content | {"error": "temporarily_unavailable"}, status)


async def inject_faults(request: Request, call_next: RequestResponseEndpoint) -> Response:
    faults: Faults = request.app.state.faults
    path = request.url.path
    if path.startswith("/dev/") or not path.startswith(faults.path_prefix):
        return await call_next(request)
    if faults.status:
        response = create_failure(faults.status, faults.code)
    else:
        response = await call_next(request)
    await asyncio.sleep(faults.delay_ms / 1000)
    return response
