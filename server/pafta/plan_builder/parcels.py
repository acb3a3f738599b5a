"""Loads old and new parcels: unique, with resolved areas, in an order that ignores the source's."""

from pafta.plan_builder.duplicates import (
    MAX_AREA_FACTOR,
    contradicts_stated_area,
    find_unique_indices,
)
from pafta.plan_builder.geometry import POLYGON_DIMENSION
from pafta.plan_builder.layer import Layer
from pafta.plan_builder.layer_reader import LayerReader
from pafta.plan_builder.problems import ProblemLog
from pafta.plan_builder.records import NewParcelRecord, OldParcelRecord, ParcelNumber, ParcelT
from pafta.plan_builder.values import resolve_area
from pafta.plan_builder.zoning_types import Legend


def load_old_parcels(reader: LayerReader) -> Layer[OldParcelRecord]:
    layer = reader.read_layer(reader.manifest.old_parcels, OldParcelRecord, (POLYGON_DIMENSION,))
    _resolve_areas(layer, reader.log)
    indices = find_unique_indices(layer, reader.log)
    return layer.select(sorted(indices, key=lambda index: layer.records[index].number))


def load_new_parcels(reader: LayerReader, legend: Legend) -> Layer[NewParcelRecord]:
    layer = reader.read_layer(reader.manifest.new_parcels, NewParcelRecord, (POLYGON_DIMENSION,))
    for record, location in zip(layer.records, layer.locations, strict=True):
        if record.zoning_type in legend.zoning_types:
            continue
        if zoning_type_id := legend.find_id(record.zoning_type):
            record.zoning_type = zoning_type_id
        elif legend.zoning_types:
            reader.log.add_error(
                location, f"zoning_type = {record.zoning_type!r} is missing from {legend.name}"
            )
    _resolve_areas(layer, reader.log)
    indices = find_unique_indices(layer, reader.log)

    def make_sort_key(index: int) -> tuple[tuple[str | int, ...], bytes]:
        number = layer.records[index].number
        return (number, b"") if number else ((), layer.geometries[index].wkb)

    return layer.select(sorted(indices, key=make_sort_key))


def index_by_number(layer: Layer[ParcelT]) -> dict[ParcelNumber, int]:
    numbers = (record.number for record in layer.records)
    return {number: index for index, number in enumerate(numbers) if number}


def list_areas(layer: Layer[ParcelT]) -> list[float]:
    """Return each parcel's stated area in m², or else the area of its polygon."""
    return [
        record.stated_area_m2 or round(polygon_area, 2)
        for record, polygon_area in zip(layer.records, layer.areas_m2, strict=True)
    ]


def _resolve_areas(layer: Layer[ParcelT], log: ProblemLog) -> None:
    for index, record in enumerate(layer.records):
        location, polygon_area = layer.locations[index], layer.areas_m2[index]
        if record.area_m2 is None:
            continue
        try:
            area = resolve_area(record.area_m2, polygon_area, MAX_AREA_FACTOR)
        except ValueError as error:
            log.add_error(location, str(error))
            record.area_m2 = None
            continue
        if len(record.area_m2) > 1:
            record.area_m2 = (area,)
        if contradicts_stated_area(layer, index):
            log.add_warning(location, f"area_m2 = {area} but the polygon has {polygon_area:.0f} m²")
