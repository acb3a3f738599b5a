"""Command line of the generator: python -m dev.sample_plan --variant VARIANT."""

from typing import Annotated

import typer

from dev.sample_plan.cache import ensure_package
from dev.sample_plan.showcase import Showcase
from dev.sample_plan.variants import Variant


def print_package_path(
    variant: Annotated[Variant, typer.Option(help="Package to build.")] = Variant.SAMPLE,
    print_parcels: Annotated[
        bool, typer.Option("--print-parcels", help="List parcels to try before the path.")
    ] = False,
) -> None:
    """Build the sample package if it is stale, and print its path as the last line."""
    package_path = ensure_package(variant)
    if print_parcels:
        print("Parcels to try:")
        for showcase in Showcase:
            print(f"  {showcase.label:<23}{showcase.description}")
    print(package_path)


if __name__ == "__main__":
    typer.run(print_package_path)
