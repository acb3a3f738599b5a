"""A loopback stand-in for Expo's push service, written from its documented contract."""

from collections.abc import Callable
from typing import Annotated
from uuid import uuid4

from fastapi import Body, FastAPI, HTTPException

from pafta.push.client import PushMessage

MAX_MESSAGE_COUNT = 100
MAX_RECEIPT_COUNT = 1000
MAX_MESSAGE_BYTES = 4096


def describe_error(error_name: str) -> dict[str, object]:
    return {"status": "error", "message": error_name, "details": {"error": error_name}}


class PushService:
    """Records the accepted messages. Its other attributes script the failures of a test."""

    def __init__(self, *, prints_messages: bool = False) -> None:
        self.messages: list[PushMessage] = []
        self.receipts: dict[str, dict[str, object]] = {}
        self.ticket_errors_by_token: dict[str, str] = {}
        self.receipt_errors_by_token: dict[str, str] = {}
        # Runs before each send request is accepted. It may block, or raise HTTPException.
        self.inspect_request: Callable[[list[PushMessage]], None] = lambda messages: None
        self._prints_messages = prints_messages

    def create_app(self) -> FastAPI:
        app = FastAPI(openapi_url=None)
        app.post("/send")(self.send_messages)
        app.post("/getReceipts")(self.get_receipts)
        return app

    def send_messages(self, messages: list[PushMessage]) -> dict[str, object]:
        if len(messages) > MAX_MESSAGE_COUNT:
            raise HTTPException(400, "PUSH_TOO_MANY_NOTIFICATIONS")
        self.inspect_request(messages)
        return {"data": [self._create_ticket(message) for message in messages]}

    def get_receipts(self, ids: Annotated[list[str], Body(embed=True)]) -> dict[str, object]:
        if len(ids) > MAX_RECEIPT_COUNT:
            raise HTTPException(400, "PUSH_TOO_MANY_RECEIPTS")
        return {"data": {key: self.receipts[key] for key in ids if key in self.receipts}}

    def _create_ticket(self, message: PushMessage) -> dict[str, object]:
        if len(message.model_dump_json().encode()) > MAX_MESSAGE_BYTES:
            return describe_error("MessageTooBig")
        if error_name := self.ticket_errors_by_token.get(message.to):
            return describe_error(error_name)
        ticket_id = str(uuid4())
        receipt_error = self.receipt_errors_by_token.get(message.to)
        self.receipts[ticket_id] = (
            describe_error(receipt_error) if receipt_error else {"status": "ok"}
        )
        self.messages.append(message)
        if self._prints_messages:
            print(f"Push to {message.to}: {message.title}. {message.body}", flush=True)
        return {"status": "ok", "id": ticket_id}
