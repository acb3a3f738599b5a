"""Writes small plan sources. Coordinates are metres east and north of a point in Baklalı."""

import json
import sqlite3
from contextlib import closing

import numpy as np
import pyogrio
import pytest
import shapely
from pyproj import Transformer

from pafta.plan_builder.build import build_package
from pafta.plan_builder.problems import SourceError
from pafta.plan_package.reader import open_package

METRIC_CRS = "EPSG:5254"
ORIGIN = (388_000, 4_570_000)


def make_box(x=0, y=0, width=100, height=40):
    return shapely.box(x, y, x + width, y + height)


def make_old_parcel(geometry=None, **fields):
    number = {"neighbourhood": "Baklalı", "block": 142, "parcel": 7}
    return {"geometry": make_box() if geometry is None else geometry, **number, **fields}


def make_new_parcel(geometry=None, **fields):
    return {
        "geometry": make_box() if geometry is None else geometry,
        "zoning_type": "park",
        **fields,
    }


def georeference(geometry, crs):
    transformer = Transformer.from_crs(METRIC_CRS, crs, always_xy=True)
    return shapely.transform(
        geometry, lambda points: np.column_stack(transformer.transform(*(points + ORIGIN).T))
    )


def format_toml(value):
    if isinstance(value, dict):
        return "{" + ", ".join(f"{key} = {format_toml(item)}" for key, item in value.items()) + "}"
    if isinstance(value, list):
        return "[" + ", ".join(map(format_toml, value)) + "]"
    return json.dumps(value, ensure_ascii=False)


class PlanSources:
    """A plan of one old parcel, Baklalı 142/7, under one park. Tests replace layers as needed."""

    def __init__(self, directory):
        directory.mkdir(exist_ok=True)
        self.directory = directory
        self.manifest_path = directory / "plan.toml"
        self.package_path = directory / "plan.db"
        self.manifest = {
            "name": "Test plan",
            "version": "1",
            "published_at": "2027-01-10",
            "is_sample": True,
            "metric_crs": METRIC_CRS,
            "bounds": [28.4, 41.05, 28.9, 41.45],
        }
        self.set_features("old_parcels", [make_old_parcel()])
        self.set_features("new_parcels", [make_new_parcel()])

    def write_features(self, file_name, features, crs=METRIC_CRS, **options):
        """Write dictionaries of attributes and a "geometry". The suffix selects the format."""
        names = list(dict.fromkeys(name for feature in features for name in feature))
        names.remove("geometry")
        geometries = georeference([feature["geometry"] for feature in features], crs)
        path = self.directory / file_name
        column_names = [name[:10] for name in names] if path.suffix == ".shp" else names
        path.parent.mkdir(exist_ok=True)
        pyogrio.raw.write(
            path,
            shapely.to_wkb(geometries),
            [np.array([feature.get(name) for feature in features]) for name in names],
            column_names,
            crs=options.pop("declared_crs", crs),
            geometry_type="Polygon" if path.suffix == ".shp" else "Unknown",
            **options,
        )

    def set_features(self, layer_name, features, suffix=".geojson", **options):
        self.write_features(layer_name + suffix, features, **options)
        self.manifest[layer_name] = {"path": layer_name + suffix}

    def set_table(self, layer_name, text, encoding="utf-8"):
        (self.directory / f"{layer_name}.csv").write_bytes(text.encode(encoding))
        self.manifest[layer_name] = {"path": f"{layer_name}.csv"}

    def write_manifest(self):
        lines = (f"{key} = {format_toml(value)}\n" for key, value in self.manifest.items())
        self.manifest_path.write_text("".join(lines), encoding="utf-8")
        return self.manifest_path

    def build_package(self):
        return build_package(self.write_manifest(), self.package_path)

    def build_parcel(self, parcel_id="baklali-142-7"):
        self.build_package()
        with open_package(self.package_path) as package:
            return package.find_old_parcel(parcel_id)

    def build_rows(self, query):
        self.build_package()
        with closing(sqlite3.connect(self.package_path)) as connection:
            return connection.execute(query).fetchall()

    def build_error_text(self):
        with pytest.raises(SourceError) as raised:
            self.build_package()
        return str(raised.value)
