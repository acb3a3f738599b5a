"""The Article 18 distribution table: which new parcels each old parcel's owners received."""

import math
from collections import defaultdict
from typing import NamedTuple

from pafta.plan_builder.layer import Layer
from pafta.plan_builder.layer_reader import LayerReader
from pafta.plan_builder.parcels import index_by_number, list_areas
from pafta.plan_builder.problems import Location, ProblemLog
from pafta.plan_builder.records import AllocationRecord, NewParcelRecord, OldParcelRecord, ParcelT
from pafta.plan_builder.values import resolve_area

# An allocation can be a small share of a parcel, so its area is only loosely predictable.
MAX_AREA_FACTOR = 20
ROUNDING_TOLERANCE_M2 = 1


class Allocation(NamedTuple):
    old_index: int
    new_index: int
    area_m2: float


def load_allocations(
    reader: LayerReader, old_parcels: Layer[OldParcelRecord], new_parcels: Layer[NewParcelRecord]
) -> list[Allocation]:
    """Return one allocation for each pair of parcels. The rows of co-owners are summed."""
    layer = reader.read_layer(reader.manifest.allocations, AllocationRecord)
    if not (layer and old_parcels and new_parcels):
        return []
    old_indices, new_indices = index_by_number(old_parcels), index_by_number(new_parcels)
    old_areas, new_areas = list_areas(old_parcels), list_areas(new_parcels)
    rows: list[tuple[Location, Allocation]] = []
    for record, location in zip(layer.records, layer.locations, strict=True):
        old_index = old_indices.get(record.old_number)
        new_index = new_indices.get(record.new_number)
        if old_index is None:
            reader.log.add_error(location, f"unknown or invalid old parcel {record.old_number}")
        if new_index is None:
            reader.log.add_error(location, f"unknown or invalid new parcel {record.new_number}")
        if old_index is None or new_index is None:
            continue
        reference_m2 = min(old_areas[old_index], new_areas[new_index])
        try:
            area_m2 = resolve_area(record.allocated_area_m2, reference_m2, MAX_AREA_FACTOR)
            rows.append((location, Allocation(old_index, new_index, area_m2)))
        except ValueError as error:
            reader.log.add_error(location, str(error))

    tolerance_ratio = reader.manifest.register_tolerance_ratio
    old_shares = [(location, row.old_index, row.area_m2) for location, row in rows]
    new_shares = [(location, row.new_index, row.area_m2) for location, row in rows]
    _validate_totals("old", old_parcels, old_areas, old_shares, tolerance_ratio, reader.log)
    _validate_totals("new", new_parcels, new_areas, new_shares, tolerance_ratio, reader.log)

    areas_by_pair = defaultdict(list)
    for _, (old_index, new_index, area_m2) in rows:
        areas_by_pair[old_index, new_index].append(area_m2)
    return [
        Allocation(*pair, round(math.fsum(areas), 2))
        for pair, areas in sorted(areas_by_pair.items())
    ]


def _validate_totals(
    side: str,
    parcels: Layer[ParcelT],
    parcel_areas: list[float],
    shares: list[tuple[Location, int, float]],
    polygon_tolerance_ratio: float,
    log: ProblemLog,
) -> None:
    """Log the rows of each parcel whose allocations total more than its area."""
    totals_m2: dict[int, float] = defaultdict(float)
    for _, index, area_m2 in shares:
        totals_m2[index] += area_m2
    for location, index, _ in shares:
        record = parcels.records[index]
        tolerance_ratio = 0 if record.area_m2 else polygon_tolerance_ratio
        if totals_m2[index] > parcel_areas[index] * (1 + tolerance_ratio) + ROUNDING_TOLERANCE_M2:
            log.add_error(
                location,
                f"allocated_area_m2 totals {totals_m2[index]:.2f} for {side} parcel "
                f"{record.number}, more than its area of {parcel_areas[index]:.2f} m²",
            )
