"""Writes plan areas, the canal, bridges, roads, facilities and buildings."""

import sqlite3

from pafta.plan_builder.geometry import find_containing_indices
from pafta.plan_builder.layer import Layer, RecordT
from pafta.plan_builder.plan import Plan
from pafta.plan_builder.sql import (
    Columns,
    insert_cells,
    insert_columns,
    insert_rows,
    serialize_names,
)

DEFAULT_STOREY_HEIGHT_M = 3.0


def write_surroundings(connection: sqlite3.Connection, plan: Plan) -> None:
    insert_columns(connection, "plan_areas", _make_plan_area_columns(plan))
    insert_columns(connection, "bridges", _make_bridge_columns(plan))
    insert_columns(connection, "facilities", _make_facility_columns(plan))
    insert_columns(connection, "roads", _make_road_columns(plan))
    insert_cells(connection, "road_cells", plan.roads.geometries)
    insert_columns(connection, "buildings", _make_building_columns(plan))
    insert_cells(connection, "building_cells", plan.buildings.geometries)
    if plan.canal:
        water, center_line = plan.canal.geojson
        insert_rows(connection, "canal", [("water", water), ("center_line", center_line)])


def _make_plan_area_columns(plan: Plan) -> Columns:
    layer = plan.plan_areas
    return {
        "name": [record.name for record in layer.records],
        "label_longitude": [longitude for longitude, _ in layer.label_coordinates],
        "label_latitude": [latitude for _, latitude in layer.label_coordinates],
        "geometry": layer.geojson,
    }


def _make_bridge_columns(plan: Plan) -> Columns:
    records = plan.bridges.records
    return {
        "names": [serialize_names(record.names) for record in records],
        "style": [record.style for record in records],
        "width_m": [record.width_m for record in records],
        "has_railway": [record.has_railway for record in records],
        "geometry": plan.bridges.geojson,
    }


def _make_facility_columns(plan: Plan) -> Columns:
    layer = plan.facilities
    return {
        "kind": [record.kind for record in layer.records],
        "names": [serialize_names(record.names) for record in layer.records],
        "height_m": [record.height_m or None for record in layer.records],
        "new_row_id": _find_new_row_ids(plan, layer),
        "longitude": [longitude for longitude, _ in layer.label_coordinates],
        "latitude": [latitude for _, latitude in layer.label_coordinates],
    }


def _make_road_columns(plan: Plan) -> Columns:
    return {
        "road_class": [record.road_class for record in plan.roads.records],
        "width_m": [record.width_m for record in plan.roads.records],
        "geometry": plan.roads.geojson,
    }


def _make_building_columns(plan: Plan) -> Columns:
    records = plan.buildings.records
    return {
        "new_row_id": _find_new_row_ids(plan, plan.buildings),
        "storey_count": [record.storey_count for record in records],
        "height_m": [
            record.height_m or record.storey_count * DEFAULT_STOREY_HEIGHT_M for record in records
        ],
        "geometry": plan.buildings.geojson,
    }


def _find_new_row_ids(plan: Plan, layer: Layer[RecordT]) -> list[int | None]:
    indices = find_containing_indices(layer.metric_label_points, plan.new_parcels.metric_geometries)
    return [None if index is None else index + 1 for index in indices]
