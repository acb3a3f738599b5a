"""Converts what an operator types into a listing that fits the published plan."""

import re

from pafta.plan_builder.values import parse_area, resolve_area
from pafta.plan_package.identifiers import make_old_parcel_id, parse_parcel_number
from pafta.plan_package.models import OldParcel
from pafta.plan_package.reader import PlanPackage

PRICE_PATTERN = re.compile(
    r"₺? ?(?P<digits>[0-9]{1,15}|[0-9]{1,3}(?P<separator>[., ])[0-9]{3}(?:(?P=separator)[0-9]{3})*)"
    r"(?:[.,]00)? ?(?:₺|TL|TRY)?",
    re.IGNORECASE,
)


def parse_price(text: str) -> int:
    match = PRICE_PATTERN.fullmatch(" ".join(text.split()))
    if match is None:
        raise ValueError(f"Invalid price {text!r}; expected whole lira, such as 1.500.000")
    return int(re.sub(r"[^0-9]", "", match["digits"]))


def parse_listing_area(text: str, parcel: OldParcel | None) -> float:
    candidates = parse_area(" ".join(text.split()))
    if candidates is None:
        raise ValueError(f"Invalid area {text!r}; expected more than 0 m²")
    if parcel is not None:
        return resolve_area(candidates, parcel.area_m2)
    if len(candidates) > 1:
        readings = " or ".join(f"{candidate:g}" for candidate in candidates)
        raise ValueError(f"Area {text!r} can mean {readings} m²; write it without a separator")
    return candidates[0]


def resolve_neighbourhood_id(package: PlanPackage, text: str) -> str:
    neighbourhood = package.find_neighbourhood(text)
    if neighbourhood is None:
        known_ids = ", ".join(package.read_neighbourhoods())
        raise ValueError(f"Unknown neighbourhood {text!r}; expected one of {known_ids}")
    return neighbourhood.id


def resolve_zoning_type_id(package: PlanPackage, text: str) -> str:
    zoning_type = package.find_zoning_type(text)
    if zoning_type is None:
        known_ids = ", ".join(package.read_zoning_types())
        raise ValueError(f"Unknown zoning type {text!r}; expected one of {known_ids}")
    return zoning_type.id


def resolve_parcel(package: PlanPackage, neighbourhood_id: str, text: str) -> OldParcel:
    parcel_id = make_old_parcel_id(neighbourhood_id, *parse_parcel_number(text))
    parcel = package.find_old_parcel(parcel_id)
    if parcel is None:
        raise ValueError(f"Parcel {parcel_id} is not in plan version {package.metadata.version}")
    return parcel
