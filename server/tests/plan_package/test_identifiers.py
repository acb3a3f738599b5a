import re

import pytest
from hypothesis import given, seed
from hypothesis import strategies as st

from pafta.plan_package.identifiers import make_neighbourhood_id


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("ÇİLİNGİR", "cilingir"),
        ("BAKLALI MAHALLESİ", "baklali"),
        ("Yassıören Köyü", "yassioren"),
        ("Yeniköy", "yenikoy"),
        ("Basın  Sitesi", "basin_sitesi"),
    ],
)
def test_neighbourhood_id(name, expected):
    assert make_neighbourhood_id(name) == expected


@seed(1)
@given(name=st.text())
def test_neighbourhood_id_is_safe_in_a_link(name):
    assert re.fullmatch(r"[a-z0-9_]*", make_neighbourhood_id(name))
