import pytest

from tests.plan_builder.sources import make_old_parcel


def set_register(sources, *rows):
    lines = (f"Baklalı,142,{parcel},{area}\n" for parcel, area in rows)
    sources.set_table("cadastral_register", "Mahalle,Ada,Parsel,Alan\n" + "".join(lines))


def list_differences(sources):
    return [problem.cause for problem in sources.build_package().register_differences]


def test_check_is_not_run_without_a_register(sources):
    assert sources.build_rows("SELECT register_check FROM plan_meta") == [("not_run",)]


@pytest.mark.parametrize(("area", "expected"), [(4200, "passed"), (4400, "failed")])
def test_package_records_the_result(sources, area, expected):
    set_register(sources, (7, area))

    assert sources.build_rows("SELECT register_check FROM plan_meta") == [(expected,)]


def test_tolerance_is_a_setting(sources):
    set_register(sources, (7, 4200))
    sources.manifest["register_tolerance_ratio"] = 0.01

    assert list_differences(sources) == [
        "parcel baklali 142/7 has 4200.0 m², but its polygon has 4000.00 m²"
    ]


def test_parcels_missing_on_either_side_are_reported(sources):
    set_register(sources, (8, 4000))

    assert list_differences(sources) == [
        "parcel baklali 142/8 is missing from old_parcels",
        "parcel baklali 142/7 is missing from the register",
    ]


def test_deed_area_is_compared_too(sources):
    sources.set_features("old_parcels", [make_old_parcel(area_m2=5000)])
    set_register(sources, (7, 4000))

    assert list_differences(sources) == [
        "parcel baklali 142/7 has 4000.0 m², but its area_m2 has 5000.00 m²"
    ]


def test_parcel_listed_with_two_areas_is_an_error(sources):
    set_register(sources, (7, 4000), (7, 4001))

    assert "row 3: parcel baklali 142/7 is listed with both" in sources.build_error_text()
