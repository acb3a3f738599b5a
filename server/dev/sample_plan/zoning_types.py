"""Zoning types with their national legend colours, and their invented building rights."""

from dataclasses import dataclass
from enum import Enum
from typing import Literal


class Zoning(Enum):
    RESIDENTIAL = ("Gelişme konut alanı", "#FFFA26", "residential")
    SETTLED_RESIDENTIAL = ("Yerleşik konut alanı", "#8C541A", "residential")
    COMMERCIAL = ("Ticaret alanı", "#E00021", "commercial")
    COMMERCIAL_RESIDENTIAL = ("Ticaret-konut alanı", "#E3BA45", "mixed")
    COMMERCIAL_TOURISM = ("Ticaret-turizm alanı", "#FF7300", "mixed")
    INDUSTRIAL = ("Sanayi tesis alanı", "#AA66CD", "industrial")
    LOGISTICS = ("Lojistik tesis alanı", "#C29ED7", "industrial")
    GOVERNMENT = ("Resmi kurum alanı", "#6699CD", "public")
    PARK = ("Park", "#249C22", "green")
    AFFORESTATION = ("Ağaçlandırılacak alan", "#63BA52", "green")
    FOREST = ("Orman alanı", "#228B22", "green")
    SQUARE = ("Meydan", "#FFE5CF", "public")
    AGRICULTURAL = ("Tarımsal nitelikli alan", "#E9FABE", "agricultural")
    PRIMARY_SCHOOL = ("İlkokul alanı", "#008FFF", "education")
    HIGH_SCHOOL = ("Lise alanı", "#008FFF", "education")
    UNIVERSITY = ("Yüksek öğretim tesisi alanı", "#008FFF", "education")
    HEALTH = ("Sağlık tesisi alanı", "#00A9E6", "health")
    HOSPITAL = ("Hastane", "#00A9E6", "health")
    MOSQUE = ("Cami", "#73D4FF", "religious")
    CULTURAL = ("Kültürel tesis alanı", "#73D4FF", "public")
    SPORTS = ("Açık spor tesisi alanı", "#89CD66", "public")
    INFRASTRUCTURE = ("Teknik altyapı alanı", "#B2B2B2", "infrastructure")

    def __init__(self, name_tr: str, legend_color: str, category: str) -> None:
        self.name_tr = name_tr
        self.legend_color = legend_color
        self.category = category

    @property
    def id(self) -> str:
        return self.name.lower()

    @property
    def is_private(self) -> bool:
        """Whether Article 18 may allocate this land to private owners."""
        return self.category in {"residential", "mixed", "commercial", "industrial"}


@dataclass(frozen=True)
class BuildingRights:
    """None means not stated. "Serbest" is PlanGML's qualifier for unrestricted."""

    far: float | None = None
    coverage: float | None = None
    max_height_m: float | Literal["Serbest"] | None = None
    storey_count: int | None = None
    front_setback_m: float | None = None
    side_setback_m: float | None = None


RIGHTS_BY_DENSITY = {
    Zoning.RESIDENTIAL: (
        BuildingRights(0.75, 0.30, None, 3, 5, 3),
        BuildingRights(1.00, 0.30, 12.5, 4, 5, 3),
        BuildingRights(1.25, 0.35, 15.5, 5, 5, 3),
    ),
    Zoning.SETTLED_RESIDENTIAL: (BuildingRights(0.50, 0.25, 6.5, 2, 3, 3),),
    Zoning.COMMERCIAL_RESIDENTIAL: (
        BuildingRights(1.20, 0.40, 15.5, 5, 5, 3),
        BuildingRights(1.20, 0.40, 15.5, 5, 5, 3),
        BuildingRights(1.75, 0.40, 18.5, 6, 5, 3),
    ),
    Zoning.COMMERCIAL: (
        BuildingRights(1.50, 0.50, 15.5, 5, 5, 5),
        BuildingRights(2.00, 0.50, 18.5, 6, 5, 5),
        BuildingRights(2.50, 0.40, 45.5, 15, 10, 5),
    ),
    Zoning.COMMERCIAL_TOURISM: (BuildingRights(1.50, 0.40, 18.5, None, 5, 5),),
    Zoning.INDUSTRIAL: (BuildingRights(0.80, 0.50, 12.5, None, 10, 5),),
    Zoning.LOGISTICS: (BuildingRights(1.00, 0.50, "Serbest", None, 10, 10),),
    Zoning.GOVERNMENT: (BuildingRights(1.20, 0.35, None, 5, 10, 5),),
    Zoning.UNIVERSITY: (BuildingRights(0.60, 0.20, None, 4, 10, 10),),
    Zoning.CULTURAL: (BuildingRights(0.90, 0.35, None, 3, 10, 5),),
    Zoning.PRIMARY_SCHOOL: (BuildingRights(1.00, 0.35, None, 4, 10, 5),),
    Zoning.HIGH_SCHOOL: (BuildingRights(1.00, 0.35, None, 5, 10, 5),),
    Zoning.HEALTH: (BuildingRights(1.00, 0.40, None, 3, 5, 5),),
    Zoning.HOSPITAL: (BuildingRights(2.00, 0.40, None, 8, 10, 10),),
}


def get_rights(zoning: Zoning, density: int) -> BuildingRights:
    """Return the rights at density 0 (low) to 2 (high); most zonings have a single set."""
    rights = RIGHTS_BY_DENSITY.get(zoning, (BuildingRights(),))
    return rights[min(density, len(rights) - 1)]
