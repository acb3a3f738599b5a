import type { Neighbourhood } from './plan';
import { foldText } from './text';

const NEIGHBOURHOOD_SUFFIX = / (m|mh|ma|mah|mahalle|mahallesi|koy|koyu)\.?$/;

function getFoldedNames(neighbourhood: Neighbourhood): string[] {
  return Object.values(neighbourhood.names).map(foldText);
}

export function sortNeighbourhoods(neighbourhoods: Neighbourhood[]): Neighbourhood[] {
  const collator = new Intl.Collator('tr');
  return [...neighbourhoods].sort((left, right) => collator.compare(left.names.tr, right.names.tr));
}

/** Returns the neighbourhoods whose name, in any language, contains `searchText`. */
export function searchNeighbourhoods(
  neighbourhoods: Neighbourhood[],
  searchText: string,
): Neighbourhood[] {
  const foldedText = foldText(searchText).replace(NEIGHBOURHOOD_SUFFIX, '');
  return neighbourhoods.filter((neighbourhood) =>
    getFoldedNames(neighbourhood).some((name) => name.includes(foldedText)),
  );
}

/** Returns the neighbourhoods whose whole name, in any language, occurs in `text`. */
export function findNamedNeighbourhoods(
  neighbourhoods: Neighbourhood[],
  text: string,
): Neighbourhood[] {
  const foldedText = foldText(text);
  return neighbourhoods.filter((neighbourhood) =>
    getFoldedNames(neighbourhood).some((name) => foldedText.includes(name)),
  );
}
