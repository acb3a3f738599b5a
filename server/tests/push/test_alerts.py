"""Which devices are alerted, and with what text."""

import pytest

from pafta.i18n import Language, translate_message
from tests.support.plans import CHANGED_ID, REMOVED_ID, UNCHANGED_ID


@pytest.fixture
def follower(user, publish_plan):
    publish_plan("1")
    user.register_push_token()
    user.follow_parcels(CHANGED_ID, UNCHANGED_ID)
    return user


@pytest.fixture
def deliver_alerts(run_dispatch, push_service):
    """Dispatches the outbox, and returns the parcel and version of every alert so far."""

    def deliver_alerts():
        run_dispatch()
        return [(item.data.old_parcel_id, item.data.plan_version) for item in push_service.messages]

    return deliver_alerts


def get_pushed_versions(user):
    items = user.get("/follows").json()["items"]
    return {item["oldParcelId"]: item["pushedPlanVersions"] for item in items}


def test_only_the_changed_parcel_alerts(follower, publish_plan, deliver_alerts):
    publish_plan("2")

    assert deliver_alerts() == [(CHANGED_ID, "2")]


def test_reordered_features_alert_nobody(follower, publish_plan, deliver_alerts):
    follower.follow_parcels(REMOVED_ID)

    publish_plan("1.1")

    assert deliver_alerts() == []


def test_parcel_that_left_the_plan_is_named(user, publish_plan, run_dispatch, push_service):
    publish_plan("1")
    user.register_push_token()
    user.follow_parcels(REMOVED_ID)

    publish_plan("2")
    run_dispatch()

    (message,) = push_service.messages
    assert message.title == "Parcel no longer in the plan"
    assert message.body == "Boyalık 8 is not part of plan version 2."


def test_change_in_a_version_that_the_device_skipped_alerts_once(
    user, publish_plan, deliver_alerts
):
    publish_plan("1")
    publish_plan("2")
    user.register_push_token()
    user.follow_parcels(CHANGED_ID, UNCHANGED_ID, version="1")

    publish_plan("3")
    publish_plan("4")

    assert deliver_alerts() == [(CHANGED_ID, "3")]


def test_skipped_change_that_the_device_has_since_seen_does_not_alert(
    user, publish_plan, deliver_alerts
):
    publish_plan("1")
    publish_plan("2")
    user.register_push_token()
    user.follow_parcels(CHANGED_ID, version="1")
    user.follow_parcels(CHANGED_ID, version="2")

    publish_plan("3")

    assert deliver_alerts() == []


def test_device_that_stays_on_an_old_plan_is_alerted_once(follower, publish_plan, deliver_alerts):
    publish_plan("2")
    follower.follow_parcels(CHANGED_ID, version="1")

    publish_plan("3")

    assert deliver_alerts() == [(CHANGED_ID, "2")]


def test_version_bundled_before_its_publication_does_not_alert(
    follower, publish_plan, deliver_alerts
):
    follower.follow_parcels(CHANGED_ID, version="2")

    publish_plan("2")

    assert deliver_alerts() == []


def test_follow_from_before_the_first_publication_alerts_at_the_first_change(
    user, publish_plan, deliver_alerts
):
    user.register_push_token()
    user.follow_parcels(CHANGED_ID, version="0")

    publish_plan("1")
    publish_plan("2")

    assert deliver_alerts() == [(CHANGED_ID, "2")]


def test_each_device_gets_one_alert_in_its_language(
    api, follower, publish_plan, run_dispatch, push_service
):
    follower.delete("/push-token")
    expected_titles = [
        (
            api.sign_in().register_push_token(language, language),
            translate_message(language, "push_changed_title"),
        )
        for language in Language
    ]

    publish_plan("2")
    run_dispatch()

    assert sorted((item.to, item.title) for item in push_service.messages) == sorted(
        expected_titles
    )


def test_language_change_applies_to_a_queued_alert(
    follower, publish_plan, run_dispatch, push_service
):
    publish_plan("2")

    follower.register_push_token(language="tr")
    run_dispatch()

    assert push_service.messages[0].body.startswith("Baklalı 142/7 parselinin imar durumu")


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("DELETE", f"/follows?oldParcelId={CHANGED_ID}"),
        ("DELETE", "/push-token"),
        ("POST", "/auth/sign-out"),
        ("DELETE", "/account"),
    ],
)
def test_opting_out_cancels_a_queued_alert(follower, publish_plan, deliver_alerts, method, path):
    publish_plan("2")

    follower.send_request(method, path).raise_for_status()

    assert deliver_alerts() == []


def test_phone_signed_in_to_another_account_gets_no_alert_of_the_first(
    follower, other_user, publish_plan, deliver_alerts
):
    other_user.register_push_token()

    publish_plan("2")

    assert deliver_alerts() == []


def test_only_the_alerted_device_is_told_to_skip_its_local_notification(
    api, follower, publish_plan
):
    device_without_token = api.sign_in()

    publish_plan("2")

    assert get_pushed_versions(follower) == {CHANGED_ID: ["2"], UNCHANGED_ID: []}
    assert get_pushed_versions(device_without_token) == {CHANGED_ID: [], UNCHANGED_ID: []}
