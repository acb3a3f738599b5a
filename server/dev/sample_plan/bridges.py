"""The five bridges, each on a cross arterial."""

from shapely import LineString

from dev.sample_plan import canal
from dev.sample_plan.grid import BAKLALI_STATION, CITY_CENTER_STATION, ROW_LENGTH_M
from dev.sample_plan.model import Bridge
from dev.sample_plan.neighbourhoods import format_names

ABUTMENT_OFFSET_M = 500

# Station: neighbourhood that names the bridge, style, width_m.
BRIDGES = {
    6 * ROW_LENGTH_M: ("Sazlıbosna", "cable_stayed", 40),
    9 * ROW_LENGTH_M: ("Çilingir", "tied_arch", 30),
    CITY_CENTER_STATION: ("Dursunköy", "harp", 34),
    BAKLALI_STATION: ("Baklalı", "suspension", 34),
    22 * ROW_LENGTH_M: ("Yeniköy", "extradosed", 38),
}
NAME_TEMPLATES = {
    "tr": "{name} Köprüsü",
    "en": "{name} Bridge",
    "ar": "جسر {name}",
    "de": "{name}-Brücke",
    "es": "Puente de {name}",
    "fa": "پل {name}",
    "fr": "Pont de {name}",
    "ru": "Мост {name}",
}


def create_bridges() -> list[Bridge]:
    return [
        Bridge(
            names=format_names(NAME_TEMPLATES, neighbourhood),
            style=style,
            width_m=width_m,
            has_railway=style == "extradosed",
            geometry=LineString(canal.to_world(station, (-ABUTMENT_OFFSET_M, ABUTMENT_OFFSET_M))),
        )
        for station, (neighbourhood, style, width_m) in BRIDGES.items()
    ]
