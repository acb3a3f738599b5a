from datetime import date
from types import SimpleNamespace

import pytest

from pafta.plans.publishing import PublishError, check_version_order

OFFICIAL_PLAN = SimpleNamespace(version="2021.1", published_at=date(2021, 3, 25), is_sample=False)
LATER_SAMPLE = SimpleNamespace(version="2027.1", published_at=date(2027, 1, 10), is_sample=True)


def test_official_plan_replaces_a_later_sample():
    check_version_order(OFFICIAL_PLAN, [LATER_SAMPLE])


def test_sample_never_replaces_an_official_plan():
    with pytest.raises(PublishError, match="is sample data"):
        check_version_order(LATER_SAMPLE, [OFFICIAL_PLAN])
