from uuid import UUID

from sqlmodel import Session, func, select

from pafta.database import build_upsert
from pafta.wallet.models import Charge, ChargeSource, Purchase, SubscriptionTier, Wallet
from pafta.wallet.receipts import ReceiptVerifier, VerifiedPurchase
from pafta.wallet.schemas import (
    ChargeEntry,
    ProductId,
    PurchaseEntry,
    WalletEntry,
    WalletPublic,
    WalletSyncResponse,
)

CREDITS_BY_PACK = {ProductId.CREDITS_5: 5, ProductId.CREDITS_20: 20, ProductId.CREDITS_40: 40}


def load_wallet(session: Session, account_id: UUID) -> Wallet:
    return session.get(Wallet, account_id) or Wallet(account_id=account_id)


def describe_wallet(session: Session, wallet: Wallet) -> WalletPublic:
    period_used = session.exec(
        select(func.count()).where(
            Charge.account_id == wallet.account_id,
            Charge.source == ChargeSource.SUBSCRIPTION,
            Charge.period_end == wallet.period_end,
        )
    ).one()
    return WalletPublic(
        free_left=wallet.free_left,
        credits=wallet.credits,
        subscription_tier=wallet.subscription_tier,
        period_used=period_used,
        period_end=wallet.period_end,
    )


def apply_charge(session: Session, wallet: Wallet, entry: ChargeEntry) -> None:
    if session.get(Charge, (wallet.account_id, entry.id)):
        return
    session.add(
        Charge(
            account_id=wallet.account_id,
            id=entry.id,
            source=entry.source,
            period_end=entry.period_end,
            charged_at=entry.at,
        )
    )
    if entry.source is ChargeSource.FREE:
        wallet.free_left = max(wallet.free_left - 1, 0)
    elif entry.source is ChargeSource.CREDIT:
        wallet.credits = max(wallet.credits - 1, 0)


def verify_entry(entry: PurchaseEntry, verify_receipt: ReceiptVerifier) -> VerifiedPurchase | None:
    """Return the purchase only if the receipt confirms the entry's id and product."""
    purchase = verify_receipt(entry.receipt)
    if purchase is None:
        return None
    matches_entry = (purchase.transaction_id, purchase.product_id) == (entry.id, entry.product_id)
    is_complete = purchase.product_id in CREDITS_BY_PACK or purchase.period_end is not None
    return purchase if matches_entry and is_complete else None


def grant_product(wallet: Wallet, purchase: VerifiedPurchase) -> None:
    if purchase.product_id in CREDITS_BY_PACK:
        wallet.credits += CREDITS_BY_PACK[purchase.product_id]
        return
    purchased_period = (purchase.period_end, purchase.purchased_at)
    if wallet.period_end is None or purchased_period > (wallet.period_end, wallet.subscribed_at):
        wallet.subscription_tier = SubscriptionTier(purchase.product_id.value)
        wallet.period_end, wallet.subscribed_at = purchased_period


def claim_purchase(session: Session, wallet: Wallet, purchase: VerifiedPurchase) -> bool:
    """Grant the product unless an account has it already. Return whether this account owns it."""
    inserted_row = session.exec(
        build_upsert(session, Purchase)
        .values(transaction_id=purchase.transaction_id, account_id=wallet.account_id)
        .on_conflict_do_nothing()
        .returning(Purchase)
    ).first()
    if inserted_row is not None:
        grant_product(wallet, purchase)
    return session.get_one(Purchase, purchase.transaction_id).account_id == wallet.account_id


def apply_entries(
    session: Session, account_id: UUID, entries: list[WalletEntry], verify_receipt: ReceiptVerifier
) -> WalletSyncResponse:
    """Apply entries in order, up to the first unverified purchase. The account must be locked."""
    wallet = load_wallet(session, account_id)
    session.add(wallet)
    acknowledged_ids: list[str] = []
    foreign_purchase_ids: list[str] = []
    for entry in entries:
        if isinstance(entry, ChargeEntry):
            apply_charge(session, wallet, entry)
            acknowledged_ids.append(entry.id)
            continue
        purchase = verify_entry(entry, verify_receipt)
        if purchase is None:
            break
        is_owner = claim_purchase(session, wallet, purchase)
        (acknowledged_ids if is_owner else foreign_purchase_ids).append(entry.id)
    return WalletSyncResponse(
        wallet=describe_wallet(session, wallet),
        acknowledged_ids=acknowledged_ids,
        foreign_purchase_ids=foreign_purchase_ids,
    )
