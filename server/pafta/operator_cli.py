"""Operator commands. They need DATABASE_URL and REDIS_URL, and no secret."""

import typer

from pafta.buyer_requests.cli import requests_app
from pafta.listings.cli import listings_app

operator_app = typer.Typer()
operator_app.add_typer(listings_app, name="listings")
operator_app.add_typer(requests_app, name="requests")


@operator_app.command("openapi")
def print_openapi() -> None:
    """Print the API's OpenAPI document, the content of openapi.json."""
    # Imported here so that the other commands do not load the web framework.
    from pafta.openapi import render_openapi_document

    typer.echo(render_openapi_document(), nl=False)
