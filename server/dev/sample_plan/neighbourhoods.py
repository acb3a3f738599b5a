"""The twelve neighbourhoods. Centres derive from boundaries © OpenStreetMap contributors."""

import shapely
from shapely import Point
from shapely.geometry.base import BaseGeometry

from dev.sample_plan import canal
from dev.sample_plan.geometry import project_point
from dev.sample_plan.model import LANGUAGES, Names

# Turkish name: longitude, latitude, and the Arabic, Persian and Russian transliterations.
NEIGHBOURHOODS = {
    "Baklalı": (28.659, 41.267, "باكلالي", "باکلالی", "Баклалы"),
    "Boyalık": (28.623, 41.278, "بويالك", "بویالیک", "Боялык"),
    "Sazlıbosna": (28.668, 41.148, "سازلي بوسنة", "سازلی‌بوسنا", "Сазлыбосна"),
    "Dursunköy": (28.640, 41.207, "دورسون كوي", "دورسون‌کوی", "Дурсункёй"),
    "Çilingir": (28.670, 41.190, "تشيلينغير", "چیلینگیر", "Чилингир"),
    "Yassıören": (28.587, 41.251, "ياسي أورن", "یاسی‌اورن", "Яссыорен"),
    "Haraççı": (28.697, 41.183, "هاراتشي", "هاراچی", "Хараччи"),
    "Hacımaşlı": (28.730, 41.145, "حاجي ماشلي", "حاجی‌ماشلی", "Хаджимашлы"),
    "Hadımköy": (28.621, 41.164, "هادم كوي", "هادیم‌کوی", "Хадымкёй"),
    "Tayakadın": (28.704, 41.261, "تايا كادين", "تایاکادین", "Таякадын"),
    "Yeniköy": (28.725, 41.304, "يني كوي", "ینی‌کوی", "Еникёй"),
    "Taşoluk": (28.715, 41.191, "طاش أولوك", "تاش‌اولوک", "Ташолук"),
}
CENTERS = {name: project_point(*row[:2]) for name, row in NEIGHBOURHOODS.items()}
ALL_CENTERS = shapely.MultiPoint(list(CENTERS.values()))
ARTICLE18_NEIGHBOURHOODS = {"Baklalı", "Boyalık", "Sazlıbosna"}


def find_neighbourhood(geometry: BaseGeometry) -> str:
    """Return the neighbourhood whose centre is nearest to the centroid of geometry."""
    distances = shapely.distance(geometry.centroid, list(CENTERS.values()))
    return list(CENTERS)[distances.argmin()]


def find_showcase_site(neighbourhood: str) -> Point:
    """Return a point beside the village: inland of it near the canal, otherwise canalward."""
    center = CENTERS[neighbourhood]
    line = shapely.shortest_line(center, canal.CENTER_LINE)
    start, end = shapely.get_coordinates(line)
    distance_m = 400 if line.length > 1200 else -500
    return Point(start + (end - start) * distance_m / line.length)


def get_names(neighbourhood: str) -> Names:
    arabic, persian, russian = NEIGHBOURHOODS[neighbourhood][2:]
    return dict.fromkeys(LANGUAGES, neighbourhood) | {"ar": arabic, "fa": persian, "ru": russian}


def format_names(templates: Names, neighbourhood: str, number: int = 0) -> Names:
    """Fill {name} and {number} in each language's template."""
    return {
        language: templates[language].format(name=name, number=number)
        for language, name in get_names(neighbourhood).items()
    }
