import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';

import {
  DOCUMENT_TYPES,
  DocumentError,
  type DocumentFailure,
  type Documents,
  type OutputDocument,
} from '../platform/documents';

// Without textZoom, Android applies the system's font scale to the pages.
const A4_PRINT_OPTIONS = { width: 595, height: 842, textZoom: 100 };
const MIN_FREE_BYTES = 20_000_000;
/** The error codes of a dismissed directory picker on iOS and on Android. */
const CANCELLATION_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

async function runStep<Value>(failure: DocumentFailure, step: () => Promise<Value>) {
  try {
    return await step();
  } catch (cause) {
    const isStorageFull = Paths.availableDiskSpace < MIN_FREE_BYTES;
    throw new DocumentError(isStorageFull ? 'noSpace' : failure, { cause });
  }
}

function writeCacheFile(fileName: string, content: string, encoding: 'utf8' | 'base64'): File {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(content, { encoding });
  return file;
}

async function createCacheFile({ baseName, format, content }: OutputDocument): Promise<File> {
  const fileName = `${baseName}.${format}`;
  if (format !== 'pdf') return writeCacheFile(fileName, content, 'utf8');
  const { uri } = await printToFileAsync({ html: content, ...A4_PRINT_OPTIONS });
  // The printed file has a random name, which the recipient would see.
  const file = new File(Paths.cache, fileName);
  await new File(uri).move(file, { overwrite: true });
  return file;
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (CANCELLATION_CODES.includes((error as { code: string }).code)) return null;
    throw error;
  }
}

function findUnusedName(directory: Directory, { baseName, format }: OutputDocument): string {
  const usedNames = new Set(directory.list().map((entry) => entry.name));
  let fileName = `${baseName}.${format}`;
  for (let copyNumber = 2; usedNames.has(fileName); copyNumber += 1) {
    fileName = `${baseName}-${copyNumber}.${format}`;
  }
  return fileName;
}

async function copyToDirectory(source: File, directory: Directory, document: OutputDocument) {
  const bytes = await source.bytes();
  const { mimeType } = DOCUMENT_TYPES[document.format];
  const target = directory.createFile(findUnusedName(directory, document), mimeType);
  try {
    target.write(bytes);
  } catch (error) {
    target.delete();
    throw error;
  }
}

export const nativeDocuments: Documents = {
  async readFont(assetId) {
    const { localUri, uri } = await Asset.fromModule(assetId).downloadAsync();
    return new File(localUri ?? uri).base64();
  },

  async saveDocument(document) {
    const file = await runStep('create', () => createCacheFile(document));
    const directory = await runStep('write', pickDirectory);
    if (!directory) return 'cancelled';
    await runStep('write', () => copyToDirectory(file, directory, document));
    return 'saved';
  },

  async shareDocument(document) {
    const file = await runStep('create', () => createCacheFile(document));
    await runStep('share', () => shareAsync(file.uri, DOCUMENT_TYPES[document.format]));
  },

  async shareView({ view, baseName, message }) {
    const file = await runStep('create', async () => {
      const image = await captureRef(view, { format: 'png', result: 'base64' });
      return writeCacheFile(`${baseName}.png`, image, 'base64');
    });
    await runStep('share', () =>
      Share.open({ url: file.uri, type: 'image/png', message, failOnCancel: false }),
    );
  },
};
