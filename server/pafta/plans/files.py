"""Published package files. Each is named by its SHA-256 and has a gzip copy beside it."""

import gzip
import hashlib
import shutil
import tempfile
from pathlib import Path

GZIP_LEVEL = 5


def get_package_path(plan_directory: Path, sha256: str, *, is_compressed: bool = False) -> Path:
    return plan_directory / (f"{sha256}.db.gz" if is_compressed else f"{sha256}.db")


def compute_sha256(path: Path) -> str:
    with path.open("rb") as file:
        return hashlib.file_digest(file, "sha256").hexdigest()


def store_package(source_path: Path, plan_directory: Path, sha256: str) -> None:
    """Copy the package and its gzip copy into plan_directory. Each file appears atomically."""
    plan_directory.mkdir(parents=True, exist_ok=True)
    with tempfile.TemporaryDirectory(dir=plan_directory) as staging_name:
        staging_directory = Path(staging_name)
        plain_path = shutil.copyfile(source_path, get_package_path(staging_directory, sha256))
        gzip_path = get_package_path(staging_directory, sha256, is_compressed=True)
        with plain_path.open("rb") as source, gzip.open(gzip_path, "wb", GZIP_LEVEL) as target:
            shutil.copyfileobj(source, target)
        for path in (gzip_path, plain_path):
            path.replace(plan_directory / path.name)
