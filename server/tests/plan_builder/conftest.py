import pytest

from tests.plan_builder.sources import PlanSources


@pytest.fixture
def sources(tmp_path):
    return PlanSources(tmp_path)
