import { isRightToLeft } from '../../domain/language';
import type { PlanMeta } from '../../domain/plan';
import { getStatusNotice } from '../../i18n/resultText';
import { formatOldParcelName } from '../exportText';
import { markup } from '../markup';
import { createContentsSection } from './contentsSection';
import { createCornerSection, createNearbySection, createNoteSections } from './detailSections';
import { createGroundSection } from './groundSection';
import type { Block } from './layout';
import {
  createAllocationSection,
  createDrawingSection,
  createFactsSection,
} from './overviewSections';
import { createContinuationBand, createFooter, createTitleBand, type Heading } from './pageFrame';
import { paginateSections, type Section } from './pagination';
import { createNotice } from './parts';
import type { ParcelReportData, ReportOptions } from './reportData';
import {
  BODY_PADDING,
  PAGE_HEIGHT,
  PAGE_WIDTH,
  PREVIEW_MARGIN,
  renderStyles,
  type ReportFonts,
} from './styles';

/** The footer is measured before the page count is known, with a count at least as wide. */
const WIDEST_NUMBERING = { pageNumber: 999, pageCount: 999 };

interface Page {
  heading: Heading;
  band: Block;
  blocks: Block[];
}

export interface Report {
  html: string;
  pageCount: number;
}

function createPages(
  options: ReportOptions,
  plan: PlanMeta,
  heading: Heading,
  sections: Section[],
) {
  const titleBand = createTitleBand(options, plan, heading);
  const continuationBand = createContinuationBand(options, heading);
  const getBand = (pageIndex: number) => (pageIndex === 0 ? titleBand : continuationBand);
  const footer = createFooter(options, plan, heading, WIDEST_NUMBERING);
  const getAvailableHeight = (pageIndex: number) =>
    PAGE_HEIGHT - getBand(pageIndex).height - BODY_PADDING - footer.height;
  return paginateSections(sections, getAvailableHeight).map((blocks, pageIndex): Page => ({
    heading,
    band: getBand(pageIndex),
    blocks,
  }));
}

function createParcelPages(options: ReportOptions, data: ParcelReportData): Page[] {
  const { formatters } = options;
  const { result } = data;
  const heading = {
    title: formatOldParcelName(formatters, result),
    isArticle18: result.oldParcel.isArticle18,
    qrCode: data,
  };
  // Several allocations leave room on the first page for their distances, but not for the drawing.
  const isNearbyFirst = data.allocations.length > 1;
  const nearbySection = createNearbySection(formatters, result);
  return createPages(options, result.plan, heading, [
    createFactsSection(formatters, result),
    createAllocationSection(formatters, data),
    ...(isNearbyFirst ? [nearbySection] : []),
    createDrawingSection(formatters, data),
    createGroundSection(formatters, result),
    ...createNoteSections(formatters, result),
    ...(isNearbyFirst ? [] : [nearbySection]),
    createCornerSection(formatters, result),
  ]);
}

function createContentsPages(
  options: ReportOptions,
  plan: PlanMeta,
  chapters: { data: ParcelReportData; pages: Page[] }[],
): Page[] {
  const { formatters } = options;
  const heading = { title: formatters.t('report.parcelCount', { count: chapters.length }) };
  const statusNotice = getStatusNotice(formatters, plan);
  const paginateContents = (contentsPageCount: number) => {
    let pageCount = contentsPageCount;
    const entries = chapters.map(({ data, pages }) => {
      const pageNumber = pageCount + 1;
      pageCount += pages.length;
      return { result: data.result, pageNumber };
    });
    return createPages(options, plan, heading, [
      { rows: statusNotice === null ? [] : [createNotice(statusNotice)] },
      createContentsSection(formatters, entries),
    ]);
  };
  // The page numbers depend on the length of the contents, so the first pass only measures it.
  return paginateContents(paginateContents(1).length);
}

/** Returns the A4 pages of `parcels`. Several parcels get a table of contents. */
export function renderReport(
  options: ReportOptions,
  parcels: ParcelReportData[],
  fonts: ReportFonts,
): Report {
  const { formatters } = options;
  const { language, t } = formatters;
  const plan = parcels[0]?.result.plan;
  if (!plan) throw new Error('parcels must not be empty');
  const chapters = parcels.map((data) => ({ data, pages: createParcelPages(options, data) }));
  const pages = [
    ...(parcels.length > 1 ? createContentsPages(options, plan, chapters) : []),
    ...chapters.flatMap((chapter) => chapter.pages),
  ];
  const names = parcels.map(({ result }) => formatOldParcelName(formatters, result));
  const pageCount = pages.length;
  const body = pages.map(({ heading, band, blocks }, index) => {
    const footer = createFooter(options, plan, heading, { pageNumber: index + 1, pageCount });
    return markup`<section class="page">${band.html}
      <main>${blocks.map((block) => block.html)}</main><footer>${footer.html}</footer></section>`;
  });
  const html = markup`<!DOCTYPE html>
<html lang="${language}" dir="${isRightToLeft(language) ? 'rtl' : 'ltr'}"><head>
<meta charset="utf-8">
<meta name="viewport" content="width=${PAGE_WIDTH + 2 * PREVIEW_MARGIN}">
<meta name="format-detection" content="telephone=no">
<title>${t('report.title')} · ${names.join(', ')}</title>
<style>${renderStyles(language, fonts)}</style>
</head><body>${body}</body></html>`;
  return { html: html.source, pageCount };
}
