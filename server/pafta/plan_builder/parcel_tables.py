"""Writes the parcels, and the tables that link them."""

import sqlite3
from operator import attrgetter

import shapely

from pafta.plan_builder.distances import Distances
from pafta.plan_builder.layer import Layer
from pafta.plan_builder.parcels import list_areas
from pafta.plan_builder.plan import Plan
from pafta.plan_builder.records import ParcelT
from pafta.plan_builder.sql import Columns, insert_cells, insert_columns, insert_rows
from pafta.plan_package.identifiers import make_neighbourhood_id, make_old_parcel_id

_COPIED_NEW_PARCEL_FIELDS = (
    "far",
    "coverage",
    "max_height_m",
    "storey_count",
    "front_setback_m",
    "side_setback_m",
    "article18",
    "plan_note",
)


def write_old_parcels(
    connection: sqlite3.Connection,
    plan: Plan,
    distances: Distances,
    content_hashes: list[str],
) -> None:
    records = plan.old_parcels.records
    numbers = [record.number for record in records]
    columns: Columns = {
        "id": [make_old_parcel_id(*number) for number in numbers],
        "neighbourhood_id": [number.neighbourhood_id for number in numbers],
        "block": [number.block for number in numbers],
        "parcel": [number.parcel for number in numbers],
        "area_source": ["deed" if record.area_m2 else "computed" for record in records],
        "article18": _list_article18_flags(plan),
        "road_ratio": plan.overlay.road_ratios,
        "canal_ratio": plan.overlay.canal_ratios,
        "outside_ratio": plan.overlay.outside_ratios,
        "canal_distance_m": distances.canal_distances_m,
        "content_hash": content_hashes,
        **_make_shape_columns(plan.old_parcels),
    }
    insert_columns(connection, "old_parcels", columns)
    insert_cells(connection, "old_parcel_cells", plan.old_parcels.geometries)


def write_new_parcels(connection: sqlite3.Connection, plan: Plan) -> None:
    records = plan.new_parcels.records
    columns: Columns = {
        "neighbourhood_id": [
            record.neighbourhood and make_neighbourhood_id(record.neighbourhood)
            for record in records
        ],
        "block": [record.block if record.block or record.parcel else None for record in records],
        "parcel": [record.parcel or None for record in records],
        "zoning_type_id": [record.zoning_type for record in records],
        **{name: map(attrgetter(name), records) for name in _COPIED_NEW_PARCEL_FIELDS},
        **_make_shape_columns(plan.new_parcels),
    }
    insert_columns(connection, "new_parcels", columns)
    insert_cells(connection, "new_parcel_cells", plan.new_parcels.geometries)


def write_parcel_links(connection: sqlite3.Connection, plan: Plan, distances: Distances) -> None:
    overlap_rows = ((old + 1, new + 1, ratio) for old, new, ratio in plan.overlay.overlaps)
    allocation_rows = (
        (old + 1, new + 1, area_m2, distance_m)
        for (old, new, area_m2), distance_m in zip(
            plan.allocations, distances.moved_distances_m, strict=True
        )
    )
    facility_rows = (
        (old + 1, facility + 1, distance_m)
        for old, facility, distance_m in distances.nearest_facilities
    )
    insert_rows(connection, "overlaps", overlap_rows)
    insert_rows(connection, "allocations", allocation_rows)
    insert_rows(connection, "nearest_facilities", facility_rows)


def _list_article18_flags(plan: Plan) -> list[bool]:
    """Flag parcels that say so, have allocations, or mainly overlap Article 18 new parcels."""
    allocated_indices = {allocation.old_index for allocation in plan.allocations}
    balances = [0.0] * len(plan.old_parcels)
    for old_index, new_index, ratio in plan.overlay.overlaps:
        balances[old_index] += ratio if plan.new_parcels.records[new_index].article18 else -ratio
    return [
        record.article18 or index in allocated_indices or balances[index] > 0
        for index, record in enumerate(plan.old_parcels.records)
    ]


def _make_shape_columns(layer: Layer[ParcelT]) -> Columns:
    west, south, east, north = shapely.bounds(layer.geometries).T.tolist()
    return {
        "area_m2": list_areas(layer),
        "label_longitude": [longitude for longitude, _ in layer.label_coordinates],
        "label_latitude": [latitude for _, latitude in layer.label_coordinates],
        "west": west,
        "south": south,
        "east": east,
        "north": north,
        "geometry": layer.geojson,
    }
