"""The Celery worker as a real process."""

from fastapi import HTTPException

from dev.processes import run_worker
from tests.support.api import wait_until
from tests.support.followers import insert_followers
from tests.support.plans import CHANGED_ID, REMOVED_ID


def test_publishing_wakes_the_worker_and_alerts_the_follower(
    user, settings, publish_plan, push_service, push_api_url
):
    publish_plan("1")
    token = user.register_push_token()
    user.follow_parcels(CHANGED_ID)

    with run_worker(settings, push_api_url):
        publish_plan("2")
        wait_until(lambda: push_service.messages)

    (message,) = push_service.messages
    assert message.to == token
    assert message.data.model_dump() == {"oldParcelId": CHANGED_ID, "planVersion": "2"}


def test_running_worker_sends_alerts_from_a_redis_outage_when_it_ends(
    user, settings, publish_plan, push_service, push_api_url, redis_proxy
):
    proxied_settings = settings.model_copy(
        update={"redis_url": redis_proxy.rewrite_url(settings.redis_url)}
    )
    user.register_push_token()
    user.follow_parcels(CHANGED_ID)
    publish_plan("1")
    publish_plan("2")

    with run_worker(proxied_settings, push_api_url, sweep_interval_seconds=0.5):
        wait_until(lambda: push_service.messages)
        user.follow_parcels(REMOVED_ID, version="1")
        redis_proxy.set_state("down")
        publish_plan("3", REDIS_URL=proxied_settings.redis_url)
        redis_proxy.set_state("up")
        wait_until(lambda: len(push_service.messages) == 2)

    assert push_service.messages[1].data.old_parcel_id == REMOVED_ID


def test_killing_the_worker_in_mid_dispatch_loses_no_alert(
    session, settings, publish_plan, push_service, push_api_url
):
    publish_plan("1")
    tokens = insert_followers(session, 250)
    publish_plan("2")

    with run_worker(settings, push_api_url) as worker:

        def kill_worker_during_second_batch(messages):
            if push_service.messages:
                worker.kill()
                worker.wait()
                raise HTTPException(503)

        push_service.inspect_request = kill_worker_during_second_batch
        wait_until(lambda: worker.returncode is not None)
    assert len(push_service.messages) == 100

    push_service.inspect_request = lambda messages: None
    with run_worker(settings, push_api_url, sweep_interval_seconds=0.5):
        wait_until(lambda: len(push_service.messages) >= len(tokens))

    assert sorted(message.to for message in push_service.messages) == sorted(tokens)
