"""Fills a development database with a plan and with invented listings that fit it."""

import random
from datetime import timedelta
from pathlib import Path

from sqlmodel import Session, delete, select

from pafta.clock import get_current_time
from pafta.listings.models import Listing
from pafta.plan_package.reader import PlanPackage, open_package
from pafta.plans.files import compute_sha256, get_package_path, store_package
from pafta.plans.models import Plan
from pafta.plans.publishing import publish_package

LISTING_COUNT = 36
PRICE_PER_M2_BY_CATEGORY = {
    "residential": 9_000,
    "mixed": 13_000,
    "commercial": 17_000,
    "tourism": 15_000,
    "industrial": 7_500,
}
DESCRIPTIONS = (
    "Level land with road frontage. Single title deed, no mortgage or annotation.",
    "Corner plot near the village centre. Electricity and water reach the boundary.",
    "Gently sloping field with an open view, in the same family for three generations.",
    "Fenced and surveyed last spring. The owner will consider payment in instalments.",
    "Ten minutes from the motorway junction. Suitable for a long-term investment.",
    "Quiet position beside a paved lane. All heirs have agreed to the sale.",
)


def create_listings(package: PlanPackage) -> list[Listing]:
    generator = random.Random(1)
    zoning_types = package.read_zoning_types()
    parcel_ids = sorted(package.read_content_hashes())
    generator.shuffle(parcel_ids)
    listings: list[Listing] = []
    for parcel in filter(None, map(package.find_old_parcel, parcel_ids)):
        new_parcels = parcel.allocations or parcel.overlaps
        zoning_type = zoning_types[new_parcels[0].zoning_type] if new_parcels else None
        if zoning_type is None or zoning_type.category not in PRICE_PER_M2_BY_CATEGORY:
            continue
        price_per_m2 = PRICE_PER_M2_BY_CATEGORY[zoning_type.category] * generator.uniform(0.7, 1.3)
        index = len(listings)
        listings.append(
            Listing(
                neighbourhood_id=parcel.neighbourhood_id,
                zoning_type_id=zoning_type.id,
                old_parcel_id=None if index % 4 == 3 else parcel.id,
                area_m2=round(parcel.area_m2),
                price_try=int(round(parcel.area_m2 * price_per_m2, -4)),
                description=f"Sample listing. {generator.choice(DESCRIPTIONS)}",
                published_at=get_current_time() - timedelta(hours=3 + 19 * index),
            )
        )
        if len(listings) == LISTING_COUNT:
            break
    return listings


def seed_database(session: Session, package_path: Path, plan_directory: Path) -> None:
    """Publish the package with its listings, unless it is published already.

    The plans and listings of another package are deleted, or the app would download that plan.
    """
    sha256 = compute_sha256(package_path)
    if session.exec(select(Plan.id).where(Plan.sha256 == sha256)).first():
        if not get_package_path(plan_directory, sha256).exists():
            store_package(package_path, plan_directory, sha256)
        return
    session.exec(delete(Plan))
    session.exec(delete(Listing))
    publish_package(session, package_path, plan_directory, allow_sample=True)
    with open_package(package_path) as package:
        session.add_all(create_listings(package))
