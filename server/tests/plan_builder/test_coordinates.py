import pytest
import shapely

from tests.plan_builder.sources import georeference, make_box, make_old_parcel

ED50_TM30 = "EPSG:2320"


def write_shapefile_without_crs(sources):
    sources.set_features("old_parcels", [make_old_parcel()], ".shp")
    (sources.directory / "old_parcels.prj").unlink()


def set_control_point(sources, x, y, **settings):
    position = georeference(shapely.Point(x, y), "EPSG:4326")
    point = {"longitude": position.x, "latitude": position.y, **settings}
    sources.manifest["control_points"] = [point]


def test_file_without_crs_is_an_error(sources):
    write_shapefile_without_crs(sources)

    assert "old_parcels.shp: file declares no CRS" in sources.build_error_text()


def test_crs_setting_locates_a_file_without_crs(sources):
    write_shapefile_without_crs(sources)
    sources.manifest["old_parcels"]["crs"] = "EPSG:5254"

    assert sources.build_parcel().overlaps[0].overlap_ratio == 1


def test_projected_geojson_without_crs_is_an_error(sources):
    sources.set_features("old_parcels", [make_old_parcel()], declared_crs="EPSG:4326")

    assert "read as EPSG:4326 lies outside bounds" in sources.build_error_text()


def test_swapped_axes_are_named(sources):
    polygon = shapely.transform(georeference(make_box(), "EPSG:4326"), lambda xy: xy[:, ::-1])
    (sources.directory / "swapped.csv").write_text(f'WKT,zoning_type\n"{polygon.wkt}",park\n')
    sources.manifest["new_parcels"] = {"path": "swapped.csv", "crs": "EPSG:4326"}

    assert "the x and y axes are swapped" in sources.build_error_text()


def test_feature_outside_bounds_is_named(sources):
    distant_parcel = make_old_parcel(make_box(x=90_000), parcel=8)
    sources.set_features("old_parcels", [make_old_parcel(), distant_parcel])

    assert sources.build_error_text().startswith("old_parcels.geojson, feature 1: geometry read as")


@pytest.mark.parametrize("settings", [{}, {"neighbourhood": "BAKLALI", "block": 142, "parcel": 7}])
def test_control_point_accepts_a_correct_layer(sources, settings):
    set_control_point(sources, 100.5, 40, **settings)

    assert sources.build_parcel() is not None


def test_control_point_detects_turef_labelled_as_ed50(sources):
    sources.set_features(
        "old_parcels", [make_old_parcel(make_box(0, 0, 5, 5))], declared_crs=ED50_TM30
    )
    set_control_point(sources, 0, 0, neighbourhood="Baklalı", block=142, parcel=7)

    error_text = sources.build_error_text()

    assert "control point 1: the nearest corner of parcel baklali 142/7" in error_text
    assert "is 18" in error_text


def test_control_point_of_an_unknown_parcel_is_an_error(sources):
    set_control_point(sources, 0, 0, neighbourhood="Baklalı", block=1, parcel=1)

    assert "parcel baklali 1/1 is missing from old_parcels" in sources.build_error_text()


@pytest.mark.parametrize("crs", ["EPSG:3857", "EPSG:4326", "TUREF-30"])
def test_unsuitable_metric_crs_is_refused(sources, crs):
    sources.manifest["metric_crs"] = crs

    assert f"metric_crs = '{crs}'" in sources.build_error_text()


def test_bow_tie_is_repaired_with_both_halves(sources):
    bow_tie = shapely.Polygon([(0, 0), (100, 40), (100, 0), (0, 40)])
    sources.set_features("old_parcels", [make_old_parcel(bow_tie)])

    assert sources.build_parcel().area_m2 == 2000


def test_repair_is_reported(sources):
    bow_tie = shapely.Polygon([(0, 0), (100, 40), (100, 0), (0, 40)])
    sources.set_features("old_parcels", [make_old_parcel(bow_tie)])

    (repair,) = sources.build_package().repairs

    assert "Self-intersection" in repair.cause


@pytest.mark.parametrize(
    ("geometry", "expected"),
    [
        (shapely.LineString([(0, 0), (9, 9)]), "geometry is a LineString, expected a polygon"),
        (shapely.Polygon([(0, 0), (5, 0), (9, 0)]), "polygon has no area"),
        (shapely.Polygon(), "geometry is missing"),
    ],
)
def test_unusable_geometry_is_an_error(sources, geometry, expected):
    sources.set_features("old_parcels", [make_old_parcel(geometry)])

    assert expected in sources.build_error_text()
