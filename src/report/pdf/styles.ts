import { isRightToLeft, type Language } from '../../domain/language';
import { colors, surfaces } from '../../theme/colors';
import type { FontFamily } from '../../theme/typography';
import { Markup } from '../markup';
import type { TextStyle } from './textMetrics';

// A4 at 96 pixels an inch. The height is 3 pixels short, so that no page spills onto a second sheet.
export const PAGE_WIDTH = 794;
export const PAGE_HEIGHT = 1120;
export const PAGE_MARGIN = 40;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN;
export const BODY_PADDING = 20;
/** The space around the pages on a screen. */
export const PREVIEW_MARGIN = 24;

export const TEXT_STYLES = {
  title: { fontSize: 30, lineHeight: 40, isBold: true },
  figure: { fontSize: 20, lineHeight: 28, isBold: true },
  heading: { fontSize: 15, lineHeight: 22, isBold: true },
  strong: { fontSize: 12, lineHeight: 18, isBold: true },
  body: { fontSize: 12, lineHeight: 18, isBold: false },
  label: { fontSize: 10, lineHeight: 15, isBold: true },
  caption: { fontSize: 10, lineHeight: 15, isBold: false },
} satisfies Record<string, TextStyle>;

export type TextStyleName = keyof typeof TEXT_STYLES;
export type TextTone = 'secondary' | 'accent' | 'warning';

/** Both families are embedded, since a name may be in another script than the report. */
export const REPORT_FONTS = [
  'Inter_400Regular',
  'Inter_700Bold',
  'Vazirmatn_400Regular',
  'Vazirmatn_700Bold',
] as const satisfies FontFamily[];

/** Font files as base64. */
export type ReportFonts = Record<(typeof REPORT_FONTS)[number], string>;

export function getFontStack(language: Language): string {
  return isRightToLeft(language) ? 'Vazirmatn, Inter, sans-serif' : 'Inter, Vazirmatn, sans-serif';
}

function renderFontFaces(fonts: ReportFonts): string {
  return REPORT_FONTS.map((name) => {
    const [family, weight = ''] = name.split('_');
    return `@font-face { font-family: ${family}; font-weight: ${parseInt(weight, 10)};
      src: url(data:font/ttf;base64,${fonts[name]}); }`;
  }).join('\n');
}

function renderTextRules(): string {
  return Object.entries(TEXT_STYLES)
    .map(
      ([name, { fontSize, lineHeight, isBold }]) =>
        `.${name} { font-size: ${fontSize}px; line-height: ${lineHeight}px;
          font-weight: ${isBold ? 700 : 400}; }`,
    )
    .join('\n');
}

/** iOS may drop CSS backgrounds in print, so every fill that carries meaning is drawn in SVG. */
export function renderStyles(language: Language, fonts: ReportFonts): Markup {
  const { document: paper, chrome } = surfaces;
  return new Markup(`${renderFontFaces(fonts)}
    @page { size: A4; margin: 0; }
    * { box-sizing: border-box; margin: 0; }
    html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body { font-family: ${getFontStack(language)}; color: ${paper.text}; overflow-wrap: anywhere; }
    a { color: inherit; text-decoration: none; }
    ${renderTextRules()}
    .secondary { color: ${paper.secondaryText}; }
    .accent { color: ${paper.link}; }
    .warning { color: ${paper.warning}; }
    .center { text-align: center; }
    .end { text-align: end; }
    .stack, .page { display: flex; flex-direction: column; }
    .row { display: flex; justify-content: space-between; }
    .cell { display: grid; flex: none; grid-template-columns: 100%; }
    .graphic svg { display: block; width: 100%; height: 100%; direction: ltr; }
    text { unicode-bidi: plaintext; }
    .framed { overflow: hidden; border-radius: 8px; border: 1px solid ${paper.fieldBorder}; }
    .rounded { overflow: hidden; border-radius: 6px; }
    [dir='rtl'] .mirrored { transform: scaleX(-1); }
    .page { width: ${PAGE_WIDTH}px; min-height: ${PAGE_HEIGHT}px; background: ${paper.surface}; }
    .page + .page { break-before: page; }
    main { flex: 1 0 auto; padding: ${BODY_PADDING}px ${PAGE_MARGIN}px 0; }
    header { position: relative; }
    header > svg { position: absolute; top: 0; left: 0; width: 100%; height: 100%; }
    .band { position: relative; color: ${chrome.text}; }
    .band .secondary { color: ${chrome.secondaryText}; }
    .band .accent { color: ${chrome.link}; }
    .band .warning { color: ${chrome.warning}; }
    .tile, .card, .notice { border-radius: 8px; border: 1px solid ${paper.divider}; }
    .tile { border-color: ${colors.rule}; }
    .tinted { background: ${paper.tint}; }
    .notice { border-color: ${colors.highlight}; background: ${colors.noticeBackground}; }
    .ruled { border-bottom: 1px solid ${paper.divider}; }
    .tableHeader { border-bottom: 1px solid ${paper.text}; }
    .overlined { border-top: 1px solid ${paper.divider}; }
    @media screen {
      body { background: ${chrome.background}; }
      .page { margin: ${PREVIEW_MARGIN}px auto; outline: 2px solid ${chrome.divider}; }
    }`);
}
