"""Districts: the cells of the main road grid, each with a dominant zoning."""

from dataclasses import dataclass
from itertools import pairwise, product
from random import Random

from shapely.geometry.base import BaseGeometry

from dev.sample_plan import canal
from dev.sample_plan.grid import (
    BOULEVARD_OFFSET_M,
    CITY_CENTER_STATION,
    LOGISTICS_STATION,
    OFFSETS,
    PROMENADE_OFFSET_M,
    QUAY_OFFSET_M,
    ROW_LENGTH_M,
    STATIONS,
)
from dev.sample_plan.neighbourhoods import CENTERS
from dev.sample_plan.zoning_types import Zoning

# Districts with a special use, by a (station, offset) inside them.
SPECIAL_DISTRICTS = {
    (2_700, 1_000): Zoning.AFFORESTATION,
    (3_800, 2_000): Zoning.AGRICULTURAL,
    (4_900, 2_000): Zoning.AGRICULTURAL,
    (7_100, 2_900): Zoning.FOREST,
    (7_100, 3_900): Zoning.FOREST,
    (8_200, 2_900): Zoning.FOREST,
    (8_200, 3_900): Zoning.FOREST,
    (12_600, 2_000): Zoning.AFFORESTATION,
    (8_200, -2_000): Zoning.INDUSTRIAL,
    (20_300, 2_000): Zoning.LOGISTICS,
    (21_400, 2_000): Zoning.LOGISTICS,
    (21_400, -2_000): Zoning.FOREST,
    (16_000, 1_000): Zoning.UNIVERSITY,
    (16_000, 2_000): Zoning.AFFORESTATION,
    (17_000, 2_000): Zoning.AFFORESTATION,
    (16_000, -2_900): Zoning.AFFORESTATION,
    (17_000, -2_900): Zoning.AGRICULTURAL,
    (17_000, -3_900): Zoning.AGRICULTURAL,
    (18_200, -3_900): Zoning.AGRICULTURAL,
    (23_600, 2_000): Zoning.INDUSTRIAL,
    (24_700, -1_000): Zoning.INDUSTRIAL,
    (25_800, -1_000): Zoning.AFFORESTATION,
}
# Only the large plan reaches beyond this offset. There, each group of districts draws a zoning.
HINTERLAND_OFFSET_M = 7_000
HINTERLAND_GROUP_SIZE_M = 3_300
HINTERLAND_ZONINGS = (
    *[Zoning.RESIDENTIAL] * 5,
    Zoning.FOREST,
    Zoning.AGRICULTURAL,
    Zoning.INDUSTRIAL,
)


@dataclass(frozen=True)
class District:
    stations: tuple[int, int]
    offsets: tuple[int, int]
    """The edge nearer to the canal comes first."""
    cell: BaseGeometry
    geometry: BaseGeometry
    """The part of cell inside the plan's outline."""
    zoning: Zoning

    @property
    def is_inland(self) -> bool:
        return abs(self.offsets[0]) >= BOULEVARD_OFFSET_M

    @property
    def density(self) -> int:
        """2 in the city centre, 1 elsewhere near the canal, 0 far from it."""
        if abs(self.offsets[0]) > OFFSETS[3]:
            return 0
        return 2 if CITY_CENTER_STATION in self.stations else 1

    def create_random(self, purpose: str) -> Random:
        """Seed by position, so that a district is the same at every plan size."""
        return Random(f"{purpose} {self.stations} {self.offsets}")


def create_districts(outline: BaseGeometry) -> list[District]:
    districts = []
    for stations, (inner, outer), side in product(pairwise(STATIONS), pairwise(OFFSETS), (-1, 1)):
        offsets = (side * inner, side * outer)
        cell = canal.create_area(stations, offsets)
        if outline.intersects(cell):
            zoning = choose_zoning(stations, offsets, cell)
            districts.append(District(stations, offsets, cell, cell & outline, zoning))
    return districts


def choose_zoning(
    stations: tuple[int, int], offsets: tuple[int, int], cell: BaseGeometry
) -> Zoning:
    for (station, offset), zoning in SPECIAL_DISTRICTS.items():
        if stations[0] < station < stations[1] and min(offsets) < offset < max(offsets):
            return zoning
    if abs(offsets[0]) == QUAY_OFFSET_M:
        return Zoning.PARK
    if stations[0] >= LOGISTICS_STATION + (ROW_LENGTH_M if offsets[0] < 0 else 0):
        return Zoning.LOGISTICS
    if abs(offsets[0]) == PROMENADE_OFFSET_M:
        return Zoning.COMMERCIAL_TOURISM
    if cell.centroid.distance(CENTERS["Tayakadın"]) < 1500:
        return Zoning.LOGISTICS
    if cell.centroid.distance(CENTERS["Hadımköy"]) < 1100:
        return Zoning.INDUSTRIAL
    if abs(offsets[0]) > HINTERLAND_OFFSET_M:
        group = (stations[0] // HINTERLAND_GROUP_SIZE_M, offsets[0] // HINTERLAND_GROUP_SIZE_M)
        return Random(f"hinterland {group}").choice(HINTERLAND_ZONINGS)
    return Zoning.RESIDENTIAL
