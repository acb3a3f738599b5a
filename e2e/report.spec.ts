import { readFileSync } from 'node:fs';

import { expect, type Page, test } from '@playwright/test';
import { PNG } from 'pngjs';

import { LANGUAGES } from '../src/domain/language';
import { getFormatters } from '../src/i18n/formatters';
import { renderReport } from '../src/report/pdf/reportHtml';
import { PAGE_HEIGHT, REPORT_FONTS } from '../src/report/pdf/styles';
import { findReportData } from '../src/services/reportRepository';
import { openTestPlan } from '../src/testing/testPlan';
import { openApp, openResult, pressButton } from './support/app';
import {
  countPixels,
  decodeQrCode,
  listPdfFonts,
  printPdf,
  readPdfPages,
  renderFirstPage,
} from './support/pdf';
import { createWalletStorage, readWallet, WALLETS } from './support/wallet';

const LINK_PATH = '/p/baklali-142-7';
/** The national legend: commercial and tourism, residential, commercial and residential. */
const LEGEND_COLORS = ['#FF7300', '#FFFA26', '#E3BA45'];

async function expectScene(page: Page) {
  await expect(page.getByText('3D surroundings')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Baklalı 142/7' })).toBeVisible();
}

test('acceptance 04: the PDF shows header, parcels, legend colours and disclaimer, and saves', async ({
  page,
}) => {
  // The preview saves a PDF through the print dialog, which a headless browser does not have.
  await page.addInitScript(() => {
    window.print = () => {
      window.top.printed = { name: document.title, html: window.frameElement.srcdoc };
    };
  });
  await openApp(page);
  await openResult(page, 'Baklalı', '142', '7');
  await pressButton(page, 'PDF');
  await expect(page.frameLocator('iframe').getByText('Baklalı 142/7').first()).toBeVisible();

  await pressButton(page, 'Save to Files');

  await expect(page.getByText('Saved to Files')).toBeVisible();
  const { name, html } = await page.evaluate(() => window.printed);
  expect(name).toBe('pafta-baklali-142-7');
  const pdf = await printPdf(page, html);
  const pages = readPdfPages(pdf);
  expect(pages).toHaveLength(2);
  for (const text of pages) {
    expect(text).toContain('Baklalı 142/7');
    expect(text).toContain('Independent of any official body');
  }
  expect(pages[0]).toContain('2,002 m²');
  expect(pages.join().match(/New parcel \d+\/\d+/g)).toHaveLength(3);
  const image = renderFirstPage(pdf);
  for (const color of LEGEND_COLORS) expect(countPixels(image, color), color).toBeGreaterThan(5000);
  expect(decodeQrCode(image)).toMatch(new RegExp(`${LINK_PATH}$`));
});

test('every page of a report with long names and notes fits one A4 sheet, in all languages', async ({
  page,
}) => {
  const plan = await openTestPlan();
  const oldParcelIds = [
    'cilingir-60-3',
    'boyalik-207-4',
    'boyalik-207-9',
    'haracci-71-5',
    'baklali-142-7',
  ];
  const parcels = await findReportData(plan, oldParcelIds, 'https://pafta.example');
  await plan.database.close();
  const [{ result }] = parcels;
  result.plan.legalStatus = 'stayed';
  result.neighbourhood.names = { tr: 'Mareşal Fevzi Çakmak Yukarı Dursunköy' };
  result.overlaps[0].newParcel.planNote = 'Bodrum katlar EMSALE DAHİL değildir. '.repeat(150);
  result.overlaps[1].newParcel.planNote = 'W'.repeat(900);
  const author = { name: 'Ш'.repeat(80), firm: 'شركة الأراضي '.repeat(6), phone: '0532 123 45 67' };
  const fonts = Object.fromEntries(
    REPORT_FONTS.map((name) => {
      const [family, weight] = name.toLowerCase().split('_');
      const file = `@expo-google-fonts/${family}/${name.slice(-weight.length)}/${name}.ttf`;
      return [name, readFileSync(require.resolve(file), 'base64')];
    }),
  );

  for (const language of LANGUAGES) {
    const options = { formatters: getFormatters(language), author, date: new Date() };
    const { html, pageCount } = renderReport(options, parcels, fonts);
    await page.setContent(html);
    const heights = await page.$$eval('.page', (pages) => pages.map((sheet) => sheet.scrollHeight));
    const pdf = await printPdf(page, html);

    expect(heights, language).toEqual(Array(pageCount).fill(PAGE_HEIGHT));
    expect(readPdfPages(pdf), language).toHaveLength(pageCount);
    expect(
      listPdfFonts(pdf).filter((font) => !/^(Inter|Vazirmatn)/.test(font)),
      language,
    ).toEqual([]);
  }
});

test.describe('share card', () => {
  test.use({ deviceScaleFactor: 2 });

  test('acceptance 11: the share sheet shows the card and a link, and its QR code opens 3D', async ({
    page,
  }) => {
    await openApp(page);
    await openResult(page, 'Baklalı', '142', '7');
    await pressButton(page, 'Share');
    await expect(page.getByRole('img', { name: 'QR code of the parcel link' })).toBeVisible();

    await pressButton(page, 'Share');

    const sheet = page.getByRole('dialog', { name: 'Share sheet' });
    const imageUrl = await sheet.getByAltText('pafta-baklali-142-7.png').getAttribute('src');
    const link = decodeQrCode(PNG.sync.read(Buffer.from(imageUrl.split(',')[1], 'base64')));
    await expect(sheet).toContainText(link);
    expect(new URL(link).pathname).toBe(LINK_PATH);

    await page.goto(new URL(link).pathname);

    await expectScene(page);
    expect((await readWallet(page)).freeLeft).toBe(2);
    await pressButton(page, 'Back');
    await expect(page.getByRole('heading', { name: 'Planned on the old ground' })).toBeVisible();
    await pressButton(page, 'Back');
    await expect(page.getByText('What did your parcel become?')).toBeVisible();
  });
});

test('acceptance 11: on a fresh install the link asks before it spends a query', async ({
  page,
}) => {
  await openApp(page, { isFreshInstall: true, path: LINK_PATH });

  await pressButton(page, 'Use 1 query');

  await expectScene(page);
  expect((await readWallet(page)).freeLeft).toBe(2);
});

test('acceptance 11: with an empty wallet the link reaches 3D through the store', async ({
  page,
}) => {
  await openApp(page, { storage: createWalletStorage(WALLETS.empty), path: LINK_PATH });

  await pressButton(page, 'Continue');
  await pressButton(page, /^Buy 5 credits/);

  await expectScene(page);
  expect((await readWallet(page)).credits).toBe(4);
});

test('acceptance 11: for a VIP the link opens 3D directly and without a charge', async ({
  page,
}) => {
  await openApp(page, { storage: createWalletStorage(WALLETS.vip), path: LINK_PATH });

  await expectScene(page);
  expect((await readWallet(page)).records).toMatchObject([{ charged: false }]);
});
