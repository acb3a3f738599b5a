"""Reduces the features that share a parcel number to one."""

from collections import defaultdict
from collections.abc import Hashable

from pafta.plan_builder.layer import Layer
from pafta.plan_builder.problems import ProblemLog
from pafta.plan_builder.records import ParcelT

MAX_AREA_FACTOR = 2
# A nearer polygon may be another part or version of the parcel, so it is never dropped.
MAX_PART_DISTANCE_M = 10_000


def find_unique_indices(layer: Layer[ParcelT], log: ProblemLog) -> list[int]:
    """Return one index for each parcel number, and for each polygon without a number."""
    groups: dict[Hashable, list[int]] = defaultdict(list)
    for index, record in enumerate(layer.records):
        groups[record.number or layer.geometries[index].wkb].append(index)
    return [
        indices[0] if len(indices) == 1 else _merge_duplicates(layer, indices, log)
        for indices in groups.values()
    ]


def _merge_duplicates(layer: Layer[ParcelT], indices: list[int], log: ProblemLog) -> int:
    """Return the index to keep. Log each of the others as a repair or an error."""
    kept, *others = sorted(indices, key=lambda index: contradicts_stated_area(layer, index))
    subject = f"parcel {layer.records[kept].number or 'without a number'}"
    kept_location = layer.locations[kept]
    for index in others:
        location = layer.locations[index]
        different_fields = _list_different_fields(layer.records[kept], layer.records[index])
        is_same_polygon = layer.geometries[index] == layer.geometries[kept]
        if is_same_polygon and not different_fields:
            log.add_repair(location, f"dropped {subject}, a duplicate of {kept_location}")
        elif not different_fields and _is_foreign_polygon(layer, index, kept):
            log.add_repair(
                location,
                f"dropped a different polygon of {subject}: it has {layer.areas_m2[index]:.0f} m² "
                f"and lies far from {kept_location}, which matches the stated area",
            )
        else:
            differences = ", ".join(different_fields if is_same_polygon else ["polygon"])
            log.add_error(location, f"{subject} has a different {differences} in {kept_location}")
    return kept


def _list_different_fields(first: ParcelT, second: ParcelT) -> list[str]:
    """Compare all fields but the neighbourhood, whose spelling may differ."""
    names = [name for name in type(first).model_fields if name != "neighbourhood"]
    return [name for name in names if getattr(first, name) != getattr(second, name)]


def contradicts_stated_area(layer: Layer[ParcelT], index: int) -> bool:
    stated_area = layer.records[index].stated_area_m2
    if stated_area is None:
        return False
    return not 1 / MAX_AREA_FACTOR <= stated_area / layer.areas_m2[index] <= MAX_AREA_FACTOR


def _is_foreign_polygon(layer: Layer[ParcelT], index: int, kept: int) -> bool:
    """Tell whether `index` is a download that was saved with another parcel's polygon."""
    distance_m: float = layer.metric_geometries[index].distance(layer.metric_geometries[kept])
    return (
        contradicts_stated_area(layer, index)
        and not contradicts_stated_area(layer, kept)
        and distance_m > MAX_PART_DISTANCE_M
    )
