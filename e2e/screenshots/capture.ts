import path from 'node:path';

import { type Locator, type Page, test } from '@playwright/test';

import { REPOSITORY_ROOT } from '../../dev/scripts/python';
import { isLanguage, type Language } from '../../src/domain/language';
import { type Formatters, getFormatters } from '../../src/i18n/formatters';
import { openApp, pressButton } from '../support/app';

const LANGUAGES = (process.env.SCREENSHOT_LANGUAGES ?? 'tr,en,ar').split(',').filter(isLanguage);
const WIDTHS = (process.env.SCREENSHOT_WIDTHS ?? '320,390').split(',').map(Number);
const SETTLE_DELAY_MS = 500;

export interface CaptureContext {
  page: Page;
  language: Language;
  t: Formatters['t'];
  /** Opens the app in this run's language, without the development tools. */
  open(options?: Parameters<typeof openApp>[1]): Promise<void>;
  /** Pastes text such as "Baklalı 142/7" into the form on Home and presses Query. */
  query(text: string): Promise<void>;
  /** Writes screenshots/<language>-<width>/<name>.png. */
  capture(name: string): Promise<void>;
}

/** Runs `walkThroughScreens` once for each language and width. */
export function captureScreens(
  title: string,
  walkThroughScreens: (context: CaptureContext) => Promise<void>,
) {
  for (const language of LANGUAGES) {
    for (const width of WIDTHS) {
      test.describe(`${language}-${width}`, () => {
        test.use({ locale: language, viewport: { width, height: width < 360 ? 568 : 844 } });
        test(title, ({ page }) => walkThroughScreens(createContext(page, language, width)));
      });
    }
  }
}

export function scrollToCenter(locator: Locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

function createContext(page: Page, language: Language, width: number): CaptureContext {
  const { t } = getFormatters(language);
  const outputDirectory = path.join(REPOSITORY_ROOT, 'screenshots', `${language}-${width}`);
  return {
    page,
    language,
    t,
    open: (options) =>
      openApp(page, {
        language,
        ...options,
        storage: { 'pafta.dev.hideTools': true, ...options?.storage },
      }),
    async query(text) {
      await page.getByRole('textbox', { name: t('common.block') }).fill(`Arnavutköy ${text}`);
      await pressButton(page, t('query.submit'));
    },
    async capture(name) {
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await page.screenshot({ path: path.join(outputDirectory, `${name}.png`) });
    },
  };
}
