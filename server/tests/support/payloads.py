import json
from uuid import uuid4

from pafta.listings.models import Listing

JANUARY = "2027-01-10T12:00:00Z"
FEBRUARY = "2027-02-10T12:00:00Z"
MARCH = "2027-03-10T12:00:00Z"


def make_charge(source="credit", **fields):
    return {"id": str(uuid4()), "kind": "charge", "source": source, "at": JANUARY, **fields}


def make_purchase(product_id="credits_5", period_end=None, purchased_at=JANUARY, **fields):
    receipt = {
        "fake": True,
        "transactionId": str(uuid4()),
        "productId": product_id,
        "purchasedAt": purchased_at,
        "periodEnd": period_end,
    }
    return {
        "id": receipt["transactionId"],
        "kind": "purchase",
        "productId": product_id,
        "receipt": json.dumps(receipt),
        "at": purchased_at,
        **fields,
    }


def make_request(**fields):
    return {
        "id": str(uuid4()),
        "purpose": "invest",
        "budgetMinTry": 1_500_000,
        "budgetMaxTry": 3_000_000_000,
        "sizeMinM2": 500,
        "sizeMaxM2": 2000,
        "timing": "within_3_months",
        "name": "Test Buyer",
        "phone": "+905321234567",
        **fields,
    }


def insert_listing(session, **fields):
    defaults = {
        "neighbourhood_id": "baklali",
        "zoning_type_id": "residential",
        "area_m2": 1000,
        "price_try": 9_000_000,
        "description": "Level land",
    }
    listing = Listing(**defaults | fields)
    session.add(listing)
    session.commit()
    return listing.id
