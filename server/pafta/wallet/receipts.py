from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime

from pafta.wallet.schemas import ProductId


@dataclass(frozen=True)
class VerifiedPurchase:
    """What the store confirms about a receipt. period_end is None for a credit pack."""

    transaction_id: str
    product_id: ProductId
    purchased_at: datetime
    period_end: datetime | None


# Returns None for a receipt that the store does not confirm.
ReceiptVerifier = Callable[[str], VerifiedPurchase | None]


def reject_receipt(receipt: str) -> None:
    """The verifier until store billing is connected: it confirms nothing."""
