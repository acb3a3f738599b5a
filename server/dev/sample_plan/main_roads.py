"""Arterials and collectors: the edges of the district grid and of the plan."""

import math
from dataclasses import replace

import shapely
from shapely import LineString
from shapely.geometry.base import BaseGeometry
from shapely.ops import substring

from dev.sample_plan import canal
from dev.sample_plan.bridges import ABUTMENT_OFFSET_M, BRIDGES
from dev.sample_plan.geometry import clip_line, get_polygons
from dev.sample_plan.grid import BOULEVARD_OFFSET_M, OFFSETS, PROMENADE_OFFSET_M, STATIONS
from dev.sample_plan.model import Bridge, Road

MAX_ROAD_LENGTH_M = 950
BRIDGE_CLEARANCE_M = 12


def create_main_roads(outline: BaseGeometry) -> list[Road]:
    grid_roads = [road for side in (-1, 1) for road in create_bank_roads(side)]
    roads = [
        replace(road, geometry=part)
        for road in grid_roads
        for part in clip_line(road.geometry, outline)
    ]
    waterfront = canal.CENTER_LINE.buffer(PROMENADE_OFFSET_M)
    for polygon in get_polygons(outline):
        for ring in shapely.get_rings(polygon):
            parts = clip_line(LineString(ring), outline.envelope.buffer(1).difference(waterfront))
            roads += [Road("collector", 18, part) for part in parts]
    return roads


def create_bank_roads(side: int) -> list[Road]:
    """Return the roads of the west (side -1) or east (side 1) bank."""
    roads = []
    for offset in OFFSETS[1:]:
        line = canal.create_line(*[(station, side * offset) for station in STATIONS])
        is_arterial = offset == BOULEVARD_OFFSET_M
        roads.append(Road("arterial", 36, line) if is_arterial else Road("collector", 22, line))
    for station in STATIONS:
        has_bridge = station in BRIDGES
        start = ABUTMENT_OFFSET_M if has_bridge else PROMENADE_OFFSET_M
        offsets = [start, *(offset for offset in OFFSETS if offset > start)]
        line = canal.create_line(*[(station, side * offset) for offset in offsets])
        roads.append(Road("arterial", 40, line) if has_bridge else Road("collector", 24, line))
    return roads


def create_road_surface(roads: list[Road]) -> BaseGeometry:
    return shapely.union_all(
        [
            road.geometry.buffer(road.width_m / 2, cap_style="flat", join_style="mitre")
            for road in roads
        ]
    )


def create_bridge_corridors(bridges: list[Bridge]) -> BaseGeometry:
    return shapely.union_all(
        [
            bridge.geometry.buffer(bridge.width_m / 2 + BRIDGE_CLEARANCE_M, cap_style="square")
            for bridge in bridges
        ]
    )


def split_long_road(road: Road) -> list[Road]:
    piece_count = math.ceil(road.geometry.length / MAX_ROAD_LENGTH_M)
    step = road.geometry.length / piece_count
    pieces = [
        substring(road.geometry, index * step, (index + 1) * step) for index in range(piece_count)
    ]
    return [replace(road, geometry=LineString(piece.simplify(1).coords)) for piece in pieces]
