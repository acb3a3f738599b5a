"""The attributes of each source layer. Only the fields declared here can enter a package."""

from functools import cached_property
from typing import Annotated, ClassVar, Literal, NamedTuple, TypeVar

from pydantic import BaseModel, BeforeValidator, Field

from pafta.plan_builder import values
from pafta.plan_package import LANGUAGES
from pafta.plan_package.identifiers import NO_BLOCK, make_neighbourhood_id, slugify_text

TurkishText = Annotated[str, BeforeValidator(values.parse_turkish_text)]
NeighbourhoodName = Annotated[str, BeforeValidator(values.parse_neighbourhood_name)]
Integer = Annotated[int, BeforeValidator(values.parse_integer)]
PositiveInteger = Annotated[int, Field(gt=0), BeforeValidator(values.parse_integer)]
Length = Annotated[float, BeforeValidator(values.parse_length)]
PositiveLength = Annotated[float, Field(gt=0), BeforeValidator(values.parse_length)]
Area = Annotated[values.AreaCandidates, BeforeValidator(values.parse_area)]
OptionalArea = Annotated[values.AreaCandidates | None, BeforeValidator(values.parse_area)]
Right = Annotated[values.Right, BeforeValidator(values.parse_right)]
Setback = Annotated[float | None, BeforeValidator(values.parse_setback)]
Boolean = Annotated[bool, BeforeValidator(values.parse_boolean)]
Keyword = BeforeValidator(slugify_text)

Category = Literal[
    "residential", "mixed", "commercial", "tourism", "industrial", "public", "education",
    "health", "religious", "green", "agricultural", "water", "infrastructure", "other",
]  # fmt: skip


class ParcelNumber(NamedTuple):
    neighbourhood_id: str
    block: int
    parcel: int

    def __str__(self) -> str:
        return f"{self.neighbourhood_id} {self.block}/{self.parcel}"


def make_parcel_number(neighbourhood_name: str, block: int, parcel: int) -> ParcelNumber:
    return ParcelNumber(make_neighbourhood_id(neighbourhood_name), block, parcel)


class Record(BaseModel):
    # Fields that may be empty, but whose column must exist.
    required_columns: ClassVar[tuple[str, ...]] = ()


class NamedRecord(Record):
    name_tr: TurkishText
    name_en: str | None = None
    name_ar: str | None = None
    name_de: str | None = None
    name_es: str | None = None
    name_fa: str | None = None
    name_fr: str | None = None
    name_ru: str | None = None

    @property
    def names(self) -> dict[str, str]:
        names = {language: getattr(self, f"name_{language}") for language in LANGUAGES}
        return {language: name for language, name in names.items() if name}


class CadastralRecord(Record):
    required_columns = ("block",)

    neighbourhood: NeighbourhoodName
    block: Integer = NO_BLOCK
    parcel: PositiveInteger

    @cached_property
    def number(self) -> ParcelNumber:
        return make_parcel_number(self.neighbourhood, self.block, self.parcel)


class ParcelRecord(Record):
    area_m2: OptionalArea = None
    article18: Boolean = False

    @property
    def stated_area_m2(self) -> float | None:
        """The source's area, once loading has reduced `area_m2` to one candidate."""
        return self.area_m2[0] if self.area_m2 else None


class OldParcelRecord(CadastralRecord, ParcelRecord):
    pass


class RegisterRecord(CadastralRecord):
    area_m2: Area


class NewParcelRecord(ParcelRecord):
    zoning_type: TurkishText
    neighbourhood: NeighbourhoodName | None = None
    block: Integer = NO_BLOCK
    parcel: Integer = 0
    far: Right = None
    coverage: Annotated[values.Right, BeforeValidator(values.parse_coverage)] = None
    max_height_m: Annotated[values.Right, BeforeValidator(values.parse_height)] = None
    storey_count: Annotated[values.Right, BeforeValidator(values.parse_storey_count)] = None
    front_setback_m: Setback = None
    side_setback_m: Setback = None
    plan_note: TurkishText | None = None

    @cached_property
    def number(self) -> ParcelNumber | None:
        """The full number. Parks and other public land often have none."""
        if self.neighbourhood is None or not self.parcel:
            return None
        return make_parcel_number(self.neighbourhood, self.block, self.parcel)


ParcelT = TypeVar("ParcelT", OldParcelRecord, NewParcelRecord)


class AllocationRecord(Record):
    required_columns = ("old_block", "new_block")

    old_neighbourhood: NeighbourhoodName
    old_block: Integer = NO_BLOCK
    old_parcel: PositiveInteger
    new_neighbourhood: NeighbourhoodName
    new_block: Integer = NO_BLOCK
    new_parcel: PositiveInteger
    allocated_area_m2: Area

    @property
    def old_number(self) -> ParcelNumber:
        return make_parcel_number(self.old_neighbourhood, self.old_block, self.old_parcel)

    @property
    def new_number(self) -> ParcelNumber:
        return make_parcel_number(self.new_neighbourhood, self.new_block, self.new_parcel)


class ZoningTypeRecord(NamedRecord):
    id: str
    legend_color: Annotated[str, BeforeValidator(values.parse_color)]
    category: Annotated[Category, Keyword] = "other"


class NeighbourhoodRecord(NamedRecord):
    name_tr: NeighbourhoodName


class PlanAreaRecord(Record):
    name: TurkishText


class RoadRecord(Record):
    road_class: Annotated[Literal["arterial", "collector", "local"], Keyword]
    width_m: PositiveLength


class BridgeRecord(NamedRecord):
    style: Annotated[
        Literal["cable_stayed", "suspension", "tied_arch", "harp", "extradosed"], Keyword
    ]
    width_m: PositiveLength
    has_railway: Boolean = False


class FacilityRecord(NamedRecord):
    kind: Annotated[Literal["school", "mosque", "health", "park"], Keyword]
    height_m: Length | None = None


class BuildingRecord(Record):
    storey_count: PositiveInteger
    height_m: Length | None = None
