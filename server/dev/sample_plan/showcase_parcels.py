"""Gives each showcase parcel its geometry and its allocations."""

import shapely
from shapely import affinity
from shapely.geometry.base import BaseGeometry
from shapely.ops import substring

from dev.sample_plan import canal
from dev.sample_plan.allocations import compute_entitlement
from dev.sample_plan.geometry import fit_rectangle, get_polygons, slice_polygon
from dev.sample_plan.grid import BOULEVARD_OFFSET_M, CILINGIR_STATION
from dev.sample_plan.model import Allocation, NewParcel, OldParcel
from dev.sample_plan.neighbourhoods import CENTERS
from dev.sample_plan.showcase import Showcase
from dev.sample_plan.showcase_editor import ShowcaseEditor
from dev.sample_plan.zoning_types import Zoning


def mark_showcase_parcels(editor: ShowcaseEditor, outline: BaseGeometry) -> None:
    """Mark every showcase parcel but the relocated one."""

    def is_zoned(geometry: BaseGeometry, zoning: Zoning) -> bool:
        zonings = {parcel.zoning for parcel in editor.find_overlaps(geometry)}
        return zonings == {zoning} and geometry.area > 2000 and outline.contains(geometry)

    def is_housing(geometry: BaseGeometry) -> bool:
        return is_zoned(geometry, Zoning.RESIDENTIAL)

    def fits_in(geometry: BaseGeometry, parcel_count: int) -> bool:
        """Whether each of the parcel_count largest overlaps has room for its share."""
        areas = [parcel.area_m2 for parcel in editor.find_overlaps(geometry)[:parcel_count]]
        min_area = geometry.area * (0.6 if parcel_count == 1 else 0.35)
        return is_housing(geometry) and len(areas) == parcel_count and min(areas) > min_area

    insert_residential_parcel(editor)
    insert_road_parcel(editor)
    insert_park_parcel(editor)
    insert_wide_parcel(editor)
    editor.select(Showcase.IN_PLACE, lambda geometry: fits_in(geometry, 1))
    editor.select(Showcase.TWO_ALLOCATIONS, lambda geometry: fits_in(geometry, 2))
    editor.select(Showcase.UNALLOCATED, is_housing)
    editor.select(Showcase.LOGISTICS, lambda geometry: is_zoned(geometry, Zoning.LOGISTICS))
    editor.select(Showcase.REMOVED, lambda geometry: is_zoned(geometry, Zoning.LOGISTICS))
    editor.select(Showcase.CANAL, canal.WATER.contains, canal.create_point(CILINGIR_STATION, 0))
    editor.select(
        Showcase.PARTLY_OUTSIDE, lambda geometry: is_partly_outside(editor, geometry, outline)
    )
    editor.select(
        Showcase.BLOCKLESS,
        lambda geometry: is_zoned(geometry, Zoning.SETTLED_RESIDENTIAL),
        CENTERS[Showcase.BLOCKLESS.neighbourhood],
    )
    cut_hole(editor, editor.select(Showcase.HOLE, is_housing))
    cut_in_two(editor, editor.select(Showcase.MULTI_POLYGON, is_housing))


def is_partly_outside(
    editor: ShowcaseEditor, geometry: BaseGeometry, outline: BaseGeometry
) -> bool:
    outside_ratio = (geometry - outline).area / geometry.area
    return outside_ratio > 0.3 and geometry.area > 6000 and bool(editor.find_overlaps(geometry))


def insert_residential_parcel(editor: ShowcaseEditor) -> None:
    """Insert a parcel that nearly coincides with one residential parcel."""
    host = next(
        parcel
        for parcel in editor.iterate_new_parcels(Showcase.RESIDENTIAL)
        if parcel.zoning is Zoning.RESIDENTIAL and parcel.rights.far == 1 and parcel.area_m2 > 1700
    )
    editor.insert(
        Showcase.RESIDENTIAL, affinity.rotate(fit_rectangle(host.geometry).to_polygon(), 8)
    )


def insert_road_parcel(editor: ShowcaseEditor) -> None:
    boulevard = canal.create_line(
        (CILINGIR_STATION, BOULEVARD_OFFSET_M), (CILINGIR_STATION + 100, BOULEVARD_OFFSET_M)
    )
    editor.insert(Showcase.ROAD, substring(boulevard, 0, 70).buffer(12, cap_style="flat"))


def insert_park_parcel(editor: ShowcaseEditor) -> None:
    """Insert a parcel in the middle of the nearest park."""
    host = next(
        parcel
        for parcel in editor.iterate_new_parcels(Showcase.PARK)
        if parcel.zoning is Zoning.PARK and parcel.area_m2 > 5000
    )
    radius = shapely.maximum_inscribed_circle(host.geometry)
    center = shapely.Point(radius.coords[0])
    editor.insert(
        Showcase.PARK, affinity.rotate(center.buffer(0.95 * radius.length, quad_segs=1), 20)
    )


def insert_wide_parcel(editor: ShowcaseEditor) -> None:
    """Insert a field that is larger than a whole residential block."""
    host = next(
        parcel
        for parcel in editor.iterate_new_parcels(Showcase.MANY_OVERLAPS)
        if parcel.zoning is Zoning.RESIDENTIAL and parcel.block.geometry.area > 9000
    )
    field = fit_rectangle(host.block.geometry.buffer(20)).to_polygon()
    editor.insert(Showcase.MANY_OVERLAPS, affinity.rotate(field, 25))


def cut_hole(editor: ShowcaseEditor, parcel: OldParcel) -> None:
    enclave = affinity.scale(parcel.geometry, 0.35, 0.35, origin="centroid")
    parcel.geometry -= enclave
    editor.old_parcels.append(OldParcel(enclave, parcel.neighbourhood, parcel.tract_index))


def cut_in_two(editor: ShowcaseEditor, parcel: OldParcel) -> None:
    (polygon,) = get_polygons(parcel.geometry)
    first, middle, last = slice_polygon(polygon, fit_rectangle(polygon), [3, 1, 2])
    parcel.geometry = shapely.MultiPolygon([first, last])
    editor.old_parcels.append(OldParcel(middle, parcel.neighbourhood, parcel.tract_index))


def find_showcase_parcel(parcels: list[OldParcel], showcase: Showcase) -> OldParcel:
    return next(parcel for parcel in parcels if parcel.showcase is showcase)


def create_showcase_allocations(
    editor: ShowcaseEditor, relocation_target: NewParcel
) -> list[Allocation]:
    relocated, in_place, divided = (
        find_showcase_parcel(editor.old_parcels, showcase)
        for showcase in (Showcase.RELOCATED, Showcase.IN_PLACE, Showcase.TWO_ALLOCATIONS)
    )
    first, second = editor.find_overlaps(divided.geometry)[:2]
    first_area = round(0.6 * compute_entitlement(divided))
    return [
        Allocation(relocated, relocation_target, compute_entitlement(relocated)),
        Allocation(
            in_place, editor.find_overlaps(in_place.geometry)[0], compute_entitlement(in_place)
        ),
        Allocation(divided, first, first_area),
        Allocation(divided, second, round(compute_entitlement(divided) - first_area, 2)),
    ]
