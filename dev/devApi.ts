import { createHash, randomBytes } from 'node:crypto';

import type { ApiSchemas } from '../src/services/api/types';
import type { Session } from '../src/services/storedSession';

type ListingFields = Partial<Omit<ApiSchemas['ListingPublic'], 'id' | 'status' | 'publishedAt'>>;

const DEFAULT_LISTING = {
  neighbourhoodId: 'baklali',
  zoningTypeId: 'residential',
  areaM2: 1200,
  priceTry: 8_400_000,
  description: 'Level land with road frontage.',
};

/** Acts as the mail reader, the operator and another device, for tests of a development server. */
export function createDevApi(getBaseUrl: () => string) {
  async function send<Body>(method: string, path: string, body?: unknown, token?: string) {
    const isForm = typeof body === 'string';
    const response = await fetch(getBaseUrl() + path, {
      method,
      body: isForm ? body : JSON.stringify(body),
      headers: {
        'Content-Type': isForm ? 'application/x-www-form-urlencoded' : 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return (text ? JSON.parse(text) : undefined) as Body;
  }

  const readMail = (email: string) =>
    send<{ subject: string; code: string }>('GET', `/dev/mail?email=${encodeURIComponent(email)}`);

  /** Signs in through the real routes, with the mailed code. */
  async function createSession(email = 'buyer@example.com'): Promise<Session> {
    const codeVerifier = randomBytes(32).toString('base64url');
    const codeChallenge = createHash('sha256').update(codeVerifier).digest('base64url');
    await send('POST', '/auth/code', { email, codeChallenge, language: 'en' });
    const { code } = await readMail(email);
    const form = { grant_type: 'authorization_code', email, code, code_verifier: codeVerifier };
    const formText = new URLSearchParams(form).toString();
    const reply = await send<ApiSchemas['TokenResponse']>('POST', '/auth/verify', formText);
    return { token: reply.access_token, accountId: reply.account_id, email: reply.email };
  }

  return {
    send,
    readMail,
    createSession,
    addListings: (listings: ListingFields[]) =>
      send<ApiSchemas['ListingPublic'][]>(
        'POST',
        '/dev/listings',
        listings.map((fields) => ({ ...DEFAULT_LISTING, ...fields })),
      ),
    setListingStatus: (listingId: number, status: ApiSchemas['ListingStatus']) =>
      send('PUT', `/dev/listings/${listingId}`, { status }),
    setRequestState: (requestId: string, state: ApiSchemas['RequestState']) =>
      send('PUT', `/dev/requests/${requestId}`, { state }),
    publishPlan: (path: string) => send('POST', '/dev/publish', { path }),
  };
}
