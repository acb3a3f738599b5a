"""How the outbox is sent, against the push service's documented failures."""

from datetime import timedelta

import pytest
from fastapi import HTTPException
from sqlmodel import select, update

from dev.network import LOOPBACK_HOST, find_free_port
from pafta.clock import get_current_time
from pafta.push.dispatch import MAX_FAILURE_COUNT
from pafta.push.models import Alert, AlertState, PushDevice
from tests.support.api import run_concurrently
from tests.support.database import move_to_past
from tests.support.followers import insert_followers


@pytest.fixture
def queue_alerts(session, publish_plan):
    def queue_alerts(count):
        publish_plan("1")
        tokens = insert_followers(session, count)
        publish_plan("2")
        return tokens

    return queue_alerts


def list_recipients(push_service):
    return sorted(message.to for message in push_service.messages)


def fail_requests(push_service, status_code, headers=None):
    """Return the list that collects the failed requests."""
    requests = []

    def fail_request(messages):
        requests.append(messages)
        raise HTTPException(status_code, headers=headers)

    push_service.inspect_request = fail_request
    return requests


def test_alerts_are_sent_in_batches_of_100(queue_alerts, run_dispatch, push_service):
    queue_alerts(250)
    batch_sizes = []
    push_service.inspect_request = lambda messages: batch_sizes.append(len(messages))

    run_dispatch()

    assert batch_sizes == [100, 100, 50]


def test_concurrent_workers_send_each_alert_once(queue_alerts, run_dispatch, push_service):
    tokens = queue_alerts(250)

    run_concurrently(lambda _: run_dispatch(), 4)

    assert list_recipients(push_service) == sorted(tokens)


@pytest.mark.parametrize("status_code", [401, 429, 503])
def test_failed_request_is_retried_after_a_backoff(
    queue_alerts, run_dispatch, push_service, session, status_code
):
    tokens = queue_alerts(101)
    failed_requests = fail_requests(push_service, status_code)
    run_dispatch()
    assert len(failed_requests) == 1

    push_service.inspect_request = lambda messages: None
    move_to_past(session, Alert.due_at)
    run_dispatch()

    assert list_recipients(push_service) == sorted(tokens)


def test_retry_after_header_is_respected(queue_alerts, run_dispatch, push_service, session):
    queue_alerts(1)
    fail_requests(push_service, 429, {"Retry-After": "600"})
    earliest_retry = get_current_time() + timedelta(seconds=600)

    run_dispatch()

    assert session.exec(select(Alert.due_at)).one() >= earliest_retry


def test_backoff_doubles_with_each_failure(queue_alerts, run_dispatch, push_service, session):
    queue_alerts(1)
    fail_requests(push_service, 503)
    for _ in range(3):
        run_dispatch()
        move_to_past(session, Alert.due_at)
    earliest_retry = get_current_time() + timedelta(seconds=5 * 2**3)

    run_dispatch()

    assert session.exec(select(Alert.due_at)).one() >= earliest_retry


def test_alert_fails_after_its_last_retry(queue_alerts, run_dispatch, push_service, session):
    queue_alerts(1)
    fail_requests(push_service, 503)
    session.exec(update(Alert).values(failure_count=MAX_FAILURE_COUNT - 1))
    session.commit()

    run_dispatch()

    assert session.exec(select(Alert.state)).one() is AlertState.FAILED


def test_unreachable_service_keeps_the_alert(queue_alerts, run_dispatch, session):
    queue_alerts(1)

    run_dispatch(f"http://{LOOPBACK_HOST}:{find_free_port()}")

    assert session.exec(select(Alert.state)).one() is AlertState.PENDING


def test_token_that_rejects_the_whole_request_blocks_no_other(
    queue_alerts, run_dispatch, push_service
):
    foreign_token, *other_tokens = queue_alerts(10)

    def reject_foreign_token(messages):
        if any(message.to == foreign_token for message in messages):
            raise HTTPException(400, "PUSH_TOO_MANY_EXPERIENCE_IDS")

    push_service.inspect_request = reject_foreign_token
    run_dispatch()

    assert list_recipients(push_service) == other_tokens


def test_only_the_rate_limited_message_is_sent_again(
    queue_alerts, run_dispatch, push_service, session
):
    tokens = queue_alerts(3)
    push_service.ticket_errors_by_token[tokens[1]] = "MessageRateExceeded"
    run_dispatch()

    push_service.ticket_errors_by_token.clear()
    move_to_past(session, Alert.due_at)
    run_dispatch()

    assert list_recipients(push_service) == tokens


def test_oversized_message_is_not_retried(queue_alerts, run_dispatch, push_service, session):
    (token,) = queue_alerts(1)
    push_service.ticket_errors_by_token[token] = "MessageTooBig"

    run_dispatch()

    assert session.exec(select(Alert.state)).one() is AlertState.FAILED


def test_ticket_retires_an_unregistered_token(queue_alerts, run_dispatch, push_service, session):
    retired_token, valid_token = queue_alerts(2)
    push_service.ticket_errors_by_token[retired_token] = "DeviceNotRegistered"

    run_dispatch()

    assert session.exec(select(PushDevice.token)).all() == [valid_token]


def test_receipt_retires_an_unregistered_token(queue_alerts, run_dispatch, push_service, session):
    retired_token, valid_token = queue_alerts(2)
    push_service.receipt_errors_by_token[retired_token] = "DeviceNotRegistered"
    run_dispatch()

    move_to_past(session, Alert.due_at)
    run_dispatch()

    assert session.exec(select(PushDevice.token)).all() == [valid_token]
    assert session.exec(select(Alert.state)).all() == [AlertState.DELIVERED]


def test_receipt_for_a_replaced_token_keeps_the_device_and_its_alert(
    queue_alerts, run_dispatch, push_service, session
):
    (old_token,) = queue_alerts(1)
    push_service.receipt_errors_by_token[old_token] = "DeviceNotRegistered"
    run_dispatch()
    session.exec(update(PushDevice).values(token="ExponentPushToken[new]"))

    move_to_past(session, Alert.due_at)
    run_dispatch()

    assert session.exec(select(Alert.state)).all() == [AlertState.PENDING]


def test_receipt_is_not_fetched_for_15_minutes(queue_alerts, run_dispatch, session):
    queue_alerts(1)

    run_dispatch()

    alert = session.exec(select(Alert)).one()
    assert alert.state is AlertState.AWAITING_RECEIPT
    assert alert.due_at - alert.sent_at == timedelta(minutes=15)


@pytest.mark.parametrize(
    ("age_hours", "expected_state"),
    [(23, AlertState.AWAITING_RECEIPT), (25, AlertState.RECEIPT_EXPIRED)],
)
def test_missing_receipt_is_awaited_for_24_hours(
    queue_alerts, run_dispatch, push_service, session, age_hours, expected_state
):
    queue_alerts(1)
    run_dispatch()
    push_service.receipts.clear()
    move_to_past(session, Alert.sent_at, timedelta(hours=age_hours))
    move_to_past(session, Alert.due_at)

    run_dispatch()

    assert session.exec(select(Alert.state)).one() is expected_state
