from dataclasses import dataclass
from pathlib import Path

from sqlmodel import Session, insert, select

from pafta.plan_package.diff import PlanDiff, diff_content_hashes
from pafta.plan_package.reader import PlanMetadata, open_package
from pafta.plan_package.versions import make_version_key
from pafta.plans.files import compute_sha256, store_package
from pafta.plans.models import Plan, PlanParcel
from pafta.plans.service import find_latest_plan
from pafta.push.outbox import queue_alerts


class PublishError(Exception):
    """The package is valid, but must not replace the published plan."""


@dataclass(frozen=True)
class Publication:
    plan: Plan
    diff: PlanDiff
    alert_count: int


def check_version_order(metadata: PlanMetadata, plans: list[Plan]) -> None:
    if any(plan.version == metadata.version for plan in plans):
        raise PublishError(f"Version {metadata.version} has already been published")
    if metadata.is_sample and not all(plan.is_sample for plan in plans):
        raise PublishError(
            f"Version {metadata.version} is sample data, and an official plan is published"
        )
    version_key = make_version_key(metadata.published_at, metadata.version)
    for plan in plans:
        # As in the app, an official plan supersedes a sample of any date.
        if plan.is_sample != metadata.is_sample:
            continue
        if version_key <= make_version_key(plan.published_at, plan.version):
            raise PublishError(
                f"Version {metadata.version} of {metadata.published_at} is not newer than the "
                f"published version {plan.version} of {plan.published_at}"
            )


def load_content_hashes(session: Session, plan: Plan) -> dict[str, str]:
    rows = session.exec(
        select(PlanParcel.old_parcel_id, PlanParcel.content_hash).where(
            PlanParcel.plan_id == plan.id
        )
    )
    return dict(rows.all())


def publish_package(
    session: Session, package_path: Path, plan_directory: Path, *, allow_sample: bool
) -> Publication:
    """Store the package and queue its alerts. Nothing is visible until the caller commits.

    Raises PackageError or PublishError.
    """
    with open_package(package_path) as package:
        metadata = package.metadata
        content_hashes = package.read_content_hashes()
        names = {key: value.names for key, value in package.read_neighbourhoods().items()}
    if metadata.is_sample and not allow_sample:
        raise PublishError(f"{package_path} is sample data; pass --allow-sample to publish it")

    # A concurrent publication waits for this lock, and its next statement sees our version.
    session.exec(select(Plan.id).with_for_update(key_share=True)).all()
    check_version_order(metadata, list(session.exec(select(Plan))))
    previous_plan = find_latest_plan(session)
    previous_hashes = load_content_hashes(session, previous_plan) if previous_plan else {}

    plan = Plan(
        version=metadata.version,
        format_version=metadata.format_version,
        published_at=metadata.published_at,
        legal_status=metadata.legal_status,
        is_sample=metadata.is_sample,
        size_bytes=package_path.stat().st_size,
        sha256=compute_sha256(package_path),
        neighbourhood_names=previous_plan.neighbourhood_names | names if previous_plan else names,
    )
    store_package(package_path, plan_directory, plan.sha256)
    session.add(plan)
    session.flush()
    parcel_rows = [
        {"plan_id": plan.id, "old_parcel_id": old_parcel_id, "content_hash": content_hash}
        for old_parcel_id, content_hash in content_hashes.items()
    ]
    session.exec(insert(PlanParcel), params=parcel_rows)
    diff = diff_content_hashes(previous_hashes, content_hashes)
    alert_count = queue_alerts(session, previous_plan, plan) if previous_plan else 0
    return Publication(plan, diff, alert_count)
