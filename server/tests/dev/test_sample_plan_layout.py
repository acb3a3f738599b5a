from collections import Counter

import pytest
import shapely

from dev.sample_plan import canal
from dev.sample_plan.generate import generate_plan
from dev.sample_plan.sources import create_layers
from dev.sample_plan.variants import Variant


@pytest.fixture(scope="module")
def plan():
    return generate_plan(Variant.TEST)


@pytest.fixture(scope="module")
def new_parcel_tree(plan):
    return shapely.STRtree([parcel.geometry for parcel in plan.new_parcels])


@pytest.fixture(scope="module")
def parcel_by_building(plan, new_parcel_tree):
    return {
        building: plan.new_parcels[new_parcel_tree.query(building.geometry, "within").item()]
        for building in plan.buildings
    }


def test_generates_the_same_plan_twice(plan):
    assert create_layers(generate_plan(Variant.TEST)) == create_layers(plan)


def test_old_parcels_do_not_overlap(plan):
    geometries = [parcel.geometry for parcel in plan.old_parcels]
    total_area = shapely.area(geometries).sum()
    assert shapely.union_all(geometries).area == pytest.approx(total_area, abs=1)


def test_no_parcel_lies_in_the_canal(new_parcel_tree):
    assert new_parcel_tree.query(canal.WATER, "intersects").size == 0


def test_no_parcel_lies_under_a_bridge(plan, new_parcel_tree):
    decks = [bridge.geometry.buffer(bridge.width_m / 2) for bridge in plan.bridges]
    assert new_parcel_tree.query(decks, "intersects").size == 0


def test_each_abutment_meets_an_arterial(plan):
    arterials = shapely.MultiLineString(
        [road.geometry for road in plan.roads if road.road_class == "arterial"]
    )
    abutments = shapely.get_parts([bridge.geometry.boundary for bridge in plan.bridges])
    assert shapely.distance(abutments, arterials).tolist() == pytest.approx([0] * 10, abs=0.01)


def test_plan_areas_cover_every_new_parcel(plan, new_parcel_tree):
    extent = shapely.union_all(list(plan.plan_areas.values())).buffer(1)
    assert extent.covers(new_parcel_tree.geometries).all()


def test_roads_are_shorter_than_one_kilometre(plan):
    assert max(road.geometry.length for road in plan.roads) < 1000


def test_buildings_respect_the_setback(parcel_by_building):
    for building, parcel in parcel_by_building.items():
        distance = building.geometry.distance(parcel.geometry.boundary)
        assert distance >= parcel.rights.front_setback_m - 0.01


def test_buildings_respect_the_coverage(parcel_by_building):
    for building, parcel in parcel_by_building.items():
        assert building.geometry.area <= parcel.rights.coverage * parcel.area_m2


def test_buildings_respect_the_floor_area_ratio(parcel_by_building):
    for building, parcel in parcel_by_building.items():
        floor_area = building.geometry.area * building.storey_count
        assert floor_area <= parcel.rights.far * parcel.area_m2


def test_facility_parcels_have_no_building(plan, parcel_by_building):
    tree = shapely.STRtree([parcel.geometry for parcel in parcel_by_building.values()])
    assert tree.query([facility.geometry for facility in plan.facilities], "within").size == 0


def test_allocations_deduct_45_percent(plan):
    allocated_areas = Counter()
    for allocation in plan.allocations:
        allocated_areas[allocation.old_parcel] += allocation.area_m2
    for parcel, area in allocated_areas.items():
        assert area == pytest.approx(0.55 * parcel.deed_area_m2, abs=0.01)
