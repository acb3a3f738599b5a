"""Validates, repairs and projects the geometries of one source table."""

from dataclasses import dataclass

import numpy as np
import shapely
from numpy.typing import NDArray
from pyproj.exceptions import ProjError

from pafta.plan_builder.geometry import (
    POLYGON_DIMENSION,
    WGS84,
    FloatArray,
    GeometryArray,
    convert_to_package_geometries,
    extract_polygons,
    is_same_crs,
    normalize_polygons,
    transform_geometries,
    transform_points,
)
from pafta.plan_builder.manifest import Manifest
from pafta.plan_builder.problems import Location, ProblemLog
from pafta.plan_builder.source_files import UnreadableFileError

DIMENSION_NAMES = ("point", "line", "polygon")


@dataclass(frozen=True)
class GeometryValidator:
    """Replaces each unusable geometry with None, and logs the cause."""

    manifest: Manifest
    locations: list[Location]
    log: ProblemLog

    def prepare_geometries(
        self, geometries: GeometryArray, crs: str, dimensions: tuple[int, ...]
    ) -> tuple[GeometryArray, GeometryArray]:
        """Return the geometries in the metric CRS, and rounded in WGS 84."""
        geometries = geometries.copy()
        self._reject_wrong_dimensions(geometries, dimensions)
        self._reject_outside_bounds(geometries, crs)
        self._repair_polygons(geometries)
        rounded = convert_to_package_geometries(geometries, crs)
        if is_same_crs(crs, self.manifest.metric_crs):
            return geometries, rounded
        # Going through WGS 84 applies the same datum shift as the stored coordinates have.
        geographic = transform_geometries(geometries, crs, WGS84)
        metric = transform_geometries(geographic, WGS84, self.manifest.metric_crs)
        # Projecting can push a vertex across an edge that it touched.
        is_invalid = ~shapely.is_valid(metric) & ~shapely.is_missing(metric)
        metric[is_invalid] = _make_valid(metric[is_invalid])
        return metric, rounded

    def _reject(self, geometries: GeometryArray, index: int, cause: str) -> None:
        self.log.add_error(self.locations[index], cause)
        geometries[index] = None

    def _reject_wrong_dimensions(
        self, geometries: GeometryArray, dimensions: tuple[int, ...]
    ) -> None:
        expected = " or ".join(DIMENSION_NAMES[dimension] for dimension in dimensions)
        is_absent = shapely.is_missing(geometries) | shapely.is_empty(geometries)
        is_wrong = ~np.isin(shapely.get_dimensions(geometries), dimensions)
        for index in np.flatnonzero(is_absent | is_wrong).tolist():
            actual = "missing" if is_absent[index] else f"a {geometries[index].geom_type}"
            self._reject(geometries, index, f"geometry is {actual}, expected a {expected}")

    def _reject_outside_bounds(self, geometries: GeometryArray, crs: str) -> None:
        points, indices = shapely.get_coordinates(geometries, return_index=True)
        is_outside = ~self._test_inside_bounds(points, crs)
        if not is_outside.any():
            return
        if self._test_inside_bounds(points[is_outside, ::-1], crs).all():
            advice = "the x and y axes are swapped"
        else:
            x, y = points[is_outside][0]
            advice = f"check the layer's crs and the position ({x:.9g}, {y:.9g})"
        cause = f"geometry read as {crs:.40} lies outside bounds {list(self.manifest.bounds)}"
        for index in np.unique(indices[is_outside]).tolist():
            self._reject(geometries, index, f"{cause}; {advice}")

    def _test_inside_bounds(self, points: FloatArray, crs: str) -> NDArray[np.bool_]:
        try:
            longitudes, latitudes = transform_points(points, crs, WGS84).T
        except ProjError as error:
            raise UnreadableFileError(f"cannot convert CRS {crs:.40}; set crs") from error
        west, south, east, north = self.manifest.bounds
        is_inside: NDArray[np.bool_] = (
            (west <= longitudes)
            & (longitudes <= east)
            & (south <= latitudes)
            & (latitudes <= north)
        )
        return is_inside

    def _repair_polygons(self, geometries: GeometryArray) -> None:
        is_polygon = shapely.get_dimensions(geometries) == POLYGON_DIMENSION
        is_collection = shapely.get_type_id(geometries) == shapely.GeometryType.GEOMETRYCOLLECTION
        for index in np.flatnonzero(is_polygon & is_collection).tolist():
            geometries[index] = extract_polygons(geometries[index])
        for index in np.flatnonzero(is_polygon & ~shapely.is_valid(geometries)).tolist():
            reason = shapely.is_valid_reason(geometries[index])
            geometries[index] = _make_valid(geometries[index : index + 1])[0]
            if geometries[index].is_empty:
                self._reject(geometries, index, f"polygon has no area: {reason}")
            else:
                self.log.add_repair(self.locations[index], f"repaired invalid polygon: {reason}")
        geometries[is_polygon] = normalize_polygons(geometries[is_polygon])


def _make_valid(geometries: GeometryArray) -> GeometryArray:
    return shapely.make_valid(geometries, method="structure", keep_collapsed=False)
