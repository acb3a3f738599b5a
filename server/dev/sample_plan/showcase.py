"""Old parcels with fixed numbers and properties, present in every variant."""

from enum import Enum

NO_BLOCK = 0


class Showcase(Enum):
    RELOCATED = ("Baklalı", 142, 7, "Article 18: half of a tourism parcel 1.2 km away")
    IN_PLACE = ("Sazlıbosna", 118, 23, "Article 18: allocated in place; version 2 moves it")
    TWO_ALLOCATIONS = ("Boyalık", 207, 4, "Article 18: allocated in two parcels")
    UNALLOCATED = ("Boyalık", 207, 9, "Article 18: allocation unknown")
    RESIDENTIAL = ("Dursunköy", 96, 11, "Residential, floor area ratio 1.00; 1.50 in version 2")
    LOGISTICS = ("Tayakadın", 310, 2, "Logistics, unrestricted height")
    CANAL = ("Çilingir", 55, 1, "Wholly canal")
    ROAD = ("Çilingir", 55, 2, "Wholly road")
    MANY_OVERLAPS = ("Çilingir", 60, 3, "A dozen or more new parcels")
    HOLE = ("Haraççı", 71, 5, "Polygon with a hole")
    MULTI_POLYGON = ("Haraççı", 71, 6, "Two separate parts")
    PARK = ("Taşoluk", 88, 1, "Wholly park, building rights not stated")
    PARTLY_OUTSIDE = ("Hadımköy", 12, 4, "Partly outside the plan")
    REMOVED = ("Yeniköy", 400, 1, "Removed in version 2")
    BLOCKLESS = ("Yassıören", NO_BLOCK, 15, "Village parcel without a block")

    def __init__(self, neighbourhood: str, block: int, parcel: int, description: str) -> None:
        self.neighbourhood = neighbourhood
        self.block = block
        self.parcel = parcel
        self.description = description

    @property
    def label(self) -> str:
        return f"{self.neighbourhood} {self.block or 'no block'}/{self.parcel}"
