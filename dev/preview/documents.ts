import { Asset } from 'expo-asset';
import { captureRef } from 'react-native-view-shot';

import { DOCUMENT_TYPES, type Documents, type OutputDocument } from '../../src/platform/documents';

/** A page cannot write a PDF, so this opens the print dialog, which offers "Save as PDF". */
async function printHtml({ baseName, content }: OutputDocument): Promise<void> {
  document.getElementById('print-frame')?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: 'print-frame',
    srcdoc: content,
  });
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  const frameWindow = frame.contentWindow as Window;
  frameWindow.document.title = baseName;
  await frameWindow.document.fonts.ready;
  frameWindow.print();
}

async function deliverDocument(output: OutputDocument): Promise<void> {
  const { baseName, format, content } = output;
  if (format === 'pdf') return printHtml(output);
  const href = URL.createObjectURL(new Blob([content], { type: DOCUMENT_TYPES[format].mimeType }));
  Object.assign(document.createElement('a'), { href, download: `${baseName}.${format}` }).click();
}

function showShareSheet(imageUrl: string, fileName: string, message: string): void {
  const dialog = document.createElement('dialog');
  dialog.ariaLabel = 'Share sheet';
  dialog.style.cssText = 'width:260px;border:0;border-radius:16px;font:14px sans-serif';
  dialog.append(
    Object.assign(new Image(260), { src: imageUrl, alt: fileName }),
    Object.assign(document.createElement('p'), { textContent: message }),
    Object.assign(document.createElement('button'), {
      textContent: 'Done',
      onclick: () => dialog.close(),
    }),
  );
  dialog.onclose = () => dialog.remove();
  document.body.append(dialog);
  dialog.showModal();
}

export const previewDocuments: Documents = {
  async readFont(assetId) {
    const response = await fetch(Asset.fromModule(assetId).uri);
    const bytes = new Uint8Array(await response.arrayBuffer());
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  },
  async saveDocument(output) {
    await deliverDocument(output);
    return 'saved';
  },
  shareDocument: deliverDocument,
  async shareView({ view, baseName, message }) {
    const imageUrl = await captureRef(view, { format: 'png', result: 'data-uri' });
    showShareSheet(imageUrl, `${baseName}.png`, message);
  },
};
