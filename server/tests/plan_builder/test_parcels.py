import json

import pytest

from pafta.plan_builder.neighbourhoods import choose_spelling
from tests.plan_builder.sources import make_box, make_new_parcel, make_old_parcel


@pytest.mark.parametrize("block", ["0", "", None])
def test_parcel_without_a_block_has_block_zero(sources, block):
    sources.set_features("old_parcels", [make_old_parcel(block=block)])

    rows = sources.build_rows(
        "SELECT old_parcels.id, has_blockless_parcels FROM old_parcels, neighbourhoods"
    )

    assert rows == [("baklali-0-7", 1)]


def test_area_is_computed_without_a_deed_area(sources):
    parcel = sources.build_parcel()

    assert (parcel.area_m2, parcel.area_source) == (4000, "computed")


@pytest.mark.parametrize("area", ["3.929", 3.929])
def test_ambiguous_area_is_resolved_against_the_polygon(sources, area):
    sources.set_features("old_parcels", [make_old_parcel(area_m2=area)])

    assert sources.build_parcel().area_m2 == 3929


def test_unresolved_area_error_names_the_value(sources):
    sources.set_features("old_parcels", [make_old_parcel(make_box(width=5), area_m2="3.429")])

    assert "feature 0: area 3.429 is ambiguous" in sources.build_error_text()


def test_deed_area_far_from_the_polygon_is_a_warning(sources):
    sources.set_features("old_parcels", [make_old_parcel(area_m2="400")])

    (warning,) = sources.build_package().warnings

    assert warning.cause == "area_m2 = 400.0 but the polygon has 4000 m²"


@pytest.mark.parametrize(
    "other_polygon",
    [
        pytest.param(make_box(y=40), id="adjacent"),
        pytest.param(make_box(y=50, width=5), id="small and near"),
        pytest.param(make_box(x=11_000), id="same size and far"),
    ],
)
def test_two_polygons_with_one_number_error_names_both(sources, other_polygon):
    parcels = [make_old_parcel(polygon, area_m2=4000) for polygon in (make_box(), other_polygon)]
    sources.set_features("old_parcels", parcels)

    assert sources.build_error_text() == (
        "old_parcels.geojson, feature 1: parcel baklali 142/7 has a different polygon in "
        "old_parcels.geojson, feature 0"
    )


def test_distant_polygon_that_contradicts_the_deed_area_is_dropped(sources):
    polygons = (make_box(x=11_000, width=20), make_box())
    sources.set_features(
        "old_parcels", [make_old_parcel(shape, area_m2=4000) for shape in polygons]
    )

    assert sources.build_parcel().overlaps[0].overlap_ratio == 1


def test_one_polygon_with_two_zoning_types_is_an_error(sources):
    sources.set_features("new_parcels", [make_new_parcel(), make_new_parcel(zoning_type="hotel")])

    assert "has a different zoning_type in" in sources.build_error_text()


def test_new_parcel_inside_another_is_an_error(sources):
    parcels = [make_new_parcel(make_box(width=50)), make_new_parcel(make_box(1, 1, 10, 10))]
    sources.set_features("new_parcels", parcels)

    assert (
        "feature 1: polygon overlaps new_parcels.geojson, feature 0" in sources.build_error_text()
    )


def test_shares_above_the_whole_parcel_are_an_error(sources):
    parcels = [make_new_parcel(make_box(width=60)), make_new_parcel(make_box(x=50))]
    sources.set_features("new_parcels", parcels)

    assert "cover 110% of old parcel baklali 142/7" in sources.build_error_text()


@pytest.mark.parametrize(("article18_width", "expected"), [(60, True), (20, False)])
def test_old_parcel_is_article18_when_most_overlaps_are(sources, article18_width, expected):
    parcels = [
        make_new_parcel(make_box(width=article18_width), article18="evet"),
        make_new_parcel(make_box(x=60, width=40), article18="hayır"),
    ]
    sources.set_features("new_parcels", parcels)

    assert sources.build_parcel().article18 is expected


def test_article18_field_marks_an_old_parcel(sources):
    sources.set_features("old_parcels", [make_old_parcel(article18=True)])

    assert sources.build_parcel().article18


def test_spellings_of_a_neighbourhood_are_merged(sources):
    sources.set_features("old_parcels", [make_old_parcel(neighbourhood="BAKLALI")])
    sources.set_features("new_parcels", [make_new_parcel(neighbourhood="Baklalı Mah.")])

    rows = sources.build_rows("SELECT id, names FROM neighbourhoods")

    assert rows == [("baklali", '{"tr":"Baklalı"}')]


@pytest.mark.parametrize(
    ("spellings", "expected"),
    [(["BAKLALI"], "Baklalı"), (["Cilingir", "ÇİLİNGİR"], "Çilingir"), (["inönü"], "İnönü")],
)
def test_display_name_uses_turkish_casing(spellings, expected):
    assert choose_spelling(spellings) == expected


def test_neighbourhoods_layer_adds_translations(sources):
    sources.set_table("neighbourhoods", "name_tr,name_ru\nBaklalı,Баклалы\n")

    ((names,),) = sources.build_rows("SELECT names FROM neighbourhoods")

    assert json.loads(names) == {"tr": "Baklalı", "ru": "Баклалы"}


def test_neighbourhood_missing_from_its_layer_is_an_error(sources):
    sources.set_table("neighbourhoods", "name_tr\nBoyalık\n")

    assert "'Baklalı' is missing from neighbourhoods.csv" in sources.build_error_text()
