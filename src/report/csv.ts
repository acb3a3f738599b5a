import { NO_BLOCK } from '../domain/parcelId';
import { createParcelLink } from '../domain/parcelLink';
import type { AllocatedParcel, Overlap, ParcelResult } from '../domain/parcelResult';
import type { BuildingRight, NewParcel } from '../domain/plan';
import type { Formatters } from '../i18n/formatters';
import { describeOldArea, formatPlanVersion } from '../i18n/resultText';
import { listNotices } from './exportText';

// Excel reads a file as UTF-8 only after this mark.
const BYTE_ORDER_MARK = '\ufeff';
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;
/** Text such as "1/2" or "3.5", which Excel would turn into a date or a number. */
const NUMERIC_TEXT_PATTERN = /^[0-9][0-9\s.,/:%-]*$/;

type Cell = string | number | null | undefined;

/** One allocated parcel, overlapping parcel or remainder of an old parcel. */
interface Row {
  result: ParcelResult;
  zoningName: string;
  newParcel?: NewParcel;
  allocated?: AllocatedParcel;
  ground?: Pick<Overlap, 'ratio' | 'percent'>;
}

type Column = [header: string, getCell: (row: Row) => Cell];

/** Formats `cell` for the Turkish locale: a decimal comma, and semicolons between cells. */
export function formatCsvCell(cell: Cell): string {
  if (cell === null || cell === undefined) return '';
  if (typeof cell === 'number') return String(Number(cell.toFixed(3))).replace('.', ',');
  const text = FORMULA_PATTERN.test(cell) || NUMERIC_TEXT_PATTERN.test(cell) ? `'${cell}` : cell;
  // Commas are quoted too, since Excel in another locale splits at them.
  return /[;,"\r\n\t]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

function createRows({ t, formatName }: Formatters, result: ParcelResult): Row[] {
  const describeParcel = (newParcel: NewParcel) => ({
    result,
    newParcel,
    zoningName: formatName(newParcel.zoningType.names),
  });
  return [
    ...(result.allocation?.parcels ?? []).map((allocated) => ({
      ...describeParcel(allocated.newParcel),
      allocated,
    })),
    ...result.overlaps.map((ground) => ({ ...describeParcel(ground.newParcel), ground })),
    ...result.remainders.map((ground) => ({
      result,
      zoningName: t(`result.remainders.${ground.kind}`),
      ground,
    })),
  ];
}

function roundValue(value: number | null | undefined, decimalCount = 0): Cell {
  return typeof value === 'number' ? Number(value.toFixed(decimalCount)) : null;
}

// Block and parcel have their own columns, since Excel reads "12/7" as a date.
function createOldParcelColumns(formatters: Formatters): Column[] {
  const { t, formatName } = formatters;
  return [
    [t('common.neighbourhood'), ({ result }) => formatName(result.neighbourhood.names)],
    [
      t('common.block'),
      ({ result: { oldParcel } }) => (oldParcel.block === NO_BLOCK ? null : oldParcel.block),
    ],
    [t('common.parcel'), ({ result }) => result.oldParcel.parcel],
    [`${t('report.area')} (m²)`, ({ result }) => roundValue(result.oldParcel.areaM2, 2)],
    [t('report.csv.areaSource'), (row) => describeOldArea(formatters, row.result.oldParcel).label],
    [
      t('common.article18'),
      ({ result }) => t(result.oldParcel.isArticle18 ? 'report.csv.yes' : 'report.csv.no'),
    ],
    [`${t('report.csv.canalDistance')} (m)`, ({ result }) => roundValue(result.canalDistanceM)],
  ];
}

function createNewParcelColumns({ t, formatName }: Formatters): Column[] {
  const formatRight = (right?: BuildingRight) =>
    right === 'unrestricted' ? t('result.rights.unrestricted') : right;
  return [
    [t('report.csv.relation'), (row) => t(row.allocated ? 'result.allocated' : 'result.oldGround')],
    [t('report.zoning'), (row) => row.zoningName],
    [
      t('report.csv.newNeighbourhood'),
      ({ newParcel }) =>
        newParcel?.number?.neighbourhood && formatName(newParcel.number.neighbourhood.names),
    ],
    [t('report.csv.newBlock'), (row) => row.newParcel?.number?.block || null],
    [t('report.csv.newParcel'), (row) => row.newParcel?.number?.parcel],
    [`${t('report.csv.newArea')} (m²)`, (row) => roundValue(row.newParcel?.areaM2, 2)],
    [t('result.rights.far'), (row) => formatRight(row.newParcel?.rights.far)],
    [t('result.rights.coverage'), (row) => formatRight(row.newParcel?.rights.coverage)],
    [`${t('result.rights.height')} (m)`, (row) => formatRight(row.newParcel?.rights.maxHeightM)],
    [t('report.csv.storeys'), (row) => formatRight(row.newParcel?.rights.storeyCount)],
  ];
}

// Allocation and overlap have separate columns, so that no sum mixes the two.
function createShareColumns({ t }: Formatters): Column[] {
  return [
    [`${t('result.allocated')} (m²)`, (row) => roundValue(row.allocated?.allocatedAreaM2, 2)],
    [
      `${t('report.csv.ownership')} (%)`,
      ({ allocated }) => allocated && roundValue(allocated.ownershipRatio * 100, 2),
    ],
    [
      `${t('report.csv.deduction')} (%)`,
      ({ allocated, result: { allocation } }) =>
        allocated && allocation && roundValue(allocation.deductionRatio * 100, 1),
    ],
    [`${t('report.csv.floorArea')} (m²)`, (row) => roundValue(row.allocated?.estimatedFloorAreaM2)],
    [`${t('report.csv.moved')} (m)`, (row) => roundValue(row.allocated?.relocation?.distanceM)],
    [`${t('report.groundShare')} (%)`, (row) => row.ground?.percent],
    [
      `${t('report.groundShare')} (m²)`,
      ({ ground, result }) => ground && roundValue(ground.ratio * result.oldParcel.areaM2, 1),
    ],
  ];
}

/** Returns `results` as a table that Excel opens by double click on a Turkish system. */
export function renderCsv(
  formatters: Formatters,
  results: ParcelResult[],
  linkBaseUrl: string,
): string {
  const { t } = formatters;
  const columns: Column[] = [
    ...createOldParcelColumns(formatters),
    ...createNewParcelColumns(formatters),
    ...createShareColumns(formatters),
    [t('report.planNotes'), (row) => row.newParcel?.planNote],
    [t('report.csv.link'), ({ result }) => createParcelLink(linkBaseUrl, result.oldParcel.id)],
    [t('report.source'), ({ result }) => formatPlanVersion(formatters, result.plan)],
    [t('report.csv.notice'), ({ result }) => listNotices(formatters, result).join(' · ')],
  ];
  const rows = results.flatMap((result) => createRows(formatters, result));
  const table = [
    columns.map(([header]) => header),
    ...rows.map((row) => columns.map(([, getCell]) => getCell(row))),
  ];
  const lines = table.map((cells) => `${cells.map(formatCsvCell).join(';')}\r\n`);
  return BYTE_ORDER_MARK + lines.join('');
}
