import type { PlanMeta } from '../../domain/plan';
import { formatPlanVersion } from '../../i18n/resultText';
import { colors, surfaces } from '../../theme/colors';
import { LOGO_SVG } from '../logo';
import { Markup, markup } from '../markup';
import {
  type Block,
  type Cell,
  createBox,
  createGraphic,
  createRow,
  createStack,
  createText,
  type Layout,
} from './layout';
import { createCaption, createLabel } from './parts';
import type { ParcelReportData, ReportOptions } from './reportData';
import { PAGE_MARGIN, PAGE_WIDTH } from './styles';

const RULE_HEIGHT = 4;
const LOGO_SIZE = 26;
const QR_CODE_SIZE = 92;
const AUTHOR_WIDTH = 200;

export interface PageNumbering {
  pageNumber: number;
  pageCount: number;
}

export interface Heading {
  title: string;
  isArticle18?: boolean;
  qrCode?: Pick<ParcelReportData, 'link' | 'qrCodeSvg'>;
}

/** Keeps a Latin name from drawing the digits beside it into its direction in Arabic text. */
function isolateText(text: string): string {
  return `\u2068${text}\u2069`;
}

/** The slate band with the blue rule. */
function createBand(paddingY: number, content: Layout): Block {
  const { html, height } = createBox('band', [paddingY, PAGE_MARGIN], content)(PAGE_WIDTH);
  const background = markup`<svg><rect width="100%" height="100%" fill="${surfaces.chrome.surface}"/></svg>`;
  const rule = markup`<svg><rect width="100%" height="100%" fill="${colors.rule}"/></svg>`;
  return {
    html: markup`<header>${background}${html}</header>${createGraphic(rule, RULE_HEIGHT)(PAGE_WIDTH).html}`,
    height: height + RULE_HEIGHT,
  };
}

function createBrandRow(content: Layout): Layout {
  const logo = createGraphic(new Markup(LOGO_SVG), LOGO_SIZE);
  return createRow(8, [{ width: LOGO_SIZE, content: logo }, { content }], 'center');
}

function createAuthorCells({ formatters, author }: ReportOptions): Cell[] {
  const { name, firm, phone } = author;
  if (!name && !firm && !phone) return [];
  const label = formatters.t('report.author.title').toLocaleUpperCase(formatters.language);
  const content = createStack(0, [
    createLabel(label, { align: 'end', tone: 'accent' }),
    name !== '' && createText('strong', name, { align: 'end', direction: 'auto' }),
    firm !== '' && createText('body', firm, { align: 'end', direction: 'auto' }),
    phone !== '' && createText('body', phone, { align: 'end', direction: 'ltr' }),
  ]);
  return [{ width: AUTHOR_WIDTH, content }];
}

export function createTitleBand(options: ReportOptions, plan: PlanMeta, heading: Heading): Block {
  const { t, formatDate } = options.formatters;
  const brand = `${t('common.appName')} · ${t('report.title')}`;
  const details = [
    isolateText(plan.name),
    heading.isArticle18 && t('common.article18'),
    formatDate(options.date),
  ];
  const titles = createStack(8, [
    createBrandRow(createText('strong', brand)),
    createStack(0, [
      createText('title', heading.title),
      createText('body', details.filter(Boolean).join(' · '), { tone: 'secondary' }),
      plan.isSample && createText('strong', t('common.sampleData'), { tone: 'warning' }),
    ]),
  ]);
  const cells: Cell[] = [{ content: titles }, ...createAuthorCells(options)];
  if (heading.qrCode) {
    const { link, qrCodeSvg } = heading.qrCode;
    const content = createStack(3, [
      createGraphic(
        markup`<a href="${link}">${new Markup(qrCodeSvg)}</a>`,
        QR_CODE_SIZE,
        'rounded',
      ),
      createCaption(t('report.openScene'), { align: 'center' }),
    ]);
    cells.push({ width: QR_CODE_SIZE, content });
  }
  return createBand(20, createRow(20, cells, 'center'));
}

export function createContinuationBand({ formatters }: ReportOptions, heading: Heading): Block {
  const titles = createRow(
    10,
    [
      { content: createText('heading', heading.title) },
      { width: 220, content: createCaption(formatters.t('report.title'), { align: 'end' }) },
    ],
    'center',
  );
  return createBand(16, createBrandRow(titles));
}

/** Every page says what it is based on, since pages are also printed and forwarded singly. */
export function createFooter(
  { formatters }: ReportOptions,
  plan: PlanMeta,
  { qrCode }: Heading,
  numbering: PageNumbering,
): Block {
  const { t, formatInteger } = formatters;
  const pageText = t('report.pageNumber', {
    page: formatInteger(numbering.pageNumber),
    total: formatInteger(numbering.pageCount),
  });
  const origin = plan.isSample
    ? createLabel(t('common.sampleData'), { tone: 'warning', align: 'end' })
    : plan.isRegisterChecked && createCaption(t('result.registerChecked'), { align: 'end' });
  const source = [
    formatPlanVersion(formatters, plan),
    plan.attribution && isolateText(plan.attribution),
  ];
  const content = createStack(1, [
    createText('caption', t('common.disclaimer')),
    createCaption(source.filter(Boolean).join(' · ')),
    createRow(10, [
      { content: qrCode && createCaption(qrCode.link, { tone: 'accent', direction: 'ltr' }) },
      { width: 290, content: origin },
      { width: 112, content: createLabel(pageText, { align: 'end' }) },
    ]),
  ]);
  return createBox('', [10, PAGE_MARGIN], createBox('overlined', [8, 0], content))(PAGE_WIDTH);
}
