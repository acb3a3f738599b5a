import { File } from 'expo-file-system';

import { createNativePlanStorage } from './planStorage';

const ASSET_ID = 1;
const mockDisk = { files: new Map(), directories: new Set() };

jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...segments) {
      this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
      this.name = this.uri.split('/').at(-1);
    }
  }
  class MockFile extends Entry {
    static downloadFileAsync = jest.fn();
    get exists() {
      return mockDisk.files.has(this.uri);
    }
    async copy(target, options) {
      if (target.exists && !options?.overwrite) throw new Error('Destination already exists');
      mockDisk.files.set(target.uri, mockDisk.files.get(this.uri));
    }
    async move(target, options) {
      await this.copy(target, options);
      mockDisk.files.delete(this.uri);
    }
    bytes = async () => mockDisk.files.get(this.uri);
  }
  class MockDirectory extends Entry {
    get exists() {
      return mockDisk.directories.has(this.uri);
    }
    create = () => mockDisk.directories.add(this.uri);
    list() {
      if (!this.exists) throw new Error('Directory does not exist');
      const uris = [...mockDisk.files.keys()].filter((uri) => uri.startsWith(this.uri));
      return uris.map((uri) => new MockFile(uri));
    }
  }
  return { File: MockFile, Directory: MockDirectory, Paths: { document: 'file:///documents' } };
});
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({ hash: 'abc', downloadAsync: async () => ({ localUri: 'file:///asset' }) }),
  },
}));
jest.mock('expo-sqlite', () => ({}));

beforeEach(() => {
  jest.restoreAllMocks();
  mockDisk.files = new Map([['file:///asset', 'bundled']]);
  mockDisk.directories = new Set();
});

test('a build without a package has no files', async () => {
  const storage = createNativePlanStorage(null);

  expect(await storage.installBundledPackage()).toBeNull();
  expect(storage.listFiles()).toEqual([]);
});

test('the bundled package is copied once', async () => {
  const storage = createNativePlanStorage(ASSET_ID);
  await storage.installBundledPackage();
  mockDisk.files.delete('file:///asset');

  expect(await storage.readFile(await storage.installBundledPackage())).toBe('bundled');
  expect(storage.listFiles()).toEqual(['abc.db']);
});

test('an interrupted copy leaves no package file, and the next launch completes it', async () => {
  const storage = createNativePlanStorage(ASSET_ID);
  jest.spyOn(File.prototype, 'move').mockRejectedValueOnce(new Error('The disk is full'));
  await expect(storage.installBundledPackage()).rejects.toThrow('The disk is full');
  expect(storage.listFiles()).toEqual(['abc.partial']);

  await storage.installBundledPackage();

  expect(storage.listFiles()).toEqual(['abc.db']);
});

test('a gzip download, whose total is unknown, reports the bytes written', async () => {
  const storage = createNativePlanStorage(null);
  const onProgress = jest.fn();
  File.downloadFileAsync.mockImplementation(async (_url, file, options) => {
    options.onProgress({ bytesWritten: 7, totalBytes: -1 });
    mockDisk.files.set(file.uri, 'content');
  });

  await storage.downloadFile('https://pafta.example/plan', 'next.partial', onProgress);

  expect(onProgress.mock.calls).toEqual([[7]]);
  expect(storage.listFiles()).toEqual(['next.partial']);
});
