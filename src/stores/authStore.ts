import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import type { Services } from '../platform/services';
import { type ApiRequest, type CallApi, createCallApi } from '../services/api/client';
import { hasErrorCode, isTokenRejection } from '../services/api/errors';
import {
  readStoredSession,
  serializeSession,
  type Session,
  SIGNED_OUT,
  type StoredSession,
} from '../services/storedSession';

/** Secure storage suits values of about 2 KB at most. */
const MAX_TOKENS_TO_REVOKE = 3;

export type SignOutReason = 'requested' | 'expired' | 'deleted';

export interface AuthState extends StoredSession {
  /** Why the last session ended. It is null while there is a session, and after a restart. */
  signOutReason: SignOutReason | null;
  load(): Promise<void>;
  /** Calls the API as the current session, if any. A 401 ends that session. */
  callApi: CallApi;
  signIn(session: Session): Promise<void>;
  /** Works offline. Rejects only if the device's storage fails. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
  /** Tells the server of sign-outs that happened offline. Never rejects. */
  revokeTokens(): Promise<void>;
  /**
   * Runs `task` before each requested sign-out or deletion, while the token is still valid. Its
   * failure is ignored. Returns a function that removes the task.
   */
  addBeforeSignOutTask(task: () => Promise<unknown>): () => void;
}

export type AuthStore = StoreApi<AuthState>;

interface WalletBinding {
  bindAccount(accountId: string): Promise<unknown>;
  releaseAccount(): Promise<unknown>;
  forgetAccount(): Promise<unknown>;
}

interface AuthDependencies {
  services: Pick<Services, 'config' | 'tokenStorage'>;
  wallet: { getState(): WalletBinding };
}

export function createAuthStore({ services, wallet }: AuthDependencies): AuthStore {
  const { config, tokenStorage } = services;
  const writeMutex = new Mutex();
  const beforeSignOutTasks = new Set<() => Promise<unknown>>();

  const runBeforeSignOutTasks = () =>
    Promise.allSettled([...beforeSignOutTasks].map(async (task) => task()));

  return createStore<AuthState>((set, get) => {
    const writeChanges = (changes: Partial<StoredSession>) =>
      tokenStorage.write(serializeSession({ ...get(), ...changes }));

    /** For a token that is already void: if the write fails, the next start receives a 401. */
    function discardSession(token: string | undefined, signOutReason: SignOutReason) {
      return writeMutex.runExclusive(async () => {
        if (!token || get().session?.token !== token) return;
        if (signOutReason === 'deleted') await wallet.getState().forgetAccount();
        set({ session: null, signOutReason });
        await writeChanges({}).catch(() => undefined);
      });
    }

    async function callWithToken<Data>(token: string | undefined, request: ApiRequest<Data>) {
      try {
        return await createCallApi(config.apiBaseUrl, token)(request);
      } catch (error) {
        if (hasErrorCode(error, 'unauthorized')) await discardSession(token, 'expired');
        if (hasErrorCode(error, 'account_deleted')) await discardSession(token, 'deleted');
        throw error;
      }
    }

    async function revokeToken(token: string): Promise<void> {
      try {
        await callWithToken(token, (client) => client.POST('/auth/sign-out'));
      } catch (error) {
        if (!isTokenRejection(error)) throw error;
      }
      await writeMutex.runExclusive(() => {
        set({ tokensToRevoke: get().tokensToRevoke.filter((other) => other !== token) });
        return writeChanges({});
      });
    }

    return {
      ...SIGNED_OUT,
      signOutReason: null,

      load: () =>
        writeMutex.runExclusive(async () => {
          const stored = await readStoredSession(tokenStorage);
          if (stored.session) await wallet.getState().bindAccount(stored.session.accountId);
          set(stored);
        }),

      callApi: (request) => callWithToken(get().session?.token, request),

      signIn: (session) =>
        writeMutex.runExclusive(async () => {
          await writeChanges({ session });
          await wallet.getState().bindAccount(session.accountId);
          set({ session, signOutReason: null });
        }),

      async signOut() {
        await runBeforeSignOutTasks();
        await writeMutex.runExclusive(async () => {
          const { session, tokensToRevoke } = get();
          const tokens = session ? [...tokensToRevoke, session.token] : tokensToRevoke;
          const changes = { session: null, tokensToRevoke: tokens.slice(-MAX_TOKENS_TO_REVOKE) };
          await writeChanges(changes);
          await wallet.getState().releaseAccount();
          set({ ...changes, signOutReason: 'requested' });
        });
        await get().revokeTokens();
      },

      async deleteAccount() {
        const token = get().session?.token;
        await runBeforeSignOutTasks();
        try {
          await callWithToken(token, (client) => client.DELETE('/account'));
        } catch (error) {
          // The response to an earlier attempt was lost, or another device was first.
          if (!hasErrorCode(error, 'account_deleted')) throw error;
        }
        await discardSession(token, 'deleted');
      },

      async revokeTokens() {
        await Promise.allSettled(get().tokensToRevoke.map(revokeToken));
      },

      addBeforeSignOutTask(task) {
        beforeSignOutTasks.add(task);
        return () => void beforeSignOutTasks.delete(task);
      },
    };
  });
}
