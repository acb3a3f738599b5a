"""Per-parcel hashes, which decide who receives a zoning-change alert."""

import hashlib

import shapely

from pafta.plan_builder.plan import Plan
from pafta.plan_builder.records import NewParcelRecord
from pafta.plan_package.identifiers import make_neighbourhood_id

HASH_LENGTH = 16


def compute_content_hashes(plan: Plan) -> list[str]:
    """Hash each old parcel's overlapping and allocated new parcels, and its allocated areas.

    Row ids, feature order, ring start, spellings, colours and translations have no effect.
    Changing what is hashed alerts every follower at the next publication.
    """
    shapes = shapely.to_wkb(plan.new_parcels.geometries, byte_order=1)
    new_parcel_hashes = [
        _hash_bytes(_serialize_attributes(record).encode() + shape)
        for record, shape in zip(plan.new_parcels.records, shapes, strict=True)
    ]
    entries: list[list[str]] = [[] for _ in plan.old_parcels.records]
    for old_index, new_index, _ in plan.overlay.overlaps:
        entries[old_index].append(f"overlap {new_parcel_hashes[new_index]}")
    for old_index, new_index, area_m2 in plan.allocations:
        entries[old_index].append(f"allocation {new_parcel_hashes[new_index]} {area_m2:.2f}")
    return [_hash_bytes("\n".join(sorted(lines)).encode()) for lines in entries]


def _serialize_attributes(record: NewParcelRecord) -> str:
    # Without defaults, a field added by a later builder leaves existing hashes unchanged.
    attributes = record.model_dump_json(exclude={"neighbourhood"}, exclude_defaults=True)
    return make_neighbourhood_id(record.neighbourhood or "") + attributes


def _hash_bytes(content: bytes) -> str:
    return hashlib.sha256(content).hexdigest()[:HASH_LENGTH]
