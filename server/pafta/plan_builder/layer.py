"""A validated source layer in memory."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property
from typing import Generic, TypeVar

import numpy as np
import shapely

from pafta.plan_builder.geometry import GeometryArray, Projection, convert_to_package_points
from pafta.plan_builder.problems import Location
from pafta.plan_builder.records import Record

RecordT = TypeVar("RecordT", bound=Record)


@dataclass(frozen=True)
class Layer(Generic[RecordT]):
    """Parallel sequences with one item for each feature. A feature's row id is its index + 1."""

    records: list[RecordT]
    locations: list[Location]
    metric_geometries: GeometryArray  # None for the rows of a table
    geometries: GeometryArray  # WGS 84, rounded as the package stores it
    projection: Projection

    def __len__(self) -> int:
        return len(self.records)

    def select(self, indices: Sequence[int]) -> "Layer[RecordT]":
        """Return the features at `indices`, in that order."""
        index_array = np.asarray(indices, dtype=np.intp)
        return Layer(
            [self.records[index] for index in indices],
            [self.locations[index] for index in indices],
            self.metric_geometries[index_array],
            self.geometries[index_array],
            self.projection,
        )

    @cached_property
    def areas_m2(self) -> list[float]:
        areas: list[float] = shapely.area(self.metric_geometries).tolist()
        return areas

    @cached_property
    def metric_label_points(self) -> GeometryArray:
        return shapely.point_on_surface(self.metric_geometries)

    @cached_property
    def label_coordinates(self) -> list[list[float]]:
        """The longitude and latitude of a point inside each feature."""
        metric_points = shapely.get_coordinates(self.metric_label_points)
        points = convert_to_package_points(metric_points, self.projection.metric_crs)
        coordinates: list[list[float]] = points.tolist()
        return coordinates

    @cached_property
    def geojson(self) -> list[str]:
        texts: list[str] = shapely.to_geojson(self.geometries).tolist()
        return texts
