"""Generalizes metric geometries for the map's levels of detail."""

from dataclasses import dataclass
from typing import Any

import numpy as np
import shapely
from numpy.typing import NDArray

from pafta.plan_builder.geometry import POLYGON_DIMENSION, GeometryArray, IndexArray

MAX_PIECE_VERTEX_COUNT = 200
MIN_PIECE_SIZE_M = 10
MITRE_LIMIT = 2
# One hole can stand for several omitted polygons, so holes are filled up to a larger area.
HOLE_AREA_FACTOR = 8
MAX_CORNER_RADIUS_M = 12
MAX_CORNER_AREA_M2, MAX_CORNER_AREA_RATIO = 200, 0.03


@dataclass(frozen=True)
class Shapes:
    """Geometries with a parallel array of styles: a legend colour, or a road's width."""

    geometries: GeometryArray
    styles: NDArray[Any]

    def select(self, selection: NDArray[Any]) -> "Shapes":
        return Shapes(self.geometries[selection], self.styles[selection])

    def replace_geometries(self, geometries: GeometryArray) -> "Shapes":
        """Return one shape for each non-empty part of `geometries`, which parallel the styles."""
        parts, indices = shapely.get_parts(geometries, return_index=True)
        return Shapes(parts, self.styles[indices]).select(~shapely.is_empty(parts))


def simplify_shapes(shapes: Shapes, tolerance_m: float) -> Shapes:
    return shapes.replace_geometries(
        shapely.simplify(shapes.geometries, tolerance_m, preserve_topology=False)
    )


def merge_polygons(shapes: Shapes, gap_m: float, growth_m: float, tolerance_m: float) -> Shapes:
    """Merge polygons of one style that are at most `gap_m` apart, and grow them by `growth_m`."""
    labels = _label_components(shapes, gap_m)
    order = np.argsort(labels, kind="stable")
    groups = np.asarray(
        shapely.geometrycollections(shapes.geometries[order], indices=labels[order])
    )
    _, first_indices = np.unique(labels, return_index=True)
    # Buffering a collection also dissolves it, and is faster than a union of buffers.
    expanded = shapely.simplify(
        _offset_polygons(groups, gap_m / 2), tolerance_m, preserve_topology=False
    )
    merged = _offset_polygons(expanded, growth_m - gap_m / 2)
    return shapes.select(first_indices).replace_geometries(merged)


def square_corners(shapes: Shapes) -> Shapes:
    """Replace rounded corners with single vertices. Simplifying them instead would skew the edges.

    Shrinking and regrowing also erases narrow parts, so a polygon whose area changes is kept as is.
    """
    polygons = shapes.geometries
    squared = _offset_polygons(
        _offset_polygons(polygons, -MAX_CORNER_RADIUS_M), MAX_CORNER_RADIUS_M
    )
    areas = shapely.area(polygons)
    max_changes = np.minimum(MAX_CORNER_AREA_M2, areas * MAX_CORNER_AREA_RATIO)
    is_similar = np.abs(shapely.area(squared) - areas) <= max_changes
    return shapes.replace_geometries(np.where(is_similar, squared, polygons))


def remove_small_areas(shapes: Shapes, min_area_m2: float) -> Shapes:
    """Omit small polygons and fill small holes. Where polygons then overlap, the smaller remains.

    The map's fills are translucent and have no drawing order, so they must not overlap.
    """
    shapes = shapes.select(shapely.area(shapes.geometries) >= min_area_m2)
    polygons = shapes.geometries.copy()
    for index in np.flatnonzero(shapely.get_num_interior_rings(polygons)):
        polygons[index] = _fill_holes(polygons[index], min_area_m2 * HOLE_AREA_FACTOR)
    shapes = shapes.replace_geometries(_remove_overlaps(polygons))
    return shapes.select(shapely.area(shapes.geometries) >= min_area_m2 / 2)


def merge_lines(shapes: Shapes) -> Shapes:
    """Join the lines of one style that continue each other."""
    styles, labels = np.unique(shapes.styles, return_inverse=True)
    order = np.argsort(labels, kind="stable")
    groups = np.asarray(shapely.multilinestrings(shapes.geometries[order], indices=labels[order]))
    return Shapes(groups, styles).replace_geometries(shapely.line_merge(groups))


def subdivide_shapes(shapes: Shapes) -> Shapes:
    """Cut shapes into pieces of few vertices, so that a view reads only what is near it."""
    while True:
        west, south, east, north = shapely.bounds(shapes.geometries).T
        is_complex = (shapely.get_num_coordinates(shapes.geometries) > MAX_PIECE_VERTEX_COUNT) & (
            np.maximum(east - west, north - south) > MIN_PIECE_SIZE_M
        )
        if not is_complex.any():
            return shapes
        geometries = shapes.geometries.copy()
        geometries[is_complex] = [_bisect_geometry(item) for item in geometries[is_complex]]
        shapes = shapes.replace_geometries(geometries)


def _offset_polygons(polygons: GeometryArray, distance_m: float) -> GeometryArray:
    return shapely.buffer(polygons, distance_m, join_style="mitre", mitre_limit=MITRE_LIMIT)


def _label_components(shapes: Shapes, gap_m: float) -> IndexArray:
    """Number, from 0, the groups of one style that are connected by gaps of at most `gap_m`."""
    geometries = shapes.geometries
    search_boxes = shapely.box(*(shapely.bounds(geometries) + gap_m * np.array([-1, -1, 1, 1])).T)
    first, second = shapely.STRtree(geometries).query(search_boxes)
    is_candidate = (first < second) & (shapes.styles[first] == shapes.styles[second])
    first, second = first[is_candidate], second[is_candidate]
    is_near = shapely.dwithin(geometries[first], geometries[second], gap_m)
    first, second = first[is_near], second[is_near]

    labels = np.arange(len(geometries))
    while (labels[first] != labels[second]).any():
        np.minimum.at(labels, first, labels[second])
        np.minimum.at(labels, second, labels[first])
        labels = labels[labels]
    return np.unique(labels, return_inverse=True)[1]


def _fill_holes(polygon: shapely.Polygon, max_area_m2: float) -> shapely.Polygon:
    holes = shapely.get_rings(polygon)[1:]
    is_large = shapely.area(shapely.polygons(holes)) > max_area_m2
    return shapely.Polygon(polygon.exterior, list(holes[is_large]))


def _remove_overlaps(polygons: GeometryArray) -> GeometryArray:
    size_ranks = np.argsort(np.argsort(shapely.area(polygons), kind="stable"))
    larger, smaller = shapely.STRtree(polygons).query(polygons, predicate="intersects")
    is_ordered = size_ranks[larger] > size_ranks[smaller]
    larger, smaller = larger[is_ordered], smaller[is_ordered]
    indices, group_indices = np.unique(larger, return_inverse=True)
    result = polygons.copy()
    if len(indices) > 0:
        groups = np.asarray(shapely.geometrycollections(polygons[smaller], indices=group_indices))
        cutouts = shapely.union_all(groups[:, np.newaxis], axis=1)
        result[indices] = shapely.difference(polygons[indices], cutouts)
    return result


def _bisect_geometry(geometry: shapely.Geometry) -> shapely.GeometryCollection:
    if not isinstance(geometry, shapely.Polygon):
        points = shapely.get_coordinates(geometry)
        middle = len(points) // 2
        return shapely.GeometryCollection(
            [shapely.LineString(points[: middle + 1]), shapely.LineString(points[middle:])]
        )
    west, south, east, north = geometry.bounds
    x, y = (west + east) / 2, (south + north) / 2
    if east - west > north - south:
        halves = [shapely.box(west, south, x, north), shapely.box(x, south, east, north)]
    else:
        halves = [shapely.box(west, south, east, y), shapely.box(west, y, east, north)]
    parts = shapely.get_parts(shapely.intersection(geometry, halves))
    return shapely.GeometryCollection(
        list(parts[shapely.get_dimensions(parts) == POLYGON_DIMENSION])
    )
