import { AuthRequest, exchangeCodeAsync, TokenError } from 'expo-auth-session';

import type { Language } from '../domain/language';
import { createCallApi, runWithTimeout } from './api/client';
import { convertErrorBody } from './api/errors';
import type { ApiSchemas } from './api/types';
import type { Session } from './storedSession';

// OAuth requires both values. No browser opens, so nothing is ever redirected.
const CLIENT = { clientId: 'pafta', redirectUri: 'pafta://sign-in' };

export interface SignInFlow {
  /** Mails a new code, which replaces the previous one. */
  requestCode(email: string, language: Language): Promise<void>;
  exchangeCode(email: string, code: string): Promise<Session>;
}

/** The authorization code flow with PKCE: a mailed code works only on the device that asked. */
export function createSignInFlow(apiBaseUrl: string): SignInFlow {
  const authRequest = new AuthRequest(CLIENT);

  async function getProofKey(): Promise<{ codeChallenge: string; codeVerifier: string }> {
    const { codeChallenge } = await authRequest.getAuthRequestConfigAsync();
    const { codeVerifier } = authRequest;
    if (!codeChallenge || !codeVerifier) throw new Error('AuthRequest has no PKCE values');
    return { codeChallenge, codeVerifier };
  }

  return {
    async requestCode(email, language) {
      const { codeChallenge } = await getProofKey();
      const body = { email, codeChallenge, language };
      await createCallApi(apiBaseUrl)((client) => client.POST('/auth/code', { body }));
    },

    async exchangeCode(email, code) {
      const { codeVerifier } = await getProofKey();
      return runWithTimeout(async () => {
        const { rawResponse } = await exchangeCodeAsync(
          { ...CLIENT, code, extraParams: { email, code_verifier: codeVerifier } },
          { tokenEndpoint: `${apiBaseUrl}/auth/verify` },
        ).catch((error: unknown) => {
          throw error instanceof TokenError ? convertErrorBody(error.params) : error;
        });
        // The library ignores the HTTP status, so a proxy's JSON error also arrives here.
        const reply = rawResponse as ApiSchemas['TokenResponse'];
        if (!reply.access_token) throw convertErrorBody(reply);
        return { token: reply.access_token, accountId: reply.account_id, email: reply.email };
      });
    },
  };
}
