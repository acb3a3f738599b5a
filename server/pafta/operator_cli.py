"""Operator commands. They need DATABASE_URL and REDIS_URL, and no secret."""

import typer

operator_app = typer.Typer()


@operator_app.command("openapi")
def print_openapi() -> None:
    """Print the API's OpenAPI document, the content of openapi.json."""
    from pafta.openapi import render_openapi_document

    typer.echo(render_openapi_document(), nl=False)
