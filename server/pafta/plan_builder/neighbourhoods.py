"""Merges the spellings of each neighbourhood's name."""

from collections import defaultdict

from pafta.plan_builder.layer import Layer
from pafta.plan_builder.layer_reader import LayerReader
from pafta.plan_builder.problems import Location
from pafta.plan_builder.records import (
    NeighbourhoodRecord,
    NewParcelRecord,
    OldParcelRecord,
    ParcelT,
)
from pafta.plan_package.identifiers import make_neighbourhood_id

_TURKISH_LOWERCASE = str.maketrans("Iİ", "ıi")


def load_neighbourhood_names(
    reader: LayerReader, old_parcels: Layer[OldParcelRecord], new_parcels: Layer[NewParcelRecord]
) -> dict[str, dict[str, str]]:
    """Return the names by language of each neighbourhood that has parcels, keyed by its id."""
    source = reader.manifest.neighbourhoods
    declared_names = {
        make_neighbourhood_id(record.name_tr): record.names
        for record in reader.read_layer(source, NeighbourhoodRecord).records
    }
    first_locations = _locate_spellings(new_parcels) | _locate_spellings(old_parcels)

    spellings_by_id = defaultdict(list)
    for spelling, location in first_locations.items():
        neighbourhood_id = make_neighbourhood_id(spelling)
        spellings_by_id[neighbourhood_id].append(spelling)
        if source and declared_names and neighbourhood_id not in declared_names:
            reader.log.add_error(
                location, f"neighbourhood = {spelling!r} is missing from {source.path}"
            )

    names_by_id = {}
    for neighbourhood_id, spellings in sorted(spellings_by_id.items()):
        names = declared_names.get(neighbourhood_id, {})
        name_tr = choose_spelling([names["tr"]] if names else spellings)
        names_by_id[neighbourhood_id] = {**names, "tr": name_tr}
    return names_by_id


def _locate_spellings(layer: Layer[ParcelT]) -> dict[str, Location]:
    locations: dict[str, Location] = {}
    for record, location in zip(layer.records, layer.locations, strict=True):
        if record.neighbourhood is not None:
            locations.setdefault(record.neighbourhood, location)
    return locations


def choose_spelling(spellings: list[str]) -> str:
    """Prefer the spelling with the most Turkish letters, then one in mixed case."""

    def rank_spelling(spelling: str) -> tuple[int, bool, str]:
        turkish_letter_count = sum(not letter.isascii() for letter in spelling)
        return turkish_letter_count, _is_mixed_case(spelling), spelling

    best = max(spellings, key=rank_spelling)
    return best if _is_mixed_case(best) else " ".join(map(_capitalize_word, best.split()))


def _is_mixed_case(text: str) -> bool:
    return not text.isupper() and not text.islower()


def _capitalize_word(word: str) -> str:
    return word[0].replace("i", "İ").upper() + word[1:].translate(_TURKISH_LOWERCASE).lower()
