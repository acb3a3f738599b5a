"""Builds a variant's package only when the generator or the builder has changed."""

import fcntl
import hashlib
import shutil
import sys
from contextlib import redirect_stdout
from pathlib import Path

from dev.sample_plan.variants import Variant

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]
CACHE_DIRECTORY = SERVER_DIRECTORY.parent / ".cache" / "plans"
CODE_DIRECTORIES = (
    SERVER_DIRECTORY / "dev" / "sample_plan",
    SERVER_DIRECTORY / "pafta" / "plan_builder",
    SERVER_DIRECTORY / "pafta" / "plan_package",
)


def ensure_package(variant: Variant, cache_directory: Path = CACHE_DIRECTORY) -> Path:
    """Return the path of the variant's package, building it first if it is missing or stale."""
    cache_directory.mkdir(parents=True, exist_ok=True)
    package_path = cache_directory / f"{variant}.db"
    hash_path = cache_directory / f"{variant}.hash"
    with (cache_directory / f"{variant}.lock").open("w") as lock_file:
        fcntl.flock(lock_file, fcntl.LOCK_EX)
        code_hash = compute_code_hash()
        if package_path.exists() and hash_path.exists() and hash_path.read_text() == code_hash:
            return package_path
        hash_path.unlink(missing_ok=True)
        with redirect_stdout(sys.stderr):
            build_variant(variant, cache_directory / variant, package_path)
        hash_path.write_text(code_hash)
    return package_path


def compute_code_hash() -> str:
    digest = hashlib.sha256()
    for directory in CODE_DIRECTORIES:
        for path in sorted(directory.rglob("*")):
            if path.is_file() and "__pycache__" not in path.parts:
                digest.update(path.name.encode() + path.read_bytes())
    return digest.hexdigest()


def build_variant(variant: Variant, source_directory: Path, package_path: Path) -> None:
    """Write the variant's sources and build them. The builder replaces package_path atomically."""
    # Imported here so that a cache hit does not load GDAL, PROJ and GEOS.
    from dev.sample_plan.generate import generate_plan
    from dev.sample_plan.sources import write_sources
    from pafta.plan_builder.build import build_package

    print(f"Generating the {variant} plan")
    shutil.rmtree(source_directory, ignore_errors=True)
    build_package(write_sources(generate_plan(variant), source_directory), package_path)
