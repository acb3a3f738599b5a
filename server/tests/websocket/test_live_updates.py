import json

import pytest
import redis
from sqlmodel import select

from pafta.buyer_requests.models import BuyerRequest
from tests.support.api import receive_close_code, receive_message
from tests.support.payloads import insert_listing, make_request


def test_listing_change_reaches_the_sockets_of_every_server(api, start_api, run_cli, session):
    listing_id = insert_listing(session)
    expected_message = {"type": "listingChanged", "listingId": listing_id, "status": "sold"}

    with api.open_socket() as first_socket, start_api().open_socket() as second_socket:
        run_cli("listings", "set-status", listing_id, "sold")

        assert receive_message(first_socket) == expected_message
        assert receive_message(second_socket) == expected_message


def test_new_plan_is_announced(api, publish_plan):
    with api.open_socket() as socket:
        publish_plan("1")

        assert receive_message(socket) == {"type": "planPublished", "version": "1"}


def test_owner_receives_each_state_of_a_request(user, run_cli, session):
    with user.open_socket() as socket:
        request_id = user.post("/requests", json=make_request()).json()["id"]
        assert receive_message(socket)["state"] == "submitted"

        run_cli("requests", "set-state", session.exec(select(BuyerRequest.number)).one(), "seen")

        expected_message = {"type": "requestChanged", "requestId": request_id, "state": "seen"}
        assert receive_message(socket) == expected_message


def test_request_events_reach_nobody_else(api, user, other_user, publish_plan):
    with (
        user.open_socket() as owner_socket,
        other_user.open_socket() as other_socket,
        api.open_socket() as anonymous_socket,
    ):
        user.post("/requests", json=make_request())
        receive_message(owner_socket)
        publish_plan("1")

        assert receive_message(other_socket)["type"] == "planPublished"
        assert receive_message(anonymous_socket)["type"] == "planPublished"


def test_signed_out_socket_is_closed_instead_of_receiving_an_event(api, user):
    second_device = api.sign_in()
    with user.open_socket() as socket:
        user.post("/auth/sign-out")

        second_device.post("/requests", json=make_request())

        assert receive_close_code(socket) == 4401


def test_invalid_token_closes_the_socket(api):
    with api.open_socket() as socket:
        socket.send(json.dumps({"type": "authenticate", "token": "not-a-token"}))

        assert receive_close_code(socket) == 4401


@pytest.mark.parametrize("message", ["hello", '{"type": "subscribe"}', b"\x00"])
def test_malformed_message_closes_the_socket(api, message):
    with api.open_socket() as socket:
        socket.send(message)

        assert receive_close_code(socket) == 1008


def test_event_of_a_newer_release_is_skipped(api, settings, publish_plan):
    with api.open_socket() as socket, redis.Redis.from_url(settings.redis_url) as client:
        (channel,) = client.pubsub_channels(f"{settings.redis_prefix}*:events:*")
        client.publish(channel, json.dumps({"message": {"type": "unknownEvent"}}))

        publish_plan("1")

        assert receive_message(socket)["type"] == "planPublished"
