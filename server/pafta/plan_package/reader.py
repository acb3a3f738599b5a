"""Opens, validates and queries a plan package."""

import sqlite3
from contextlib import ExitStack, closing
from pathlib import Path
from typing import Any, Self

from pydantic import ValidationError

from pafta.plan_package import FORMAT_VERSION, SCHEMA_PATH
from pafta.plan_package.identifiers import compute_checksum, fold_text, make_neighbourhood_id
from pafta.plan_package.models import Neighbourhood, OldParcel, PlanMetadata, ZoningType

__all__ = ["PackageError", "PlanMetadata", "PlanPackage", "open_package"]

_COLUMNS_QUERY = """
    SELECT tables.name, columns.name
    FROM sqlite_master AS tables, pragma_table_info(tables.name) AS columns
    WHERE tables.type = 'table'
"""


class PackageError(Exception):
    """The file is missing, damaged or not a plan package of a supported format."""


class PlanPackage:
    """A validated package. Use it as a context manager, or call `close`."""

    def __init__(self, connection: sqlite3.Connection) -> None:
        self._connection = connection
        rows = self._select_rows("SELECT *, ? AS format_version FROM plan_meta", FORMAT_VERSION)
        self.metadata = PlanMetadata.model_validate(rows[0] if rows else None)

    def __enter__(self) -> Self:
        return self

    def __exit__(self, *exception_info: object) -> None:
        self.close()

    def close(self) -> None:
        self._connection.close()

    def read_content_hashes(self) -> dict[str, str]:
        """Return the content hash of every old parcel, keyed by its id."""
        return dict(self._connection.execute("SELECT id, content_hash FROM old_parcels"))

    def read_neighbourhoods(self) -> dict[str, Neighbourhood]:
        rows = self._select_rows("SELECT * FROM neighbourhoods")
        return {row["id"]: Neighbourhood.model_validate(row) for row in rows}

    def read_zoning_types(self) -> dict[str, ZoningType]:
        rows = self._select_rows("SELECT * FROM zoning_types")
        return {row["id"]: ZoningType.model_validate(row) for row in rows}

    def find_neighbourhood(self, text: str) -> Neighbourhood | None:
        """Find a neighbourhood by its id or by any spelling of its Turkish name."""
        return self.read_neighbourhoods().get(make_neighbourhood_id(text))

    def find_zoning_type(self, text: str) -> ZoningType | None:
        """Find a zoning type by its exact id, else by an unambiguous spelling of its id or name."""
        zoning_types = self.read_zoning_types()
        matches = [
            zoning_type
            for zoning_type in zoning_types.values()
            if fold_text(text) in (fold_text(zoning_type.id), fold_text(zoning_type.names["tr"]))
        ]
        return zoning_types.get(text, matches[0] if len(matches) == 1 else None)

    def find_old_parcel(self, old_parcel_id: str) -> OldParcel | None:
        """Return the parcel with its overlaps and allocations, each largest first."""
        rows = self._select_rows("SELECT * FROM old_parcels WHERE id = ?", old_parcel_id)
        if not rows:
            return None
        row = rows[0]
        row["overlaps"] = self._select_new_parcels("overlaps", "overlap_ratio", row["row_id"])
        row["allocations"] = self._select_new_parcels(
            "allocations", "allocated_area_m2", row["row_id"]
        )
        return OldParcel.model_validate(row)

    def _select_new_parcels(
        self, link_table: str, order_column: str, old_row_id: int
    ) -> list[dict[str, Any]]:
        return self._select_rows(
            f"""
            SELECT *, zoning_type_id AS zoning_type
            FROM {link_table} JOIN new_parcels ON row_id = new_row_id
            WHERE old_row_id = ? ORDER BY {order_column} DESC, row_id
            """,
            old_row_id,
        )

    def _select_rows(self, query: str, *parameters: object) -> list[dict[str, Any]]:
        cursor = self._connection.execute(query, parameters)
        column_names = [column[0] for column in cursor.description]
        return [dict(zip(column_names, row, strict=True)) for row in cursor]


def open_package(path: Path) -> PlanPackage:
    """Open `path` read-only after checking its format, schema, integrity and checksum."""
    if not path.is_file():
        raise PackageError(f"{path}: file not found")
    with ExitStack() as cleanup:
        try:
            connection = sqlite3.connect(f"{path.resolve().as_uri()}?mode=ro", uri=True)
            cleanup.callback(connection.close)
            _validate_database(connection, path)
            package = PlanPackage(connection)
        except (sqlite3.DatabaseError, ValidationError) as error:
            raise PackageError(f"{path}: not a valid plan package: {error}") from error
        if compute_checksum(package.read_content_hashes()) != package.metadata.checksum:
            raise PackageError(f"{path}: plan_meta.checksum does not match the old parcels")
        cleanup.pop_all()
    return package


def _validate_database(connection: sqlite3.Connection, path: Path) -> None:
    (format_version,) = connection.execute("PRAGMA user_version").fetchone()
    if format_version != FORMAT_VERSION:
        raise PackageError(
            f"{path}: unsupported package format {format_version}, expected {FORMAT_VERSION}"
        )
    # SQLite reads the missing end of a truncated last page as zeros.
    (expected_size,) = connection.execute(
        "SELECT page_count * page_size FROM pragma_page_count, pragma_page_size"
    ).fetchone()
    if (size := path.stat().st_size) != expected_size:
        raise PackageError(f"{path}: file has {size} bytes, expected {expected_size}")
    (integrity_result,) = connection.execute("PRAGMA integrity_check(1)").fetchone()
    if integrity_result != "ok":
        raise PackageError(f"{path}: integrity check failed: {integrity_result}")
    with closing(sqlite3.connect(":memory:")) as reference:
        reference.executescript(SCHEMA_PATH.read_text(encoding="utf-8"))
        expected_columns = set(reference.execute(_COLUMNS_QUERY))
    if missing_columns := expected_columns - set(connection.execute(_COLUMNS_QUERY)):
        raise PackageError(f"{path}: column {'.'.join(min(missing_columns))} is missing")
