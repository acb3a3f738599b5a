"""Sends the outbox and checks the receipts.

Each batch is one transaction that commits after the push service has answered. A worker that dies
leaves its batch pending, so an alert may be sent twice but is never lost.
"""

import logging
import time
from collections.abc import Sequence
from datetime import timedelta
from http import HTTPStatus

from sqlalchemy import Engine
from sqlmodel import Session, col, delete, func, select

from pafta.clock import get_current_time
from pafta.database import open_session
from pafta.push.client import (
    MAX_MESSAGES_PER_REQUEST,
    MAX_MESSAGES_PER_SECOND,
    MAX_RECEIPTS_PER_REQUEST,
    MessageStatus,
    PushClient,
    PushServiceError,
)
from pafta.push.messages import compose_messages
from pafta.push.models import Alert, AlertState, PushDevice

logger = logging.getLogger(__name__)

DISPATCH_LOCK_ID = 1
RECEIPT_DELAY = timedelta(minutes=15)
RECEIPT_LIFETIME = timedelta(hours=24)
FIRST_RETRY_SECONDS = 5
MAX_RETRY_SECONDS = 3600
# About a week of retries, which leaves the operator time to repair credentials.
MAX_FAILURE_COUNT = 180


def lock_due_alerts(session: Session, state: AlertState, max_count: int) -> Sequence[Alert]:
    return session.exec(
        select(Alert)
        .where(Alert.state == state, Alert.due_at <= get_current_time())
        .order_by(col(Alert.due_at))
        .limit(max_count)
        .with_for_update(skip_locked=True)
    ).all()


def schedule_retry(alert: Alert, min_delay_seconds: int = 0) -> None:
    delay_seconds = max(FIRST_RETRY_SECONDS * 2**alert.failure_count, min_delay_seconds)
    alert.due_at = get_current_time() + timedelta(seconds=min(delay_seconds, MAX_RETRY_SECONDS))
    alert.failure_count += 1
    is_exhausted = alert.failure_count >= MAX_FAILURE_COUNT
    alert.state = AlertState.FAILED if is_exhausted else AlertState.PENDING


class OutboxBatch:
    """The work of one transaction. Its public methods return whether to start another batch."""

    def __init__(self, session: Session, client: PushClient) -> None:
        self._session = session
        self._client = client
        self._retired_tokens: set[str | None] = set()

    def send_due_alerts(self) -> bool:
        # One worker sends at a time and pauses inside the lock, so the rate holds across workers.
        if not self._session.exec(select(func.pg_try_advisory_xact_lock(DISPATCH_LOCK_ID))).one():
            return False
        alerts = lock_due_alerts(self._session, AlertState.PENDING, MAX_MESSAGES_PER_REQUEST)
        if not alerts:
            return False
        time.sleep(len(alerts) / MAX_MESSAGES_PER_SECOND)
        can_continue = self._send_alerts(alerts)
        self._delete_retired_devices()
        return can_continue

    def check_due_receipts(self) -> bool:
        alerts = lock_due_alerts(
            self._session, AlertState.AWAITING_RECEIPT, MAX_RECEIPTS_PER_REQUEST
        )
        alerts_by_ticket = {alert.ticket_id: alert for alert in alerts if alert.ticket_id}
        if not alerts_by_ticket:
            return False
        try:
            receipts = self._client.fetch_receipts(list(alerts_by_ticket))
        except PushServiceError:
            return False
        for ticket_id, alert in alerts_by_ticket.items():
            self._record_receipt(alert, receipts.get(ticket_id))
        self._delete_retired_devices()
        return True

    def _send_alerts(self, alerts: Sequence[Alert]) -> bool:
        messages = compose_messages(self._session, alerts)
        try:
            tickets = self._client.send_messages(messages)
        except PushServiceError as error:
            is_rejected = error.status_code == HTTPStatus.BAD_REQUEST
            if is_rejected and len(alerts) > 1:
                # One token of another Expo project makes the service reject the whole request.
                middle = len(alerts) // 2
                return self._send_alerts(alerts[:middle]) and self._send_alerts(alerts[middle:])
            for alert in alerts:
                schedule_retry(alert, error.retry_after_seconds)
            return is_rejected
        for alert, message, ticket in zip(alerts, messages, tickets, strict=True):
            alert.sent_to_token = message.to
            self._record_ticket(alert, ticket)
        return True

    def _record_ticket(self, alert: Alert, ticket: MessageStatus) -> None:
        if ticket.status == "error":
            self._record_error(alert, ticket)
            return
        now = get_current_time()
        alert.state = AlertState.AWAITING_RECEIPT
        alert.ticket_id, alert.sent_at, alert.due_at = ticket.id, now, now + RECEIPT_DELAY

    def _record_receipt(self, alert: Alert, receipt: MessageStatus | None) -> None:
        now = get_current_time()
        if receipt and receipt.status == "ok":
            alert.state = AlertState.DELIVERED
        elif receipt:
            self._record_error(alert, receipt)
        elif alert.sent_at and now - alert.sent_at < RECEIPT_LIFETIME:
            alert.due_at = now + RECEIPT_DELAY
        else:
            alert.state = AlertState.RECEIPT_EXPIRED

    def _record_error(self, alert: Alert, status: MessageStatus) -> None:
        logger.info("Alert %d failed with %s", alert.id, status.error_name)
        if status.error_name == "MessageTooBig":
            alert.state = AlertState.FAILED
            return
        if status.error_name == "DeviceNotRegistered":
            # The retry happens only if the device has registered another token since.
            self._retired_tokens.add(alert.sent_to_token)
        schedule_retry(alert)

    def _delete_retired_devices(self) -> None:
        self._session.exec(
            delete(PushDevice).where(col(PushDevice.token).in_(self._retired_tokens))
        )


def process_outbox(engine: Engine, client: PushClient) -> None:
    """Send every due alert, then check every due receipt."""
    for process_batch in (OutboxBatch.send_due_alerts, OutboxBatch.check_due_receipts):
        can_continue = True
        while can_continue:
            with open_session(engine) as session, session.begin():
                can_continue = process_batch(OutboxBatch(session, client))
