"""An old parcel's result as lines of text for the operator."""

from pafta.plan_package.models import NewParcel, OldParcel

_NUMBER_FIELDS = {"neighbourhood_id", "block", "parcel"}


def list_parcel_facts(parcel: OldParcel) -> list[str]:
    facts = [f"area {parcel.area_m2:.2f} m² ({parcel.area_source})"]
    if parcel.article18:
        facts.append("Article 18" if parcel.allocations else "Article 18, allocation unknown")
    facts += [
        f"allocated {allocation.allocated_area_m2:.2f} m², {allocation.moved_distance_m} m away, "
        f"in {_describe_new_parcel(allocation)}"
        for allocation in parcel.allocations
    ]
    facts += [
        f"{overlap.overlap_ratio:.1%} under {_describe_new_parcel(overlap)}"
        for overlap in parcel.overlaps
    ]
    remainders = {
        "road": parcel.road_ratio,
        "canal": parcel.canal_ratio,
        "outside the plan": parcel.outside_ratio,
    }
    return facts + [f"{ratio:.1%} {name}" for name, ratio in remainders.items() if ratio]


def _describe_new_parcel(parcel: NewParcel) -> str:
    number = "unnumbered parcel"
    if parcel.parcel:
        number = f"{parcel.neighbourhood_id or 'parcel'} {parcel.block}/{parcel.parcel}"
    fields = parcel.model_dump(
        include=NewParcel.model_fields.keys() - _NUMBER_FIELDS, exclude_none=True
    )
    return f"{number}: " + " ".join(f"{name}={value}" for name, value in fields.items())
