import path from 'node:path';

import { expect, type Page, test } from '@playwright/test';

import { createDevApi } from '../../dev/devApi';
import { REPOSITORY_ROOT } from '../../dev/scripts/python';
import { type ServerProcess, startServerProcess } from '../../dev/serverProcess';
import { getFormatters } from '../../src/i18n/formatters';
import { pressButton } from './app';

const BUNDLED_PLAN_PATH = path.join(REPOSITORY_ROOT, 'dev/assets/plan.db');

interface ServerOptions {
  /** The server recreates the database "pafta_e2e_<name>", which also prefixes its Redis keys. */
  name: string;
  /** 0 selects a free port. */
  port?: number;
}

/**
 * Runs the real API with PostgreSQL, Redis, the worker and an SMTP sink for the tests of one file.
 * Call it at the top of the file, then `openApp(page, { apiPort: server.getPort() })`.
 */
export function setUpServer({ name, port = 0 }: ServerOptions) {
  let serverProcess: ServerProcess;
  const devApi = createDevApi(() => serverProcess.url);

  test.beforeAll(async () => {
    serverProcess = await startServerProcess('dev.serve', [
      `--plan=${BUNDLED_PLAN_PATH}`,
      '--host=127.0.0.1',
      `--port=${port}`,
      `--database=pafta_e2e_${name}`,
      '--reset',
    ]);
  });
  test.afterAll(() => serverProcess?.stop());

  return {
    ...devApi,
    getPort: () => Number(new URL(serverProcess.url).port),

    /** Returns the `storage` option of `openApp` for a device that is signed in. */
    createSignedInStorage: async (email?: string) => ({
      'pafta.session': {
        version: 1,
        session: await devApi.createSession(email),
        tokensToRevoke: [],
      },
    }),

    /** Completes the open sign-in screen with the mailed code. */
    async signIn(page: Page, email: string, t = getFormatters('en').t) {
      await page.getByRole('textbox', { name: t('auth.email') }).fill(email);
      await pressButton(page, t('auth.sendCode'));
      const codeField = page.getByRole('textbox', { name: t('auth.code') });
      await expect(codeField).toBeVisible();
      await codeField.fill((await devApi.readMail(email)).code);
      await expect(codeField).toBeHidden();
    },
  };
}
