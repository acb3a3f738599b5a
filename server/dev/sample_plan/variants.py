"""The packages that the generator can build."""

from enum import StrEnum


class Size(StrEnum):
    SAMPLE = "sample"
    TEST = "test"
    LARGE = "large"


class Variant(StrEnum):
    SAMPLE = "sample"
    SAMPLE_V2 = "sample-v2"
    TEST = "test"
    TEST_V2 = "test-v2"
    LARGE = "large"

    @property
    def size(self) -> Size:
        return Size(self.removesuffix("-v2"))

    @property
    def is_revised(self) -> bool:
        return self.endswith("-v2")
