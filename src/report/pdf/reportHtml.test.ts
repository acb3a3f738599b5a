import { LANGUAGES } from '../../domain/language';
import { EMPTY_AUTHOR } from '../../domain/reportAuthor';
import { getFormatters } from '../../i18n/formatters';
import { findReportData } from '../../services/reportRepository';
import { decodeQrSvg } from '../../testing/qrCode';
import { readParagraphs } from '../../testing/reportText';
import { openTestPlan } from '../../testing/testPlan';
import { renderReport } from './reportHtml';
import { REPORT_FONTS } from './styles';

const FONTS = Object.fromEntries(REPORT_FONTS.map((name) => [name, 'Zm9udA==']));

let plan;
beforeAll(async () => {
  plan = await openTestPlan();
});
afterAll(() => plan.database.close());

async function createReport(oldParcelIds, { language = 'en', author = {}, editResult } = {}) {
  const parcels = await findReportData(plan, oldParcelIds, 'https://pafta.example');
  const [{ result }] = parcels;
  editResult?.(result);
  const options = {
    formatters: getFormatters(language),
    author: { ...EMPTY_AUTHOR, ...author },
    date: new Date(2027, 0, 15),
  };
  const { html } = renderReport(options, parcels, FONTS);
  const pages = html.split('<section class="page">').slice(1).map(readParagraphs);
  return { html, pages, paragraphs: pages.flat(), result };
}

test('puts the allocation before the old ground', async () => {
  const { paragraphs } = await createReport(['baklali-142-7']);

  expect(paragraphs.join('|')).toMatch(
    /2,002\u00a0m².*Moved 1\.2\u00a0km.*1\/2 share.*Planned on the old ground/,
  );
});

test('lists every new parcel of a dozen exactly once', async () => {
  const { paragraphs, result } = await createReport(['cilingir-60-3']);
  const names = paragraphs.filter((text) => text.startsWith('New parcel '));

  expect(result.overlaps.length).toBeGreaterThanOrEqual(12);
  expect([names.length, new Set(names).size]).toEqual([
    result.overlaps.length,
    result.overlaps.length,
  ]);
});

test('prints the page number, the disclaimer, the plan version and the link on every page', async () => {
  const { pages } = await createReport(['cilingir-60-3']);

  expect(pages.length).toBeGreaterThan(1);
  pages.forEach((page, index) =>
    expect(page.slice(-5)).toEqual([
      expect.stringMatching(/^Independent of any official body/),
      expect.stringMatching(/^Plan 2027\.01\.1 · .* · Final/),
      'https://pafta.example/p/cilingir-60-3',
      'Sample data, not the official plan',
      `Page ${index + 1} of ${pages.length}`,
    ]),
  );
});

test('does not claim a register check for sample data', async () => {
  expect((await createReport(['baklali-142-7'])).html).not.toContain('cadastral register');
});

test('names the register check, and no sample, for a checked official plan', async () => {
  const { html } = await createReport(['baklali-142-7'], {
    editResult: (result) =>
      (result.plan = { ...result.plan, isSample: false, isRegisterChecked: true }),
  });

  expect(html).toContain('Checked against the cadastral register');
  expect(html).not.toContain('Sample data');
});

test('warns on the first page about a plan that is not final', async () => {
  const { pages } = await createReport(['baklali-142-7'], {
    editResult: (result) => (result.plan = { ...result.plan, legalStatus: 'annulled' }),
  });

  expect(pages[0]).toContain('This plan has been annulled. Do not rely on these rights.');
});

test('says that an Article 18 allocation is unknown', async () => {
  const { pages } = await createReport(['boyalik-207-9']);

  expect(pages[0].join()).toContain('the allocation is unknown');
});

test('keeps markup in names and plan notes as text', async () => {
  const text = `<b>&"' =1+1`;
  const { html, paragraphs } = await createReport(['dursunkoy-96-11'], {
    author: { firm: text },
    editResult: (result) => (result.overlaps[0].newParcel.planNote = text),
  });

  expect(html).not.toContain('<b>');
  expect(paragraphs.filter((paragraph) => paragraph === text)).toHaveLength(2);
});

test('prints every word of a plan note that is longer than a page', async () => {
  const words = Array.from({ length: 2000 }, (_, index) => `word${index}`);
  const { paragraphs } = await createReport(['dursunkoy-96-11'], {
    editResult: (result) => (result.overlaps[0].newParcel.planNote = words.join(' ')),
  });

  expect(paragraphs.join(' ').match(/word\d+/g)).toEqual(words);
});

test('has no "prepared by" label without an author', async () => {
  expect((await createReport(['baklali-142-7'])).paragraphs).not.toContain('PREPARED BY');
});

test('encodes the parcel link in the QR code', async () => {
  const { html } = await createReport(['baklali-142-7']);

  expect(decodeQrSvg(/<a href=.*?<\/a>/s.exec(html)[0])).toBe(
    'https://pafta.example/p/baklali-142-7',
  );
});

test('gives the first page of each parcel in the contents', async () => {
  const { pages } = await createReport(['cilingir-60-3', 'baklali-142-7', 'cilingir-55-1']);
  const [contents] = pages;

  for (const name of ['Çilingir 60/3', 'Baklalı 142/7', 'Çilingir 55/1']) {
    const firstPageIndex = pages.findIndex((page, index) => index > 0 && page.includes(name));
    const pageNumber = contents.slice(contents.indexOf(name)).find((text) => /^\d+$/.test(text));
    expect(Number(pageNumber)).toBe(firstPageIndex + 1);
  }
});

test('gives the whole allocated area in the contents when it lies in several parcels', async () => {
  const { pages, result } = await createReport(['boyalik-207-4', 'baklali-142-7']);
  const area = getFormatters('en').formatArea(result.allocation.totalAreaM2);

  expect(pages[0]).toContain(`${area} allocated · Further new parcels: 1`);
});

test.each(LANGUAGES)('sets the language and direction of a report in "%s"', async (language) => {
  const { html } = await createReport(['baklali-142-7'], { language });
  const direction = ['ar', 'fa'].includes(language) ? 'rtl' : 'ltr';

  expect(html).toContain(`<html lang="${language}" dir="${direction}">`);
});

test('loads nothing from outside the page', async () => {
  const { html } = await createReport(['baklali-142-7']);

  expect(html).not.toMatch(/url\((?!data:)|src=|<link|<script/);
});
