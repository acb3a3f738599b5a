import pytest
from hypothesis import given, seed
from hypothesis import strategies as st

from pafta.plan_builder import values


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("3.429,93", 3429.93),
        ("640,26", 640.26),
        ("3,429.93", 3429.93),
        ("3429.93", 3429.93),
        ("500", 500),
        ("3 429,93", 3429.93),
        ("1.234.567", 1234567),
        ("3.429,93 m²", 3429.93),
        ("1234.567", 1234.567),
        ("0,125", 0.125),
        ("2.2055E+03", 2205.5),
    ],
)
def test_area_has_one_candidate(text, expected):
    assert values.parse_area(text) == (expected,)


@pytest.mark.parametrize("text", ["-5", "1.2.3", "1,234,56", "12.34,5", "3 dönüm", "1e3", "inf"])
def test_malformed_area_is_refused(text):
    with pytest.raises(ValueError, match="expected an area"):
        values.parse_area(text)


def test_zero_area_is_not_stated():
    assert values.parse_area("0,00") is None


@seed(1)
@given(
    hundredths=st.integers(1, 10**10),
    separators=st.sampled_from([".,", ",.", " ,", " .", "'."]),
)
def test_formatted_area_parses_to_its_value(hundredths, separators):
    text = f"{hundredths / 100:,.2f}".translate(str.maketrans(",.", separators))

    assert values.parse_area(text) == (hundredths / 100,)


@seed(1)
@given(
    area=st.integers(1000, 999_999),
    separator=st.sampled_from(".,"),
    polygon_factor=st.floats(0.9, 1.1),
)
def test_grouped_whole_area_resolves_against_the_polygon(area, separator, polygon_factor):
    candidates = values.parse_area(f"{area:,}".replace(",", separator))

    assert values.resolve_area(candidates, area * polygon_factor) == area


def test_ambiguous_area_resolves_to_the_decimal_for_a_tiny_polygon():
    assert values.resolve_area(values.parse_area("3.429"), 3.4) == 3.429


@pytest.mark.parametrize("text", ["142", "0142", "142.0", "142,00"])
def test_integer_spellings(text):
    assert values.parse_integer(text) == 142


@pytest.mark.parametrize("text", ["1.142", "1,142", "1 142"])
def test_integer_may_have_a_thousands_separator(text):
    assert values.parse_integer(text) == 1142


def test_fixed_width_padding_is_removed():
    assert values.convert_to_text(" Park\x00\x00") == "Park"


@pytest.mark.parametrize("text", ["142/7", "1.5", "-3", "1e3", "142.000", "1" * 20, "١٤٢"])
def test_non_integer_is_refused(text):
    with pytest.raises(ValueError, match="whole number"):
        values.parse_integer(text)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("1,50", 1.5),
        ("1.500", 1.5),
        ("E=1.50", 1.5),
        ("Serbest", "unrestricted"),
        ("SERBEST", "unrestricted"),
        ("0", None),
    ],
)
def test_building_right_spellings(text, expected):
    assert values.parse_right(text) == expected


@pytest.mark.parametrize("text", ["12,50", "12.5m", "Yençok: 12,50 m"])
def test_height_spellings(text):
    assert values.parse_height(text) == 12.5


@pytest.mark.parametrize("text", ["4 kat", "Yençok=4 kat"])
def test_storeys_are_not_read_as_metres(text):
    with pytest.raises(ValueError, match="storey_count"):
        values.parse_height(text)


@pytest.mark.parametrize("text", ["4", "4 kat", "4,0"])
def test_storey_count_spellings(text):
    assert values.parse_storey_count(text) == 4


def test_metres_are_not_read_as_storeys():
    with pytest.raises(ValueError, match="expected"):
        values.parse_storey_count("12 m")


@pytest.mark.parametrize("text", ["0,40", "%40", "40 %"])
def test_coverage_spellings(text):
    assert values.parse_coverage(text) == 0.4


@pytest.mark.parametrize(("text", "expected"), [("5 m", 5), ("0", 0), ("Serbest", None)])
def test_setback_spellings(text, expected):
    assert values.parse_setback(text) == expected


def test_coverage_above_one_is_refused():
    with pytest.raises(ValueError, match="at most 1"):
        values.parse_coverage("40")


@pytest.mark.parametrize("value", [None, "", " ", "-", "NULL", float("nan")])
def test_empty_markers_state_nothing(value):
    assert values.convert_to_text(value) is None


@pytest.mark.parametrize(("text", "expected"), [("Evet", True), ("HAYIR", False), ("1", True)])
def test_boolean_spellings(text, expected):
    assert values.parse_boolean(text) is expected


@seed(1)
@given(text=st.text(alphabet="0123456789.,-% '²meE=kat", min_size=1))
def test_coverage_is_a_ratio_or_a_value_error(text):
    try:
        coverage = values.parse_coverage(text)
    except ValueError:
        return
    assert coverage is None or 0 < coverage <= 1
