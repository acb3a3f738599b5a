"""Bulk inserts into a package."""

import json
import sqlite3
from collections.abc import Iterable, Mapping, Sequence

import numpy as np
import shapely

from pafta.plan_builder.geometry import GeometryArray

CELL_SIZE_DEGREES = 0.004

Columns = Mapping[str, Iterable[object]]


def insert_rows(
    connection: sqlite3.Connection, table: str, rows: Iterable[Sequence[object]]
) -> None:
    """Insert rows that have a value for every column of `table`, in the schema's order."""
    column_count = len(connection.execute(f"SELECT * FROM {table} LIMIT 0").description)
    connection.executemany(f"INSERT INTO {table} VALUES ({', '.join('?' * column_count)})", rows)


def insert_columns(connection: sqlite3.Connection, table: str, columns: Columns) -> None:
    """Insert parallel columns keyed by name. SQLite numbers an omitted row_id from 1."""
    connection.executemany(
        f"INSERT INTO {table} ({', '.join(columns)}) VALUES ({', '.join('?' * len(columns))})",
        zip(*columns.values(), strict=True),
    )


def insert_cells(connection: sqlite3.Connection, table: str, geometries: GeometryArray) -> None:
    """Index WGS 84 geometries under every grid cell that their bounding boxes touch."""
    cell_bounds = np.floor(shapely.bounds(geometries) / CELL_SIZE_DEGREES).astype(int).tolist()
    rows = (
        (cell_x, cell_y, row_id)
        for row_id, (west, south, east, north) in enumerate(cell_bounds, 1)
        for cell_x in range(west, east + 1)
        for cell_y in range(south, north + 1)
    )
    insert_rows(connection, table, rows)


def serialize_names(names: dict[str, str]) -> str:
    return json.dumps(names, ensure_ascii=False, separators=(",", ":"))
