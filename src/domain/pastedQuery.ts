import { findNamedNeighbourhoods } from './neighbourhoodSearch';
import type { Neighbourhood } from './plan';
import type { QueryInput } from './queryInput';
import { foldText } from './text';

export const MAX_PASTED_CHARACTER_COUNT = 20_000;

export type PasteFailure = 'noParcel' | 'severalParcels' | 'tooLong';

const NUMBER = '([0-9]{1,9})';
const NUMBER_START = '(?:^|[^0-9.,/])';
const NUMBER_END = '(?![0-9]|[.,/][0-9])';
const BLOCK_WORD = '(?:ada|block)';
const PARCEL_WORD = '(?:parsel|parcel|pars|prs)';
/** As in "ada no: 142". */
const AFTER_WORD = ' ?(?:numarasi|no)?[ .:=]*';
/** As in "7 nolu parsel" and "7. parsel". */
const BEFORE_WORD = "[ .]*(?:no['’.]?lu |numarali |sayili |no )?";
const SEPARATOR = '[ ,;|/-]*';

/** Match "142 ada 7 parsel", "ada 142 parsel 7" and "ada/parsel 142/7" in folded text. */
const LABELLED_PATTERNS = [
  `${NUMBER_START}${NUMBER}${BEFORE_WORD}${BLOCK_WORD}(?:da)?${SEPARATOR}${NUMBER}${BEFORE_WORD}${PARCEL_WORD}`,
  `${BLOCK_WORD}${AFTER_WORD}${NUMBER}${SEPARATOR}${PARCEL_WORD}${AFTER_WORD}${NUMBER}${NUMBER_END}`,
  `${BLOCK_WORD}[ /-]*${PARCEL_WORD}${AFTER_WORD}${NUMBER} ?[/ -] ?${NUMBER}${NUMBER_END}`,
].map((pattern) => new RegExp(pattern, 'g'));

const SLASH_PATTERN = new RegExp(`${NUMBER_START}${NUMBER} ?/ ?${NUMBER}${NUMBER_END}`, 'g');

/** Matches "142 ada 7-8 parsel" and "142 ada 7 ve 8 parseller". */
const PARCEL_LIST_PATTERN = new RegExp(
  `${BLOCK_WORD}${SEPARATOR}[0-9]{1,9}(?: ?(?:[,/-]|ve) ?[0-9]{1,9}){1,20}${BEFORE_WORD}${PARCEL_WORD}`,
);

/** Fractions that adverts use for other things: plan scales, ownership shares and opening hours. */
const OTHER_FRACTIONS_PATTERN =
  /\b(?:1\/(?:1000|5000|100000)|7\/24)\b|[0-9]{1,9}\/[0-9]{1,9} ?hisse/g;

/** Matches "15 parsel". The empty group stands for the missing block. */
const BLOCKLESS_PATTERN = new RegExp(`${NUMBER_START}()${NUMBER}${BEFORE_WORD}${PARCEL_WORD}`, 'g');

interface NumberMatch {
  block: number;
  parcel: number;
  start: number;
  end: number;
}

/** Returns the matches from left to right, without those that reuse an earlier match's text. */
function findMatches(text: string, patterns: RegExp[]): NumberMatch[] {
  const candidates = patterns
    .flatMap((pattern) => Array.from(text.matchAll(pattern)))
    .map((match) => ({
      block: Number(match[1]),
      parcel: Number(match[2]),
      start: match.index,
      end: match.index + match[0].length,
    }))
    .sort((left, right) => left.start - right.start);
  const matches: NumberMatch[] = [];
  for (const candidate of candidates) {
    if (candidate.start >= (matches.at(-1)?.end ?? 0)) matches.push(candidate);
  }
  return matches;
}

/**
 * Reads a query from an advert or a message. The neighbourhood is null unless the text names
 * exactly one, since the same numbers in another neighbourhood are a different parcel.
 */
export function parsePastedQuery(
  text: string,
  neighbourhoods: Neighbourhood[],
): QueryInput | PasteFailure {
  if (text.length > MAX_PASTED_CHARACTER_COUNT) return 'tooLong';
  const foldedText = foldText(text);
  if (PARCEL_LIST_PATTERN.test(foldedText)) return 'severalParcels';
  const named = findNamedNeighbourhoods(neighbourhoods, text);
  const neighbourhood = named.length === 1 ? named[0] : undefined;
  const allowsNoBlock = neighbourhood?.hasBlocklessParcels === true;
  const [first, ...others] =
    [
      findMatches(foldedText, LABELLED_PATTERNS),
      findMatches(foldedText.replace(OTHER_FRACTIONS_PATTERN, ' '), [SLASH_PATTERN]),
      allowsNoBlock ? findMatches(foldedText, [BLOCKLESS_PATTERN]) : [],
    ].find((matches) => matches.length > 0) ?? [];
  if (!first) return 'noParcel';
  if (others.some(({ block, parcel }) => block !== first.block || parcel !== first.parcel)) {
    return 'severalParcels';
  }
  const isBlockless = first.block === 0 && allowsNoBlock;
  return {
    neighbourhoodId: neighbourhood?.id ?? null,
    blockText: isBlockless ? '' : String(first.block),
    parcelText: String(first.parcel),
    isBlockless,
  };
}
