"""Assigns a zoning to each block."""

import math
from collections import Counter

import shapely
from shapely import Polygon

from dev.sample_plan import canal
from dev.sample_plan.bridges import BRIDGES
from dev.sample_plan.districts import District
from dev.sample_plan.grid import BOULEVARD_OFFSET_M, CITY_CENTER_STATION, OFFSETS, STATIONS
from dev.sample_plan.model import Block
from dev.sample_plan.neighbourhoods import ALL_CENTERS, find_neighbourhood
from dev.sample_plan.outline import create_city_outline
from dev.sample_plan.zoning_types import Zoning

VILLAGE_RADIUS_M = 210
MIN_BUILDABLE_AREA_M2 = 1500
MIN_FACILITY_BLOCK_AREA_M2 = 6000

# A stream valley runs inland from each of these stations and stays green.
VALLEY_STATIONS = (8_300, 11_700, 16_100, 21_300)
VALLEYS = shapely.multilinestrings(
    [
        canal.create_line(
            *[
                (station + 330 * math.sin(offset / 520 + station), offset)
                for offset in range(-OFFSETS[-1], OFFSETS[-1], 200)
            ]
        )
        for station in VALLEY_STATIONS
    ]
).buffer(75, quad_segs=1)
BRIDGE_ARTERIALS = shapely.multilinestrings(
    [canal.create_line((station, -3_300), (station, 3_300)) for station in BRIDGES]
)
BOULEVARDS = shapely.multilinestrings(
    [
        canal.create_line((STATIONS[0], offset), (STATIONS[-1], offset))
        for offset in (-BOULEVARD_OFFSET_M, BOULEVARD_OFFSET_M)
    ]
)
CITY_EDGE = create_city_outline().boundary
CITY_CENTER = canal.create_point(CITY_CENTER_STATION, 0)
shapely.prepare(VALLEYS)

LOCAL_FACILITIES = (
    (Zoning.PARK,),
    (Zoning.MOSQUE, Zoning.HEALTH),
    (Zoning.PRIMARY_SCHOOL,),
)
EXTRA_FACILITIES = (Zoning.HIGH_SCHOOL, Zoning.SPORTS, Zoning.PARK, Zoning.COMMERCIAL)


def create_blocks(district: District, polygons: list[Polygon]) -> list[Block]:
    blocks = [
        Block(
            polygon,
            find_neighbourhood(polygon),
            (choose_zoning(district, polygon),),
            district.density,
        )
        for polygon in polygons
    ]
    add_local_facilities(district, blocks)

    return blocks


def choose_zoning(district: District, polygon: Polygon) -> Zoning:
    center = polygon.centroid
    arterial_distance = polygon.distance(BRIDGE_ARTERIALS)
    if district.zoning.category in {"green", "agricultural", "education"}:
        return district.zoning
    if polygon.area < MIN_BUILDABLE_AREA_M2 or VALLEYS.contains(center):
        return Zoning.PARK
    if district.zoning is Zoning.COMMERCIAL_TOURISM:
        if center.distance(BRIDGE_ARTERIALS) < 1000:
            return Zoning.COMMERCIAL_TOURISM
        return Zoning.COMMERCIAL_RESIDENTIAL
    if center.distance(CITY_EDGE) < 110:
        return Zoning.AFFORESTATION
    if district.zoning is not Zoning.RESIDENTIAL:
        return district.zoning
    if center.distance(ALL_CENTERS) < VILLAGE_RADIUS_M and center.distance(BOULEVARDS) > 250:
        return Zoning.SETTLED_RESIDENTIAL
    if arterial_distance < 60 and center.distance(BOULEVARDS) < 480:
        return Zoning.COMMERCIAL
    if arterial_distance < 60 or center.distance(CITY_CENTER) < 950:
        return Zoning.COMMERCIAL_RESIDENTIAL
    if polygon.distance(BOULEVARDS) < 40 and arterial_distance < 1300:
        return Zoning.COMMERCIAL_RESIDENTIAL
    return Zoning.RESIDENTIAL


def add_local_facilities(district: District, blocks: list[Block]) -> None:
    """Rezone the housing blocks nearest to the district's centre."""
    candidates = [
        block
        for block in blocks
        if block.zonings == (Zoning.RESIDENTIAL,)
        and block.geometry.area > MIN_FACILITY_BLOCK_AREA_M2
    ]
    if len(candidates) < 12:
        return
    center = district.geometry.centroid
    candidates.sort(key=lambda block: block.geometry.centroid.distance(center))
    extra_facility = district.create_random("facilities").choice(EXTRA_FACILITIES)
    for block, zonings in zip(candidates, [*LOCAL_FACILITIES, (extra_facility,)], strict=False):
        block.zonings = zonings


def number_blocks(blocks: list[Block]) -> None:
    """Number from 5001 in each neighbourhood. Village blocks reuse cadastral numbers from 101."""
    counts: Counter[tuple[str, int]] = Counter()
    for block in blocks:
        base = 100 if block.zonings == (Zoning.SETTLED_RESIDENTIAL,) else 5000
        counts[block.neighbourhood, base] += 1
        block.number = base + counts[block.neighbourhood, base]
