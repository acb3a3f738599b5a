import pytest
import typer
from sqlmodel import select

from dev.network import LOOPBACK_HOST, find_free_port
from dev.seed import seed_database
from dev.serve import prepare_storage
from pafta.plans.models import Plan


@pytest.mark.parametrize(
    ("setting", "scheme", "service_name"),
    [("database_url", "postgresql", "PostgreSQL"), ("redis_url", "redis", "Redis")],
)
def test_unreachable_service_is_named(settings, packages, capsys, setting, scheme, service_name):
    unreachable_url = f"{scheme}://{LOOPBACK_HOST}:{find_free_port()}/0"

    with pytest.raises(typer.Exit):
        prepare_storage(
            settings.model_copy(update={setting: unreachable_url}), packages["1"], reset=False
        )

    assert service_name in capsys.readouterr().err


def test_restart_keeps_a_version_that_was_published_since(
    session, settings, packages, publish_plan
):
    publish_plan("1")
    publish_plan("2")

    seed_database(session, packages["1"], settings.plan_directory)

    assert set(session.exec(select(Plan.version))) == {"1", "2"}


def test_another_package_replaces_the_published_plans(session, settings, packages, publish_plan):
    publish_plan("2")

    seed_database(session, packages["1"], settings.plan_directory)

    assert set(session.exec(select(Plan.version))) == {"1"}
