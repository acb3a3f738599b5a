import pytest

from tests.plan_builder.sources import make_box, make_new_parcel

HEADER = (
    "old_neighbourhood;old_block;old_parcel;new_neighbourhood;new_block;new_parcel;"
    "allocated_area_m2\n"
)


@pytest.fixture(autouse=True)
def _numbered_new_parcels(sources):
    number = {"neighbourhood": "Baklalı", "block": 900}
    parcels = [
        make_new_parcel(make_box(width=30), parcel=1, area_m2=1200, **number),
        make_new_parcel(make_box(y=2000, height=40), parcel=2, area_m2=4000, **number),
        make_new_parcel(make_box(y=3000, height=400), parcel=3, area_m2=40_000, **number),
    ]
    sources.set_features("new_parcels", parcels)


def set_allocations(sources, *rows):
    lines = (f"BAKLALI;142;7;Baklalı;900;{parcel};{area}\n" for parcel, area in rows)
    sources.set_table("allocations", HEADER + "".join(lines))


def test_overlap_gives_no_allocation(sources):
    assert sources.build_parcel().allocations == []


def test_only_a_relocated_allocation_has_a_distance(sources):
    set_allocations(sources, (1, "1.200,00"), (2, "1000"))

    allocations = sources.build_parcel().allocations

    assert [(row.parcel, row.allocated_area_m2, row.moved_distance_m) for row in allocations] == [
        (1, 1200, 0),
        (2, 1000, 2000),
    ]


def test_allocation_marks_both_parcels_as_article18(sources):
    set_allocations(sources, (2, "2200"))

    parcel = sources.build_parcel()

    assert parcel.article18
    assert parcel.allocations[0].article18


def test_rows_of_co_owners_are_summed(sources):
    set_allocations(sources, (2, "1100"), (2, "1100"))

    assert sources.build_parcel().allocations[0].allocated_area_m2 == 2200


def test_ambiguous_area_is_resolved_against_the_parcels(sources):
    set_allocations(sources, (2, "2.200"))

    assert sources.build_parcel().allocations[0].allocated_area_m2 == 2200


def test_unknown_parcel_error_names_the_row(sources):
    set_allocations(sources, (1, "100"), (99, "100"))

    assert sources.build_error_text() == (
        "allocations.csv, row 3: unknown or invalid new parcel baklali 900/99"
    )


def test_total_above_the_old_area_error_names_the_rows(sources):
    set_allocations(sources, (2, "3000"), (3, "3000"))

    assert "row 2, row 3: allocated_area_m2 totals 6000.00 for old parcel" in (
        sources.build_error_text()
    )


def test_total_above_the_new_area_is_an_error(sources):
    set_allocations(sources, (1, "1300"))

    assert "totals 1300.00 for new parcel baklali 900/1" in sources.build_error_text()


def test_distances_start_at_the_largest_allocation(sources):
    set_allocations(sources, (1, "500"), (2, "1700"))
    school = {"geometry": make_box(y=2100).centroid, "kind": "school", "name_tr": "Okul"}
    sources.set_features("facilities", [school])

    assert sources.build_rows("SELECT distance_m FROM nearest_facilities") == [(100,)]


def test_changed_allocation_changes_the_content_hash(sources):
    set_allocations(sources, (2, "2200"))
    previous_hash = sources.build_parcel().content_hash
    set_allocations(sources, (2, "2100"))

    assert sources.build_parcel().content_hash != previous_hash
