"""The order of plan versions."""

import re
from datetime import date

VersionKey = tuple[date, tuple[str | int, ...]]


def make_version_key(published_at: date, version: str) -> VersionKey:
    """Return a key that is larger for a newer plan: by date, then in natural version order.

    Runs of digits compare as numbers, so "2027.1.10" is newer than "2027.1.9".
    """
    # The capture group puts text at even indices and digits at odd ones, so types always align.
    parts = re.split(r"([0-9]+)", version)
    return published_at, tuple(int(part) if index % 2 else part for index, part in enumerate(parts))
