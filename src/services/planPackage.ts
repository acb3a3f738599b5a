import { sortNeighbourhoods } from '../domain/neighbourhoodSearch';
import type { Neighbourhood, PlanMeta, ZoningType } from '../domain/plan';
import type { PlanDatabase } from '../platform/planStorage';
import {
  type NeighbourhoodRow,
  type PlanMetaRow,
  readNeighbourhood,
  readPlanMeta,
  readZoningType,
  type ZoningTypeRow,
} from './planRows';

export const PLAN_FORMAT_VERSION = 1;

export type PlanFailure = 'missing' | 'damaged' | 'unknownFormat';

export class PlanPackageError extends Error {
  constructor(
    readonly failure: PlanFailure,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** An open plan package, with its small tables in memory. */
export interface PlanPackage {
  database: PlanDatabase;
  meta: PlanMeta;
  /** In Turkish alphabetical order. */
  neighbourhoods: Neighbourhood[];
  zoningTypes: ZoningType[];
  findNeighbourhood(id: string | null): Neighbourhood | null;
  findZoningType(id: string): ZoningType | null;
  /** For ids that come from this package's own rows. */
  getZoningType(id: string): ZoningType;
}

async function checkFormatVersion(database: PlanDatabase): Promise<void> {
  const [header] = await database.getAll<{ user_version: number }>('PRAGMA user_version');
  if (!header?.user_version) throw new Error('The file has no format version');
  if (header.user_version !== PLAN_FORMAT_VERSION) {
    throw new PlanPackageError(
      'unknownFormat',
      `Package format is ${header.user_version}, expected ${PLAN_FORMAT_VERSION}`,
    );
  }
}

async function readSmallTables(database: PlanDatabase): Promise<PlanPackage> {
  const [[metaRow], neighbourhoodRows, zoningTypeRows] = await Promise.all([
    database.getAll<PlanMetaRow>('SELECT * FROM plan_meta'),
    database.getAll<NeighbourhoodRow>('SELECT * FROM neighbourhoods'),
    database.getAll<ZoningTypeRow>('SELECT * FROM zoning_types'),
  ]);
  if (!metaRow) throw new Error('Table plan_meta is empty');
  const neighbourhoods = sortNeighbourhoods(neighbourhoodRows.map(readNeighbourhood));
  const zoningTypes = zoningTypeRows.map(readZoningType);
  const zoningTypesById = new Map(zoningTypes.map((zoningType) => [zoningType.id, zoningType]));
  return {
    database,
    meta: readPlanMeta(metaRow),
    neighbourhoods,
    zoningTypes,
    findNeighbourhood: (id) => neighbourhoods.find((candidate) => candidate.id === id) ?? null,
    findZoningType: (id) => zoningTypesById.get(id) ?? null,
    getZoningType(id) {
      const zoningType = zoningTypesById.get(id);
      if (!zoningType) throw new PlanPackageError('damaged', `Zoning type "${id}" is missing`);
      return zoningType;
    },
  };
}

/** Validates and loads the package. On failure, closes `database` and throws PlanPackageError. */
export async function openPlanPackage(database: PlanDatabase): Promise<PlanPackage> {
  try {
    await checkFormatVersion(database);
    return await readSmallTables(database);
  } catch (error) {
    await database.close();
    if (error instanceof PlanPackageError) throw error;
    throw new PlanPackageError('damaged', 'The plan package is unreadable', { cause: error });
  }
}
