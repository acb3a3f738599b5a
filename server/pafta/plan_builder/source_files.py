"""Reads source files into rows of text keyed by canonical field name."""

import csv
import io
import itertools
import json
import warnings
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from pathlib import Path

import pyogrio
import shapely
from pyogrio.errors import DataLayerError, DataSourceError

from pafta.plan_builder.fields import FieldMatch, match_fields
from pafta.plan_builder.geometry import GeometryArray
from pafta.plan_builder.manifest import Source
from pafta.plan_builder.records import Record
from pafta.plan_builder.values import convert_to_text
from pafta.plan_package.identifiers import fold_text

GEOJSON_SUFFIXES = (".geojson", ".json")
GEOMETRY_SUFFIXES = (*GEOJSON_SUFFIXES, ".gpkg", ".shp", ".kml", ".kmz", ".gml", ".zip")
DELIMITED_SUFFIXES = (".csv", ".tsv", ".txt")
SPREADSHEET_SUFFIXES = (".xlsx", ".ods")
SOURCE_SUFFIXES = (*GEOMETRY_SUFFIXES, *DELIMITED_SUFFIXES, *SPREADSHEET_SUFFIXES)
DELIMITERS = ",;\t|"
MAX_TITLE_ROW_COUNT = 30
TOTAL_LABELS = ("toplam", "geneltoplam", "aratoplam", "total")

Row = dict[str, str]


class UnreadableFileError(Exception):
    """No row of the file can be used."""


@dataclass(frozen=True)
class SourceTable:
    rows: list[Row]
    feature_names: list[str]
    geometries: GeometryArray | None = None
    crs: str | None = None


def list_source_files(path: Path, has_geometry: bool) -> list[Path]:
    """Return `path`, or the data files in that directory and below it."""
    if not path.exists():
        raise UnreadableFileError("file or directory not found")
    if path.is_file():
        return [path]
    suffixes = GEOMETRY_SUFFIXES if has_geometry else (".csv", ".tsv", *SPREADSHEET_SUFFIXES)
    files = sorted(
        file
        for file in path.rglob("*")
        if file.suffix.lower() in suffixes and not file.name.startswith((".", "~$"))
    )
    if not files:
        raise UnreadableFileError(f"directory has no file ending in {', '.join(suffixes)}")
    return files


def read_tables(
    path: Path, source: Source, record_type: type[Record], has_geometry: bool
) -> list[SourceTable]:
    """Return one table for each selected layer or sheet of the file."""
    try:
        if path.suffix.lower() in DELIMITED_SUFFIXES and not has_geometry:
            return [_read_delimited_file(path, source, record_type)]
        read_layer = _read_sheet if path.suffix.lower() in SPREADSHEET_SUFFIXES else _read_features
        with warnings.catch_warnings():
            # GDAL warns of open rings and mixed geometry types, which are validated later.
            warnings.simplefilter("ignore", RuntimeWarning)
            layer_names = _select_layers(path, source)
            return [read_layer(path, name, source, record_type) for name in layer_names]
    except UnicodeDecodeError as error:
        raise UnreadableFileError(
            f"text is not valid {error.encoding}; "
            'set the layer\'s encoding, for example encoding = "windows-1254"'
        ) from error
    except (DataSourceError, DataLayerError, OSError, csv.Error, json.JSONDecodeError) as error:
        raise UnreadableFileError(f"cannot read the file: {error}") from error


def _select_layers(path: Path, source: Source) -> list[str | None]:
    if source.layer:
        return list(source.layer)
    suffix = path.suffix.lower()
    # A GeoJSON file has one layer, and listing it would parse the whole file again.
    if suffix in GEOJSON_SUFFIXES:
        return [None]
    # list_layers takes no WRITE_GFS option, so it gets a GML file's content instead of its path.
    layers = pyogrio.list_layers(path.read_bytes() if suffix == ".gml" else path)
    layer_names = [name for name, _ in layers if name != "layer_styles"]
    if len(layer_names) > 1:
        raise UnreadableFileError(f"file has several layers; set layer to any of {layer_names}")
    return layer_names or [None]


def _read_features(
    path: Path, layer_name: str | None, source: Source, record_type: type[Record]
) -> SourceTable:
    # GDAL would otherwise cache a GML schema beside the file, and could apply it to a newer export.
    options = {"WRITE_GFS": "NO"} if path.suffix.lower() == ".gml" else {}
    metadata, feature_ids, geometries, columns = pyogrio.raw.read(
        path, layer=layer_name, encoding=source.encoding, force_2d=True, return_fids=True, **options
    )
    if path.suffix.lower() in GEOJSON_SUFFIXES:
        _validate_feature_count(path, len(feature_ids))
    column_names = metadata["fields"].tolist()
    match = match_fields(column_names, record_type, source.fields)
    if len(feature_ids):
        _validate_match(match, column_names)
    prefix = f"layer {layer_name} " if len(source.layer) > 1 else ""
    feature_names = [f"{prefix}feature {feature_id}" for feature_id in feature_ids.tolist()]
    return SourceTable(
        rows=_make_rows([column.tolist() for column in columns], len(feature_ids), match),
        feature_names=feature_names,
        geometries=None if geometries is None else shapely.from_wkb(geometries, on_invalid="fix"),
        crs=metadata["crs"],
    )


def _validate_feature_count(path: Path, read_count: int) -> None:
    """GDAL skips a GeoJSON feature whose type is not "Feature", without a warning."""
    document = json.loads(path.read_text(encoding="utf-8-sig", errors="replace"), strict=False)
    features = document.get("features") or []
    if len(features) == read_count:
        return
    for index, feature in enumerate(features):
        if not isinstance(feature, dict) or feature.get("type") != "Feature":
            raise UnreadableFileError(f'feature {index} lacks "type": "Feature"')


def _read_sheet(
    path: Path, layer_name: str | None, source: Source, record_type: type[Record]
) -> SourceTable:
    _, row_numbers, _, columns = pyogrio.raw.read(
        path, layer=layer_name, return_fids=True, HEADERS="DISABLE", FIELD_TYPES="STRING"
    )
    cells = zip(*(column.tolist() for column in columns), strict=True)
    prefix = f"sheet {layer_name} " if len(source.layer) > 1 else ""
    rows = {f"{prefix}row {number}": row for number, row in zip(row_numbers, cells, strict=True)}
    return _read_grid(rows, source, record_type)


def _read_delimited_file(path: Path, source: Source, record_type: type[Record]) -> SourceTable:
    # GDAL takes the delimiter and the column count from the first line, which may be a title.
    text = path.read_text(encoding=source.encoding or "utf-8").removeprefix("\ufeff")

    def count_header_fields(delimiter: str) -> int:
        title_lines = text.split("\n", MAX_TITLE_ROW_COUNT)[:MAX_TITLE_ROW_COUNT]
        _, match = _find_header(csv.reader(title_lines, delimiter=delimiter), source, record_type)
        return len(match.column_indices)

    reader = csv.reader(
        io.StringIO(text), delimiter=max(DELIMITERS, key=count_header_fields), skipinitialspace=True
    )
    return _read_grid(
        {f"row {number}": row for number, row in enumerate(reader, 1)}, source, record_type
    )


def _find_header(
    rows: Iterable[Sequence[str | None]], source: Source, record_type: type[Record]
) -> tuple[int, FieldMatch]:
    """Return the index and the match of the row that names the most fields."""
    matches = (
        match_fields([cell or "" for cell in row], record_type, source.fields)
        for row in itertools.islice(rows, MAX_TITLE_ROW_COUNT)
    )
    return max(
        enumerate(matches),
        key=lambda candidate: len(candidate[1].column_indices),
        default=(0, match_fields([], record_type, source.fields)),
    )


def _read_grid(
    grid: Mapping[str, Sequence[str | None]], source: Source, record_type: type[Record]
) -> SourceTable:
    """Read the rows below the header. Skip empty rows, totals and repeats of the header."""
    if not grid:
        raise UnreadableFileError("file is empty")
    header_index, match = _find_header(grid.values(), source, record_type)
    (_, header), *body = list(grid.items())[header_index:]
    _validate_match(match, header)
    for row_name, cells in body:
        if len(cells) > len(header) and any(map(convert_to_text, cells[len(header) :])):
            raise UnreadableFileError(
                f"{row_name} has more cells than the header; quote values that contain commas"
            )
    data = {name: cells for name, cells in body if cells != header and not _is_total_row(cells)}
    # The header pads short rows to its own length.
    columns = [column[1:] for column in itertools.zip_longest(header, *data.values())]
    rows = dict(zip(data, _make_rows(columns, len(data), match), strict=True))
    return SourceTable(
        rows=[row for row in rows.values() if row],
        feature_names=[name for name, row in rows.items() if row],
    )


def _is_total_row(cells: Sequence[str | None]) -> bool:
    return fold_text(next(filter(None, cells), "")) in TOTAL_LABELS


def _validate_match(match: FieldMatch, column_names: Sequence[str | None]) -> None:
    if match.missing_fields:
        raise UnreadableFileError(
            f"no column for {', '.join(match.missing_fields)} among {list(column_names)}; "
            'name it in the layer\'s fields, for example fields = { block = "ADA_NO" }'
        )
    if match.repeated_columns:
        raise UnreadableFileError(f"column {match.repeated_columns[0]!r} appears more than once")


def _make_rows(columns: Sequence[Sequence[object]], row_count: int, match: FieldMatch) -> list[Row]:
    rows: list[Row] = [{} for _ in range(row_count)]
    for field_name, indices in match.column_indices.items():
        for index in reversed(indices):
            for row, text in zip(rows, map(convert_to_text, columns[index]), strict=True):
                if text is not None:
                    row[field_name] = text
    for field_name, index in match.qualifier_indices.items():
        for row, value in zip(rows, columns[index], strict=True):
            qualifier = fold_text(str(value))
            if qualifier == "serbest":
                row[field_name] = qualifier
            elif qualifier == "gecerlidegil":
                row.pop(field_name, None)
    return rows
