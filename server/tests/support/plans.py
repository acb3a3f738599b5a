from tests.plan_builder.sources import PlanSources, make_box, make_new_parcel, make_old_parcel

UNCHANGED_ID = "baklali-142-6"
CHANGED_ID = "baklali-142-7"
REMOVED_ID = "boyalik-0-8"

BLOCKS_BY_PARCEL = {6: ("Baklalı", 142), 7: ("Baklalı", 142), 8: ("Boyalık", 0)}


def build_plan(directory, version, ratios_by_parcel):
    """Build a plan whose old parcels each lie under one new parcel with the given ratio."""
    sources = PlanSources(directory / version)
    sources.manifest["version"] = version
    old_parcels, new_parcels = [], []
    for parcel, ratio in ratios_by_parcel.items():
        neighbourhood, block = BLOCKS_BY_PARCEL[parcel]
        box = make_box(y=50 * parcel)
        old_parcels.append(
            make_old_parcel(box, neighbourhood=neighbourhood, block=block, parcel=parcel)
        )
        new_parcels.append(make_new_parcel(box, far=ratio))
    sources.set_features("old_parcels", old_parcels)
    sources.set_features("new_parcels", new_parcels)
    sources.build_package()
    return sources.package_path


def build_plan_versions(directory):
    """Version 1.1 reorders version 1. Version 2 changes and removes a parcel; 3 and 4 keep it."""
    versions = {
        "1": {6: 0.5, 7: 1.0, 8: 2.0},
        "1.1": {8: 2.0, 7: 1.0, 6: 0.5},
        "2": {6: 0.5, 7: 1.5},
        "3": {6: 0.5, 7: 1.5},
        "4": {6: 0.5, 7: 1.5},
    }
    return {version: build_plan(directory, version, ratios) for version, ratios in versions.items()}
