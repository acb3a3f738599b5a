"""Schools, mosques, health sites and parks, one on each parcel zoned for it."""

from collections import Counter

from dev.sample_plan.model import LANGUAGES, Facility, NewParcel
from dev.sample_plan.neighbourhoods import format_names
from dev.sample_plan.zoning_types import Zoning

MIN_AREA_M2 = 2000

# Zoning: kind, height_m, and name templates in the order of LANGUAGES.
FACILITY_TYPES = {
    Zoning.PRIMARY_SCHOOL: ("school", 13.0, (
        "{name} {number} No'lu İlkokulu", "{name} Primary School {number}",
        "مدرسة {name} الابتدائية {number}", "Grundschule {name} {number}",
        "Escuela primaria {name} {number}", "دبستان {name} {number}",
        "École primaire {name} {number}", "Начальная школа {name} № {number}",
    )),
    Zoning.HIGH_SCHOOL: ("school", 16.0, (
        "{name} {number} No'lu Lisesi", "{name} High School {number}",
        "ثانوية {name} {number}", "Gymnasium {name} {number}",
        "Instituto {name} {number}", "دبیرستان {name} {number}",
        "Lycée {name} {number}", "Лицей {name} № {number}",
    )),
    Zoning.MOSQUE: ("mosque", 24.0, (
        "{name} {number} No'lu Camii", "{name} Mosque {number}",
        "مسجد {name} {number}", "Moschee {name} {number}",
        "Mezquita {name} {number}", "مسجد {name} {number}",
        "Mosquée {name} {number}", "Мечеть {name} № {number}",
    )),
    Zoning.HEALTH: ("health", 10.0, (
        "{name} {number} No'lu Sağlık Merkezi", "{name} Health Centre {number}",
        "مركز {name} الصحي {number}", "Gesundheitszentrum {name} {number}",
        "Centro de salud {name} {number}", "مرکز سلامت {name} {number}",
        "Centre de santé {name} {number}", "Медцентр {name} № {number}",
    )),
    Zoning.HOSPITAL: ("health", 26.0, (
        "{name} Hastanesi", "{name} Hospital", "مستشفى {name}", "Krankenhaus {name}",
        "Hospital {name}", "بیمارستان {name}", "Hôpital {name}", "Больница {name}",
    )),
    Zoning.PARK: ("park", None, (
        "{name} {number} No'lu Parkı", "{name} Park {number}",
        "حديقة {name} {number}", "Park {name} {number}",
        "Parque {name} {number}", "پارک {name} {number}",
        "Parc {name} {number}", "Парк {name} № {number}",
    )),
}  # fmt: skip


def create_facilities(parcels: list[NewParcel]) -> list[Facility]:
    counts: Counter[tuple[str, Zoning]] = Counter()
    facilities = []
    for parcel in parcels:
        if parcel.zoning not in FACILITY_TYPES or parcel.area_m2 < MIN_AREA_M2:
            continue
        kind, height_m, templates = FACILITY_TYPES[parcel.zoning]
        neighbourhood = parcel.block.neighbourhood
        counts[neighbourhood, parcel.zoning] += 1
        number = counts[neighbourhood, parcel.zoning]
        names = format_names(dict(zip(LANGUAGES, templates, strict=True)), neighbourhood, number)
        facilities.append(Facility(kind, names, height_m, parcel.geometry.point_on_surface()))
    return facilities
