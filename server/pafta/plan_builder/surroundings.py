"""Loads the layers that maps and the 3D view draw around the parcels."""

from dataclasses import replace

import numpy as np
import shapely

from pafta.plan_builder.geometry import LINE_DIMENSION, POLYGON_DIMENSION, normalize_polygons
from pafta.plan_builder.layer import Layer, RecordT
from pafta.plan_builder.layer_reader import LayerReader
from pafta.plan_builder.manifest import Source
from pafta.plan_builder.problems import Location
from pafta.plan_builder.records import BridgeRecord, Record


def load_features(
    reader: LayerReader, source: Source | None, record_type: type[RecordT], dimension: int
) -> Layer[RecordT]:
    """Read a layer in an order that does not depend on the source's."""
    layer = reader.read_layer(source, record_type, (dimension,))
    shapes = shapely.to_wkb(layer.geometries).tolist()
    return layer.select(sorted(range(len(layer)), key=shapes.__getitem__))


def split_parts(layer: Layer[RecordT]) -> Layer[RecordT]:
    """Return one feature for each part of a multi-part geometry."""
    if (shapely.get_type_id(layer.geometries) < shapely.GeometryType.MULTIPOINT).all():
        return layer
    geometries, indices = shapely.get_parts(layer.geometries, return_index=True)
    return replace(
        layer.select(indices.tolist()),
        geometries=geometries,
        metric_geometries=shapely.get_parts(layer.metric_geometries),
    )


def load_canal(reader: LayerReader) -> Layer[Record]:
    """Return two features, the water and then its centre line, or none without a canal."""
    layer = reader.read_layer(reader.manifest.canal, Record, (LINE_DIMENSION, POLYGON_DIMENSION))
    if not layer:
        return layer
    is_water = shapely.get_dimensions(layer.metric_geometries) == POLYGON_DIMENSION
    water = shapely.union_all(layer.metric_geometries[is_water])
    lines = shapely.get_parts(layer.metric_geometries[~is_water])
    center_line = shapely.line_merge(shapely.MultiLineString(list(lines)))
    if water.is_empty or center_line.geom_type != "LineString":
        reader.log.add_error(
            Location(layer.locations[0].file),
            "canal needs at least one water polygon and one continuous centre line",
        )
        return layer.select([])
    parts = np.array([*normalize_polygons(np.array([water])), center_line])
    return replace(
        layer.select([0, 0]), metric_geometries=parts, geometries=reader.projection.to_wgs84(parts)
    )


def load_bridges(reader: LayerReader, canal: Layer[Record]) -> Layer[BridgeRecord]:
    """Return the bridges in order along the canal's centre line."""
    layer = load_features(reader, reader.manifest.bridges, BridgeRecord, LINE_DIMENSION)
    for location, geometry in zip(layer.locations, layer.geometries, strict=True):
        if shapely.get_num_geometries(geometry) > 1:
            reader.log.add_error(location, "bridge has several parts, expected one line")
    layer = split_parts(layer)
    if not canal:
        return layer
    _, center_line = canal.metric_geometries
    offsets = shapely.line_locate_point(center_line, shapely.centroid(layer.metric_geometries))
    return layer.select(np.argsort(offsets, kind="stable").tolist())
