"""Detects a shifted layer, such as TUREF coordinates labelled ED50, which bounds cannot."""

import numpy as np
import shapely

from pafta.plan_builder.layer import Layer
from pafta.plan_builder.layer_reader import LayerReader
from pafta.plan_builder.parcels import index_by_number
from pafta.plan_builder.problems import Location
from pafta.plan_builder.records import ParcelT, make_parcel_number


def check_control_points(reader: LayerReader, layer_name: str, parcels: Layer[ParcelT]) -> None:
    """Log each control point of `layer_name` that is not at a corner of its parcel."""
    for ordinal, point in enumerate(reader.manifest.control_points, 1):
        if point.layer != layer_name or not parcels:
            continue
        location = Location(reader.manifest_path.name, f"control point {ordinal}")
        subject: str = layer_name
        polygons = parcels.metric_geometries
        if point.neighbourhood is not None and point.parcel is not None:
            number = make_parcel_number(point.neighbourhood, point.block, point.parcel)
            index = index_by_number(parcels).get(number)
            if index is None:
                reader.log.add_error(location, f"parcel {number} is missing from {layer_name}")
                continue
            subject, polygons = f"parcel {number} in {layer_name}", polygons[index : index + 1]
        position = reader.projection.to_metric(shapely.points([[point.longitude, point.latitude]]))
        offsets = shapely.get_coordinates(polygons) - shapely.get_coordinates(position)
        distance_m = np.linalg.norm(offsets, axis=1).min()
        if distance_m > point.tolerance_m:
            reader.log.add_error(
                location,
                f"the nearest corner of {subject} is {distance_m:.1f} m away, more than "
                f"tolerance_m = {point.tolerance_m:g}; check the layer's crs and datum",
            )
