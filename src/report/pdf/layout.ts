import { type Markup, markup } from '../markup';
import { TEXT_STYLES, type TextStyleName, type TextTone } from './styles';
import { wrapText } from './textMetrics';

/** Markup with an upper bound of its height. All lengths are CSS pixels. */
export interface Block {
  html: Markup;
  height: number;
}

/** Lays content out at `width`. */
export type Layout = (width: number) => Block;

type OptionalLayout = Layout | false | null | undefined;

export interface Cell {
  /** Cells without a width share the remaining space equally. */
  width?: number;
  content: OptionalLayout;
}

export interface TextOptions {
  tone?: TextTone;
  align?: 'center' | 'end';
  /** "auto" is for text in an unknown language, "ltr" for phone numbers, links and coordinates. */
  direction?: 'auto' | 'ltr';
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function createText(styleName: TextStyleName, text: string, options?: TextOptions): Layout {
  const style = TEXT_STYLES[styleName];
  const { tone, align, direction } = options ?? {};
  const className = [styleName, tone, align].filter(Boolean).join(' ');
  const content = direction ? markup`<bdi dir="${direction}">${text}</bdi>` : text;
  return (width) => ({
    html: markup`<p class="${className}">${content}</p>`,
    height: wrapText(text, style, width).length * style.lineHeight,
  });
}

export function createGraphic(svg: Markup, height: number, className = ''): Layout {
  return () => ({
    html: markup`<div class="graphic ${className}" style="height:${height}px">${svg}</div>`,
    height,
  });
}

export function createStack(gap: number, children: OptionalLayout[]): Layout {
  return (width) => {
    const blocks = children.flatMap((child) => (child ? [child(width)] : []));
    return {
      html: markup`<div class="stack" style="gap:${gap}px">${blocks.map((block) => block.html)}</div>`,
      height: sumValues(blocks.map((block) => block.height)) + gap * Math.max(0, blocks.length - 1),
    };
  };
}

export function createRow(
  gap: number,
  cells: Cell[],
  align: 'stretch' | 'center' | 'flex-end' = 'stretch',
): Layout {
  return (width) => {
    const usedWidth = sumValues(cells.map((cell) => cell.width ?? 0)) + gap * (cells.length - 1);
    const sharedWidth = (width - usedWidth) / cells.filter((cell) => !cell.width).length;
    const blocks = cells.map(({ width: cellWidth = Math.floor(sharedWidth), content }) => {
      const block = content ? content(cellWidth) : null;
      const html = markup`<div class="cell" style="width:${cellWidth}px">${block?.html}</div>`;
      return { html, height: block?.height ?? 0 };
    });
    const html = blocks.map((block) => block.html);
    return {
      html: markup`<div class="row" style="gap:${gap}px;align-items:${align}">${html}</div>`,
      height: Math.max(...blocks.map((block) => block.height)),
    };
  };
}

/** The most that the borders of any box class add, in either dimension. */
const BORDER_ALLOWANCE = 2;

export function createBox(
  className: string,
  [paddingY, paddingX]: [number, number],
  child: Layout,
): Layout {
  return (width) => {
    const { html, height } = child(width - 2 * paddingX - BORDER_ALLOWANCE);
    return {
      html: markup`<div class="${className}" style="padding:${paddingY}px ${paddingX}px">${html}</div>`,
      height: height + 2 * paddingY + BORDER_ALLOWANCE,
    };
  };
}

/** Returns rows of `columnCount` equal cells. */
export function createGridRows(gap: number, columnCount: number, children: Layout[]): Layout[] {
  return Array.from({ length: Math.ceil(children.length / columnCount) }, (_, rowIndex) =>
    createRow(
      gap,
      Array.from({ length: columnCount }, (__, columnIndex) => ({
        content: children[rowIndex * columnCount + columnIndex],
      })),
    ),
  );
}
