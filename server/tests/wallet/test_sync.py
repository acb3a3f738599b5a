import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from pafta.wallet.receipts import reject_receipt
from tests.support.api import get_invalid_fields, run_concurrently
from tests.support.payloads import FEBRUARY, JANUARY, MARCH, make_charge, make_purchase


def get_credits(user):
    return user.get("/wallet").json()["credits"]


def test_new_account_has_three_free_queries(user):
    assert user.get("/wallet").json() == {
        "freeLeft": 3,
        "credits": 0,
        "subscriptionTier": "none",
        "periodUsed": 0,
        "periodEnd": None,
    }


@pytest.mark.parametrize("count", [5, 20, 40])
def test_pack_adds_its_credits(user, count):
    assert user.sync_wallet(make_purchase(f"credits_{count}"))["wallet"]["credits"] == count


def test_credits_survive_sign_in_on_a_second_device(api, user):
    user.sync_wallet(make_purchase("credits_20"), make_charge())

    assert get_credits(api.sign_in()) == 19


def test_entries_apply_in_order_and_credits_never_fall_below_zero(user):
    result = user.sync_wallet(make_charge(), make_purchase(), make_charge())

    assert result["wallet"]["credits"] == 4


def test_free_charges_stop_at_zero_and_spare_the_credits(user):
    wallet = user.sync_wallet(make_purchase(), *(make_charge("free") for _ in range(4)))["wallet"]

    assert (wallet["freeLeft"], wallet["credits"]) == (0, 5)


def test_replay_is_acknowledged_and_changes_nothing(user):
    entries = [make_purchase(), make_charge()]
    first_result = user.sync_wallet(*entries)

    assert user.sync_wallet(*entries) == first_result
    assert first_result["acknowledgedIds"] == [entry["id"] for entry in entries]


def test_entry_repeated_in_one_sync_applies_once(user):
    purchase, charge = make_purchase(), make_charge()

    assert user.sync_wallet(purchase, purchase, charge, charge)["wallet"]["credits"] == 4


def test_fifty_concurrent_replays_apply_each_entry_once(user):
    entries = [make_purchase("credits_20"), make_charge(), make_charge()]

    results = run_concurrently(lambda _: user.sync_wallet(*entries), 50)

    assert {result["wallet"]["credits"] for result in results} == {18}


def test_fifty_concurrent_distinct_charges_all_apply(user):
    user.sync_wallet(make_purchase("credits_40"), make_purchase("credits_20"))

    run_concurrently(lambda _: user.sync_wallet(make_charge()), 50)

    assert get_credits(user) == 10


def test_purchase_claimed_concurrently_counts_for_one_account(user, other_user):
    purchase, users = make_purchase(), (user, other_user)

    run_concurrently(lambda index: users[index % 2].sync_wallet(purchase), 20)

    assert sorted(map(get_credits, users)) == [0, 5]


def test_foreign_purchase_is_reported_and_does_not_block_the_queue(user, other_user):
    purchase, charge = make_purchase(), make_charge("free")
    other_user.sync_wallet(purchase)

    result = user.sync_wallet(purchase, charge)

    assert result["foreignPurchaseIds"] == [purchase["id"]]
    assert result["acknowledgedIds"] == [charge["id"]]
    assert result["wallet"]["credits"] == 0


def test_purchase_of_a_deleted_account_cannot_be_replayed(api, user):
    purchase = make_purchase()
    user.sync_wallet(purchase)
    user.delete("/account")

    assert api.sign_in().sync_wallet(purchase)["wallet"]["credits"] == 0


def test_charge_id_of_another_account_is_still_charged(user, other_user):
    charge = make_charge("free")
    other_user.sync_wallet(charge)

    assert user.sync_wallet(charge)["wallet"]["freeLeft"] == 2


@pytest.mark.parametrize(
    "purchase",
    [
        make_purchase(receipt="not a receipt"),
        make_purchase(id="another-transaction"),
        make_purchase(productId="credits_40"),
        make_purchase("vip", period_end=None),
    ],
    ids=["unreadable", "other id", "other product", "subscription without a period"],
)
def test_sync_stops_at_an_unverified_purchase(user, purchase):
    charge = make_charge("free")

    result = user.sync_wallet(charge, purchase, make_purchase())

    assert result["acknowledgedIds"] == [charge["id"]]
    assert (result["wallet"]["credits"], result["wallet"]["subscriptionTier"]) == (0, "none")


def test_production_verifier_accepts_no_fake_receipt(start_api):
    user = start_api(verify_receipt=reject_receipt).sign_in()

    assert user.sync_wallet(make_purchase())["acknowledgedIds"] == []


def test_balance_sent_by_a_client_is_ignored(user):
    user.put("/wallet", json={"entries": [], "credits": 99, "subscriptionTier": "vip"})

    assert get_credits(user) == 0


@pytest.mark.parametrize("step", [1, -1])
def test_later_period_end_wins_in_either_order(user, step):
    purchases = [make_purchase("vip", FEBRUARY), make_purchase("starter", MARCH)]

    wallet = user.sync_wallet(*purchases[::step])["wallet"]

    assert (wallet["subscriptionTier"], wallet["periodEnd"]) == ("starter", MARCH)


@pytest.mark.parametrize("step", [1, -1])
def test_later_purchase_wins_for_the_same_period_end(user, step):
    purchases = [make_purchase("starter", MARCH, JANUARY), make_purchase("vip", MARCH, FEBRUARY)]

    assert user.sync_wallet(*purchases[::step])["wallet"]["subscriptionTier"] == "vip"


def test_period_used_counts_only_the_current_periods_charges(user):
    result = user.sync_wallet(
        make_purchase("starter", FEBRUARY),
        make_charge("subscription", periodEnd=FEBRUARY),
        make_charge("subscription", periodEnd="2027-03-10T15:00:00.000+03:00"),
        make_purchase("starter", MARCH),
        make_charge("subscription", periodEnd=MARCH),
    )

    assert result["wallet"]["periodUsed"] == 2


@pytest.mark.parametrize(
    ("entries", "expected_field"),
    [
        ([make_charge("subscription")], "entries.0.charge"),
        ([make_charge(at="2027-01-10T12:00:00")], "entries.0.charge.at"),
        ([make_charge(at="0001-01-01T00:00:00+03:00")], "entries.0.charge.at"),
        ([make_charge(id="a\x00")], "entries.0.charge.id"),
        ([make_purchase(productId="credits_1000")], "entries.0.purchase.productId"),
        ([make_charge()] * 201, "entries"),
    ],
)
def test_invalid_entry_is_named(user, entries, expected_field):
    assert get_invalid_fields(user.put("/wallet", json={"entries": entries})) == [expected_field]


@settings(
    max_examples=20,
    deadline=None,
    derandomize=True,
    suppress_health_check=[HealthCheck.function_scoped_fixture],
)
@given(
    syncs=st.lists(
        st.tuples(st.integers(0, 1), st.lists(st.integers(0, 10), max_size=8)), max_size=6
    )
)
def test_only_a_new_verified_purchase_raises_the_credits_of_two_devices(api, syncs):
    devices = [api.sign_in(), api.sign_in()]
    unverified_purchase = make_purchase("credits_40", receipt="{}")
    pool = [unverified_purchase, make_purchase(), make_purchase()]
    pool += [make_charge() for _ in range(8)]
    expected_credits, applied_ids = 0, set()

    for device_index, entry_indexes in syncs:
        entries = [pool[index] for index in entry_indexes]
        for entry in entries:
            if entry is unverified_purchase:
                break
            if entry["id"] not in applied_ids:
                applied_ids.add(entry["id"])
                change = 5 if entry["kind"] == "purchase" else -1
                expected_credits = max(expected_credits + change, 0)

        assert devices[device_index].sync_wallet(*entries)["wallet"]["credits"] == expected_credits
    devices[0].delete("/account")
