"""Verifies the receipts of the app's fake billing."""

from typing import Literal

from pydantic import ValidationError

from pafta.schemas import ApiModel
from pafta.wallet.receipts import VerifiedPurchase
from pafta.wallet.schemas import ProductId, Timestamp


class FakeReceipt(ApiModel):
    fake: Literal[True]
    transaction_id: str
    product_id: ProductId
    purchased_at: Timestamp
    period_end: Timestamp | None


def verify_fake_receipt(receipt: str) -> VerifiedPurchase | None:
    try:
        fields = FakeReceipt.model_validate_json(receipt)
    except ValidationError:
        return None
    return VerifiedPurchase(
        fields.transaction_id, fields.product_id, fields.purchased_at, fields.period_end
    )
