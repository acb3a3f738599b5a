"""The operator's command line: `python -m pafta`."""

import typer

from pafta.operator_cli import operator_app
from pafta.plan_builder.cli import build_plan
from pafta.plan_package.cli import diff_plans, lookup_parcel
from pafta.plans.cli import publish_plan

plan_app = typer.Typer(help="Build, inspect and publish plan packages.", no_args_is_help=True)
plan_app.command("build")(build_plan)
plan_app.command("lookup")(lookup_parcel)
plan_app.command("diff")(diff_plans)
plan_app.command("publish")(publish_plan)

app = typer.Typer(help="Operate Pafta.", no_args_is_help=True, add_completion=False)
app.add_typer(plan_app, name="plan")
app.add_typer(operator_app)
