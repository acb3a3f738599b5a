import json

import pytest

from pafta.plan_builder.zoning_types import Legend, load_national_legend
from pafta.plan_package import LANGUAGES
from tests.plan_builder.sources import make_new_parcel

HEADER = "id,legend_color,name_tr,name_en\n"


def test_national_legend_has_every_language():
    assert {tuple(row.names) for row in load_national_legend()} == {LANGUAGES}


def test_every_national_name_finds_its_own_type():
    rows = load_national_legend()
    legend = Legend("national", {row.id: row for row in rows})

    assert [legend.find_id(row.name_tr) for row in rows] == [row.id for row in rows]


@pytest.mark.parametrize("text", ["commercial", "TİCARET ALANI", "Ticaret", "TicaretAlani"])
def test_national_legend_is_the_default(sources, text):
    sources.set_features("new_parcels", [make_new_parcel(zoning_type=text)])

    rows = sources.build_rows("SELECT id, legend_color, category FROM zoning_types")

    assert rows == [("commercial", "#E00021", "commercial")]


def test_national_legend_fills_only_missing_fields(sources):
    sources.set_table("zoning_types", HEADER + "park,00ff00,PARK ALANI,City park\n")

    ((color, category, names_json),) = sources.build_rows(
        "SELECT legend_color, category, names FROM zoning_types"
    )

    names = json.loads(names_json)
    assert (color, category, names["en"], names["ru"]) == ("#00FF00", "green", "City park", "Парк")


def test_unknown_type_error_names_the_feature(sources):
    sources.set_table("zoning_types", HEADER + "hotel,#FF7300,Otel alanı,\n")

    assert sources.build_error_text() == (
        "new_parcels.geojson, feature 0: zoning_type = 'park' is missing from zoning_types.csv"
    )


def test_conflicting_definitions_are_an_error(sources):
    sources.set_table("zoning_types", HEADER + "park,#000000,Park,\npark,#FFFFFF,Park,\n")

    assert "row 3: id = 'park' is defined twice" in sources.build_error_text()


def test_official_plan_needs_every_language(sources):
    sources.manifest["is_sample"] = False
    sources.set_table("zoning_types", HEADER + "park,#249C22,Kanal parkı,Canal park\n")

    assert "name_ar, name_de, name_es, name_fa, name_fr, name_ru must" in sources.build_error_text()
