"""Writes the plan's metadata, neighbourhoods and zoning types."""

import sqlite3
from collections import defaultdict

import numpy as np
import shapely

from pafta.plan_builder.geometry import COORDINATE_DECIMALS
from pafta.plan_builder.layer import Layer
from pafta.plan_builder.plan import Plan
from pafta.plan_builder.records import ParcelT
from pafta.plan_builder.sql import CELL_SIZE_DEGREES, insert_rows, serialize_names
from pafta.plan_package.identifiers import NO_BLOCK, compute_checksum, make_neighbourhood_id


def write_metadata(connection: sqlite3.Connection, plan: Plan) -> None:
    """Write the three tables. The checksum is read from old_parcels, so write those first."""
    insert_rows(connection, "plan_meta", [_make_plan_row(connection, plan)])
    insert_rows(connection, "neighbourhoods", _make_neighbourhood_rows(plan))
    insert_rows(
        connection,
        "zoning_types",
        [
            (record.id, record.legend_color, record.category, serialize_names(record.names))
            for record in plan.zoning_types.values()
        ],
    )


def _make_plan_row(connection: sqlite3.Connection, plan: Plan) -> tuple[object, ...]:
    manifest = plan.manifest
    layers = (plan.old_parcels, plan.new_parcels, plan.plan_areas)
    bounds = shapely.total_bounds(np.concatenate([layer.geometries for layer in layers]))
    return (
        manifest.name,
        manifest.district or manifest.name,
        manifest.version,
        manifest.published_at.isoformat(),
        manifest.legal_status,
        manifest.is_sample,
        plan.register.status,
        compute_checksum(dict(connection.execute("SELECT id, content_hash FROM old_parcels"))),
        manifest.attribution,
        CELL_SIZE_DEGREES,
        *bounds.tolist(),
        *_find_plan_center(plan),
    )


def _find_plan_center(plan: Plan) -> list[float]:
    if not plan.bridges:
        return _find_central_point(plan.old_parcels.label_coordinates)
    middle_bridge = plan.bridges.geometries[len(plan.bridges) // 2]
    midpoint = middle_bridge.interpolate(0.5, normalized=True)
    return [round(midpoint.x, COORDINATE_DECIMALS), round(midpoint.y, COORDINATE_DECIMALS)]


def _make_neighbourhood_rows(plan: Plan) -> list[tuple[object, ...]]:
    """Locate each neighbourhood by its old parcels, or by its new parcels if it has no old ones."""
    blockless_ids = {
        record.number.neighbourhood_id
        for record in plan.old_parcels.records
        if record.block == NO_BLOCK
    }
    positions = _locate_neighbourhoods(plan.new_parcels) | _locate_neighbourhoods(plan.old_parcels)
    return [
        (key, serialize_names(names), key in blockless_ids, *positions[key])
        for key, names in plan.neighbourhood_names.items()
    ]


def _locate_neighbourhoods(layer: Layer[ParcelT]) -> dict[str, list[float]]:
    """Return the label point followed by the bounds, for each neighbourhood id."""
    indices_by_id: dict[str, list[int]] = defaultdict(list)
    for index, record in enumerate(layer.records):
        indices_by_id[make_neighbourhood_id(record.neighbourhood or "")].append(index)
    positions = {}
    for neighbourhood_id, indices in indices_by_id.items():
        label = _find_central_point([layer.label_coordinates[index] for index in indices])
        positions[neighbourhood_id] = (
            label + shapely.total_bounds(layer.geometries[indices]).tolist()
        )
    return positions


def _find_central_point(coordinates: list[list[float]]) -> list[float]:
    """Return the point nearest to the mean of `coordinates`."""
    points = np.array(coordinates)
    return coordinates[np.linalg.norm(points - points.mean(axis=0), axis=1).argmin()]
