"""Runs the generator's steps in order."""

from datetime import date

import shapely
from shapely.geometry.base import BaseGeometry

from dev.sample_plan.allocations import create_allocations, mark_article18_parcels
from dev.sample_plan.blocks import create_blocks, number_blocks
from dev.sample_plan.bridges import create_bridges
from dev.sample_plan.buildings import create_building
from dev.sample_plan.districts import create_districts
from dev.sample_plan.facilities import create_facilities
from dev.sample_plan.landmarks import add_landmarks
from dev.sample_plan.main_roads import (
    create_bridge_corridors,
    create_main_roads,
    create_road_surface,
    split_long_road,
)
from dev.sample_plan.model import Block, Bridge, Plan, Road
from dev.sample_plan.new_parcels import create_new_parcels
from dev.sample_plan.old_parcels import create_old_parcels, register_old_parcels
from dev.sample_plan.outline import create_outline, create_plan_areas
from dev.sample_plan.relocated_showcase import create_target_parcel, insert_relocated_parcel
from dev.sample_plan.revision import revise_plan
from dev.sample_plan.showcase_editor import ShowcaseEditor
from dev.sample_plan.showcase_parcels import create_showcase_allocations, mark_showcase_parcels
from dev.sample_plan.streets import create_block_polygons, create_streets
from dev.sample_plan.variants import Variant


def generate_plan(variant: Variant) -> Plan:
    outline = create_outline(variant.size)
    shapely.prepare(outline)
    bridges = create_bridges()
    roads, blocks = lay_out_city(outline, bridges)
    new_parcels = [parcel for block in blocks for parcel in create_new_parcels(block)]
    relocation_target = create_target_parcel(new_parcels)

    old_parcels = create_old_parcels(outline)
    editor = ShowcaseEditor(old_parcels, new_parcels)
    insert_relocated_parcel(editor, relocation_target)
    mark_showcase_parcels(editor, outline)
    register_old_parcels(old_parcels)
    mark_article18_parcels(old_parcels, new_parcels)
    reserved = create_showcase_allocations(editor, relocation_target)

    plan = Plan(
        version="2027.01.1",
        published_at=date(2027, 1, 10),
        plan_areas=create_plan_areas(outline),
        roads=[piece for road in roads for piece in split_long_road(road)],
        bridges=bridges,
        old_parcels=old_parcels,
        new_parcels=new_parcels,
        allocations=reserved + create_allocations(old_parcels, new_parcels, reserved),
        facilities=create_facilities(new_parcels),
        buildings=[building for parcel in new_parcels if (building := create_building(parcel))],
    )
    if variant.is_revised:
        revise_plan(plan)
    return plan


def lay_out_city(outline: BaseGeometry, bridges: list[Bridge]) -> tuple[list[Road], list[Block]]:
    roads = create_main_roads(outline)
    main_road_surface = create_road_surface(roads) | create_bridge_corridors(bridges)
    blocks = []
    for district in create_districts(outline):
        streets = create_streets(district)
        roads += streets
        blocks += create_blocks(
            district, create_block_polygons(district, streets, main_road_surface)
        )
    add_landmarks(blocks)
    number_blocks(blocks)
    return roads, blocks
