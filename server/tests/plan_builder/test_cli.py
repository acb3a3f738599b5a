from typer.testing import CliRunner

from pafta.cli import app
from tests.plan_builder.sources import make_new_parcel


def run_build(sources, output_path):
    arguments = ["plan", "build", str(sources.write_manifest()), "--output", str(output_path)]
    return CliRunner().invoke(app, arguments)


def test_build_prints_the_package_checksum(sources):
    result = run_build(sources, sources.package_path)

    assert result.exit_code == 0
    assert f"SHA-256: {sources.build_package().sha256}" in result.stdout


def test_bad_source_exits_non_zero_and_writes_nothing(sources):
    sources.set_features("new_parcels", [make_new_parcel(far="x")])

    result = run_build(sources, sources.package_path)

    assert result.exit_code == 1
    assert "new_parcels.geojson, feature 0: far = 'x'" in result.stderr
    assert not sources.package_path.exists()


def test_output_never_replaces_a_source_file(sources):
    source_path = sources.directory / "old_parcels.geojson"
    previous_bytes = source_path.read_bytes()

    result = run_build(sources, source_path)

    assert result.exit_code != 0
    assert source_path.read_bytes() == previous_bytes
