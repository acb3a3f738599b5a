"""The HTTP API of Expo's push service."""

import logging
from dataclasses import dataclass
from typing import Literal, TypeVar

import httpx
from pydantic import BaseModel, ValidationError

from pafta.schemas import ApiModel
from pafta.settings import WorkerSettings

logger = logging.getLogger(__name__)

MAX_MESSAGES_PER_REQUEST = 100
MAX_MESSAGES_PER_SECOND = 600
MAX_RECEIPTS_PER_REQUEST = 1000
TIMEOUT_SECONDS = 15

ResponseT = TypeVar("ResponseT", bound=BaseModel)


class PushData(ApiModel):
    old_parcel_id: str
    plan_version: str


class PushMessage(ApiModel):
    to: str
    title: str
    body: str
    data: PushData
    channel_id: str = "zoning-changes"
    sound: str = "default"
    tag: str
    """Android shows one notification per tag, so a repeated message replaces the first."""


class ErrorDetails(BaseModel):
    error: str | None = None


class MessageStatus(BaseModel):
    """A ticket, which has an id if its status is ok, or a receipt."""

    status: Literal["ok", "error"]
    id: str | None = None
    details: ErrorDetails | None = None

    @property
    def error_name(self) -> str | None:
        return self.details.error if self.details else None


class TicketResponse(BaseModel):
    data: list[MessageStatus]


class ReceiptResponse(BaseModel):
    data: dict[str, MessageStatus]


@dataclass
class PushServiceError(Exception):
    """A whole request failed. status_code is None if no valid response arrived."""

    status_code: int | None = None
    retry_after_seconds: int = 0


class PushClient:
    def __init__(self, settings: WorkerSettings) -> None:
        token = settings.push_access_token
        self._http_client = httpx.Client(
            base_url=settings.push_api_url,
            headers={"Authorization": f"Bearer {token.get_secret_value()}"} if token else {},
            timeout=TIMEOUT_SECONDS,
        )

    def close(self) -> None:
        self._http_client.close()

    def send_messages(self, messages: list[PushMessage]) -> list[MessageStatus]:
        """Return one ticket for each message, in the same order."""
        payload = [message.model_dump() for message in messages]
        tickets = self._post_json("/send", payload, TicketResponse).data
        if len(tickets) != len(messages):
            logger.error("Received %d tickets for %d messages", len(tickets), len(messages))
            raise PushServiceError
        return tickets

    def fetch_receipts(self, ticket_ids: list[str]) -> dict[str, MessageStatus]:
        """Return the receipts by ticket id. Those that are not ready are absent."""
        return self._post_json("/getReceipts", {"ids": ticket_ids}, ReceiptResponse).data

    def _post_json(self, path: str, payload: object, response_type: type[ResponseT]) -> ResponseT:
        try:
            response = self._http_client.post(path, json=payload).raise_for_status()
            return response_type.model_validate_json(response.content)
        except httpx.HTTPStatusError as error:
            status_code = error.response.status_code
            logger.warning("The push service answered %s with HTTP %d", path, status_code)
            retry_after = error.response.headers.get("Retry-After", "")
            raise PushServiceError(
                status_code, int(retry_after) if retry_after.isdecimal() else 0
            ) from error
        except (httpx.HTTPError, ValidationError) as error:
            # Only the type is logged, because a response may quote push tokens.
            logger.warning("The push request %s failed with %s", path, type(error).__name__)
            raise PushServiceError from error
