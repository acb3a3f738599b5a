import { z } from 'zod';

import type { TokenStorage } from '../platform/tokenStorage';

const sessionSchema = z.object({ token: z.string(), accountId: z.string(), email: z.string() });

const documentSchema = z.object({
  version: z.literal(1),
  session: sessionSchema.nullable(),
  /** Tokens of sign-outs that the server has not confirmed yet. */
  tokensToRevoke: z.array(z.string()),
});

export type Session = z.infer<typeof sessionSchema>;
export type StoredSession = Omit<z.infer<typeof documentSchema>, 'version'>;

export const SIGNED_OUT: StoredSession = { session: null, tokensToRevoke: [] };

/** An unreadable entry, as after a keystore reset, means signed out: lookups need no session. */
export async function readStoredSession(storage: TokenStorage): Promise<StoredSession> {
  try {
    const text = await storage.read();
    if (text === null) return SIGNED_OUT;
    const { session, tokensToRevoke } = documentSchema.parse(JSON.parse(text));
    return { session, tokensToRevoke };
  } catch {
    return SIGNED_OUT;
  }
}

export function serializeSession({ session, tokensToRevoke }: StoredSession): string {
  return JSON.stringify({ version: 1, session, tokensToRevoke });
}
