"""Planar geometry helpers shared by the layers."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import accumulate, pairwise

import numpy as np
import shapely
from numpy.typing import NDArray
from pyproj import Transformer
from shapely import LineString, Point, Polygon
from shapely.geometry.base import BaseGeometry

METRIC_CRS = "EPSG:5254"
WGS84_TO_METRIC = Transformer.from_crs("EPSG:4326", METRIC_CRS, always_xy=True)

Floats = NDArray[np.float64]


def project_point(longitude: float, latitude: float) -> Point:
    return Point(WGS84_TO_METRIC.transform(longitude, latitude))


def get_polygons(geometry: BaseGeometry, min_area_m2: float = 1) -> list[Polygon]:
    parts = [geometry] if isinstance(geometry, Polygon) else shapely.get_parts(geometry)
    return [part for part in parts if isinstance(part, Polygon) and part.area >= min_area_m2]


def clip_line(line: LineString, area: BaseGeometry) -> list[LineString]:
    parts = shapely.get_parts(line.intersection(area))
    return [part for part in parts if isinstance(part, LineString) and part.length > 1]


@dataclass(frozen=True)
class Rectangle:
    """An oriented rectangle. Its length runs along angle, in radians from east."""

    center: Point
    angle: float
    length: float
    width: float

    def to_world(self, local_points: Floats | Sequence[tuple[float, float]]) -> Floats:
        """Convert (along, across) metres from the centre to plan coordinates."""
        cosine, sine = math.cos(self.angle), math.sin(self.angle)
        rotation = np.array([[cosine, sine], [-sine, cosine]])
        points: Floats = np.asarray(local_points) @ rotation + shapely.get_coordinates(self.center)
        return points

    def to_polygon(self) -> Polygon:
        x, y = self.length / 2, self.width / 2
        return Polygon(self.to_world([(-x, -y), (x, -y), (x, y), (-x, y)]))

    def swap_axes(self) -> "Rectangle":
        return Rectangle(self.center, self.angle + math.pi / 2, self.width, self.length)


def fit_rectangle(geometry: BaseGeometry) -> Rectangle:
    """Return the smallest enclosing rectangle, with length >= width."""
    first, second, third = shapely.get_coordinates(geometry.oriented_envelope)[:3].tolist()
    rectangle = Rectangle(
        center=Point((first[0] + third[0]) / 2, (first[1] + third[1]) / 2),
        angle=math.atan2(second[1] - first[1], second[0] - first[0]),
        length=math.dist(first, second),
        width=math.dist(second, third),
    )
    return rectangle if rectangle.length >= rectangle.width else rectangle.swap_axes()


def slice_polygon(
    polygon: Polygon,
    rectangle: Rectangle,
    weights: Sequence[float],
    slants_m: Sequence[float] = (),
) -> list[Polygon]:
    """Cut polygon across the length of its enclosing rectangle, in proportion to weights.

    slants_m tilts each cut: its two ends move by that distance in opposite directions.
    """
    if len(weights) == 1:
        return [polygon]
    positions = [(total / sum(weights) - 0.5) * rectangle.length for total in accumulate(weights)]
    inner_cuts = zip(positions[:-1], slants_m or [0.0] * (len(weights) - 1), strict=True)
    cuts = [(-rectangle.length, 0.0), *inner_cuts, (rectangle.length, 0.0)]
    y = rectangle.width / 2 + 5
    corners = [
        [
            (start - start_slant, -y),
            (end - end_slant, -y),
            (end + end_slant, y),
            (start + start_slant, y),
        ]
        for (start, start_slant), (end, end_slant) in pairwise(cuts)
    ]
    strips = np.asarray(shapely.polygons(rectangle.to_world(np.array(corners))))
    return [part for piece in shapely.intersection(strips, polygon) for part in get_polygons(piece)]
