from datetime import date

import pytest

from pafta.plan_package.versions import make_version_key

DATE = date(2027, 1, 10)


def test_later_date_wins_over_a_higher_version():
    assert make_version_key(date(2027, 1, 11), "1") > make_version_key(DATE, "2")


@pytest.mark.parametrize(
    ("older", "newer"), [("2027.1.9", "2027.1.10"), ("1", "1.1"), ("1a", "1b"), ("2", "v1")]
)
def test_versions_of_one_date_are_in_natural_order(older, newer):
    assert make_version_key(DATE, older) < make_version_key(DATE, newer)
