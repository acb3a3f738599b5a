"""The boundary of the plan for each size, and its division into stages."""

from itertools import pairwise

import shapely
from shapely.geometry.base import BaseGeometry
from shapely.ops import substring

from dev.sample_plan import canal
from dev.sample_plan.bridges import BRIDGES
from dev.sample_plan.grid import (
    BAKLALI_STATION,
    CILINGIR_STATION,
    CITY_CENTER_STATION,
    OFFSETS,
    STATIONS,
)
from dev.sample_plan.neighbourhoods import CENTERS, find_showcase_site
from dev.sample_plan.variants import Size

LARGE_HALF_WIDTH_M = 27_500
STAGE_STATIONS = (STATIONS[0], STATIONS[6], STATIONS[13], STATIONS[18], STATIONS[-1])


def create_outline(size: Size) -> BaseGeometry:
    match size:
        case Size.SAMPLE:
            return create_city_outline()
        case Size.TEST:
            return create_test_outline()
        case Size.LARGE:
            stations = (STATIONS[0] + 100, STATIONS[-1] - 100)
            return canal.create_area(stations, (-LARGE_HALF_WIDTH_M, LARGE_HALF_WIDTH_M))


def create_city_outline() -> BaseGeometry:
    """Return a band along the canal that widens at the city centre and towards each village."""
    spine = substring(canal.CENTER_LINE, STATIONS[0] + 1500, STATIONS[-1] - 1700)
    city_center = canal.create_point(CITY_CENTER_STATION, 0)
    lobes = [shapely.shortest_line(spine, center).buffer(560) for center in CENTERS.values()]
    land = shapely.union_all([spine.buffer(1250), city_center.buffer(2150), *lobes])
    return land.buffer(2300).buffer(-2300).simplify(25)


def create_test_outline() -> BaseGeometry:
    """Return separate areas around the bridges and the showcase parcels."""
    sites = [find_showcase_site(name).buffer(360, quad_segs=3) for name in CENTERS]
    crossings = [
        canal.create_area((station - 130, station + 130), (-680, 680)) for station in BRIDGES
    ]
    baklali = canal.create_area((BAKLALI_STATION - 1250, BAKLALI_STATION + 600), (-1300, -150))
    cilingir = canal.create_area((CILINGIR_STATION - 200, CILINGIR_STATION + 200), (-200, 640))
    return shapely.union_all([*sites, *crossings, baklali, cilingir])


def create_plan_areas(outline: BaseGeometry) -> dict[str, BaseGeometry]:
    """Divide the outline, widened by half of its perimeter road, into stages from the south."""
    extent = outline.buffer(12, join_style="mitre")
    offsets = (-OFFSETS[-1], OFFSETS[-1])
    return {
        f"{number}. Etap": extent.intersection(canal.create_area(stations, offsets)).simplify(1)
        for number, stations in enumerate(pairwise(STAGE_STATIONS), start=1)
    }
