"""The base model and the field types that several features share."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

OLD_PARCEL_ID_PATTERN = r"^([a-z0-9_]{1,100})-(0|[1-9][0-9]{0,8})-([1-9][0-9]{0,8})$"
SINGLE_LINE_PATTERN = r"^[^\x00-\x1f\x7f-\x9f]*$"
MAX_PRICE_TRY = 1_000_000_000_000
MAX_AREA_M2 = 100_000_000
MAX_ROW_ID = 2**31 - 1

OldParcelId = Annotated[str, StringConstraints(pattern=OLD_PARCEL_ID_PATTERN)]
Identifier = Annotated[
    str, StringConstraints(min_length=1, max_length=200, pattern=SINGLE_LINE_PATTERN)
]


class ApiModel(BaseModel):
    """A JSON body. Fields are snake_case in Python and camelCase on the wire."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        use_attribute_docstrings=True,
        json_schema_serialization_defaults_required=True,
    )
