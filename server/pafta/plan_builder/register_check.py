"""Compares the old parcels with the cadastral register extract."""

from dataclasses import dataclass

from pafta.plan_builder.layer import Layer
from pafta.plan_builder.layer_reader import LayerReader
from pafta.plan_builder.parcels import index_by_number
from pafta.plan_builder.problems import Problem
from pafta.plan_builder.records import OldParcelRecord, RegisterRecord
from pafta.plan_builder.values import resolve_area
from pafta.plan_package.models import RegisterCheck


@dataclass(frozen=True)
class RegisterResult:
    status: RegisterCheck
    differences: list[Problem]
    areas_by_old_index: dict[int, float]


def check_register(reader: LayerReader, old_parcels: Layer[OldParcelRecord]) -> RegisterResult:
    """Find parcels missing on either side, and areas that differ by more than the tolerance."""
    register = reader.read_layer(reader.manifest.cadastral_register, RegisterRecord)
    if not (register and old_parcels):
        return RegisterResult("not_run", [], {})
    old_indices = index_by_number(old_parcels)
    areas: dict[int, float] = {}
    differences = []
    for record, location in zip(register.records, register.locations, strict=True):
        number = record.number
        index = old_indices.get(number)
        if index is None:
            differences.append(Problem(location, f"parcel {number} is missing from old_parcels"))
            continue
        try:
            area = resolve_area(record.area_m2, old_parcels.areas_m2[index])
        except ValueError as error:
            reader.log.add_error(location, str(error))
            continue
        if areas.setdefault(index, area) != area:
            reader.log.add_error(
                location, f"parcel {number} is listed with both {areas[index]} and {area} m²"
            )
        compared_areas = {
            "polygon": old_parcels.areas_m2[index],
            "area_m2": old_parcels.records[index].stated_area_m2 or area,
        }
        differences += [
            Problem(location, f"parcel {number} has {area} m², but its {name} has {other:.2f} m²")
            for name, other in compared_areas.items()
            if abs(other - area) > area * reader.manifest.register_tolerance_ratio
        ]
    differences += [
        Problem(old_parcels.locations[index], f"parcel {number} is missing from the register")
        for number, index in old_indices.items()
        if index not in areas
    ]
    return RegisterResult("failed" if differences else "passed", differences, areas)
