"""Single blocks with a fixed use, mostly around the two bridges that the app shows first."""

import shapely

from dev.sample_plan import canal
from dev.sample_plan.grid import BAKLALI_STATION, CITY_CENTER_STATION
from dev.sample_plan.model import Block
from dev.sample_plan.neighbourhoods import find_showcase_site
from dev.sample_plan.showcase import Showcase
from dev.sample_plan.zoning_types import Zoning

MAX_DISTANCE_M = 40

LANDMARKS = {
    canal.create_point(CITY_CENTER_STATION + 80, -420): (Zoning.SQUARE, Zoning.MOSQUE),
    canal.create_point(CITY_CENTER_STATION - 210, -420): (Zoning.CULTURAL,),
    canal.create_point(CITY_CENTER_STATION + 480, -420): (Zoning.PARK,),
    canal.create_point(CITY_CENTER_STATION + 280, -780): (Zoning.HIGH_SCHOOL,),
    canal.create_point(CITY_CENTER_STATION - 290, -760): (Zoning.PARK,),
    canal.create_point(CITY_CENTER_STATION - 410, -250): (Zoning.SPORTS,),
    canal.create_point(CITY_CENTER_STATION + 350, 420): (Zoning.GOVERNMENT,),
    canal.create_point(CITY_CENTER_STATION - 80, 420): (Zoning.CULTURAL, Zoning.SQUARE),
    canal.create_point(CITY_CENTER_STATION - 480, 420): (Zoning.PARK,),
    canal.create_point(CITY_CENTER_STATION - 300, 800): (Zoning.HOSPITAL,),
    canal.create_point(CITY_CENTER_STATION + 280, 760): (Zoning.PARK,),
    canal.create_point(CITY_CENTER_STATION + 410, 250): (Zoning.SPORTS,),
    canal.create_point(BAKLALI_STATION + 345, -420): (Zoning.MOSQUE, Zoning.HEALTH),
    canal.create_point(BAKLALI_STATION + 260, -600): (Zoning.PRIMARY_SCHOOL,),
    canal.create_point(23_300, 420): (Zoning.INFRASTRUCTURE,),
    find_showcase_site(Showcase.PARK.neighbourhood): (Zoning.PARK,),
}


def add_landmarks(blocks: list[Block]) -> None:
    """Rezone the block nearest to each site, skipping sites outside the plan."""
    tree = shapely.STRtree([block.geometry for block in blocks])
    for site, zonings in LANDMARKS.items():
        for index in tree.query_nearest(site, max_distance=MAX_DISTANCE_M, all_matches=False):
            blocks[index].zonings = zonings
