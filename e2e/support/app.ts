import { expect, type Page } from '@playwright/test';

import { API_PORT_STORAGE_KEY } from '../../dev/ports';
import { E2E_PORTS } from './ports';

interface OpenAppOptions {
  language?: string;
  /** Starts with no stored settings, so that Intro opens. */
  isFreshInstall?: boolean;
  apiPort?: number;
  /** More entries for the device's storage, by key. */
  storage?: Record<string, unknown>;
  path?: string;
}

/** Opens the preview. By default it shows Home in English, with Baklalı selected and no server. */
export async function openApp(page: Page, options: OpenAppOptions = {}) {
  const { language = 'en', isFreshInstall, apiPort = E2E_PORTS.closedApi, path = '/' } = options;
  const state = {
    language,
    introSeen: true,
    notificationsOn: true,
    lastNeighbourhoodId: 'baklali',
  };
  const entries = {
    [API_PORT_STORAGE_KEY]: apiPort,
    ...(isFreshInstall ? {} : { 'pafta.settings': { version: 1, state } }),
    ...options.storage,
  };
  await page.addInitScript(
    ([initialEntries, isRightToLeft]) => {
      if (window !== window.top || localStorage.length > 0) return;
      localStorage.setItem('pafta.dev.direction', isRightToLeft ? 'rtl' : 'ltr');
      for (const [key, value] of Object.entries(initialEntries)) {
        localStorage.setItem(key, JSON.stringify(value));
      }
    },
    [entries, ['ar', 'fa'].includes(language)] as const,
  );
  // Metro's reload sockets would restart the app whenever a source file changes.
  await page.routeWebSocket(/\/(hot|message)\b/, () => undefined);
  await page.goto(path);
  await expect(page.getByRole('heading').first()).toBeVisible({ timeout: 60_000 });
}

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function selectTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

/** Fills in the form on Home and presses Query. */
export async function submitQuery(
  page: Page,
  neighbourhood: string,
  block: string,
  parcel: string,
) {
  await pressButton(page, /^Neighbourhood:/);
  await page.getByRole('radio', { name: neighbourhood }).click();
  await page.getByRole('textbox', { name: 'Block' }).fill(block);
  await page.getByRole('textbox', { name: 'Parcel' }).fill(parcel);
  await pressButton(page, 'Query');
}

export async function openResult(page: Page, neighbourhood: string, block: string, parcel: string) {
  await submitQuery(page, neighbourhood, block, parcel);
  await expect(page.getByRole('heading', { name: 'Planned on the old ground' })).toBeVisible();
}
