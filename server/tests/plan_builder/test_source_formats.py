import json

import numpy as np
import pyogrio
import pytest
import shapely

from tests.plan_builder.sources import make_box, make_new_parcel, make_old_parcel

REGISTER_HEADER = "neighbourhood,block,parcel,area_m2\n"


@pytest.mark.parametrize(
    ("suffix", "options"),
    [
        (".geojson", {"crs": "EPSG:4326"}),
        (".gpkg", {}),
        (".gpkg", {"crs": "EPSG:3857"}),
        (".shp", {}),
        (".shp", {"encoding": "windows-1254"}),
        (".kml", {"crs": "EPSG:4326", "driver": "LIBKML"}),
        (".gml", {"driver": "GML"}),
        (".gml", {"crs": "EPSG:4326", "driver": "GML"}),
    ],
)
def test_geometry_formats_give_the_same_result(sources, suffix, options):
    sources.set_features("old_parcels", [make_old_parcel()], suffix, **options)
    sources.set_features("new_parcels", [make_new_parcel(make_box(width=36))], suffix, **options)

    parcel = sources.build_parcel()

    assert (parcel.area_m2, parcel.overlaps[0].overlap_ratio) == (4000, 0.36)


def test_csv_with_a_wkt_column_is_a_geometry_source(sources):
    options = {"layer_options": {"GEOMETRY": "AS_WKT"}}
    sources.set_features("old_parcels", [make_old_parcel()], ".csv", **options)
    sources.manifest["old_parcels"]["crs"] = "EPSG:5254"

    assert sources.build_parcel().area_m2 == 4000


@pytest.mark.parametrize(
    "fields",
    [
        {"Mahalle": "Baklalı", "Ada": "142", "ParselNo": "7", "Alan": "4.010,50"},
        {"mahalleAd": "Baklalı", "adaNo": "142", "parselNo": "7", "alan": "4010,50"},
        {"MAHALLE_ADI": "BAKLALI", "ADA_NO": 142.0, "PARSEL_NO": 7.0, "YÜZÖLÇÜMÜ": 4010.5},
    ],
)
def test_land_registry_field_names_need_no_mapping(sources, fields):
    sources.set_features("old_parcels", [{"geometry": make_box(), **fields}])

    parcel = sources.build_parcel()

    assert (parcel.area_m2, parcel.area_source) == (4010.5, "deed")


def test_plangml_field_names_need_no_mapping(sources):
    fields = {
        "EmsalKaks": "1,50",
        "Taks": 0.3,
        "TaksTip": "GecerliDegil",
        "YapiYuksekligi": 0.0,
        "YapiYuksekligiTip": "Serbest",
        "KatAdedi": 5,
        "OnBahceMesafesi": 5.0,
        "YanBahceMesafesi": 0.0,
    }
    sources.set_features("new_parcels", [make_new_parcel(**fields)])

    rows = sources.build_rows(
        "SELECT far, coverage, max_height_m, storey_count, front_setback_m, side_setback_m"
        " FROM new_parcels"
    )

    assert rows == [(1.5, None, "unrestricted", 5, 5, 0)]


def test_fields_setting_maps_a_source_name(sources):
    sources.set_features("old_parcels", [make_old_parcel(block=1, BLOK=142)])
    sources.manifest["old_parcels"]["fields"] = {"block": "BLOK"}

    assert sources.build_parcel().block == 142


def test_missing_column_error_lists_the_columns(sources):
    feature = {"geometry": make_box(), "Mahalle": "Baklalı", "BLOK": 142, "Parsel": 7}
    sources.set_features("old_parcels", [feature])

    assert "no column for block among ['Mahalle', 'BLOK', 'Parsel']" in sources.build_error_text()


def test_unlisted_fields_stay_out_of_the_package(sources):
    sources.set_features("old_parcels", [make_old_parcel(Malik="OWNER NAME")])

    sources.build_package()

    assert b"OWNER NAME" not in sources.package_path.read_bytes()


def write_layers_by_land_use(sources):
    housing = {"geometry": make_box(width=60), "KonutTip": "GelismeKonut"}
    park = {"geometry": make_box(x=60, width=40), "AcikYesilTip": "Park"}
    sources.write_features("plan.gpkg", [housing], layer="Konut")
    sources.write_features("plan.gpkg", [park], layer="AcikYesilAlan")


def test_several_layers_are_read_as_one(sources):
    write_layers_by_land_use(sources)
    sources.manifest["new_parcels"] = {
        "path": "plan.gpkg",
        "layer": ["Konut", "AcikYesilAlan"],
        "fields": {"zoning_type": ["KonutTip", "AcikYesilTip"]},
    }

    overlaps = sources.build_parcel().overlaps

    assert [overlap.zoning_type for overlap in overlaps] == ["residential_development", "park"]


def test_file_with_several_layers_needs_the_layer_setting(sources):
    write_layers_by_land_use(sources)
    sources.manifest["new_parcels"] = {"path": "plan.gpkg"}

    assert "set layer to any of ['Konut', 'AcikYesilAlan']" in sources.build_error_text()


def test_directory_of_downloads_keeps_a_repeated_parcel_once(sources):
    sources.write_features("downloads/7.geojson", [make_old_parcel()])
    sources.write_features("downloads/7 (1).geojson", [make_old_parcel()])
    sources.write_features("downloads/8.geojson", [make_old_parcel(make_box(y=40), parcel=8)])
    sources.manifest["old_parcels"] = {"path": "downloads"}

    assert sources.build_rows("SELECT parcel FROM old_parcels") == [(7,), (8,)]


def write_shapefile_without_cpg(sources):
    sources.set_features("old_parcels", [make_old_parcel()], ".shp", encoding="windows-1254")
    (sources.directory / "old_parcels.cpg").unlink()


def test_encoding_setting_decodes_a_shapefile(sources):
    write_shapefile_without_cpg(sources)
    sources.manifest["old_parcels"]["encoding"] = "windows-1254"

    assert sources.build_rows("SELECT names FROM neighbourhoods") == [('{"tr":"Baklalı"}',)]


def test_misdecoded_name_error_names_the_encoding_setting(sources):
    write_shapefile_without_cpg(sources)

    error_text = sources.build_error_text()

    assert "Baklalý" in error_text
    assert 'encoding = "windows-1254"' in error_text


def test_undecodable_table_error_names_the_encoding_setting(sources):
    sources.set_table("cadastral_register", REGISTER_HEADER + "Baklalı,142,7,4000", "windows-1254")

    assert 'encoding = "windows-1254"' in sources.build_error_text()


@pytest.mark.parametrize(
    "text",
    [
        pytest.param(REGISTER_HEADER + "Baklalı,142,7,4010.5\n", id="clean"),
        pytest.param("Mahalle;Ada;Parsel;Alan\r\nBaklalı;142;7;4.010,50\r\n", id="semicolons"),
        pytest.param("Mahalle\tAda\tParsel\tAlan\nBaklalı\t142\t7\t4010,5\n", id="tabs"),
        pytest.param("\ufeff" + REGISTER_HEADER + 'Baklalı,142,7,"4010,5"\n', id="BOM"),
        pytest.param(REGISTER_HEADER + "\n,,,\nBaklalı,142,7,4010.5\n\n", id="empty rows"),
        pytest.param("Tapu, 2027\n\nMahalle;Ada;Parsel;Alan\nBaklalı;142;7;4010,5", id="title"),
        pytest.param(REGISTER_HEADER + "Baklalı,142,7,4010.5\nTOPLAM,,,4010.5\n", id="total"),
        pytest.param(REGISTER_HEADER * 2 + "Baklalı,142,7,4010.5\n", id="repeated header"),
    ],
)
def test_table_layouts_give_the_same_result(sources, text):
    sources.set_table("cadastral_register", text)

    assert sources.build_parcel().area_m2 == 4010.5


def test_unquoted_decimal_comma_is_an_error(sources):
    sources.set_table("cadastral_register", REGISTER_HEADER + "Baklalı,142,7,4010,5\n")

    assert "row 2 has more cells than the header" in sources.build_error_text()


def set_register_spreadsheet(sources, area):
    """Write a title, an empty row, the header and one parcel."""
    rows = [[None] * 4, ["Mahalle", "Ada", "Parsel", "Alan"], ["Baklalı", "142", "7", area]]
    columns = list(np.array(rows, dtype=object).T)
    pyogrio.raw.write(sources.directory / "register.xlsx", None, columns, ["Tapu", "a", "b", "c"])
    sources.manifest["cadastral_register"] = {"path": "register.xlsx"}


def test_spreadsheet_with_a_title_is_read(sources):
    set_register_spreadsheet(sources, "4.010,50")

    assert sources.build_parcel().area_m2 == 4010.5


def test_spreadsheet_error_names_the_row(sources):
    set_register_spreadsheet(sources, "#REF!")

    assert "register.xlsx, row 4: area_m2 = '#REF!'" in sources.build_error_text()


@pytest.mark.parametrize("feature_type", ["Featur", "feature", None])
def test_geojson_feature_with_a_wrong_type_is_an_error(sources, feature_type):
    parcels = [make_old_parcel(), make_old_parcel(make_box(y=40), parcel=8)]
    sources.set_features("old_parcels", parcels)
    path = sources.directory / "old_parcels.geojson"
    collection = json.loads(path.read_bytes())
    collection["features"][1]["type"] = feature_type
    path.write_text(json.dumps(collection))

    assert 'old_parcels.geojson: feature 1 lacks "type": "Feature"' in sources.build_error_text()


def test_geojson_column_may_mix_numbers_and_text(sources):
    parcels = [make_old_parcel(area_m2=1), make_old_parcel(make_box(y=40), parcel=8, area_m2=1)]
    sources.set_features("old_parcels", parcels)
    path = sources.directory / "old_parcels.geojson"
    collection = json.loads(path.read_bytes())
    for feature, area in zip(collection["features"], [4010.5, "3.990,25"], strict=True):
        feature["properties"]["area_m2"] = area
    path.write_text(json.dumps(collection))

    assert sources.build_rows("SELECT area_m2 FROM old_parcels") == [(4010.5,), (3990.25,)]


def test_gml_without_a_schema_is_read_without_writing_beside_it(sources):
    sources.set_features("old_parcels", [make_old_parcel()], ".gml", driver="GML")
    (sources.directory / "old_parcels.xsd").unlink()

    assert sources.build_parcel().area_m2 == 4000
    assert not (sources.directory / "old_parcels.gfs").exists()


def test_polygon_is_extracted_from_a_collection(sources):
    placemark = shapely.GeometryCollection([shapely.Point(5, 5), make_box()])
    sources.set_features("old_parcels", [make_old_parcel(placemark)])

    assert sources.build_parcel().area_m2 == 4000


@pytest.mark.parametrize("content", [b"", b'{"type": "FeatureColl', b"\x00\x01\x02"])
def test_unreadable_file_is_named(sources, content):
    (sources.directory / "old_parcels.geojson").write_bytes(content)

    assert "old_parcels.geojson: cannot read the file" in sources.build_error_text()
