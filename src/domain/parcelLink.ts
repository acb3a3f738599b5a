import { parseOldParcelId } from './parcelId';

// The host is not checked: the operating system delivers only the configured host's links.
const PARCEL_LINK_PATTERN = /^(?:pafta:\/\/\/?|https?:\/\/[^/?#]+\/)p(?:\/([^?#]*))?(?:[?#]|$)/i;

/** A slash, or the punctuation and space that messengers take into a link from its sentence. */
const TRAILING_CHARACTERS = /(?:[/.,;:!)]|%20){1,10}$/;

export type ParcelLink = { kind: 'parcel'; oldParcelId: string } | { kind: 'malformed' };

export function createParcelLink(linkBaseUrl: string, oldParcelId: string): string {
  return `${linkBaseUrl.replace(/\/$/, '')}/p/${oldParcelId}`;
}

/** Returns null if `url` is not under /p/, such as the URL that starts a development build. */
export function parseParcelLink(url: string): ParcelLink | null {
  const match = PARCEL_LINK_PATTERN.exec(url);
  if (!match) return null;
  const oldParcelId = (match[1] ?? '').replace(TRAILING_CHARACTERS, '').toLowerCase();
  return parseOldParcelId(oldParcelId) ? { kind: 'parcel', oldParcelId } : { kind: 'malformed' };
}
