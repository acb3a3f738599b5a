"""The `plan lookup` and `plan diff` commands."""

import json
from dataclasses import asdict
from pathlib import Path
from typing import Annotated, NoReturn

import typer

from pafta.plan_package.diff import describe_changes, diff_packages
from pafta.plan_package.identifiers import make_old_parcel_id, parse_parcel_number
from pafta.plan_package.parcel_text import list_parcel_facts
from pafta.plan_package.reader import PackageError, PlanPackage, open_package

JsonOption = Annotated[bool, typer.Option("--json", help="Print JSON.")]


def lookup_parcel(
    package_path: Annotated[Path, typer.Argument(metavar="PACKAGE")],
    neighbourhood: str,
    number: Annotated[
        str, typer.Argument(metavar="BLOCK/PARCEL", help="142/7, or 0/7 without a block.")
    ],
    as_json: JsonOption = False,
) -> None:
    """Show what an old parcel became under the plan."""
    try:
        block, parcel_number = parse_parcel_number(number)
    except ValueError as error:
        _exit_with_error(str(error))
    with _open_package_or_exit(package_path) as package:
        found = package.find_neighbourhood(neighbourhood)
        if found is None:
            known_ids = ", ".join(package.read_neighbourhoods())
            _exit_with_error(
                f"Unknown neighbourhood {neighbourhood!r}; expected one of {known_ids}"
            )
        parcel_id = make_old_parcel_id(found.id, block, parcel_number)
        parcel = package.find_old_parcel(parcel_id)
        metadata = package.metadata
    if parcel is None:
        _exit_with_error(f"Parcel {parcel_id} not found in plan version {metadata.version}")
    if as_json:
        output = {**parcel.model_dump(), "plan": metadata.model_dump(mode="json")}
        typer.echo(json.dumps(output, ensure_ascii=False))
        return
    typer.echo(f"{parcel.id} in {metadata.name}, version {metadata.version}")
    if metadata.is_sample:
        typer.echo("Sample data, not the official plan")
    for fact in list_parcel_facts(parcel):
        typer.echo(f"  {fact}")


def diff_plans(
    old_path: Annotated[Path, typer.Argument(metavar="OLD_PACKAGE")],
    new_path: Annotated[Path, typer.Argument(metavar="NEW_PACKAGE")],
    as_json: JsonOption = False,
    detail_count: Annotated[
        int, typer.Option("--details", min=0, help="How many changed parcels to show in detail.")
    ] = 20,
) -> None:
    """List the old parcels whose result differs between two packages."""
    with _open_package_or_exit(old_path) as old, _open_package_or_exit(new_path) as new:
        diff = diff_packages(old, new)
        if as_json:
            typer.echo(json.dumps(asdict(diff)))
            return
        for index, parcel_id in enumerate(diff.changed_ids):
            typer.echo(f"changed {parcel_id}")
            if index < detail_count:
                for line in describe_changes(old, new, parcel_id):
                    typer.echo(f"  {line}")
        for parcel_id in diff.added_ids:
            typer.echo(f"added {parcel_id}")
        for parcel_id in diff.removed_ids:
            typer.echo(f"removed {parcel_id}")
        typer.echo(
            f"{old.metadata.version} -> {new.metadata.version}: {len(diff.changed_ids)} changed, "
            f"{len(diff.added_ids)} added, {len(diff.removed_ids)} removed, "
            f"{diff.unchanged_count} unchanged"
        )


def _open_package_or_exit(path: Path) -> PlanPackage:
    try:
        return open_package(path)
    except PackageError as error:
        _exit_with_error(str(error))


def _exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(1)
