import type { ParcelResult } from '../../domain/parcelResult';
import type { Formatters } from '../../i18n/formatters';
import { formatNewParcelName } from '../../i18n/resultText';
import { formatPosition, listCorners } from './corners';
import { createBox, createGridRows, createStack, createText } from './layout';
import type { Section } from './pagination';
import { createCaption, createHeading } from './parts';
import { CONTENT_WIDTH, TEXT_STYLES } from './styles';
import { createKeyedRow, createSymbol, renderCornerMarker } from './symbols';
import { wrapText } from './textMetrics';

/** Prints each distinct note once, line by line, so that a note of any length flows over pages. */
export function createNoteSections(formatters: Formatters, result: ParcelResult): Section[] {
  const namesByNote = new Map<string, Set<string>>();
  for (const { newParcel } of [...(result.allocation?.parcels ?? []), ...result.overlaps]) {
    if (newParcel.planNote === null) continue;
    const name = formatNewParcelName(formatters, newParcel, result.neighbourhood.id);
    namesByNote.set(newParcel.planNote, new Set(namesByNote.get(newParcel.planNote)).add(name));
  }
  return Array.from(namesByNote, ([note, names]) => ({
    heading: createHeading(formatters.t('report.planNotes'), [...names].join(' · ')),
    headingGap: 4,
    rows: note
      .split(/\s*\n\s*/)
      .flatMap((paragraph) => wrapText(paragraph, TEXT_STYLES.body, CONTENT_WIDTH))
      .map((line) => createText('body', line, { direction: 'auto' })),
  }));
}

export function createNearbySection(formatters: Formatters, result: ParcelResult): Section {
  const { t, formatDistance, formatName } = formatters;
  const createTile = (kind: string, distanceM: number, name?: string) =>
    createBox(
      'card',
      [8, 10],
      createStack(0, [
        createText('label', kind, { tone: 'accent' }),
        createText('heading', formatDistance(distanceM)),
        name !== undefined && createCaption(name, { direction: 'auto' }),
      ]),
    );
  const tiles = result.facilities.map(({ kind, distanceM, names }) =>
    createTile(t(`result.facilities.${kind}`), distanceM, formatName(names)),
  );
  if (result.canalDistanceM !== null) {
    tiles.unshift(createTile(t('result.remainders.canal'), result.canalDistanceM));
  }
  const origin = result.allocation ? 'distancesFromAllocation' : 'distancesFromOldParcel';
  return {
    heading: createHeading(t('result.nearby'), t(`result.${origin}`)),
    rows: createGridRows(8, 5, tiles),
  };
}

export function createCornerSection({ t }: Formatters, result: ParcelResult): Section {
  const entries = listCorners(result.oldParcel.geometry).map(({ name, position }) =>
    createKeyedRow(
      createSymbol(renderCornerMarker(name, [10, 10])),
      createText('body', formatPosition(position), { direction: 'ltr' }),
    ),
  );
  return {
    heading: createHeading(t('report.corners'), t('report.cornersHint')),
    rows: createGridRows(4, 4, entries),
    rowGap: 4,
  };
}
