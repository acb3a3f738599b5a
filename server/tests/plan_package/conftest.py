import pytest

from tests.plan_builder.sources import PlanSources, make_box, make_new_parcel, make_old_parcel


def build_version(directory, version, parcel_numbers, far):
    """Build a plan with parcel N at y = 40 * N, where only parcel 7 has a floor area ratio."""
    sources = PlanSources(directory / version)
    sources.manifest["version"] = version
    old_parcels = [make_old_parcel(make_box(y=40 * n), parcel=n) for n in parcel_numbers]
    sources.set_features("old_parcels", old_parcels)
    sources.set_features("new_parcels", [make_new_parcel(make_box(y=280, width=36), far=far)])
    sources.build_package()
    return sources.package_path


@pytest.fixture
def package_path(tmp_path):
    return build_version(tmp_path, "1", [5, 6, 7], far=1.0)


@pytest.fixture
def amended_package_path(tmp_path):
    return build_version(tmp_path, "2", [6, 7, 8], far=1.5)
