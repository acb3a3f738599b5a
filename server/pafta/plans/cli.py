from pathlib import Path
from typing import Annotated

import typer

from pafta.operator_support import open_operator_context
from pafta.plans.publishing import publish_package
from pafta.push.task_queue import request_dispatch
from pafta.websocket.events import create_plan_event


def publish_plan(
    package_path: Annotated[Path, typer.Argument(metavar="PACKAGE")],
    allow_sample: Annotated[
        bool, typer.Option("--allow-sample", help="Publish a package of sample data.")
    ] = False,
) -> None:
    """Offer a package to the apps, and alert the followers of the parcels that changed."""
    with open_operator_context() as context:
        publication = publish_package(
            context.session,
            package_path,
            context.settings.plan_directory,
            allow_sample=allow_sample,
        )
        context.session.commit()
        plan, diff = publication.plan, publication.diff
        typer.echo(f"Published version {plan.version}, SHA-256 {plan.sha256}")
        typer.echo(
            f"Parcels: {len(diff.changed_ids)} changed, {len(diff.added_ids)} added, "
            f"{len(diff.removed_ids)} removed, {diff.unchanged_count} unchanged"
        )
        typer.echo(f"Alerts queued: {publication.alert_count}")
        context.event_bus.publish_event(create_plan_event(plan))
        request_dispatch(context.settings)
