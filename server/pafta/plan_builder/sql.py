"""Bulk inserts into a package."""

import itertools
import json
import sqlite3
from collections.abc import Iterable, Mapping, Sequence

import numpy as np
import shapely

from pafta.plan_builder.geometry import GeometryArray

CELL_SIZE_DEGREES = 0.004
ROWS_PER_STATEMENT = 200

Columns = Mapping[str, Iterable[object]]


def insert_rows(
    connection: sqlite3.Connection,
    table: str,
    rows: Iterable[Sequence[object]],
    column_names: Sequence[str] = (),
) -> None:
    """Insert rows with a value for each of `column_names`, by default the schema's columns.

    One statement takes many rows, which is faster than executemany.
    """
    target = f"{table} ({', '.join(column_names)})" if column_names else table
    iterator = iter(rows)
    while batch := list(itertools.islice(iterator, ROWS_PER_STATEMENT)):
        placeholders = f"({','.join('?' * len(batch[0]))})"
        connection.execute(
            f"INSERT INTO {target} VALUES {','.join([placeholders] * len(batch))}",
            list(itertools.chain.from_iterable(batch)),
        )


def insert_columns(connection: sqlite3.Connection, table: str, columns: Columns) -> None:
    """Insert parallel columns keyed by name. SQLite numbers an omitted row_id from 1."""
    insert_rows(connection, table, zip(*columns.values(), strict=True), list(columns))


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
