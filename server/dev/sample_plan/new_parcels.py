"""Divides blocks into new parcels."""

from shapely import Polygon

from dev.sample_plan.geometry import fit_rectangle, slice_polygon
from dev.sample_plan.model import Block, NewParcel
from dev.sample_plan.zoning_types import Zoning, get_rights

# A block of any other zoning is a single parcel.
TARGET_AREA_M2 = {
    Zoning.RESIDENTIAL: 2400,
    Zoning.SETTLED_RESIDENTIAL: 1300,
    Zoning.COMMERCIAL_RESIDENTIAL: 2500,
    Zoning.COMMERCIAL: 3000,
    Zoning.COMMERCIAL_TOURISM: 4500,
    Zoning.INDUSTRIAL: 5500,
    Zoning.LOGISTICS: 11_000,
    Zoning.UNIVERSITY: 14_000,
}
MIN_TWO_ROW_WIDTH_M = 55


def create_new_parcels(block: Block) -> list[NewParcel]:
    if len(block.zonings) == 1:
        pieces = [(polygon, block.zonings[0]) for polygon in divide_block(block)]
    else:
        weights = [1] * len(block.zonings)
        polygons = slice_polygon(block.geometry, fit_rectangle(block.geometry), weights)
        pieces = list(zip(polygons, block.zonings, strict=False))
    return [
        create_new_parcel(block, number, polygon, zoning)
        for number, (polygon, zoning) in enumerate(pieces, start=1)
    ]


def create_new_parcel(block: Block, number: int, polygon: Polygon, zoning: Zoning) -> NewParcel:
    return NewParcel(
        geometry=polygon,
        block=block,
        parcel=number,
        zoning=zoning,
        rights=get_rights(zoning, block.density),
        area_m2=round(polygon.area, 2),
    )


def divide_block(block: Block) -> list[Polygon]:
    """Cut the block into one row of parcels, or two rows back to back."""
    target_area = TARGET_AREA_M2.get(block.zonings[0], block.geometry.area)
    rectangle = fit_rectangle(block.geometry)
    has_two_rows = rectangle.width > MIN_TWO_ROW_WIDTH_M and block.geometry.area > 3 * target_area
    rows = slice_polygon(block.geometry, rectangle.swap_axes(), [1, 1] if has_two_rows else [1])
    return [
        polygon
        for row in rows
        for polygon in slice_polygon(
            row, fit_rectangle(row), [1] * max(1, round(row.area / target_area))
        )
    ]
