"""Vectorized geometry helpers."""

from dataclasses import dataclass
from functools import lru_cache
from typing import Any

import numpy as np
import shapely
from numpy.typing import NDArray
from pyproj import CRS, Transformer

GeometryArray = NDArray[Any]
FloatArray = NDArray[np.float64]
IndexArray = NDArray[np.intp]

WGS84 = "EPSG:4326"
COORDINATE_DECIMALS = 7
POINT_DIMENSION, LINE_DIMENSION, POLYGON_DIMENSION = 0, 1, 2


@lru_cache(maxsize=32)
def _get_transformer(source_crs: str, target_crs: str) -> Transformer:
    return Transformer.from_crs(source_crs, target_crs, always_xy=True)


@lru_cache(maxsize=32)
def is_same_crs(first_crs: str, second_crs: str) -> bool:
    return CRS(first_crs).equals(second_crs, ignore_axis_order=True)


def transform_points(points: FloatArray, source_crs: str, target_crs: str) -> FloatArray:
    return np.column_stack(_get_transformer(source_crs, target_crs).transform(*points.T))


def transform_geometries(
    geometries: GeometryArray, source_crs: str, target_crs: str
) -> GeometryArray:
    if is_same_crs(source_crs, target_crs):
        return geometries
    return shapely.transform(
        geometries, lambda points: transform_points(points, source_crs, target_crs)
    )


def copy_geometries(geometries: GeometryArray) -> GeometryArray:
    """Return copies that one thread may prepare. A prepared geometry is not thread-safe."""
    return shapely.force_2d(geometries)


def convert_to_package_points(points: FloatArray, source_crs: str) -> FloatArray:
    """Convert to WGS 84, rounded as the package stores it."""
    return transform_points(points, source_crs, WGS84).round(COORDINATE_DECIMALS)


def convert_to_package_geometries(geometries: GeometryArray, source_crs: str) -> GeometryArray:
    return shapely.transform(
        geometries, lambda points: convert_to_package_points(points, source_crs)
    )


@dataclass(frozen=True)
class Projection:
    """Converts between WGS 84 and the CRS in which areas and lengths are measured."""

    metric_crs: str

    def to_metric(self, geometries: GeometryArray) -> GeometryArray:
        return transform_geometries(geometries, WGS84, self.metric_crs)

    def to_wgs84(self, metric_geometries: GeometryArray) -> GeometryArray:
        return convert_to_package_geometries(metric_geometries, self.metric_crs)


def extract_polygons(geometry: shapely.Geometry) -> shapely.Geometry:
    """Return the polygons of a collection, such as a KML placemark with a label point."""
    parts = shapely.get_parts(shapely.get_parts(geometry))
    return shapely.MultiPolygon(list(parts[shapely.get_dimensions(parts) == POLYGON_DIMENSION]))


def normalize_polygons(polygons: GeometryArray) -> GeometryArray:
    """Give equal shapes equal coordinates, whatever their ring start, direction and part order."""
    is_single_part = (shapely.get_type_id(polygons) == shapely.GeometryType.MULTIPOLYGON) & (
        shapely.get_num_geometries(polygons) == 1
    )
    polygons = polygons.copy()
    polygons[is_single_part] = shapely.get_geometry(polygons[is_single_part], 0)
    # GEOS normalizes outer rings to clockwise; GeoJSON specifies the reverse.
    return shapely.reverse(shapely.normalize(shapely.remove_repeated_points(polygons)))


def find_containing_indices(points: GeometryArray, polygons: GeometryArray) -> list[int | None]:
    """Return, for each point, the index of a polygon that contains it."""
    polygon_indices, point_indices = shapely.STRtree(points).query(polygons, predicate="intersects")
    index_by_point = dict(zip(point_indices.tolist(), polygon_indices.tolist(), strict=True))
    return [index_by_point.get(index) for index in range(len(points))]
