"""Builds a plan package from a source manifest."""

import gc
import hashlib
import sqlite3
from collections.abc import Callable, Iterator
from concurrent.futures import Executor, ThreadPoolExecutor
from contextlib import closing, contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

from pafta.plan_builder.content_hashes import compute_content_hashes
from pafta.plan_builder.distances import measure_distances
from pafta.plan_builder.map_layers import compute_map_layers, write_map_layers
from pafta.plan_builder.metadata_tables import write_metadata
from pafta.plan_builder.overlay_check import check_overlay
from pafta.plan_builder.parcel_tables import (
    write_new_parcels,
    write_old_parcels,
    write_parcel_links,
)
from pafta.plan_builder.plan import Plan, load_plan
from pafta.plan_builder.problems import Problem, ProblemLog
from pafta.plan_builder.surrounding_tables import write_surroundings
from pafta.plan_package import FORMAT_VERSION, SCHEMA_PATH
from pafta.plan_package.models import RegisterCheck

PAGE_SIZE_BYTES = 8192
COUNTED_TABLES = (
    "neighbourhoods",
    "zoning_types",
    "old_parcels",
    "new_parcels",
    "overlaps",
    "allocations",
    "plan_areas",
    "roads",
    "bridges",
    "facilities",
    "buildings",
)


@dataclass(frozen=True)
class BuildSummary:
    row_counts: dict[str, int]
    repairs: list[Problem]
    warnings: list[Problem]
    register_check: RegisterCheck
    register_differences: list[Problem]
    size_bytes: int
    sha256: str


def build_package(
    manifest_path: Path,
    output_path: Path,
    report_progress: Callable[[str], None] = lambda step: None,
) -> BuildSummary:
    """Write the package atomically, or raise SourceError with every problem in the sources."""
    log = ProblemLog()
    with (
        _pause_garbage_collection(),
        ThreadPoolExecutor() as executor,
        closing(sqlite3.connect(":memory:")) as connection,
    ):
        report_progress("Reading, validating and overlaying the sources")
        plan = load_plan(manifest_path, log, executor)
        check_overlay(plan, log)
        log.raise_for_errors()

        report_progress(
            f"Writing {len(plan.old_parcels)} old and {len(plan.new_parcels)} new parcels"
        )
        _fill_database(connection, plan, executor)
        _save_database(connection, output_path)
        row_counts = {
            table: connection.execute(f"SELECT count(*) FROM {table}").fetchone()[0]
            for table in COUNTED_TABLES
        }
    with output_path.open("rb") as file:
        sha256 = hashlib.file_digest(file, "sha256").hexdigest()
    return BuildSummary(
        row_counts=row_counts,
        repairs=log.repairs,
        warnings=log.warnings,
        register_check=plan.register.status,
        register_differences=plan.register.differences,
        size_bytes=output_path.stat().st_size,
        sha256=sha256,
    )


@contextmanager
def _pause_garbage_collection() -> Iterator[None]:
    """A build allocates millions of acyclic objects, which each collection would rescan."""
    was_enabled = gc.isenabled()
    gc.disable()
    try:
        yield
    finally:
        if was_enabled:
            gc.enable()


def _fill_database(connection: sqlite3.Connection, plan: Plan, executor: Executor) -> None:
    map_layers = executor.submit(compute_map_layers, plan)
    distances = executor.submit(measure_distances, plan)
    connection.execute(f"PRAGMA page_size = {PAGE_SIZE_BYTES}")
    connection.execute(f"PRAGMA user_version = {FORMAT_VERSION}")
    connection.executescript(SCHEMA_PATH.read_text(encoding="utf-8"))
    content_hashes = compute_content_hashes(plan)
    write_new_parcels(connection, plan)
    write_surroundings(connection, plan)
    write_old_parcels(connection, plan, distances.result(), content_hashes)
    write_parcel_links(connection, plan, distances.result())
    write_metadata(connection, plan)
    write_map_layers(connection, map_layers.result())
    connection.commit()


def _save_database(connection: sqlite3.Connection, output_path: Path) -> None:
    output_path.parent.mkdir(parents=True, exist_ok=True)
    with TemporaryDirectory(dir=output_path.parent, prefix=".plan-build-") as directory:
        temporary_path = Path(directory) / output_path.name
        connection.execute("VACUUM INTO ?", (str(temporary_path),))
        temporary_path.replace(output_path)
