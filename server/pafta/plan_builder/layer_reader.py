"""Reads the layers that a manifest names."""

import itertools
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import shapely
from pydantic import ValidationError

from pafta.plan_builder.geometry import WGS84, GeometryArray, Projection, is_same_crs
from pafta.plan_builder.layer import Layer, RecordT
from pafta.plan_builder.manifest import Manifest, Source
from pafta.plan_builder.problems import Location, ProblemLog, describe_validation_error
from pafta.plan_builder.source_files import (
    Row,
    SourceTable,
    UnreadableFileError,
    list_source_files,
    read_tables,
)
from pafta.plan_builder.source_geometry import GeometryValidator


@dataclass(frozen=True)
class LayerReader:
    manifest: Manifest
    manifest_path: Path
    log: ProblemLog

    @property
    def projection(self) -> Projection:
        return Projection(self.manifest.metric_crs)

    def read_layer(
        self, source: Source | None, record_type: type[RecordT], dimensions: tuple[int, ...] = ()
    ) -> Layer[RecordT]:
        """Return the valid features of `source`, and log the others.

        `dimensions` lists the accepted geometry dimensions, and is empty for a plain table.
        """
        if source is None:
            return self._concatenate([])
        error_count = len(self.log.errors)
        parts = []
        for path in self._list_files(source, record_type, bool(dimensions)):
            file_name = str(source.path / path.relative_to(self.manifest_path.parent / source.path))
            try:
                for table in read_tables(path, source, record_type, bool(dimensions)):
                    parts.append(
                        self._parse_table(table, file_name, source, record_type, dimensions)
                    )
            except UnreadableFileError as error:
                self.log.add_error(Location(file_name), str(error))
        layer = self._concatenate(parts)
        if not layer and len(self.log.errors) == error_count:
            self.log.add_error(Location(str(source.path)), "source has no features")
        return layer

    def _list_files(
        self, source: Source, record_type: type[RecordT], has_geometry: bool
    ) -> list[Path]:
        location = Location(str(source.path))
        known_fields = list(record_type.model_fields)
        for name in source.fields:
            if name not in known_fields:
                self.log.add_error(location, f"fields.{name} is not one of {known_fields}")
        try:
            return list_source_files(self.manifest_path.parent / source.path, has_geometry)
        except UnreadableFileError as error:
            self.log.add_error(location, str(error))
            return []

    def _parse_table(
        self,
        table: SourceTable,
        file_name: str,
        source: Source,
        record_type: type[RecordT],
        dimensions: tuple[int, ...],
    ) -> Layer[RecordT]:
        locations = [Location(file_name, name) for name in table.feature_names]
        records = [
            self._parse_row(row, location, record_type)
            for row, location in zip(table.rows, locations, strict=True)
        ]
        is_usable = np.array([record is not None for record in records], dtype=bool)
        metric_geometries = geometries = np.full(len(records), None)
        if dimensions and records:
            if table.geometries is None:
                raise UnreadableFileError("file has no geometry")
            crs = self._choose_crs(table, source, Location(file_name))
            validator = GeometryValidator(self.manifest, locations, self.log)
            metric_geometries, geometries = validator.prepare_geometries(
                table.geometries, crs, dimensions
            )
            is_usable &= ~shapely.is_missing(geometries)
        return Layer(
            [record for record in itertools.compress(records, is_usable) if record is not None],
            list(itertools.compress(locations, is_usable)),
            metric_geometries[is_usable],
            geometries[is_usable],
            self.projection,
        )

    def _parse_row(
        self, row: Row, location: Location, record_type: type[RecordT]
    ) -> RecordT | None:
        try:
            return record_type.model_validate(row)
        except ValidationError as error:
            for cause in describe_validation_error(error):
                self.log.add_error(location, cause)
            return None

    def _choose_crs(self, table: SourceTable, source: Source, location: Location) -> str:
        if source.crs is None:
            if table.crs is None:
                raise UnreadableFileError(
                    'file declares no CRS; set the layer\'s crs, for example crs = "EPSG:5254"'
                )
            return table.crs
        # GDAL reports WGS 84 for any GeoJSON file that declares nothing.
        if table.crs not in (None, WGS84) and not is_same_crs(source.crs, table.crs):
            self.log.add_warning(
                location, f"crs = {source.crs!r} overrides the file's CRS {table.crs:.40}"
            )
        return source.crs

    def _concatenate(self, parts: list[Layer[RecordT]]) -> Layer[RecordT]:
        empty: GeometryArray = np.empty(0, dtype=object)
        return Layer(
            [record for part in parts for record in part.records],
            [location for part in parts for location in part.locations],
            np.concatenate([empty, *(part.metric_geometries for part in parts)]),
            np.concatenate([empty, *(part.geometries for part in parts)]),
            self.projection,
        )
