"""Matches the column names of a source to canonical field names."""

from collections.abc import Sequence
from dataclasses import dataclass

from pafta.plan_builder.records import Record
from pafta.plan_package.identifiers import fold_text

# Names used by the land registry (TKGM), PlanGML and municipal tables, in order of preference.
FIELD_ALIASES = {
    "neighbourhood": ("neighborhood", "MahalleAd", "MahalleAdı", "Mahalle"),
    "block": ("AdaNo", "Ada"),
    "parcel": ("ParselNo", "Parsel"),
    "area_m2": ("TapuAlanı", "Alan", "Alan m2", "Yüzölçümü"),
    "zoning_type": ("Fonksiyon", "Kullanım"),
    "far": ("EmsalKaks", "Emsal", "Kaks"),
    "coverage": ("Taks",),
    "max_height_m": ("YapıYüksekliği", "Yençok", "Hmax"),
    "storey_count": ("KatAdedi",),
    "front_setback_m": ("ÖnBahçeMesafesi",),
    "side_setback_m": ("YanBahçeMesafesi",),
    "article18": ("Madde18",),
    "plan_note": ("PlanNotu",),
    "old_neighbourhood": ("EskiMahalle",),
    "old_block": ("EskiAda",),
    "old_parcel": ("EskiParsel",),
    "new_neighbourhood": ("YeniMahalle",),
    "new_block": ("YeniAda",),
    "new_parcel": ("YeniParsel",),
    "allocated_area_m2": ("TahsisAlanı",),
}
# PlanGML qualifies a right in a second column: EmsalKaksTip is Deger, Serbest or GecerliDegil.
QUALIFIER_SUFFIX = "tip"
QUALIFIED_FIELDS = ("far", "coverage", "max_height_m", "storey_count")
SHAPEFILE_NAME_LENGTH = 10


@dataclass(frozen=True)
class FieldMatch:
    """Column indices by canonical field name. A row's first non-empty column gives the value."""

    column_indices: dict[str, list[int]]
    qualifier_indices: dict[str, int]
    missing_fields: list[str]
    repeated_columns: list[str]


def match_fields(
    column_names: Sequence[str], record_type: type[Record], mapping: dict[str, list[str]]
) -> FieldMatch:
    """Match names regardless of case, accents and a shapefile's truncation to 10 characters."""
    column_keys = [fold_text(name) for name in column_names]
    column_indices, qualifier_indices, missing_fields, repeated_columns = {}, {}, [], []
    for field_name, field in record_type.model_fields.items():
        source_names = mapping.get(field_name) or [field_name, *FIELD_ALIASES.get(field_name, ())]
        keys = dict.fromkeys(
            fold_text(spelling)
            for name in source_names
            for spelling in (name, name[:SHAPEFILE_NAME_LENGTH])
        )
        if indices := [column_keys.index(key) for key in keys if key in column_keys]:
            column_indices[field_name] = indices
        elif field.is_required() or field_name in (*record_type.required_columns, *mapping):
            missing_fields.append(field_name)
        repeated_columns += [
            column_names[index] for index in indices if column_keys.count(column_keys[index]) > 1
        ]
        for key in keys if field_name in QUALIFIED_FIELDS else ():
            if key + QUALIFIER_SUFFIX in column_keys:
                qualifier_indices[field_name] = column_keys.index(key + QUALIFIER_SUFFIX)
    return FieldMatch(column_indices, qualifier_indices, missing_fields, repeated_columns)
