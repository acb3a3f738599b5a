"""Loads and cross-checks all the sources of a plan."""

from concurrent.futures import Executor
from dataclasses import dataclass
from pathlib import Path

from pafta.plan_builder import records
from pafta.plan_builder.allocations import Allocation, load_allocations
from pafta.plan_builder.control_points import check_control_points
from pafta.plan_builder.geometry import (
    LINE_DIMENSION,
    POINT_DIMENSION,
    POLYGON_DIMENSION,
    Projection,
)
from pafta.plan_builder.layer import Layer
from pafta.plan_builder.layer_reader import LayerReader
from pafta.plan_builder.manifest import Manifest, load_manifest
from pafta.plan_builder.neighbourhoods import load_neighbourhood_names
from pafta.plan_builder.overlay import Overlay, compute_overlay
from pafta.plan_builder.parcels import load_new_parcels, load_old_parcels
from pafta.plan_builder.problems import Location, ProblemLog
from pafta.plan_builder.register_check import RegisterResult, check_register
from pafta.plan_builder.surroundings import load_bridges, load_canal, load_features, split_parts
from pafta.plan_builder.zoning_types import load_legend

OFFICIAL_PLAN_LAYERS = (
    "cadastral_register",
    "plan_areas",
    "roads",
    "canal",
    "bridges",
    "facilities",
)


@dataclass(frozen=True)
class Plan:
    """A layer that the manifest omits is empty."""

    manifest: Manifest
    projection: Projection
    zoning_types: dict[str, records.ZoningTypeRecord]
    neighbourhood_names: dict[str, dict[str, str]]
    old_parcels: Layer[records.OldParcelRecord]
    new_parcels: Layer[records.NewParcelRecord]
    allocations: list[Allocation]
    register: RegisterResult
    plan_areas: Layer[records.PlanAreaRecord]
    roads: Layer[records.RoadRecord]
    canal: Layer[records.Record]  # the water, then its centre line
    bridges: Layer[records.BridgeRecord]
    facilities: Layer[records.FacilityRecord]
    buildings: Layer[records.BuildingRecord]
    overlay: Overlay


def load_plan(manifest_path: Path, log: ProblemLog, executor: Executor) -> Plan:
    """Return the valid features of every layer, and log the errors of the others."""
    manifest = load_manifest(manifest_path)
    reader = LayerReader(manifest, manifest_path, log)
    for layer_name in OFFICIAL_PLAN_LAYERS:
        if not manifest.is_sample and getattr(manifest, layer_name) is None:
            log.add_error(
                Location(manifest_path.name), f"[{layer_name}] is required when is_sample = false"
            )

    legend = load_legend(reader)
    old_parcels = load_old_parcels(reader)
    new_parcels = load_new_parcels(reader, legend)
    check_control_points(reader, "old_parcels", old_parcels)
    check_control_points(reader, "new_parcels", new_parcels)

    canal = load_canal(reader)
    plan_areas = load_features(
        reader, manifest.plan_areas, records.PlanAreaRecord, POLYGON_DIMENSION
    )
    # Shapely releases the GIL, so the overlay runs while the other layers are parsed.
    overlay = executor.submit(
        compute_overlay,
        old_parcels.metric_geometries,
        new_parcels.metric_geometries,
        plan_areas.metric_geometries,
        canal.metric_geometries[:1],
    )

    register = check_register(reader, old_parcels)
    for index, area_m2 in register.areas_by_old_index.items():
        if old_parcels.records[index].area_m2 is None:
            old_parcels.records[index].area_m2 = (area_m2,)

    allocations = load_allocations(reader, old_parcels, new_parcels)
    for allocation in allocations:
        new_parcels.records[allocation.new_index].article18 = True

    used_ids = {record.zoning_type for record in new_parcels.records}
    return Plan(
        manifest=manifest,
        projection=reader.projection,
        zoning_types={
            zoning_type_id: zoning_type
            for zoning_type_id, zoning_type in sorted(legend.zoning_types.items())
            if manifest.zoning_types or zoning_type_id in used_ids
        },
        neighbourhood_names=load_neighbourhood_names(reader, old_parcels, new_parcels),
        old_parcels=old_parcels,
        new_parcels=new_parcels,
        allocations=allocations,
        register=register,
        plan_areas=plan_areas,
        roads=split_parts(
            load_features(reader, manifest.roads, records.RoadRecord, LINE_DIMENSION)
        ),
        canal=canal,
        bridges=load_bridges(reader, canal),
        facilities=split_parts(
            load_features(reader, manifest.facilities, records.FacilityRecord, POINT_DIMENSION)
        ),
        buildings=split_parts(
            load_features(reader, manifest.buildings, records.BuildingRecord, POLYGON_DIMENSION)
        ),
        overlay=overlay.result(),
    )
