"""Collects everything that is wrong with the sources, so that one run reports all of it."""

from collections import defaultdict
from dataclasses import dataclass, field
from typing import NamedTuple

from pydantic import ValidationError

MAX_LISTED_FEATURE_COUNT = 10


class Location(NamedTuple):
    file: str
    feature: str = ""

    def __str__(self) -> str:
        return f"{self.file}, {self.feature}" if self.feature else self.file


class Problem(NamedTuple):
    location: Location
    cause: str


class SourceError(Exception):
    """The sources have errors, and no package was written."""

    def __init__(self, problems: list[Problem]) -> None:
        super().__init__("\n".join(format_problems(problems)))
        self.problems = problems


@dataclass
class ProblemLog:
    """Errors stop the build. Repairs and warnings appear in its summary."""

    errors: list[Problem] = field(default_factory=list)
    repairs: list[Problem] = field(default_factory=list)
    warnings: list[Problem] = field(default_factory=list)

    def add_error(self, location: Location, cause: str) -> None:
        self.errors.append(Problem(location, cause))

    def add_repair(self, location: Location, cause: str) -> None:
        self.repairs.append(Problem(location, cause))

    def add_warning(self, location: Location, cause: str) -> None:
        self.warnings.append(Problem(location, cause))

    def raise_for_errors(self) -> None:
        if self.errors:
            raise SourceError(self.errors)


def format_problems(problems: list[Problem]) -> list[str]:
    """Return one line for each file and cause, with the features that share them."""
    features_by_cause: dict[tuple[str, str], list[str]] = defaultdict(list)
    for location, cause in dict.fromkeys(problems):
        features_by_cause[location.file, cause].append(location.feature)
    lines = []
    for (file, cause), features in features_by_cause.items():
        feature_list = ", ".join(features[:MAX_LISTED_FEATURE_COUNT])
        if len(features) > MAX_LISTED_FEATURE_COUNT:
            feature_list += f" and {len(features) - MAX_LISTED_FEATURE_COUNT} more"
        lines.append(f"{Location(file, feature_list)}: {cause}")
    return lines


def describe_validation_error(error: ValidationError) -> list[str]:
    """Return one cause for each invalid field, with the field's name and value."""
    causes = []
    for detail in error.errors():
        field_name = ".".join(str(part) for part in detail["loc"])
        message = detail["msg"].removeprefix("Value error, ")
        if not field_name:
            causes.append(message)
        elif detail["type"] == "missing":
            causes.append(f"{field_name} has no value")
        else:
            causes.append(f"{field_name} = {detail['input']!r:.80}: {message}")
    return causes
