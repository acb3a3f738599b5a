"""Local streets inside a district, and the blocks that they enclose."""

import math
from random import Random

import numpy as np
import shapely
from shapely import LineString, Polygon
from shapely.geometry.base import BaseGeometry

from dev.sample_plan import canal
from dev.sample_plan.districts import District
from dev.sample_plan.geometry import Rectangle, clip_line, fit_rectangle, get_polygons
from dev.sample_plan.grid import BOULEVARD_OFFSET_M
from dev.sample_plan.main_roads import create_road_surface
from dev.sample_plan.model import Road
from dev.sample_plan.zoning_types import Zoning

CORNER_RADIUS_M = 8
MIN_BLOCK_AREA_M2 = 700
GRID_ANGLES_RADIANS = (0, 0.5, 1.57, 2.3)
GRID_RADIUS_M = 1300
"""Enough for a grid around a district's centre to cover the district."""

# Street spacing in metres, along the canal and across it.
STREET_SPACING_M = {
    Zoning.RESIDENTIAL: (180, 90),
    Zoning.COMMERCIAL_TOURISM: (140, 200),
    Zoning.LOGISTICS: (360, 220),
    Zoning.INDUSTRIAL: (270, 150),
    Zoning.UNIVERSITY: (280, 240),
    Zoning.PARK: (275, 320),
}
OPEN_LAND_STREET_SPACING_M = (550, 480)


def create_streets(district: District) -> list[Road]:
    random = district.create_random("streets")
    spacing = STREET_SPACING_M.get(district.zoning, OPEN_LAND_STREET_SPACING_M)
    is_housing = district.zoning is Zoning.RESIDENTIAL
    is_behind_boulevard = abs(district.offsets[0]) == BOULEVARD_OFFSET_M
    if not is_housing or is_behind_boulevard:
        lines = create_fitted_grid(district, spacing, random)
    elif random.random() < 0.25:
        lines = create_radial_grid(district, spacing, random)
    else:
        lines = create_curved_grid(district, spacing, random)
    width_m = 12 if is_housing else 16
    parts = [part for line in lines for part in clip_line(line, district.geometry)]
    return [Road("local", width_m, part) for part in parts]


def create_fitted_grid(
    district: District, spacing: tuple[int, int], random: Random
) -> list[LineString]:
    """Return a grid that follows the district's four edges and bends between them."""
    (south, north), (inner, outer) = district.stations, district.offsets
    station_step, offset_step = spacing
    if district.zoning is Zoning.RESIDENTIAL and random.random() < 0.4:
        station_step, offset_step = offset_step, station_step
    length = canal.create_line((south, (inner + outer) / 2), (north, (inner + outer) / 2)).length
    along, across = np.meshgrid(
        np.linspace(0, 1, round(length / station_step) + 1),
        np.linspace(0, 1, max(1, round(abs(outer - inner) / offset_step)) + 1),
    )
    bend_m = random.choice((-1, 1)) * random.uniform(25, 50) if district.is_inland else 0
    stations = south + along * (north - south)
    stations += bend_m * np.sin(np.pi * along) * np.sin(2 * np.pi * across)
    offsets = inner + across * (outer - inner)
    offsets += bend_m * np.sin(np.pi * across) * np.sin(2 * np.pi * along)
    nodes = canal.to_world(stations, offsets).reshape(*along.shape, 2)
    return [LineString(row) for row in [*nodes[1:-1], *nodes.swapaxes(0, 1)[1:-1]]]


def create_curved_grid(
    district: District, spacing: tuple[int, int], random: Random
) -> list[LineString]:
    """Return a bent grid at its own angle, which the district's edges cut off."""
    bounds = fit_rectangle(district.cell)
    frame = Rectangle(bounds.center, bounds.angle + random.choice(GRID_ANGLES_RADIANS), 0, 0)
    along, across = np.meshgrid(
        *(np.arange(-GRID_RADIUS_M, GRID_RADIUS_M, step) for step in spacing)
    )
    curvature = random.choice((-1, 1)) / random.uniform(2200, 4000)
    bent_along = along + 22 * np.sin(across / 210)
    nodes = frame.to_world(np.stack([bent_along, across + curvature * along**2], axis=-1))
    return [LineString(row) for row in [*nodes, *nodes.swapaxes(0, 1)]]


def create_radial_grid(
    district: District, spacing: tuple[int, int], random: Random
) -> list[LineString]:
    """Return rings around the district's centre, with more spokes in the outer rings."""
    frame = Rectangle(district.cell.centroid, random.uniform(0, math.pi), 0, 0)
    angles = np.linspace(0, 2 * np.pi, 25)
    directions = np.column_stack([np.cos(angles), np.sin(angles)])
    directions[-1] = directions[0]
    radii = range(80, GRID_RADIUS_M, spacing[1])
    lines = [LineString(frame.to_world(directions * radius)) for radius in radii]
    for index, direction in enumerate(directions[:-1]):
        first_ring = 0 if index % 4 == 0 else 2 if index % 2 == 0 else 5
        lines.append(
            LineString(frame.to_world(np.outer((radii[first_ring], radii[-1]), direction)))
        )
    return lines


def create_block_polygons(
    district: District, streets: list[Road], main_road_surface: BaseGeometry
) -> list[Polygon]:
    """Return the land between the roads, with rounded corners."""
    nearby_surface = shapely.clip_by_rect(main_road_surface, *district.cell.buffer(50).bounds)
    land = district.geometry - nearby_surface - create_road_surface(streets)
    cores = [
        core
        for polygon in get_polygons(land)
        for core in get_polygons(polygon.buffer(-CORNER_RADIUS_M, join_style="mitre").simplify(1))
    ]
    blocks = [core.buffer(CORNER_RADIUS_M, quad_segs=2).simplify(1) for core in cores]
    return [polygon for block in blocks for polygon in get_polygons(block, MIN_BLOCK_AREA_M2)]
