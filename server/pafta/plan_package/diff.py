"""Finds the old parcels whose result differs between two plan versions."""

from collections.abc import Mapping
from dataclasses import dataclass

from pafta.plan_package.parcel_text import list_parcel_facts
from pafta.plan_package.reader import PlanPackage


@dataclass(frozen=True)
class PlanDiff:
    """Sorted old parcel ids, by kind of difference."""

    added_ids: list[str]
    removed_ids: list[str]
    changed_ids: list[str]
    unchanged_count: int


def diff_content_hashes(old_hashes: Mapping[str, str], new_hashes: Mapping[str, str]) -> PlanDiff:
    common_ids = old_hashes.keys() & new_hashes.keys()
    changed_ids = [key for key in common_ids if old_hashes[key] != new_hashes[key]]
    return PlanDiff(
        added_ids=sorted(new_hashes.keys() - common_ids),
        removed_ids=sorted(old_hashes.keys() - common_ids),
        changed_ids=sorted(changed_ids),
        unchanged_count=len(common_ids) - len(changed_ids),
    )


def diff_packages(old_package: PlanPackage, new_package: PlanPackage) -> PlanDiff:
    return diff_content_hashes(old_package.read_content_hashes(), new_package.read_content_hashes())


def describe_changes(
    old_package: PlanPackage, new_package: PlanPackage, old_parcel_id: str
) -> list[str]:
    """Return the removed ("-") and added ("+") facts of a parcel whose content hash changed."""
    before, after = (
        list_parcel_facts(parcel) if (parcel := package.find_old_parcel(old_parcel_id)) else []
        for package in (old_package, new_package)
    )
    lines = [f"- {fact}" for fact in before if fact not in after]
    lines += [f"+ {fact}" for fact in after if fact not in before]
    return lines or ["the outline of a new parcel changed"]
