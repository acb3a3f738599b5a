import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

import { supersedesPlan } from '../domain/planVersion';
import type { PlanStorage } from '../platform/planStorage';
import type { ApiSchemas } from './api/types';
import {
  openPlanPackage,
  PLAN_FORMAT_VERSION,
  type PlanFailure,
  type PlanPackage,
  PlanPackageError,
} from './planPackage';

// The directory is the only state: a file gets this extension once it is complete and verified,
// and the newest such file is the plan. So no step of an update can leave the state inconsistent.
const PACKAGE_EXTENSION = '.db';
const PARTIAL_FILE_NAME = 'download.partial';

/** Space that a download leaves free, so that the wallet and the follows can still be saved. */
const RESERVED_BYTES = 5_000_000;

export type PlanRelease = ApiSchemas['PlanPublic'];
export type UpdateFailure = PlanFailure | 'connection' | 'noSpace';

export class PlanUpdateError extends Error {
  constructor(
    readonly failure: UpdateFailure,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export interface PlanFile {
  fileName: string;
  plan: PlanPackage;
}

export interface StoredPlans {
  newest: PlanFile | null;
  /** The bundled package's copy, if it is readable. It is kept as the fallback. */
  bundledFileName: string | null;
  /** Why `newest` is null. */
  failure: PlanFailure | null;
}

async function openPlanFile(storage: PlanStorage, fileName: string): Promise<PlanFile> {
  return { fileName, plan: await openPlanPackage(await storage.openDatabase(fileName)) };
}

export function getPackageFailure(error: unknown): PlanFailure {
  return error instanceof PlanPackageError ? error.failure : 'damaged';
}

/** Opens the newest readable package, bundled or downloaded. */
export async function openStoredPlans(storage: PlanStorage): Promise<StoredPlans> {
  let failure: PlanFailure = 'missing';
  function recordFailure(error: unknown): null {
    failure = getPackageFailure(error);
    return null;
  }

  const installedFileName = await storage.installBundledPackage().catch(recordFailure);
  let newest: PlanFile | null = null;
  let bundledFileName: string | null = null;
  for (const fileName of storage.listFiles().filter((name) => name.endsWith(PACKAGE_EXTENSION))) {
    const file = await openPlanFile(storage, fileName).catch(recordFailure);
    if (!file) continue;
    if (fileName === installedFileName) bundledFileName = fileName;
    if (newest && !supersedesPlan(file.plan.meta, newest.plan.meta)) {
      await file.plan.database.close();
      continue;
    }
    await newest?.plan.database.close();
    newest = file;
  }
  return { newest, bundledFileName, failure: newest ? null : failure };
}

/** Deletes superseded, damaged and partial files. Never throws. */
export function deleteOtherFiles(storage: PlanStorage, keptFileNames: (string | null)[]): void {
  try {
    const otherFileNames = storage.listFiles().filter((name) => !keptFileNames.includes(name));
    for (const fileName of otherFileNames) storage.deleteFile(fileName);
  } catch {
    // The next launch deletes what remains.
  }
}

async function computeSha256(bytes: Uint8Array<ArrayBuffer>): Promise<string> {
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export interface DownloadRequest {
  release: PlanRelease;
  url: string;
  /** `ratio` runs from 0 to 1. */
  onProgress: (ratio: number) => void;
}

async function downloadPartialFile(storage: PlanStorage, request: DownloadRequest): Promise<void> {
  const { release, url, onProgress } = request;
  const hasSpace = () => storage.getFreeBytes() >= release.sizeBytes + RESERVED_BYTES;
  if (!hasSpace()) {
    throw new PlanUpdateError('noSpace', `The disk has no space for ${release.sizeBytes} bytes`);
  }
  try {
    await storage.downloadFile(url, PARTIAL_FILE_NAME, (writtenBytes) =>
      onProgress(Math.min(1, writtenBytes / release.sizeBytes)),
    );
  } catch (cause) {
    // The platforms report a full disk and a lost connection with the same error type.
    const failure = storage.getFreeBytes() < RESERVED_BYTES ? 'noSpace' : 'connection';
    throw new PlanUpdateError(failure, `The download of ${url} failed`, { cause });
  }
}

/** Downloads, verifies and opens a package. After a rejection, the caller deletes the leftovers. */
export async function downloadPlan(
  storage: PlanStorage,
  request: DownloadRequest,
): Promise<PlanFile> {
  const { formatVersion, sha256 } = request.release;
  if (formatVersion !== PLAN_FORMAT_VERSION) {
    const message = `Package format is ${formatVersion}, expected ${PLAN_FORMAT_VERSION}`;
    throw new PlanUpdateError('unknownFormat', message);
  }
  await downloadPartialFile(storage, request);
  const actualSha256 = await computeSha256(await storage.readFile(PARTIAL_FILE_NAME));
  if (actualSha256 !== sha256) {
    throw new PlanUpdateError('damaged', `SHA-256 is ${actualSha256}, expected ${sha256}`);
  }
  const fileName = actualSha256 + PACKAGE_EXTENSION;
  await storage.renameFile(PARTIAL_FILE_NAME, fileName);
  return openPlanFile(storage, fileName);
}
