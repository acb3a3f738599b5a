"""The `plan build` command."""

from pathlib import Path
from typing import Annotated

import typer

from pafta.plan_builder.build import BuildSummary, build_package
from pafta.plan_builder.problems import SourceError, format_problems
from pafta.plan_builder.source_files import SOURCE_SUFFIXES


def build_plan(
    manifest_path: Annotated[Path, typer.Argument(metavar="PLAN_TOML")],
    output_path: Annotated[
        Path, typer.Option("--output", "-o", dir_okay=False, help="The package file to write.")
    ],
) -> None:
    """Build a plan package from the GIS files that a manifest names."""
    if output_path.suffix.lower() in (*SOURCE_SUFFIXES, ".toml"):
        raise typer.BadParameter(
            f"{output_path} would replace a source file", param_hint="--output"
        )
    try:
        summary = build_package(manifest_path, output_path, lambda step: typer.echo(step, err=True))
    except SourceError as error:
        typer.echo(f"{error}\nErrors: {len(error.problems)}. No package was written.", err=True)
        raise typer.Exit(1) from error
    except OSError as error:
        typer.echo(f"Cannot write {output_path}: {error}", err=True)
        raise typer.Exit(1) from error
    _print_summary(summary, output_path)


def _print_summary(summary: BuildSummary, output_path: Path) -> None:
    for table, row_count in summary.row_counts.items():
        typer.echo(f"{table:<15}{row_count:>8}")
    sections = {
        f"Repairs: {len(summary.repairs)}": summary.repairs,
        f"Warnings: {len(summary.warnings)}": summary.warnings,
        f"Register check: {summary.register_check}": summary.register_differences,
    }
    for heading, problems in sections.items():
        typer.echo(heading)
        for line in format_problems(problems):
            typer.echo(f"  {line}")
    typer.echo(f"Wrote {output_path} ({summary.size_bytes / 1e6:.1f} MB)")
    typer.echo(f"SHA-256: {summary.sha256}")
