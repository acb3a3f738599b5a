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

/** Captures a copy, since the browser's capture garbles text inside a scaled parent. */
async function captureElement(element: HTMLElement): Promise<string> {
  const copy = element.cloneNode(true) as HTMLElement;
  Object.assign(copy.style, { position: 'fixed', top: 0, left: 0, zIndex: -1 });
  copy.dir = getComputedStyle(element).direction;
  // A captured SVG cannot use the page's fonts.
  copy.querySelectorAll('text').forEach((text) => (text.style.fontFamily = 'sans-serif'));
  document.body.append(copy);
  try {
    return await captureRef({ current: copy }, { format: 'png', result: 'data-uri' });
  } finally {
    copy.remove();
  }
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
    const imageUrl = await captureElement(view as unknown as HTMLElement);
    showShareSheet(imageUrl, `${baseName}.png`, message);
  },
};
