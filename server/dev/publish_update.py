"""Publishes the second sample version to the development server: python -m dev.publish_update."""

import os

import typer

from dev.databases import get_database_url
from dev.sample_plan.cache import ensure_package
from dev.sample_plan.variants import Variant
from pafta.plans.cli import publish_plan


def publish_update(variant: Variant = Variant.SAMPLE_V2) -> None:
    """Build the variant if it is stale, and run `plan publish` on the development database."""
    os.environ["DATABASE_URL"] = get_database_url()
    publish_plan(ensure_package(variant), allow_sample=True)


if __name__ == "__main__":
    typer.run(publish_update)
