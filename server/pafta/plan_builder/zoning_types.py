"""The plan's legend, completed from the national legend."""

import csv
from collections import defaultdict
from functools import cache
from pathlib import Path

from pafta.plan_builder.layer_reader import LayerReader
from pafta.plan_builder.records import ZoningTypeRecord
from pafta.plan_package import LANGUAGES
from pafta.plan_package.identifiers import fold_text

NATIONAL_LEGEND_PATH = Path(__file__).with_name("national_legend.csv")


class NationalZoningType(ZoningTypeRecord):
    plangml_value: str


class Legend:
    """Zoning types, found by any unambiguous spelling of their id or Turkish name."""

    def __init__(self, name: str, zoning_types: dict[str, ZoningTypeRecord]) -> None:
        self.name = name
        self.zoning_types = zoning_types
        self._ids_by_key: dict[str, set[str]] = defaultdict(set)
        for zoning_type in zoning_types.values():
            spellings = [zoning_type.id, zoning_type.name_tr]
            if national := find_national_zoning_type(zoning_type.name_tr):
                spellings.append(national.plangml_value)
            for key in filter(None, map(_make_name_key, spellings)):
                self._ids_by_key[key].add(zoning_type.id)

    def find_id(self, text: str) -> str | None:
        ids = self._ids_by_key.get(_make_name_key(text), set())
        return min(ids) if len(ids) == 1 else None


@cache
def load_national_legend() -> tuple[NationalZoningType, ...]:
    with NATIONAL_LEGEND_PATH.open(encoding="utf-8", newline="") as file:
        return tuple(NationalZoningType.model_validate(row) for row in csv.DictReader(file))


def find_national_zoning_type(name_tr: str) -> NationalZoningType | None:
    key = _make_name_key(name_tr)
    return next((row for row in load_national_legend() if _make_name_key(row.name_tr) == key), None)


def load_legend(reader: LayerReader) -> Legend:
    """Read the manifest's zoning types. Without that layer, use the national legend."""
    source = reader.manifest.zoning_types
    if source is None:
        return Legend("the national legend", {row.id: row for row in load_national_legend()})
    layer = reader.read_layer(source, ZoningTypeRecord)
    zoning_types: dict[str, ZoningTypeRecord] = {}
    for record, location in zip(layer.records, layer.locations, strict=True):
        completed = _complete_zoning_type(record)
        if zoning_types.setdefault(record.id, completed) != completed:
            reader.log.add_error(location, f"id = {record.id!r} is defined twice, differently")
        missing_fields = [f"name_{code}" for code in LANGUAGES if code not in completed.names]
        if missing_fields and not reader.manifest.is_sample:
            reader.log.add_error(
                location,
                f"name_tr = {record.name_tr!r} is not in the national legend, so "
                f"{', '.join(missing_fields)} must be given when is_sample = false",
            )
    return Legend(str(source.path), zoning_types)


def _complete_zoning_type(record: ZoningTypeRecord) -> ZoningTypeRecord:
    national = find_national_zoning_type(record.name_tr)
    if national is None:
        return record
    unset_fields = ZoningTypeRecord.model_fields.keys() - record.model_fields_set
    return record.model_copy(update={name: getattr(national, name) for name in unset_fields})


def _make_name_key(name: str) -> str:
    """Return one key for "Park", "PARK ALANI" and "ParkAlani"."""
    return fold_text(name).removesuffix("alani")
