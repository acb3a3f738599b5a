"""Parsers for attribute values, as Turkish offices and spreadsheets write them.

Each parser takes non-empty text, and raises ValueError with the expected form.
"""

import math
import re
import unicodedata
from functools import lru_cache
from typing import Literal

from pafta.plan_package.identifiers import (
    fold_text,
    make_neighbourhood_id,
    slugify_text,
    strip_neighbourhood_suffix,
)

Right = float | Literal["unrestricted"] | None
# The possible values of an area: two for "3.429", otherwise one.
AreaCandidates = tuple[float, ...]

# Rounding drops the binary noise of values such as 0.30000001192.
MAX_DECIMALS = 6

_EMPTY_MARKERS = frozenset({"", "-", "--", "---", "–", "—", "null", "<null>", "nan", "n/a"})
_BLANK_REPLACEMENTS = str.maketrans({"\xa0": " ", "\u202f": " ", "\r": None, "\x00": None})
_TRUE_WORDS = frozenset({"1", "true", "t", "yes", "y", "evet", "e", "var", "x"})
_FALSE_WORDS = frozenset({"0", "false", "f", "no", "n", "hayir", "h", "yok"})
_UNRESTRICTED_WORDS = frozenset({"serbest", "unrestricted"})

_INTEGER = re.compile(r"([0-9]{1,9})(?:[.,]0{1,2}|[.,]0{4,})?")
_GROUPED_INTEGER = re.compile(r"([1-9][0-9]{0,2})[., ](?!000)([0-9]{3})")
# The exponent is the form that spreadsheets write: 2.2055E+03.
_DECIMAL = re.compile(r"[0-9]{1,9}(?:[.,][0-9]+(?:[Ee][+-]0[0-8])?)?|[.,][0-9]+")
_GROUPED_DECIMAL = re.compile(
    r"(?P<integer>[1-9][0-9]{0,2}(?P<separator>[., '])[0-9]{3}(?:(?P=separator)[0-9]{3}){0,2})"
    r"(?:(?!(?P=separator))[.,](?P<fraction>[0-9]+))?"
)
_PLAIN_AREA = re.compile(r"[1-9][0-9]{0,8}(?:\.[0-9]{1,2})?")
_LENGTH_UNIT = re.compile(r" ?(m|mt|metre)\.?$", re.IGNORECASE)
_STOREY_UNIT = re.compile(r" ?kat$", re.IGNORECASE)
_AREA_UNIT = re.compile(r" ?m[2²]$", re.IGNORECASE)
# What ı, İ, ş, Ş, ğ and Ğ become when Windows-1254 or UTF-8 is decoded as another encoding.
_MISDECODED_LETTER = re.compile("[ýÝþÞðÐÃÄÅ\ufffd\x80-\x9f]")


# Columns repeat a few values thousands of times.
_memoize = lru_cache(maxsize=4096)


def convert_to_text(value: object) -> str | None:
    """Return a source value as trimmed text, or None if it states nothing."""
    if isinstance(value, float):
        return None if math.isnan(value) else _format_float(value)
    return None if value is None else _clean_text(str(value))


@_memoize
def _format_float(value: float) -> str:
    return f"{value:.{MAX_DECIMALS}f}".rstrip("0").removesuffix(".")


@_memoize
def _clean_text(text: str) -> str | None:
    cleaned = unicodedata.normalize("NFC", text).translate(_BLANK_REPLACEMENTS).strip()
    return None if cleaned.lower() in _EMPTY_MARKERS else cleaned


@_memoize
def parse_turkish_text(text: str) -> str:
    if _MISDECODED_LETTER.search(text):
        raise ValueError(
            "text was decoded with the wrong encoding; "
            'set the layer\'s encoding, for example encoding = "windows-1254"'
        )
    return text


@_memoize
def parse_neighbourhood_name(text: str) -> str:
    name = strip_neighbourhood_suffix(" ".join(parse_turkish_text(text).split()))
    if "?" in name:
        raise ValueError("letters were lost on export; export again with UTF-8 encoding")
    if not make_neighbourhood_id(name):
        raise ValueError("expected a name in Latin letters")
    return name


@_memoize
def parse_integer(text: str) -> int:
    """Parse "142", "0142", "142.0" or "1.142". "142.000" is ambiguous, so it is refused."""
    if grouped := _GROUPED_INTEGER.fullmatch(text):
        return int(grouped[1] + grouped[2])
    match = _INTEGER.fullmatch(text)
    if match is None:
        raise ValueError("expected a whole number of at most 9 digits, without separators")
    return int(match[1])


def parse_decimal(text: str) -> float:
    """Parse a number without digit grouping, so that a point and a comma mean the same."""
    if _DECIMAL.fullmatch(text) is None:
        raise ValueError("expected a non-negative number such as 1.5 or 1,50")
    return round(float(text.replace(",", ".")), MAX_DECIMALS)


@_memoize
def parse_length(text: str) -> float:
    return parse_decimal(_LENGTH_UNIT.sub("", text))


@_memoize
def parse_setback(text: str) -> float | None:
    """A package has no unrestricted setback, so "Serbest" states no distance."""
    return None if fold_text(text) in _UNRESTRICTED_WORDS else parse_length(text)


def parse_area(text: str) -> AreaCandidates | None:
    """Return the possible values of an area in m². Exports write 0 for an unknown area."""
    if _PLAIN_AREA.fullmatch(text):
        return (float(text),)
    number = _AREA_UNIT.sub("", text)
    candidates = []
    if _DECIMAL.fullmatch(number):
        candidates.append(parse_decimal(number))
    if match := _GROUPED_DECIMAL.fullmatch(number):
        integer_digits = match["integer"].replace(match["separator"], "")
        candidates.append(float(f"{integer_digits}.{match['fraction'] or 0}"))
    if not candidates:
        raise ValueError("expected an area in m² such as 3429.93 or 3.429,93")
    return tuple(candidates) if any(candidates) else None


def resolve_area(candidates: AreaCandidates, reference_m2: float, max_factor: float = 2) -> float:
    """Return the only candidate, or the one within `max_factor` of `reference_m2`."""
    if len(candidates) == 1:
        return candidates[0]
    for candidate in candidates:
        if reference_m2 / max_factor <= candidate <= reference_m2 * max_factor:
            return candidate
    decimal, grouped = candidates
    raise ValueError(
        f"area {decimal:.3f} is ambiguous: it can mean {decimal:g} or {grouped:.0f} m², and "
        f"neither is near the parcel's {reference_m2:.0f} m²; write it with two decimals"
    )


@_memoize
def parse_right(text: str) -> Right:
    """Parse a building right such as "1,50", "E=1.50" or "Serbest".

    GIS exports write 0 where nothing is stated, so 0 gives None.
    """
    value = re.sub(r"(?i)^(e|emsal|kaks|taks|h|hmax|yen[cç]ok) ?[=:] ?", "", text)
    if fold_text(value) in _UNRESTRICTED_WORDS:
        return "unrestricted"
    return parse_decimal(value) or None


@_memoize
def parse_height(text: str) -> Right:
    if _STOREY_UNIT.search(text):
        raise ValueError("expected metres; a number of storeys belongs in storey_count")
    return parse_right(_LENGTH_UNIT.sub("", text))


@_memoize
def parse_coverage(text: str) -> Right:
    is_percentage = "%" in text
    coverage = parse_right(text.strip("% "))
    if not isinstance(coverage, float):
        return coverage
    ratio = round(coverage / 100, MAX_DECIMALS) if is_percentage else coverage
    if ratio > 1:
        raise ValueError("expected a ratio of at most 1, or a percentage such as %40")
    return ratio


@_memoize
def parse_storey_count(text: str) -> Right:
    storey_count = parse_right(_STOREY_UNIT.sub("", text))
    if isinstance(storey_count, float) and not storey_count.is_integer():
        raise ValueError("expected a whole number of storeys")
    return storey_count


@_memoize
def parse_boolean(text: str) -> bool:
    word = slugify_text(text)
    if word not in _TRUE_WORDS | _FALSE_WORDS:
        raise ValueError("expected 1 or 0, true or false, evet or hayır")
    return word in _TRUE_WORDS


def parse_color(text: str) -> str:
    match = re.fullmatch(r"#?([0-9A-Fa-f]{6})", text)
    if match is None:
        raise ValueError("expected a colour such as #FFFA26")
    return f"#{match[1].upper()}"
