"""Per-parcel hashes, which decide who receives a zoning-change alert."""

import hashlib

from pafta.plan_builder.overlay import Overlay
from pafta.plan_builder.plan import Plan
from pafta.plan_package.identifiers import make_neighbourhood_id

HASH_LENGTH = 16


def compute_content_hashes(plan: Plan, overlay: Overlay) -> list[str]:
    """Hash each old parcel's overlapping and allocated new parcels, and its allocated areas.

    Row ids, feature order, ring start, spellings, colours and translations have no effect.
    Changing what is hashed alerts every follower at the next publication.
    """
    new_parcel_hashes = [
        _hash_text(
            make_neighbourhood_id(record.neighbourhood or "")
            + record.model_dump_json(exclude={"neighbourhood"}, exclude_defaults=True)
            + geometry
        )
        for record, geometry in zip(plan.new_parcels.records, plan.new_parcels.geojson, strict=True)
    ]
    entries: list[list[str]] = [[] for _ in plan.old_parcels.records]
    for old_index, new_index, _ in overlay.overlaps:
        entries[old_index].append(f"overlap {new_parcel_hashes[new_index]}")
    for old_index, new_index, area_m2 in plan.allocations:
        entries[old_index].append(f"allocation {new_parcel_hashes[new_index]} {area_m2:.2f}")
    return [_hash_text("\n".join(sorted(parcel_entries))) for parcel_entries in entries]


def _hash_text(text: str) -> str:
    return hashlib.sha256(text.encode()).hexdigest()[:HASH_LENGTH]
