"""The source manifest, plan.toml."""

import codecs
import tomllib
from datetime import date
from pathlib import Path
from typing import Annotated, Literal, Self

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    ValidationError,
    model_validator,
)
from pyproj import CRS, Proj
from pyproj.exceptions import CRSError

from pafta.plan_builder.problems import Location, Problem, SourceError, describe_validation_error
from pafta.plan_package.models import LegalStatus

MAX_AREA_DISTORTION_RATIO = 0.02


def _validate_crs(text: str) -> str:
    try:
        CRS(text)
    except CRSError as error:
        raise ValueError('unknown CRS; expected a code such as "EPSG:5254"') from error
    return text


def _validate_encoding(name: str) -> str:
    try:
        return codecs.lookup(name).name
    except LookupError as error:
        raise ValueError('unknown encoding; expected a name such as "windows-1254"') from error


CrsName = Annotated[str, AfterValidator(_validate_crs)]
NameList = Annotated[
    list[str], BeforeValidator(lambda value: [value] if isinstance(value, str) else value)
]
Longitude = Annotated[float, Field(ge=-180, le=180)]
Latitude = Annotated[float, Field(ge=-90, le=90)]


class _Settings(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True, str_strip_whitespace=True)


class Source(_Settings):
    path: Path
    layer: NameList = []
    crs: CrsName | None = None
    encoding: Annotated[str, AfterValidator(_validate_encoding)] | None = None
    fields: dict[str, NameList] = {}


class ControlPoint(_Settings):
    """The WGS 84 position of a parcel corner, known independently of the source files."""

    layer: Literal["old_parcels", "new_parcels"] = "old_parcels"
    neighbourhood: str | None = None
    block: int = 0
    parcel: int | None = None
    longitude: Longitude
    latitude: Latitude
    tolerance_m: float = Field(default=2, gt=0)

    @model_validator(mode="after")
    def validate_number(self) -> Self:
        if (self.neighbourhood is None) != (self.parcel is None):
            raise ValueError("set both neighbourhood and parcel, or neither")
        return self


class Manifest(_Settings):
    name: str = Field(min_length=1)
    district: str | None = None
    version: str = Field(pattern=r"^[0-9A-Za-z][0-9A-Za-z._+-]{0,63}$")
    published_at: date
    legal_status: LegalStatus = "unknown"
    is_sample: bool = False
    attribution: str | None = None
    metric_crs: CrsName
    bounds: tuple[Longitude, Latitude, Longitude, Latitude]
    register_tolerance_ratio: float = Field(default=0.06, ge=0, lt=1)
    control_points: list[ControlPoint] = []

    old_parcels: Source
    new_parcels: Source
    zoning_types: Source | None = None
    neighbourhoods: Source | None = None
    allocations: Source | None = None
    cadastral_register: Source | None = None
    plan_areas: Source | None = None
    roads: Source | None = None
    canal: Source | None = None
    bridges: Source | None = None
    facilities: Source | None = None
    buildings: Source | None = None

    @model_validator(mode="after")
    def validate_projection(self) -> Self:
        west, south, east, north = self.bounds
        if west >= east or south >= north:
            raise ValueError(f"bounds = {list(self.bounds)}: expected [west, south, east, north]")
        crs = CRS(self.metric_crs)
        if not crs.is_projected or crs.axis_info[0].unit_name != "metre":
            raise ValueError(f"metric_crs = {self.metric_crs!r}: expected a projection in metres")
        scale = Proj(crs).get_factors((west + east) / 2, (south + north) / 2).areal_scale
        if abs(scale - 1) > MAX_AREA_DISTORTION_RATIO:
            raise ValueError(
                f"metric_crs = {self.metric_crs!r} scales areas by {scale:.2f} at the centre of "
                "bounds; check bounds, or choose the local projection"
            )
        return self


def load_manifest(path: Path) -> Manifest:
    try:
        return Manifest.model_validate(tomllib.loads(path.read_text(encoding="utf-8-sig")))
    except ValidationError as error:
        causes = describe_validation_error(error)
    except (OSError, UnicodeDecodeError, tomllib.TOMLDecodeError) as error:
        causes = [f"cannot read the manifest as UTF-8 TOML: {error}"]
    raise SourceError([Problem(Location(path.name), cause) for cause in causes])
