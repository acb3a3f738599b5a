import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { findParcelResult } from '../services/planRepository';
import { createTestPlanStorage } from '../testing/planStorage';
import { editPackage, FIRST_VERSION, PARCEL_IDS, SECOND_VERSION } from '../testing/planVersions';
import { TEST_PACKAGE_PATH, TEST_V2_PACKAGE_PATH } from '../testing/testPlan';
import { createPlanStore } from './planStore';

const firstBytes = readFileSync(TEST_PACKAGE_PATH);
const secondBytes = readFileSync(TEST_V2_PACKAGE_PATH);
const truncateBytes = (bytes) => bytes.subarray(0, bytes.length / 2);
const computeSha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');
const getVersion = (store) => store.getState().plan?.meta.version;

async function loadStore(planStorage) {
  const store = createPlanStore({ planStorage });
  await store.getState().load();
  return store;
}

function createStorage(bundledBytes = firstBytes, files = {}) {
  const storage = createTestPlanStorage(bundledBytes);
  for (const [fileName, bytes] of Object.entries(files)) storage.files.set(fileName, bytes);
  return storage;
}

/** Installs `bytes` through a download that succeeds, unless the test has mocked another. */
function installBytes(store, storage, bytes, releaseOverrides = {}) {
  if (!jest.isMockFunction(storage.downloadFile)) {
    storage.downloadFile = async (_url, fileName) => void storage.files.set(fileName, bytes);
  }
  const release = { formatVersion: 1, sizeBytes: bytes.length, sha256: computeSha256(bytes) };
  return store
    .getState()
    .install({ release: { ...release, ...releaseOverrides }, url: '/plan', onProgress() {} });
}

describe('load', () => {
  test.each([
    ['missing', null],
    ['damaged', truncateBytes(firstBytes)],
    ['damaged', Buffer.from('<html>Not a database</html>')],
    ['unknownFormat', editPackage(TEST_PACKAGE_PATH, 'PRAGMA user_version = 99')],
  ])('reports a package that is %s', async (failure, bytes) => {
    const store = await loadStore(createStorage(bytes));

    expect(store.getState()).toMatchObject({ plan: null, failure });
  });

  test('opens a download that is newer than the bundled package', async () => {
    const store = await loadStore(createStorage(firstBytes, { 'download.db': secondBytes }));

    expect(getVersion(store)).toBe(SECOND_VERSION);
  });

  test('opens a newer bundled package, and deletes the download', async () => {
    const storage = createStorage(secondBytes, { 'download.db': firstBytes });

    expect(getVersion(await loadStore(storage))).toBe(SECOND_VERSION);
    expect(storage.listFiles()).toEqual(['bundled.db']);
  });

  test('falls back to the bundled package if the download is damaged', async () => {
    const storage = createStorage(firstBytes, { 'download.db': truncateBytes(secondBytes) });

    expect(getVersion(await loadStore(storage))).toBe(FIRST_VERSION);
  });

  test('falls back to the download if the bundled package cannot be copied', async () => {
    const storage = createStorage(secondBytes, { 'download.db': firstBytes });
    storage.installBundledPackage = () => Promise.reject(new Error('The disk is full'));

    expect(getVersion(await loadStore(storage))).toBe(FIRST_VERSION);
  });

  test('prefers an official download to a later bundled sample', async () => {
    const officialBytes = editPackage(TEST_PACKAGE_PATH, 'UPDATE plan_meta SET is_sample = 0');
    const store = await loadStore(createStorage(secondBytes, { 'download.db': officialBytes }));

    expect(store.getState().plan.meta.isSample).toBe(false);
  });

  test('a retry replaces a damaged copy of the bundled package', async () => {
    const storage = createStorage(firstBytes, { 'bundled.db': truncateBytes(firstBytes) });
    const store = await loadStore(storage);

    await store.getState().load();

    expect(getVersion(store)).toBe(FIRST_VERSION);
  });
});

describe('install', () => {
  let storage, store;

  beforeEach(async () => {
    storage = createStorage();
    store = await loadStore(storage);
  });

  function expectUnchangedPlan() {
    expect(getVersion(store)).toBe(FIRST_VERSION);
    expect(storage.listFiles()).toEqual(['bundled.db']);
  }

  test('lets a read of the replaced plan finish', async () => {
    const { plan } = store.getState();

    await installBytes(store, storage, secondBytes);

    expect(getVersion(store)).toBe(SECOND_VERSION);
    expect(await findParcelResult(plan, PARCEL_IDS.removed)).not.toBeNull();
  });

  test('deletes the previous download', async () => {
    const thirdBytes = editPackage(TEST_V2_PACKAGE_PATH, "UPDATE plan_meta SET version = '2028'");
    await installBytes(store, storage, secondBytes);

    await installBytes(store, storage, thirdBytes);

    expect(storage.listFiles()).toEqual(['bundled.db', `${computeSha256(thirdBytes)}.db`]);
  });

  test.each([
    ['a wrong checksum', secondBytes, { sha256: computeSha256(firstBytes) }, 'damaged'],
    ['an unreadable package', truncateBytes(secondBytes), {}, 'damaged'],
    ['a package that is not newer', firstBytes, {}, 'damaged'],
    ['an unknown format', secondBytes, { formatVersion: 2 }, 'unknownFormat'],
  ])('rejects %s', async (_title, bytes, release, failure) => {
    await expect(installBytes(store, storage, bytes, release)).rejects.toMatchObject({ failure });

    expectUnchangedPlan();
  });

  test('starts no download that would not fit on the disk', async () => {
    storage.getFreeBytes = () => secondBytes.length;
    storage.downloadFile = jest.fn();

    await expect(installBytes(store, storage, secondBytes)).rejects.toMatchObject({
      failure: 'noSpace',
    });
    expect(storage.downloadFile).not.toHaveBeenCalled();
  });

  test.each([
    ['connection', Infinity],
    ['noSpace', 0],
  ])('deletes an interrupted download and reports %s', async (failure, freeBytes) => {
    storage.downloadFile = jest.fn(async (_url, fileName) => {
      storage.files.set(fileName, truncateBytes(secondBytes));
      storage.getFreeBytes = () => freeBytes;
      throw new Error('Unable to download');
    });

    await expect(installBytes(store, storage, secondBytes)).rejects.toMatchObject({ failure });
    expectUnchangedPlan();
  });

  test.each([
    ['readFile', FIRST_VERSION, 1],
    ['renameFile', FIRST_VERSION, 1],
    ['openDatabase', SECOND_VERSION, 2],
  ])('a kill at %s restarts on version %s', async (step, expectedVersion, expectedFileCount) => {
    const restartedStorage = { ...storage };
    await new Promise((resolve) => {
      storage[step] = () => new Promise(() => resolve());
      void installBytes(store, storage, secondBytes);
    });

    expect(getVersion(await loadStore(restartedStorage))).toBe(expectedVersion);
    expect(storage.listFiles()).toHaveLength(expectedFileCount);
  });
});
