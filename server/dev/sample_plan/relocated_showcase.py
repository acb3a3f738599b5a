"""Baklalı 142/7, whose figures are fixed: 3,640 m2 became half of a 4,004 m2 parcel."""

import math
from collections.abc import Iterator
from itertools import permutations

import shapely
from shapely import Polygon, affinity

from dev.sample_plan import canal
from dev.sample_plan.geometry import Rectangle, fit_rectangle, slice_polygon
from dev.sample_plan.grid import BAKLALI_STATION
from dev.sample_plan.model import NewParcel, OldParcel
from dev.sample_plan.new_parcels import create_new_parcel
from dev.sample_plan.showcase import Showcase
from dev.sample_plan.showcase_editor import ShowcaseEditor
from dev.sample_plan.zoning_types import Zoning

DEED_AREA_M2 = 3640
TARGET_AREA_M2 = 4004
MOVED_DISTANCE_M = 1200
ZONINGS = (Zoning.COMMERCIAL_RESIDENTIAL, Zoning.RESIDENTIAL)
# Metres from the middle of the street; x points into the residential block.
QUADRILATERAL = [(-36.0, -25.0), (44.0, -20.5), (45.0, 20.5), (-37.5, 24.0)]


def create_target_parcel(new_parcels: list[NewParcel]) -> NewParcel:
    """Redivide a tourism block beside the Baklalı bridge so that one parcel has the fixed area."""
    site = canal.create_point(BAKLALI_STATION + 210, -360)
    block = min(new_parcels, key=lambda parcel: parcel.geometry.distance(site)).block
    rectangle = fit_rectangle(block.geometry)
    halves = slice_polygon(block.geometry, rectangle, [1, 1])
    inland_half, canal_half = sorted(halves, key=lambda half: -half.distance(canal.WATER))
    polygons = [
        *slice_polygon(inland_half, fit_rectangle(inland_half), [1, 1]),
        *cut_off_area(canal_half, TARGET_AREA_M2),
    ]
    parcels = [
        create_new_parcel(block, number, polygon, Zoning.COMMERCIAL_TOURISM)
        for number, polygon in enumerate(polygons, start=1)
    ]
    new_parcels[:] = [parcel for parcel in new_parcels if parcel.block is not block] + parcels
    return parcels[2]


def cut_off_area(polygon: Polygon, area_m2: float) -> list[Polygon]:
    """Return a piece of area_m2 and the remainder, found by bisection."""
    rectangle = fit_rectangle(polygon)
    low, high = 0.0, 1.0
    for _ in range(30):
        fraction = (low + high) / 2
        pieces = slice_polygon(polygon, rectangle, [fraction, 1 - fraction])
        low, high = (fraction, high) if pieces[0].area < area_m2 else (low, fraction)
    return pieces


def insert_relocated_parcel(editor: ShowcaseEditor, target: NewParcel) -> OldParcel:
    """Lay the quadrilateral across a street, where it overlaps the fewest new parcels."""
    polygon = min(
        iterate_sites(editor, target), key=lambda polygon: len(editor.find_overlaps(polygon))
    )
    parcel = editor.insert(Showcase.RELOCATED, polygon)
    parcel.deed_area_m2 = DEED_AREA_M2
    return parcel


def iterate_sites(editor: ShowcaseEditor, target: NewParcel) -> Iterator[Polygon]:
    """Yield quadrilaterals over both zonings, at MOVED_DISTANCE_M south of target."""
    search_area = canal.create_point(BAKLALI_STATION - 950, -650).buffer(200)
    for first, second in permutations(editor.find_overlaps(search_area), 2):
        if (first.zoning, second.zoning) != ZONINGS or not first.geometry.dwithin(
            second.geometry, 20
        ):
            continue
        for tilt_degrees in (8, -8, 4, -4):
            polygon = create_quadrilateral(first, second, tilt_degrees)
            distance = polygon.point_on_surface().distance(target.geometry.point_on_surface())
            zonings = {overlap.zoning for overlap in editor.find_overlaps(polygon)}
            if zonings == set(ZONINGS) and abs(distance - MOVED_DISTANCE_M) < 45:
                yield polygon


def create_quadrilateral(first: NewParcel, second: NewParcel, tilt_degrees: float) -> Polygon:
    """Centre the quadrilateral on the street, opposite the middle of second."""
    axis = shapely.shortest_line(first.geometry, second.geometry.centroid)
    (start_x, start_y), (end_x, end_y) = axis.coords
    angle = math.atan2(end_y - start_y, end_x - start_x) + math.radians(tilt_degrees)
    frame = Rectangle(axis.interpolate(first.geometry.distance(second.geometry) / 2), angle, 0, 0)
    polygon = Polygon(frame.to_world(QUADRILATERAL))
    scale = math.sqrt(DEED_AREA_M2 / polygon.area)
    return affinity.scale(polygon, scale, scale)
