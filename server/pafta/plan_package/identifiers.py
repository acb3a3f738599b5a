"""Identifiers that stay the same across spellings and plan versions."""

import hashlib
import re
import unicodedata
from functools import lru_cache

NO_BLOCK = 0

_PARCEL_NUMBER = re.compile(r"\s*(?:([0-9]{1,9})\s*[/-]\s*)?([0-9]{1,9})\s*")
_NEIGHBOURHOOD_SUFFIX = re.compile(
    r"\s+(mahallesi|mahalle|mah|mh|k[oö]y[uü])\.?\s*$", re.IGNORECASE
)


@lru_cache(maxsize=4096)
def slugify_text(text: str) -> str:
    """Return the words of `text` in lowercase ASCII, joined by underscores."""
    decomposed = unicodedata.normalize("NFKD", text.replace("ı", "i").lower())
    unaccented = "".join(letter for letter in decomposed if not unicodedata.combining(letter))
    return "_".join(re.findall(r"[a-z0-9]+", unaccented))


def fold_text(text: str) -> str:
    """Return a comparison key that ignores case, accents, spaces and punctuation."""
    return slugify_text(text).replace("_", "")


def strip_neighbourhood_suffix(name: str) -> str:
    """Remove a trailing "Mahallesi", "Mah." or "Köyü" from `name`."""
    return _NEIGHBOURHOOD_SUFFIX.sub("", name)


@lru_cache(maxsize=4096)
def make_neighbourhood_id(name: str) -> str:
    return slugify_text(strip_neighbourhood_suffix(name))


def make_old_parcel_id(neighbourhood_id: str, block: int, parcel: int) -> str:
    return f"{neighbourhood_id}-{block}-{parcel}"


def parse_parcel_number(text: str) -> tuple[int, int]:
    """Return the block and parcel of "142/7" or "142-7". A lone "7" has no block."""
    match = _PARCEL_NUMBER.fullmatch(text)
    if match is None:
        raise ValueError(f"Invalid BLOCK/PARCEL {text!r}; expected a number such as 142/7")
    return int(match[1] or NO_BLOCK), int(match[2])


def compute_checksum(content_hashes: dict[str, str]) -> str:
    """Return the value of `plan_meta.checksum` for content hashes keyed by old parcel id."""
    lines = (f"{parcel_id} {value}\n" for parcel_id, value in sorted(content_hashes.items()))
    return hashlib.sha256("".join(lines).encode()).hexdigest()
