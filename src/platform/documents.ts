import type { View } from 'react-native';

export const DOCUMENT_TYPES = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  kml: { mimeType: 'application/vnd.google-earth.kml+xml', UTI: 'com.google.earth.kml' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
} as const;

export interface OutputDocument {
  /** The file name without its extension. */
  baseName: string;
  format: keyof typeof DOCUMENT_TYPES;
  /** The file's text or, for a PDF, the HTML to print on A4. */
  content: string;
}

export interface ViewShare {
  view: View;
  /** The image's file name without its extension. */
  baseName: string;
  message: string;
}

/** The step that failed, or "noSpace" if the device's storage is full. */
export type DocumentFailure = 'noSpace' | 'create' | 'write' | 'share';

export class DocumentError extends Error {
  constructor(
    readonly failure: DocumentFailure,
    options?: ErrorOptions,
  ) {
    super(`Document operation failed with failure "${failure}"`, options);
  }
}

/** Saving and sharing reject with DocumentError. Cancelling is not an error. */
export interface Documents {
  /** Returns a bundled font file as base64. */
  readFont(assetId: number): Promise<string>;
  /** Asks for a directory and writes the file there, without replacing an existing one. */
  saveDocument(document: OutputDocument): Promise<'saved' | 'cancelled'>;
  shareDocument(document: OutputDocument): Promise<void>;
  /** Opens the share sheet with a PNG image of a view, and a message. */
  shareView(share: ViewShare): Promise<void>;
}
