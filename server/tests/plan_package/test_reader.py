import sqlite3
from contextlib import closing
from datetime import date

import pytest

from pafta.plan_package.reader import PackageError, open_package


def test_metadata_comes_from_the_manifest(package_path):
    with open_package(package_path) as package:
        metadata = package.metadata

    assert (metadata.version, metadata.published_at, metadata.legal_status, metadata.district) == (
        "1",
        date(2027, 1, 10),
        "unknown",
        "Test plan",
    )


@pytest.mark.parametrize("text", ["baklali", "BAKLALI", "Baklalı Mah."])
def test_neighbourhood_is_found_by_any_spelling(package_path, text):
    with open_package(package_path) as package:
        assert package.find_neighbourhood(text).id == "baklali"


def test_zoning_type_is_found_by_name(package_path):
    with open_package(package_path) as package:
        assert package.find_zoning_type("PARK").legend_color == "#249C22"


def test_unknown_parcel_is_none(package_path):
    with open_package(package_path) as package:
        assert package.find_old_parcel("baklali-1-1") is None


@pytest.mark.parametrize(
    ("statement", "message"),
    [
        ("PRAGMA user_version = 2", "unsupported package format 2"),
        ("DROP TABLE allocations", "column allocations.allocated_area_m2 is missing"),
        ("DELETE FROM old_parcels WHERE parcel = 7", "checksum does not match"),
        ("DELETE FROM plan_meta", "not a valid plan package"),
    ],
)
def test_altered_package_is_refused(package_path, statement, message):
    with closing(sqlite3.connect(package_path)) as connection:
        connection.executescript(statement)

    with pytest.raises(PackageError, match=message):
        open_package(package_path)


@pytest.mark.parametrize("byte_count", [0, 50, 20_000, -4096])
def test_truncated_package_is_refused(package_path, byte_count):
    package_path.write_bytes(package_path.read_bytes()[:byte_count])

    with pytest.raises(PackageError):
        open_package(package_path)


def test_missing_package_is_refused(tmp_path):
    with pytest.raises(PackageError, match="file not found"):
        open_package(tmp_path / "missing.db")
