from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.requests import Request
from starlette.types import Receive, Scope, Send

from pafta.errors import ApiError, ErrorCode, handle_exception

MAX_BODY_BYTES = 1024 * 1024


class JsonBodyLimitMiddleware(RequestBodyLimitMiddleware):
    """Answers an excessive Content-Length in the API's error format instead of plain text."""

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_http = scope["type"] == "http"
        if is_http and int(Headers(scope=scope).get("content-length", 0)) > self.max_body_size:
            message = f"The request body exceeds {self.max_body_size} bytes"
            error = ApiError(ErrorCode.BODY_TOO_LARGE, message)
            response = await handle_exception(Request(scope), error)
            await response(scope, receive, send)
        else:
            await super().__call__(scope, receive, send)
