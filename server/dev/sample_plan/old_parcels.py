"""The rural cadastre: tracts between farm tracks, cut into fields and strips."""

from collections import defaultdict
from collections.abc import Iterator
from itertools import count, product
from random import Random

import shapely
from shapely import Polygon
from shapely.geometry.base import BaseGeometry

from dev.sample_plan.geometry import fit_rectangle, get_polygons, slice_polygon
from dev.sample_plan.model import OldParcel
from dev.sample_plan.neighbourhoods import ALL_CENTERS, CENTERS, find_neighbourhood
from dev.sample_plan.showcase import NO_BLOCK, Showcase

TRACT_SPACING_M = 380
TRACK_WIDTH_M = 5
FIELD_AREA_M2 = 6500
VILLAGE_PLOT_AREA_M2 = 2200
VILLAGE_RADIUS_M = 260
MIN_AREA_M2 = 120
FIRST_BLOCK = 101
BLOCKLESS_VILLAGE = "Yassıören"


def create_old_parcels(outline: BaseGeometry) -> list[OldParcel]:
    """Return unnumbered parcels whose centroid is inside outline."""
    parcels = []
    for tract_index, tract in enumerate(create_tracts(outline)):
        random = Random(f"tract {tract.centroid.x:.0f} {tract.centroid.y:.0f}")
        is_village = tract.centroid.dwithin(ALL_CENTERS, VILLAGE_RADIUS_M)
        target_area = VILLAGE_PLOT_AREA_M2 if is_village else FIELD_AREA_M2
        neighbourhood = find_neighbourhood(tract)
        parcels += [
            OldParcel(polygon, neighbourhood, tract_index)
            for polygon in divide_land(tract, target_area * random.uniform(0.7, 1.4), random)
            if polygon.area >= MIN_AREA_M2 and outline.contains(polygon.centroid)
        ]
    return parcels


def create_tracts(outline: BaseGeometry) -> list[Polygon]:
    """Return the Voronoi cells of a jittered grid, shrunk to leave a track between them."""
    west, south, east, north = (int(bound // TRACT_SPACING_M) for bound in outline.bounds)
    sites = []
    for column, row in product(range(west - 3, east + 4), range(south - 3, north + 4)):
        random = Random(f"site {column} {row}")
        sites.append(
            (
                (column + random.random()) * TRACT_SPACING_M,
                (row + random.random()) * TRACT_SPACING_M,
            )
        )
    cells = get_polygons(shapely.voronoi_polygons(shapely.MultiPoint(sites), ordered=True))
    return [
        tract
        for cell in cells
        if outline.intersects(cell)
        for tract in get_polygons(cell.buffer(-TRACK_WIDTH_M / 2, join_style="mitre"))
    ]


def divide_land(polygon: Polygon, target_area_m2: float, random: Random) -> list[Polygon]:
    """Halve polygon unevenly until a piece holds a few parcels, then cut that into strips."""
    parcel_count = round(polygon.area / target_area_m2)
    if parcel_count <= 1:
        return [polygon]
    rectangle = fit_rectangle(polygon)
    if parcel_count > random.randint(3, 7):
        weights = [random.uniform(1, 2), random.uniform(1, 2)]
        slant_m = random.uniform(-0.12, 0.12) * rectangle.width
        return [
            parcel
            for half in slice_polygon(polygon, rectangle, weights, [slant_m])
            for parcel in divide_land(half, target_area_m2 * random.uniform(0.7, 1.35), random)
        ]
    if rectangle.width / parcel_count > 25 and random.random() < 0.4:
        rectangle = rectangle.swap_axes()
    weights = [random.uniform(1, 2.2) for _ in range(parcel_count)]
    max_slant_m = 0.15 * rectangle.length / parcel_count
    slants_m = [random.uniform(-max_slant_m, max_slant_m) for _ in weights[1:]]
    return slice_polygon(polygon, rectangle, weights, slants_m)


def register_old_parcels(parcels: list[OldParcel]) -> None:
    """Set each parcel's block, parcel number and deed area. Showcase numbers are reserved."""
    blocks = choose_tract_blocks(parcels)
    reserved_numbers = {(item.neighbourhood, item.block, item.parcel) for item in Showcase}
    counters: dict[tuple[str, int], Iterator[int]] = defaultdict(lambda: count(1))
    for parcel in parcels:
        if parcel.showcase:
            parcel.block, parcel.parcel = parcel.showcase.block, parcel.showcase.parcel
        else:
            parcel.block = blocks[parcel.tract_index]
            key = (parcel.neighbourhood, parcel.block)
            parcel.parcel = next(n for n in counters[key] if (*key, n) not in reserved_numbers)
        if not parcel.deed_area_m2:
            survey_error = Random(round(parcel.geometry.area)).triangular(-0.015, 0.015)
            parcel.deed_area_m2 = round(parcel.geometry.area * (1 + survey_error))


def choose_tract_blocks(parcels: list[OldParcel]) -> dict[int, int]:
    """Return the block number by tract index."""
    village_center = CENTERS[BLOCKLESS_VILLAGE]
    blocks = {
        parcel.tract_index: NO_BLOCK
        for parcel in parcels
        if parcel.neighbourhood == BLOCKLESS_VILLAGE
        and parcel.geometry.dwithin(village_center, 100)
    }
    blocks |= {parcel.tract_index: parcel.showcase.block for parcel in parcels if parcel.showcase}
    reserved_blocks = {(item.neighbourhood, item.block) for item in Showcase}
    counters = {neighbourhood: count(FIRST_BLOCK) for neighbourhood in CENTERS}
    for parcel in parcels:
        if parcel.tract_index not in blocks:
            name = parcel.neighbourhood
            blocks[parcel.tract_index] = next(
                n for n in counters[name] if (name, n) not in reserved_blocks
            )
    return blocks
