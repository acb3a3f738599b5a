import { Directory, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import Share from 'react-native-share';

import { nativeDocuments } from './documents';

const mockFiles = new Map();

jest.mock('expo-file-system', () => {
  class File {
    constructor(...segments) {
      this.uri = segments.join('/');
      this.name = this.uri.split('/').at(-1);
    }
    create = () => mockFiles.set(this.uri, '');
    write = (content) => mockFiles.set(this.uri, content);
    delete = () => mockFiles.delete(this.uri);
    bytes = async () => mockFiles.get(this.uri);
    base64 = async () => btoa(mockFiles.get(this.uri));
    async move(target) {
      target.write(mockFiles.get(this.uri));
      this.delete();
    }
  }
  return { File, Directory: { pickDirectoryAsync: jest.fn() }, Paths: { cache: 'file:///cache' } };
});
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///font.ttf' }) }) },
}));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'aW1hZ2U=' }));

const REPORT = { baseName: 'pafta-baklali-142-7', format: 'pdf', content: '<html>' };

function chooseDirectory({ writeError } = {}) {
  const { File } = jest.requireMock('expo-file-system');
  Directory.pickDirectoryAsync.mockResolvedValue({
    list: () => listSavedUris().map((uri) => new File(uri)),
    createFile(name) {
      const file = new File('chosen:', name);
      file.create();
      if (writeError)
        jest.spyOn(file, 'write').mockImplementation(() => {
          throw writeError;
        });
      return file;
    },
  });
}

function listSavedUris() {
  return [...mockFiles.keys()].filter((uri) => uri.startsWith('chosen:'));
}

beforeEach(() => {
  jest.resetAllMocks();
  mockFiles.clear();
  Paths.availableDiskSpace = 1e9;
  printToFileAsync.mockImplementation(async ({ html }) => {
    mockFiles.set('file:///cache/Print/1f3a.pdf', `PDF of ${html}`);
    return { uri: 'file:///cache/Print/1f3a.pdf' };
  });
});

test('prints on A4 at a fixed text size', async () => {
  await nativeDocuments.shareDocument(REPORT);

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<html>',
    width: 595,
    height: 842,
    textZoom: 100,
  });
});

test('saves the printed PDF in the chosen directory under its readable name', async () => {
  chooseDirectory();

  expect(await nativeDocuments.saveDocument(REPORT)).toBe('saved');
  expect(mockFiles.get('chosen:/pafta-baklali-142-7.pdf')).toBe('PDF of <html>');
});

test('keeps an existing file of the same name', async () => {
  chooseDirectory();
  mockFiles.set('chosen:/pafta-baklali-142-7.pdf', 'earlier report');

  await nativeDocuments.saveDocument(REPORT);

  expect(mockFiles.get('chosen:/pafta-baklali-142-7.pdf')).toBe('earlier report');
  expect(mockFiles.get('chosen:/pafta-baklali-142-7-2.pdf')).toBe('PDF of <html>');
});

test.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
  'treats %s as a cancellation',
  async (code) => {
    Directory.pickDirectoryAsync.mockRejectedValue(Object.assign(new Error(), { code }));

    expect(await nativeDocuments.saveDocument(REPORT)).toBe('cancelled');
  },
);

test('leaves no empty file after a failed write', async () => {
  chooseDirectory({ writeError: new Error('Permission denied') });

  await expect(nativeDocuments.saveDocument(REPORT)).rejects.toMatchObject({ failure: 'write' });
  expect(listSavedUris()).toEqual([]);
});

test.each([
  [1e9, 'create'],
  [0, 'noSpace'],
])('reports a failed print with %d free bytes as "%s"', async (freeByteCount, failure) => {
  Paths.availableDiskSpace = freeByteCount;
  printToFileAsync.mockRejectedValue(new Error('Could not write the PDF'));

  await expect(nativeDocuments.saveDocument(REPORT)).rejects.toMatchObject({ failure });
});

test('shares a text export with its name and type', async () => {
  await nativeDocuments.shareDocument({ baseName: 'parcels', format: 'csv', content: 'a;b' });

  expect(mockFiles.get('file:///cache/parcels.csv')).toBe('a;b');
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/parcels.csv',
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});

test('shares a captured view and its message together', async () => {
  await nativeDocuments.shareView({ view: {}, baseName: 'card', message: 'See the link' });

  expect(mockFiles.get('file:///cache/card.png')).toBe('aW1hZ2U=');
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/card.png',
    type: 'image/png',
    message: 'See the link',
    failOnCancel: false,
  });
});

test('reads a bundled font as base64', async () => {
  mockFiles.set('file:///font.ttf', 'font');

  expect(await nativeDocuments.readFont(1)).toBe('Zm9udA==');
});
