import json

import pytest
from typer.testing import CliRunner

from pafta.cli import app


def run_plan_command(*arguments):
    return CliRunner().invoke(app, ["plan", *map(str, arguments)])


@pytest.mark.parametrize("number", ["142/7", "0142 / 7", "142-7"])
def test_lookup_prints_json(package_path, number):
    result = run_plan_command("lookup", package_path, "BAKLALI", number, "--json")

    parcel = json.loads(result.stdout)
    (overlap,) = parcel["overlaps"]
    assert (parcel["area_m2"], parcel["allocations"]) == (4000, [])
    assert (overlap["zoning_type"], overlap["overlap_ratio"]) == ("park", 0.36)


def test_lookup_prints_the_remainder(package_path):
    result = run_plan_command("lookup", package_path, "Baklalı", "142/7")

    assert "64.0% outside the plan" in result.stdout


@pytest.mark.parametrize(
    ("neighbourhood", "number", "message"),
    [
        ("Baklalı", "142/99", "Parcel baklali-142-99 not found"),
        ("Boyalık", "142/7", "Unknown neighbourhood 'Boyalık'"),
        ("Baklalı", "abc", "Invalid BLOCK/PARCEL 'abc'"),
    ],
)
def test_failed_lookup_exits_non_zero(package_path, neighbourhood, number, message):
    result = run_plan_command("lookup", package_path, neighbourhood, number)

    assert result.exit_code == 1
    assert message in result.stderr


def test_diff_classifies_every_parcel(package_path, amended_package_path):
    result = run_plan_command("diff", package_path, amended_package_path, "--json")

    assert json.loads(result.stdout) == {
        "added_ids": ["baklali-142-8"],
        "removed_ids": ["baklali-142-5"],
        "changed_ids": ["baklali-142-7"],
        "unchanged_count": 1,
    }


def test_diff_shows_before_and_after(package_path, amended_package_path):
    result = run_plan_command("diff", package_path, amended_package_path)

    heading, before, after, *_ = result.stdout.splitlines()
    assert heading == "changed baklali-142-7"
    assert "far=1.0" in before
    assert "far=1.5" in after


def test_diff_refuses_a_missing_package(package_path, tmp_path):
    result = run_plan_command("diff", package_path, tmp_path / "missing.db")

    assert result.exit_code == 1
    assert "file not found" in result.stderr
